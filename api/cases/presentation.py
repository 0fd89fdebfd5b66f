"""How a case reads in pushes, messages and pages."""

import re
from datetime import date

from django.template.defaultfilters import pluralize
from django.utils import dateformat

from cases.models import Case
from courts.cleaning import MASKED_PARTY


def get_upcoming_hearing_date(case: Case, today: date) -> date | None:
    """Return the earliest effective date that has not passed. None means disposed or date awaited."""
    dates = (case.effective_next_hearing, case.conflicting_next_hearing)
    return next((hearing_date for hearing_date in dates if hearing_date and hearing_date >= today), None)


def get_confirmed_hearing_date(case: Case, today: date) -> date | None:
    """Return the date that a client may be told. There is none while the court and the advocate disagree."""
    return None if case.conflicting_next_hearing else get_upcoming_hearing_date(case, today)


def describe_missing_date(case: Case, today: date) -> str:
    """Return what a client reads when the case has no confirmed date."""
    if case.is_disposed:
        return "disposed"
    return "date to be confirmed" if get_upcoming_hearing_date(case, today) else "date awaited"


def remove_honorific(advocate_name: str) -> str:
    """Remove an "Adv." that the advocate typed, for a text that adds its own."""
    return re.sub(r"^adv(ocate)?[. ]+", "", advocate_name, flags=re.IGNORECASE)


def format_date(value: date) -> str:
    """Return, for example, "Mon, 11 Jan 2027"."""
    return dateformat.format(value, "D, j M Y")


def format_case_number(case: Case) -> str:
    """Return, for example, "O.S. 448/2022", or the CNR for a case without a number."""
    number = _join_parts("/", case.case_number, case.year)
    return _join_parts(" ", case.case_type, number) or case.cnr or "No number yet"


def format_parties(case: Case) -> str:
    """Return, for example, "Kavitha Shetty vs Prakash Builders and 2 others"."""
    if not _has_named_party(case):
        return "Names withheld by the court" if case.petitioner or case.respondent else ""
    petitioners = _format_side(case.petitioner, len(case.additional_petitioners))
    respondents = _format_side(case.respondent, len(case.additional_respondents))
    return _join_parts(" vs ", petitioners, respondents)


def format_advocate_title(case: Case) -> str:
    """Return the parties, or the label when no party is named. A client must never receive the label."""
    return case.label if case.label and not _has_named_party(case) else format_parties(case)


def _has_named_party(case: Case) -> bool:
    return any(name not in ("", MASKED_PARTY) for name in (case.petitioner, case.respondent))


def _format_side(first_party: str, other_count: int) -> str:
    name = "Name withheld" if first_party == MASKED_PARTY else first_party
    return f"{name} and {other_count} other{pluralize(other_count)}" if other_count else name


def _join_parts(separator: str, *parts: object) -> str:
    return separator.join(str(part) for part in parts if part)
