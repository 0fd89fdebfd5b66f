from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from accounts.models import SignInCode
from accounts.throttles import SignInThrottle
from tests.concurrency import call_concurrently
from tests.responses import get_error

pytestmark = pytest.mark.django_db


def post_email(email="meera@example.com", **headers):
    return APIClient().post("/auth/code", {"email": email}, **headers)


def test_email_has_code_in_text_and_html(request_code, mailoutbox):
    code = request_code(" Meera@Example.com ")

    assert mailoutbox[0].to == ["meera@example.com"]
    assert mailoutbox[0].body.startswith(f"Your Peshi sign-in code is {code}\n")
    assert f">{code}<" in mailoutbox[0].alternatives[0].content


@pytest.mark.parametrize("email", ["", "meera", "meera@example.com\nBcc: arjun@example.com", None, ["a@example.com"]])
def test_rejects_invalid_email(email):
    response = post_email(email)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["email"]


def test_rejects_sixth_code_in_an_hour(request_code, time_machine):
    time_machine.move_to("2027-01-11T04:00Z", tick=False)
    for _ in range(5):
        request_code()
    time_machine.shift(timedelta(minutes=20))

    response = post_email("MEERA@example.com")

    assert response.status_code == 429
    assert response.json()["detail"] == "You can ask for 5 codes an hour. Try again in 40\xa0minutes."


def test_rejects_twenty_first_code_in_a_day(request_code, time_machine):
    time_machine.move_to("2027-01-11T04:00Z", tick=False)
    for _ in range(20):
        request_code()
        time_machine.shift(timedelta(hours=1))

    response = post_email()

    assert response.json()["detail"] == "You can ask for 20 codes a day. Try again in 4\xa0hours."


@pytest.mark.django_db(transaction=True)
def test_hourly_limit_holds_under_concurrent_requests():
    responses = call_concurrently(post_email, 8)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


def test_smtp_outage_returns_503(smtp_outage):
    with smtp_outage:
        response = post_email()

    assert get_error(response) == (503, "email_unavailable")


def test_undelivered_code_does_not_count_towards_limits(smtp_outage):
    with smtp_outage:
        post_email()

    assert SignInCode.objects.count() == 0


def test_address_limit_uses_address_appended_by_proxy(settings, monkeypatch):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    monkeypatch.setitem(SignInThrottle.THROTTLE_RATES, "sign_in", "1/hour")
    headers = ["192.0.2.1", "192.0.2.99, 192.0.2.1", "192.0.2.2"]

    status_codes = [post_email(HTTP_X_FORWARDED_FOR=header).status_code for header in headers]

    assert status_codes == [204, 429, 204]


def test_code_is_sent_during_redis_outage(redis_outage, monkeypatch):
    monkeypatch.setitem(SignInThrottle.THROTTLE_RATES, "sign_in", "1/hour")

    assert post_email().status_code == 204
