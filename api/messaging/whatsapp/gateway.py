import re
from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

MAX_TEXT_LENGTH = 4096


@dataclass(frozen=True, kw_only=True)
class Contact:
    """A WhatsApp user. One who has a username can hide `phone_number`, which leaves only `user_id`."""

    phone_number: str = ""
    user_id: str = ""

    @property
    def mobile(self) -> str | None:
        """The ten digits of an Indian number."""
        match = re.fullmatch(r"91([0-9]{10})", self.phone_number)
        return match[1] if match else None


class WhatsAppGateway(Protocol):
    def send_text(self, contact: Contact, text: str) -> None:
        """Send at most MAX_TEXT_LENGTH characters to a contact who wrote within 24 hours, or raise GatewayError."""


def get_whatsapp_gateway() -> WhatsAppGateway:
    return import_string(settings.WHATSAPP_GATEWAY)()
