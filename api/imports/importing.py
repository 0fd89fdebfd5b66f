"""Applies parsed rows to the cases of one owner."""

import copy
from dataclasses import dataclass
from datetime import date

from django.db import IntegrityError, transaction

from accounts.models import User
from cases.merge import build_imported_case, merge_imported_record
from cases.merge_fields import fill_blank_fields, is_record_outdated, is_schedule_different
from cases.models import Case
from cases.writes import insert_cases, write_cases
from config.errors import ApiError
from courts.records import CourtRecord
from imports.parsing import parse_import_file
from imports.rows import CaseRow, RejectedRow

UPDATE_BATCH_SIZE = 250


@dataclass(frozen=True, kw_only=True)
class Comparison:
    """A row and the owner's case with its CNR."""

    case: Case
    row: CaseRow
    # The row has another next date or status, and nothing shows which of the two is newer.
    is_conflict: bool
    # The case changes even without `use_file_dates`.
    has_changes: bool


@dataclass(frozen=True, kw_only=True)
class ImportResult:
    created_count: int
    updated_count: int
    unchanged_count: int
    date_conflicts: list[Comparison]
    rejected_rows: list[RejectedRow]


def import_file(owner: User, content: bytes, *, dry_run: bool = False, use_file_dates: bool = False) -> ImportResult:
    rows, rejected_rows = parse_import_file(content)
    with transaction.atomic():
        # A concurrent import by the same owner waits here, and then finds the new cases.
        User.objects.select_for_update(no_key=True).get(id=owner.id)
        cases_by_cnr = {case.cnr: case for case in owner.cases.filter(cnr__in=[row.cnr for row in rows])}
        new_rows = [row for row in rows if row.cnr not in cases_by_cnr]
        if new_rows and not dry_run:
            _create_cases(owner, new_rows)
    comparisons = [_compare_row(cases_by_cnr[row.cnr], row) for row in rows if row.cnr in cases_by_cnr]
    updates = [item for item in comparisons if item.has_changes or (item.is_conflict and use_file_dates)]
    if not dry_run:
        _update_cases(updates, use_file_dates)
    return ImportResult(
        created_count=len(new_rows),
        updated_count=len(updates),
        unchanged_count=len(comparisons) - len(updates),
        date_conflicts=[item for item in comparisons if item.is_conflict],
        rejected_rows=rejected_rows,
    )


def _create_cases(owner: User, rows: list[CaseRow]) -> None:
    cases = [_build_case(owner, row) for row in rows]
    # Devices pull in this order, so the earliest dates arrive first.
    cases.sort(key=lambda case: case.next_hearing or date.max)
    try:
        insert_cases(owner.id, cases)
    except IntegrityError as error:
        raise ApiError(409, "duplicate_cnr", "One of these cases was added just now. Try again.") from error


def _build_case(owner: User, row: CaseRow) -> Case:
    if row.record:
        case = build_imported_case(owner.id, row.record)
    else:
        case = Case(owner_id=owner.id, cnr=row.cnr, sync_state=Case.SyncState.PENDING_FETCH)
    case.remarks = row.note
    return case


def _compare_row(case: Case, row: CaseRow) -> Comparison:
    return Comparison(
        case=case,
        row=row,
        is_conflict=row.record is not None and _is_conflict(case, row.record),
        has_changes=_has_changes(case, row),
    )


def _has_changes(case: Case, row: CaseRow) -> bool:
    if row.note and not case.remarks:
        return True
    if row.record is None:
        return False
    return _is_record_newer(case, row.record) or fill_blank_fields(copy.copy(case), row.record)


def _update_cases(updates: list[Comparison], use_file_dates: bool) -> None:
    for start_index in range(0, len(updates), UPDATE_BATCH_SIZE):
        rows_by_id = {update.case.id: update.row for update in updates[start_index : start_index + UPDATE_BATCH_SIZE]}
        with write_cases(rows_by_id.keys()) as cases:
            for case in cases:
                _apply_row(case, rows_by_id[case.id], use_file_dates)


def _apply_row(case: Case, row: CaseRow, use_file_dates: bool) -> None:
    """Apply the rules again to the locked `case`, since a refresh or an edit can have followed the comparison."""
    case.remarks = case.remarks or row.note
    if row.record is None:
        return
    if _is_record_newer(case, row.record) or (use_file_dates and _is_conflict(case, row.record)):
        merge_imported_record(case, row.record)
    else:
        fill_blank_fields(case, row.record)


def _is_record_newer(case: Case, record: CourtRecord) -> bool:
    if case.last_synced_at is None:
        return True
    # Only a hearing after the decision shows that a disposed case was restored.
    decision_date = case.decision_date if record.status == Case.Status.PENDING else None
    return (record.last_hearing_date or date.min) > max(case.last_hearing_date or date.min, decision_date or date.min)


def _is_conflict(case: Case, record: CourtRecord) -> bool:
    is_order_known = _is_record_newer(case, record) or is_record_outdated(case, record)
    return not is_order_known and is_schedule_different(case, record)
