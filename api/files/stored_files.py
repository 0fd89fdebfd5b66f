"""Resolves a storage key to the attachment or judgment that refers to it, for a user who may read that case."""

from dataclasses import dataclass

from django.db.models import Q
from django.shortcuts import get_object_or_404

from accounts.models import User
from cases.access import get_owned_case, get_readable_cases
from cases.models import Judgment
from cases.writes import write_case
from files.judgments import remove_judgment_pdf
from files.models import Attachment
from files.thumbnails import THUMBNAIL_MIME


@dataclass(frozen=True)
class StoredFile:
    key: str
    name: str
    mime: str


def get_stored_file(user: User, key: str) -> StoredFile:
    record = _get_record(user, key)
    if isinstance(record, Judgment):
        return StoredFile(key, f"{record.kind}-order-{record.date}.pdf", "application/pdf")
    if key == record.thumbnail_key:
        return StoredFile(key, "thumbnail.jpg", THUMBNAIL_MIME)
    return StoredFile(key, record.name, record.mime)


def delete_stored_file(user: User, key: str) -> None:
    record = _get_record(user, key)
    case = get_owned_case(user, record.case_id)
    if isinstance(record, Judgment):
        remove_judgment_pdf(record)
    else:
        with write_case(case.id):
            get_object_or_404(case.attachments, storage_key=key).delete()


def _get_record(user: User, key: str) -> Attachment | Judgment:
    cases = get_readable_cases(user)
    attachment = Attachment.objects.filter(Q(storage_key=key) | Q(thumbnail_key=key), case__in=cases).first()
    return attachment or get_object_or_404(Judgment, file_key=key, case__in=cases)
