"""The write path that makes a change visible to pulls.

A user's revision counter stays locked until the commit, so that user's revisions commit in ascending order
and a cursor cannot skip one.
"""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from itertools import groupby
from typing import Any
from uuid import UUID

from django.db import models, transaction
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


@contextmanager
def write_cases(case_ids: Collection[UUID]) -> Iterator[list[Case]]:
    """`write_case` in bulk, for changes that add or remove no reader. A deleted case is omitted."""
    with _lock_and_publish(case_ids) as locked_cases:
        cases = list(locked_cases.prefetch_related("adjournments"))
        yield cases
        for case in cases:
            case.effective_next_hearing, case.conflicting_next_hearing = compute_effective_dates(case)
        _update_rows(Case, cases, [field.name for field in Case._meta.fields if not field.primary_key])


def update_sync_state(case_ids: Collection[UUID], sync_error: Case.SyncError) -> None:
    """Record the outcome of a court check that changed no other field."""
    with _lock_and_publish(case_ids) as cases:
        if sync_error:
            cases.update(sync_state=Case.SyncState.ERROR, sync_error=sync_error)
        else:
            cases.update(sync_state=Case.SyncState.SYNCED, sync_error=sync_error, last_synced_at=timezone.now())


def get_reader_ids(case_id: UUID) -> frozenset[UUID]:
    return frozenset(CaseAccess.objects.filter(case_id=case_id, is_removed=False).values_list("user_id", flat=True))


def _publish_change(case_id: UUID, user_ids: frozenset[UUID]) -> None:
    # Every transaction locks counters in the same order, which prevents deadlocks.
    for user_id in sorted(user_ids):
        CaseAccess.objects.filter(case_id=case_id, user_id=user_id).update(revision=_reserve_revisions(user_id, 1))
    send_after_commit(cases_changed, user_ids=user_ids)


@contextmanager
def _lock_and_publish(case_ids: Collection[UUID]) -> Iterator[models.QuerySet[Case]]:
    """Lock all the cases before the first counter, both in ascending order, which cannot deadlock with `write_case`."""
    with transaction.atomic():
        locked_cases = Case.objects.filter(id__in=case_ids).select_for_update().order_by("id")
        locked_ids = list(locked_cases.values_list("id", flat=True))
        yield Case.objects.filter(id__in=locked_ids)
        accesses = list(CaseAccess.objects.filter(case_id__in=locked_ids, is_removed=False).order_by("user_id"))
        for user_id, group in groupby(accesses, key=lambda access: access.user_id):
            user_accesses = list(group)
            for revision, access in enumerate(user_accesses, start=_reserve_revisions(user_id, len(user_accesses))):
                access.revision = revision
        _update_rows(CaseAccess, accesses, ["revision"])
        send_after_commit(cases_changed, user_ids=frozenset(access.user_id for access in accesses))


def _update_rows(model: type[Any], rows: Sequence[models.Model], field_names: list[str]) -> None:
    # An upsert avoids the CASE expression per field that makes `bulk_update` slow.
    model.objects.bulk_create(rows, update_conflicts=True, unique_fields=["id"], update_fields=field_names)


def _reserve_revisions(user_id: UUID, revision_count: int) -> int:
    """Return the first of `revision_count` consecutive new revisions."""
    counter, _ = RevisionCounter.objects.select_for_update().get_or_create(user_id=user_id)
    first_revision = counter.value + 1
    counter.value += revision_count
    counter.save()
    return first_revision
