import pytest
from django.contrib import admin
from django.contrib.auth.hashers import make_password

from accounts.models import User
from accounts.throttles import AdminSignInThrottle
from tests.accounts.factories import UserFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("is_staff", "expected_status"), [(True, 200), (False, 302)])
def test_only_staff_can_sign_in(client, is_staff, expected_status):
    UserFactory(email="meera@example.com", password=make_password("secret"), is_staff=is_staff)

    client.post("/admin/login/", {"username": "Meera@example.com", "password": "secret"})

    assert client.get("/admin/").status_code == expected_status


def test_sign_in_is_throttled(client, admin_user, monkeypatch):
    monkeypatch.setitem(AdminSignInThrottle.THROTTLE_RATES, "admin_sign_in", "1/hour")
    client.post("/admin/login/", {"username": admin_user.email, "password": "wrong"})

    response = client.post("/admin/login/", {"username": admin_user.email, "password": "password"})

    assert "Too many tries" in response.text


def test_admin_lists_no_model_except_accounts(rf, admin_user):
    request = rf.get("/admin/")
    request.user = admin_user

    models = [entry["model"] for app in admin.site.get_app_list(request) for entry in app["models"]]

    assert models == [User]


def test_accounts_with_request_are_listed_first(admin_client):
    requester = UserFactory(email="zoya@example.com", auto_sms_requested_at="2027-01-11T04:00Z")

    response = admin_client.get("/admin/accounts/user/")

    assert response.context["cl"].result_list[0] == requester


def test_operator_enables_auto_sms(admin_client, api_client, user):
    admin_client.post(f"/admin/accounts/user/{user.id}/change/", {"auto_sms_enabled": "on"})

    assert api_client.get("/me").json()["autoSmsEnabled"] is True


def test_deletion_page_is_forbidden(admin_client, user):
    assert admin_client.get(f"/admin/accounts/user/{user.id}/delete/").status_code == 403


def test_admin_cookie_does_not_authenticate_api_requests(admin_client):
    assert admin_client.get("/me").status_code == 401
