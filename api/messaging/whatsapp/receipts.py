"""Deduplicates inbound messages, which WhatsApp can deliver more than once."""

import hashlib
from datetime import timedelta

from django.utils import timezone

from messaging.models import WhatsAppReceipt

# WhatsApp retries a webhook for seven days.
RETENTION_PERIOD = timedelta(days=8)


def has_receipt(message_id: str) -> bool:
    return WhatsAppReceipt.objects.filter(message_id_digest=_compute_digest(message_id)).exists()


def create_receipt(message_id: str) -> bool:
    """Return True to the first caller for `message_id`, and False to every other."""
    _, is_new = WhatsAppReceipt.objects.get_or_create(message_id_digest=_compute_digest(message_id))
    return is_new


def delete_expired_receipts() -> None:
    WhatsAppReceipt.objects.filter(received_at__lt=timezone.now() - RETENTION_PERIOD).delete()


def _compute_digest(message_id: str) -> str:
    return hashlib.sha256(message_id.encode()).hexdigest()
