from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from notifications.date_changes import send_deferred_date_changes
from notifications.digests import send_due_digests
from notifications.models import Notification, SentDigest

# A run that starts at 02:00 and never ends is still announced before the default digest.
MAX_DEFERRAL = timedelta(hours=4)
RETENTION_PERIOD = timedelta(days=7)


@shared_task
def send_digests() -> None:
    send_due_digests(timezone.now())


@shared_task
def send_overdue_date_changes() -> None:
    send_deferred_date_changes(deferred_before=timezone.now() - MAX_DEFERRAL)


@shared_task
def purge_old_notifications() -> None:
    cutoff = timezone.now() - RETENTION_PERIOD
    Notification.objects.filter(created_at__lt=cutoff).delete()
    SentDigest.objects.filter(date__lt=timezone.localdate(cutoff)).delete()
