from datetime import date

import pytest

from courts.errors import CaseNotFoundError, CnrMismatchError, ParseError, PortalRefusalError
from courts.portal.case_page import parse_case_page
from courts.records import CourtHearing, CourtRecord
from tests.courts.page_files import BUSINESS_PAGE, DISPOSED_CASE_PAGE, DISPOSED_CNR, PENDING_CASE_PAGE, PENDING_CNR


def test_pending_page_gives_whole_record():
    record = parse_case_page(PENDING_CASE_PAGE, PENDING_CNR)

    assert record == CourtRecord(
        cnr="KAMS020004482022",
        status="pending",
        case_type="OS",
        case_number="448",
        year=2023,
        court="I Addl. Senior Civil Judge",
        establishment="Prl. Senior Civil Judge, Mysuru",
        petitioner="Lakshmi Devamma",
        respondent="ಶ್ರೀನಿವಾಸ ಗೌಡ",
        additional_petitioners=("Jayamma",),
        advocates=("K R Shivanna", "M Asha Rani"),
        acts=("Specific Relief Act: 34, 38",),
        stage="Evidence",
        filing_date=date(2022, 3, 4),
        last_hearing_date=date(2025, 3, 10),
        next_hearing=date(2025, 4, 22),
        hearings=(
            CourtHearing(
                date=date(2023, 1, 6), judge="Prl. Senior Civil Judge", purpose="Issues", next_date=date(2025, 3, 10)
            ),
            CourtHearing(
                date=date(2025, 3, 10),
                judge="I Addl. Senior Civil Judge",
                purpose="Evidence",
                next_date=date(2025, 4, 22),
            ),
        ),
    )


def test_disposed_page_gives_decision():
    record = parse_case_page(DISPOSED_CASE_PAGE, DISPOSED_CNR)

    assert (record.status, record.decision_date, record.disposal) == ("disposed", date(2025, 6, 3), "ACQUITTED")


def test_fir_has_no_zero_padding():
    record = parse_case_page(DISPOSED_CASE_PAGE, DISPOSED_CNR)

    assert record.fir == "31/2023, Lashkar PS"


def test_party_list_keeps_masked_and_duplicate_names():
    record = parse_case_page(DISPOSED_CASE_PAGE, DISPOSED_CNR)

    assert (record.respondent, record.additional_respondents) == ("XXXXXXX", ("Syed Rafiq", "Syed Rafiq"))


def test_newest_first_history_is_sorted_also_within_a_day():
    record = parse_case_page(DISPOSED_CASE_PAGE, DISPOSED_CNR)

    assert [hearing.purpose for hearing in record.hearings] == ["Restored", "Judgment", "Disposed"]


def test_heading_gives_order_kind():
    record = parse_case_page(DISPOSED_CASE_PAGE, DISPOSED_CNR)

    assert [(order.source_ref, order.title) for order in record.orders] == [
        ("interim:2025-05-22:1", "Deposition"),
        ("final:2025-06-03:1", "Order sheet"),
        ("final:2025-06-03:2", "Judgment"),
    ]


@pytest.mark.parametrize(("text", "expected_is_not_given"), [("Next Date is not given", True), ("", False)])
def test_not_given_next_date_differs_from_blank(text, expected_is_not_given):
    record = parse_case_page(PENDING_CASE_PAGE.replace("22nd April 2025", text), PENDING_CNR)

    assert (record.next_hearing, record.is_next_hearing_not_given) == (None, expected_is_not_given)


def test_unregistered_case_uses_filing_number():
    record = parse_case_page(PENDING_CASE_PAGE.replace("448/2023", "0/0"), PENDING_CNR)

    assert (record.case_number, record.year) == ("913", 2022)


def test_second_case_on_page_is_ignored():
    record = parse_case_page(PENDING_CASE_PAGE + DISPOSED_CASE_PAGE, PENDING_CNR)

    assert (record.status, record.fir, record.orders, len(record.hearings)) == ("pending", None, (), 2)


def test_page_of_another_cnr_is_rejected():
    with pytest.raises(CnrMismatchError):
        parse_case_page(PENDING_CASE_PAGE, DISPOSED_CNR)


def test_page_truncated_in_status_table_is_rejected():
    truncated_page = DISPOSED_CASE_PAGE.partition("Decision Date")[0]

    with pytest.raises(ParseError):
        parse_case_page(truncated_page, DISPOSED_CNR)


def test_page_beyond_nesting_limit_is_rejected_instead_of_truncated():
    nested_page = PENDING_CASE_PAGE.replace("<h3>Acts", "<div>" * 300 + "<h3>Acts")

    with pytest.raises(ParseError):
        parse_case_page(nested_page, PENDING_CNR)


def test_business_page_is_not_a_case_page():
    with pytest.raises(ParseError):
        parse_case_page(BUSINESS_PAGE, PENDING_CNR)


def test_unknown_case_code_is_not_found():
    with pytest.raises(CaseNotFoundError):
        parse_case_page("<span>This Case Code does not exists</span>", PENDING_CNR)


@pytest.mark.parametrize(
    "page_html",
    ["", " \n", "Invalid Captcha...", "<b>Oops!</b> Session timeout..!!!", "<p>Invalid Request", "<h1>Security Page"],
)
def test_error_page_is_a_refusal(page_html):
    with pytest.raises(PortalRefusalError):
        parse_case_page(page_html, PENDING_CNR)
