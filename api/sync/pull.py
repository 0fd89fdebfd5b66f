from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Prefetch, Q, QuerySet

from accounts.models import User
from cases.access import get_readable_cases
from cases.models import Adjournment, Case, Client, HearingNote
from messaging.models import MessageLog
from sharing.models import Share
from sync.cursor import format_cursor, get_epoch, parse_revision

PAGE_SIZE = 100


@dataclass(frozen=True, kw_only=True)
class ChangePage:
    cases: list[Case]
    removed_case_ids: list[UUID]
    cursor: str
    has_more: bool


def pull_changes(user: User, since: str) -> ChangePage:
    epoch = get_epoch()
    revision = parse_revision(since, epoch) if since else 0
    # Access rows are read before the cases: a write in between gets a later revision and is pulled again.
    accesses = list(user.case_accesses.filter(revision__gt=revision).order_by("revision")[: PAGE_SIZE + 1])
    page_accesses = accesses[:PAGE_SIZE]
    case_ids = [access.case_id for access in page_accesses if not access.is_removed]
    return ChangePage(
        cases=list(get_whole_cases(user).filter(id__in=case_ids)) if case_ids else [],
        removed_case_ids=[access.case_id for access in page_accesses if access.is_removed],
        cursor=format_cursor(epoch, page_accesses[-1].revision if page_accesses else revision),
        has_more=len(accesses) > PAGE_SIZE,
    )


def get_whole_cases(user: User) -> QuerySet[Case]:
    """Return the cases of `user` for CaseSerializer, with only the records that their role may read."""
    is_owner = Q(case__owner=user)
    return (
        get_readable_cases(user)
        .annotate(
            role=F("accesses__role"),
            date_changed=F("accesses__date_changed"),
            date_changed_at=F("accesses__date_changed_at"),
        )
        .order_by("accesses__revision")
        .select_related("owner")
        .prefetch_related(
            "hearings",
            "judgments",
            "attachments",
            Prefetch("notes", HearingNote.objects.exclude(text="", conflict_texts=[]).defer("edit_digests")),
            Prefetch("adjournments", Adjournment.objects.filter(is_deleted=False)),
            Prefetch("clients", Client.objects.filter(is_owner, is_deleted=False)),
            Prefetch("messages", MessageLog.objects.filter(is_owner)),
            Prefetch("shares", Share.objects.filter(is_owner | Q(grantee_email=user.email), revoked=False)),
        )
    )
