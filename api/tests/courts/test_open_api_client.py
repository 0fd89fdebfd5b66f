"""The real client against scripted HTTP responses."""

import json
import logging
from datetime import UTC, datetime, timedelta

import httpx
import pytest
import redis

from courts.errors import CaseNotFoundError, QuotaExceededError, SourceUnavailableError
from courts.open_api.encryption import encrypt_text
from courts.source import Priority, get_court_source
from dev.ecourts.builder import build_open_api_record
from dev.ecourts.settings import ECOURTS_ENCRYPTION_KEY

CNR = "KAMS020004482022"


def build_success_response(payload, headers=None):
    ciphertext = encrypt_text(json.dumps(payload), ECOURTS_ENCRYPTION_KEY)
    return httpx.Response(200, json={"response_str": ciphertext}, headers=headers)


def build_error_response(status_code):
    ciphertext = encrypt_text(json.dumps({"status_code": status_code}), ECOURTS_ENCRYPTION_KEY)
    return httpx.Response(400, json={"status": ciphertext})


class ScriptedGateway:
    """Answers calls with `responses` in order, then with a valid record."""

    def __init__(self):
        self.responses = []
        self.requests = []
        self.token_count = 0

    def handle_request(self, request):
        if request.url.path.endswith("/oauth2/token"):
            self.token_count += 1
            return httpx.Response(200, json={"access_token": f"token-{self.token_count}", "expires_in": 3600})
        self.requests.append(request)
        return self.responses.pop(0) if self.responses else build_success_response(build_open_api_record(CNR))


@pytest.fixture
def gateway(connect_court_source, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 6, 0, tzinfo=UTC), tick=False)
    scripted_gateway = ScriptedGateway()
    connect_court_source(scripted_gateway.handle_request)
    return scripted_gateway


def fetch_record(priority=Priority.ON_DEMAND):
    return get_court_source().fetch_record(CNR, priority=priority)


def test_server_without_address_has_no_source():
    assert get_court_source() is None


def test_query_matches_values_computed_with_openssl(gateway):
    fetch_record()

    assert dict(gateway.requests[0].url.params) == {
        "dept_id": "dev-department",
        "version": "v1.0",
        "request_str": "VOlZTfcJVEwKjBnQmt94D6LqJsUoacNpJ0o6bIlupqc=",
        "request_token": "2432e59c9d1a2759519da5837b215cacde64c78040ad9f7acbb65fb6446099dd",
    }


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(58, 1), (59, 2)])
def test_token_is_reused_until_shortly_before_expiry(gateway, time_machine, elapsed_minutes, expected_token_count):
    fetch_record()
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    fetch_record()

    assert gateway.token_count == expected_token_count


def test_rejected_token_is_renewed(gateway):
    gateway.responses = [httpx.Response(401)]

    fetch_record()

    assert [request.headers["Authorization"] for request in gateway.requests] == ["Bearer token-1", "Bearer token-2"]


def test_second_token_rejection_is_a_source_failure(gateway):
    gateway.responses = [httpx.Response(401), httpx.Response(401)]

    with pytest.raises(SourceUnavailableError, match="HTTP 401"):
        fetch_record()


@pytest.mark.parametrize("status_code", ["628", "600", 628])
def test_not_found_status_code_is_not_found(gateway, status_code):
    gateway.responses = [build_error_response(status_code)]

    with pytest.raises(CaseNotFoundError):
        fetch_record()


@pytest.mark.parametrize(
    "response",
    [
        *map(build_error_response, ["626", "627", "629", "631"]),
        httpx.Response(500),
        httpx.Response(404),
        httpx.Response(200),
        httpx.Response(200, text="Array\n(\n    [status] => RECORD_NOT_FOUND\n)"),
        httpx.Response(200, json={"httpCode": "404", "httpMessage": "Not Found"}),
        httpx.Response(200, json={"response_str": "bm90IGNpcGhlcnRleHQ="}),
        build_success_response(None),
        build_success_response(build_open_api_record("KAMS020000012020")),
    ],
)
def test_other_response_is_a_source_failure(gateway, response):
    gateway.responses = [response]

    with pytest.raises(SourceUnavailableError):
        fetch_record()


def test_timeout_is_a_source_failure(connect_court_source):
    def raise_timeout(request):
        raise httpx.ReadTimeout("timed out")

    connect_court_source(raise_timeout)

    with pytest.raises(SourceUnavailableError, match="ReadTimeout"):
        fetch_record()


def test_invalid_cnr_does_not_discard_its_status_batch(gateway):
    status_response = build_success_response({"cases1": build_open_api_record(CNR)})
    gateway.responses = [build_error_response("600"), build_error_response("600"), status_response]

    records = get_court_source().fetch_statuses(["0000000000000000", CNR], priority=Priority.BACKGROUND)

    assert list(records) == [CNR]


def test_background_calls_leave_a_share_for_on_demand_calls(gateway, settings):
    settings.ECOURTS_HOURLY_QUOTA = 5
    for _ in range(4):
        fetch_record(Priority.BACKGROUND)

    with pytest.raises(QuotaExceededError):
        fetch_record(Priority.BACKGROUND)
    assert fetch_record(Priority.ON_DEMAND).cnr == CNR


def test_failed_call_counts_towards_quota(gateway, settings):
    settings.ECOURTS_HOURLY_QUOTA = 1
    gateway.responses = [httpx.Response(500)]
    with pytest.raises(SourceUnavailableError, match="HTTP 500"):
        fetch_record()

    with pytest.raises(QuotaExceededError):
        fetch_record()


def test_quota_resets_in_next_hour(gateway, settings, time_machine):
    settings.ECOURTS_HOURLY_QUOTA = 1
    fetch_record()

    time_machine.shift(timedelta(hours=1))

    assert fetch_record().cnr == CNR


def test_low_remaining_header_stops_background_calls(gateway):
    headers = {"X-RateLimit-Remaining": "name=default,200;"}
    gateway.responses = [build_success_response(build_open_api_record(CNR), headers)]
    fetch_record()

    with pytest.raises(QuotaExceededError):
        fetch_record(Priority.BACKGROUND)


def test_no_call_is_sent_after_http_429(gateway):
    gateway.responses = [httpx.Response(429)]

    for _ in range(2):
        with pytest.raises(QuotaExceededError):
            fetch_record()

    assert len(gateway.requests) == 1


def test_redis_failure_is_a_source_failure(gateway, monkeypatch):
    def raise_connection_error(*args, **kwargs):
        raise redis.ConnectionError

    monkeypatch.setattr(redis.Redis, "evalsha", raise_connection_error)

    with pytest.raises(SourceUnavailableError, match="quota counter"):
        fetch_record()


def test_log_and_error_hold_no_credential(gateway, caplog):
    caplog.set_level(logging.DEBUG)
    gateway.responses = [httpx.Response(500)]

    with pytest.raises(SourceUnavailableError) as error_info:
        fetch_record()

    output = caplog.text + str(error_info.value)
    credentials = ["dev-department", "dev-client-secret", "dev-aes-key", "dev-hmac-key", "token-1"]
    assert [credential for credential in credentials if credential in output] == []
