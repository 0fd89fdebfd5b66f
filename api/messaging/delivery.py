"""Sends a queued message at most once."""

import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.emails import EmailDeliveryError, send_email
from cases.models import Client
from cases.writes import CaseDeletedError, write_case
from config.dates import get_today
from messaging.automatic import announce_failures
from messaging.content import MessageContent, build_content
from messaging.errors import GatewayError
from messaging.models import MessageLog
from messaging.sms.sender import get_sms_sender

logger = logging.getLogger(__name__)

# An older message fails instead, so that the advocate can tell the client another way.
CLAIM_TIMEOUT = timedelta(minutes=30)
DELIVERY_TIMEOUT = CLAIM_TIMEOUT + timedelta(minutes=2)


def get_recipient(client: Client, channel: str) -> str | None:
    return client.email if channel == MessageLog.Channel.EMAIL else client.mobile


def get_claimable_messages() -> QuerySet[MessageLog]:
    return MessageLog.objects.filter(
        status=MessageLog.Status.QUEUED, is_claimed=False, sent_at__gt=timezone.now() - CLAIM_TIMEOUT
    )


def deliver_message(message_id: UUID) -> None:
    """Call it outside a transaction, so that the claim is committed before the gateway is called."""
    claimable_messages = get_claimable_messages().filter(id=message_id)
    message = claimable_messages.select_related("client", "case__owner").first()
    if message is None or not claimable_messages.update(is_claimed=True):
        return
    _store_status(message, _send_message(message))


def fail_expired_messages() -> None:
    """End the messages that no worker claimed in time, or whose worker stopped before it stored a status."""
    expiry_time = timezone.now() - DELIVERY_TIMEOUT
    expired_messages = MessageLog.objects.filter(status=MessageLog.Status.QUEUED, sent_at__lt=expiry_time)
    for message in expired_messages.select_related("case"):
        _store_status(message, MessageLog.Status.FAILED)


def _send_message(message: MessageLog) -> MessageLog.Status:
    recipient = get_recipient(message.client, message.channel)
    if not recipient:
        # The client, or the client's email, was deleted after the message was queued.
        return MessageLog.Status.FAILED
    content = MessageContent(**message.content)
    current_content = build_content(message.case, message.due_date or get_today())
    if content.variables["update"] != current_content.variables["update"]:
        # The next date or the status changed after the message was queued.
        return MessageLog.Status.FAILED
    try:
        if message.channel == MessageLog.Channel.EMAIL:
            _send_client_email(recipient, content, reply_to=message.case.owner.email)
        else:
            get_sms_sender().send_sms(recipient, content)
    except (GatewayError, EmailDeliveryError) as error:
        logger.warning("message_id=%s was not sent: %s", message.id, error)
        return MessageLog.Status.FAILED
    return MessageLog.Status.SENT


def _send_client_email(recipient: str, content: MessageContent, reply_to: str) -> None:
    send_email(
        to=recipient,
        subject="Your case {case_number}: {update}".format_map(content.variables),
        template_name="messaging/emails/case_update",
        context={"content": content},
        reply_to=reply_to,
    )


def _store_status(message: MessageLog, status: MessageLog.Status) -> None:
    with suppress(CaseDeletedError), write_case(message.case_id) as case:
        case.messages.filter(id=message.id).update(status=status)
    if message.due_date:
        announce_failures(message.case.owner_id, message.due_date)
