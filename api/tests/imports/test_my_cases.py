import json
from datetime import date

import pytest

from courts.records import CourtRecord
from imports.parsing import parse_import_file
from imports.rows import CaseRow
from tests.imports.files import CNR, OTHER_CNR, build_entry, build_my_cases


def parse_row(**fields):
    (row,) = parse_import_file(build_my_cases(build_entry(**fields))).case_rows
    return row


def test_entry_gives_a_header_record():
    row = parse_row(establishment_name="Senior Civil Judge, Mysuru", state_name="Karnataka", district_name="Mysuru")

    assert row.record == CourtRecord(
        cnr=CNR,
        case_type="O.S.",
        case_number="448",
        year=2022,
        court="II Addl. Senior Civil Judge",
        establishment="Senior Civil Judge, Mysuru",
        state="Karnataka",
        district="Mysuru",
        petitioner="Kavitha Shetty",
        respondent="Prakash Builders",
        stage="Evidence",
        last_hearing_date=date(2025, 1, 6),
        next_hearing=date(2025, 2, 10),
        is_header_only=True,
    )


@pytest.mark.parametrize("fields", [{"date_of_decision": "2025-01-06"}, {"disp_name": "DECREED"}])
def test_disposed_case_has_no_next_date(fields):
    record = parse_row(**fields).record

    assert (record.status, record.next_hearing) == ("disposed", None)


@pytest.mark.parametrize("placeholder", ["5000-01-01", "1900-01-01", "0000-00-00", "", None])
def test_placeholder_is_no_date(placeholder):
    record = parse_row(date_next_list=placeholder, date_of_decision=placeholder, disp_name=" ").record

    assert (record.status, record.next_hearing) == ("pending", None)


def test_null_written_as_text_is_blank():
    row = parse_row(disp_name="null", note="null")

    assert (row.record.status, row.note) == ("pending", "")


@pytest.mark.parametrize(
    "content",
    [
        json.dumps(build_my_cases(build_entry()).decode()).encode(),
        json.dumps([build_entry()], indent=2).encode("utf-8-sig"),
        build_my_cases(build_entry()).decode().encode("utf-16"),
    ],
    ids=["array as a string", "array of objects", "utf-16"],
)
def test_other_encoding_of_the_array_gives_the_same_row(content):
    assert parse_import_file(content).case_rows == [parse_row()]


def test_unregistered_case_has_its_filing_number():
    record = parse_row(reg_no=0, reg_year=0).record

    assert (record.case_number, record.year) == ("913", 2021)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("M/S  RAO &amp;\nSONS&zwj;", "M/S RAO & SONS\u200d"),
        ("q83vEjRWeJCrze8SNFZ4kA==\n", "XXXXXXX"),
        (f"{'q83v' * 19}\nEjRWeJCrzQ==", "XXXXXXX"),
        (None, ""),
    ],
)
def test_party_name_is_cleaned(name, expected_name):
    assert parse_row(petparty_name=name).record.petitioner == expected_name


def test_entry_with_only_a_cnr_has_no_record():
    assert parse_import_file(build_my_cases({"cino": CNR, "type_name": None})).case_rows == [CaseRow(cnr=CNR)]


def test_bad_records_are_rejected_and_the_others_kept():
    entries = [{"note": "a"}, {"cino": "KAMS02"}, build_entry(), {"cino": OTHER_CNR, "note": "a" * 5001}]
    content = json.dumps(['{"cino": ', *map(json.dumps, entries)]).encode()

    case_rows, rejected_rows = parse_import_file(content)

    assert [row.cnr for row in case_rows] == [CNR]
    assert [(row.row, row.reason) for row in rejected_rows] == [
        (1, "This record is damaged."),
        (2, "This record has no CNR."),
        (3, "A CNR has 16 letters and digits."),
        (5, "Its note is longer than 5,000 characters."),
    ]


def test_repeated_cnr_keeps_the_later_record_and_the_note():
    content = build_my_cases(build_entry(), build_entry(date_last_list="2024-12-02", note="File 12"))

    (row,) = parse_import_file(content).case_rows

    assert (row.record.last_hearing_date, row.note) == (date(2025, 1, 6), "File 12")
