"""Which cases are due. It depends only on their rows and the time, so a late or repeated run is harmless."""

from datetime import date, datetime, time, timedelta

from django.db.models import F, Min, Q, QuerySet, Value
from django.db.models.functions import Greatest
from django.utils import timezone

from cases.models import Case
from config.dates import get_today

NIGHTLY_CHECK_TIME = time(2)
# One hour before clients are texted.
EVENING_CHECK_TIME = time(17)
STATUS_RETRY_DELAY = timedelta(minutes=30)


def list_cnrs_due_for_status(limit: int) -> list[str]:
    evening_check = _get_latest_occurrence(EVENING_CHECK_TIME)
    is_due_nightly = Q(status_checked_at__lt=_get_latest_occurrence(NIGHTLY_CHECK_TIME))
    is_due_in_evening = Q(status_checked_at__lt=evening_check) & _build_evening_filter(evening_check.date())
    is_retry_due = Q(sync_error=Case.SyncError.UNAVAILABLE, status_checked_at__lte=timezone.now() - STATUS_RETRY_DELAY)
    cases = Case.objects.filter(
        Q(status_checked_at=None) | is_retry_due | Q(is_due_nightly | is_due_in_evening, status=Case.Status.PENDING)
    )
    # A CNR that never existed can be malformed, and the source spends many calls on isolating it from its batch.
    return _list_nearest_cnrs(cases.exclude(sync_error=Case.SyncError.NOT_FOUND, last_synced_at=None), limit)


def list_cnrs_due_for_record(limit: int) -> list[str]:
    return _list_nearest_cnrs(Case.objects.filter(record_due_at__lte=timezone.now()), limit)


def _get_latest_occurrence(local_time: time) -> datetime:
    now = timezone.localtime()
    occurrence = datetime.combine(now.date(), local_time, now.tzinfo)
    return occurrence if occurrence <= now else occurrence - timedelta(days=1)


def _build_evening_filter(day: date) -> Q:
    """Match the cases that are listed on `day` or the day after, or whose date is awaited."""
    next_day = day + timedelta(days=1)
    return (
        Q(effective_next_hearing=None)
        | Q(effective_next_hearing__lte=next_day)
        | Q(next_hearing__lte=next_day)
        | Q(last_hearing_date=day)
    )


def _list_nearest_cnrs(cases: QuerySet[Case], limit: int) -> list[str]:
    """Return distinct CNRs by the distance of their next date from today."""
    next_date, today = F("effective_next_hearing"), Value(get_today())
    distance = Min(Greatest(next_date - today, today - next_date))
    rows = cases.exclude(cnr=None).values("cnr").annotate(distance=distance, synced_at=Min("last_synced_at"))
    # PostgreSQL sorts nulls last, so cases without a date follow, and then those of which only the CNR is known.
    return [str(row["cnr"]) for row in rows.order_by("distance", "synced_at", "cnr")[:limit]]
