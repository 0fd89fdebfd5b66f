"""Turns a row of cases.csv into a court record with a history that ends near today.

`day_offset` is the number of days from today to the next date, or to the decision when `stage` names a disposal.
"""

import random
from dataclasses import replace
from datetime import date, timedelta
from typing import Any

from config.dates import get_today
from courts.cleaning import MASKED_PARTY
from courts.open_api.case_parsers import parse_record
from courts.records import CourtRecord
from dev.ecourts.builder import build_collection, build_open_api_record
from dev.ecourts.store import store_record

SUNDAY = 6
DISPOSALS = {"Acquitted", "Convicted", "Decreed", "Dismissed", "Settled in Lok Adalat"}
CRIMINAL_CASE_TYPES = {"C.C.", "S.C.", "P.C.R.", "Crl.A.", "Crl.Misc.", "Crl.R.P."}
CIVIL_TRIAL = ["Summons", "Written statement", "Issues", "Evidence", "Arguments", "Judgment"]
CRIMINAL_TRIAL = ["Summons", "Charge", "Evidence", "Arguments", "Judgment"]
STAGES_BY_CASE_TYPE = {"O.S.": CIVIL_TRIAL, "M.V.C.": CIVIL_TRIAL, "C.C.": CRIMINAL_TRIAL, "S.C.": CRIMINAL_TRIAL}
OPPOSING_ADVOCATES = ["K. S. Bhat", "H. N. Venkatesh", "Farah Siddiqui", "P. D. Medappa", "C. M. Jagadeesh"]

# The business of the hearing at which a case enters each stage.
BUSINESS_BY_NEXT_STAGE = {
    "Summons": "Case registered. Process fee paid. Issue summons.",
    "Notice": "Perused the records. Issue notice to the other side if process fee is paid.",
    "Written statement": "Summons served. Vakalath filed. Time sought for written statement.",
    "Issues": "Written statement and objections to I.A. 1 filed. Copy served. For issues.",
    "Charge": "Accused present and enlarged on bail. Copies furnished. For hearing before charge.",
    "Evidence": "List of witnesses and documents filed. For evidence.",
    "Arguments": "Both counsel present. No further evidence on either side. For arguments.",
    "Judgment": "Heard both sides. Memo with citations filed. For judgment.",
    "Objections": "Vakalath filed. Time sought for objections to I.A. 2.",
    "Mediation": "Both parties present. Referred to the Mediation Centre.",
    "Steps": "Notice returned unserved as door locked. For fresh steps.",
    "Sworn statement": "Complainant present. Cognizance taken. For sworn statement.",
}
EVIDENCE_BUSINESS = "PW1 present and examined in chief. Ex. P1 to P9 marked. For cross of PW1."
ADJOURNMENT_BUSINESS = [
    "Presiding officer on leave.",
    "Counsel prays for time. Granted as a last chance.",
    "Both counsel present. Adjourned at their request.",
    "No representation. Adjourned on cost of Rs. 200.",
]
ACTS_BY_CASE_TYPE = {
    "C.C.": ("Negotiable Instruments Act", "138"),
    "EX": ("Code of Civil Procedure", "Order 21 Rule 11"),
    "M.C.": ("Hindu Marriage Act", "13"),
    "M.V.C.": ("Motor Vehicles Act", "166"),
    "O.S.": ("Code of Civil Procedure", "Order 7 Rule 1"),
    "R.A.": ("Code of Civil Procedure", "96"),
}
PROSECUTION_ACT = ("Indian Penal Code", "323,504,506")


def get_court_day(day_offset: int) -> date:
    """Return the day at `day_offset` from today. Sundays are skipped, but today and tomorrow always have cases."""
    day = get_today() + timedelta(days=day_offset)
    if day.weekday() == SUNDAY and day_offset not in (0, 1):
        return day + timedelta(days=1 if day_offset > 0 else -1)
    return day


def publish_court_record(row: dict[str, str], advocate_name: str) -> CourtRecord:
    """Store the row's record in the fake gateway, and return it with its business."""
    generator = random.Random(row["cnr"])
    purposes = _list_purposes(row)
    day_offsets = [int(row["day_offset"])]
    for _ in purposes:
        day_offsets.insert(0, min(day_offsets[0], 0) - generator.randint(18, 45))
    *hearing_dates, final_date = listed_dates = [get_court_day(day_offset) for day_offset in day_offsets]
    business = {
        hearing_date: f"{_choose_business(purposes, index, generator)} Call on {listed_dates[index + 1]:%d.%m.%Y}."
        for index, hearing_date in enumerate(hearing_dates)
    }
    fields = _build_header_fields(row, advocate_name, generator)
    if row["stage"] in DISPOSALS:
        business[final_date] = f"Order pronounced in open court. {row['stage']}."
        fields.update(decision_date=final_date, disp_name=row["stage"])
    else:
        fields.update(next_hearing=final_date)
    payload = build_open_api_record(
        row["cnr"], hearing_dates=list(business), purposes=purposes, interim_order_dates=hearing_dates[4::4], **fields
    )
    store_record(payload, business)
    record = parse_record(payload)
    hearings = tuple(replace(hearing, business=business[hearing.date]) for hearing in record.hearings)
    return replace(record, hearings=hearings)


def _list_purposes(row: dict[str, str]) -> list[str]:
    """Return two hearings' purposes for each stage up to the row's."""
    stages = STAGES_BY_CASE_TYPE.get(row["case_type"], ["Notice", "Arguments"])
    if row["stage"] in stages:
        stages = stages[: stages.index(row["stage"]) + 1]
    elif row["stage"] not in DISPOSALS:
        stages = [stages[0], row["stage"]]
    return [stage for stage in stages for _ in range(2)]


def _choose_business(purposes: list[str], index: int, generator: random.Random) -> str:
    purpose = purposes[index]
    if index == purposes.index(purpose):
        return BUSINESS_BY_NEXT_STAGE[purpose]
    return EVIDENCE_BUSINESS if purpose == "Evidence" else generator.choice(ADJOURNMENT_BUSINESS)


def _build_header_fields(row: dict[str, str], advocate_name: str, generator: random.Random) -> dict[str, Any]:
    respondent, *other_respondents = row["respondents"].split(";")
    is_prosecution = row["petitioner"] == "State"
    advocates = [advocate_name, "Public Prosecutor" if is_prosecution else generator.choice(OPPOSING_ADVOCATES)]
    if is_for_respondent(row):
        advocates.reverse()
    mask_flag = "Y" if row["petitioner"] == MASKED_PARTY else "N"
    fields: dict[str, Any] = {
        "type_name": row["case_type"],
        "reg_no": row["number"],
        "est_code": f"KAMS{row['cnr'][4:6]}",
        "court_no": int(row["court_number"]),
        "ci_cri": "3" if row["case_type"] in CRIMINAL_CASE_TYPES else "2",
        "date_of_filing": date(int(row["cnr"][12:]), generator.randint(1, 6), generator.randint(2, 25)).isoformat(),
        "pet_name": row["petitioner"],
        "res_name": respondent,
        "res_extra_party": build_collection("party_no", other_respondents),
        "hide_pet_name": mask_flag,
        "hide_res_name": mask_flag,
        "pet_adv": advocates[0],
        "res_adv": advocates[1],
    }
    if act := PROSECUTION_ACT if is_prosecution else ACTS_BY_CASE_TYPE.get(row["case_type"]):
        fields["acts"] = build_collection("act", [{"actname": act[0], "section": act[1]}])
    if is_prosecution:
        fields.update(fir_no=generator.randint(20, 300), fir_year=row["cnr"][12:], police_station="Lakshmipuram PS")
    return fields


def is_for_respondent(row: dict[str, str]) -> bool:
    return row["represented_party"] in ("Accused", "Defendant", "Respondent")
