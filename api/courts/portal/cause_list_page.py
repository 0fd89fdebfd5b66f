import datetime
import re

from courts.cleaning import clean_advocates, clean_number, clean_text, split_sides
from courts.cnr import CNR_PATTERN
from courts.dates import parse_date
from courts.portal.failures import build_page_error, get_page_text
from courts.portal.sections import Row, Section, normalize_label, parse_sections, split_lines
from courts.records import CauseList, CauseListRow

EMPTY_LIST_MESSAGE = "record not found"
# The link's first argument is an all-digit case id, and its second is the CNR.
CNR_ARGUMENT_PATTERN = re.compile(rf"""['"](?=[A-Z])({CNR_PATTERN.pattern})['"]""")


def parse_cause_list_page(page_html: str) -> CauseList:
    sections = parse_sections(page_html)
    for section in sections:
        for index, row in enumerate(section.rows):
            # Only a label's first word is stable: the last column is "Advocate" or "Advocate Name".
            labels = [normalize_label(cell).partition(" ")[0] for cell in row.cells]
            if {"sr", "cases", "party"} <= set(labels):
                court, date = _parse_title(section)
                return CauseList(court=court, date=date, rows=_parse_rows(labels, section.rows[index + 1 :]))
    if EMPTY_LIST_MESSAGE in get_page_text(sections):
        return CauseList()
    raise build_page_error(sections, "cause list table")


def _parse_title(section: Section) -> tuple[str, datetime.date | None]:
    """Return the court and the date from the lines that end with "Civil Cases Listed on 12-10-2026".

    The lines are the establishment, "In the court of: <judge>" and the designation, which can be blank.
    """
    court = ""
    for line in split_lines(section.text):
        label = normalize_label(line)
        if "listed on" in label:
            return court, parse_date(line)
        if not label.startswith(("in the court of", "vc url")):
            court = line
    return "", None


def _parse_rows(labels: list[str], table_rows: list[Row]) -> tuple[CauseListRow, ...]:
    rows = []
    purpose = ""
    for table_row in table_rows:
        cells = dict(zip(labels, table_row.cells, strict=False))
        if len(table_row.cells) == 1:
            # A full-width row is the heading of the cases below it.
            purpose = clean_text(table_row.cells[0]) or purpose
        elif item_number := clean_number(clean_text(cells.get("sr")).rstrip(".)")):
            rows.append(_parse_row(int(item_number), cells, table_row.link_scripts, purpose))
    return tuple(rows)


def _parse_row(item_number: int, cells: dict[str, str], link_scripts: list[str], purpose: str) -> CauseListRow:
    case_lines = split_lines(cells.get("cases", "").strip().removeprefix("View"))
    cnr_match = CNR_ARGUMENT_PATTERN.search(" ".join(link_scripts))
    petitioner, respondent = split_sides(cells.get("party"))
    return CauseListRow(
        item_number=item_number,
        case_number=next(iter(case_lines), ""),
        cnr=cnr_match[1] if cnr_match else None,
        petitioner=petitioner,
        respondent=respondent,
        advocates=clean_advocates(split_lines(cells.get("advocate", ""))),
        purpose=purpose,
    )
