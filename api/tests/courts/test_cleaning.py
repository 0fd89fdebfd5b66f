from datetime import date

import pytest

from courts.cleaning import clean_advocates, clean_case_type, clean_party, clean_text, format_act, format_fir
from courts.cnr import parse_cnr
from courts.dates import is_date_not_given, parse_date


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (" A \n B\xa0 ", "A B"),
        ("ರ&zwj;್", "ರ\u200d್"),
        ("A&notary &amp; B", "A&notary & B"),
        ("A\x00\ud800B", "AB"),
        (809, "809"),
        (None, ""),
        ({"name": "A"}, ""),
    ],
)
def test_clean_text_gives_one_storable_line(value, expected_text):
    assert clean_text(value) == expected_text


@pytest.mark.parametrize("name", ["XXXXXXXXXX", "xxxx", "c29tZSBtYXNrZWQgbmFtZQ=="])
def test_masked_party_has_one_spelling(name):
    assert clean_party(name) == "XXXXXXX"


def test_advocates_are_distinct_and_have_no_placeholder():
    assert clean_advocates(["APP", "-", None, "APP", "XXXXXXX", "B S Prakash,"]) == ("APP", "B S Prakash")


@pytest.mark.parametrize(("value", "expected_type"), [("OS - ORIGINAL SUIT", "OS"), ("Crl-Misc", "Crl-Misc")])
def test_case_type_is_the_short_form(value, expected_type):
    assert clean_case_type(value) == expected_type


@pytest.mark.parametrize("number", ["", None, "0", 0, "0000", "-"])
def test_missing_fir_is_none(number):
    assert format_fir(number, "2023", "Lashkar PS") is None


def test_act_without_name_shows_its_section():
    assert format_act("---", "6") == "Section 6"


@pytest.mark.parametrize(
    "value", ["02nd January 2024", "2 Jan 2024", "02-01-2024", "2024-01-02", "02-01-2024Date Not Updated"]
)
def test_parse_date_reads_court_formats(value):
    assert parse_date(value) == date(2024, 1, 2)


@pytest.mark.parametrize(
    "value", ["Next Date is not given", "5000-01-01", "1900-01-01", "0000-00-00", "01st January 5000"]
)
def test_placeholder_date_is_not_given(value):
    assert (parse_date(value), is_date_not_given(value)) == (None, True)


@pytest.mark.parametrize("value", ["", None, "-", "31-02-2024", "Date Not Updated"])
def test_unusable_date_is_blank(value):
    assert (parse_date(value), is_date_not_given(value)) == (None, False)


@pytest.mark.parametrize(
    ("text", "expected_cnr"),
    [("kabc0e-985850 2020\u200b", "KABC0E9858502020"), ("KAMS02000448202", None), ("KAMS02000448202!", None)],
)
def test_parse_cnr_normalizes_before_validating(text, expected_cnr):
    assert parse_cnr(text) == expected_cnr
