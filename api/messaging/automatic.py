"""The evening SMS about tomorrow's hearings."""

from contextlib import suppress
from dataclasses import asdict
from datetime import date, datetime, time, timedelta
from uuid import UUID

from django.conf import settings
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from cases.models import Case, Client
from cases.signals import auto_sms_failed, send_after_commit
from cases.writes import CaseDeletedError, write_case
from messaging.models import MessageLog
from messaging.sms.content import build_sms_content

START_TIME = time(18, 0)
END_TIME = time(21, 0)


def queue_auto_sms(now: datetime) -> list[UUID]:
    """Insert the messages that are due at `now`, and return their ids for delivery."""
    local_now = timezone.localtime(now)
    if not settings.SMS_SENDER or not START_TIME <= local_now.time() < END_TIME:
        return []
    message_ids = []
    for case_id in set(_get_due_clients(local_now.date()).values_list("case_id", flat=True)):
        with suppress(CaseDeletedError):
            message_ids += _queue_case_messages(case_id, local_now.date())
    return message_ids


def announce_failures(owner_id: UUID, due_date: date) -> None:
    """Announce the owner's failed messages of `due_date` together, once none of that day is still queued."""
    messages = MessageLog.objects.filter(case__owner_id=owner_id, due_date=due_date)
    if messages.filter(status=MessageLog.Status.QUEUED).exists():
        return
    hearing_date = due_date + timedelta(days=1)
    failed_messages = messages.filter(
        status=MessageLog.Status.FAILED, client__is_deleted=False, case__effective_next_hearing=hearing_date
    )
    # Without joins in the outer query, PostgreSQL rechecks the flag after it waits for a concurrent claim.
    unannounced_messages = MessageLog.objects.filter(id__in=failed_messages, is_failure_announced=False)
    if unannounced_messages.update(is_failure_announced=True):
        cases = list(Case.objects.filter(id__in=failed_messages.values("case_id")))
        send_after_commit(auto_sms_failed, user_id=owner_id, hearing_date=hearing_date, cases=cases)


def _get_due_clients(today: date) -> QuerySet[Client]:
    """Return one client per case and mobile, because members of a family often give the same number."""
    clients = Client.objects.filter(
        is_deleted=False,
        case__owner__auto_sms_enabled=True,
        case__owner__is_active=True,
        case__effective_next_hearing=today + timedelta(days=1),
        case__conflicting_next_hearing=None,
    )
    messages = MessageLog.objects.filter(case=OuterRef("case"), client__mobile=OuterRef("mobile"), due_date=today)
    return clients.exclude(Exists(messages)).order_by("case_id", "mobile", "name").distinct("case_id", "mobile")


def _queue_case_messages(case_id: UUID, today: date) -> list[UUID]:
    with write_case(case_id) as case:
        content = asdict(build_sms_content(case, today))
        # Queried again under the lock, because a concurrent run or a new date can have changed what is due.
        messages = [
            MessageLog(
                case=case, client=client, channel=MessageLog.Channel.SMS, auto=True, due_date=today, content=content
            )
            for client in _get_due_clients(today).filter(case=case)
        ]
        MessageLog.objects.bulk_create(messages)
    return [message.id for message in messages]
