from uuid import UUID

from accounts.models import User
from dev.messages import record_message
from notifications.delivery import ChannelsPushSender
from notifications.push import PushMessage


class RecordingPushSender(ChannelsPushSender):
    """Delivers as in production, and also records the push for `GET /dev/messages`."""

    def send(self, user_id: UUID, message: PushMessage) -> None:
        super().send(user_id, message)
        record_message("push", User.objects.get(id=user_id).email, f"{message.title}\n{message.body}")
