from rest_framework import serializers

from cases.fields import ResponseSerializer
from files.models import Attachment


class AttachmentSerializer(ResponseSerializer):
    # The other states exist only on the device that is uploading.
    upload_state = serializers.ChoiceField(["done"], default="done")

    class Meta:
        model = Attachment
        fields = ["id", "name", "mime", "size_bytes", "storage_key", "thumbnail_key", "upload_state", "created_at"]
