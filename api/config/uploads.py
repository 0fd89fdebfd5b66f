"""The size limit of an attachment, a judgment PDF and an import."""

from typing import Any

from django.core.files import File
from rest_framework import serializers

from config.errors import ApiError

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise ApiError(413, "file_too_large", f"This file is larger than {MAX_FILE_MEGABYTES} MB.")


class UploadField(serializers.FileField):
    default_error_messages = {"empty": "This file is empty."}

    def to_internal_value(self, data: Any) -> File:
        file = super().to_internal_value(data)
        check_file_size(file.size)
        return file
