import pytest
from django.core.management import call_command

from cases.signals import cases_changed
from cases.writes import insert_cases
from tests.cases.factories import CaseFactory, HearingFactory, HearingNoteFactory, add_fellow_advocate
from tests.messaging.factories import MessageLogFactory
from tests.sharing.factories import ClientLinkFactory


def pull_page(api_client, cursor=""):
    return api_client.get("/cases", {"since": cursor}).json()


def test_pull_returns_only_own_changed_cases(api_client, user, case):
    CaseFactory(owner=user)
    cursor = pull_page(api_client)["cursor"]
    HearingFactory(case=case)
    CaseFactory()

    page = pull_page(api_client, cursor)

    assert [case["id"] for case in page["cases"]] == [str(case.id)]


def test_hearings_are_pulled_oldest_first(api_client, case):
    hearing = HearingFactory(case=case, date="2025-01-06", business='ಸಾಕ್ಷಿ "PW1"', is_business_fetched=True)
    HearingFactory(case=case, date="2024-12-02")

    [pulled_case] = pull_page(api_client)["cases"]

    assert pulled_case["hearings"][1] == {
        "id": str(hearing.id),
        "date": "2025-01-06",
        "judge": "II Addl. Senior Civil Judge",
        "business": 'ಸಾಕ್ಷಿ "PW1"',
        "isBusinessFetched": True,
        "purpose": "Evidence",
        "nextDate": None,
    }


def test_deleted_case_is_pulled_as_removal_by_every_reader(api_client, create_api_client, case):
    advocate_client = create_api_client(add_fellow_advocate(case))
    cursors = {client: pull_page(client)["cursor"] for client in (api_client, advocate_client)}

    api_client.delete(f"/cases/{case.id}")

    assert [pull_page(client, cursor)["removedCaseIds"] for client, cursor in cursors.items()] == [[str(case.id)]] * 2


def test_bulk_insert_is_pulled_in_pages_of_100(api_client, user):
    insert_cases(user.id, CaseFactory.build_batch(101, owner=user))

    first_page = pull_page(api_client)
    second_page = pull_page(api_client, first_page["cursor"])

    assert [(len(page["cases"]), page["hasMore"]) for page in (first_page, second_page)] == [(100, True), (1, False)]
    assert len({case["id"] for case in first_page["cases"] + second_page["cases"]}) == 101


def test_unchanged_pull_takes_three_queries(api_client, case, django_assert_num_queries):
    cursor = pull_page(api_client)["cursor"]

    with django_assert_num_queries(3):
        page = pull_page(api_client, cursor)

    assert page == {"cases": [], "removedCaseIds": [], "cursor": cursor, "hasMore": False}


@pytest.mark.parametrize("case_count", [1, 5])
def test_page_query_count_is_constant(api_client, user, case_count, django_assert_num_queries):
    for case in CaseFactory.create_batch(case_count, owner=user):
        for record_factory in (HearingFactory, HearingNoteFactory, MessageLogFactory, ClientLinkFactory):
            record_factory(case=case)

    with django_assert_num_queries(11):
        pull_page(api_client)


def test_cursor_of_previous_epoch_is_gone(api_client):
    cursor = pull_page(api_client)["cursor"]

    call_command("rotate_cursor_epoch")

    assert api_client.get("/cases", {"since": cursor}).status_code == 410


def test_cursor_of_new_epoch_is_valid(api_client):
    call_command("rotate_cursor_epoch")

    cursor = pull_page(api_client)["cursor"]

    assert api_client.get("/cases", {"since": cursor}).status_code == 200


@pytest.mark.parametrize("cursor", ["2025-01-06", "0.-1", "0." + "9" * 30])
def test_malformed_cursor_is_rejected(api_client, cursor):
    assert api_client.get("/cases", {"since": cursor}).status_code == 400


def test_write_signals_every_reader_after_commit(case, django_capture_on_commit_callbacks):
    advocate = add_fellow_advocate(case)
    signaled_user_ids = []

    def record_user_ids(user_ids, **kwargs):
        signaled_user_ids.append(user_ids)

    cases_changed.connect(record_user_ids)

    with django_capture_on_commit_callbacks(execute=True):
        HearingFactory(case=case)
        assert signaled_user_ids == []

    assert signaled_user_ids == [{case.owner_id, advocate.id}]
