from rest_framework import serializers

from config.serializers import ResponseSerializer
from config.uploads import UploadField
from files.models import Attachment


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
    file = UploadField()


class AttachmentUploadSerializer(FileUploadSerializer):
    id = serializers.UUIDField()
