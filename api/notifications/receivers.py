from datetime import date
from typing import Any
from uuid import UUID

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from accounts.models import DeviceSession, User
from cases.models import Case
from cases.signals import DateChange, auto_sms_failed, case_shared, cases_changed, court_date_changed
from notifications.broadcast import broadcast_after_commit
from notifications.date_changes import announce_date_change
from notifications.messages import build_share_message, build_sms_failure_message
from notifications.push import send_push


@receiver(court_date_changed)
def handle_court_date_changed(change: DateChange, **kwargs: Any) -> None:
    announce_date_change(change)


@receiver(case_shared)
def handle_case_shared(case: Case, user: User, **kwargs: Any) -> None:
    send_push(user.id, build_share_message(case))


@receiver(auto_sms_failed)
def handle_auto_sms_failed(user_id: UUID, hearing_date: date, cases: list[Case], **kwargs: Any) -> None:
    send_push(user_id, build_sms_failure_message(hearing_date, cases))


@receiver(cases_changed)
def handle_cases_changed(user_ids: frozenset[UUID], **kwargs: Any) -> None:
    for user_id in user_ids:
        broadcast_after_commit(user_id, "cases.changed")


@receiver(post_save, sender=User)
def handle_user_saved(instance: User, created: bool, **kwargs: Any) -> None:
    if not created:
        broadcast_after_commit(instance.id, "account.changed")


@receiver(post_delete, sender=DeviceSession)
def handle_session_deleted(instance: DeviceSession, **kwargs: Any) -> None:
    broadcast_after_commit(instance.user_id, "account.changed")
