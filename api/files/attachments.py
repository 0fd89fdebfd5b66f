import re
from contextlib import nullcontext
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from cases.writes import write_case
from config.errors import ApiError
from files.models import Attachment
from files.storage import is_file_stored, retain_files, stage_file
from files.thumbnails import build_thumbnail

BINARY_MIME = "application/octet-stream"
MIME_PATTERN = re.compile(r"[a-z0-9.+_-]{1,127}/[a-z0-9.+_-]{1,127}")


def add_attachment(case_id: UUID, attachment_id: UUID, upload: UploadedFile) -> tuple[Attachment, bool]:
    """Return the attachment and whether it was created.

    A repeated `attachment_id` changes nothing, unless a restore has left the first upload without its stored file.
    """
    previous_attachment = _find_attachment(case_id, attachment_id)
    if previous_attachment and is_file_stored(previous_attachment.storage_key):
        return previous_attachment, False
    fields = {"name": upload.name, "mime": _get_mime(upload), "size_bytes": upload.size}
    thumbnail = build_thumbnail(upload)
    with (
        stage_file(upload) as storage_key,
        stage_file(thumbnail) if thumbnail else nullcontext() as thumbnail_key,
        write_case(case_id) as case,
    ):
        if previous_attachment:
            case.attachments.filter(storage_key=previous_attachment.storage_key).delete()
        # A retry can arrive while the first request is still saving its file.
        attachment, is_created = case.attachments.get_or_create(
            id=attachment_id, defaults={**fields, "storage_key": storage_key, "thumbnail_key": thumbnail_key}
        )
        retain_files(attachment.storage_key, attachment.thumbnail_key)
    return attachment, is_created


def _find_attachment(case_id: UUID, attachment_id: UUID) -> Attachment | None:
    attachment = Attachment.objects.filter(id=attachment_id).first()
    if attachment and attachment.case_id != case_id:
        raise ApiError(409, "id_conflict", "This file could not be saved. Add it again.")
    return attachment


def _get_mime(upload: UploadedFile) -> str:
    mime = (upload.content_type or "").lower()
    return mime if MIME_PATTERN.fullmatch(mime) else BINARY_MIME
