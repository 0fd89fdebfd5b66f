"""Parsers of the decrypted payloads that describe a case."""

import base64
import dataclasses
import logging

from courts.cleaning import (
    MASKED_PARTY,
    clean_advocates,
    clean_case_type,
    clean_multiline_text,
    clean_party,
    clean_text,
    format_act,
    format_fir,
    select_case_number,
)
from courts.cnr import parse_cnr
from courts.dates import is_date_not_given, parse_date
from courts.errors import OrderNotUploadedError, ParseError
from courts.normalization import normalize_record
from courts.open_api.payloads import JsonObject, list_items, list_objects, require_object
from courts.orders import build_orders, extract_pdf
from courts.records import CaseStatus, CourtHearing, CourtOrder, CourtRecord, OrderKind

logger = logging.getLogger(__name__)

CASE_STATUSES: dict[str, CaseStatus] = {"P": "pending", "D": "disposed"}


def parse_record(payload: object) -> CourtRecord:
    fields = require_object(payload, "record")
    petitioner, *additional_petitioners = _parse_parties(fields, "pet")
    respondent, *additional_respondents = _parse_parties(fields, "res")
    record = dataclasses.replace(
        _parse_header(fields),
        establishment=clean_text(fields.get("establishment_name") or fields.get("court_est_name")),
        state=clean_text(fields.get("state_name")),
        district=clean_text(fields.get("dist_name")),
        petitioner=petitioner,
        respondent=respondent,
        additional_petitioners=tuple(filter(None, additional_petitioners)),
        additional_respondents=tuple(filter(None, additional_respondents)),
        advocates=clean_advocates([*_list_advocates(fields, "pet"), *_list_advocates(fields, "res")]),
        acts=tuple(format_act(act.get("actname"), act.get("section")) for act in list_objects(fields.get("acts"))),
        fir=format_fir(fields.get("fir_no"), fields.get("fir_year"), fields.get("police_station")),
        hearings=_parse_hearings(fields.get("historyofcasehearing")),
        orders=(
            *_parse_orders("interim", fields.get("interimorder")),
            *_parse_orders("final", fields.get("finalorder")),
        ),
        is_header_only=False,
    )
    return normalize_record(record)


def parse_statuses(payload: object) -> dict[str, CourtRecord]:
    """Return header-only records by CNR. They omit the parties, since this payload does not say which are masked."""
    records = {}
    for fields in list_objects(payload):
        try:
            record = normalize_record(_parse_header(fields))
        except ParseError as error:
            logger.warning("Skipped a status row: %s", error)
        else:
            records[record.cnr] = record
    if not records:
        raise ParseError("status payload has no valid row")
    return records


def parse_business(payload: object) -> str:
    fields = require_object(payload, "business payload")
    if "business" not in fields:
        raise ParseError("business payload has no business key")
    return clean_multiline_text(fields["business"]) or clean_multiline_text(fields.get("short_order_det"))


def parse_order_pdf(payload: object) -> bytes:
    if not payload:
        raise OrderNotUploadedError("order payload is empty")
    try:
        content = base64.b64decode(str(payload))
    except ValueError as error:
        raise ParseError("order payload is not Base64") from error
    return extract_pdf(content)


def _parse_header(fields: JsonObject) -> CourtRecord:
    cnr = parse_cnr(clean_text(fields.get("cino")))
    if not cnr:
        raise ParseError("record has no valid cino")
    status = CASE_STATUSES.get(clean_text(fields.get("pend_disp")).upper())
    if not status:
        raise ParseError(f"pend_disp of cnr={cnr} is neither P nor D")
    case_number, year = select_case_number(
        (fields.get("reg_no"), fields.get("reg_year")), (fields.get("fil_no"), fields.get("fil_year"))
    )
    return CourtRecord(
        cnr=cnr,
        status=status,
        case_type=clean_case_type(fields.get("type_name")),
        case_number=case_number,
        year=year,
        court=clean_text(fields.get("desgname")),
        stage=clean_text(fields.get("purpose_name")),
        disposal=clean_text(fields.get("disp_name")),
        filing_date=parse_date(fields.get("date_of_filing")),
        decision_date=parse_date(fields.get("date_of_decision")),
        last_hearing_date=parse_date(fields.get("date_last_list")),
        next_hearing=parse_date(fields.get("date_next_list")),
        is_next_hearing_not_given=is_date_not_given(fields.get("date_next_list")),
        is_header_only=True,
    )


def _parse_parties(fields: JsonObject, side: str) -> list[str]:
    names = [fields.get(f"{side}_name"), *list_items(fields.get(f"{side}_extra_party"))]
    is_masked = "Y" in (fields.get(f"hide_{side}_name"), fields.get("hide_partyname_est"))
    return [MASKED_PARTY if is_masked else clean_party(name) for name in names]


def _list_advocates(fields: JsonObject, side: str) -> list[object]:
    return [fields.get(f"{side}_adv"), *list_items(fields.get(f"{side}_extra_adv"))]


def _parse_hearings(collection: object) -> tuple[CourtHearing, ...]:
    # The first row has no business_date: it is the first listing, not a hearing.
    return tuple(
        CourtHearing(
            date=date,
            judge=clean_text(row.get("desgname")),
            purpose=clean_text(row.get("purpose_of_listing")),
            next_date=parse_date(row.get("hearing_date")),
        )
        for row in list_objects(collection)
        if (date := parse_date(row.get("business_date")))
    )


def _parse_orders(kind: OrderKind, collection: object) -> list[CourtOrder]:
    rows = [(row.get("order_no"), row.get("order_date"), row.get("order_details")) for row in list_objects(collection)]
    return build_orders(kind, rows)
