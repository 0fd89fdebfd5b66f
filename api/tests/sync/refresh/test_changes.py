from datetime import date

import pytest

from cases.merge import build_imported_case
from cases.models import Case
from cases.writes import insert_cases
from courts.records import CourtRecord
from dev.ecourts.builder import build_open_api_record
from tests.accounts.factories import UserFactory
from tests.cases.factories import CaseFactory, add_fellow_advocate
from tests.dates import MARCH_3
from tests.notifications.fixtures import get_titles

NIGHT = "2025-01-06T02:00+05:30"


@pytest.fixture
def import_case(user, fake_ecourts):
    """Return a function that imports a case whose next date on the fake gateway is `court_date`."""

    def import_one(cnr, court_date):
        fake_ecourts.store_record(
            build_open_api_record(cnr, hearing_dates=[date(2024, 12, 2)], next_hearing=court_date)
        )
        case = build_imported_case(user.id, CourtRecord(cnr=cnr, next_hearing=date(2024, 12, 2)))
        insert_cases(user.id, [case])
        return case

    return import_one


def test_unchanged_case_reaches_readers_with_the_time_of_the_check(add_case, run_refresh, create_api_client):
    api_client = create_api_client(add_fellow_advocate(add_case()))
    cursor = api_client.get("/cases").json()["cursor"]

    run_refresh(NIGHT)

    (case,) = api_client.get("/cases", {"since": cursor}).json()["cases"]
    assert (case["lastSyncedAt"][:16], case["dateChanged"]) == ("2025-01-05T20:30", False)


def test_changed_cnr_is_fetched_once_for_all_accounts(add_case, run_refresh, fake_ecourts):
    cnr = add_case().cnr
    add_case(cnr, owner=UserFactory())
    fake_ecourts.set_next_hearing(cnr, MARCH_3)

    calls = run_refresh(NIGHT)

    assert calls == [("status", [cnr]), ("record", [cnr])]
    assert [case.next_hearing for case in Case.objects.all()] == [MARCH_3, MARCH_3]


def test_changes_of_several_runs_in_a_night_give_one_summary(
    add_case, run_refresh, fake_ecourts, sent_pushes, monkeypatch
):
    monkeypatch.setattr("sync.refresh.run.STATUS_BATCH_SIZE", 10)
    monkeypatch.setattr("sync.tasks.REFRESH_TIMEOUT_SECONDS", 0)
    for _ in range(25):
        fake_ecourts.set_next_hearing(add_case().cnr, MARCH_3)

    for minute in range(4):
        run_refresh(f"2025-01-06T02:0{minute}+05:30")

    assert get_titles(sent_pushes) == ["Dates updated in 25 cases"]


def test_status_that_lags_the_history_does_not_hide_a_new_date(add_case, run_refresh, fake_ecourts):
    case = add_case(date_last_list="2024-11-04")
    fake_ecourts.set_next_hearing(case.cnr, MARCH_3)

    run_refresh(NIGHT)

    assert Case.objects.get().next_hearing == MARCH_3


def test_imported_cases_get_history_by_nearest_court_date(import_case, run_refresh):
    import_case("KAMS020000012022", MARCH_3)
    case = import_case("KAMS020000022022", date(2025, 1, 7))

    calls = run_refresh("2025-01-05T20:01+05:30")

    assert calls[1:] == [("record", ["KAMS020000022022"]), ("record", ["KAMS020000012022"])]
    assert case.hearings.get().date == date(2024, 12, 2)


def test_first_contact_of_an_imported_case_is_silent(import_case, run_refresh, sent_pushes):
    case = import_case("KAMS020000012022", MARCH_3)

    run_refresh(NIGHT)

    assert (Case.objects.get().next_hearing, case.accesses.get().date_changed, sent_pushes) == (MARCH_3, False, [])


def test_later_change_is_announced_while_history_is_missing(
    import_case, run_refresh, fake_ecourts, sent_pushes, settings
):
    settings.ECOURTS_HOURLY_QUOTA = 2
    case = import_case("KAMS020000012022", MARCH_3)
    run_refresh("2025-01-05T20:01+05:30")
    fake_ecourts.set_next_hearing(case.cnr, date(2025, 4, 7))

    run_refresh(NIGHT)

    assert case.hearings.count() == 0
    assert get_titles(sent_pushes) == ["Date updated: O.S. 1/2022"]


def test_pending_fetch_is_completed(run_refresh, fake_ecourts):
    case = CaseFactory(sync_state="pending_fetch", last_synced_at=None, petitioner="")
    fake_ecourts.store_record(build_open_api_record(case.cnr, pet_name="Geetha"))

    run_refresh("2025-01-05T20:01+05:30")

    assert Case.objects.values_list("sync_state", "petitioner").get() == ("synced", "Geetha")


@pytest.mark.parametrize("body", [{}, {"now": "2020-01-01T00:00:00Z"}, {"now": "2030-01-01T23:45:00Z"}])
def test_dev_job_finds_a_change_on_every_call_and_pushes_once(
    add_case, fake_ecourts, anonymous_client, sent_pushes, body
):
    case = add_case()
    anonymous_client.post("/dev/jobs/refresh_cases", body)
    fake_ecourts.set_next_hearing(case.cnr, MARCH_3)

    for _ in range(3):
        anonymous_client.post("/dev/jobs/refresh_cases", body)

    assert get_titles(sent_pushes) == ["Date updated: O.S. 1/2022"]
