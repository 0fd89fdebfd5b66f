from datetime import UTC
from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User
from config.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from courts.source import get_court_source


class EmailAddressField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


# The OpenAPI `time` format requires seconds and an offset.
@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class HourMinuteField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ["%H:%M"]


class CapabilitiesSerializer(CamelCaseSerializer):
    court_source = serializers.BooleanField()
    sms = serializers.BooleanField()
    whatsapp = serializers.BooleanField()
    passkeys = serializers.BooleanField()


class UserSerializer(CamelCaseModelSerializer):
    digest_time = HourMinuteField(required=False)
    auto_sms_requested = serializers.SerializerMethodField("is_auto_sms_requested")
    created_at = serializers.DateTimeField(read_only=True, default_timezone=UTC)
    capabilities = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "name",
            "digest_time",
            "calendar_sync",
            "auto_sms_enabled",
            "auto_sms_requested",
            "created_at",
            "capabilities",
        ]
        read_only_fields = ["email", "auto_sms_enabled"]

    def is_auto_sms_requested(self, user: User) -> bool:
        return user.auto_sms_requested_at is not None

    @extend_schema_field(CapabilitiesSerializer)
    def get_capabilities(self, user: User) -> dict[str, bool]:
        capabilities = {
            "court_source": get_court_source() is not None,
            "sms": bool(settings.SMS_SENDER),
            "whatsapp": bool(settings.WHATSAPP_GATEWAY),
            "passkeys": bool(settings.PASSKEY_RP_ID),
        }
        return CapabilitiesSerializer(capabilities).data

    def update(self, instance: User, validated_data: dict[str, Any]) -> User:
        # Saving every column would undo a concurrent change by the operator or another device.
        for name, value in validated_data.items():
            setattr(instance, name, value)
        instance.save(update_fields=validated_data.keys())
        return instance


class EmailSerializer(serializers.Serializer):
    email = EmailAddressField()


class CodeVerificationSerializer(EmailSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$", error_messages={"invalid": "Enter the six digits from the email."})


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = UserSerializer()


class PushTokenSerializer(CamelCaseSerializer):
    push_token = serializers.CharField(max_length=4096, allow_null=True, allow_blank=True)
