"""Hearing business, which costs one Open API call per hearing and is therefore fetched in the background."""

import logging
from collections import defaultdict
from contextlib import suppress
from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from cases.models import Case, Hearing
from cases.writes import CaseDeletedError, write_case
from config.dates import get_today
from courts.errors import CourtError, QuotaExceededError
from courts.source import CourtSource, Priority, get_court_source

logger = logging.getLogger(__name__)

BATCH_SIZE = 8
# A claimed hearing is due again after this interval, in case its worker died.
CLAIM_TIMEOUT = timedelta(minutes=10)
MAX_BACKOFF_EXPONENT = 10
# Courts can record the business some days after the hearing.
RECORDING_PERIOD = timedelta(days=3)
EMPTY_RETRY_DELAY = timedelta(hours=8)


def schedule_missing_business(case: Case) -> None:
    case.hearings.filter(is_business_fetched=False, business_due_at=None).update(business_due_at=timezone.now())


def update_last_business(case: Case) -> None:
    case.last_business = case.hearings.exclude(business="").values_list("business", flat=True).last() or ""


def store_business(case_id: UUID, business_by_date: dict[date, str]) -> None:
    """Store each text on the case's hearings of that date. An empty text never replaces a known one."""
    with write_case(case_id) as case:
        for hearing_date, business in business_by_date.items():
            hearings = case.hearings.filter(date=hearing_date)
            if business:
                hearings.update(business=business, is_business_fetched=True, business_due_at=None)
            elif hearing_date < get_today() - RECORDING_PERIOD:
                hearings.update(is_business_fetched=True, business_due_at=None)
            else:
                hearings.exclude(business_due_at=None).update(business_due_at=timezone.now() + EMPTY_RETRY_DELAY)
        update_last_business(case)


def fetch_business_batch(hearings: QuerySet[Hearing]) -> bool:
    """Fetch the business of the newest due `hearings`. Return whether another batch can follow at once."""
    source = get_court_source()
    if source is None:
        return False
    fetched_business = _fetch_until_failure(source, _claim_due_hearings(hearings))
    business_by_case: defaultdict[UUID, dict[date, str]] = defaultdict(dict)
    for hearing, business in fetched_business.items():
        business_by_case[hearing.case_id][hearing.date] = business
    for case_id, business_by_date in business_by_case.items():
        with suppress(CaseDeletedError):
            store_business(case_id, business_by_date)
    return len(fetched_business) == BATCH_SIZE


@transaction.atomic
def _claim_due_hearings(hearings: QuerySet[Hearing]) -> list[Hearing]:
    now = timezone.now()
    due_hearings = hearings.filter(business_due_at__lte=now).select_related("case").order_by("-date", "case__cnr")
    claimed_hearings = list(due_hearings.select_for_update(skip_locked=True, of=["self"])[:BATCH_SIZE])
    claimed_ids = [hearing.id for hearing in claimed_hearings]
    Hearing.objects.filter(id__in=claimed_ids).update(business_due_at=now + CLAIM_TIMEOUT)
    return claimed_hearings


def _fetch_until_failure(source: CourtSource, hearings: list[Hearing]) -> dict[Hearing, str]:
    # Hearings of one CNR and date share a call, also across accounts.
    responses: dict[tuple[str, date], str] = {}
    fetched_business = {}
    for hearing in hearings:
        key = (str(hearing.case.cnr), hearing.date)
        try:
            if key not in responses:
                responses[key] = source.fetch_business(*key, priority=Priority.BACKGROUND)
        except QuotaExceededError:
            break
        except CourtError as error:
            logger.warning("business fetch failed for hearing_id=%s: %s", hearing.id, error)
            _postpone_failed_hearing(hearing)
            break
        fetched_business[hearing] = responses[key]
    return fetched_business


def _postpone_failed_hearing(hearing: Hearing) -> None:
    failure_count = min(hearing.business_failure_count + 1, MAX_BACKOFF_EXPONENT)
    Hearing.objects.filter(id=hearing.id, is_business_fetched=False).update(
        business_failure_count=failure_count, business_due_at=timezone.now() + CLAIM_TIMEOUT * 2**failure_count
    )
