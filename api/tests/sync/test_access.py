import pytest

from cases.access import grant_access, remove_access
from cases.writes import write_case
from tests.cases.factories import CaseFactory, HearingNoteFactory, add_fellow_advocate
from tests.files.factories import AttachmentFactory
from tests.messaging.factories import MessageLogFactory
from tests.sharing.factories import ClientLinkFactory

RECORD_PATHS = ["", "/notes/2025-01-06", "/adjournments/2025-01-06", "/clients/7d1e0c52-90b4-4f6e-8a3d-2c5b6a7e8f90"]
WRITE_REQUESTS = [("POST", "/refresh"), *((method, path) for path in RECORD_PATHS for method in ("PUT", "DELETE"))]
ALL_REQUESTS = [("GET", ""), ("POST", "/acknowledge-date-change"), *WRITE_REQUESTS]


@pytest.fixture
def shared_case(user):
    case = CaseFactory(owner__name="Arjun Nair", remarks="Fee due")
    add_fellow_advocate(case, user)
    return case


@pytest.fixture
def revoked_case(user, shared_case):
    with write_case(shared_case.id) as case:
        remove_access(case, user)
    return case


@pytest.mark.parametrize(("method", "path"), WRITE_REQUESTS)
def test_fellow_advocate_cannot_write(api_client, shared_case, method, path):
    assert api_client.generic(method, f"/cases/{shared_case.id}{path}").status_code == 403


@pytest.mark.parametrize(("method", "path"), ALL_REQUESTS)
def test_case_of_another_account_is_not_found(api_client, method, path):
    assert api_client.generic(method, f"/cases/{CaseFactory().id}{path}").status_code == 404


def test_revoked_case_is_not_found(api_client, revoked_case):
    assert api_client.get(f"/cases/{revoked_case.id}").status_code == 404


def test_revoked_case_is_pulled_as_removal(api_client, revoked_case):
    page = api_client.get("/cases").json()

    assert (page["cases"], page["removedCaseIds"]) == ([], [str(revoked_case.id)])


def test_case_arrives_when_shared_again(api_client, user, revoked_case):
    cursor = api_client.get("/cases").json()["cursor"]

    with write_case(revoked_case.id) as case:
        grant_access(case, user)

    assert [case["role"] for case in api_client.get("/cases", {"since": cursor}).json()["cases"]] == ["advocate"]


def test_fellow_advocate_reads_notes_and_files(api_client, shared_case):
    HearingNoteFactory(case=shared_case, text="Carry the sale deed.")
    AttachmentFactory(case=shared_case, name="Plaint.pdf")

    [case] = api_client.get("/cases").json()["cases"]

    assert [note["text"] for note in case["notes"]] == ["Carry the sale deed."]
    assert [(file["name"], file["uploadState"]) for file in case["attachments"]] == [("Plaint.pdf", "done")]


def test_only_owner_reads_private_records(api_client, create_api_client, user, shared_case):
    MessageLogFactory(case=shared_case)
    ClientLinkFactory(case=shared_case)
    add_fellow_advocate(shared_case)

    [advocate_case] = api_client.get("/cases").json()["cases"]
    [owner_case] = create_api_client(shared_case.owner).get("/cases").json()["cases"]

    assert (advocate_case["remarks"], advocate_case["clients"], advocate_case["messages"]) == ("", [], [])
    assert [share["granteeEmail"] for share in advocate_case["shares"]] == [user.email]
    assert owner_case["remarks"] == "Fee due"
    assert [len(owner_case[key]) for key in ("clients", "messages", "shares")] == [1, 1, 3]


def test_owners_new_name_reaches_fellow_advocate(
    api_client, create_api_client, shared_case, django_capture_on_commit_callbacks
):
    cursor = api_client.get("/cases").json()["cursor"]

    with django_capture_on_commit_callbacks(execute=True):
        create_api_client(shared_case.owner).put("/me", {"name": "Arjun K. Nair"})

    [case] = api_client.get("/cases", {"since": cursor}).json()["cases"]
    assert case["ownerName"] == "Arjun K. Nair"
