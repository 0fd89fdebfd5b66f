from unittest import mock

import pytest
from django.db import connection

from cases.merge import merge_court_record
from cases.models import Case
from courts.errors import SourceUnavailableError
from courts.open_api.source import OpenApiCourtSource
from sync.tasks import refresh_cases
from tests.cases.factories import CaseFactory
from tests.concurrency import call_concurrently
from tests.dates import FEBRUARY_10, MARCH_3
from tests.notifications.fixtures import get_titles

NIGHT = "2025-01-06T02:00+05:30"


def list_outcomes():
    return list(Case.objects.order_by("cnr").values_list("sync_error", "next_hearing"))


def set_all_failures(fake_ecourts, failure):
    for case in Case.objects.all():
        fake_ecourts.set_failure(case.cnr, failure)


def count_advisory_locks():
    with connection.cursor() as cursor:
        cursor.execute("SELECT count(*) FROM pg_locks WHERE locktype = 'advisory' AND pid = pg_backend_pid()")
        return cursor.fetchone()[0]


def fail_merge(failing_case, error):
    def merge(case_id, *arguments):
        if case_id == failing_case.id:
            raise error
        return merge_court_record(case_id, *arguments)

    return mock.patch("sync.refresh.records.merge_court_record", merge)


@pytest.fixture
def changed_cases(add_case, fake_ecourts):
    cases = [add_case(), add_case()]
    for case in cases:
        fake_ecourts.set_next_hearing(case.cnr, MARCH_3)
    return cases


@pytest.fixture
def outage(add_case, fake_ecourts):
    for _ in range(5):
        add_case()
    set_all_failures(fake_ecourts, "unavailable")


@pytest.mark.parametrize("failure", ["unavailable", "not_found"])
def test_failing_cnr_keeps_its_data_and_does_not_stop_the_run(changed_cases, fake_ecourts, run_refresh, failure):
    fake_ecourts.set_failure(changed_cases[0].cnr, failure)

    run_refresh(NIGHT)

    assert list_outcomes() == [(failure, FEBRUARY_10), ("", MARCH_3)]


def test_failing_merge_does_not_stop_the_run(changed_cases, run_refresh):
    with fail_merge(changed_cases[0], ValueError):
        run_refresh(NIGHT)

    assert list_outcomes() == [("unavailable", FEBRUARY_10), ("", MARCH_3)]


def test_failing_status_call_falls_back_to_records(changed_cases, run_refresh):
    with mock.patch.object(OpenApiCourtSource, "fetch_statuses", side_effect=SourceUnavailableError):
        run_refresh(NIGHT)

    assert list_outcomes() == [("", MARCH_3), ("", MARCH_3)]


def test_killed_run_resumes_and_announces_every_change(changed_cases, run_refresh, sent_pushes):
    with fail_merge(changed_cases[1], SystemExit), pytest.raises(SystemExit):
        run_refresh(NIGHT)

    calls = run_refresh("2025-01-06T02:01+05:30")

    assert calls[0] == ("status", [changed_cases[1].cnr])
    assert get_titles(sent_pushes) == ["Dates updated in 2 cases"]


@pytest.mark.django_db(transaction=True)
def test_two_workers_do_not_double_the_calls(changed_cases, fake_ecourts, time_machine):
    time_machine.shift(24 * 3600)

    call_concurrently(refresh_cases, thread_count=2)

    assert fake_ecourts.call_count == 3


def test_outage_marks_every_case_after_four_calls(outage, run_refresh):
    calls = run_refresh(NIGHT)

    assert (len(calls), Case.objects.filter(sync_state="error").count()) == (4, 5)


def test_failed_cases_are_retried_after_a_delay(outage, fake_ecourts, run_refresh):
    run_refresh(NIGHT)
    set_all_failures(fake_ecourts, None)

    early_calls = run_refresh("2025-01-06T02:10+05:30")
    run_refresh("2025-01-06T02:35+05:30")

    assert (early_calls, Case.objects.filter(sync_state="synced").count()) == ([], 5)


def test_unknown_cnr_is_retried_at_growing_intervals(run_refresh):
    CaseFactory(sync_state="pending_fetch", last_synced_at=None)

    call_counts = [len(run_refresh(f"2025-01-{day}T02:{day}+05:30")) for day in range(10, 15)]

    assert call_counts == [2, 1, 0, 1, 0]


def test_short_outage_sends_no_email(outage, run_refresh, mailoutbox):
    run_refresh(NIGHT)
    run_refresh("2025-01-06T02:45+05:30")

    assert mailoutbox == []


def test_operator_gets_one_email_per_outage(outage, fake_ecourts, run_refresh, mailoutbox):
    for day in (6, 7):
        set_all_failures(fake_ecourts, "unavailable")
        for hour in (2, 4, 6):
            run_refresh(f"2025-01-0{day}T0{hour}:00+05:30")
        set_all_failures(fake_ecourts, None)
        run_refresh(f"2025-01-0{day}T08:00+05:30")

    assert [email.to for email in mailoutbox] == [["operator@example.com"], ["operator@example.com"]]
    assert "since Mon, 6 Jan 2025, 02:00 IST, and 5 cases" in mailoutbox[0].body


def test_outage_email_is_sent_without_the_refresh_lock(outage, run_refresh, monkeypatch):
    lock_counts = []
    monkeypatch.setattr("sync.refresh.outage.send_email", lambda **fields: lock_counts.append(count_advisory_locks()))

    run_refresh(NIGHT)
    run_refresh("2025-01-06T04:00+05:30")

    assert lock_counts == [0]
