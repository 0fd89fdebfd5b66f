import datetime
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    """A tap opens `case_id`, else the diary on `date`, else the case list."""

    # On the phone, a push replaces the earlier one with the same key.
    key: str
    title: str
    body: str
    has_sound: bool = False
    case_id: UUID | None = None
    date: datetime.date | None = None


class PushSender(Protocol):
    def send(self, user_id: UUID, message: PushMessage) -> None:
        """Send `message` to the user's phones.

        The call is part of the transaction that it announces, so a network call must wait for the commit.
        """


def send_push(user_id: UUID, message: PushMessage) -> None:
    sender: PushSender = import_string(settings.PUSH_SENDER)()
    sender.send(user_id, message)
