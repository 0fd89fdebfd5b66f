"""The public page of a client link. Its template gets chosen values, never the case, which has private fields."""

from typing import Any

from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from cases.models import Case
from cases.presentation import (
    describe_missing_date,
    format_case_number,
    format_date,
    format_parties,
    get_confirmed_hearing_date,
    remove_honorific,
)
from config.dates import get_today

RESPONSE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow, noarchive",
}
RELATIVE_DAY_NAMES = {0: "Today", 1: "Tomorrow"}


@require_safe
@never_cache
def render_client_page(request: HttpRequest, token: str) -> HttpResponse:
    case = _find_linked_case(token)
    if case is None:
        return HttpResponse(render_to_string("sharing/link_unavailable.html"), status=404, headers=RESPONSE_HEADERS)
    return HttpResponse(render_to_string("sharing/case.html", _build_context(case)), headers=RESPONSE_HEADERS)


def _find_linked_case(token: str) -> Case | None:
    # PostgreSQL rejects a parameter that contains a NUL character.
    if not token.isprintable():
        return None
    cases = Case.objects.filter(shares__token=token, shares__revoked=False, owner__is_active=True)
    return cases.select_related("owner").first()


def _build_context(case: Case) -> dict[str, Any]:
    today = get_today()
    hearing_date = get_confirmed_hearing_date(case, today)
    return {
        "case_number": format_case_number(case),
        "parties": format_parties(case),
        "court": case.court or case.establishment,
        "is_disposed": case.is_disposed,
        "next_date": hearing_date and format_date(hearing_date),
        "relative_day": hearing_date and RELATIVE_DAY_NAMES.get((hearing_date - today).days),
        "missing_date_reason": describe_missing_date(case, today),
        "header_fields": _build_header_fields(case),
        "hearings": _list_hearings(case),
        "advocate_name": remove_honorific(case.owner.name),
        "last_synced_at": None if case.is_import_only else case.last_synced_at,
    }


def _build_header_fields(case: Case) -> dict[str, str]:
    fields = {
        "Stage": "" if case.is_disposed else case.stage,
        "Result": case.disposal,
        "Decided on": case.decision_date and format_date(case.decision_date),
        "Establishment": case.establishment,
        "District": case.district,
        "Filed on": case.filing_date and format_date(case.filing_date),
        "CNR": case.cnr,
    }
    return {label: value for label, value in fields.items() if value}


def _list_hearings(case: Case) -> list[dict[str, str]]:
    """Return the hearings, newest first. Each was listed for the `purpose` of the one before it."""
    hearings = list(case.hearings.all())
    listed_purposes = ["", *(hearing.purpose for hearing in hearings)]
    rows = [
        {"date": format_date(hearing.date), "purpose": purpose, "business": hearing.business, "judge": hearing.judge}
        for hearing, purpose in zip(hearings, listed_purposes, strict=False)
    ]
    return rows[::-1]
