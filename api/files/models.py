import uuid

from django.db import models
from django.utils import timezone

from cases.models import Case


class Attachment(models.Model):
    """A file that the owner added to a case. The row exists only once the upload is complete."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="attachments")
    name = models.TextField()
    mime = models.TextField()
    size_bytes = models.PositiveIntegerField()
    storage_key = models.TextField(unique=True)
    thumbnail_key = models.TextField(null=True, blank=True, unique=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]

    def __str__(self) -> str:
        return f"Attachment id={self.id}"


class PendingDeletion(models.Model):
    """A storage key that no attachment or judgment refers to.

    The storage is not transactional, so this row exists for as long as a crash could leave the file behind.
    """

    key = models.TextField(primary_key=True)
    due_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"PendingDeletion key={self.key}"
