import datetime
import re

from courts.cleaning import MAX_YEAR, MIN_YEAR, clean_text

MONTH_PREFIXES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")

DATE_PATTERNS = [
    re.compile(rf"(?<!\d){pattern}(?!\d)", re.ASCII | re.IGNORECASE)
    for pattern in (
        r"(?P<day>\d{1,2})[-/.](?P<month>\d{1,2})[-/.](?P<year>\d{4})",
        r"(?P<year>\d{4})-(?P<month>\d{1,2})-(?P<day>\d{1,2})",
        rf"(?P<day>\d{{1,2}}) ?(?:st|nd|rd|th)?[ -](?P<month>{'|'.join(MONTH_PREFIXES)})[a-z]*,?[ -](?P<year>\d{{4}})",
    )
]
NOT_GIVEN_PATTERN = re.compile(
    r"not given|(?:5000|1900)-01-01|01-01-(?:5000|1900)|january (?:5000|1900)|0000-00-00|00-00-0000", re.IGNORECASE
)


def parse_date(value: object) -> datetime.date | None:
    """Return the date in `value`, or None when it is blank, invalid or a placeholder such as 5000-01-01."""
    text = clean_text(value)
    for pattern in DATE_PATTERNS:
        if match := pattern.search(text):
            return _build_date(int(match["year"]), match["month"], int(match["day"]))
    return None


def is_date_not_given(value: object) -> bool:
    """Return whether `value` states that there is no date, as opposed to being blank."""
    return NOT_GIVEN_PATTERN.search(clean_text(value)) is not None


def _build_date(year: int, month_text: str, day: int) -> datetime.date | None:
    if not MIN_YEAR <= year <= MAX_YEAR:
        return None
    month = int(month_text) if month_text.isdigit() else MONTH_PREFIXES.index(month_text.lower()) + 1
    try:
        return datetime.date(year, month, day)
    except ValueError:
        return None
