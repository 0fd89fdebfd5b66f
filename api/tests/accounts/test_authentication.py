from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.backends import TokenBackend
from rest_framework_simplejwt.tokens import AccessToken

from accounts.authentication import create_session_token, find_device_session
from tests.responses import get_error


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a b", "Bearer invalid", "Bearer é", "Basic YTpi"])
def test_rejects_missing_or_malformed_token(anonymous_client, header):
    response = anonymous_client.get("/me", HTTP_AUTHORIZATION=header)

    assert response.status_code == 401
    assert list(response.json()) == ["code", "detail"]


def test_rejects_token_signed_with_another_key(user):
    payload = AccessToken(create_session_token(user)).payload
    token = TokenBackend("HS256", signing_key="k" * 32).encode(payload)

    assert find_device_session(token) is None


def test_rejects_expired_token(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=3651))

    response = api_client.get("/cases")

    assert get_error(response) == (401, "authentication_failed")


def test_rejects_token_of_inactive_user(api_client, user):
    user.is_active = False
    user.save()

    assert api_client.get("/me").status_code == 401


def test_authentication_takes_one_query(api_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        api_client.get("/me")


def test_authentication_works_during_redis_outage(api_client, redis_outage):
    assert api_client.get("/me").status_code == 200


def test_sign_out_revokes_only_its_own_token(api_client, create_api_client, user):
    other_device_client = create_api_client(user)

    response = api_client.post("/auth/signout")

    assert response.status_code == 204
    assert api_client.get("/me").status_code == 401
    assert other_device_client.get("/me").status_code == 200
