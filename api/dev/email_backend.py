from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.messages import record_message


class RecordingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for email_message in email_messages:
            for recipient in email_message.recipients():
                record_message("email", recipient, str(email_message.body))
        return len(email_messages)
