import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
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
    # The day on which an automatic message was due. Null for any other message.
    due_date = models.DateField(null=True)
    status = models.TextField(choices=Status, default=Status.QUEUED)
    sent_at = models.DateTimeField(default=timezone.now)
    # The fields of a MessageContent, fixed when the message is queued. Empty for a reply of the bot.
    content = models.JSONField(default=dict)
    # Committed before the gateway is called, so that no message is sent twice.
    is_claimed = models.BooleanField(default=False)
    is_failure_announced = models.BooleanField(default=False)

    class Meta:
        ordering = ["sent_at"]
        constraints = [models.UniqueConstraint(fields=["client", "case", "due_date"], name="unique_auto_message")]
        indexes = [models.Index(fields=["sent_at"], condition=models.Q(status="queued"), name="queued_message")]

    def __str__(self) -> str:
        return f"Message log id={self.id}"


class DailyMessageCount(models.Model):
    """An account's manual messages on `date`. MessageLog rows cannot give it: they are deleted with their case."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    date = models.DateField()
    value = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"Daily message count of user_id={self.user_id}"


class WhatsAppReceipt(models.Model):
    """Marks an inbound message as handled. Its id is stored as a digest, because it encodes the sender's number."""

    message_id_digest = models.CharField(primary_key=True, max_length=64)
    received_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"WhatsApp receipt message_id_digest={self.message_id_digest}"
