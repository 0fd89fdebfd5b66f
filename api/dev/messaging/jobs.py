from datetime import datetime

from messaging.automatic import queue_auto_sms
from messaging.delivery import deliver_message


def send_auto_sms(now: datetime) -> None:
    """Deliver in this process instead of the worker, so that the messages are recorded when the job returns."""
    for message_id in queue_auto_sms(now):
        deliver_message(message_id)
