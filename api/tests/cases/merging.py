from cases.merge import RecordOrigin, merge_court_record
from courts.records import CourtRecord


def merge_record(case, origin=RecordOrigin.COURT_SOURCE, **fields):
    """Merge a court record with `fields` into `case`, reload `case` and return the change."""
    change = merge_court_record(case.id, CourtRecord(**{"cnr": case.cnr, **fields}), origin)
    case.refresh_from_db()
    return change
