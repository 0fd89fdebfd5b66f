from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from messaging.content import MessageContent


class SmsSender(Protocol):
    def send_sms(self, mobile: str, content: MessageContent) -> None:
        """Send a registered template with its variables to the ten-digit `mobile`, or raise GatewayError."""


def get_sms_sender() -> SmsSender:
    return import_string(settings.SMS_SENDER)()
