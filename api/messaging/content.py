"""The text of a message to a client. The app previews the same text, and both are tested against one table."""

import re
from dataclasses import dataclass
from datetime import date

from cases.models import Case
from cases.presentation import (
    describe_missing_date,
    format_case_number,
    format_date,
    get_confirmed_hearing_date,
    remove_honorific,
)

# Carriers compare an SMS with its registered DLT template, so a change here needs a new registration.
TEMPLATES = {
    "hearing": "Your case {case_number} before {court} is listed on {update}. - Adv. {advocate}",
    "status": "Update on your case {case_number} before {court}: {update}. - Adv. {advocate}",
}


@dataclass(frozen=True)
class MessageContent:
    template_name: str
    variables: dict[str, str]

    @property
    def text(self) -> str:
        return TEMPLATES[self.template_name].format_map(self.variables)


def build_content(case: Case, today: date) -> MessageContent:
    hearing_date = get_confirmed_hearing_date(case, today)
    variables = {
        "case_number": format_case_number(case),
        "court": case.court or case.establishment or "the court",
        "update": format_date(hearing_date) if hearing_date else describe_missing_date(case, today),
        "advocate": remove_honorific(case.owner.name) or case.owner.email,
    }
    return MessageContent(
        template_name="hearing" if hearing_date else "status",
        variables={name: _collapse_whitespace(value) for name, value in variables.items()},
    )


def _collapse_whitespace(text: str) -> str:
    # Python and JavaScript disagree on which other characters `\s` matches.
    return re.sub(r"[ \t\r\n]+", " ", text)
