import pytest

from cases.mobile import parse_mobile


@pytest.mark.parametrize("text", ["+91 90000 00001", "09000000001", "91-9000000001", "\u202a+91 9000000001\u202c"])
def test_parse_mobile_removes_prefix_and_separators(text):
    assert parse_mobile(text) == "9000000001"


def test_parse_mobile_keeps_leading_91_of_ten_digits():
    assert parse_mobile("9100000001") == "9100000001"


@pytest.mark.parametrize("text", ["", "900000001", "90000000012", "+44 9000000001", "+9100000001", "९०००००००००"])
def test_parse_mobile_rejects_other_text(text):
    assert parse_mobile(text) is None
