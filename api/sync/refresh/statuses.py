"""Dates and statuses, at one call per batch of CNRs."""

import logging

from django.utils import timezone

from cases.merge_fields import is_header_changed, is_record_outdated, is_schedule_different
from cases.models import Case
from cases.writes import update_sync_state
from courts.errors import CourtError, QuotaExceededError
from courts.records import CourtRecord
from courts.source import CourtSource, Priority
from sync.refresh.outage import end_outage
from sync.refresh.records import mark_cases_failed, merge_or_postpone, refresh_record, refresh_records

logger = logging.getLogger(__name__)


def check_statuses(source: CourtSource, cnrs: list[str]) -> None:
    requested_at = timezone.now()
    # Evaluated after the call, which omits a case that a user refreshed meanwhile.
    cases = Case.objects.filter(cnr__in=cnrs).exclude(status_checked_at__gt=requested_at)
    try:
        statuses = source.fetch_statuses(cnrs, priority=Priority.BACKGROUND)
    except QuotaExceededError:
        raise
    except CourtError as error:
        logger.warning("status call failed for cnr_count=%d: %s", len(cnrs), error)
        # One bad record can fail a whole batch, so only failures of single records show an outage.
        skipped_cnrs = refresh_records(source, cnrs)
        mark_cases_failed(cases.filter(cnr__in=skipped_cnrs), Case.SyncError.UNAVAILABLE)
    else:
        end_outage()
        inconclusive_cnrs = _apply_statuses(list(cases), statuses)
        for cnr in sorted(inconclusive_cnrs, key=cnrs.index):
            refresh_record(source, cnr)
    cases.update(status_checked_at=requested_at)


def _apply_statuses(cases: list[Case], statuses: dict[str, CourtRecord]) -> set[str]:
    """Return the CNRs for which only the full record can show whether there is a change to announce."""
    inconclusive_cnrs = set()
    unchanged_ids = []
    for case in cases:
        status = statuses.get(str(case.cnr))
        # A status has no history, so it can appear older than the stored record and still hold a new date.
        if status is None or (is_record_outdated(case, status) and is_schedule_different(case, status)):
            # An unconfirmed case is already in the queue of records, where it cannot delay the status checks.
            if case.is_court_confirmed:
                inconclusive_cnrs.add(str(case.cnr))
        elif is_header_changed(case, status) or not case.is_court_confirmed:
            merge_or_postpone(case, status)
        else:
            unchanged_ids.append(case.id)
    update_sync_state(unchanged_ids, Case.SyncError.NONE)
    return inconclusive_cnrs
