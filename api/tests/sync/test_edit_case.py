from datetime import date

import pytest
from django.utils import timezone

from cases.models import Case
from dev.ecourts.builder import build_open_api_record
from tests.cases.factories import (
    AdjournmentFactory,
    CaseFactory,
    ClientFactory,
    HearingFactory,
    HearingNoteFactory,
    JudgmentFactory,
)
from tests.files.factories import AttachmentFactory
from tests.messaging.factories import MessageLogFactory
from tests.sharing.factories import ClientLinkFactory
from tests.sync.timestamps import build_future_timestamp, build_timestamp

CNR = "KAMS020044812022"


@pytest.fixture
def manual_case(user):
    return CaseFactory(owner=user, cnr=None, next_hearing=date(2025, 1, 6))


def put_case(api_client, case, minute=1, **body):
    return api_client.put(f"/cases/{case.id}", {"updatedAt": build_timestamp(minute), **body})


def test_edit_changes_only_sent_fields(api_client, case):
    put_case(api_client, case, 1, label="Site matter")

    body = put_case(api_client, case, 2, remarks="Fee due").json()

    assert (body["label"], body["remarks"], body["updatedAt"]) == ("Site matter", "Fee due", "2025-01-06T10:02:00.000Z")


def test_older_edit_loses(api_client, case):
    put_case(api_client, case, 2, label="Newer")

    assert put_case(api_client, case, 1, label="Older").json()["label"] == "Newer"


def test_clock_a_day_ahead_does_not_block_later_edit(api_client, case):
    put_case(api_client, case, label="Clock ahead", updatedAt=build_future_timestamp())

    response = put_case(api_client, case, label="Later", updatedAt=timezone.now())

    assert response.json()["label"] == "Later"


def test_court_fields_of_fetched_case_are_ignored(api_client, case):
    body = put_case(api_client, case, petitioner="Changed", status="disposed", cnr=CNR).json()

    assert (body["petitioner"], body["status"], body["cnr"]) == ("Kavitha Shetty", "pending", case.cnr)


def test_remarks_past_limit_are_rejected(api_client, case):
    response = put_case(api_client, case, remarks="x" * 5001)

    assert response.json()["fields"] == {"remarks": ["Ensure this field has no more than 5000 characters."]}


@pytest.mark.parametrize(("cnr", "expected_date"), [(None, "2025-02-10"), (CNR, "2025-01-06")])
def test_next_hearing_is_editable_only_without_a_cnr(api_client, user, cnr, expected_date):
    case = CaseFactory(owner=user, cnr=cnr, next_hearing=date(2025, 1, 6))

    body = put_case(api_client, case, nextHearing="2025-02-10").json()

    assert body["effectiveNextHearing"] == expected_date


def test_disposed_manual_case_has_no_date(api_client, manual_case):
    body = put_case(api_client, manual_case, status="disposed").json()

    assert (body["status"], body["nextHearing"], body["effectiveNextHearing"]) == ("disposed", None, None)


def test_linking_cnr_merges_record_and_keeps_notes(api_client, manual_case, fake_ecourts):
    HearingNoteFactory(case=manual_case, text="Carry the sale deed.")
    fake_ecourts.store_record(build_open_api_record(CNR, next_hearing=date(2025, 2, 10)))

    body = put_case(api_client, manual_case, cnr=CNR).json()

    assert (body["cnr"], body["nextHearing"], body["dateChanged"]) == (CNR, "2025-02-10", False)
    assert [note["text"] for note in body["notes"]] == ["Carry the sale deed."]


def test_link_applies_despite_later_edit(api_client, manual_case):
    put_case(api_client, manual_case, 2, label="Newer")

    body = put_case(api_client, manual_case, 1, cnr=CNR, label="Older").json()

    assert (body["cnr"], body["syncState"], body["label"]) == (CNR, "pending_fetch", "Newer")


def test_linking_cnr_of_another_own_case_is_rejected(api_client, manual_case, case):
    assert put_case(api_client, manual_case, cnr=case.cnr).status_code == 409


def test_linking_unknown_cnr_leaves_case_manual(api_client, manual_case, fake_ecourts):
    response = put_case(api_client, manual_case, cnr=CNR)

    assert (response.status_code, Case.objects.get().cnr) == (404, None)


@pytest.mark.parametrize(
    "record_factory",
    [
        HearingFactory,
        JudgmentFactory,
        HearingNoteFactory,
        AdjournmentFactory,
        ClientFactory,
        AttachmentFactory,
        ClientLinkFactory,
        MessageLogFactory,
    ],
)
def test_delete_removes_dependent_row(api_client, case, record_factory):
    record = record_factory(case=case)

    api_client.delete(f"/cases/{case.id}")

    assert not type(record).objects.exists()


def test_replayed_delete_succeeds(api_client, case):
    api_client.delete(f"/cases/{case.id}")

    assert api_client.delete(f"/cases/{case.id}").status_code == 204


def test_delete_older_than_edit_sends_case_again(api_client, case):
    put_case(api_client, case, 2, label="Newer")
    cursor = api_client.get("/cases").json()["cursor"]

    api_client.delete(f"/cases/{case.id}?updatedAt={build_timestamp(1)}")

    assert [case["label"] for case in api_client.get("/cases", {"since": cursor}).json()["cases"]] == ["Newer"]
