from datetime import UTC
from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User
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


class CapabilitiesSerializer(serializers.Serializer):
    courtSource = serializers.BooleanField()
    sms = serializers.BooleanField()
    whatsapp = serializers.BooleanField()
    passkeys = serializers.BooleanField()


class UserSerializer(serializers.ModelSerializer):
    digestTime = HourMinuteField(source="digest_time", required=False)
    calendarSync = serializers.BooleanField(source="calendar_sync", required=False)
    autoSmsEnabled = serializers.BooleanField(source="auto_sms_enabled", read_only=True)
    autoSmsRequested = serializers.SerializerMethodField("is_auto_sms_requested")
    createdAt = serializers.DateTimeField(source="created_at", read_only=True, default_timezone=UTC)
    capabilities = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "name",
            "digestTime",
            "calendarSync",
            "autoSmsEnabled",
            "autoSmsRequested",
            "createdAt",
            "capabilities",
        ]
        read_only_fields = ["email"]

    def is_auto_sms_requested(self, user: User) -> bool:
        return user.auto_sms_requested_at is not None

    @extend_schema_field(CapabilitiesSerializer)
    def get_capabilities(self, user: User) -> dict[str, bool]:
        return {
            "courtSource": get_court_source() is not None,
            "sms": bool(settings.SMS_SENDER),
            "whatsapp": bool(settings.WHATSAPP_GATEWAY),
            "passkeys": bool(settings.PASSKEY_RP_ID),
        }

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


class PushTokenSerializer(serializers.Serializer):
    pushToken = serializers.CharField(source="push_token", max_length=4096, allow_null=True, allow_blank=True)
