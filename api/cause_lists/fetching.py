"""The court directory and cause lists. Both are public, so every account shares one cache of them."""

import datetime
from collections.abc import Callable
from typing import TypeVar

from django.core.cache import cache
from redis import RedisError

from accounts.models import User
from cases.fetching import count_on_demand_fetch
from cases.source_errors import SourceFailedError, SourceNotConfiguredError, translate_page_errors
from courts.errors import PortalRefusalError, SourceUnavailableError
from courts.portal.cause_list_page import parse_cause_list_page
from courts.records import CauseList, CauseListKind, Court, CourtComplex, DirectoryEntry
from courts.source import CourtSource, get_court_source

Result = TypeVar("Result")

DIRECTORY_TIMEOUT_SECONDS = 7 * 24 * 3600
# A court's entry names its judge, who can be transferred on any day.
COURTS_TIMEOUT_SECONDS = 24 * 3600
CAUSE_LIST_TIMEOUT_SECONDS = 300


def fetch_states(user: User) -> list[DirectoryEntry]:
    return _fetch_cached(user, "directory:states", DIRECTORY_TIMEOUT_SECONDS, lambda source: source.fetch_states())


def fetch_districts(user: User, state_code: str) -> list[DirectoryEntry]:
    key = f"directory:districts:{state_code}"
    return _fetch_cached(user, key, DIRECTORY_TIMEOUT_SECONDS, lambda source: source.fetch_districts(state_code))


def fetch_court_complexes(user: User, state_code: str, district_code: str) -> list[CourtComplex]:
    return _fetch_cached(
        user,
        f"directory:complexes:{state_code}:{district_code}",
        DIRECTORY_TIMEOUT_SECONDS,
        lambda source: source.fetch_court_complexes(state_code, district_code),
    )


def fetch_courts(user: User, establishment_code: str) -> list[Court]:
    key = f"directory:courts:{establishment_code}"
    return _fetch_cached(user, key, COURTS_TIMEOUT_SECONDS, lambda source: source.fetch_courts(establishment_code))


def fetch_cause_list(
    user: User, establishment_code: str, court_number: str, date: datetime.date, kind: CauseListKind
) -> CauseList:
    return _fetch_cached(
        user,
        f"cause-list:{establishment_code}:{court_number}:{date}:{kind}",
        CAUSE_LIST_TIMEOUT_SECONDS,
        lambda source: source.fetch_cause_list(establishment_code, court_number, date, kind),
    )


def parse_supplied_cause_list(page_html: str) -> CauseList:
    try:
        with translate_page_errors():
            return parse_cause_list_page(page_html)
    except PortalRefusalError as error:
        raise SourceFailedError from error


def _fetch_cached(user: User, key: str, timeout_seconds: int, fetch_result: Callable[[CourtSource], Result]) -> Result:
    """Only a cache miss counts against the hourly limit of `user`."""
    source = get_court_source()
    if source is None:
        raise SourceNotConfiguredError("Open the list on eCourts.")
    try:
        # An empty directory counts as a miss, so that one bad response cannot hide a district until the timeout.
        if cached_result := cache.get(key):
            return cached_result
        count_on_demand_fetch(user)
        result = fetch_result(source)
        cache.set(key, result, timeout_seconds)
    except (SourceUnavailableError, RedisError) as error:
        raise SourceFailedError from error
    return result
