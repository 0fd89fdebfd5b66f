"""Parsers of the decrypted payloads that describe courts and their cause lists."""

import datetime

from courts.cleaning import clean_advocates, clean_number, clean_text, split_sides
from courts.cnr import parse_cnr
from courts.errors import ParseError
from courts.open_api.payloads import JsonObject, list_objects, require_object
from courts.records import CauseList, CauseListRow, Court, CourtComplex, DirectoryEntry


def parse_states(payload: object) -> list[DirectoryEntry]:
    return _parse_entries(_list_rows(payload, "state"), "state_code", "state_name")


def parse_districts(payload: object) -> list[DirectoryEntry]:
    return _parse_entries(_list_rows(payload, "district"), "dist_code", "dist_name")


def parse_court_complexes(payload: object) -> list[CourtComplex]:
    return [
        CourtComplex(
            name=clean_text(row.get("court_complex_name")),
            establishments=tuple(_parse_entries(list_objects(row), "est_code", "court_est_name")),
        )
        for row in list_objects(require_object(payload, "court complex payload"))
    ]


def parse_courts(payload: object) -> list[Court]:
    return [
        Court(number=number, name=clean_text(row.get("desgname")), judge=clean_text(row.get("judge_name")))
        for row in _list_rows(payload, "court")
        if (number := clean_text(row.get("court_no")))
    ]


def parse_cause_list(payload: object, date: datetime.date) -> CauseList:
    fields = require_object(payload, "cause list payload")
    rows = [_parse_cause_list_row(row, ordinal) for ordinal, row in enumerate(_list_rows(fields, "cases"), start=1)]
    return CauseList(court=clean_text(fields.get("desgname")), date=date, rows=tuple(rows))


def _parse_cause_list_row(row: JsonObject, ordinal: int) -> CauseListRow:
    petitioner, respondent = split_sides(row.get("cause_title"))
    return CauseListRow(
        item_number=int(clean_number(row.get("sr_no")) or ordinal),
        case_number=clean_text(row.get("case_number")),
        cnr=parse_cnr(clean_text(row.get("cino"))),
        petitioner=petitioner,
        respondent=respondent,
        advocates=clean_advocates(split_sides(row.get("main_advocate_names"))),
        purpose=clean_text(row.get("purpose_name")),
    )


def _list_rows(payload: object, key: str) -> list[JsonObject]:
    fields = require_object(payload, f"{key} payload")
    if key not in fields:
        raise ParseError(f"payload has no key={key}")
    return list_objects(fields[key])


def _parse_entries(rows: list[JsonObject], code_key: str, name_key: str) -> list[DirectoryEntry]:
    return [
        DirectoryEntry(code=code, name=clean_text(row.get(name_key)))
        for row in rows
        if (code := clean_text(row.get(code_key)))
    ]
