from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from cases.models import Judgment
from files.models import Attachment
from files.storage import release_files


@receiver(post_delete, sender=Attachment)
def handle_attachment_deleted(instance: Attachment, **kwargs: Any) -> None:
    release_files(instance.storage_key, instance.thumbnail_key)


@receiver(post_delete, sender=Judgment)
def handle_judgment_deleted(instance: Judgment, **kwargs: Any) -> None:
    release_files(instance.file_key)
