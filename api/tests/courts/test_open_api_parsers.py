import base64
from datetime import date

import pytest

from courts.errors import OrderNotUploadedError, ParseError
from courts.open_api.case_parsers import parse_order_pdf, parse_record, parse_statuses
from courts.portal.case_page import parse_case_page
from dev.ecourts.builder import build_open_api_record
from tests.courts.page_files import DISPOSED_CASE_PAGE, DISPOSED_CNR

CNR = "KAMS020004482022"


def test_first_history_row_is_not_a_hearing():
    payload = build_open_api_record(CNR, hearing_dates=[date(2025, 3, 10)], next_hearing=date(2025, 4, 22))

    hearings = parse_record(payload).hearings

    assert [(hearing.date, hearing.next_date) for hearing in hearings] == [(date(2025, 3, 10), date(2025, 4, 22))]


def test_collection_keys_sort_numerically():
    payload = build_open_api_record(CNR, pet_extra_party={"party_no10": "Tenth", "party_no2": "Second"})

    assert parse_record(payload).additional_petitioners == ("Second", "Tenth")


def test_hide_flag_masks_every_party_of_its_side():
    record = parse_record(build_open_api_record(CNR, hide_pet_name="Y", pet_extra_party={"party_no1": "Jayamma"}))

    assert (record.petitioner, *record.additional_petitioners, record.respondent) == (
        "XXXXXXX",
        "XXXXXXX",
        "Srinivas Gowda",
    )


def test_establishment_hide_flag_masks_both_sides():
    record = parse_record(build_open_api_record(CNR, hide_partyname_est="Y"))

    assert (record.petitioner, record.respondent) == ("XXXXXXX", "XXXXXXX")


def test_disposed_record_drops_leftover_next_date():
    record = parse_record(build_open_api_record(CNR, decision_date=date(2025, 6, 3), next_hearing=date(2025, 7, 1)))

    assert (record.status, record.next_hearing) == ("disposed", None)


def test_restored_record_drops_old_decision():
    record = parse_record(build_open_api_record(CNR, decision_date=date(2025, 6, 3), pend_disp="P"))

    assert (record.status, record.decision_date, record.disposal) == ("pending", None, "")


def test_last_hearing_date_includes_date_last_list():
    payload = build_open_api_record(CNR, hearing_dates=[date(2025, 3, 10)], date_last_list="2025-04-22")

    assert parse_record(payload).last_hearing_date == date(2025, 4, 22)


def test_source_ref_is_unchanged_by_late_upload():
    earlier_payload = build_open_api_record(CNR, interim_order_dates=[date(2025, 3, 10)])
    later_payload = build_open_api_record(CNR, interim_order_dates=[date(2025, 1, 6), date(2025, 3, 10)])

    orders = [parse_record(payload).orders[-1] for payload in (earlier_payload, later_payload)]

    assert [(order.number, order.source_ref) for order in orders] == [
        ("1", "interim:2025-03-10:1"),
        ("2", "interim:2025-03-10:1"),
    ]


def test_source_ref_equals_that_of_portal():
    open_api_record = parse_record(build_open_api_record(DISPOSED_CNR, interim_order_dates=[date(2025, 5, 22)]))
    portal_record = parse_case_page(DISPOSED_CASE_PAGE, DISPOSED_CNR)

    assert open_api_record.orders[0].source_ref == portal_record.orders[0].source_ref == "interim:2025-05-22:1"


@pytest.mark.parametrize("payload", [None, [], {}, {"cino": CNR}, {"cino": CNR, "pend_disp": "P"}])
def test_payload_without_a_case_is_rejected(payload):
    with pytest.raises(ParseError):
        parse_record(payload)


@pytest.mark.parametrize("key", ["case1", "cases1"])
def test_status_record_is_header_only(key):
    record = parse_statuses({key: build_open_api_record(CNR, next_hearing=date(2025, 4, 22))})[CNR]

    assert (record.is_header_only, record.next_hearing) == (True, date(2025, 4, 22))


def test_status_record_cannot_unmask_parties():
    record = parse_statuses({"cases1": build_open_api_record(CNR)})[CNR]

    assert (record.petitioner, record.respondent) == ("", "")


def test_invalid_status_row_does_not_discard_others():
    records = parse_statuses({"cases1": {"cino": None}, "cases2": build_open_api_record(CNR)})

    assert list(records) == [CNR]


def test_order_pdf_drops_bytes_before_signature():
    assert parse_order_pdf(base64.b64encode(b"\r\nNotice%PDF-1.4 body").decode()) == b"%PDF-1.4 body"


def test_order_payload_that_is_no_pdf_is_rejected():
    with pytest.raises(ParseError):
        parse_order_pdf(base64.b64encode(b"<html>").decode())


def test_empty_order_payload_is_not_uploaded():
    with pytest.raises(OrderNotUploadedError):
        parse_order_pdf("")
