from datetime import date, timedelta

import pytest

from cases.editable_records import save_client
from cases.models import Client
from tests.cases.factories import AdjournmentFactory, ClientFactory


@pytest.fixture
def query_bot(anonymous_client, list_sent_messages):
    def send_text(text="Hello", phone_number="919000000001"):
        assert anonymous_client.post("/dev/whatsapp", {"from": phone_number, "text": text}).status_code == 200
        return [reply for _, reply in list_sent_messages()]

    return send_text


def test_reply_lists_opted_in_cases_of_every_advocate_by_date(case, query_bot):
    ClientFactory(
        bot_opt_in=True, case__case_number="19", case__next_hearing=date(2027, 2, 1), case__owner__name="Arjun Nair"
    )
    ClientFactory.create_batch(2, bot_opt_in=True, case=case)
    ClientFactory(bot_opt_in=False, case__case_number="77")
    ClientFactory(bot_opt_in=True, case__case_number="88", mobile="9000000002")

    assert query_bot() == [
        "Your next dates\n\n"
        "O.S. 448/2022: Mon, 11 Jan 2027\nBefore II Addl. Senior Civil Judge\nAdv. Meera Rao\n\n"
        "O.S. 19/2022: Mon, 1 Feb 2027\nBefore II Addl. Senior Civil Judge\nAdv. Arjun Nair\n\n"
        "Send STOP to stop these updates."
    ]


def test_past_date_reads_date_awaited(query_bot):
    ClientFactory(bot_opt_in=True, case__next_hearing=date(2027, 1, 9))

    assert "O.S. 448/2022: date awaited\n" in query_bot()[0]


def test_conflict_reads_date_to_be_confirmed(case, query_bot):
    ClientFactory(bot_opt_in=True, case=case)
    AdjournmentFactory(case=case, next_date=date(2027, 2, 1))

    assert "O.S. 448/2022: date to be confirmed\n" in query_bot()[0]


@pytest.mark.parametrize("phone_number", ["919000000002", "9000000001", "19000000001", "2919000000001"])
def test_only_the_whole_indian_number_matches(query_bot, phone_number):
    ClientFactory(bot_opt_in=True)

    assert query_bot(phone_number=phone_number) == ["No cases linked to this number"]


@pytest.mark.parametrize("fields", [{"bot_opt_in": False}, {"is_deleted": True}, {"case__owner__is_active": False}])
def test_client_without_an_active_opt_in_has_no_cases(query_bot, fields):
    ClientFactory(**{"bot_opt_in": True} | fields)

    assert query_bot() == ["No cases linked to this number"]


def test_long_reply_is_split_between_cases(user, query_bot):
    ClientFactory.create_batch(12, bot_opt_in=True, case__owner=user, case__court="Court " * 80)

    replies = query_bot()

    assert [reply.count("O.S. 448/2022") for reply in replies] == [7, 5]
    assert max(map(len, replies)) <= 4096


@pytest.mark.parametrize(("is_failing", "expected_status"), [(False, "sent"), (True, "failed")])
def test_reply_is_logged_on_the_case(case, query_bot, api_client, is_failing, expected_status):
    ClientFactory(bot_opt_in=True, case=case)
    api_client.put("/dev/gateways/whatsapp", {"isFailing": is_failing})

    query_bot()

    [message] = api_client.get(f"/cases/{case.id}").json()["messages"]
    assert (message["channel"], message["status"]) == ("whatsapp", expected_status)


@pytest.mark.parametrize("text", ["STOP", " stop. ", "*Stop*"])
def test_stop_opts_out_of_every_case(query_bot, text):
    ClientFactory.create_batch(2, bot_opt_in=True)
    ClientFactory(bot_opt_in=True, mobile="9000000002")

    [reply] = query_bot(text)

    assert reply.startswith("You will get no more case updates")
    assert list(Client.objects.filter(bot_opt_in=True).values_list("mobile", flat=True)) == ["9000000002"]


def test_stop_inside_a_sentence_does_not_opt_out(query_bot):
    ClientFactory(bot_opt_in=True)

    query_bot("I am at the bus stop")

    assert Client.objects.get().bot_opt_in is True


def test_opt_out_reaches_the_advocates_next_pull(case, query_bot, api_client):
    ClientFactory(bot_opt_in=True, case=case)
    cursor = api_client.get("/cases").json()["cursor"]

    query_bot("STOP")

    assert api_client.get("/cases", {"since": cursor}).json()["cases"][0]["clients"][0]["botOptIn"] is False


def test_edit_made_before_stop_does_not_opt_in_again(case, query_bot, time_machine):
    client = ClientFactory(bot_opt_in=True, case=case)
    edited_at = client.updated_at + timedelta(minutes=1)
    time_machine.shift(timedelta(minutes=2))
    query_bot("STOP")

    save_client(case.id, client.id, name="Kavitha", mobile="9000000001", bot_opt_in=True, updated_at=edited_at)

    assert Client.objects.get().bot_opt_in is False
