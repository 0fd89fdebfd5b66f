"""The signature and the payload of a Cloud API webhook."""

import hashlib
import hmac
from dataclasses import dataclass
from typing import Any

from django.conf import settings
from rest_framework.exceptions import ParseError

from messaging.whatsapp.gateway import Contact

SIGNATURE_HEADER = "X-Hub-Signature-256"
# These are not questions: a reaction to the last reply, or a notice that the sender's number changed.
IGNORED_MESSAGE_TYPES = ("reaction", "system")


@dataclass(frozen=True, kw_only=True)
class InboundMessage:
    id: str
    sender: Contact
    text: str


def compute_signature(body: bytes) -> str:
    return "sha256=" + hmac.new(settings.WHATSAPP_APP_SECRET.encode(), body, hashlib.sha256).hexdigest()


def parse_messages(payload: Any) -> list[InboundMessage]:
    """Return the messages to answer. A payload with only `statuses` has none."""
    try:
        return [
            _parse_message(message)
            for entry in payload["entry"]
            for change in entry.get("changes", [])
            for message in change["value"].get("messages", [])
            if message["type"] not in IGNORED_MESSAGE_TYPES
        ]
    except (AttributeError, KeyError, TypeError) as error:
        raise ParseError(f"payload is not a WhatsApp webhook: {error!r}") from error


def _parse_message(message: dict[str, Any]) -> InboundMessage:
    return InboundMessage(
        id=message["id"],
        sender=Contact(phone_number=message.get("from") or "", user_id=message.get("from_user_id") or ""),
        text=message["text"]["body"] if message["type"] == "text" else "",
    )
