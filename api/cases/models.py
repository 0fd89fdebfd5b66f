"""A case and its records. Change them only inside `cases.writes.write_case`, or devices will not pull the change."""

import datetime
import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from config.timestamps import MIN_TIMESTAMP

MAX_LINE_LENGTH = 500
MAX_TEXT_LENGTH = 5000

HEADER_FIELDS = (
    "case_type",
    "case_number",
    "year",
    "court",
    "establishment",
    "state",
    "district",
    "petitioner",
    "respondent",
    "advocates",
    "fir",
    "filing_date",
)
OWNER_FIELDS = ("label", "office_file_number", "represented_party", "remarks")


class Case(models.Model):
    class Status(models.TextChoices):
        PENDING = "pending"
        DISPOSED = "disposed"

    class SyncState(models.TextChoices):
        PENDING_FETCH = "pending_fetch"
        SYNCED = "synced"
        ERROR = "error"

    class SyncError(models.TextChoices):
        NONE = ""
        NOT_FOUND = "not_found"
        UNAVAILABLE = "unavailable"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="cases")
    cnr = models.CharField(max_length=16, null=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now)

    # The court's fields. `max_length` limits what the owner types for a manual case, not what the court sends.
    case_type = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    case_number = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    year = models.PositiveSmallIntegerField(null=True)
    court = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    establishment = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    state = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    district = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    petitioner = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    respondent = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    additional_petitioners = ArrayField(models.TextField(), default=list)
    additional_respondents = ArrayField(models.TextField(), default=list)
    advocates = ArrayField(models.TextField(max_length=MAX_LINE_LENGTH), default=list, blank=True, size=100)
    acts = ArrayField(models.TextField(), default=list)
    fir = models.TextField(null=True, blank=True, max_length=MAX_LINE_LENGTH)  # noqa: DJ001
    status = models.TextField(choices=Status, default=Status.PENDING)
    stage = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    disposal = models.TextField(blank=True)
    filing_date = models.DateField(null=True)
    decision_date = models.DateField(null=True)
    last_hearing_date = models.DateField(null=True)
    next_hearing = models.DateField(null=True)
    prev_next_hearing = models.DateField(null=True)
    last_business = models.TextField(blank=True)

    effective_next_hearing = models.DateField(null=True, db_index=True)
    conflicting_next_hearing = models.DateField(null=True, db_index=True)

    sync_state = models.TextField(choices=SyncState, default=SyncState.SYNCED)
    sync_error = models.TextField(choices=SyncError, default=SyncError.NONE)
    last_synced_at = models.DateTimeField(null=True)
    # False while the court's fields come only from an import or from the owner.
    is_court_confirmed = models.BooleanField(default=False)
    # The last request for the court's dates, whatever its outcome.
    status_checked_at = models.DateTimeField(null=True)
    # When the court source is next asked for the history and orders. Null means that no fetch is scheduled.
    record_due_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)
    record_failure_count = models.PositiveSmallIntegerField(default=0)

    label = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    office_file_number = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    represented_party = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    remarks = models.TextField(blank=True, max_length=MAX_TEXT_LENGTH)
    # Null until the first edit: an edit queued offline is older than `created_at` and must still apply.
    edited_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["cnr", "owner"], name="unique_cnr_per_owner")]

    def __str__(self) -> str:
        return f"Case id={self.id}"

    @property
    def updated_at(self) -> datetime.datetime:
        return self.edited_at or self.created_at

    @property
    def is_disposed(self) -> bool:
        return self.status == self.Status.DISPOSED

    @property
    def is_import_only(self) -> bool:
        """Whether `last_synced_at` is the time of an import, and no check with the court has succeeded since."""
        return self.last_synced_at is not None and not self.is_court_confirmed


class Hearing(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="hearings")
    date = models.DateField()
    # Distinguishes several hearings on one date.
    ordinal = models.PositiveIntegerField(default=1)
    judge = models.TextField(blank=True)
    purpose = models.TextField(blank=True)
    next_date = models.DateField(null=True)
    business = models.TextField(blank=True)
    is_business_fetched = models.BooleanField(default=False)
    # When the court source is next asked for the business. Null means that no fetch is scheduled.
    business_due_at = models.DateTimeField(null=True)
    business_failure_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["date", "ordinal"]
        constraints = [models.UniqueConstraint(fields=["case", "date", "ordinal"], name="unique_hearing")]
        indexes = [
            models.Index(fields=["-date"], condition=models.Q(business_due_at__isnull=False), name="business_due")
        ]

    def __str__(self) -> str:
        return f"Hearing id={self.id}"


class Judgment(models.Model):
    class Kind(models.TextChoices):
        INTERIM = "interim"
        FINAL = "final"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="judgments")
    kind = models.TextField(choices=Kind)
    date = models.DateField()
    title = models.TextField(blank=True)
    source_ref = models.TextField()
    file_key = models.TextField(null=True, db_index=True)  # noqa: DJ001

    class Meta:
        ordering = ["date", "source_ref"]
        constraints = [models.UniqueConstraint(fields=["case", "source_ref"], name="unique_judgment")]

    def __str__(self) -> str:
        return f"Judgment id={self.id}"


class HearingNote(models.Model):
    """A note without `text` and `conflict_texts` is a tombstone."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="notes")
    hearing_date = models.DateField()
    text = models.TextField(blank=True)
    conflict_texts = ArrayField(models.TextField(), default=list)
    updated_at = models.DateTimeField(default=MIN_TIMESTAMP)
    # `updated_at` as its author sent it, before capping. The author's next edit names it as its base.
    submitted_updated_at = models.DateTimeField(null=True)
    # Digests of recent edits, to recognize a replayed request.
    edit_digests = ArrayField(models.TextField(), default=list)

    class Meta:
        ordering = ["hearing_date"]
        constraints = [models.UniqueConstraint(fields=["case", "hearing_date"], name="unique_hearing_note")]

    def __str__(self) -> str:
        return f"Hearing note id={self.id}"

    @property
    def conflict_text(self) -> str:
        return "\n\n".join(self.conflict_texts)


class EditableRecord(models.Model):
    """A record where the last writer wins. Deletion leaves a tombstone with only the key and `updated_at`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    updated_at = models.DateTimeField()
    is_deleted = models.BooleanField(default=False)

    class Meta:
        abstract = True


class Adjournment(EditableRecord):
    """The next date as the advocate heard it on `hearing_date`."""

    class Kind(models.TextChoices):
        HEARD = "heard"
        MOVED = "moved"

    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="adjournments")
    hearing_date = models.DateField()
    # Null only in a tombstone.
    next_date = models.DateField(null=True)
    purpose = models.TextField(blank=True, max_length=MAX_LINE_LENGTH)
    kind = models.TextField(choices=Kind)
    replaced_court_date = models.DateField(null=True)
    is_resolved = models.BooleanField(default=False)

    class Meta:
        ordering = ["hearing_date"]
        constraints = [models.UniqueConstraint(fields=["case", "hearing_date"], name="unique_adjournment")]

    def __str__(self) -> str:
        return f"Adjournment id={self.id}"


class Client(EditableRecord):
    case = models.ForeignKey(Case, on_delete=models.CASCADE, related_name="clients")
    name = models.TextField(max_length=MAX_LINE_LENGTH)
    mobile = models.CharField(max_length=10, db_index=True)
    email = models.EmailField(null=True, blank=True)  # noqa: DJ001
    notes = models.TextField(blank=True, max_length=MAX_TEXT_LENGTH)
    bot_opt_in = models.BooleanField(default=False)

    class Meta:
        ordering = ["name", "id"]

    def __str__(self) -> str:
        return f"Client id={self.id}"


class CaseAccess(models.Model):
    """One user's view of one case. `case` has no database constraint, because the row outlives the case."""

    class Role(models.TextChoices):
        OWNER = "owner"
        ADVOCATE = "advocate"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="case_accesses")
    case = models.ForeignKey(Case, on_delete=models.DO_NOTHING, db_constraint=False, related_name="accesses")
    role = models.TextField(choices=Role)
    revision = models.PositiveBigIntegerField(default=0)
    is_removed = models.BooleanField(default=False)
    date_changed = models.BooleanField(default=False)
    date_changed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "case"], name="unique_case_access")]
        indexes = [models.Index(fields=["user", "revision"], name="case_access_revision")]

    def __str__(self) -> str:
        return f"Access of user_id={self.user_id} to case_id={self.case_id}"


class RevisionCounter(models.Model):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    value = models.PositiveBigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Revision counter of user_id={self.user_id}"
