from django.db import models
from django.utils import timezone

from accounts.models import DeviceSession, User
from cases.models import Case


class Notification(models.Model):
    """A push that one phone has not acknowledged yet. Its other fields are those of `PushMessage`."""

    # With a database constraint, a concurrent sign-out would fail the transaction that sends the push.
    session = models.ForeignKey(
        DeviceSession, on_delete=models.CASCADE, db_constraint=False, related_name="notifications"
    )
    key = models.TextField()
    title = models.TextField()
    body = models.TextField()
    has_sound = models.BooleanField()
    case_id = models.UUIDField(null=True)
    date = models.DateField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"Notification id={self.pk}"


class DeferredDateChange(models.Model):
    """A change found by a scheduled refresh, which waits for that run's summary."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="+")
    previous_date = models.DateField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "case"], name="unique_deferred_date_change")]

    def __str__(self) -> str:
        return f"Deferred date change id={self.pk}"


class SentDigest(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sent_digests")
    date = models.DateField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "date"], name="unique_sent_digest")]

    def __str__(self) -> str:
        return f"Digest of date={self.date} for user_id={self.user_id}"
