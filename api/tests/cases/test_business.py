from datetime import UTC, date, datetime, timedelta

import pytest

from cases.business import store_business
from cases.tasks import fetch_case_business, fetch_due_business
from dev.ecourts.builder import build_open_api_record
from tests.cases.factories import CaseFactory, HearingFactory
from tests.dates import JANUARY_6

CNR = "KAMS020044812022"
NOW = datetime(2025, 3, 3, 6, tzinfo=UTC)
TEN_BUSINESS_TEXTS = {date(2025, 1, day): f"Business of day {day}" for day in range(1, 11)}


@pytest.fixture
def create_due_case(fake_ecourts, time_machine):
    time_machine.move_to(NOW)

    def create_case(business_by_date):
        fake_ecourts.store_record(build_open_api_record(CNR, hearing_dates=list(business_by_date)), business_by_date)
        case = CaseFactory(cnr=CNR)
        for hearing_date in business_by_date:
            HearingFactory(case=case, date=hearing_date, business_due_at=NOW)
        return case

    return create_case


def test_case_task_fetches_each_hearing_once(fake_ecourts, create_due_case):
    case = create_due_case(TEN_BUSINESS_TEXTS)

    for _ in range(3):
        fetch_case_business(CNR)

    assert dict(case.hearings.values_list("date", "business")) == TEN_BUSINESS_TEXTS
    assert fake_ecourts.call_count == 10


def test_case_task_enqueues_next_batch(create_due_case, django_capture_on_commit_callbacks):
    case = create_due_case(TEN_BUSINESS_TEXTS)

    with django_capture_on_commit_callbacks(execute=True):
        fetch_case_business(CNR)

    assert case.hearings.filter(is_business_fetched=True).count() == 10


def test_periodic_task_fetches_one_batch_newest_first(fake_ecourts, create_due_case):
    create_due_case(TEN_BUSINESS_TEXTS)

    fetch_due_business()

    requested_days = [parameters["business_date"][-2:] for _, parameters in fake_ecourts.calls]
    assert requested_days == ["10", "09", "08", "07", "06", "05", "04", "03"]


def test_accounts_with_one_cnr_share_a_call(fake_ecourts, create_due_case):
    cases = [create_due_case({JANUARY_6: "Issues framed."}) for _ in range(2)]

    fetch_due_business()

    assert [case.hearings.get().business for case in cases] == ["Issues framed.", "Issues framed."]
    assert fake_ecourts.call_count == 1


def test_business_that_is_empty_on_the_day_is_fetched_later(fake_ecourts, create_due_case, time_machine):
    case = create_due_case({NOW.date(): ""})
    fetch_due_business()
    fake_ecourts.store_record(build_open_api_record(CNR, hearing_dates=[NOW.date()]), {NOW.date(): "Issues framed."})
    time_machine.shift(timedelta(hours=9))

    fetch_due_business()

    case.refresh_from_db()
    assert case.last_business == "Issues framed."


def test_empty_business_of_old_hearing_is_final(create_due_case):
    case = create_due_case({JANUARY_6: ""})

    fetch_due_business()

    assert case.hearings.values_list("is_business_fetched", "business_due_at").get() == (True, None)


@pytest.mark.parametrize(("delay_minutes", "expected_business"), [(15, ""), (21, "Issues framed.")])
def test_failure_is_retried_after_backoff(
    fake_ecourts, create_due_case, time_machine, delay_minutes, expected_business
):
    case = create_due_case({JANUARY_6: "Issues framed."})
    fake_ecourts.set_failure(CNR, "unavailable")
    fetch_due_business()
    fake_ecourts.set_failure(CNR, None)
    time_machine.shift(timedelta(minutes=delay_minutes))

    fetch_due_business()

    assert case.hearings.get().business == expected_business


def test_exhausted_quota_leaves_hearings_scheduled(fake_ecourts, create_due_case, settings):
    settings.ECOURTS_HOURLY_QUOTA = 0
    case = create_due_case({JANUARY_6: "Issues framed."})

    fetch_due_business()

    assert fake_ecourts.call_count == 0
    assert case.hearings.filter(business_due_at__isnull=False, business_failure_count=0).count() == 1


def test_empty_text_keeps_known_business(db):
    hearing = HearingFactory(date=JANUARY_6, business="Issues framed.", is_business_fetched=True)

    store_business(hearing.case_id, {JANUARY_6: ""})

    hearing.refresh_from_db()
    assert hearing.business == "Issues framed."
