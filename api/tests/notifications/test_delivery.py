from datetime import timedelta

import pytest

from cases.signals import case_shared
from config.dates import get_today
from notifications.delivery import ChannelsPushSender
from notifications.push import PushMessage
from notifications.tasks import purge_old_notifications
from tests.accounts.factories import UserFactory
from tests.cases.factories import CaseFactory


@pytest.fixture
def register_phone(create_api_client):
    def register(user):
        client = create_api_client(user)
        client.put("/me/push-token", {"pushToken": "push-token"})
        return client

    return register


@pytest.fixture
def phone(register_phone, user):
    return register_phone(user)


def send_message(user, title="Date updated", **fields):
    ChannelsPushSender().send(user.id, PushMessage(key="case:1", title=title, body="Date awaited", **fields))


def list_titles(client):
    return [notification["title"] for notification in client.get("/notifications").json()]


def list_ids(client):
    return [notification["id"] for notification in client.get("/notifications").json()]


def test_share_push_names_owner_and_opens_case(phone, user):
    case = CaseFactory(owner=UserFactory(name="Arjun Nair"))

    case_shared.send(sender=None, case=case, user=user)

    [notification] = phone.get("/notifications").json()
    assert notification == {
        "id": notification["id"],
        "key": f"share:{case.id}",
        "title": "Arjun Nair shared a case with you",
        "body": "O.S. 448/2022 · Kavitha Shetty vs Prakash Builders",
        "hasSound": False,
        "caseId": str(case.id),
        "date": None,
    }


def test_each_phone_acknowledges_its_own_copy(phone, register_phone, user):
    second_phone = register_phone(user)
    send_message(user)

    phone.post("/notifications/acknowledge", {"ids": list_ids(phone) + list_ids(second_phone)})

    assert (list_titles(phone), list_titles(second_phone)) == ([], ["Date updated"])


def test_push_does_not_reach_another_account(phone, register_phone):
    other_user = UserFactory()
    register_phone(other_user)

    send_message(other_user)

    assert list_titles(phone) == []


def test_phone_that_cleared_its_token_gets_no_push(phone, user):
    phone.put("/me/push-token", {"pushToken": None})

    send_message(user)

    assert (user.has_push_token, list_titles(phone)) == (False, [])


def test_digest_of_earlier_day_is_not_delivered(phone, user, time_machine):
    send_message(user, date=get_today())

    time_machine.move_to(timedelta(days=1))

    assert list_titles(phone) == []


def test_purge_keeps_notifications_for_seven_days(phone, user, time_machine):
    send_message(user, "Eight days old")
    time_machine.move_to(timedelta(days=2))
    send_message(user, "Six days old")
    time_machine.shift(timedelta(days=6))

    purge_old_notifications()

    assert list_titles(phone) == ["Six days old"]


@pytest.mark.parametrize("ids", [None, ["first"], [2**63], list(range(1, 102))])
def test_acknowledgement_rejects_invalid_ids(phone, ids):
    assert phone.post("/notifications/acknowledge", {"ids": ids}).status_code == 400
