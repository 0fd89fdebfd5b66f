import itertools
from datetime import date, datetime

import pytest

from cases.merge import RecordOrigin, merge_court_record
from courts.open_api.case_parsers import parse_record
from dev.ecourts.builder import build_open_api_record
from sync.tasks import refresh_cases
from tests.cases.factories import CaseFactory

CALL_KINDS = {"dc-cnr-api/cnr": "record", "dc-current-status-api/currentStatus": "status"}


@pytest.fixture(autouse=True)
def start_on_sunday_evening(time_machine):
    time_machine.move_to(datetime.fromisoformat("2025-01-05T20:00+05:30"))


@pytest.fixture
def add_case(fake_ecourts, user):
    """Return a function that creates a case, and the same record on the fake gateway."""
    numbers = itertools.count(1)

    def add(cnr=None, owner=user, **fields):
        cnr = cnr or f"KAMS02{next(numbers):06}2022"
        defaults = {"hearing_dates": [date(2024, 12, 2)], "next_hearing": date(2025, 2, 10)}
        payload = build_open_api_record(cnr, **defaults | fields)
        fake_ecourts.store_record(payload)
        case = CaseFactory(owner=owner, cnr=cnr, is_court_confirmed=False)
        merge_court_record(case.id, parse_record(payload), RecordOrigin.COURT_SOURCE)
        return case

    return add


@pytest.fixture
def run_refresh(fake_ecourts, time_machine):
    """Return a function that runs the periodic task at an instant and returns its calls as (kind, CNRs) pairs."""

    def run(instant):
        time_machine.move_to(datetime.fromisoformat(instant))
        fake_ecourts.calls.clear()
        refresh_cases()
        return [(CALL_KINDS[path], parameters["cino"].split(",")) for path, parameters in fake_ecourts.calls]

    return run
