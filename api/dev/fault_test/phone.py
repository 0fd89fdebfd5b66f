import time
from dataclasses import dataclass
from typing import Any

import httpx

REQUEST_TIMEOUT_SECONDS = 20
RETRY_TIMEOUT_SECONDS = 180
RETRY_DELAY_SECONDS = 0.5


@dataclass(frozen=True)
class Attempt:
    method: str
    path: str
    start_time: float
    duration_seconds: float
    has_failed: bool


class Phone:
    """Follows the app's protocol: it repeats a request after a network error or a 5xx, and pulls with a cursor."""

    def __init__(self, api_url: str, token: str) -> None:
        headers = {"Authorization": f"Bearer {token}", "X-Forwarded-Proto": "https"}
        self.http_client = httpx.Client(base_url=api_url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)
        self.attempts: list[Attempt] = []
        self.cases: dict[str, dict[str, Any]] = {}
        self._cursor = ""

    def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while (start_time := time.monotonic()) < deadline:
            response = self._attempt_request(method, path, **options)
            self.attempts.append(Attempt(method, path, start_time, time.monotonic() - start_time, response is None))
            if response is not None:
                return response.raise_for_status()
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for RETRY_TIMEOUT_SECONDS={RETRY_TIMEOUT_SECONDS}")

    def pull_changes(self) -> None:
        self._cursor = self._apply_pages(self.cases, self._cursor)

    def fetch_server_cases(self) -> dict[str, dict[str, Any]]:
        cases: dict[str, dict[str, Any]] = {}
        self._apply_pages(cases, cursor="")
        return cases

    def _attempt_request(self, method: str, path: str, **options: Any) -> httpx.Response | None:
        try:
            response = self.http_client.request(method, path, **options)
        except httpx.TransportError:
            return None
        return None if response.is_server_error else response

    def _apply_pages(self, cases: dict[str, dict[str, Any]], cursor: str) -> str:
        page: dict[str, Any] = {"cursor": cursor, "hasMore": True}
        while page["hasMore"]:
            page = self.send_request("GET", "/cases", params={"since": page["cursor"]}).json()
            cases.update({case["id"]: case for case in page["cases"]})
        return page["cursor"]
