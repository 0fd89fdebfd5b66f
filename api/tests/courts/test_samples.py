"""Real captures with personal details replaced, compared with model-labelled expected values."""

import datetime
import json
import re

import pytest

from courts.errors import PortalRefusalError
from courts.open_api import case_parsers, directory_parsers
from courts.portal.business_page import parse_business_page
from courts.portal.case_page import parse_case_page
from courts.portal.cause_list_page import parse_cause_list_page


def list_samples(directory, pattern):
    paths = [path for path in sorted(directory.glob(pattern)) if ".expected" not in path.suffixes]
    assert paths, f"no sample matches pattern={pattern}"
    return paths


def read_json(path):
    return json.loads(path.read_text())


def format_date(date):
    return date.isoformat() if date else None


def summarize_record(record):
    return {
        "cnr": record.cnr,
        "caseNumber": record.case_number,
        "year": record.year,
        "status": record.status,
        "filingDate": format_date(record.filing_date),
        "nextHearing": format_date(record.next_hearing),
        "decisionDate": format_date(record.decision_date),
        "petitioner": record.petitioner,
        "respondent": record.respondent,
        "petitionerCount": 1 + len(record.additional_petitioners),
        "respondentCount": 1 + len(record.additional_respondents),
        "firNumber": record.fir and re.match(r"\d+", record.fir)[0],
        "hearingDates": [format_date(hearing.date) for hearing in record.hearings],
        "orders": [{"kind": order.kind, "date": format_date(order.date)} for order in record.orders],
    }


def summarize_cause_list(cause_list):
    rows = [{"itemNumber": row.item_number, "caseNumber": row.case_number, "cnr": row.cnr} for row in cause_list.rows]
    return {"rowCount": len(rows), "firstRow": rows[0] if rows else None}


def test_case_pages_give_expected_values(samples_directory):
    for path in list_samples(samples_directory, "portal/cases/*.html"):
        record = parse_case_page(path.read_text(), path.stem)

        assert summarize_record(record) == read_json(path.with_suffix(".expected.json"))


def test_business_pages_give_their_date_and_text(samples_directory):
    for path in list_samples(samples_directory, "portal/business/*.html"):
        cnr, expected_date = path.stem.split("_")

        business = parse_business_page(path.read_text(), cnr)

        assert (business.cnr, format_date(business.date)) == (cnr, expected_date)
        assert business.text.splitlines()[0] in " ".join(path.read_text().split())


def test_cause_list_pages_give_expected_values(samples_directory):
    for path in list_samples(samples_directory, "portal/cause_lists/*.json"):
        cause_list = parse_cause_list_page(read_json(path)["case_data"])

        assert summarize_cause_list(cause_list) == read_json(path.with_suffix(".expected.json"))


def test_error_pages_are_refusals(samples_directory):
    for path in list_samples(samples_directory, "portal/errors/*"):
        with pytest.raises(PortalRefusalError):
            parse_case_page(path.read_text(), "KAMS010004482022")


def test_open_api_records_give_expected_values(samples_directory):
    for path in list_samples(samples_directory, "open_api/cnr_*.json"):
        record = case_parsers.parse_record(read_json(path))

        assert summarize_record(record) == read_json(path.with_suffix(".expected.json"))


def test_open_api_cause_lists_give_every_row(samples_directory):
    for path in list_samples(samples_directory, "open_api/causelist_*.json"):
        payload = read_json(path)

        rows = directory_parsers.parse_cause_list(payload, datetime.date(2026, 11, 3)).rows

        assert [row.item_number for row in rows] == list(range(1, len(payload["cases"]) + 1))
        assert all(row.cnr and row.case_number and row.petitioner and row.respondent for row in rows)


@pytest.mark.parametrize(
    ("file_name", "parse_payload", "expected_count"),
    [
        ("current_status.json", case_parsers.parse_statuses, 1),
        ("current_status_batch.json", case_parsers.parse_statuses, 3),
        ("state.json", directory_parsers.parse_states, 36),
        ("district.json", directory_parsers.parse_districts, 34),
        ("court_complex_kamrup.json", directory_parsers.parse_court_complexes, 9),
        ("court_list.json", directory_parsers.parse_courts, 9),
    ],
)
def test_open_api_collections_give_every_entry(samples_directory, file_name, parse_payload, expected_count):
    entries = parse_payload(read_json(samples_directory / "open_api" / file_name))

    assert len(entries) == expected_count
