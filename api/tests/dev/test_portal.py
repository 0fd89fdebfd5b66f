import dataclasses
from datetime import date

import pytest

from courts.open_api.case_parsers import parse_record
from courts.portal.case_page import parse_case_page
from courts.portal.cause_list_page import parse_cause_list_page
from courts.source import get_court_source
from dev.ecourts.builder import build_open_api_record
from dev.portal.captcha import SESSION_KEY

CNR = "KAMS020004482022"
HEARING_DATES = [date(2024, 8, 5), date(2024, 11, 26)]

pytestmark = pytest.mark.usefixtures("fake_ecourts")


def submit_form(client, route, **fields):
    client.get("/dev/portal/")
    return client.post(f"/dev/portal/?p={route}", {"captcha_code": client.session[SESSION_KEY], **fields}).json()


@pytest.mark.parametrize("is_enabled", [True, False])
def test_me_follows_court_source_switch(api_client, is_enabled):
    api_client.put("/dev/court-source", {"isEnabled": not is_enabled})

    api_client.put("/dev/court-source", {"isEnabled": is_enabled})

    assert api_client.get("/me").json()["capabilities"]["courtSource"] is is_enabled


def test_disabled_court_source_is_not_called(api_client, fake_ecourts):
    api_client.put("/dev/court-source", {"isEnabled": False})

    response = api_client.post("/cases/preview", {"cnr": CNR})

    assert (response.json()["code"], fake_ecourts.call_count) == ("source_not_configured", 0)


@pytest.mark.parametrize("outcome", [{"next_hearing": date(2025, 1, 2)}, {"decision_date": date(2024, 11, 26)}])
def test_case_page_parses_to_stored_record(client, fake_ecourts, outcome):
    record = build_open_api_record(
        CNR, hearing_dates=HEARING_DATES, interim_order_dates=HEARING_DATES, pet_adv="Meera Rao", **outcome
    )
    fake_ecourts.store_record(record)

    page_html = submit_form(client, "cnr_status/searchByCNR/", cino=CNR)["casetype_list"]

    omitted_fields = {"state": "", "district": "", "stage": ""}
    expected_record = dataclasses.replace(parse_record(record), **omitted_fields)
    assert dataclasses.replace(parse_case_page(page_html, CNR), **omitted_fields) == expected_record


def test_cause_list_page_parses_to_gateway_rows(client):
    fields = {"est_code": "KAMS02", "court_no": "1", "causelist_date": "2025-01-06", "cicri": "2"}

    page_html = submit_form(client, "cause_list/submitCauseList", **fields)["case_data"]

    expected_list = get_court_source().fetch_cause_list("KAMS02", "1", date(2025, 1, 6), "civil")
    assert parse_cause_list_page(page_html) == expected_list


def test_wrong_captcha_is_refused(client):
    body = submit_form(client, "cnr_status/searchByCNR/", cino=CNR, captcha_code="000000")

    assert body["errormsg"] == "Invalid Captcha"


def test_order_needs_session_that_opened_its_case(client, fake_ecourts):
    fake_ecourts.store_record(build_open_api_record(CNR, interim_order_dates=HEARING_DATES))

    response = client.get("/dev/portal/reports/interim:2024-08-05:1.pdf")

    assert response.content == b"Session timeout"
