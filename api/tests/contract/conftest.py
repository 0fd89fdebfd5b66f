from datetime import date

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from dev.ecourts.builder import build_open_api_record
from tests.cases.factories import (
    AdjournmentFactory,
    CaseFactory,
    ClientFactory,
    HearingFactory,
    HearingNoteFactory,
    JudgmentFactory,
)
from tests.courts.page_files import PENDING_CNR
from tests.files.factories import AttachmentFactory
from tests.files.transfers import PDF
from tests.messaging.factories import MessageLogFactory
from tests.sharing.factories import ClientLinkFactory

HEARING_DATE = date(2025, 3, 10)


@pytest.fixture
def court_case(user, fake_ecourts):
    record = build_open_api_record(PENDING_CNR, hearing_dates=[HEARING_DATE], interim_order_dates=[HEARING_DATE])
    fake_ecourts.store_record(record)
    return CaseFactory(
        owner=user,
        cnr=PENDING_CNR,
        label="Partition suit",
        office_file_number="MR/2022/17",
        represented_party="Second plaintiff",
        remarks="Fee is overdue",
    )


@pytest.fixture
def path_parameters(court_case):
    """Gives `court_case` one record of each type, and returns the value of every path parameter that identifies one."""
    HearingFactory(case=court_case, date=HEARING_DATE)
    HearingNoteFactory(case=court_case, hearing_date=HEARING_DATE, text="Carry the sale deed")
    AdjournmentFactory(
        case=court_case, hearing_date=HEARING_DATE, next_date=date(2025, 4, 22), purpose="Settlement talks"
    )
    client = ClientFactory(
        case=court_case,
        name="Geetha Murthy",
        mobile="9000000001",
        email="geetha@example.com",
        notes="Will accept 12 lakh",
    )
    MessageLogFactory(case=court_case, client=client)
    client_link = ClientLinkFactory(case=court_case, token="client-link-token")
    storage_key = default_storage.save("attachment-key", ContentFile(PDF))
    AttachmentFactory(case=court_case, name="Plaint.pdf", storage_key=storage_key)
    return {
        "case_id": str(court_case.id),
        "client_id": str(client.id),
        "hearing_date": HEARING_DATE.isoformat(),
        "judgment_id": str(JudgmentFactory(case=court_case, date=HEARING_DATE).id),
        "key": storage_key,
        "passkey_id": str(court_case.owner.passkeys.create(credential_id=b"1", public_key=b"1", sign_count=0).id),
        "share_id": str(client_link.id),
        "token": client_link.token,
    }
