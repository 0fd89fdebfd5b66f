"""Court records that a user requests: from a portal page that the phone supplies, or from the court source."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from django.core.cache import cache
from django.utils import timezone
from redis import RedisError

from accounts.models import User
from cases.merge import RecordOrigin, merge_court_record
from cases.models import Case
from cases.source_errors import SourceFailedError, SourceNotConfiguredError, translate_page_errors
from cases.tasks import fetch_case_business
from cases.writes import update_sync_state
from config.errors import ApiError
from config.queue import enqueue_after_commit
from courts.errors import CaseNotFoundError, SourceUnavailableError
from courts.portal.case_page import parse_case_page
from courts.records import CourtRecord
from courts.source import Priority, get_court_source

MAX_FETCHES_PER_HOUR = 120
FETCH_COUNT_TIMEOUT_SECONDS = 3600
PREVIEW_TIMEOUT_SECONDS = 300


@dataclass(frozen=True)
class FetchResult:
    """Has neither `record` nor `error` when the server has no court source."""

    record: CourtRecord | None = None
    origin: RecordOrigin = RecordOrigin.COURT_SOURCE
    error: Case.SyncError = Case.SyncError.NONE


def preview_case(user: User, cnr: str, page_html: str | None) -> CourtRecord:
    result = _reject_unknown_cnr(_fetch_record(user, cnr, page_html))
    if result.error:
        raise SourceFailedError
    if result.record is None:
        raise SourceNotConfiguredError("Use Check on eCourts.")
    if result.origin is RecordOrigin.COURT_SOURCE:
        with suppress(RedisError):
            cache.set(_build_preview_key(user, cnr), result.record, PREVIEW_TIMEOUT_SECONDS)
    return result.record


def fetch_initial_record(user: User, cnr: str, page_html: str | None) -> FetchResult:
    """Fetch the record of a CNR that `user` is adding, reusing their recent preview. Raise 404 for an unknown CNR."""
    if page_html is None and (record := _pop_previewed_record(user, cnr)):
        return FetchResult(record)
    return _reject_unknown_cnr(_fetch_record(user, cnr, page_html))


def refresh_case(case: Case, page_html: str | None) -> None:
    if case.cnr is None:
        raise ApiError(409, "cnr_missing", "Link a CNR to check this case on eCourts.")
    store_fetch_result(case.id, _fetch_record(case.owner, case.cnr, page_html))


def store_fetch_result(case_id: UUID, result: FetchResult) -> None:
    if result.error:
        update_sync_state([case_id], result.error)
    elif result.record:
        merge_court_record(case_id, result.record, result.origin)
        if result.origin is RecordOrigin.COURT_SOURCE:
            enqueue_after_commit(fetch_case_business, result.record.cnr)


def count_on_demand_fetch(user: User) -> None:
    """Count one Open API call against the hourly limit of `user`. Raise 429 past the limit."""
    key = f"on-demand-fetch-count:{user.id}:{timezone.now():%Y%m%d%H}"
    is_first_fetch = cache.add(key, 1, FETCH_COUNT_TIMEOUT_SECONDS)
    if not is_first_fetch and cache.incr(key) > MAX_FETCHES_PER_HOUR:
        detail = f"You can check eCourts {MAX_FETCHES_PER_HOUR} times an hour. Try again later."
        raise ApiError(429, "too_many_fetches", detail)


def _fetch_record(user: User, cnr: str, page_html: str | None) -> FetchResult:
    try:
        if page_html is not None:
            with translate_page_errors():
                return FetchResult(parse_case_page(page_html, cnr), RecordOrigin.PORTAL_PAGE)
        return FetchResult(_fetch_from_source(user, cnr))
    except CaseNotFoundError:
        return FetchResult(error=Case.SyncError.NOT_FOUND)
    except (SourceUnavailableError, RedisError):
        return FetchResult(error=Case.SyncError.UNAVAILABLE)


def _fetch_from_source(user: User, cnr: str) -> CourtRecord | None:
    source = get_court_source()
    if source is None:
        return None
    count_on_demand_fetch(user)
    return source.fetch_record(cnr, priority=Priority.ON_DEMAND)


def _reject_unknown_cnr(result: FetchResult) -> FetchResult:
    if result.error == Case.SyncError.NOT_FOUND:
        raise ApiError(404, "cnr_not_found", "No case found for this CNR")
    return result


def _pop_previewed_record(user: User, cnr: str) -> CourtRecord | None:
    key = _build_preview_key(user, cnr)
    try:
        record = cache.get(key)
        cache.delete(key)
    except RedisError:
        return None
    return record


def _build_preview_key(user: User, cnr: str) -> str:
    return f"case-preview:{user.id}:{cnr}"
