"""Messages that the advocate sends from Notify client."""

from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from django.conf import settings
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from cases.models import Case, Client
from cases.presentation import get_upcoming_hearing_date
from cases.writes import write_case
from config.dates import get_today
from config.errors import ApiError
from config.queue import enqueue_after_commit
from messaging.content import MessageContent, build_content
from messaging.delivery import get_recipient
from messaging.models import DailyMessageCount, MessageLog
from messaging.sms.content import build_sms_content
from messaging.tasks import send_message

MAX_DAILY_MESSAGES = 200


@dataclass(frozen=True, kw_only=True)
class MessageRequest:
    """The `expected_` fields are what the advocate saw in the preview."""

    id: UUID
    client_id: UUID
    channel: str
    expected_next_hearing: date | None
    expected_text: str | None = None
    expected_recipient: str | None = None


def queue_manual_message(case_id: UUID, request: MessageRequest) -> tuple[MessageLog, bool]:
    """Return the message and whether it is new. A replayed id gives the existing message."""
    with write_case(case_id) as case:
        if existing_message := _find_replayed_message(case, request.id):
            return existing_message, False
        client = get_object_or_404(case.clients, id=request.client_id, is_deleted=False)
        _validate_channel(client, request.channel)
        content = _build_previewed_content(case, client, request)
        _increment_daily_count(case.owner_id)
        message = case.messages.create(id=request.id, client=client, channel=request.channel, content=asdict(content))
        enqueue_after_commit(send_message, str(message.id))
    return message, True


def _find_replayed_message(case: Case, message_id: UUID) -> MessageLog | None:
    message = MessageLog.objects.filter(id=message_id).first()
    if message and message.case_id != case.id:
        raise ApiError(409, "id_conflict", "This message could not be sent. Open Notify client and try again.")
    return message


def _validate_channel(client: Client, channel: str) -> None:
    if channel == MessageLog.Channel.EMAIL and not client.email:
        raise ValidationError({"channel": "This client has no email address."})
    if channel == MessageLog.Channel.SMS and not settings.SMS_SENDER:
        raise ApiError(503, "sms_not_configured", "Peshi cannot send SMS yet. Send it from your own phone.")


def _build_previewed_content(case: Case, client: Client, request: MessageRequest) -> MessageContent:
    today = get_today()
    if request.expected_next_hearing != get_upcoming_hearing_date(case, today):
        raise ApiError(409, "date_changed", "The next date has changed, so nothing was sent. Check the new message.")
    is_sms = request.channel == MessageLog.Channel.SMS
    content = build_sms_content(case, today) if is_sms else build_content(case, today)
    recipient = get_recipient(client, request.channel)
    if request.expected_text not in (None, content.text) or request.expected_recipient not in (None, recipient):
        raise ApiError(409, "message_changed", "The case or client has changed, so nothing was sent. Check it again.")
    return content


def _increment_daily_count(user_id: UUID) -> None:
    today = get_today()
    count, _ = DailyMessageCount.objects.select_for_update().get_or_create(user_id=user_id, defaults={"date": today})
    count.value = count.value + 1 if count.date == today else 1
    count.date = today
    if count.value > MAX_DAILY_MESSAGES:
        raise ApiError(429, "too_many_messages", f"You can send {MAX_DAILY_MESSAGES} messages a day. Try tomorrow.")
    count.save()
