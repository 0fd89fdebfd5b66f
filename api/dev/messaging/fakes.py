from typing import Literal

from django.core.cache import cache

from dev.messages import record_message
from messaging.content import MessageContent
from messaging.errors import GatewayError
from messaging.whatsapp.gateway import Contact

# The flag is in Redis, so that the worker reads what the API process sets.
FAILURE_KEY = "dev_gateway_failure:{channel}"


class FakeSmsSender:
    def send_sms(self, mobile: str, content: MessageContent) -> None:
        _record_or_fail("sms", mobile, content.text)


class FakeWhatsAppGateway:
    def send_text(self, contact: Contact, text: str) -> None:
        _record_or_fail("whatsapp", contact.mobile or contact.phone_number or contact.user_id, text)


def set_gateway_failure(channel: str, is_failing: bool) -> None:
    cache.set(FAILURE_KEY.format(channel=channel), is_failing, timeout=None)


def _record_or_fail(channel: Literal["sms", "whatsapp"], to: str, text: str) -> None:
    if cache.get(FAILURE_KEY.format(channel=channel)):
        raise GatewayError(f"the fake of channel={channel} is set to fail")
    record_message(channel, to, text)
