from unittest import mock

import pytest

from tests.responses import get_error


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_unknown_route_returns_404(anonymous_client, method):
    response = anonymous_client.generic(method, "/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "detail": "Not found."}


def test_validation_error_lists_fields(anonymous_client):
    response = anonymous_client.post("/auth/verify", {"email": "meera", "code": "12"})

    assert response.json() == {
        "code": "invalid",
        "detail": "Enter a valid email address.",
        "fields": {"email": ["Enter a valid email address."], "code": ["Enter the six digits from the email."]},
    }


def test_error_of_no_single_field_has_a_camel_case_key(anonymous_client):
    response = anonymous_client.post("/auth/code", ["meera@example.com"])

    assert list(response.json()["fields"]) == ["nonFieldErrors"]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (b"{", "parse_error"),
        (b"\xff", "parse_error"),
        pytest.param(b"[" * 100_000, "parse_error", id="deep_nesting"),
        (b"[]", "invalid"),
        (b"null", "invalid"),
    ],
)
def test_malformed_body_returns_400(anonymous_client, body, expected_code):
    response = anonymous_client.generic("POST", "/auth/code", body, "application/json")

    assert get_error(response) == (400, expected_code)


def test_oversized_json_returns_413(anonymous_client):
    response = anonymous_client.post("/auth/code", {"email": "a" * 9_000_000})

    assert response.status_code == 413
    assert response.json() == {"code": "request_too_large", "detail": "This request is larger than 8 MB."}


def test_unknown_host_returns_400(anonymous_client):
    response = anonymous_client.get("/health", HTTP_HOST="other.example.com")

    assert get_error(response) == (400, "bad_request")


def test_unhandled_exception_returns_500_without_its_message(api_client):
    api_client.raise_request_exception = False

    with mock.patch("accounts.views.request_auto_sms", side_effect=RuntimeError("secret")):
        response = api_client.post("/me/auto-sms-request")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "detail": "Something went wrong on our side. Try again."}
