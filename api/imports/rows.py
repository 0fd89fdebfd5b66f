from dataclasses import dataclass

from courts.records import CourtRecord


@dataclass(frozen=True, kw_only=True)
class CaseRow:
    cnr: str
    # None when the file holds only the CNR.
    record: CourtRecord | None = None
    note: str = ""


@dataclass(frozen=True, kw_only=True)
class RejectedRow:
    # Counted from 1: a row of a table, or a record of the official app's export.
    row: int
    # Empty unless the file has several sheets.
    sheet: str = ""
    value: str = ""
    reason: str
