"""Full records, at one call per CNR."""

import logging
from collections.abc import Iterable
from datetime import timedelta

from django.utils import timezone

from cases.merge import RecordOrigin, merge_court_record
from cases.models import Case
from cases.writes import CaseDeletedError, update_sync_state
from courts.errors import CaseNotFoundError, CourtError, QuotaExceededError
from courts.records import CourtRecord
from courts.source import CourtSource, Priority
from sync.refresh.outage import end_outage, record_outage

logger = logging.getLogger(__name__)

MAX_CONSECUTIVE_FAILURES = 3
FIRST_RETRY_DELAYS = {Case.SyncError.UNAVAILABLE: timedelta(minutes=15), Case.SyncError.NOT_FOUND: timedelta(days=1)}
MAX_BACKOFF_EXPONENT = 5


def refresh_records(source: CourtSource, cnrs: list[str]) -> list[str]:
    """Refresh `cnrs` until consecutive failures show an outage. Return the CNRs that were not requested."""
    failure_count = 0
    for index, cnr in enumerate(cnrs):
        failure_count = 0 if refresh_record(source, cnr) else failure_count + 1
        if failure_count == MAX_CONSECUTIVE_FAILURES:
            record_outage()
            return cnrs[index + 1 :]
    return []


def refresh_record(source: CourtSource, cnr: str) -> bool:
    """Merge the record of `cnr` into the case of every account that holds it. Return whether the source answered."""
    cases = Case.objects.filter(cnr=cnr)
    try:
        record = source.fetch_record(cnr, priority=Priority.BACKGROUND)
    except QuotaExceededError:
        raise
    except CaseNotFoundError:
        _postpone_cases(cases, Case.SyncError.NOT_FOUND)
    except CourtError as error:
        logger.warning("record fetch failed for cnr=%s: %s", cnr, error)
        _postpone_cases(cases, Case.SyncError.UNAVAILABLE)
        return False
    else:
        for case in cases:
            merge_or_postpone(case, record)
    end_outage()
    return True


def merge_or_postpone(case: Case, record: CourtRecord) -> None:
    try:
        merge_court_record(case.id, record, RecordOrigin.COURT_SOURCE)
    except CaseDeletedError:
        pass
    except Exception:
        # Otherwise the case would stay first in the queue and fail every later run.
        logger.exception("merge failed for case_id=%s", case.id)
        _postpone_cases([case], Case.SyncError.UNAVAILABLE)


def mark_cases_failed(cases: Iterable[Case], sync_error: Case.SyncError) -> None:
    # A repeated error gets no new revision, since devices would download the case again.
    update_sync_state([case.id for case in cases if case.sync_error != sync_error], sync_error)


def _postpone_cases(cases: Iterable[Case], sync_error: Case.SyncError) -> None:
    mark_cases_failed(cases, sync_error)
    for case in cases:
        Case.objects.filter(id=case.id).update(
            status_checked_at=timezone.now(),
            record_due_at=timezone.now() + FIRST_RETRY_DELAYS[sync_error] * 2**case.record_failure_count,
            record_failure_count=min(case.record_failure_count + 1, MAX_BACKOFF_EXPONENT),
        )
