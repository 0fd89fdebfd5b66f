"""The scheduled jobs that `POST /dev/jobs/:name` runs as of a given instant."""

from collections.abc import Callable
from datetime import datetime

from dev.ecourts.jobs import refresh_all_cases
from dev.messaging.jobs import send_auto_sms
from notifications.digests import send_due_digests

JOBS: dict[str, Callable[[datetime], object]] = {
    "refresh_cases": refresh_all_cases,
    "send_auto_sms": send_auto_sms,
    "send_digests": send_due_digests,
}
