import functools
import re
import time
from typing import Any

import httpx
import redis
from django.conf import settings

from config.database import release_database_connection
from courts.cleaning import clean_number
from courts.errors import ParseError, QuotaExceededError, SourceUnavailableError
from courts.open_api.encryption import encrypt_text, sign_text
from courts.open_api.endpoints import TOKEN, Endpoint
from courts.open_api.payloads import require_object
from courts.open_api.quota import HourlyQuota
from courts.open_api.responses import decode_response, parse_json
from courts.source import Priority

API_VERSION = "v1.0"
HTTP_TIMEOUT = httpx.Timeout(20, connect=5)
REDIS_TIMEOUT_SECONDS = 2
TOKEN_LIFETIME_SECONDS = 3600
TOKEN_RENEWAL_MARGIN_SECONDS = 60
BEARER_TOKEN_PATTERN = re.compile(r"[!-~]+")
# The header reads "name=default,997;".
REMAINING_COUNT_PATTERN = re.compile(r"name=default,\s*(\d{1,9})")


class OpenApiClient:
    """Sends authenticated, encrypted calls within the hourly quota. Error messages hold no credential or body."""

    def __init__(self, http_client: httpx.Client, quota: HourlyQuota) -> None:
        self._http_client = http_client
        self._quota = quota
        self._token = ""
        self._token_renewal_time = 0.0

    def call_endpoint(self, endpoint: Endpoint, parameters: dict[str, str], priority: Priority) -> object:
        """Return the decrypted JSON payload. The gateway requires `parameters` in its specification's order."""
        # A background run keeps its connection, which holds its advisory lock.
        if priority is Priority.ON_DEMAND:
            release_database_connection()
        plaintext = "|".join(f"{name}={value}" for name, value in parameters.items())
        token = self._get_token()
        response = self._send_call(endpoint, plaintext, token, priority)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            response = self._send_call(endpoint, plaintext, self._get_token(rejected_token=token), priority)
        return decode_response(response)

    def _send_call(self, endpoint: Endpoint, plaintext: str, token: str, priority: Priority) -> httpx.Response:
        query = {
            "dept_id": settings.ECOURTS_DEPARTMENT_ID,
            "version": API_VERSION,
            "request_str": encrypt_text(plaintext, settings.ECOURTS_ENCRYPTION_KEY),
            "request_token": sign_text(plaintext, settings.ECOURTS_HMAC_KEY),
        }
        self._quota.reserve_call(priority)
        response = self._send_request(endpoint, params=query, headers={"Authorization": f"Bearer {token}"})
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            self._quota.limit_remaining_calls(0)
            raise QuotaExceededError("gateway answered HTTP 429")
        if match := REMAINING_COUNT_PATTERN.search(response.headers.get("X-RateLimit-Remaining", "")):
            self._quota.limit_remaining_calls(int(match[1]))
        return response

    def _get_token(self, rejected_token: str = "") -> str:
        if self._token == rejected_token or time.time() >= self._token_renewal_time:
            self._renew_token()
        return self._token

    def _renew_token(self) -> None:
        response = self._send_request(
            TOKEN,
            auth=(settings.ECOURTS_CLIENT_ID, settings.ECOURTS_CLIENT_SECRET),
            data={"grant_type": "client_credentials", "scope": "napix"},
        )
        if response.status_code != httpx.codes.OK:
            raise SourceUnavailableError(f"token endpoint answered HTTP {response.status_code}")
        grant = require_object(parse_json(response.text), "token response")
        token = grant.get("access_token")
        if not isinstance(token, str) or not BEARER_TOKEN_PATTERN.fullmatch(token):
            raise ParseError("token response has no valid access_token")
        lifetime_seconds = int(clean_number(grant.get("expires_in")) or TOKEN_LIFETIME_SECONDS)
        self._token = token
        self._token_renewal_time = time.time() + lifetime_seconds - TOKEN_RENEWAL_MARGIN_SECONDS

    def _send_request(self, endpoint: Endpoint, **options: Any) -> httpx.Response:
        try:
            return self._http_client.request(endpoint.method, endpoint.path, **options)
        except httpx.HTTPError as error:
            raise SourceUnavailableError(f"request to {endpoint.path} failed with {type(error).__name__}") from error


def build_client(transport: httpx.BaseTransport | None = None) -> OpenApiClient:
    redis_client = redis.Redis.from_url(
        settings.REDIS_URL, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    )
    return OpenApiClient(
        httpx.Client(base_url=settings.ECOURTS_API_URL, timeout=HTTP_TIMEOUT, transport=transport),
        HourlyQuota(redis_client, settings.ECOURTS_HOURLY_QUOTA),
    )


@functools.cache
def get_shared_client() -> OpenApiClient:
    """Return the process's one client, so that its token and connections are reused."""
    return build_client()
