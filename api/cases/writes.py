"""The write path that makes a change visible to pulls.

A user's revision counter stays locked until the commit, so that user's revisions commit in ascending order
and a cursor cannot skip one.
"""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from itertools import groupby
from uuid import UUID

from django.db import transaction
from django.utils import timezone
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


@transaction.atomic
def update_sync_state(case_ids: Collection[UUID], sync_error: Case.SyncError) -> None:
    """Record for many cases the outcome of a court check that changed none of their other fields."""
    # As in `write_case`, every case is locked before the first counter.
    locked_cases = Case.objects.filter(id__in=case_ids).select_for_update().order_by("id")
    locked_ids = list(locked_cases.values_list("id", flat=True))
    cases = Case.objects.filter(id__in=locked_ids)
    if sync_error:
        cases.update(sync_state=Case.SyncState.ERROR, sync_error=sync_error)
    else:
        cases.update(sync_state=Case.SyncState.SYNCED, sync_error=sync_error, last_synced_at=timezone.now())
    _publish_accesses(list(CaseAccess.objects.filter(case_id__in=locked_ids, is_removed=False).order_by("user_id")))


def get_reader_ids(case_id: UUID) -> frozenset[UUID]:
    return frozenset(CaseAccess.objects.filter(case_id=case_id, is_removed=False).values_list("user_id", flat=True))


def _publish_change(case_id: UUID, user_ids: frozenset[UUID]) -> None:
    # Every transaction locks counters in the same order, which prevents deadlocks.
    for user_id in sorted(user_ids):
        CaseAccess.objects.filter(case_id=case_id, user_id=user_id).update(revision=_reserve_revisions(user_id, 1))
    send_after_commit(cases_changed, user_ids=user_ids)


def _publish_accesses(accesses: list[CaseAccess]) -> None:
    """Give new revisions to `accesses`, which must be in ascending order of `user_id`."""
    for user_id, group in groupby(accesses, key=lambda access: access.user_id):
        user_accesses = list(group)
        for revision, access in enumerate(user_accesses, start=_reserve_revisions(user_id, len(user_accesses))):
            access.revision = revision
    # An upsert is several times faster than the CASE expression of `bulk_update`.
    CaseAccess.objects.bulk_create(accesses, update_conflicts=True, unique_fields=["id"], update_fields=["revision"])
    send_after_commit(cases_changed, user_ids=frozenset(access.user_id for access in accesses))


def _reserve_revisions(user_id: UUID, revision_count: int) -> int:
    """Return the first of `revision_count` consecutive new revisions."""
    counter, _ = RevisionCounter.objects.select_for_update().get_or_create(user_id=user_id)
    first_revision = counter.value + 1
    counter.value += revision_count
    counter.save()
    return first_revision
