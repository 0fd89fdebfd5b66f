from datetime import date

import pytest

from cases.models import Case
from dev.ecourts.builder import build_open_api_record
from tests.cases.factories import CaseFactory

NIGHT = "2025-01-06T02:00+05:30"


def test_nothing_is_due_before_the_nightly_check(add_case, run_refresh):
    add_case()

    assert run_refresh("2025-01-06T01:59+05:30") == []


@pytest.mark.parametrize("instant", [NIGHT, "2025-01-05T23:45Z", "2025-01-06T13:10+05:30", "2025-01-09T01:00+05:30"])
def test_punctual_or_late_run_checks_pending_cases_in_one_call(add_case, run_refresh, instant):
    first_case, second_case = add_case(), add_case()

    assert run_refresh(instant) == [("status", [first_case.cnr, second_case.cnr])]


@pytest.mark.parametrize("instant", ["2025-01-06T02:01+05:30", "2025-01-05T23:45Z", "2025-01-06T02:15Z"])
def test_second_run_of_a_night_makes_no_call(add_case, run_refresh, instant):
    add_case()
    run_refresh(NIGHT)

    assert run_refresh(instant) == []


def test_disposed_and_manual_cases_are_not_checked(add_case, run_refresh):
    add_case(decision_date=date(2024, 12, 2))
    CaseFactory(cnr=None)

    assert run_refresh(NIGHT) == []


def test_evening_check_covers_today_tomorrow_and_awaited_dates(add_case, run_refresh):
    add_case(next_hearing=date(2025, 1, 8))
    next_dates = [date(2025, 1, 6), date(2025, 1, 7), date(2024, 12, 20), None]
    expected_cnrs = [add_case(next_hearing=next_date).cnr for next_date in next_dates]
    run_refresh(NIGHT)

    assert run_refresh("2025-01-06T17:00+05:30") == [("status", expected_cnrs)]


def test_batches_go_by_nearest_date(add_case, run_refresh, monkeypatch):
    monkeypatch.setattr("sync.refresh.run.STATUS_BATCH_SIZE", 2)
    march_case, january_case, february_case = (add_case(next_hearing=date(2025, month, 10)) for month in (3, 1, 2))

    assert run_refresh(NIGHT) == [("status", [january_case.cnr, february_case.cnr]), ("status", [march_case.cnr])]


def test_order_uploaded_days_after_the_hearing_is_found(add_case, run_refresh, fake_ecourts):
    fields = {"hearing_dates": [date(2025, 1, 4)], "next_hearing": date(2025, 2, 10)}
    case = add_case(**fields)
    fake_ecourts.store_record(build_open_api_record(case.cnr, interim_order_dates=[date(2025, 1, 4)], **fields))

    call_counts = [len(run_refresh(f"2025-01-{day:02}T02:00+05:30")) for day in (8, 9, 13)]

    assert call_counts == [1, 2, 1]
    assert case.judgments.get().source_ref == "interim:2025-01-04:1"


def test_exhausted_quota_postpones_cases_without_an_error(add_case, run_refresh, settings, monkeypatch):
    monkeypatch.setattr("sync.refresh.run.STATUS_BATCH_SIZE", 1)
    settings.ECOURTS_HOURLY_QUOTA = 2
    first_case, second_case = add_case(), add_case()

    assert run_refresh(NIGHT) == [("status", [first_case.cnr])]
    assert not Case.objects.filter(sync_state="error").exists()
    assert run_refresh("2025-01-06T03:00+05:30") == [("status", [second_case.cnr])]


def test_server_without_a_source_leaves_cases_pending(run_refresh, settings):
    settings.ECOURTS_API_URL = ""
    CaseFactory(sync_state="pending_fetch", last_synced_at=None)

    run_refresh(NIGHT)

    assert Case.objects.get().sync_state == "pending_fetch"
