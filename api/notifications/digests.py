import logging
from datetime import date, datetime, time, timedelta

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import User
from cases.access import get_readable_cases
from cases.models import Case, CaseAccess
from notifications.messages import build_digest_message
from notifications.models import SentDigest
from notifications.push import send_push

logger = logging.getLogger(__name__)

MAX_DIGEST_DELAY = timedelta(hours=3)


def send_due_digests(now: datetime) -> None:
    today = timezone.localdate(now)
    for user in _get_due_users(timezone.localtime(now)):
        try:
            _send_digest(user, today)
        except Exception:
            logger.exception("digest of date=%s was not sent to user_id=%s", today, user.id)


def _get_due_users(local_now: datetime) -> QuerySet[User]:
    today = local_now.date()
    window_start = local_now - MAX_DIGEST_DELAY
    # The window ends at midnight, after which the digest would describe the wrong days.
    earliest_time = window_start.time() if window_start.date() == today else time.min
    upcoming_cases = Case.objects.filter(_build_date_filter(today, today + timedelta(days=1)))
    reader_ids = CaseAccess.objects.filter(case__in=upcoming_cases, is_removed=False).values("user_id")
    users = User.objects.filter(id__in=reader_ids, is_active=True, digest_time__range=(earliest_time, local_now.time()))
    return users.exclude(sent_digests__date=today)


@transaction.atomic
def _send_digest(user: User, today: date) -> None:
    today_cases = _list_cases_on_day(user, today)
    tomorrow_cases = _list_cases_on_day(user, today + timedelta(days=1))
    if not today_cases and not tomorrow_cases:
        return
    _, is_created = SentDigest.objects.get_or_create(user=user, date=today)
    if is_created:
        send_push(user.id, build_digest_message(today, today_cases, tomorrow_cases))


def _list_cases_on_day(user: User, day: date) -> list[Case]:
    own_cnrs = user.cases.exclude(cnr=None).values("cnr")
    is_shared_duplicate = ~Q(owner=user) & Q(cnr__in=own_cnrs)
    return list(get_readable_cases(user).filter(_build_date_filter(day)).exclude(is_shared_duplicate))


def _build_date_filter(*days: date) -> Q:
    return Q(effective_next_hearing__in=days) | Q(conflicting_next_hearing__in=days)
