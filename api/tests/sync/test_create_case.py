from datetime import date
from uuid import uuid4

import pytest

from cases.models import Case
from dev.ecourts.builder import build_open_api_record
from tests.cases.factories import CaseFactory
from tests.responses import get_error
from tests.sync.timestamps import build_timestamp

CNR = "KAMS020044812022"
CASE_ID = "0b8f6c1e-5a52-4d0a-9a57-3f1c2d4e5f60"
CNR_BODY = {"id": CASE_ID, "cnr": CNR}
MANUAL_BODY = {"id": CASE_ID, "caseType": "R.R.T.", "caseNumber": "57", "year": 2025}


@pytest.fixture
def court_record(fake_ecourts):
    record = build_open_api_record(CNR, hearing_dates=[date(2025, 1, 6)], next_hearing=date(2025, 2, 10))
    fake_ecourts.store_record(record, {date(2025, 1, 6): "Issues framed."})


def test_create_saves_court_record_without_badge(api_client, court_record):
    response = api_client.post("/cases", CNR_BODY)

    case = response.json()
    assert (response.status_code, case["id"], case["syncState"]) == (201, CASE_ID, "synced")
    assert (case["effectiveNextHearing"], case["dateChanged"]) == ("2025-02-10", False)
    assert [hearing["date"] for hearing in case["hearings"]] == ["2025-01-06"]


def test_create_fetches_business_after_commit(api_client, court_record, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        api_client.post("/cases", CNR_BODY)

    assert api_client.get(f"/cases/{CASE_ID}").json()["lastBusiness"] == "Issues framed."


def test_create_reuses_previewed_record(api_client, fake_ecourts, court_record):
    api_client.post("/cases/preview", {"cnr": CNR})

    case = api_client.post("/cases", CNR_BODY).json()

    assert (case["nextHearing"], fake_ecourts.call_count) == ("2025-02-10", 1)


def test_unknown_cnr_creates_nothing(api_client, fake_ecourts):
    response = api_client.post("/cases", CNR_BODY)

    assert (response.status_code, response.json()["detail"]) == (404, "No case found for this CNR")
    assert not Case.objects.exists()


def test_source_failure_creates_case_in_error_state(api_client, fake_ecourts):
    fake_ecourts.set_failure(CNR, "unavailable")

    response = api_client.post("/cases", CNR_BODY)

    assert (response.status_code, response.json()["syncState"]) == (201, "error")


def test_server_without_source_creates_pending_case(api_client):
    response = api_client.post("/cases", CNR_BODY)

    assert (response.status_code, response.json()["syncState"]) == (201, "pending_fetch")


def test_duplicate_cnr_returns_existing_case_without_fetch(api_client, case, fake_ecourts):
    response = api_client.post("/cases", {"id": CASE_ID, "cnr": case.cnr})

    assert (response.status_code, response.json()["id"], fake_ecourts.call_count) == (200, str(case.id), 0)


def test_manual_case_takes_first_date_and_owner_fields(api_client):
    case = api_client.post("/cases", {**MANUAL_BODY, "nextHearing": "2025-02-10", "officeFileNumber": "1065"}).json()

    assert (case["cnr"], case["caseNumber"]) == (None, "57")
    assert (case["effectiveNextHearing"], case["officeFileNumber"]) == ("2025-02-10", "1065")


def test_case_without_cnr_number_or_party_is_rejected(api_client):
    assert api_client.post("/cases", {"id": CASE_ID}).status_code == 400


def test_edit_queued_before_create_applies(api_client):
    api_client.post("/cases", MANUAL_BODY)

    response = api_client.put(f"/cases/{CASE_ID}", {"caseNumber": "58", "updatedAt": build_timestamp(1)})

    assert response.json()["caseNumber"] == "58"


def test_replayed_create_changes_nothing(api_client, user):
    CaseFactory(id=CASE_ID, owner=user, cnr=None, case_number="58")

    response = api_client.post("/cases", MANUAL_BODY)

    assert (response.status_code, response.json()["caseNumber"]) == (200, "58")


def test_id_of_another_account_is_rejected(api_client):
    CaseFactory(id=CASE_ID)

    response = api_client.post("/cases", MANUAL_BODY)

    assert get_error(response) == (409, "id_conflict")


def test_replayed_create_does_not_restore_deleted_case(api_client):
    api_client.post("/cases", MANUAL_BODY)
    api_client.delete(f"/cases/{CASE_ID}")

    response = api_client.post("/cases", MANUAL_BODY)

    assert get_error(response) == (410, "case_deleted")


def test_deleted_cnr_can_be_added_with_new_id(api_client, case):
    api_client.delete(f"/cases/{case.id}")

    response = api_client.post("/cases", {"id": uuid4(), "cnr": case.cnr})

    assert response.status_code == 201
