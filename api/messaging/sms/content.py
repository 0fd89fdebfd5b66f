"""Fits a message's variables into the length that a DLT template allows."""

import re
from datetime import date

from cases.models import Case
from messaging.content import MessageContent, build_content

MAX_VARIABLE_LENGTH = 30
# The single character "…" is outside the GSM alphabet, and would more than double the number of segments.
ELLIPSIS = "..."
COURT_ABBREVIATIONS = {
    "Chief Judicial Magistrate": "CJM",
    "Chief Metropolitan Magistrate": "CMM",
    "Judicial Magistrate First Class": "JMFC",
    "Additional": "Addl.",
    "Principal": "Prl.",
    "and": "&",
    "District": "Dist.",
    "Senior": "Sr.",
    "Junior": "Jr.",
}


def build_sms_content(case: Case, today: date) -> MessageContent:
    content = build_content(case, today)
    variables = {
        **content.variables,
        "case_number": _shorten_case_type(content.variables["case_number"]),
        "court": _abbreviate_court(content.variables["court"]),
    }
    return MessageContent(content.template_name, {name: _truncate_text(value) for name, value in variables.items()})


def _shorten_case_type(case_number: str) -> str:
    """Keep the last word whole, because the number and year identify the case."""
    case_type, separator, number = case_number.rpartition(" ")
    max_type_length = max(MAX_VARIABLE_LENGTH - len(separator + number), len(ELLIPSIS))
    return _truncate_text(case_type, max_type_length) + separator + number


def _abbreviate_court(court: str) -> str:
    for phrase, abbreviation in COURT_ABBREVIATIONS.items():
        if len(court) > MAX_VARIABLE_LENGTH:
            court = re.sub(rf"\b{phrase}\b", abbreviation, court, flags=re.IGNORECASE | re.ASCII)
    return court


def _truncate_text(text: str, max_length: int = MAX_VARIABLE_LENGTH) -> str:
    """Cut `text` after its last whole word that fits, or inside the first word if none does."""
    if len(text) <= max_length:
        return text
    max_end_index = max_length - len(ELLIPSIS)
    space_index = text.rfind(" ", 0, max_end_index + 1)
    return text[: space_index if space_index > 0 else max_end_index].rstrip(" ,.&(-") + ELLIPSIS
