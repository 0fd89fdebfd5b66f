"""The scheduled refresh. All its progress is in the case rows, so the next run continues an interrupted one."""

import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from django.db import connection

from courts.errors import QuotaExceededError
from courts.source import STATUS_BATCH_SIZE, CourtSource, get_court_source
from notifications.date_changes import defer_date_changes, send_deferred_date_changes
from sync.refresh.records import refresh_records
from sync.refresh.schedule import list_cnrs_due_for_record, list_cnrs_due_for_status
from sync.refresh.statuses import check_statuses

RECORD_BATCH_SIZE = 20
ADVISORY_LOCK_ID = 20_001


@contextmanager
def try_refresh_lock() -> Iterator[bool]:
    """Yield whether this process got the lock. PostgreSQL releases the lock of a killed process."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s)", [ADVISORY_LOCK_ID])
        (is_acquired,) = cursor.fetchone()
        try:
            yield is_acquired
        finally:
            if is_acquired:
                cursor.execute("SELECT pg_advisory_unlock(%s)", [ADVISORY_LOCK_ID])


def refresh_due_cases(timeout_seconds: float) -> None:
    """Run batches until none is due, the quota is used or `timeout_seconds` has passed. Requires the refresh lock."""
    source = get_court_source()
    if source is None:
        return
    deadline = time.monotonic() + timeout_seconds
    with defer_date_changes(), suppress(QuotaExceededError):
        while _refresh_next_batch(source):
            if time.monotonic() >= deadline:
                break
    # The status checks find the changes, so the summary does not wait for a backlog of histories.
    if not list_cnrs_due_for_status(limit=1):
        send_deferred_date_changes()


def _refresh_next_batch(source: CourtSource) -> bool:
    """Return whether another batch can follow at once."""
    if cnrs := list_cnrs_due_for_status(STATUS_BATCH_SIZE):
        check_statuses(source, cnrs)
        return True
    cnrs = list_cnrs_due_for_record(RECORD_BATCH_SIZE)
    skipped_cnrs = refresh_records(source, cnrs)
    return bool(cnrs) and not skipped_cnrs
