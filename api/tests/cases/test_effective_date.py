import json
from datetime import date
from pathlib import Path

import pytest

from cases.writes import write_case
from tests.cases.factories import AdjournmentFactory, CaseFactory

pytestmark = pytest.mark.django_db

EXAMPLES = json.loads(Path(__file__).with_name("effective_next_hearing_examples.json").read_text())


def parse_date(text):
    return text and date.fromisoformat(text)


@pytest.mark.parametrize("example", EXAMPLES, ids=lambda example: example["name"])
def test_write_stores_effective_dates(example):
    case = CaseFactory()
    for adjournment in example["adjournments"]:
        AdjournmentFactory(
            case=case,
            hearing_date=adjournment["hearingDate"],
            next_date=adjournment["nextDate"],
            kind=adjournment["kind"],
            replaced_court_date=adjournment["replacedCourtDate"],
            is_resolved=adjournment["isResolved"],
        )

    with write_case(case.id) as locked_case:
        locked_case.status = example["status"]
        locked_case.next_hearing = parse_date(example["nextHearing"])
        locked_case.last_hearing_date = parse_date(example["lastHearingDate"])

    case.refresh_from_db()
    assert case.effective_next_hearing == parse_date(example["expected"]["effectiveNextHearing"])
    assert case.conflicting_next_hearing == parse_date(example["expected"]["conflictingNextHearing"])
