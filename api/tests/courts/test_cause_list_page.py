from datetime import date

import pytest

from courts.errors import PortalRefusalError
from courts.portal.cause_list_page import parse_cause_list_page
from courts.records import CauseListRow
from tests.courts.page_files import CAUSE_LIST_PAGE


def test_title_gives_court_and_date():
    cause_list = parse_cause_list_page(CAUSE_LIST_PAGE)

    assert (cause_list.court, cause_list.date) == ("Prl. Senior Civil Judge", date(2025, 4, 22))


def test_row_gives_every_field():
    row = parse_cause_list_page(CAUSE_LIST_PAGE).rows[0]

    assert row == CauseListRow(
        item_number=1,
        case_number="O.S./448/2023",
        cnr="KAMS020004482022",
        petitioner="Lakshmi Devamma",
        respondent="Srinivas VS Gowda",
        advocates=("K R Shivanna", "B S Prakash"),
        purpose="EVIDENCE",
    )


def test_row_without_link_has_no_cnr():
    row = parse_cause_list_page(CAUSE_LIST_PAGE).rows[1]

    assert (row.case_number, row.cnr) == ("M.C./9/2024", None)


def test_record_not_found_is_an_empty_list():
    cause_list = parse_cause_list_page("<div id='nodata'>Record not found</div>")

    assert cause_list.rows == ()


def test_error_page_is_a_refusal():
    with pytest.raises(PortalRefusalError):
        parse_cause_list_page("Invalid Captcha")
