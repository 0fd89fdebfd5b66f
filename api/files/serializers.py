from django.core.files import File
from rest_framework import serializers

from config.serializers import ResponseSerializer
from files.models import Attachment
from files.storage import check_file_size


class AttachmentSerializer(ResponseSerializer):
    case_id = serializers.UUIDField()
    # The other states exist only on the device that is uploading.
    upload_state = serializers.ChoiceField(["done"], default="done")

    class Meta:
        model = Attachment
        fields = [
            "id",
            "case_id",
            "name",
            "mime",
            "size_bytes",
            "storage_key",
            "thumbnail_key",
            "upload_state",
            "created_at",
        ]


class FileUploadSerializer(serializers.Serializer):
    file = serializers.FileField(error_messages={"empty": "This file is empty."})

    def validate_file(self, file: File) -> File:
        check_file_size(file.size)
        return file


class AttachmentUploadSerializer(FileUploadSerializer):
    id = serializers.UUIDField()
