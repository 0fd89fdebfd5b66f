"""Makes every dev process behave like a server without Open API credentials, so that the app uses the portal."""

from contextlib import suppress

from django.core.cache import cache
from redis import RedisError

from courts.open_api.source import OpenApiCourtSource
from courts.source import CourtSource

CACHE_KEY = "dev:is-court-source-enabled"


def is_source_enabled() -> bool:
    with suppress(RedisError):
        return cache.get(CACHE_KEY, default=True)
    return True


def set_source_enabled(is_enabled: bool) -> None:
    cache.set(CACHE_KEY, is_enabled, timeout=None)


def create_source_if_enabled() -> CourtSource | None:
    return OpenApiCourtSource() if is_source_enabled() else None
