"""The one path by which a court record changes a case."""

import enum
from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from cases.business import RECORDING_PERIOD, schedule_missing_business
from cases.effective_date import find_latest_adjournment
from cases.merge_fields import is_header_changed, is_record_outdated, merge_header, merge_hearings, merge_judgments
from cases.models import Case
from cases.signals import DateChange, court_date_changed
from cases.writes import get_reader_ids, write_case
from config.dates import get_today
from config.timestamps import get_server_time
from courts.records import CourtRecord


class RecordOrigin(enum.Enum):
    COURT_SOURCE = enum.auto()
    PORTAL_PAGE = enum.auto()


@transaction.atomic
def merge_court_record(case_id: UUID, record: CourtRecord, origin: RecordOrigin) -> DateChange | None:
    """Merge `record` into one case. Return the change to announce, which `court_date_changed` carries too."""
    with write_case(case_id) as case:
        # The owner can have corrected the CNR during the fetch.
        if case.cnr != record.cnr:
            return None
        previous_date, was_disposed = case.next_hearing, case.is_disposed
        # The first contact with the court corrects imported or typed values, which is not a date change.
        is_silent = not case.is_court_confirmed

        if not record.is_header_only:
            _merge_history(case, record, origin)
        _apply_header(case, record)
        _mark_synced(case)
        case.is_court_confirmed = True
        case.status_checked_at = case.last_synced_at

        has_changed = case.next_hearing != previous_date or (case.is_disposed and not was_disposed)
        change = _record_date_change(case, previous_date) if has_changed and not is_silent else None
    if change:
        court_date_changed.send(sender=Case, change=change)
    return change


def merge_imported_record(case: Case, record: CourtRecord) -> None:
    """Merge the header of `record` into a case that `write_cases` yielded. An import announces nothing."""
    _apply_header(case, record)
    # An export has no timestamp, so it cannot show that a case with court data is current.
    if case.last_synced_at is None:
        _mark_synced(case)
    elif case.is_import_only:
        case.last_synced_at = timezone.now()


def build_imported_case(owner_id: UUID, record: CourtRecord) -> Case:
    """Return an unsaved case with the header of `record`, for `insert_cases`."""
    case = Case(owner_id=owner_id, cnr=record.cnr)
    merge_header(case, record)
    _mark_synced(case)
    return case


def _apply_header(case: Case, record: CourtRecord) -> None:
    previous_date = case.next_hearing
    if record.is_header_only and is_header_changed(case, record):
        case.record_due_at = timezone.now()
    merge_header(case, record)
    _resolve_confirmed_adjournment(case, previous_date)


def _merge_history(case: Case, record: CourtRecord, origin: RecordOrigin) -> None:
    overwrite = not is_record_outdated(case, record)
    merge_hearings(case, record.hearings, overwrite=overwrite)
    merge_judgments(case, record.orders, overwrite=overwrite)
    is_recently_heard = (record.last_hearing_date or date.min) > get_today() - RECORDING_PERIOD
    # Courts upload orders some days after the hearing, and a status call does not show them.
    case.record_due_at = timezone.now() + RECORDING_PERIOD if is_recently_heard else None
    case.record_failure_count = 0
    # Dates on a user's page are unverified, so they must not spend the quota that all accounts share.
    if origin is RecordOrigin.COURT_SOURCE:
        schedule_missing_business(case)


def _mark_synced(case: Case) -> None:
    case.sync_state = Case.SyncState.SYNCED
    case.sync_error = Case.SyncError.NONE
    case.last_synced_at = timezone.now()


def _resolve_confirmed_adjournment(case: Case, previous_date: date | None) -> None:
    # `previous_date` covers an adjournment that arrived after the court had published the same date.
    adjournment = find_latest_adjournment(case)
    if adjournment and not adjournment.is_resolved and adjournment.next_date in (case.next_hearing, previous_date):
        adjournment.is_resolved = True
        adjournment.save(update_fields=["is_resolved"])


def _record_date_change(case: Case, previous_date: date | None) -> DateChange:
    change = DateChange(
        case_id=case.id,
        user_ids=get_reader_ids(case.id),
        previous_date=previous_date,
        next_date=case.next_hearing,
        is_disposed=case.is_disposed,
        changed_at=get_server_time(),
    )
    case.prev_next_hearing = previous_date
    case.accesses.filter(is_removed=False).update(date_changed=True, date_changed_at=change.changed_at)
    return change
