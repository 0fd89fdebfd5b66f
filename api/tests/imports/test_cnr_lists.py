from datetime import date

import pytest

from imports.parsing import parse_import_file
from imports.rows import CaseRow, RejectedRow
from tests.imports.files import CNR, OTHER_CNR, build_workbook

BOTH_CASES = [CaseRow(cnr=CNR), CaseRow(cnr=OTHER_CNR)]
TABLE = f"No.,CNR,Client\n1,{CNR},Kavitha\n2,{OTHER_CNR},Noël\n"


@pytest.mark.parametrize(
    "text",
    [
        TABLE,
        *(TABLE.replace(",", delimiter) for delimiter in ";\t| "),
        *(TABLE.replace("\n", line_break) for line_break in ("\r\n", "\r", "\n\n", "\n,,\n")),
        f"\ufeff{CNR}\n{OTHER_CNR}",
        TABLE.lower(),
        f"Cases of Meera Rao, Advocate, Mysuru\nDate 11-01-2027 10:30\n\n{TABLE}Grand total,2,2\n",
        f'CNR,Client,Notes\n{CNR},Kavitha,"Deed\nmap, photos, receipts"\n"{OTHER_CNR}",Imran,',
        "KAMS02-000448-2022\nKA14-0A-001207-2024",
        "KAMS-020004482022\nKA-140A-0012-07-2024",
        "KAMS 0200 0448 2022\nKA140A 001207 2024",
        "KAMS02\u2013000448\u00a02022\n\u200eKA140A\u200b0012072024",
        f"Sir, please see CNR-{CNR} and {OTHER_CNR}. Also {CNR}.",
    ],
)
def test_list_variant_gives_the_same_cases(text):
    assert parse_import_file(text.encode()) == (BOTH_CASES, [])


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_list_in_another_encoding_gives_the_same_cases(encoding):
    assert parse_import_file(TABLE.encode(encoding)) == (BOTH_CASES, [])


@pytest.mark.parametrize(
    "value",
    [
        "Responsibilities",
        "Complainants2022",
        "5010012345672019",
        "5010 0123 4567 2019",
        "Account123452019",
        "+91 90000 02019",
        "Ramesh 9000002019",
        "Ravi 919000002019",
        "Ravi 90000 00001",
        "Tel 0821-2442019",
        "Crl-Misc-12345-2022",
        "OS 44 2022 11-01-2027",
    ],
)
def test_other_value_is_neither_imported_nor_rejected(value):
    assert parse_import_file(f"{CNR}\n{value}".encode()) == ([CaseRow(cnr=CNR)], [])


@pytest.mark.parametrize(
    ("value", "expected_reason"),
    [
        ("KAMS02000448202", "A CNR has 16 letters and digits. This has 15."),
        ("KAMS0200004482022", "A CNR has 16 letters and digits. This has 17."),
        ("KAMS02 0000448 2022", "A CNR has 16 letters and digits. This has 17."),
        ("KAMS02-448-2022", "A CNR has 16 letters and digits. This has 13."),
        ("KAMS020004482O22", "A CNR ends with the year of filing."),
        ("KAMS 020004492022", "Write this CNR without spaces or hyphens."),
    ],
)
def test_mistyped_cnr_is_rejected_with_its_reason(value, expected_reason):
    parsed_file = parse_import_file(f"{CNR}\n\nCNR {value} 9000000001".encode())

    assert parsed_file == ([CaseRow(cnr=CNR)], [RejectedRow(row=3, value=value, reason=expected_reason)])


def test_row_with_a_cnr_reports_a_mistyped_one_but_not_a_receipt_number():
    rejected_rows = parse_import_file(f"{CNR}, KAMS02000449202, SBIN123456789012".encode()).rejected_rows

    assert [row.value for row in rejected_rows] == ["KAMS02000449202"]


def test_workbook_is_read_in_every_sheet_and_column():
    content = build_workbook(Civil=[["My cases"], [], [1, date(2025, 1, 6), CNR]], Criminal=[[OTHER_CNR.lower()]])

    assert parse_import_file(content) == (BOTH_CASES, [])


def test_case_without_a_cnr_under_a_cnr_header_is_rejected_with_its_sheet():
    rows = [["Case no.", "CNR", "Petitioner", "Status"], [], ["R.R.T. 57/2025", None, "Geetha", "Pending"]]

    rejected_rows = parse_import_file(build_workbook(Civil=[[CNR]], Revenue=rows)).rejected_rows

    assert rejected_rows == [
        RejectedRow(row=3, sheet="Revenue", value="R.R.T. 57/2025, Geetha, Pending", reason="This row has no CNR.")
    ]
