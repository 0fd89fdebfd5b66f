"""The JSON responses of the synthetic portal, built from the fake gateway's records."""

from collections.abc import Callable

from django.http import HttpRequest
from django.template.loader import render_to_string

from config.dates import get_today
from courts.cleaning import MASKED_PARTY
from courts.dates import parse_date
from courts.open_api.case_parsers import parse_record
from courts.records import CourtOrder
from dev.ecourts.cause_lists import CRIMINAL_KIND_CODE, build_cause_list_payload
from dev.ecourts.directory import ESTABLISHMENTS
from dev.ecourts.models import FakeCourtRecord
from dev.portal.captcha import has_valid_captcha

OPEN_CNR_SESSION_KEY = "portal_cnr"


class PortalAlertError(Exception):
    """The page shows the message in its error dialog."""


def get_open_case(request: HttpRequest) -> FakeCourtRecord:
    stored = _find_case(request.session.get(OPEN_CNR_SESSION_KEY, ""))
    if stored is None:
        raise PortalAlertError("Session timeout")
    return stored


def get_order(stored: FakeCourtRecord, source_ref: str) -> CourtOrder:
    """An order is uploaded on the day after its date."""
    for order in parse_record(stored.record).orders:
        if order.source_ref == source_ref and order.date < get_today():
            return order
    raise PortalAlertError("Order not uploaded by concerned court")


def _find_case(cnr: str) -> FakeCourtRecord | None:
    # The "unavailable" failure is an outage of the gateway only, during which the app offers the portal.
    return FakeCourtRecord.objects.exclude(record={}).exclude(failure="not_found").filter(cnr=cnr).first()


def _check_captcha(request: HttpRequest) -> None:
    if not has_valid_captcha(request):
        raise PortalAlertError("Invalid Captcha")


def _search_by_cnr(request: HttpRequest) -> dict[str, str]:
    _check_captcha(request)
    stored = _find_case(request.POST.get("cino", ""))
    if stored is None:
        return {"casetype_list": "<p>This Case Code does not exists</p>"}
    request.session[OPEN_CNR_SESSION_KEY] = stored.cnr
    record = parse_record(stored.record)
    context = {
        "record": record,
        "open_api_record": stored.record,
        "has_links": record.petitioner != MASKED_PARTY,
        "orders_by_heading": {
            "Interim Orders": [order for order in record.orders if order.kind == "interim"],
            "Final Orders / Judgements": [order for order in record.orders if order.kind == "final"],
        },
    }
    return {"casetype_list": render_to_string("portal/case.html", context)}


def _show_business(request: HttpRequest) -> dict[str, str]:
    stored = get_open_case(request)
    record = parse_record(stored.record)
    date = parse_date(request.POST.get("businessDate"))
    for hearing in record.hearings:
        if hearing.date == date:
            context = {"record": record, "hearing": hearing, "business": stored.business.get(str(date), "")}
            return {"data_list": render_to_string("portal/business.html", context)}
    raise PortalAlertError("Invalid Request")


def _locate_order(request: HttpRequest) -> dict[str, str]:
    order = get_order(get_open_case(request), request.POST.get("filename", ""))
    return {"order": f"reports/{order.source_ref}.pdf"}


def _show_cause_list(request: HttpRequest) -> dict[str, str]:
    _check_captcha(request)
    establishment_code, kind_code = request.POST.get("est_code", ""), request.POST.get("cicri", "")
    date = parse_date(request.POST.get("causelist_date"))
    if establishment_code not in ESTABLISHMENTS or date is None:
        raise PortalAlertError("Invalid Request")
    court_number = request.POST.get("court_no", "")
    context = {
        "cause_list": build_cause_list_payload(establishment_code, court_number, str(date), kind_code),
        "establishment": ESTABLISHMENTS[establishment_code],
        "kind": "Criminal" if kind_code == CRIMINAL_KIND_CODE else "Civil",
        "date": date,
    }
    return {"case_data": render_to_string("portal/cause_list.html", context)}


ACTIONS: dict[str, Callable[[HttpRequest], dict[str, str]]] = {
    "cnr_status/searchByCNR/": _search_by_cnr,
    "home/viewBusiness": _show_business,
    "home/display_pdf": _locate_order,
    "cause_list/submitCauseList": _show_cause_list,
}
