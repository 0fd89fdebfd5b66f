"""Creating, editing and deleting a case."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from accounts.models import User
from cases.fetching import FetchResult, fetch_initial_record, store_fetch_result
from cases.models import OWNER_FIELDS, Case, CaseAccess
from cases.writes import insert_cases, write_case
from config.errors import ApiError
from config.timestamps import cap_edit_time


class DuplicateCnrError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "duplicate_cnr", "You already have a case with this CNR.")


def create_case(
    owner: User, case_id: UUID, cnr: str | None = None, page_html: str | None = None, **fields: Any
) -> tuple[UUID, bool]:
    """Return the case's id and whether it is new. A replayed id or a CNR that `owner` has gives the existing case."""
    if existing_id := _find_existing_case_id(owner, case_id, cnr):
        return existing_id, False
    case = Case(id=case_id, owner=owner)
    result = FetchResult()
    if cnr:
        result = fetch_initial_record(owner, cnr, page_html)
        _assign_cnr(case, cnr)
    _assign_editable_fields(case, fields)
    try:
        with transaction.atomic():
            insert_cases(owner.id, [case])
            store_fetch_result(case_id, result)
    except IntegrityError:
        # A concurrent request inserted the same id or CNR during the fetch.
        if existing_id := _find_existing_case_id(owner, case_id, cnr):
            return existing_id, False
        raise
    return case_id, True


def update_case(
    case: Case, updated_at: datetime, cnr: str | None = None, page_html: str | None = None, **fields: Any
) -> None:
    """Apply `fields` unless a later edit exists. `cnr` is linked only to a case that has no court data yet."""
    if cnr is None or not _can_link_cnr(case, cnr):
        with write_case(case.id) as locked_case:
            _apply_edit(locked_case, updated_at, fields)
        return
    if case.owner.cases.filter(cnr=cnr).exclude(id=case.id).exists():
        raise DuplicateCnrError
    result = fetch_initial_record(case.owner, cnr, page_html)
    try:
        with transaction.atomic():
            with write_case(case.id) as locked_case:
                _apply_edit(locked_case, updated_at, fields)
                # Another device can have linked the case during the fetch.
                if _can_link_cnr(locked_case, cnr):
                    _assign_cnr(locked_case, cnr)
            if locked_case.cnr == cnr:
                store_fetch_result(case.id, result)
    except IntegrityError as error:
        raise DuplicateCnrError from error


def delete_case(case_id: UUID, updated_at: datetime) -> None:
    """Delete the case with every dependent row, unless it was edited after `updated_at`."""
    with write_case(case_id) as case:
        if not _has_later_edit(case, cap_edit_time(updated_at)):
            case.accesses.update(is_removed=True, date_changed=False, date_changed_at=None)
            case.delete()


def has_deleted_case(owner: User, case_id: UUID) -> bool:
    """The owner's removed access row is the tombstone of a case."""
    return owner.case_accesses.filter(case_id=case_id, role=CaseAccess.Role.OWNER, is_removed=True).exists()


def _find_existing_case_id(owner: User, case_id: UUID, cnr: str | None) -> UUID | None:
    access = CaseAccess.objects.filter(case_id=case_id, role=CaseAccess.Role.OWNER).first()
    if access is None:
        return owner.cases.filter(cnr=cnr).values_list("id", flat=True).first() if cnr else None
    if access.user_id != owner.id:
        raise ApiError(409, "id_conflict", "This case could not be saved. Add it again.")
    if access.is_removed:
        raise ApiError(410, "case_deleted", "This case was deleted.")
    return case_id


def _has_later_edit(case: Case, edited_at: datetime) -> bool:
    return case.edited_at is not None and case.edited_at > edited_at


def _apply_edit(case: Case, updated_at: datetime, fields: dict[str, Any]) -> None:
    edited_at = cap_edit_time(updated_at)
    if not _has_later_edit(case, edited_at):
        _assign_editable_fields(case, fields)
        case.edited_at = edited_at


def _can_link_cnr(case: Case, cnr: str) -> bool:
    return cnr != case.cnr and case.last_synced_at is None


def _assign_cnr(case: Case, cnr: str) -> None:
    case.cnr = cnr
    case.sync_state = Case.SyncState.PENDING_FETCH
    case.sync_error = Case.SyncError.NONE


def _assign_editable_fields(case: Case, fields: dict[str, Any]) -> None:
    for name, value in fields.items():
        if case.cnr is None or name in OWNER_FIELDS:
            setattr(case, name, value)
    if case.is_disposed:
        case.next_hearing = None
