from datetime import date, datetime

import pytest
from django.contrib.admin.models import CHANGE, LogEntry
from django.db import connection

from messaging.automatic import queue_auto_sms
from messaging.models import MessageLog
from sync.account_deletion import erase_closed_accounts
from tests.accounts.factories import UserFactory
from tests.cases.factories import AdjournmentFactory, CaseFactory, ClientFactory, HearingNoteFactory, JudgmentFactory
from tests.files.transfers import list_stored_keys, post_judgment_pdf, post_photo
from tests.messaging.factories import MessageLogFactory
from tests.sharing.factories import ClientLinkFactory


def share_case(owner_client, case, grantee):
    response = owner_client.post(f"/cases/{case.id}/shares", {"kind": "advocate", "granteeEmail": grantee.email})
    assert response.status_code == 201


def list_tables_containing(*values):
    patterns = [f"%{value}%" for value in values]
    table_names = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f'SELECT 1 FROM "{table_name}" AS record WHERE record::text LIKE ANY(%s)', [patterns])
            if cursor.fetchone():
                table_names.append(table_name)
    return table_names


@pytest.fixture
def case(user):
    return CaseFactory(owner=user, next_hearing=date(2027, 1, 11))


def test_tokens_of_other_devices_end_at_once(user, api_client, create_api_client):
    other_device = create_api_client(user)

    assert api_client.delete("/me").status_code == 204

    assert other_device.get("/me").status_code == 401


def test_fellow_advocate_pulls_removal_at_once(case, api_client, create_api_client):
    fellow_advocate = UserFactory()
    fellow_client = create_api_client(fellow_advocate)
    share_case(api_client, case, fellow_advocate)
    cursor = fellow_client.get("/cases").json()["cursor"]

    api_client.delete("/me")

    assert fellow_client.get("/cases", {"since": cursor}).json()["removedCaseIds"] == [str(case.id)]


def test_client_link_ends_at_once(case, api_client, anonymous_client):
    link = ClientLinkFactory(case=case)

    api_client.delete("/me")

    assert anonymous_client.get(f"/s/{link.token}").status_code == 404


def test_bot_replies_end_at_once(case, api_client, anonymous_client):
    ClientFactory(case=case, mobile="9000000001", bot_opt_in=True)

    api_client.delete("/me")

    anonymous_client.post("/dev/whatsapp", {"from": "919000000001", "text": "Hello"})
    [reply] = anonymous_client.get("/dev/messages", {"channel": "whatsapp"}).json()
    assert reply["text"] == "No cases linked to this number"


def test_automated_sms_ends_at_once(create_api_client):
    deleted_owner, other_owner = UserFactory.create_batch(2, auto_sms_enabled=True)
    ClientFactory(case__owner=deleted_owner, case__next_hearing=date(2027, 1, 11))
    other_client = ClientFactory(case__owner=other_owner, case__next_hearing=date(2027, 1, 11))
    create_api_client(deleted_owner).delete("/me")

    queue_auto_sms(datetime.fromisoformat("2027-01-10T18:00+05:30"))

    assert [message.client for message in MessageLog.objects.all()] == [other_client]


def test_signing_up_again_starts_empty(user, case, api_client, create_api_client):
    api_client.delete("/me")

    new_client = create_api_client(UserFactory(email=user.email))

    assert new_client.get("/cases").json()["cases"] == []


def test_erasure_leaves_no_row_that_refers_to_user(user, case, api_client, anonymous_client, create_api_client):
    other_case = CaseFactory()
    HearingNoteFactory(case=case)
    AdjournmentFactory(case=case)
    MessageLogFactory(case=case, client=ClientFactory(case=case))
    share_case(api_client, case, other_case.owner)
    share_case(create_api_client(other_case.owner), other_case, user)
    anonymous_client.post("/auth/code", {"email": user.email})
    LogEntry.objects.log_actions(other_case.owner_id, [user], CHANGE)
    assert len(list_tables_containing(user.id, user.email, case.id)) >= 10

    api_client.delete("/me")
    erase_closed_accounts()

    assert list_tables_containing(user.id, user.email) == []
    # The fellow advocate's access row keeps only the case id, by which their phone removes its copy.
    assert list_tables_containing(case.id) == ["cases_caseaccess"]


def test_erasure_deletes_stored_files(case, api_client, django_capture_on_commit_callbacks):
    post_photo(api_client, case)
    post_judgment_pdf(api_client, JudgmentFactory(case=case))
    assert len(list_stored_keys()) == 3

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete("/me")

    assert list_stored_keys() == []


def test_erasure_keeps_case_that_was_shared_with_user(user, api_client, create_api_client):
    other_case = CaseFactory()
    owner_client = create_api_client(other_case.owner)
    share_case(owner_client, other_case, user)

    api_client.delete("/me")
    erase_closed_accounts()

    assert owner_client.get(f"/cases/{other_case.id}").json()["shares"] == []
