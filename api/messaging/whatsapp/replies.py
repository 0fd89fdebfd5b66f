from collections.abc import Iterable
from datetime import date

from cases.models import Case
from cases.presentation import format_case_number, get_upcoming_hearing_date
from messaging.content import build_content
from messaging.whatsapp.gateway import MAX_TEXT_LENGTH

NO_CASES_REPLY = "No cases linked to this number"
HIDDEN_NUMBER_REPLY = (
    "Your phone number is hidden on WhatsApp, so we cannot find your cases. Please ask your advocate for the next date."
)
OPT_OUT_REPLY = "You will get no more case updates on WhatsApp. Ask your advocate if you want them again."
OPT_OUT_HINT = "Send STOP to stop these updates."
CASE_TEMPLATE = "{case_number}: {update}\nBefore {court}\nAdv. {advocate}"
PARAGRAPH_SEPARATOR = "\n\n"


def build_case_replies(cases: Iterable[Case], today: date) -> list[str]:
    """List `cases`, the earliest hearing first, in as few messages as WhatsApp's length limit allows."""

    def get_sort_key(case: Case) -> tuple[bool, date, str]:
        return case.is_disposed, get_upcoming_hearing_date(case, today) or date.max, format_case_number(case)

    paragraphs = [
        CASE_TEMPLATE.format_map(build_content(case, today).variables) for case in sorted(cases, key=get_sort_key)
    ]
    replies = ["Your next dates"]
    for paragraph in [*paragraphs, OPT_OUT_HINT]:
        if len(replies[-1] + PARAGRAPH_SEPARATOR + paragraph) <= MAX_TEXT_LENGTH:
            replies[-1] += PARAGRAPH_SEPARATOR + paragraph
        else:
            replies.append(paragraph)
    return replies
