from typing import Literal

from dev.models import RecordedMessage


def record_message(channel: Literal["email", "sms", "whatsapp", "push"], to: str, text: str) -> None:
    """Store a message for `GET /dev/messages` and print its first line."""
    message = RecordedMessage.objects.create(channel=channel, to=to, text=text)
    first_line = text.partition("\n")[0]
    print(f"{message}: {first_line}")
