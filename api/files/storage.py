"""Saves and deletes stored files so that none outlives the row that refers to it."""

import logging
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from files.models import PendingDeletion

logger = logging.getLogger(__name__)

# Longer than any request, so that the periodic task cannot delete a file that is about to be retained.
STAGING_TIMEOUT = timedelta(hours=1)


def is_file_stored(key: str | None) -> bool:
    """The database can refer to a file that the storage lacks, after either was restored from a backup."""
    try:
        # S3Storage.exists() builds a boto3 session per thread, and under ASGI every request has a new thread.
        return key is not None and default_storage.size(key) > 0
    except FileNotFoundError:
        return False


@contextmanager
def stage_file(content: File) -> Iterator[str]:
    """Save `content` and yield its random key. The file is deleted unless the block commits `retain_files(key)`."""
    key = uuid.uuid4().hex
    PendingDeletion.objects.create(key=key, due_at=timezone.now() + STAGING_TIMEOUT)
    try:
        default_storage.save(key, content)
        yield key
    finally:
        _delete_files(PendingDeletion.objects.filter(key=key))


def retain_files(*keys: str | None) -> None:
    """Keep staged files. Call it in the transaction that stores their `keys`."""
    PendingDeletion.objects.filter(key__in=keys).delete()


def release_files(*keys: str | None) -> None:
    """Delete files after the commit. Call it in the transaction that removes their `keys`."""
    pending_deletions = [PendingDeletion(key=key) for key in keys if key]
    if pending_deletions:
        PendingDeletion.objects.bulk_create(pending_deletions, ignore_conflicts=True)
        transaction.on_commit(lambda: _delete_files(PendingDeletion.objects.filter(key__in=keys)), robust=True)


def delete_due_files() -> None:
    _delete_files(PendingDeletion.objects.filter(due_at__lte=timezone.now()))


def _delete_files(pending_deletions: QuerySet[PendingDeletion]) -> None:
    for pending_deletion in pending_deletions:
        try:
            default_storage.delete(pending_deletion.key)
        except (OSError, BotoCoreError, ClientError) as error:
            logger.warning("stored file key=%s was not deleted: %s", pending_deletion.key, error)
        else:
            pending_deletion.delete()
