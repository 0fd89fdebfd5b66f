import uuid

from django.db import models
from django.utils import timezone

from cases.models import Case, Client


class MessageLog(models.Model):
    class Channel(models.TextChoices):
        SMS = "sms"
        EMAIL = "email"
        WHATSAPP = "whatsapp"

    class Status(models.TextChoices):
        QUEUED = "queued"
        SENT = "sent"
        FAILED = "failed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="messages")
    client = models.ForeignKey(Client, on_delete=models.CASCADE, related_name="messages")
    channel = models.TextField(choices=Channel)
    auto = models.BooleanField(default=False)
    status = models.TextField(choices=Status, default=Status.QUEUED)
    sent_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["sent_at"]

    def __str__(self) -> str:
        return f"Message log id={self.id}"
