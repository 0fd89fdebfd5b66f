"""The effective next date. The app has the same rule, and both are tested against one table of examples."""

from datetime import date
from typing import NamedTuple

from cases.models import Adjournment, Case


class EffectiveDates(NamedTuple):
    """In a conflict, `next_hearing` is the earlier date and `conflicting_next_hearing` the later one."""

    next_hearing: date | None
    conflicting_next_hearing: date | None = None


def find_latest_adjournment(case: Case) -> Adjournment | None:
    # Filtering in Python lets a bulk write use prefetched rows.
    adjournments = [adjournment for adjournment in case.adjournments.all() if not adjournment.is_deleted]
    return max(adjournments, key=lambda adjournment: adjournment.hearing_date, default=None)


def compute_effective_dates(case: Case) -> EffectiveDates:
    if case.is_disposed:
        return EffectiveDates(None)
    court_date = case.next_hearing
    adjournment = find_latest_adjournment(case)
    if adjournment is None or adjournment.next_date is None or _is_superseded(adjournment, case):
        return EffectiveDates(court_date)
    if court_date is None or _is_court_date_outdated(court_date, adjournment):
        return EffectiveDates(adjournment.next_date)
    return EffectiveDates(*sorted([court_date, adjournment.next_date]))


def _is_superseded(adjournment: Adjournment, case: Case) -> bool:
    has_later_hearing = case.last_hearing_date is not None and case.last_hearing_date > adjournment.hearing_date
    return adjournment.is_resolved or has_later_hearing or case.next_hearing == adjournment.next_date


def _is_court_date_outdated(court_date: date, adjournment: Adjournment) -> bool:
    if court_date == adjournment.replaced_court_date:
        return True
    if adjournment.kind == Adjournment.Kind.HEARD:
        return court_date <= adjournment.hearing_date
    return court_date < adjournment.hearing_date
