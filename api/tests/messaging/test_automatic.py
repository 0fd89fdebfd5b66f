from datetime import date, timedelta

import pytest
from django.utils import timezone

from cases.editable_records import delete_client
from cases.lifecycle import delete_case
from messaging.automatic import queue_auto_sms
from messaging.delivery import deliver_message
from messaging.models import MessageLog
from messaging.tasks import recover_queued_messages, send_auto_sms
from tests.accounts.factories import UserFactory
from tests.cases.factories import AdjournmentFactory, CaseFactory, ClientFactory
from tests.concurrency import call_concurrently
from tests.messaging.factories import MessageLogFactory
from tests.notifications.fixtures import get_titles

TEXT = "Your case O.S. 448/2022 before II Addl. Senior Civil Judge is listed on Mon, 11 Jan 2027. - Adv. Meera Rao"


@pytest.fixture
def user(db):
    return UserFactory(auto_sms_enabled=True)


@pytest.fixture
def run_job(anonymous_client):
    return lambda now="2027-01-10T18:00+05:30": anonymous_client.post("/dev/jobs/send_auto_sms", {"now": now})


@pytest.fixture
def queued_message(case):
    ClientFactory(case=case)
    return MessageLog.objects.get(id__in=queue_auto_sms(timezone.now()))


@pytest.fixture
def run_recovery(django_capture_on_commit_callbacks):
    def run_task():
        with django_capture_on_commit_callbacks(execute=True):
            recover_queued_messages()

    return run_task


def test_each_client_of_tomorrows_case_is_texted(case, run_job, list_sent_messages):
    ClientFactory(case=case)
    ClientFactory(case=case, mobile="9000000002")
    ClientFactory(case=case, mobile="9000000003", is_deleted=True)

    run_job()

    assert sorted(list_sent_messages()) == [("9000000001", TEXT), ("9000000002", TEXT)]
    assert list(case.messages.values_list("auto", "status")) == [(True, "sent"), (True, "sent")]


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        ("2027-01-09T18:00+05:30", 0),
        ("2027-01-10T17:59+05:30", 0),
        ("2027-01-10T12:30Z", 1),
        ("2027-01-10T20:59+05:30", 1),
        ("2027-01-10T21:00+05:30", 0),
        ("2027-01-11T18:00+05:30", 0),
    ],
)
def test_sms_is_due_from_18_to_21_on_the_previous_day(case, run_job, list_sent_messages, now, expected_count):
    ClientFactory(case=case)

    run_job(now)

    assert len(list_sent_messages()) == expected_count


@pytest.mark.parametrize("owner_fields", [{"auto_sms_enabled": False}, {"auto_sms_enabled": True, "is_active": False}])
def test_account_must_be_enabled_and_active(run_job, list_sent_messages, owner_fields):
    ClientFactory(case=CaseFactory(owner=UserFactory(**owner_fields), next_hearing=date(2027, 1, 11)))

    run_job()

    assert list_sent_messages() == []


def test_clients_with_one_mobile_get_one_sms(case, run_job, list_sent_messages):
    ClientFactory.create_batch(2, case=case)

    run_job()
    run_job("2027-01-10T18:05+05:30")

    assert list_sent_messages() == [("9000000001", TEXT)]


def test_disposed_case_is_skipped(user, run_job, list_sent_messages):
    ClientFactory(case=CaseFactory(owner=user, status="disposed", next_hearing=date(2027, 1, 11)))

    run_job()

    assert list_sent_messages() == []


@pytest.mark.parametrize("advocate_date", [date(2027, 1, 8), date(2027, 2, 1)])
def test_conflicting_date_is_skipped(case, run_job, list_sent_messages, advocate_date):
    ClientFactory(case=case)
    AdjournmentFactory(case=case, next_date=advocate_date)

    run_job()

    assert list_sent_messages() == []


def test_advocates_own_date_is_used(user, run_job, list_sent_messages):
    client = ClientFactory(case__owner=user)
    AdjournmentFactory(case=client.case, next_date=date(2027, 1, 11))

    run_job()

    assert list_sent_messages() == [("9000000001", TEXT)]


def test_nothing_is_queued_without_a_gateway(case, run_job, settings):
    settings.SMS_SENDER = ""
    ClientFactory(case=case)

    run_job()

    assert not case.messages.exists()


@pytest.mark.parametrize("earlier_fields", [{"auto": False}, {"auto": True, "due_date": date(2026, 11, 23)}])
def test_manual_or_earlier_message_does_not_suppress_the_sms(case, run_job, list_sent_messages, earlier_fields):
    MessageLogFactory(case=case, **earlier_fields)

    run_job()

    assert len(list_sent_messages()) == 1


def test_failed_sms_is_not_sent_again(case, run_job, anonymous_client):
    ClientFactory(case=case)
    anonymous_client.put("/dev/gateways/sms", {"isFailing": True})
    run_job()
    anonymous_client.put("/dev/gateways/sms", {"isFailing": False})

    run_job("2027-01-10T18:05+05:30")

    assert list(case.messages.values_list("status", flat=True)) == ["failed"]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("is_failing", "expected_titles"), [(True, ["Automated SMS failed in 2 cases"]), (False, [])])
def test_failures_of_one_evening_give_one_push(
    case, run_job, anonymous_client, sent_pushes, is_failing, expected_titles
):
    ClientFactory(case=case)
    ClientFactory(case=case, mobile="9000000002")
    ClientFactory(case=CaseFactory(owner=case.owner, next_hearing=case.next_hearing))
    anonymous_client.put("/dev/gateways/sms", {"isFailing": is_failing})

    run_job()
    run_job("2027-01-10T18:05+05:30")

    assert get_titles(sent_pushes) == expected_titles


@pytest.mark.django_db(transaction=True)
def test_later_success_does_not_repeat_the_failure_push(case, run_job, anonymous_client, sent_pushes):
    ClientFactory(case=case)
    anonymous_client.put("/dev/gateways/sms", {"isFailing": True})
    run_job()
    ClientFactory(case=case, mobile="9000000002")
    anonymous_client.put("/dev/gateways/sms", {"isFailing": False})

    run_job("2027-01-10T18:05+05:30")

    assert get_titles(sent_pushes) == ["Automated SMS failed in 1 case"]


@pytest.mark.django_db(transaction=True)
def test_failure_push_omits_a_case_whose_date_changed(case, queued_message, sent_pushes):
    AdjournmentFactory(case=case, next_date=date(2027, 2, 1), replaced_court_date=date(2027, 1, 11))

    deliver_message(queued_message.id)

    assert sent_pushes == []


def test_push_of_an_expired_message_opens_its_case(queued_message, run_recovery, sent_pushes, time_machine):
    time_machine.shift(timedelta(hours=1))

    run_recovery()

    assert [message.case_id for _, message in sent_pushes] == [queued_message.case_id]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_once(case, list_sent_messages):
    ClientFactory(case=case)

    call_concurrently(send_auto_sms, thread_count=4)

    assert list_sent_messages() == [("9000000001", TEXT)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_deliveries_send_once(queued_message, list_sent_messages):
    call_concurrently(lambda: deliver_message(queued_message.id), thread_count=4)

    assert list_sent_messages() == [("9000000001", TEXT)]


def test_recovery_sends_a_message_whose_task_was_lost(queued_message, run_recovery, list_sent_messages):
    run_recovery()

    assert list_sent_messages() == [("9000000001", TEXT)]


def test_recovery_does_not_resend_a_claimed_message(queued_message, run_recovery, list_sent_messages):
    MessageLog.objects.update(is_claimed=True)

    run_recovery()

    assert list_sent_messages() == []


def test_recovery_fails_an_expired_message(queued_message, run_recovery, list_sent_messages, time_machine):
    time_machine.shift(timedelta(hours=1))

    run_recovery()

    assert MessageLog.objects.get().status == "failed"
    assert list_sent_messages() == []


def test_message_whose_date_changed_since_fails(case, queued_message, list_sent_messages):
    AdjournmentFactory(case=case, next_date=date(2027, 2, 1), replaced_court_date=date(2027, 1, 11))

    deliver_message(queued_message.id)

    assert MessageLog.objects.get().status == "failed"
    assert list_sent_messages() == []


def test_message_to_a_client_deleted_since_fails(queued_message, list_sent_messages):
    delete_client(queued_message.case_id, queued_message.client_id, timezone.now())

    deliver_message(queued_message.id)

    assert MessageLog.objects.get().status == "failed"
    assert list_sent_messages() == []


def test_message_of_a_case_deleted_since_is_not_sent(queued_message, list_sent_messages):
    delete_case(queued_message.case_id, timezone.now())

    deliver_message(queued_message.id)

    assert list_sent_messages() == []
