"""Events for a user's open WebSockets.

A background thread sends them, so that a slow or unreachable Redis cannot delay a write. A lost event loses no data:
a phone also syncs when it reconnects and when it returns to the foreground.
"""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from typing import Literal
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

logger = logging.getLogger(__name__)

EventType = Literal["cases.changed", "account.changed", "push.queued"]

SEND_TIMEOUT_SECONDS = 3

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="broadcast")
# Equal events are queued once, which bounds the queue during an outage.
_queued_events: set[tuple[UUID, EventType]] = set()


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def broadcast_after_commit(user_id: UUID, event_type: EventType) -> None:
    transaction.on_commit(lambda: _queue_event(user_id, event_type), robust=True)


def _queue_event(user_id: UUID, event_type: EventType) -> None:
    if (user_id, event_type) not in _queued_events:
        _queued_events.add((user_id, event_type))
        _executor.submit(_send_event, user_id, event_type)


def _send_event(user_id: UUID, event_type: EventType) -> None:
    _queued_events.discard((user_id, event_type))
    try:
        group_send = channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), {"type": event_type})
        asyncio.run(asyncio.wait_for(group_send, SEND_TIMEOUT_SECONDS))
    except Exception as error:
        logger.warning("event_type=%s was not sent to user_id=%s: %r", event_type, user_id, error)
