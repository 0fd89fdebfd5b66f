"""The write path that makes a change visible to pulls.

A user's revision counter stays locked until the commit, so that user's revisions commit in ascending order
and a cursor cannot skip one.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from cases.effective_date import compute_effective_dates
from cases.models import Case, CaseAccess, RevisionCounter
from cases.signals import cases_changed, send_after_commit

INSERT_BATCH_SIZE = 500


class CaseDeletedError(NotFound):
    """The case was deleted before the write acquired its lock."""


@contextmanager
def write_case(case_id: UUID) -> Iterator[Case]:
    """Lock and yield the case, then save it and give it a new revision for each of its users.

    Write one case per transaction, and make no network call inside the block.
    """
    with transaction.atomic():
        case = Case.objects.select_for_update().filter(id=case_id).first()
        if case is None:
            raise CaseDeletedError
        previous_reader_ids = get_reader_ids(case_id)
        yield case
        # Model.delete() clears the primary key.
        if case.pk is not None:
            case.effective_next_hearing, case.conflicting_next_hearing = compute_effective_dates(case)
            case.save()
        _publish_change(case_id, previous_reader_ids | get_reader_ids(case_id))


@transaction.atomic
def insert_cases(owner_id: UUID, cases: Sequence[Case]) -> None:
    """Insert new cases of one owner. Raise IntegrityError and insert none if an id or a CNR is already used."""
    for case in cases:
        # A new case has no adjournment, so the court's date applies.
        case.effective_next_hearing = case.next_hearing
    Case.objects.bulk_create(cases, batch_size=INSERT_BATCH_SIZE)
    first_revision = _reserve_revisions(owner_id, len(cases))
    accesses = [
        CaseAccess(user_id=owner_id, case_id=case.id, role=CaseAccess.Role.OWNER, revision=revision)
        for revision, case in enumerate(cases, start=first_revision)
    ]
    CaseAccess.objects.bulk_create(accesses, batch_size=INSERT_BATCH_SIZE)
    send_after_commit(cases_changed, user_ids=frozenset([owner_id]))


def get_reader_ids(case_id: UUID) -> frozenset[UUID]:
    return frozenset(CaseAccess.objects.filter(case_id=case_id, is_removed=False).values_list("user_id", flat=True))


def _publish_change(case_id: UUID, user_ids: frozenset[UUID]) -> None:
    # Every transaction locks counters in the same order, which prevents deadlocks.
    for user_id in sorted(user_ids):
        CaseAccess.objects.filter(case_id=case_id, user_id=user_id).update(revision=_reserve_revisions(user_id, 1))
    send_after_commit(cases_changed, user_ids=user_ids)


def _reserve_revisions(user_id: UUID, revision_count: int) -> int:
    """Return the first of `revision_count` consecutive new revisions."""
    counter, _ = RevisionCounter.objects.select_for_update().get_or_create(user_id=user_id)
    first_revision = counter.value + 1
    counter.value += revision_count
    counter.save()
    return first_revision
