"""Parser of myCases.txt, the official app's export: a JSON array of strings, each a JSON object."""

import json
import re
from typing import Any

from cases.models import MAX_TEXT_LENGTH
from courts.cleaning import (
    MASKED_PARTY,
    clean_case_type,
    clean_multiline_text,
    clean_party,
    clean_text,
    select_case_number,
)
from courts.cnr import parse_cnr
from courts.dates import is_date_not_given, parse_date
from courts.records import CourtRecord
from imports.errors import ImportFileError
from imports.rows import CaseRow, RejectedRow

CNR_KEY_PATTERN = re.compile(r'"cino\\*"\s*:')


def is_my_cases_text(text: str) -> bool:
    """Users rename the file, so only its content identifies it."""
    return CNR_KEY_PATTERN.search(text) is not None


def list_entries(content: bytes) -> list[object]:
    # Some versions of the app encode the whole array as one more JSON string.
    entries = _decode_json(_decode_json(content))
    if not isinstance(entries, list):
        detail = "This eCourts file is incomplete or damaged. Export it again from the eCourts app."
        raise ImportFileError(400, "file_damaged", detail)
    return entries


def parse_entry(entry: object, row_number: int) -> CaseRow | RejectedRow:
    decoded_entry = _decode_json(entry)
    if not isinstance(decoded_entry, dict):
        return RejectedRow(row=row_number, reason="This record is damaged.")
    # Some exports write null as text, which in `disp_name` would dispose of a pending case.
    fields = {key: value for key, value in decoded_entry.items() if value != "null"}
    cnr_text = clean_text(fields.get("cino"))
    cnr = parse_cnr(cnr_text)
    if cnr is None:
        reason = "A CNR has 16 letters and digits." if cnr_text else "This record has no CNR."
        return RejectedRow(row=row_number, value=cnr_text, reason=reason)
    note = clean_multiline_text(fields.get("note")) or clean_text(fields.get("note"))
    if len(note) > MAX_TEXT_LENGTH:
        return RejectedRow(row=row_number, value=cnr, reason=f"Its note is longer than {MAX_TEXT_LENGTH:,} characters.")
    record = _build_record(cnr, fields)
    is_blank = record == CourtRecord(cnr=cnr, is_header_only=True)
    return CaseRow(cnr=cnr, record=None if is_blank else record, note=note)


def _decode_json(value: object) -> object:
    """Parse text as JSON, giving None when it is invalid. Any other `value` is already decoded."""
    if not isinstance(value, str | bytes):
        return value
    try:
        # Notes and names can hold unescaped line breaks.
        return json.loads(value, strict=False)
    except (ValueError, RecursionError):
        return None


def _build_record(cnr: str, fields: dict[str, Any]) -> CourtRecord:
    case_number, year = select_case_number(
        (fields.get("reg_no"), fields.get("reg_year")), (fields.get("fil_no"), fields.get("fil_year"))
    )
    decision_date = parse_date(fields.get("date_of_decision"))
    disposal = clean_text(fields.get("disp_name"))
    is_disposed = bool(decision_date or disposal)
    return CourtRecord(
        cnr=cnr,
        status="disposed" if is_disposed else "pending",
        case_type=clean_case_type(fields.get("type_name")),
        case_number=case_number,
        year=year,
        court=clean_text(fields.get("court_no_desg_name")),
        establishment=clean_text(fields.get("establishment_name")),
        state=clean_text(fields.get("state_name")),
        district=clean_text(fields.get("district_name")),
        petitioner=_parse_party(fields.get("petparty_name")),
        respondent=_parse_party(fields.get("resparty_name")),
        stage=clean_text(fields.get("purpose_name")),
        disposal=disposal,
        decision_date=decision_date,
        last_hearing_date=parse_date(fields.get("date_last_list")),
        next_hearing=None if is_disposed else parse_date(fields.get("date_next_list")),
        is_next_hearing_not_given=is_date_not_given(fields.get("date_next_list")),
        is_header_only=True,
    )


def _parse_party(value: object) -> str:
    # Android wraps Base64 after 76 characters, so a long masked name has line breaks.
    is_masked = isinstance(value, str) and clean_party(value.replace("\n", "")) == MASKED_PARTY
    return MASKED_PARTY if is_masked else clean_party(value)
