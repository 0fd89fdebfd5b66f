from typing import Any

from rest_framework import serializers

from accounts.serializers import EmailAddressField
from config.serializers import CamelCaseSerializer, ResponseSerializer
from sharing.models import Share


class ShareSerializer(ResponseSerializer):
    case_id = serializers.UUIDField()

    class Meta:
        model = Share
        fields = ["id", "case_id", "kind", "grantee_email", "token", "url", "created_at", "revoked"]


class NewShareSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(Share.Kind.choices)
    grantee_email = EmailAddressField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == Share.Kind.ADVOCATE and not attrs.get("grantee_email"):
            raise serializers.ValidationError({"granteeEmail": "Enter the advocate’s email address."})
        return attrs
