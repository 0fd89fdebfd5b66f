from datetime import date

import pytest

from courts.errors import CnrMismatchError, ParseError, PortalRefusalError
from courts.portal.business_page import parse_business_page
from courts.records import HearingBusiness
from tests.courts.page_files import BUSINESS_PAGE, DISPOSED_CNR, PENDING_CASE_PAGE, PENDING_CNR


def test_page_gives_day_heard_and_paragraphs():
    business = parse_business_page(BUSINESS_PAGE, PENDING_CNR)

    assert business == HearingBusiness(
        cnr="KAMS020004482022", date=date(2025, 3, 10), text="PW1 is present.\nCall on 21.04.2025."
    )


def test_page_without_business_row_gives_empty_text():
    business = parse_business_page(BUSINESS_PAGE.replace("<b>Business</b>", ""), PENDING_CNR)

    assert business.text == ""


def test_refusal_message_inside_business_is_text():
    business = parse_business_page(BUSINESS_PAGE.replace("PW1 is  present", "Invalid request"), PENDING_CNR)

    assert business.text == "Invalid request.\nCall on 21.04.2025."


def test_page_of_another_cnr_is_rejected():
    with pytest.raises(CnrMismatchError):
        parse_business_page(BUSINESS_PAGE, DISPOSED_CNR)


def test_case_page_is_not_a_business_page():
    with pytest.raises(ParseError):
        parse_business_page(PENDING_CASE_PAGE, PENDING_CNR)


def test_error_page_is_a_refusal():
    with pytest.raises(PortalRefusalError):
        parse_business_page("Session timeout", PENDING_CNR)
