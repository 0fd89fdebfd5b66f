"""The decrypted payload of each endpoint. A builder's parameters have the names and the order of the real call's."""

import base64
from collections.abc import Callable
from typing import Any

from courts.errors import CaseNotFoundError, SourceUnavailableError
from courts.open_api import endpoints
from courts.open_api.payloads import list_objects
from dev.ecourts.builder import build_collection
from dev.ecourts.cause_lists import build_cause_list_payload
from dev.ecourts.directory import COURT_PREFIXES, ESTABLISHMENTS, get_court_name, get_establishment, get_judge_name
from dev.ecourts.models import FakeCourtRecord
from dev.ecourts.order_pdf import build_order_pdf

STATUS_KEYS = (
    "cino",
    "type_name",
    "fil_no",
    "fil_year",
    "reg_no",
    "reg_year",
    "date_of_filing",
    "date_of_decision",
    "date_last_list",
    "date_next_list",
    "pend_disp",
    "desgname",
    "court_no",
    "purpose_name",
    "pet_name",
    "res_name",
)


def _find_stored_records(cnrs: list[str]) -> list[FakeCourtRecord]:
    """Return the records of `cnrs` that have no failure. A batch fails only when none of its CNRs succeeds."""
    stored_records = list(FakeCourtRecord.objects.filter(cnr__in=cnrs))
    if available_records := [stored for stored in stored_records if stored.record and not stored.failure]:
        return available_records
    if any(stored.failure == FakeCourtRecord.Failure.UNAVAILABLE for stored in stored_records):
        raise SourceUnavailableError(f"failure is set for cnrs={cnrs}")
    raise CaseNotFoundError(f"no record for cnrs={cnrs}")


def build_record_payload(cino: str) -> object:
    return _find_stored_records([cino])[0].record


def build_status_payload(cino: str) -> object:
    records = [stored.record for stored in _find_stored_records(cino.split(","))]
    return build_collection("cases", [{key: record.get(key) for key in STATUS_KEYS} for record in records])


def build_business_payload(cino: str, business_date: str) -> object:
    business = _find_stored_records([cino])[0].business
    return {"business_date": business_date, "business": business.get(business_date, ""), "short_order_det": None}


def build_order_payload(cino: str, order_no: str, order_date: str) -> object:
    record = _find_stored_records([cino])[0].record
    for order in [*list_objects(record.get("interimorder")), *list_objects(record.get("finalorder"))]:
        if (str(order.get("order_no")), order.get("order_date")) == (order_no, order_date):
            return base64.b64encode(build_order_pdf(record, order)).decode()
    raise CaseNotFoundError(f"no order with order_no={order_no} and order_date={order_date}")


def build_states_payload() -> object:
    names = {item.district.state_code: item.district.state_name for item in ESTABLISHMENTS.values()}
    rows = [{"state_code": code, "state_name": name} for code, name in names.items()]
    return {"state": build_collection("state", rows)}


def build_districts_payload(state_code: str) -> object:
    districts = dict.fromkeys(establishment.district for establishment in ESTABLISHMENTS.values())
    rows = [
        {"dist_code": district.code, "dist_name": district.name}
        for district in districts
        if str(district.state_code) == state_code
    ]
    return {"district": build_collection("district", rows)}


def build_court_complexes_payload(state_code: str, dist_code: str) -> object:
    complexes: dict[str, dict[str, Any]] = {}
    for code, establishment in ESTABLISHMENTS.items():
        if (str(establishment.district.state_code), str(establishment.district.code)) == (state_code, dist_code):
            row = complexes.setdefault(establishment.complex_name, {"court_complex_name": establishment.complex_name})
            row[f"establishment{len(row)}"] = {"est_code": code, "court_est_name": establishment.name}
    if not complexes:
        raise CaseNotFoundError(f"no district with state_code={state_code} and dist_code={dist_code}")
    return build_collection("complex", complexes.values())


def build_courts_payload(est_code: str) -> object:
    establishment = get_establishment(est_code)
    rows = [
        {
            "court_no": number,
            "desgname": get_court_name(establishment, number),
            "judge_name": get_judge_name(est_code, number),
        }
        for number in COURT_PREFIXES
    ]
    return {"court": build_collection("court", rows)}


PAYLOAD_BUILDERS: dict[endpoints.Endpoint, Callable[..., object]] = {
    endpoints.RECORD: build_record_payload,
    endpoints.STATUS: build_status_payload,
    endpoints.BUSINESS: build_business_payload,
    endpoints.ORDER: build_order_payload,
    endpoints.STATES: build_states_payload,
    endpoints.DISTRICTS: build_districts_payload,
    endpoints.COURT_COMPLEXES: build_court_complexes_payload,
    endpoints.COURTS: build_courts_payload,
    endpoints.CAUSE_LIST: build_cause_list_payload,
}
