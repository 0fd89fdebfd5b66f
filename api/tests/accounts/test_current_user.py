from datetime import UTC, datetime

import pytest

from tests.accounts.factories import UserFactory


def test_get_returns_user_with_capabilities(create_api_client, settings):
    settings.SMS_SENDER = "module.Sender"
    settings.WHATSAPP_GATEWAY = ""
    user = UserFactory(email="meera@example.com", created_at=datetime(2027, 1, 11, 4, tzinfo=UTC))

    response = create_api_client(user).get("/me")

    assert response.json() == {
        "id": str(user.id),
        "email": "meera@example.com",
        "name": "Meera Rao",
        "digestTime": "07:00",
        "calendarSync": False,
        "autoSmsEnabled": False,
        "autoSmsRequested": False,
        "createdAt": "2027-01-11T04:00:00Z",
        "capabilities": {"courtSource": False, "sms": True, "whatsapp": False, "passkeys": True},
    }


def test_put_keeps_omitted_fields(api_client):
    api_client.put("/me", {"calendarSync": True})
    api_client.put("/me", {"digestTime": "06:30"})

    body = api_client.get("/me").json()

    assert (body["name"], body["calendarSync"], body["digestTime"]) == ("Meera Rao", True, "06:30")


def test_put_cannot_set_auto_sms_enabled_or_email(api_client, user):
    api_client.put("/me", {"autoSmsEnabled": True, "auto_sms_enabled": True, "email": "other@example.com"})

    body = api_client.get("/me").json()

    assert (body["autoSmsEnabled"], body["email"]) == (False, user.email)


@pytest.mark.parametrize("body", [{"digestTime": "24:00"}, {"digestTime": 7}, {"name": "a" * 101}, {"name": "a\0"}])
def test_put_rejects_invalid_field(api_client, body):
    response = api_client.put("/me", body)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == list(body)


def test_push_token_is_stored_per_device(create_api_client, user):
    create_api_client(user).put("/me/push-token", {"pushToken": "phone"})
    create_api_client(user).put("/me/push-token", {"pushToken": "tablet"})

    assert {session.push_token for session in user.device_sessions.all()} == {"phone", "tablet"}


def test_null_clears_push_token(api_client, user):
    api_client.put("/me/push-token", {"pushToken": "phone"})

    api_client.put("/me/push-token", {"pushToken": None})

    assert user.device_sessions.get().push_token == ""


def test_repeated_auto_sms_request_emails_operator_once(api_client, mailoutbox):
    responses = [api_client.post("/me/auto-sms-request") for _ in range(2)]

    assert [response.json()["autoSmsRequested"] for response in responses] == [True, True]
    assert [email.to for email in mailoutbox] == [["operator@example.com"]]


def test_auto_sms_request_is_not_recorded_during_smtp_outage(api_client, smtp_outage):
    with smtp_outage:
        response = api_client.post("/me/auto-sms-request")

    assert response.status_code == 503
    assert api_client.get("/me").json()["autoSmsRequested"] is False


def test_name_stays_text_in_operator_email(create_api_client, mailoutbox):
    user = UserFactory(name="<b>Meera</b>\nBcc: x")

    create_api_client(user).post("/me/auto-sms-request")

    assert mailoutbox[0].subject == "<b>Meera</b> Bcc: x asks for automated SMS"
    assert "<b>" not in mailoutbox[0].alternatives[0].content
