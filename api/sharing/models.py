import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from accounts.fields import LowercaseEmailField
from cases.models import Case


class Share(models.Model):
    """An advocate share has `grantee_email`, and a client link has `token`."""

    class Kind(models.TextChoices):
        ADVOCATE = "advocate"
        CLIENT_LINK = "client_link"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="shares")
    kind = models.TextField(choices=Kind)
    grantee_email = LowercaseEmailField(null=True, db_index=True)
    token = models.TextField(null=True, blank=True, unique=True)
    revoked = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(
                fields=["case", "grantee_email"], condition=models.Q(revoked=False), name="unique_active_share"
            )
        ]

    def __str__(self) -> str:
        return f"Share id={self.id}"

    @property
    def url(self) -> str | None:
        return f"{settings.PUBLIC_URL}/s/{self.token}" if self.token else None
