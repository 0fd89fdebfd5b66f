import datetime
import random
from typing import Any

from courts.open_api.case_parsers import parse_record
from dev.ecourts.builder import build_collection, build_open_api_record
from dev.ecourts.directory import get_court_name, get_establishment
from dev.ecourts.models import FakeCourtRecord

GENERATED_ROW_COUNT = 12
SUNDAY = 7
CRIMINAL_KIND_CODE = "3"
PARTY_NAMES = (
    "Basavaraju M",
    "Chandrakala",
    "Devaraja Urs",
    "Fathima Begum",
    "Girish Kumar H S",
    "Hemavathi",
    "Jayamma",
    "Kaveri Agro Traders",
    "Mahadevaswamy",
    "Nagarathna",
    "Puttaswamy Gowda",
    "Syed Rafiq",
)
ADVOCATE_NAMES = ("B S Prakash", "H N Vinutha", "K R Shivanna", "M Asha Rani", "T Nazeer Ahmed")
PURPOSES = ("Appearance", "Arguments", "Evidence", "Hearing", "Orders")


def build_cause_list_payload(est_code: str, court_no: str, causelist_date: str, ci_cri: str) -> object:
    """List the stored records that the court hears on that date, among generated ones on every day but Sunday."""
    court_name = get_court_name(get_establishment(est_code), court_no)
    records = [
        stored.record
        for stored in FakeCourtRecord.objects.filter(record__est_code=est_code).order_by("cnr")
        if _is_listed(stored.record, court_no, causelist_date, ci_cri)
    ]
    date = datetime.date.fromisoformat(causelist_date)
    if date.isoweekday() != SUNDAY:
        generator = random.Random(f"{est_code}|{court_no}|{date}|{ci_cri}")
        records += [_generate_record(generator, est_code, ci_cri) for _ in range(GENERATED_ROW_COUNT)]
    records.sort(key=lambda record: record.get("purpose_name") or "")
    rows = [_build_row(record, number) for number, record in enumerate(records, start=1)]
    return {"desgname": court_name, "cases": build_collection("case", rows)}


def _is_listed(record: dict[str, Any], court_number: str, iso_date: str, kind_code: str) -> bool:
    if (str(record.get("court_no")), str(record.get("ci_cri"))) != (court_number, kind_code):
        return False
    case = parse_record(record)
    return iso_date in {str(case.next_hearing), *(str(hearing.date) for hearing in case.hearings)}


def _generate_record(generator: random.Random, establishment_code: str, kind_code: str) -> dict[str, Any]:
    is_criminal = kind_code == CRIMINAL_KIND_CODE
    petitioner, respondent = generator.sample(PARTY_NAMES, 2)
    petitioner_advocate, respondent_advocate = generator.sample(ADVOCATE_NAMES, 2)
    return build_open_api_record(
        f"{establishment_code}{generator.randint(5000, 9999):06}{generator.randint(2018, 2025)}",
        type_name="C.C." if is_criminal else "O.S.",
        pet_name="State" if is_criminal else petitioner,
        res_name=respondent,
        pet_adv="APP" if is_criminal else petitioner_advocate,
        res_adv=respondent_advocate,
        purpose_name=generator.choice(PURPOSES),
    )


def _build_row(record: dict[str, Any], item_number: int) -> dict[str, Any]:
    case = parse_record(record)
    return {
        "sr_no": item_number,
        "cino": case.cnr,
        "case_number": f"{case.case_type}/{case.case_number}/{case.year}",
        "cause_title": f"{case.petitioner} Vs {case.respondent}",
        "main_advocate_names": f"{record.get('pet_adv') or ''} Vs {record.get('res_adv') or ''}",
        "purpose_name": case.stage,
    }
