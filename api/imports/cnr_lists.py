"""Parser of any text or table that contains CNRs, in any column and under any title rows."""

import io
import re
from collections.abc import Iterable, Iterator

from imports.cnr_search import describe_mistyped_cnr, find_cnrs, find_mistyped_cnrs
from imports.errors import ImportFileError
from imports.rows import CaseRow, RejectedRow

# Fewer cells than this are a heading or a footnote.
MIN_CASE_CELL_COUNT = 3
# Above the 1,048,576 rows that a spreadsheet can save as CSV.
MAX_LINE_COUNT = 1_100_000

# Chat apps and word processors add zero-width marks, and replace hyphens and spaces.
INVISIBLE_PATTERN = re.compile("[\x00\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
DASH_PATTERN = re.compile("[\u2010-\u2015\u2212]")
SPACE_PATTERN = re.compile("[\u00a0\u2000-\u200a\u202f]")

DELIMITER_PATTERN = re.compile(r"[,;\t|]")
QUOTED_CELL_PATTERN = re.compile(r'(?<![^,;\t|\r\n])"((?:[^"]++|"")*+)"(?![^,;\t|\r\n])')
CNR_HEADER_PATTERN = re.compile(r"(?:CNR|CINO)[ _]?(?:NO\.?|NUMBER)?", re.IGNORECASE)


def normalize_characters(text: str) -> str:
    return SPACE_PATTERN.sub(" ", DASH_PATTERN.sub("-", INVISIBLE_PATTERN.sub("", text)))


def split_rows(text: str) -> Iterable[str]:
    """Return the lines of `text`. A line break in a quoted cell starts no row, whatever the delimiter."""
    if max(text.count("\n"), text.count("\r")) > MAX_LINE_COUNT:
        raise ImportFileError(413, "file_too_large", f"This file has more than {MAX_LINE_COUNT:,} lines.")
    unquoted_text = QUOTED_CELL_PATTERN.sub(lambda match: " / ".join(match[1].splitlines()), text)
    return io.StringIO(unquoted_text, newline=None)


def parse_cnr_list(row_texts: Iterable[str], sheet: str = "") -> Iterator[CaseRow | RejectedRow]:
    has_cnr_column = False
    for row_number, text in enumerate(row_texts, start=1):
        if not text.strip():
            continue
        if rows := _parse_row(text, row_number, sheet):
            yield from rows
            continue
        cells = list(filter(None, map(str.strip, DELIMITER_PATTERN.split(text))))
        if any(map(CNR_HEADER_PATTERN.fullmatch, cells)):
            has_cnr_column = True
        elif has_cnr_column and len(cells) >= MIN_CASE_CELL_COUNT and "total" not in cells[0].lower():
            yield RejectedRow(row=row_number, sheet=sheet, value=", ".join(cells), reason="This row has no CNR.")


def _parse_row(text: str, row_number: int, sheet: str) -> list[CaseRow | RejectedRow]:
    cnrs = find_cnrs(text)
    state_codes = {cnr[:2] for cnr in cnrs}
    # Beside a valid CNR, a similar value with another prefix is a policy or receipt number.
    mistyped_cnrs = [value for value in find_mistyped_cnrs(text) if not cnrs or value[:2] in state_codes]
    return [
        *(CaseRow(cnr=cnr) for cnr in cnrs),
        *(
            RejectedRow(row=row_number, sheet=sheet, value=value, reason=describe_mistyped_cnr(value))
            for value in mistyped_cnrs
        ),
    ]
