from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import connection, transaction

from cases.fetching import FetchResult
from cases.lifecycle import create_case
from cases.models import RevisionCounter
from cases.writes import write_case
from sync.pull import pull_changes
from tests.cases.factories import CaseFactory, add_fellow_advocate

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
def start_thread():
    """Return a function that runs a call on its own database connection and returns its future."""

    def run_and_disconnect(function, *args):
        try:
            return function(*args)
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=4) as executor:
        yield lambda *args: executor.submit(run_and_disconnect, *args)


def write_label(case_id, label):
    with write_case(case_id) as case:
        case.label = label


def wait_until_done_or_blocked(future):
    with connection.cursor() as cursor:
        while not wait([future], timeout=0.02).done:
            cursor.execute("SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
            if cursor.fetchone():
                return


def test_cursor_does_not_skip_write_that_commits_late(user, start_thread):
    slow_case, fast_case = CaseFactory.create_batch(2, owner=user)
    cursor = pull_changes(user, "").cursor

    with transaction.atomic():
        write_label(slow_case.id, "Slow")
        fast_write = start_thread(write_label, fast_case.id, "Fast")
        wait_until_done_or_blocked(fast_write)
        first_page = start_thread(pull_changes, user, cursor).result(TIMEOUT_SECONDS)
    fast_write.result(TIMEOUT_SECONDS)
    second_page = pull_changes(user, first_page.cursor)

    assert [case.label for case in first_page.cases + second_page.cases] == ["Slow", "Fast"]


def test_writes_to_mutually_shared_cases_do_not_deadlock(start_thread):
    first_case, second_case = CaseFactory.create_batch(2)
    add_fellow_advocate(first_case, second_case.owner)
    add_fellow_advocate(second_case, first_case.owner)

    writes = [start_thread(write_label, case.id, "Label") for case in [first_case, second_case] * 20]

    assert [write.exception(TIMEOUT_SECONDS) for write in writes] == [None] * 40
    assert list(RevisionCounter.objects.values_list("value", flat=True)) == [43, 43]


@pytest.mark.parametrize("case_ids", [[uuid4()] * 2, [uuid4(), uuid4()]], ids=["same id", "same CNR"])
def test_concurrent_creates_give_one_case(user, start_thread, monkeypatch, case_ids):
    barrier = Barrier(2, timeout=TIMEOUT_SECONDS)

    def fetch_simultaneously(*args):
        barrier.wait()
        return FetchResult()

    monkeypatch.setattr("cases.lifecycle.fetch_initial_record", fetch_simultaneously)

    creates = [start_thread(create_case, user, case_id, "KAMS020044812022") for case_id in case_ids]
    results = sorted(create.result(TIMEOUT_SECONDS) for create in creates)

    case_id = user.cases.get().id
    assert results == [(case_id, False), (case_id, True)]
