"""Timestamps that devices send back are kept in milliseconds, the precision of a JavaScript date."""

from datetime import UTC, datetime, timedelta

from django.utils import timezone

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
ONE_MILLISECOND = timedelta(milliseconds=1)


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_server_time() -> datetime:
    return truncate_to_milliseconds(timezone.now())


def cap_edit_time(updated_at: datetime) -> datetime:
    """Without the cap, a device whose clock is ahead would win against every later edit."""
    return min(updated_at, get_server_time())
