import re
import uuid
from datetime import datetime

import pytest
from rest_framework.test import APIClient

from accounts.models import DeviceSession
from cases.models import Adjournment, Client, Hearing, HearingNote, Judgment
from files.models import Attachment
from messaging.models import MessageLog
from sharing.models import Share
from tests.accounts.factories import UserFactory
from tests.cases.factories import (
    AdjournmentFactory,
    CaseFactory,
    HearingFactory,
    HearingNoteFactory,
    JudgmentFactory,
    add_fellow_advocate,
)
from tests.files.factories import AttachmentFactory
from tests.messaging.factories import MessageLogFactory
from tests.sharing.factories import ClientLinkFactory


@pytest.fixture
def grantee(db):
    return UserFactory(email="arjun@example.com", name="Arjun Nair")


@pytest.fixture
def grantee_client(grantee, create_api_client):
    return create_api_client(grantee)


@pytest.fixture
def share_case(api_client, case, django_capture_on_commit_callbacks):
    def send_request(email="arjun@example.com"):
        with django_capture_on_commit_callbacks(execute=True):
            return api_client.post(f"/cases/{case.id}/shares", {"kind": "advocate", "granteeEmail": email})

    return send_request


@pytest.fixture
def sign_in(anonymous_client, mailoutbox):
    def create_client(email):
        anonymous_client.post("/auth/code", {"email": email})
        code = re.search(r"\b\d{6}\b", mailoutbox[-1].body)[0]
        token = anonymous_client.post("/auth/verify", {"email": email, "code": code}).json()["token"]
        return APIClient(headers={"Authorization": f"Bearer {token}"})

    return create_client


def test_share_names_its_case(case, share_case):
    assert share_case().json()["caseId"] == str(case.id)


def test_old_case_arrives_in_the_grantees_next_pull(case, grantee, grantee_client, share_case):
    CaseFactory(owner=grantee)
    cursor = grantee_client.get("/cases").json()["cursor"]

    response = share_case("Arjun@Example.com")

    assert (response.status_code, response.json()["granteeEmail"]) == (201, "arjun@example.com")
    [pulled_case] = grantee_client.get("/cases", {"since": cursor}).json()["cases"]
    assert (pulled_case["id"], pulled_case["role"]) == (str(case.id), "advocate")


def test_email_without_an_account_gets_the_case_at_first_sign_in(case, share_case, sign_in):
    share_case("farah@example.com")

    new_client = sign_in("FARAH@example.com")

    assert [pulled_case["id"] for pulled_case in new_client.get("/cases").json()["cases"]] == [str(case.id)]


def test_share_revoked_before_first_sign_in_gives_nothing(case, share_case, api_client, sign_in):
    share_id = share_case("farah@example.com").json()["id"]
    api_client.delete(f"/cases/{case.id}/shares/{share_id}")

    assert sign_in("farah@example.com").get("/cases").json()["cases"] == []


def test_grantee_without_notifications_gets_an_email_without_parties(user, share_case, mailoutbox):
    share_case("farah@example.com")

    [email] = mailoutbox
    assert (email.to, email.reply_to) == (["farah@example.com"], [user.email])
    assert email.subject == "Meera Rao shared O.S. 448/2022 with you"
    assert "Kavitha" not in email.body + email.alternatives[0].content


def test_grantee_with_notifications_gets_a_push_instead(grantee, share_case, mailoutbox, sent_pushes):
    DeviceSession.objects.create(user=grantee, push_token="token")

    share_case()

    assert [(user_id, push.title) for user_id, push in sent_pushes] == [
        (grantee.id, "Meera Rao shared a case with you")
    ]
    assert mailoutbox == []


def test_repeated_share_returns_the_existing_one_without_another_email(share_case, mailoutbox):
    share_id = share_case().json()["id"]

    response = share_case("ARJUN@example.com")

    assert (response.status_code, response.json()["id"]) == (200, share_id)
    assert len(mailoutbox) == 1


def test_share_201_of_a_day_sends_no_email(case, share_case, mailoutbox, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T12:00+05:30"))
    Share.objects.bulk_create(Share(case=case, kind="advocate", revoked=True) for _ in range(199))

    status_codes = [share_case(email).status_code for email in ("arjun@example.com", "farah@example.com")]

    assert status_codes == [201, 201]
    assert [email.to for email in mailoutbox] == [["arjun@example.com"]]


@pytest.mark.parametrize("email", [None, "", "arjun"])
def test_advocate_share_needs_a_valid_email(share_case, email):
    response = share_case(email)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["granteeEmail"])


def test_owner_cannot_share_with_their_own_email(user, share_case):
    assert share_case(user.email.upper()).status_code == 400


def test_client_link_has_a_128_bit_token(case, api_client, settings):
    settings.PUBLIC_URL = "https://peshi.test"

    response = api_client.post(f"/cases/{case.id}/shares", {"kind": "client_link"})

    assert response.status_code == 201
    assert re.fullmatch(r"https://peshi\.test/s/[0-9a-f]{32}", response.json()["url"])


def test_revoking_ends_access_and_removes_the_case_in_the_next_pull(case, share_case, api_client, grantee_client):
    share_id = share_case().json()["id"]
    cursor = grantee_client.get("/cases").json()["cursor"]

    response = api_client.delete(f"/cases/{case.id}/shares/{share_id}")

    assert response.status_code == 204
    assert grantee_client.get(f"/cases/{case.id}").status_code == 404
    assert grantee_client.get("/cases", {"since": cursor}).json()["removedCaseIds"] == [str(case.id)]


def test_replayed_revocation_keeps_a_later_share(case, share_case, api_client, grantee_client):
    first_share_path = f"/cases/{case.id}/shares/{share_case().json()['id']}"
    api_client.delete(first_share_path)
    share_case()

    response = api_client.delete(first_share_path)

    assert response.status_code == 204
    assert grantee_client.get(f"/cases/{case.id}").status_code == 200


def test_grantee_can_leave(case, share_case, api_client, grantee_client):
    share_id = share_case().json()["id"]

    response = grantee_client.delete(f"/cases/{case.id}/shares/{share_id}")

    assert response.status_code == 204
    assert grantee_client.get(f"/cases/{case.id}").status_code == 404
    assert api_client.get(f"/cases/{case.id}").json()["shares"] == []


def test_grantee_cannot_revoke_another_share(case, grantee, grantee_client):
    add_fellow_advocate(case, grantee)

    assert grantee_client.delete(f"/cases/{case.id}/shares/{ClientLinkFactory(case=case).id}").status_code == 403


def test_grantee_cannot_share(case, grantee, grantee_client):
    add_fellow_advocate(case, grantee)

    assert grantee_client.post(f"/cases/{case.id}/shares", {"kind": "client_link"}).status_code == 403


def test_share_of_another_case_is_not_found(case, api_client):
    link = ClientLinkFactory()

    responses = [api_client.delete(f"/cases/{case_id}/shares/{link.id}") for case_id in (case.id, link.case_id)]

    assert [response.status_code for response in responses] == [404, 404]


def test_unknown_share_is_not_found(case, api_client):
    assert api_client.delete(f"/cases/{case.id}/shares/{uuid.uuid4()}").status_code == 404


def test_deleting_a_shared_case_removes_all_its_records(case, api_client, grantee, grantee_client):
    add_fellow_advocate(case, grantee)
    for factory in (HearingFactory, HearingNoteFactory, AdjournmentFactory, JudgmentFactory, AttachmentFactory):
        factory(case=case)
    MessageLogFactory(case=case)
    ClientLinkFactory(case=case)

    api_client.delete(f"/cases/{case.id}")

    models = (Hearing, HearingNote, Adjournment, Judgment, Client, Attachment, Share, MessageLog)
    assert [model for model in models if model.objects.exists()] == []
    assert grantee_client.get("/cases").json()["removedCaseIds"] == [str(case.id)]
