from datetime import date

import pytest

from tests.cases.merging import merge_record
from tests.sync.timestamps import build_timestamp


def put_adjournment(api_client, case, hearing_date="2025-01-06", **body):
    body = {"nextDate": "2025-02-10", "kind": "heard", "updatedAt": build_timestamp(1), **body}
    return api_client.put(f"/cases/{case.id}/adjournments/{hearing_date}", body)


def test_adjournment_replaces_current_court_date(api_client, case):
    body = put_adjournment(api_client, case, purpose="Evidence").json()

    assert (body["nextHearing"], body["effectiveNextHearing"]) == ("2025-01-06", "2025-02-10")
    assert body["adjournments"] == [
        {
            "hearingDate": "2025-01-06",
            "nextDate": "2025-02-10",
            "purpose": "Evidence",
            "kind": "heard",
            "replacedCourtDate": "2025-01-06",
            "isResolved": False,
            "updatedAt": "2025-01-06T10:01:00.000Z",
        }
    ]


@pytest.mark.parametrize(("is_resolved", "expected_date"), [(True, "2025-03-03"), (False, "2025-02-10")])
def test_saving_again_ends_conflict(api_client, case, is_resolved, expected_date):
    put_adjournment(api_client, case)
    merge_record(case, next_hearing=date(2025, 3, 3))

    body = put_adjournment(api_client, case, isResolved=is_resolved, updatedAt=build_timestamp(2)).json()

    assert (body["effectiveNextHearing"], body["conflictingNextHearing"]) == (expected_date, None)


def test_replay_does_not_undo_resolution(api_client, case):
    put_adjournment(api_client, case)
    merge_record(case, next_hearing=date(2025, 2, 10))
    merge_record(case, next_hearing=date(2025, 3, 3))

    assert put_adjournment(api_client, case).json()["effectiveNextHearing"] == "2025-03-03"


def test_replay_does_not_hide_conflict(api_client, case):
    put_adjournment(api_client, case)
    merge_record(case, next_hearing=date(2025, 1, 20))

    body = put_adjournment(api_client, case).json()

    assert (body["effectiveNextHearing"], body["conflictingNextHearing"]) == ("2025-01-20", "2025-02-10")


def test_older_edit_does_not_restore_deleted_adjournment(api_client, case):
    put_adjournment(api_client, case)
    api_client.delete(f"/cases/{case.id}/adjournments/2025-01-06")

    body = put_adjournment(api_client, case).json()

    assert (body["adjournments"], body["effectiveNextHearing"]) == ([], "2025-01-06")


@pytest.mark.parametrize(
    ("hearing_date", "next_date", "expected_field"),
    [("2999-01-01", "2999-02-01", "hearingDate"), ("2025-01-06", "2025-01-05", "nextDate")],
)
def test_impossible_dates_are_rejected(api_client, case, hearing_date, next_date, expected_field):
    response = put_adjournment(api_client, case, hearing_date, nextDate=next_date)

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_field])


def test_nonexistent_date_in_path_is_not_found(api_client, case):
    assert put_adjournment(api_client, case, "2025-02-30").status_code == 404


def test_kind_with_lone_surrogate_is_rejected(api_client, case):
    url = f"/cases/{case.id}/adjournments/2025-01-06"

    response = api_client.put(url, r'{"kind": "\ud800"}', content_type="application/json")

    assert response.status_code == 400
