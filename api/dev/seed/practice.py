"""Two invented advocates in Mysuru, with their cases."""

import csv
import uuid
from dataclasses import replace
from datetime import timedelta
from pathlib import Path

from django.db import transaction

from accounts.models import User
from cases.access import grant_access
from cases.editable_records import save_adjournment
from cases.lifecycle import create_case
from cases.merge import RecordOrigin, merge_court_record
from cases.models import Adjournment, Case, Client
from cases.notes import NoteEdit, save_note
from cases.writes import insert_cases, write_case
from config.timestamps import get_server_time
from courts.records import CourtRecord
from dev.seed.attachments import seed_attachments
from dev.seed.court_records import get_court_day, is_for_respondent, publish_court_record
from dev.seed.sharing import seed_sharing
from sharing.models import Share

CASES_PATH = Path(__file__).with_name("cases.csv")
FIRST_FILE_NUMBER = 1065
FIRST_MOBILE = 9000000001

CHANGED_DATE_CNR = "KAMS010009352023"
STALE_CNR = "KAMS030006112025"
MASKED_CNR = "KAMS040021072025"
HEARD_TODAY_CNR = "KAMS020001962025"
DATE_CONFLICT_CNR = "KAMS010004162025"
SHARED_CNRS = ["KAMS030008852025", "KAMS020064322024"]
NOTES_BY_CNR = {
    "KAMS020044812022": "Carry the original sale deed. Prepare PW1 on the 2019 payments.",
    "KAMS030120742024": "Accused must be present for charge. File the discharge application before that.",
    "KAMS010009352023": "Disability assessed at 35%. Keep the salary certificate and the calculation memo ready.",
    "KAMS030033482024": "ಪಹಣಿ ಮತ್ತು ವಂಶವೃಕ್ಷದ ಪ್ರತಿ ತರಲು ಹೇಳಬೇಕು.",
    "KAMS030008852025": "Meera to cover. Ask for summons through the police if it is returned again.",
}


@transaction.atomic
def seed_practice() -> None:
    """Create the sample data, unless the database already has it."""
    meera, _ = User.objects.get_or_create(email="meera.rao@example.com", defaults={"name": "Meera Rao"})
    arjun, _ = User.objects.get_or_create(email="arjun.nair@example.com", defaults={"name": "Arjun Nair"})
    if meera.case_accesses.exists():
        return
    with CASES_PATH.open(encoding="utf-8", newline="") as cases_file:
        rows = list(csv.DictReader(cases_file))
    owners = {"meera": meera, "arjun": arjun}
    case_ids = {}
    for index, row in enumerate(rows):
        record = publish_court_record(row, owners.get(row["owner"], meera).name)
        if row["owner"]:
            case_ids[record.cnr] = _add_case(owners[row["owner"]], row, record, index)
    _add_diary_states(case_ids)
    _add_manual_case(meera)
    seed_attachments()
    seed_sharing(meera)
    for cnr in SHARED_CNRS:
        with write_case(case_ids[cnr]) as case:
            case.shares.create(kind=Share.Kind.ADVOCATE, grantee_email=meera.email)
            grant_access(case, meera)


def _add_case(owner: User, row: dict[str, str], record: CourtRecord, index: int) -> uuid.UUID:
    case = Case(
        owner=owner,
        cnr=record.cnr,
        office_file_number=str(FIRST_FILE_NUMBER + index * 7),
        represented_party=row["represented_party"],
    )
    insert_cases(owner.id, [case])
    _add_client(case, record.respondent if is_for_respondent(row) else record.petitioner, index)
    if record.cnr == CHANGED_DATE_CNR:
        merge_court_record(case.id, replace(record, next_hearing=get_court_day(7)), RecordOrigin.COURT_SOURCE)
    merge_court_record(case.id, record, RecordOrigin.COURT_SOURCE)
    if text := NOTES_BY_CNR.get(record.cnr):
        save_note(case.id, record.hearings[-1].date, NoteEdit(text=text, updated_at=get_server_time()))
    return case.id


def _add_client(case: Case, party_name: str, index: int) -> None:
    Client.objects.create(
        case=case,
        name="Anita Prasad" if case.cnr == MASKED_CNR else party_name,
        mobile=str(FIRST_MOBILE + index),
        email=f"client{case.office_file_number}@example.com" if index % 2 else None,
        bot_opt_in=index % 4 == 0,
        updated_at=get_server_time(),
    )


def _add_diary_states(case_ids: dict[str, uuid.UUID]) -> None:
    with write_case(case_ids[STALE_CNR]) as case:
        case.last_synced_at = get_server_time() - timedelta(days=3)
    with write_case(case_ids[MASKED_CNR]) as case:
        case.label = "Anita’s maintenance matter"
        case.remarks = "Call only after 6 pm. Interim maintenance is two months in arrears."
    _add_adjournment(case_ids[MASKED_CNR], Adjournment.Kind.HEARD, "Mediation", day_offset=-2, next_day_offset=5)
    _add_adjournment(case_ids[HEARD_TODAY_CNR], Adjournment.Kind.HEARD, "Arguments", day_offset=0, next_day_offset=23)
    _add_adjournment(case_ids[DATE_CONFLICT_CNR], Adjournment.Kind.MOVED, "Arguments", day_offset=-1, next_day_offset=9)


def _add_manual_case(owner: User) -> None:
    case_id, _ = create_case(
        owner,
        uuid.uuid4(),
        case_type="R.R.T.",
        case_number="57",
        year=2025,
        court="Assistant Commissioner, Mysuru",
        petitioner="Channabasappa",
        respondent="Tahsildar, Mysuru Taluk",
    )
    _add_adjournment(case_id, Adjournment.Kind.MOVED, "Objections", day_offset=0, next_day_offset=10)


def _add_adjournment(case_id: uuid.UUID, kind: str, purpose: str, *, day_offset: int, next_day_offset: int) -> None:
    save_adjournment(
        case_id,
        get_court_day(day_offset),
        next_date=get_court_day(next_day_offset),
        kind=kind,
        purpose=purpose,
        updated_at=get_server_time(),
    )
