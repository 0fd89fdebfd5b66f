"""The text of each push."""

from collections.abc import Sequence
from datetime import date

from django.template.defaultfilters import pluralize

from cases.models import Case
from cases.presentation import format_advocate_title, format_case_number, format_date
from config.dates import get_today
from notifications.push import PushMessage

MAX_LIST_LENGTH = 35


def is_moved_earlier(case: Case, previous_date: date | None) -> bool:
    """Return whether the court's date precedes its `previous_date`, or the date that the advocate entered."""
    expected_dates = (previous_date, case.conflicting_next_hearing)
    return any(case.next_hearing and other_date and case.next_hearing < other_date for other_date in expected_dates)


def build_date_change_message(case: Case, previous_date: date | None) -> PushMessage:
    has_sound = is_moved_earlier(case, previous_date)
    subject = "Date moved earlier" if has_sound else "Case disposed" if case.is_disposed else "Date updated"
    return PushMessage(
        key=f"case:{case.id}",
        title=f"{subject}: {format_case_number(case)}",
        body="\n".join(filter(None, [_format_change(case, previous_date), format_advocate_title(case)])),
        has_sound=has_sound,
        case_id=case.id,
    )


def build_summary_message(cases: Sequence[Case], summary_id: int) -> PushMessage:
    return PushMessage(
        key=f"summary:{summary_id}",
        title=f"Dates updated in {len(cases)} cases",
        body=_format_list([f"{format_case_number(case)} · {_format_change(case)}" for case in cases]),
    )


def build_share_message(case: Case) -> PushMessage:
    return PushMessage(
        key=f"share:{case.id}",
        title=f"{case.owner.display_name} shared a case with you",
        body=_format_case_line(case),
        case_id=case.id,
    )


def build_sms_failure_message(hearing_date: date, cases: Sequence[Case]) -> PushMessage:
    case_list = _format_list(sorted(map(_format_case_line, cases)))
    return PushMessage(
        key=f"sms-failure:{hearing_date}",
        title=f"Automated SMS failed in {len(cases)} case{pluralize(len(cases))}",
        body=f"Tell your clients about {format_date(hearing_date)} with Notify client.\n{case_list}",
        case_id=cases[0].id if len(cases) == 1 else None,
        date=hearing_date,
    )


def build_digest_message(today: date, today_cases: Sequence[Case], tomorrow_cases: Sequence[Case]) -> PushMessage:
    """The app schedules its own copy with the same key and text."""
    sections = [(day, cases) for day, cases in [("today", today_cases), ("tomorrow", tomorrow_cases)] if cases]
    return PushMessage(
        key=f"digest:{today}",
        title=", ".join(f"{len(cases)} case{pluralize(len(cases))} {day}" for day, cases in sections),
        body="\n".join(
            f"{day.capitalize()}\n{_format_list(sorted(map(_format_case_line, cases)))}" for day, cases in sections
        ),
        has_sound=True,
        date=today,
    )


def _format_change(case: Case, previous_date: date | None = None) -> str:
    status = _format_status(case)
    diary_dates = (case.effective_next_hearing, case.conflicting_next_hearing)
    if advocate_date := next((diary_date for diary_date in diary_dates if diary_date != case.next_hearing), None):
        return f"{status} on eCourts. The diary has {format_date(advocate_date)}."
    if previous_date and previous_date != case.next_hearing and not case.is_disposed:
        return f"{status} (was {format_date(previous_date)})"
    return status


def _format_status(case: Case) -> str:
    if case.is_disposed:
        return f"Disposed: {case.disposal}" if case.disposal else "Disposed"
    if case.next_hearing and case.next_hearing >= get_today():
        return f"Next date {format_date(case.next_hearing)}"
    return "Date awaited"


def _format_case_line(case: Case) -> str:
    return " · ".join(filter(None, [format_case_number(case), format_advocate_title(case)]))


def _format_list(lines: list[str]) -> str:
    omitted_count = len(lines) - MAX_LIST_LENGTH
    return "\n".join([*lines[:MAX_LIST_LENGTH], f"and {omitted_count} more"] if omitted_count > 0 else lines)
