"""Recognition of the portal's messages.

Parsers look for a message only after the expected content is missing, since business text can contain the same words.
"""

from courts.cleaning import clean_text
from courts.errors import CnrMismatchError, ParseError, PortalRefusalError
from courts.portal.sections import Section

REFUSAL_MESSAGES = ("invalid captcha", "session timeout", "invalid request", "security page")


def get_page_text(sections: list[Section]) -> str:
    """Return all text as one lower-case line."""
    return clean_text(" ".join(f"{section.heading} {section.text}" for section in sections)).lower()


def build_page_error(sections: list[Section], missing_content: str) -> ParseError:
    page_text = get_page_text(sections)
    if not page_text:
        return PortalRefusalError("page is empty")
    for message in REFUSAL_MESSAGES:
        if message in page_text:
            return PortalRefusalError(f"portal answered {message!r}")
    return ParseError(f"page has no {missing_content}")


def check_cnr(page_cnr: str | None, expected_cnr: str) -> None:
    if page_cnr and page_cnr != expected_cnr:
        raise CnrMismatchError(f"page has cnr={page_cnr}, expected_cnr={expected_cnr}")
