"""Push without a vendor: a queue in the database for each phone, and a WebSocket event that tells it to read."""

from dataclasses import asdict
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import DeviceSession
from config.dates import get_today
from notifications.broadcast import broadcast_after_commit
from notifications.models import Notification
from notifications.push import PushMessage


class ChannelsPushSender:
    def send(self, user_id: UUID, message: PushMessage) -> None:
        sessions = DeviceSession.objects.filter(user_id=user_id).exclude(push_token="")
        Notification.objects.bulk_create(Notification(session=session, **asdict(message)) for session in sessions)
        broadcast_after_commit(user_id, "push.queued")


def get_pending_notifications(session: DeviceSession) -> QuerySet[Notification]:
    # The digest of an earlier day would call the wrong day "today".
    return session.notifications.exclude(date__lt=get_today())
