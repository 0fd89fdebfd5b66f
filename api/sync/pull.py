from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Func, JSONField, OuterRef, Prefetch, Q, QuerySet
from django.db.models.functions import JSONObject

from accounts.models import User
from cases.access import get_readable_cases
from cases.models import Adjournment, Case, CaseAccess, Client, Hearing, HearingNote, Judgment
from cases.serializers import HearingSerializer
from files.models import Attachment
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
    changed_accesses = CaseAccess.objects.filter(user=user, revision__gt=revision).order_by("revision")
    accesses = list(changed_accesses.values_list("case_id", "is_removed", "revision", named=True)[: PAGE_SIZE + 1])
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
    return (
        get_readable_cases(user)
        .annotate(
            role=F("accesses__role"),
            date_changed=F("accesses__date_changed"),
            date_changed_at=F("accesses__date_changed_at"),
            serialized_hearings=_build_hearings_subquery(),
        )
        .order_by("accesses__revision")
        .select_related("owner")
        .prefetch_related(*_build_record_prefetches(user))
    )


def _build_record_prefetches(user: User) -> list[Prefetch]:
    is_owner = Q(case__owner=user)
    querysets_by_relation: dict[str, QuerySet] = {
        "judgments": Judgment.objects.all(),
        "notes": HearingNote.objects.exclude(text="", conflict_texts=[]).defer("edit_digests"),
        "adjournments": Adjournment.objects.filter(is_deleted=False),
        "clients": Client.objects.filter(is_owner, is_deleted=False),
        "attachments": Attachment.objects.all(),
        "shares": Share.objects.filter(is_owner | Q(grantee_email=user.email), revoked=False),
        "messages": MessageLog.objects.filter(is_owner),
    }
    return [
        Prefetch(relation, queryset, to_attr=f"readable_{relation}")
        for relation, queryset in querysets_by_relation.items()
    ]


def _build_hearings_subquery() -> Func:
    """Serialize hearings in PostgreSQL: a page has thousands, and model instances would dominate its cost."""
    columns_by_key = {key: field.source for key, field in HearingSerializer().fields.items()}
    hearings = Hearing.objects.filter(case=OuterRef("pk")).order_by("date", "ordinal")
    objects = ArraySubquery(hearings.values(json=JSONObject(**columns_by_key)))
    # One JSON document per case decodes faster than one per hearing, and its objects share their key strings.
    return Func(objects, function="to_jsonb", output_field=JSONField())
