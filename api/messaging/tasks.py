from uuid import UUID

from celery import shared_task
from django.utils import timezone

from config.queue import enqueue_after_commit
from messaging.automatic import queue_auto_sms
from messaging.delivery import deliver_message, fail_expired_messages, get_claimable_messages
from messaging.whatsapp.receipts import delete_expired_receipts


@shared_task
def send_message(message_id: str) -> None:
    deliver_message(UUID(message_id))


@shared_task
def send_auto_sms() -> None:
    for message_id in queue_auto_sms(timezone.now()):
        enqueue_after_commit(send_message, str(message_id))


@shared_task
def recover_queued_messages() -> None:
    """Publish the tasks that the broker lost. A duplicate task finds its message claimed."""
    fail_expired_messages()
    for message_id in get_claimable_messages().values_list("id", flat=True):
        enqueue_after_commit(send_message, str(message_id))


@shared_task
def purge_whatsapp_receipts() -> None:
    delete_expired_receipts()
