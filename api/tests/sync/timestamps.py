from datetime import timedelta

from django.utils import timezone


def build_timestamp(minute):
    """Return a past edit time. A greater `minute` is later."""
    return f"2025-01-06T10:{minute:02}:00.000Z"


def build_future_timestamp():
    """Return the time on a device whose clock is a day ahead."""
    return (timezone.now() + timedelta(days=1)).isoformat()
