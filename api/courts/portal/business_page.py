from courts.cleaning import clean_multiline_text
from courts.cnr import parse_cnr
from courts.dates import parse_date
from courts.portal.failures import build_page_error, check_cnr
from courts.portal.sections import Section, normalize_label, parse_sections, read_fields, split_lines
from courts.records import HearingBusiness

# A hearing without business text has only the other rows.
DAILY_STATUS_LABELS = {"business", "next purpose", "disposal date"}


def parse_business_page(page_html: str, expected_cnr: str) -> HearingBusiness:
    """Parse the portal's "Daily Status" of one hearing."""
    sections = parse_sections(page_html)
    table_fields = read_fields(sections)
    if DAILY_STATUS_LABELS.isdisjoint(table_fields):
        raise build_page_error(sections, "Business field")
    line_fields = _read_line_fields(sections)
    cnr = parse_cnr(line_fields.get("cnr number", ""))
    check_cnr(cnr, expected_cnr)
    return HearingBusiness(
        cnr=cnr, date=parse_date(line_fields.get("date")), text=clean_multiline_text(table_fields.get("business"))
    )


def _read_line_fields(sections: list[Section]) -> dict[str, str]:
    """Read "Label: value" lines. The first occurrence wins, since the business text below can hold such lines too."""
    fields: dict[str, str] = {}
    for section in sections:
        for line in split_lines(section.text):
            label, separator, value = line.partition(":")
            if separator:
                fields.setdefault(normalize_label(label), value)
    return fields
