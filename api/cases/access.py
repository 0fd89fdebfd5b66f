from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from accounts.models import User
from cases.models import Case, CaseAccess
from cases.writes import write_case


def get_readable_cases(user: User) -> QuerySet[Case]:
    return Case.objects.filter(accesses__user=user, accesses__is_removed=False)


def get_readable_case(user: User, case_id: UUID) -> Case:
    return get_object_or_404(get_readable_cases(user), id=case_id)


def get_owned_case(user: User, case_id: UUID) -> Case:
    """Raise 404 if `user` may not read the case, and 403 if `user` is a fellow advocate."""
    case = get_readable_case(user, case_id)
    if case.owner_id != user.id:
        raise PermissionDenied("Only the advocate who shared this case can change it.")
    return case


def grant_access(case: Case, user: User) -> None:
    """Make `user` a fellow advocate. Call it inside `write_case`. It has no effect on the owner."""
    case.accesses.update_or_create(
        user=user, defaults={"is_removed": False}, create_defaults={"role": CaseAccess.Role.ADVOCATE}
    )


def remove_access(case: Case, user: User) -> None:
    """End a fellow advocate's access. Call it inside `write_case`. It has no effect on the owner."""
    accesses = case.accesses.filter(user=user, role=CaseAccess.Role.ADVOCATE)
    accesses.update(is_removed=True, date_changed=False, date_changed_at=None)


def acknowledge_date_change(case_id: UUID, user: User, date_changed_at: datetime) -> None:
    """Clear the badge of `user`, unless the date changed again after `date_changed_at`."""
    with write_case(case_id) as case:
        case.accesses.filter(user=user, date_changed_at__lte=date_changed_at).update(date_changed=False)
