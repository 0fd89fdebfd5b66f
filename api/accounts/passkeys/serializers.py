"""react-native-passkey may omit a credential's `type` and `rawId`, so only `id` and `response` are read."""

from datetime import UTC
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from webauthn.helpers import base64url_to_bytes, bytes_to_base64url, structs


@extend_schema_field(str)
class Base64UrlField(serializers.Field):
    default_error_messages = {"invalid": "Must be a base64url string."}

    def to_internal_value(self, data: Any) -> bytes:
        text = serializers.CharField(max_length=16_384).run_validation(data)
        try:
            return base64url_to_bytes(text)
        except ValueError:
            self.fail("invalid")


class AttestationSerializer(serializers.Serializer):
    clientDataJSON = Base64UrlField(source="client_data_json")
    attestationObject = Base64UrlField(source="attestation_object")


class AssertionSerializer(serializers.Serializer):
    clientDataJSON = Base64UrlField(source="client_data_json")
    authenticatorData = Base64UrlField(source="authenticator_data")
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


class PasskeySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    createdAt = serializers.DateTimeField(source="created_at", default_timezone=UTC)
    lastUsedAt = serializers.DateTimeField(source="last_used_at", default_timezone=UTC, allow_null=True)
