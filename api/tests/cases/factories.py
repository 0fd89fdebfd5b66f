from datetime import date

import factory

from cases.access import grant_access
from cases.models import Adjournment, Case, Client, Hearing, HearingNote, Judgment
from cases.writes import insert_cases, write_case
from config.timestamps import get_server_time
from tests.accounts.factories import UserFactory


class CaseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Case

    owner = factory.SubFactory(UserFactory)
    cnr = factory.Sequence(lambda index: f"KAMS02{index + 500000}2022")
    case_type = "O.S."
    case_number = "448"
    year = 2022
    court = "II Addl. Senior Civil Judge"
    petitioner = "Kavitha Shetty"
    respondent = "Prakash Builders"
    last_synced_at = factory.LazyAttribute(lambda case: get_server_time() if case.cnr else None)
    is_court_confirmed = factory.LazyAttribute(lambda case: case.last_synced_at is not None)
    status_checked_at = factory.SelfAttribute("last_synced_at")
    record_due_at = factory.LazyAttribute(lambda case: None if case.is_court_confirmed else get_server_time())

    @classmethod
    def _create(cls, model_class, **fields):
        case = model_class(**fields)
        insert_cases(case.owner_id, [case])
        return case


class CaseRecordFactory(factory.django.DjangoModelFactory):
    """Creates the record inside `write_case`, which updates the effective dates and revisions."""

    class Meta:
        abstract = True

    case = factory.SubFactory(CaseFactory)

    @classmethod
    def _create(cls, model_class, **fields):
        with write_case(fields["case"].id):
            return super()._create(model_class, **fields)


class HearingFactory(CaseRecordFactory):
    class Meta:
        model = Hearing

    date = date(2025, 1, 6)
    judge = "II Addl. Senior Civil Judge"
    purpose = "Evidence"


class JudgmentFactory(CaseRecordFactory):
    class Meta:
        model = Judgment

    kind = "interim"
    date = date(2025, 1, 6)
    title = "Order"
    source_ref = factory.LazyAttribute(lambda judgment: f"{judgment.kind}:{judgment.date}:1")


class HearingNoteFactory(CaseRecordFactory):
    class Meta:
        model = HearingNote

    hearing_date = date(2025, 1, 6)
    text = "Carry the sale deed."
    updated_at = factory.LazyFunction(get_server_time)


class AdjournmentFactory(CaseRecordFactory):
    class Meta:
        model = Adjournment

    hearing_date = date(2025, 1, 6)
    next_date = date(2025, 2, 10)
    kind = "heard"
    updated_at = factory.LazyFunction(get_server_time)


class ClientFactory(CaseRecordFactory):
    class Meta:
        model = Client

    name = "Kavitha Shetty"
    mobile = "9000000001"
    updated_at = factory.LazyFunction(get_server_time)


def add_fellow_advocate(case, user=None):
    """Give `user`, or a new user, read access to `case`, and return that user."""
    user = user or UserFactory(name="Arjun Nair")
    with write_case(case.id) as locked_case:
        locked_case.shares.create(kind="advocate", grantee_email=user.email)
        grant_access(locked_case, user)
    return user
