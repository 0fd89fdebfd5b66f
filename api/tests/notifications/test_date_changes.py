from datetime import UTC, date, datetime, timedelta

import pytest

from cases.access import remove_access
from notifications.date_changes import defer_date_changes, send_deferred_date_changes
from notifications.tasks import send_overdue_date_changes
from tests.cases.factories import AdjournmentFactory, CaseFactory, add_fellow_advocate
from tests.cases.merging import merge_record
from tests.concurrency import call_concurrently
from tests.dates import FEBRUARY_10, JANUARY_6, JANUARY_20, MARCH_3
from tests.notifications.fixtures import FakePushSender, get_titles

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2025, 1, 8, tzinfo=UTC))


@pytest.fixture
def case(user):
    return CaseFactory(owner=user, next_hearing=FEBRUARY_10)


@pytest.fixture
def shared_case(case):
    """Another advocate's case with the CNR of `case`, shared with the owner of `case`."""
    shared_case = CaseFactory(cnr=case.cnr, next_hearing=FEBRUARY_10)
    add_fellow_advocate(shared_case, case.owner)
    return shared_case


def merge_in_scheduled_run(*cases, **fields):
    for case in cases:
        with defer_date_changes():
            merge_record(case, **fields)


def test_later_date_sends_silent_push_that_opens_case(case, sent_pushes):
    merge_record(case, next_hearing=MARCH_3)

    [(user_id, message)] = sent_pushes
    assert (user_id, message.case_id, message.has_sound) == (case.owner_id, case.id, False)
    assert message.body == "Next date Mon, 3 Mar 2025 (was Mon, 10 Feb 2025)\nKavitha Shetty vs Prakash Builders"


def test_three_refreshes_after_one_change_send_one_push(case, sent_pushes):
    for _ in range(3):
        merge_record(case, next_hearing=MARCH_3)

    assert get_titles(sent_pushes) == ["Date updated: O.S. 448/2022"]


def test_first_fetch_sends_no_push(sent_pushes):
    merge_record(CaseFactory(is_court_confirmed=False), next_hearing=MARCH_3)

    assert sent_pushes == []


def test_disposal_is_announced_without_leftover_date(case, sent_pushes):
    merge_record(case, status="disposed", disposal="Decreed", next_hearing=JANUARY_20)

    [(_, message)] = sent_pushes
    assert (message.title, message.has_sound) == ("Case disposed: O.S. 448/2022", False)
    assert message.body == "Disposed: Decreed\nKavitha Shetty vs Prakash Builders"


def test_past_date_reads_date_awaited(sent_pushes):
    merge_record(CaseFactory(next_hearing=date(2024, 12, 2)), next_hearing=JANUARY_6)

    assert sent_pushes[0][1].body.startswith("Date awaited (was Mon, 2 Dec 2024)")


def test_fellow_advocate_gets_push(case, sent_pushes):
    fellow_advocate = add_fellow_advocate(case)

    merge_record(case, next_hearing=MARCH_3)

    assert {user_id for user_id, _ in sent_pushes} == {case.owner_id, fellow_advocate.id}


@pytest.mark.parametrize("is_own_case_first", [True, False])
def test_owned_and_shared_cnr_is_announced_once_to_each_user(case, shared_case, sent_pushes, is_own_case_first):
    for changed_case in [case, shared_case] if is_own_case_first else [shared_case, case]:
        merge_record(changed_case, next_hearing=MARCH_3)

    assert sorted(user_id for user_id, _ in sent_pushes) == sorted([case.owner_id, shared_case.owner_id])


def test_owned_and_shared_cnr_is_one_change_of_a_run(case, shared_case, sent_pushes):
    merge_in_scheduled_run(case, shared_case, next_hearing=MARCH_3)

    send_deferred_date_changes()

    assert get_titles(sent_pushes) == ["Date updated: O.S. 448/2022"] * 2


def test_silent_update_of_shared_case_does_not_suppress_push(case, sent_pushes):
    add_fellow_advocate(CaseFactory(cnr=case.cnr, next_hearing=MARCH_3, prev_next_hearing=FEBRUARY_10), case.owner)

    merge_record(case, next_hearing=MARCH_3)

    assert [user_id for user_id, _ in sent_pushes] == [case.owner_id]


def test_conflict_with_own_date_is_announced_after_shared_case(case, shared_case, sent_pushes):
    AdjournmentFactory(case=case, next_date=date(2025, 4, 7), replaced_court_date=FEBRUARY_10)
    merge_record(shared_case, next_hearing=MARCH_3)

    merge_record(case, next_hearing=MARCH_3)

    assert sent_pushes[-1][1].body.startswith("Next date Mon, 3 Mar 2025 on eCourts. The diary has Mon, 7 Apr 2025.")


def test_25_changes_of_one_run_send_one_silent_summary(user, sent_pushes):
    merge_in_scheduled_run(*CaseFactory.create_batch(25, owner=user, next_hearing=FEBRUARY_10), next_hearing=MARCH_3)

    send_deferred_date_changes()
    send_deferred_date_changes()

    [(_, message)] = sent_pushes
    assert (message.title, message.has_sound) == ("Dates updated in 25 cases", False)
    assert message.body.splitlines() == ["O.S. 448/2022 · Next date Mon, 3 Mar 2025"] * 25


def test_summary_names_both_dates_of_a_conflict(case, sent_pushes):
    AdjournmentFactory(case=case, hearing_date=JANUARY_6, next_date=JANUARY_20, replaced_court_date=FEBRUARY_10)
    merge_in_scheduled_run(case, CaseFactory(owner=case.owner, next_hearing=FEBRUARY_10), next_hearing=MARCH_3)

    send_deferred_date_changes()

    [(_, message)] = sent_pushes
    assert "O.S. 448/2022 · Next date Mon, 3 Mar 2025 on eCourts. The diary has Mon, 20 Jan 2025." in message.body


def test_only_change_of_run_opens_its_case(case, sent_pushes):
    merge_in_scheduled_run(case, next_hearing=MARCH_3)

    send_deferred_date_changes()

    assert [message.case_id for _, message in sent_pushes] == [case.id]


def test_earlier_date_is_pushed_with_sound_before_run_ends(case, sent_pushes):
    merge_in_scheduled_run(case, next_hearing=JANUARY_20)

    [(_, message)] = sent_pushes
    assert (message.title, message.has_sound) == ("Date moved earlier: O.S. 448/2022", True)


def test_court_date_before_advocates_date_is_pushed_with_sound(sent_pushes):
    case = CaseFactory(next_hearing=JANUARY_6)
    AdjournmentFactory(case=case, hearing_date=JANUARY_6, next_date=MARCH_3, replaced_court_date=JANUARY_6)

    merge_in_scheduled_run(case, next_hearing=FEBRUARY_10)

    [(_, message)] = sent_pushes
    assert message.has_sound
    assert message.body.startswith("Next date Mon, 10 Feb 2025 on eCourts. The diary has Mon, 3 Mar 2025.")


def test_immediate_push_supersedes_deferred_change(case, sent_pushes):
    merge_in_scheduled_run(case, next_hearing=MARCH_3)
    merge_record(case, next_hearing=JANUARY_20)

    send_deferred_date_changes()

    assert get_titles(sent_pushes) == ["Date moved earlier: O.S. 448/2022"]


def test_share_revoked_during_run_sends_nothing_to_fellow_advocate(case, sent_pushes):
    fellow_advocate = add_fellow_advocate(case)
    merge_in_scheduled_run(case, next_hearing=MARCH_3)
    remove_access(case, fellow_advocate)

    send_deferred_date_changes()

    assert [user_id for user_id, _ in sent_pushes] == [case.owner_id]


@pytest.mark.parametrize(("elapsed_hours", "expected_push_count"), [(3, 0), (5, 1)])
def test_unfinished_run_is_announced_after_timeout(case, sent_pushes, time_machine, elapsed_hours, expected_push_count):
    merge_in_scheduled_run(case, next_hearing=MARCH_3)
    time_machine.shift(timedelta(hours=elapsed_hours))

    send_overdue_date_changes()

    assert len(sent_pushes) == expected_push_count


def test_change_is_announced_by_next_merge_after_crash(case, sent_pushes, monkeypatch):
    def exit_process(*args):
        raise SystemExit

    with monkeypatch.context() as patch, pytest.raises(SystemExit):
        patch.setattr(FakePushSender, "send", exit_process)
        merge_record(case, next_hearing=MARCH_3)

    merge_record(case, next_hearing=MARCH_3)

    assert get_titles(sent_pushes) == ["Date updated: O.S. 448/2022"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_one_summary(user, sent_pushes):
    merge_in_scheduled_run(*CaseFactory.create_batch(3, owner=user), next_hearing=MARCH_3)

    call_concurrently(send_deferred_date_changes, 4)

    assert get_titles(sent_pushes) == ["Dates updated in 3 cases"]
