"""Base serializers with camelCase keys. Fields are declared, and `validated_data` is keyed, in snake_case.

They have no docstrings, which the OpenAPI file would repeat as the description of every subclass.
"""

from datetime import UTC, datetime
from typing import Any

from django.db import models
from rest_framework import serializers

from config.timestamps import MIN_TIMESTAMP, truncate_to_milliseconds


class TimestampField(serializers.DateTimeField):
    """A timestamp in the format of JavaScript's `toISOString`, which sorts correctly as text."""

    def default_timezone(self) -> Any:
        return UTC

    def to_internal_value(self, value: Any) -> datetime:
        timestamp = truncate_to_milliseconds(super().to_internal_value(value))
        if timestamp < MIN_TIMESTAMP:
            raise serializers.ValidationError(f"Enter a time in or after {MIN_TIMESTAMP.year}.")
        return timestamp

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class CamelCaseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            first_word, *other_words = name.split("_")
            if other_words:
                field.source = field.source or name
            fields[first_word + "".join(map(str.capitalize, other_words))] = field
        return fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
    }


class ResponseSerializer(CamelCaseModelSerializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for field in fields.values():
            # The OpenAPI schema marks a read-only field as always present.
            field.read_only = True
            # Input limits do not hold for the court's text, so they must not appear in the schema.
            field.validators = []
        return fields
