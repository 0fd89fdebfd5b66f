from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from accounts.authentication import find_device_session
from tests.accounts.factories import UserFactory
from tests.concurrency import call_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def sequential_codes(monkeypatch):
    numbers = iter(range(1, 100))
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))


def post_code(code, email="meera@example.com"):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def test_first_sign_in_creates_account_and_session(request_code):
    response = post_code(request_code())

    assert response.json()["user"]["email"] == "meera@example.com"
    assert find_device_session(response.json()["token"]).user.email == "meera@example.com"


def test_email_ignores_case(request_code):
    user = UserFactory(email="Meera@example.com")

    response = post_code(request_code("MEERA@example.com"), "meera@EXAMPLE.com")

    assert response.json()["user"]["id"] == str(user.id)


def test_code_is_single_use(request_code):
    code = request_code()
    post_code(code)

    assert post_code(code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(request_code, time_machine, age_seconds, expected_status):
    time_machine.move_to("2027-01-11T04:00Z", tick=False)
    code = request_code()
    time_machine.shift(timedelta(seconds=age_seconds))

    assert post_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        post_code("999999")

    assert post_code(code).status_code == expected_status


def test_resend_replaces_earlier_code(request_code):
    codes = [request_code(), request_code()]

    assert [post_code(code).status_code for code in codes] == [400, 200]


def test_failed_resend_keeps_earlier_code(request_code, anonymous_client, smtp_outage):
    code = request_code()
    with smtp_outage:
        anonymous_client.post("/auth/code", {"email": "meera@example.com"})

    assert post_code(code).status_code == 200


def test_rejects_code_of_another_email(request_code):
    request_code()

    assert post_code(request_code("arjun@example.com")).json()["code"] == "code_incorrect"


def test_stored_hash_depends_on_secret_key(request_code, settings):
    code = request_code()
    settings.SECRET_KEY = "another-secret-key"

    assert post_code(code).json()["code"] == "code_incorrect"


def test_rejects_inactive_account(request_code):
    UserFactory(email="meera@example.com", is_active=False)

    assert post_code(request_code()).json()["code"] == "account_disabled"


@pytest.mark.django_db(transaction=True)
def test_attempt_limit_holds_under_concurrent_requests(request_code):
    request_code()

    error_codes = call_concurrently(lambda: post_code("999999").json()["code"], 8)

    assert sorted(error_codes) == ["code_incorrect"] * 5 + ["code_locked"] * 3


@pytest.mark.django_db(transaction=True)
def test_code_is_single_use_under_concurrent_requests(request_code):
    code = request_code()

    status_codes = call_concurrently(lambda: post_code(code).status_code, 4)

    assert sorted(status_codes) == [200, 400, 400, 400]
