"""Field-level rules of `cases.merge`. A blank court value never replaces a known one, and no row is deleted."""

import copy
from collections import Counter
from collections.abc import Iterable
from datetime import date

from cases.business import update_last_business
from cases.models import HEADER_FIELDS, Case, Hearing, Judgment
from courts.cleaning import MASKED_PARTY
from courts.records import CourtHearing, CourtOrder, CourtRecord

DESCRIPTIVE_FIELDS = (*HEADER_FIELDS, "additional_petitioners", "additional_respondents", "acts")
PROGRESS_FIELDS = ("status", "stage", "disposal", "decision_date", "last_hearing_date", "next_hearing")
HEARING_FIELDS = ("judge", "purpose", "next_date", "business")


def is_record_outdated(case: Case, record: CourtRecord) -> bool:
    if case.last_hearing_date is None:
        return False
    if record.last_hearing_date is not None:
        return record.last_hearing_date < case.last_hearing_date
    # Without a last hearing, only a disposal or a later next date shows that the record is current.
    return record.status == "pending" and (record.next_hearing or date.min) <= case.last_hearing_date


def is_header_changed(case: Case, record: CourtRecord) -> bool:
    """Return whether `merge_header` would change `case`."""
    merged_case = copy.copy(case)
    merge_header(merged_case, record)
    return any(getattr(merged_case, name) != getattr(case, name) for name in DESCRIPTIVE_FIELDS + PROGRESS_FIELDS)


def is_schedule_different(case: Case, record: CourtRecord) -> bool:
    """Return whether `record`, outdated or not, states another status or next date than `case` has."""
    states_next_hearing = record.next_hearing is not None or record.is_next_hearing_not_given
    return record.status != case.status or (states_next_hearing and record.next_hearing != case.next_hearing)


def merge_header(case: Case, record: CourtRecord) -> None:
    """Update `case` in memory. An outdated record only fills blank descriptive fields."""
    if is_record_outdated(case, record):
        fill_blank_fields(case, record)
    else:
        _copy_known_values(record, case, DESCRIPTIVE_FIELDS + PROGRESS_FIELDS, overwrite=True)
        _clear_obsolete_progress(case, record)
    if case.petitioner == MASKED_PARTY:
        case.additional_petitioners = [MASKED_PARTY] * len(case.additional_petitioners)
    if case.respondent == MASKED_PARTY:
        case.additional_respondents = [MASKED_PARTY] * len(case.additional_respondents)


def fill_blank_fields(case: Case, record: CourtRecord) -> bool:
    """Fill the blank descriptive fields of `case` in memory. Return whether any was filled."""
    return _copy_known_values(record, case, DESCRIPTIVE_FIELDS, overwrite=False)


def merge_hearings(case: Case, court_hearings: Iterable[CourtHearing], *, overwrite: bool) -> None:
    stored_hearings = {(hearing.date, hearing.ordinal): hearing for hearing in case.hearings.all()}
    count_by_date: Counter[date] = Counter()
    changed_hearings = []
    for court_hearing in court_hearings:
        count_by_date[court_hearing.date] += 1
        ordinal = count_by_date[court_hearing.date]
        stored_hearing = stored_hearings.get((court_hearing.date, ordinal))
        hearing = stored_hearing or Hearing(case=case, date=court_hearing.date, ordinal=ordinal)
        has_changed = _copy_known_values(court_hearing, hearing, HEARING_FIELDS, overwrite=overwrite)
        if court_hearing.business is not None and not hearing.is_business_fetched:
            hearing.is_business_fetched, hearing.business_due_at = True, None
            has_changed = True
        if has_changed or stored_hearing is None:
            changed_hearings.append(hearing)
    Hearing.objects.bulk_create(
        changed_hearings,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*HEARING_FIELDS, "is_business_fetched", "business_due_at"],
    )
    update_last_business(case)


def merge_judgments(case: Case, orders: Iterable[CourtOrder], *, overwrite: bool) -> None:
    stored_judgments = {judgment.source_ref: judgment for judgment in case.judgments.all()}
    new_judgments = []
    for order in orders:
        judgment = stored_judgments.get(order.source_ref)
        if judgment is None:
            new_judgments.append(
                Judgment(case=case, kind=order.kind, date=order.date, title=order.title, source_ref=order.source_ref)
            )
        elif _copy_known_values(order, judgment, ["title"], overwrite=overwrite):
            judgment.save(update_fields=["title"])
    Judgment.objects.bulk_create(new_judgments)


def _clear_obsolete_progress(case: Case, record: CourtRecord) -> None:
    if case.is_disposed or record.is_next_hearing_not_given:
        case.next_hearing = None
    if not case.is_disposed:
        case.decision_date = None
        case.disposal = ""


def _copy_known_values(source: object, target: object, field_names: Iterable[str], *, overwrite: bool) -> bool:
    """Copy non-blank values, into blank fields only unless `overwrite`. Return whether `target` changed."""
    has_changed = False
    for field_name in field_names:
        value, stored_value = getattr(source, field_name), getattr(target, field_name)
        if isinstance(value, tuple):
            value = list(value)
        if value and value != stored_value and (overwrite or not stored_value):
            setattr(target, field_name, value)
            has_changed = True
    return has_changed
