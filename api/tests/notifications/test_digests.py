from datetime import date, datetime, time

import pytest

from cases.merge import RecordOrigin, merge_court_record
from courts.records import CourtRecord
from notifications.digests import send_due_digests
from tests.accounts.factories import UserFactory
from tests.cases.factories import AdjournmentFactory, CaseFactory, add_fellow_advocate
from tests.concurrency import call_concurrently
from tests.notifications.fixtures import get_titles

pytestmark = pytest.mark.django_db

TODAY = date(2025, 2, 10)
TOMORROW = date(2025, 2, 11)


def run_job(now="2025-02-10T07:00+05:30"):
    send_due_digests(datetime.fromisoformat(now))


def test_digest_counts_and_lists_today_and_tomorrow(user, sent_pushes):
    for case_number, next_hearing in [("1", TODAY), ("2", TODAY), ("3", TOMORROW), ("4", date(2025, 2, 12))]:
        CaseFactory(
            owner=user, case_number=case_number, petitioner="Asha", respondent="Ravi", next_hearing=next_hearing
        )

    run_job()

    [(_, message)] = sent_pushes
    assert (message.key, message.date, message.title) == ("digest:2025-02-10", TODAY, "2 cases today, 1 case tomorrow")
    assert message.body.splitlines() == [
        "Today",
        "O.S. 1/2022 · Asha vs Ravi",
        "O.S. 2/2022 · Asha vs Ravi",
        "Tomorrow",
        "O.S. 3/2022 · Asha vs Ravi",
    ]


def test_long_list_ends_with_omitted_count(user, sent_pushes):
    CaseFactory.create_batch(37, owner=user, next_hearing=TODAY)

    run_job()

    assert sent_pushes[0][1].body.endswith("\nand 2 more")


def test_disposed_case_with_leftover_date_sends_nothing(sent_pushes):
    case = CaseFactory(next_hearing=TODAY, is_court_confirmed=False)
    record = CourtRecord(cnr=case.cnr, status="disposed", next_hearing=TODAY)
    merge_court_record(case.id, record, RecordOrigin.COURT_SOURCE)

    run_job()

    assert sent_pushes == []


def test_conflict_is_listed_on_both_days(sent_pushes):
    AdjournmentFactory(case=CaseFactory(next_hearing=TOMORROW), next_date=TODAY)

    run_job()

    assert get_titles(sent_pushes) == ["1 case today, 1 case tomorrow"]


def test_shared_cases_are_included_unless_user_owns_their_cnr(user, sent_pushes):
    own_case = CaseFactory(owner=user, next_hearing=TODAY)
    add_fellow_advocate(CaseFactory(cnr=own_case.cnr, next_hearing=TODAY), user)
    add_fellow_advocate(CaseFactory(cnr=None, next_hearing=TOMORROW), user)

    run_job()

    assert dict(sent_pushes)[user.id].title == "1 case today, 1 case tomorrow"


@pytest.mark.parametrize(
    ("digest_time", "now", "expected_titles"),
    [
        (time(7), "2025-02-10T06:59+05:30", []),
        (time(7), "2025-02-10T09:59+05:30", ["1 case today"]),
        (time(7), "2025-02-10T10:01+05:30", []),
        (time(7), "2025-02-09T23:45+00:00", []),
        (time(5), "2025-02-09T23:45+00:00", ["1 case today"]),
        (time(0), "2025-02-10T00:01+05:30", ["1 case today"]),
        (time(23, 30), "2025-02-09T23:31+05:30", ["1 case tomorrow"]),
        (time(23, 30), "2025-02-10T00:30+05:30", []),
    ],
)
def test_digest_is_due_for_three_hours_of_its_day_in_kolkata(sent_pushes, digest_time, now, expected_titles):
    CaseFactory(owner=UserFactory(digest_time=digest_time), next_hearing=TODAY)

    run_job(now)

    assert get_titles(sent_pushes) == expected_titles


def test_digest_is_sent_once_a_day(sent_pushes):
    CaseFactory(next_hearing=TOMORROW)

    for now in ["2025-02-10T07:00+05:30", "2025-02-10T07:01+05:30", "2025-02-11T07:00+05:30"]:
        run_job(now)

    assert get_titles(sent_pushes) == ["1 case tomorrow", "1 case today"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_one_digest(sent_pushes):
    CaseFactory(next_hearing=TODAY)

    call_concurrently(run_job, 4)

    assert get_titles(sent_pushes) == ["1 case today"]


def test_closed_account_gets_no_digest(sent_pushes):
    CaseFactory(owner=UserFactory(is_active=False), next_hearing=TODAY)

    run_job()

    assert sent_pushes == []
