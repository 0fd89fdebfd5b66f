import dataclasses
import datetime

from courts.errors import ParseError
from courts.records import CourtHearing, CourtRecord


def normalize_record(record: CourtRecord) -> CourtRecord:
    """Apply the rules that hold for a parsed record of any source."""
    if not (record.case_type or record.case_number or record.petitioner):
        raise ParseError(f"record for cnr={record.cnr} has no case type, case number or petitioner")
    is_disposed = record.status == "disposed"
    hearing_dates = [record.last_hearing_date, *(hearing.date for hearing in record.hearings)]
    return dataclasses.replace(
        record,
        # A disposed case keeps its last listing date, and a restored case can keep its old decision.
        next_hearing=None if is_disposed else record.next_hearing,
        decision_date=record.decision_date if is_disposed else None,
        disposal=record.disposal if is_disposed else "",
        last_hearing_date=max(filter(None, hearing_dates), default=None),
        acts=tuple(dict.fromkeys(filter(None, record.acts))),
        hearings=tuple(sorted(record.hearings, key=lambda hearing: _get_hearing_sort_key(hearing, is_disposed))),
        orders=tuple(sorted(record.orders, key=lambda order: order.date)),
    )


def _get_hearing_sort_key(hearing: CourtHearing, is_disposed: bool) -> tuple[datetime.date, datetime.date]:
    """Sources list the rows of one day in different orders, so sort those by their next date.

    A row without one is a disposal: the day's last event, unless the case was restored.
    """
    return hearing.date, hearing.next_date or (datetime.date.max if is_disposed else datetime.date.min)
