"""react-native-passkey may omit a credential's `type` and `rawId`, so only `id` and `response` are read."""

from datetime import UTC
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from webauthn.helpers import base64url_to_bytes, bytes_to_base64url, structs

from config.serializers import CamelCaseSerializer


@extend_schema_field(str)
class Base64UrlField(serializers.Field):
    default_error_messages = {"invalid": "Must be a base64url string."}

    def to_internal_value(self, data: Any) -> bytes:
        text = serializers.CharField(max_length=16_384).run_validation(data)
        try:
            return base64url_to_bytes(text)
        except ValueError:
            self.fail("invalid")


class AuthenticatorResponseSerializer(CamelCaseSerializer):
    # WebAuthn capitalizes the whole abbreviation, which the conversion from snake_case would not.
    clientDataJSON = Base64UrlField(source="client_data_json")


class AttestationSerializer(AuthenticatorResponseSerializer):
    attestation_object = Base64UrlField()


class AssertionSerializer(AuthenticatorResponseSerializer):
    authenticator_data = Base64UrlField()
    signature = Base64UrlField()


class RegistrationCredentialSerializer(serializers.Serializer):
    id = Base64UrlField()
    response = AttestationSerializer()

    def validate(self, attrs: dict[str, Any]) -> structs.RegistrationCredential:
        response = structs.AuthenticatorAttestationResponse(**attrs["response"])
        return structs.RegistrationCredential(bytes_to_base64url(attrs["id"]), attrs["id"], response)


class AuthenticationCredentialSerializer(serializers.Serializer):
    id = Base64UrlField()
    response = AssertionSerializer()

    def validate(self, attrs: dict[str, Any]) -> structs.AuthenticationCredential:
        response = structs.AuthenticatorAssertionResponse(**attrs["response"])
        return structs.AuthenticationCredential(bytes_to_base64url(attrs["id"]), attrs["id"], response)


class PasskeyRegistrationSerializer(serializers.Serializer):
    credential = RegistrationCredentialSerializer()
    name = serializers.CharField(max_length=100, default="Passkey")


class PasskeyVerificationSerializer(serializers.Serializer):
    credential = AuthenticationCredentialSerializer()


class PasskeySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    created_at = serializers.DateTimeField(default_timezone=UTC)
    last_used_at = serializers.DateTimeField(default_timezone=UTC, allow_null=True)
