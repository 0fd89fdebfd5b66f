import hmac
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from cases.models import Client
from dev.messaging.payloads import build_text_message, build_webhook_body
from messaging.models import WhatsAppReceipt
from messaging.tasks import purge_whatsapp_receipts
from tests.cases.factories import ClientFactory
from tests.concurrency import call_concurrently

pytestmark = pytest.mark.django_db

GREETING_BODY = build_webhook_body(messages=[build_text_message("919000000001", "Hello")])
NO_CASES_MESSAGE = ("9000000001", "No cases linked to this number")
VERIFICATION_QUERY = {"hub.mode": "subscribe", "hub.verify_token": "dev-only-verify-token", "hub.challenge": "1158"}


def post_webhook(body, secret=b"dev-only-app-secret"):
    headers = {"X-Hub-Signature-256": f"sha256={hmac.new(secret, body, 'sha256').hexdigest()}"}
    return APIClient().post("/webhooks/whatsapp", body, content_type="application/json", headers=headers)


def test_verification_returns_the_challenge_as_text(anonymous_client):
    response = anonymous_client.get("/webhooks/whatsapp", VERIFICATION_QUERY)

    assert (response.status_code, response["Content-Type"], response.content) == (200, "text/plain", b"1158")


@pytest.mark.parametrize("query", [{"hub.verify_token": "wrong"}, {"hub.mode": "unsubscribe"}])
def test_verification_rejects_a_wrong_token_or_mode(anonymous_client, query):
    assert anonymous_client.get("/webhooks/whatsapp", VERIFICATION_QUERY | query).status_code == 403


def test_verification_is_rejected_without_a_configured_token(anonymous_client, settings):
    settings.WHATSAPP_VERIFY_TOKEN = ""

    assert anonymous_client.get("/webhooks/whatsapp", VERIFICATION_QUERY | {"hub.verify_token": ""}).status_code == 403


def test_unsigned_webhook_is_rejected(anonymous_client, list_sent_messages):
    response = anonymous_client.post("/webhooks/whatsapp", GREETING_BODY, content_type="application/json")

    assert response.status_code == 403
    assert list_sent_messages() == []


def test_webhook_signed_with_another_secret_is_rejected():
    assert post_webhook(GREETING_BODY, secret=b"another-secret").status_code == 403


def test_webhook_is_rejected_without_a_configured_secret(settings):
    settings.WHATSAPP_APP_SECRET = ""

    assert post_webhook(GREETING_BODY, secret=b"").status_code == 403


def test_replayed_webhook_replies_once(list_sent_messages):
    status_codes = [post_webhook(GREETING_BODY).status_code for _ in range(2)]

    assert status_codes == [200, 200]
    assert list_sent_messages() == [NO_CASES_MESSAGE]


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_reply_once(list_sent_messages):
    call_concurrently(lambda: post_webhook(GREETING_BODY), thread_count=4)

    assert list_sent_messages() == [NO_CASES_MESSAGE]


def test_replayed_stop_keeps_a_later_opt_in():
    body = build_webhook_body(messages=[build_text_message("919000000001", "STOP")])
    post_webhook(body)
    ClientFactory(bot_opt_in=True)

    post_webhook(body)

    assert Client.objects.get().bot_opt_in is True


def test_every_message_of_a_batch_is_answered(list_sent_messages):
    messages = [build_text_message("919000000001", "Hello"), build_text_message("919000000002", "Hello")]

    post_webhook(build_webhook_body(messages=messages))

    assert [recipient for recipient, _ in list_sent_messages()] == ["9000000001", "9000000002"]


@pytest.mark.parametrize(
    "value",
    [
        {"statuses": [{"id": "wamid.1", "status": "delivered", "recipient_id": "919000000001"}]},
        {"messages": [{"id": "wamid.1", "from": "919000000001", "type": "reaction", "reaction": {"emoji": "👍"}}]},
    ],
)
def test_status_or_reaction_is_accepted_without_a_reply(list_sent_messages, value):
    assert post_webhook(build_webhook_body(**value)).status_code == 200
    assert list_sent_messages() == []


def test_sender_with_a_hidden_number_is_told_so(list_sent_messages):
    message = {"id": "wamid.1", "from_user_id": "IN.123", "type": "text", "text": {"body": "Hello"}}

    post_webhook(build_webhook_body(messages=[message]))

    [(recipient, text)] = list_sent_messages()
    assert recipient == "IN.123"
    assert text.startswith("Your phone number is hidden")


def test_contact_card_does_not_identify_the_sender(list_sent_messages):
    ClientFactory(mobile="9000000002", bot_opt_in=True)
    cards = [{"phones": [{"wa_id": "919000000002"}]}]

    post_webhook(
        build_webhook_body(messages=[{"id": "1", "from": "919000000001", "type": "contacts", "contacts": cards}])
    )

    assert list_sent_messages() == [NO_CASES_MESSAGE]


@pytest.mark.parametrize("body", [b"{", b"[]", b"{}", build_webhook_body(messages=[{"type": "text"}])])
def test_malformed_payload_is_a_bad_request(body):
    assert post_webhook(body).status_code == 400


@pytest.mark.parametrize(("age_days", "expected_count"), [(7, 1), (9, 0)])
def test_receipt_is_kept_while_whatsapp_can_retry(time_machine, age_days, expected_count):
    post_webhook(GREETING_BODY)
    time_machine.shift(timedelta(days=age_days))

    purge_whatsapp_receipts()

    assert WhatsAppReceipt.objects.count() == expected_count
