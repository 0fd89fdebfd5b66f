import json
from datetime import date
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from accounts.models import User
from cases.models import Case
from messaging.content import build_content
from messaging.sms.content import build_sms_content

TABLE = json.loads(Path(__file__).with_name("client_message_examples.json").read_text(encoding="utf-8"))
TODAY = date.fromisoformat(TABLE["today"])


def build_case(example):
    fields = TABLE["defaultCase"] | example["case"]
    effective_date, conflicting_date = fields["effectiveNextHearing"], fields["conflictingNextHearing"]
    return Case(
        owner=User(name=example.get("advocateName", TABLE["defaultAdvocateName"]), email="meera@example.com"),
        cnr=fields["cnr"],
        case_type=fields["caseType"],
        case_number=fields["caseNumber"],
        year=fields["year"],
        court=fields["court"],
        establishment=fields["establishment"],
        status=fields["status"],
        effective_next_hearing=effective_date and date.fromisoformat(effective_date),
        conflicting_next_hearing=conflicting_date and date.fromisoformat(conflicting_date),
    )


def list_examples(channel):
    return [pytest.param(example, id=example["name"]) for example in TABLE["examples"] if channel in example]


@pytest.mark.parametrize("example", list_examples("sms"))
def test_sms_text_matches_example(example):
    assert build_sms_content(build_case(example), TODAY).text == example["sms"]


@pytest.mark.parametrize("example", list_examples("email"))
def test_email_text_matches_example(example):
    assert build_content(build_case(example), TODAY).text == example["email"]


@given(texts=st.lists(st.text("aಕ .", max_size=80) | st.text(min_size=25), min_size=4, max_size=4))
def test_sms_variable_never_exceeds_30_characters(texts):
    case_type, case_number, court, name = texts
    case = build_case(
        {"case": {"caseType": case_type, "caseNumber": case_number, "court": court}, "advocateName": name}
    )

    variables = build_sms_content(case, TODAY).variables

    assert max(map(len, variables.values())) <= 30
