from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.dispatch import Signal

from cases.models import Case

# Sent after the commit. Argument `user_ids`: the users who have something new to pull.
cases_changed = Signal()

# Sent after the commit. Arguments `case` and `user`: a fellow advocate who is to be told by push.
case_shared = Signal()

# Sent after the commit. Arguments `user_id`, `hearing_date` and `cases`: those with a client who was not texted.
auto_sms_failed = Signal()

# Sent before the commit, so that a receiver's writes are atomic with the change. Argument `change`: a DateChange.
court_date_changed = Signal()


@dataclass(frozen=True, kw_only=True)
class DateChange:
    """The court changed a case's next date or disposed of the case."""

    case_id: UUID
    user_ids: frozenset[UUID]
    previous_date: date | None
    next_date: date | None
    is_disposed: bool
    changed_at: datetime


def send_after_commit(signal: Signal, **arguments: Any) -> None:
    """A receiver's exception is logged and does not fail the write."""
    transaction.on_commit(lambda: signal.send_robust(sender=Case, **arguments))
