"""The scheduled jobs that `POST /dev/jobs/:name` runs as of a given instant."""

from collections.abc import Callable
from datetime import datetime

from notifications.digests import send_due_digests

JOBS: dict[str, Callable[[datetime], object]] = {
    "send_digests": send_due_digests,
}
