import math
import time
from datetime import datetime

from django.db.models import Q
from django.utils import timezone

from cases.models import Case
from sync.refresh.run import refresh_due_cases, try_refresh_lock

LOCK_POLL_INTERVAL_SECONDS = 0.1


def refresh_all_cases(now: datetime) -> None:
    """Run a whole refresh in this process, after any run in progress, so that its pushes are sent on return."""
    while True:
        with try_refresh_lock() as is_acquired:
            if is_acquired:
                _make_cases_due(now)
                refresh_due_cases(timeout_seconds=math.inf)
                return
        time.sleep(LOCK_POLL_INTERVAL_SECONDS)


def _make_cases_due(now: datetime) -> None:
    Case.objects.filter(status=Case.Status.PENDING).update(status_checked_at=None)
    is_record_due = Q(record_due_at__lte=now) | Q(sync_state=Case.SyncState.ERROR, last_synced_at=None)
    Case.objects.filter(is_record_due).update(record_due_at=timezone.now())
