import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu import Producer
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

# The default options keep reconnecting for several seconds, which would block the request.
PUBLISH_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1, "socket_timeout": 1}


def enqueue_after_commit(task: "Task[..., Any]", *args: Any) -> None:
    """Publish `task` when the transaction commits.

    A broker failure is logged, not raised, so a periodic task must be able to recover the work from the database.
    """
    transaction.on_commit(lambda: _publish_task(task, args))


def _publish_task(task: "Task[..., Any]", args: tuple[Any, ...]) -> None:
    try:
        with task.app.connection_for_write(transport_options=PUBLISH_TRANSPORT_OPTIONS) as connection:
            task.apply_async(args, producer=Producer(connection), retry=False)
    except OperationalError as error:
        logger.warning("task=%s was not published: %s", task.name, error)
