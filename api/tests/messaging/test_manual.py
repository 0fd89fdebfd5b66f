import uuid
from datetime import date, timedelta

import pytest
from django.utils import timezone

from cases.editable_records import delete_client
from cases.lifecycle import delete_case
from messaging.models import DailyMessageCount, MessageLog
from tests.cases.factories import CaseFactory, ClientFactory, add_fellow_advocate
from tests.messaging.factories import MessageLogFactory
from tests.responses import get_error

TEXT = "Your case O.S. 448/2022 before II Addl. Senior Civil Judge is listed on Mon, 11 Jan 2027. - Adv. Meera Rao"


@pytest.fixture
def post_message(api_client, django_capture_on_commit_callbacks):
    def send_request(client, **fields):
        body = {"id": uuid.uuid4(), "clientId": client.id, "channel": "sms", "expectedNextHearing": "2027-01-11"}
        with django_capture_on_commit_callbacks(execute=True):
            return api_client.post(f"/cases/{client.case_id}/messages", body | fields)

    return send_request


def test_sms_is_sent_with_the_previewed_text(case, post_message, list_sent_messages):
    response = post_message(ClientFactory(case=case), expectedText=TEXT, expectedRecipient="9000000001")

    assert (response.status_code, response.json()["status"]) == (201, "queued")
    assert list_sent_messages() == [("9000000001", TEXT)]


def test_message_names_its_case(case, post_message):
    assert post_message(ClientFactory(case=case)).json()["caseId"] == str(case.id)


def test_sent_status_reaches_the_next_pull(case, post_message, api_client):
    client = ClientFactory(case=case)
    cursor = api_client.get("/cases").json()["cursor"]

    post_message(client)

    [message] = api_client.get("/cases", {"since": cursor}).json()["cases"][0]["messages"]
    assert (message["channel"], message["auto"], message["status"]) == ("sms", False, "sent")


def test_gateway_failure_is_logged_as_failed(case, post_message, anonymous_client, list_sent_messages):
    anonymous_client.put("/dev/gateways/sms", {"isFailing": True})

    post_message(ClientFactory(case=case))

    assert case.messages.get().status == "failed"
    assert list_sent_messages() == []


def test_email_is_sent_with_replies_to_the_advocate(case, user, post_message, mailoutbox):
    post_message(ClientFactory(case=case, email="kavitha@example.com"), channel="email")

    [email] = mailoutbox
    assert (email.to, email.reply_to) == (["kavitha@example.com"], [user.email])
    assert email.subject == "Your case O.S. 448/2022: Mon, 11 Jan 2027"
    assert email.body.splitlines()[0] == TEXT


def test_email_escapes_markup_only_in_its_html_part(user, post_message, mailoutbox):
    case = CaseFactory(owner=user, next_hearing=date(2027, 1, 11), court="<b>G&W Court")

    post_message(ClientFactory(case=case, email="kavitha@example.com"), channel="email")

    assert "before <b>G&W Court" in mailoutbox[0].body
    assert "before &lt;b&gt;G&amp;W Court" in mailoutbox[0].alternatives[0].content


def test_smtp_failure_is_logged_as_failed(case, post_message, settings, closed_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", closed_port

    post_message(ClientFactory(case=case, email="kavitha@example.com"), channel="email")

    assert case.messages.get().status == "failed"


def test_replayed_request_sends_once(case, post_message, list_sent_messages):
    client = ClientFactory(case=case)
    message_id = post_message(client).json()["id"]

    response = post_message(client, id=message_id)

    assert (response.status_code, response.json()["status"]) == (200, "sent")
    assert len(list_sent_messages()) == 1


@pytest.mark.parametrize(
    ("fields", "expected_status_code", "expected_code"),
    [
        ({"expectedNextHearing": "2027-01-12"}, 409, "date_changed"),
        ({"expectedNextHearing": None}, 409, "date_changed"),
        ({"expectedText": "Another text"}, 409, "message_changed"),
        ({"expectedRecipient": "9000000002"}, 409, "message_changed"),
        ({"channel": "email"}, 400, "invalid"),
        ({"channel": "whatsapp"}, 400, "invalid"),
    ],
)
def test_rejected_request_queues_nothing(case, post_message, fields, expected_status_code, expected_code):
    response = post_message(ClientFactory(case=case), **fields)

    assert get_error(response) == (expected_status_code, expected_code)
    assert not MessageLog.objects.exists()


def test_id_of_another_accounts_message_is_a_conflict(case, post_message):
    response = post_message(ClientFactory(case=case), id=MessageLogFactory().id)

    assert get_error(response) == (409, "id_conflict")


def test_client_of_another_case_is_not_found(case, post_message):
    assert post_message(ClientFactory(case=case), clientId=ClientFactory().id).status_code == 404


def test_deleted_client_is_not_found(case, post_message):
    client = ClientFactory(case=case)
    delete_client(case.id, client.id, timezone.now())

    assert post_message(client).status_code == 404


def test_fellow_advocate_cannot_send(user, post_message):
    client = ClientFactory()
    add_fellow_advocate(client.case, user)

    assert post_message(client).status_code == 403


def test_sms_is_rejected_without_a_gateway(case, post_message, settings):
    settings.SMS_SENDER = ""

    assert post_message(ClientFactory(case=case)).json()["code"] == "sms_not_configured"


def test_message_201_of_a_day_is_rejected(case, user, post_message):
    client = ClientFactory(case=case)
    DailyMessageCount.objects.create(user=user, date=date(2027, 1, 10), value=199)

    assert [post_message(client).status_code for _ in range(2)] == [201, 429]


def test_daily_limit_outlives_a_deleted_case(case, user, post_message):
    DailyMessageCount.objects.create(user=user, date=date(2027, 1, 10), value=199)
    post_message(ClientFactory(case=case))

    delete_case(case.id, timezone.now())

    assert post_message(ClientFactory(case__owner=user, case__next_hearing=date(2027, 1, 11))).status_code == 429


def test_daily_limit_resets_at_midnight_in_india(case, user, post_message, time_machine):
    DailyMessageCount.objects.create(user=user, date=date(2027, 1, 10), value=200)

    time_machine.shift(timedelta(hours=6))

    assert post_message(ClientFactory(case=case)).status_code == 201
