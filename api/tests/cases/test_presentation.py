from datetime import date

import pytest

from cases.models import Case
from cases.presentation import (
    format_advocate_title,
    format_case_number,
    format_date,
    format_parties,
    get_upcoming_hearing_date,
)


@pytest.mark.parametrize(
    ("today", "expected"),
    [(date(2025, 2, 10), date(2025, 2, 10)), (date(2025, 2, 11), date(2025, 2, 20)), (date(2025, 2, 21), None)],
)
def test_upcoming_date_is_earliest_that_has_not_passed(today, expected):
    case = Case(effective_next_hearing=date(2025, 2, 10), conflicting_next_hearing=date(2025, 2, 20))

    assert get_upcoming_hearing_date(case, today) == expected


def test_format_date():
    assert format_date(date(2027, 1, 4)) == "Mon, 4 Jan 2027"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"case_type": "O.S.", "case_number": "448", "year": 2022}, "O.S. 448/2022"),
        ({"case_number": "448"}, "448"),
        ({"cnr": "KAMS020044812022"}, "KAMS020044812022"),
        ({}, "No number yet"),
    ],
)
def test_format_case_number(fields, expected):
    assert format_case_number(Case(**fields)) == expected


def test_parties_count_further_respondents():
    case = Case(petitioner="Kavitha Shetty", respondent="Prakash Builders", additional_respondents=["Ravi", "Sudha"])

    assert format_parties(case) == "Kavitha Shetty vs Prakash Builders and 2 others"


@pytest.mark.parametrize(
    ("petitioner", "expected"), [("XXXXXXX", "Names withheld by the court"), ("State", "State vs Name withheld")]
)
def test_parties_of_masked_case_omit_label(petitioner, expected):
    case = Case(petitioner=petitioner, respondent="XXXXXXX", label="Anita’s matter")

    assert format_parties(case) == expected


@pytest.mark.parametrize(
    ("petitioner", "expected"), [("XXXXXXX", "Anita’s matter"), ("State", "State vs Name withheld")]
)
def test_advocate_title_uses_label_only_when_no_party_is_named(petitioner, expected):
    case = Case(petitioner=petitioner, respondent="XXXXXXX", label="Anita’s matter")

    assert format_advocate_title(case) == expected
