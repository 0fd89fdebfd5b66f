"""Turns an uploaded file of any supported format into rows."""

import dataclasses
from collections.abc import Iterable
from datetime import date
from typing import NamedTuple

from imports.cnr_lists import normalize_characters, parse_cnr_list, split_rows
from imports.errors import ImportFileError, UnsupportedFileError
from imports.my_cases import is_my_cases_text, list_entries, parse_entry
from imports.rows import CaseRow, RejectedRow
from imports.workbooks import parse_workbook

MAX_CASE_COUNT = 20_000
ZIP_SIGNATURE = b"PK\x03\x04"
# PDF and the old Office formats store only part of their text verbatim, so a search would silently miss CNRs.
UNSUPPORTED_SIGNATURES = (b"%PDF-", b"\xd0\xcf\x11\xe0")


class ParsedFile(NamedTuple):
    # One per CNR.
    case_rows: list[CaseRow]
    rejected_rows: list[RejectedRow]


def parse_import_file(content: bytes) -> ParsedFile:
    """Raise ImportFileError when `content` is unreadable, has no CNR or exceeds a limit."""
    rows_by_cnr: dict[str, CaseRow] = {}
    rejected_rows = []
    for row in _parse_rows(content):
        if isinstance(row, RejectedRow):
            rejected_rows.append(row)
        elif row.cnr in rows_by_cnr:
            rows_by_cnr[row.cnr] = _combine_duplicates(rows_by_cnr[row.cnr], row)
        else:
            rows_by_cnr[row.cnr] = row
        _check_case_count(len(rows_by_cnr) + len(rejected_rows))
    if not rows_by_cnr and not rejected_rows:
        detail = "No CNR was found. A CNR has 16 letters and digits, like KAMS020004482022."
        raise ImportFileError(400, "no_cnr", detail)
    return ParsedFile(list(rows_by_cnr.values()), rejected_rows)


def _parse_rows(content: bytes) -> Iterable[CaseRow | RejectedRow]:
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnsupportedFileError
    if content.startswith(ZIP_SIGNATURE):
        return parse_workbook(content)
    # A CNR is ASCII, so it survives the replacement of text in another encoding.
    text = normalize_characters(content.decode(errors="replace"))
    if not is_my_cases_text(text):
        return parse_cnr_list(split_rows(text))
    entries = list_entries(content)
    _check_case_count(len(entries))
    return (parse_entry(entry, row_number) for row_number, entry in enumerate(entries, start=1))


def _check_case_count(case_count: int) -> None:
    if case_count > MAX_CASE_COUNT:
        detail = f"This file has more than {MAX_CASE_COUNT:,} cases. Split it and import each part."
        raise ImportFileError(413, "too_many_cases", detail)


def _combine_duplicates(*rows: CaseRow) -> CaseRow:
    latest_row = max(rows, key=lambda row: (row.record and row.record.last_hearing_date) or date.min)
    return dataclasses.replace(latest_row, note=latest_row.note or max(row.note for row in rows))
