from datetime import date

import pytest
from django.core.files.storage import default_storage

from dev.ecourts.builder import build_open_api_record
from tests.cases.factories import JudgmentFactory
from tests.files.transfers import PDF, download_file, list_stored_keys, post_judgment_pdf
from tests.responses import get_error


@pytest.fixture
def judgment(case):
    return JudgmentFactory(case=case, source_ref="interim:2025-01-06:1")


@pytest.fixture
def court(fake_ecourts, case):
    fake_ecourts.store_record(build_open_api_record(case.cnr, interim_order_dates=[date(2025, 1, 6)]))
    return fake_ecourts


def post_fetch(client, judgment):
    return client.post(f"/cases/{judgment.case_id}/judgments/{judgment.id}/fetch")


def test_fetch_stores_the_pdf_of_the_court(api_client, judgment, court):
    key = post_fetch(api_client, judgment).json()["fileKey"]

    assert download_file(api_client, key).startswith(b"%PDF-")


def test_stored_pdf_is_not_fetched_again(api_client, fellow_client, judgment, court):
    key = post_fetch(fellow_client, judgment).json()["fileKey"]
    expected_call_count = court.call_count

    response = post_fetch(api_client, judgment)

    assert (response.json()["fileKey"], court.call_count) == (key, expected_call_count)


def test_pdf_that_the_storage_lost_is_fetched_again(api_client, judgment, court):
    default_storage.delete(post_fetch(api_client, judgment).json()["fileKey"])

    key = post_fetch(api_client, judgment).json()["fileKey"]

    assert list_stored_keys() == [key]


def test_fetch_reports_an_order_that_the_court_has_not_uploaded(api_client, case, court):
    judgment = JudgmentFactory(case=case, source_ref="final:2025-03-03:1")

    assert get_error(post_fetch(api_client, judgment)) == (404, "order_not_uploaded")


def test_fetch_reports_a_source_failure(api_client, judgment, court):
    court.set_failure(judgment.case.cnr, "unavailable")

    assert get_error(post_fetch(api_client, judgment)) == (502, "source_unavailable")


def test_fetch_reports_a_missing_source(api_client, judgment):
    assert get_error(post_fetch(api_client, judgment)) == (502, "source_not_configured")


def test_fetch_of_another_account_is_not_found(api_client, court):
    assert get_error(post_fetch(api_client, JudgmentFactory())) == (404, "not_found")


def test_supplied_pdf_loses_the_bytes_before_its_signature(api_client, judgment):
    expected_content = PDF + bytes(100_000)

    key = post_judgment_pdf(api_client, judgment, b"\r\n\t" + expected_content).json()["fileKey"]

    assert download_file(api_client, key) == expected_content


def test_supplied_file_must_be_a_pdf(api_client, judgment):
    assert get_error(post_judgment_pdf(api_client, judgment, b"Session timeout")) == (422, "pdf_not_recognized")


def test_supplied_pdf_does_not_replace_a_stored_one(api_client, judgment):
    key = post_judgment_pdf(api_client, judgment).json()["fileKey"]

    response = post_judgment_pdf(api_client, judgment, b"%PDF-1.7 other")

    assert (response.json()["fileKey"], list_stored_keys()) == (key, [key])


def test_fellow_advocate_cannot_supply_a_pdf(fellow_client, judgment):
    assert post_judgment_pdf(fellow_client, judgment).status_code == 403


def test_deleting_the_pdf_keeps_the_judgment(api_client, judgment, django_capture_on_commit_callbacks):
    key = post_judgment_pdf(api_client, judgment).json()["fileKey"]

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete(f"/files/{key}")

    judgment.refresh_from_db()
    assert (judgment.file_key, list_stored_keys()) == (None, [])
