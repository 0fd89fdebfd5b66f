from datetime import date

from django.utils import timezone


def get_today() -> date:
    """Return the current date in TIME_ZONE (Asia/Kolkata), the time zone of the courts."""
    return timezone.localdate(timezone=timezone.get_default_timezone())
