"""Applies parsed rows to the cases of one owner."""

from dataclasses import dataclass
from datetime import date

from django.db import IntegrityError, transaction

from accounts.models import User
from cases.merge import RecordOrigin, build_imported_case, merge_court_record
from cases.merge_fields import fill_blank_fields, is_header_changed, is_record_outdated, is_schedule_different
from cases.models import Case
from cases.writes import insert_cases, write_case
from config.errors import ApiError
from courts.records import CourtRecord
from imports.parsing import parse_import_file
from imports.rows import CaseRow, RejectedRow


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
        for update in updates:
            _update_case(update, use_file_dates)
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
    record = row.record
    is_conflict = record is not None and _is_conflict(case, record)
    has_newer_header = record is not None and _is_record_newer(case, record) and is_header_changed(case, record)
    has_changes = has_newer_header or _fill_blanks(case, row)
    return Comparison(case=case, row=row, is_conflict=is_conflict, has_changes=has_changes)


@transaction.atomic
def _update_case(comparison: Comparison, use_file_dates: bool) -> None:
    # A refresh or a deletion can have followed the comparison, so the rules apply again under the lock.
    case = Case.objects.select_for_update().filter(id=comparison.case.id, cnr=comparison.row.cnr).first()
    if case is None:
        return
    record = comparison.row.record
    if _fill_blanks(case, comparison.row):
        with write_case(case.id) as stored_case:
            _fill_blanks(stored_case, comparison.row)
    if record and (_is_record_newer(case, record) or (use_file_dates and _is_conflict(case, record))):
        merge_court_record(case.id, record, RecordOrigin.IMPORT)


def _fill_blanks(case: Case, row: CaseRow) -> bool:
    """Fill the blank descriptive fields and remarks of `case` in memory. Return whether any was filled."""
    has_new_remarks = bool(row.note) and not case.remarks
    if has_new_remarks:
        case.remarks = row.note
    return (row.record is not None and fill_blank_fields(case, row.record)) or has_new_remarks


def _is_record_newer(case: Case, record: CourtRecord) -> bool:
    if case.last_synced_at is None:
        return True
    # Only a hearing after the decision shows that a disposed case was restored.
    decision_date = case.decision_date if record.status == Case.Status.PENDING else None
    return (record.last_hearing_date or date.min) > max(case.last_hearing_date or date.min, decision_date or date.min)


def _is_conflict(case: Case, record: CourtRecord) -> bool:
    is_order_known = _is_record_newer(case, record) or is_record_outdated(case, record)
    return not is_order_known and is_schedule_different(case, record)
