"""Hearing business from a portal page that the phone supplies."""

from datetime import date

from django.http import Http404

from cases.business import store_business
from cases.models import Case
from cases.source_errors import SourceFailedError, translate_page_errors
from config.errors import ApiError
from courts.errors import PortalRefusalError
from courts.portal.business_page import parse_business_page


def store_business_page(case: Case, hearing_date: date, page_html: str) -> None:
    if case.cnr is None or not case.hearings.filter(date=hearing_date).exists():
        raise Http404(f"case_id={case.id} has no hearing with date={hearing_date}")
    try:
        with translate_page_errors():
            business = parse_business_page(page_html, case.cnr)
    except PortalRefusalError as error:
        raise SourceFailedError("eCourts stopped answering.") from error
    if business.date not in (None, hearing_date):
        raise ApiError(422, "date_mismatch", "This eCourts page is for a different hearing.")
    store_business(case.id, {hearing_date: business.text})
