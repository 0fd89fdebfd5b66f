import logging
import re
from contextlib import suppress

from cases.models import Client
from cases.writes import CaseDeletedError, write_case
from config.dates import get_today
from config.timestamps import get_server_time
from messaging.errors import GatewayError
from messaging.models import MessageLog
from messaging.whatsapp.gateway import Contact, get_whatsapp_gateway
from messaging.whatsapp.receipts import create_receipt, has_receipt
from messaging.whatsapp.replies import HIDDEN_NUMBER_REPLY, NO_CASES_REPLY, OPT_OUT_REPLY, build_case_replies
from messaging.whatsapp.webhook import InboundMessage

logger = logging.getLogger(__name__)

STOP_PATTERN = re.compile(r"\W*stop\W*", re.IGNORECASE)


def answer_message(message: InboundMessage) -> None:
    """Reply at most once, however often WhatsApp delivers `message`."""
    if has_receipt(message.id):
        return
    clients = _list_opted_in_clients(message.sender)
    is_opt_out = bool(STOP_PATTERN.fullmatch(message.text))
    if is_opt_out:
        # This precedes the receipt, so that WhatsApp's retry completes an interrupted opt-out.
        _opt_out_clients(clients)
    if create_receipt(message.id):
        status = _send_replies(message.sender, _build_replies(message.sender, clients, is_opt_out))
        _log_reply(clients, status)


def _list_opted_in_clients(sender: Contact) -> list[Client]:
    if sender.mobile is None:
        return []
    clients = Client.objects.filter(mobile=sender.mobile, bot_opt_in=True, is_deleted=False)
    return list(clients.filter(case__owner__is_active=True).select_related("case__owner"))


def _opt_out_clients(clients: list[Client]) -> None:
    for client in clients:
        with suppress(CaseDeletedError), write_case(client.case_id) as case:
            # The new `updated_at` keeps an earlier, still unsent edit from opting the client in again.
            case.clients.filter(id=client.id).update(bot_opt_in=False, updated_at=get_server_time())


def _build_replies(sender: Contact, clients: list[Client], is_opt_out: bool) -> list[str]:
    if not sender.phone_number:
        return [HIDDEN_NUMBER_REPLY]
    if is_opt_out:
        return [OPT_OUT_REPLY]
    if not clients:
        return [NO_CASES_REPLY]
    return build_case_replies({client.case for client in clients}, get_today())


def _send_replies(contact: Contact, replies: list[str]) -> MessageLog.Status:
    try:
        for reply in replies:
            get_whatsapp_gateway().send_text(contact, reply)
    except GatewayError as error:
        logger.warning("WhatsApp reply was not sent: %s", error)
        return MessageLog.Status.FAILED
    return MessageLog.Status.SENT


def _log_reply(clients: list[Client], status: MessageLog.Status) -> None:
    for client in clients:
        with suppress(CaseDeletedError), write_case(client.case_id) as case:
            case.messages.create(client=client, channel=MessageLog.Channel.WHATSAPP, status=status)
