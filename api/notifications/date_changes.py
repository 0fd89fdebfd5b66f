"""Pushes for date changes. Each change is sent or stored in the transaction of its merge, so a crash loses none."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from datetime import datetime
from uuid import UUID

from django.db import transaction

from cases.models import Case, CaseAccess
from cases.signals import DateChange
from notifications.messages import build_date_change_message, build_summary_message, is_moved_earlier
from notifications.models import DeferredDateChange
from notifications.push import send_push

logger = logging.getLogger(__name__)

_is_deferring = ContextVar("is_deferring", default=False)


@contextmanager
def defer_date_changes() -> Iterator[None]:
    """Keep the changes merged inside the block for `send_deferred_date_changes`, except dates moved earlier."""
    token = _is_deferring.set(True)
    try:
        yield
    finally:
        _is_deferring.reset(token)


def announce_date_change(change: DateChange) -> None:
    case = Case.objects.get(id=change.case_id)
    user_ids = change.user_ids - _get_notified_user_ids(case)
    if _is_deferring.get() and not is_moved_earlier(case, change.previous_date):
        rows = [
            DeferredDateChange(user_id=user_id, case=case, previous_date=change.previous_date) for user_id in user_ids
        ]
        DeferredDateChange.objects.bulk_create(rows, ignore_conflicts=True)
        return
    # This push supersedes any change of the case that still waits for a summary.
    DeferredDateChange.objects.filter(case=case).delete()
    message = build_date_change_message(case, change.previous_date)
    for user_id in user_ids:
        send_push(user_id, message)


def send_deferred_date_changes(deferred_before: datetime | None = None) -> None:
    """Send each user one push with all their deferred changes. `deferred_before` selects users with an older one."""
    changes = DeferredDateChange.objects.all()
    if deferred_before:
        changes = changes.filter(created_at__lt=deferred_before)
    for user_id in changes.values_list("user_id", flat=True).distinct():
        try:
            _send_user_changes(user_id)
        except Exception:
            logger.exception("deferred date changes were not sent to user_id=%s", user_id)


def _get_notified_user_ids(case: Case) -> set[UUID]:
    """Return the users to whom another case with this CNR, owned or shared, has announced the same change."""
    # Only the push of this case names its advocate's conflicting date.
    if case.conflicting_next_hearing:
        return set()
    equivalent_cases = Case.objects.filter(
        cnr=case.cnr, status=case.status, prev_next_hearing=case.prev_next_hearing, next_hearing=case.next_hearing
    ).exclude(id=case.id)
    accesses = CaseAccess.objects.filter(case__in=equivalent_cases, is_removed=False).exclude(date_changed_at=None)
    return set(accesses.values_list("user_id", flat=True))


@transaction.atomic
def _send_user_changes(user_id: UUID) -> None:
    # The lock makes a concurrent call wait, and then find no rows.
    locked_changes = DeferredDateChange.objects.filter(user_id=user_id).select_for_update().order_by("id")
    claimed_changes = DeferredDateChange.objects.filter(id__in=list(locked_changes.values_list("id", flat=True)))
    changes = list(
        claimed_changes.filter(case__accesses__user_id=user_id, case__accesses__is_removed=False)
        .select_related("case")
        .order_by("case__next_hearing", "id")
    )
    if len(changes) == 1:
        send_push(user_id, build_date_change_message(changes[0].case, changes[0].previous_date))
    elif changes:
        send_push(user_id, build_summary_message([change.case for change in changes], summary_id=changes[0].pk))
    claimed_changes.delete()
