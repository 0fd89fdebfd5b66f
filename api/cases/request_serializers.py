from typing import Any

from rest_framework import serializers

from cases.fields import CnrField, MobileField, PageHtmlField
from cases.models import HEADER_FIELDS, MAX_TEXT_LENGTH, OWNER_FIELDS, Adjournment, Case, Client
from config.serializers import CamelCaseModelSerializer, CamelCaseSerializer, TimestampField
from config.timestamps import get_server_time

MANUAL_HEADER_FIELDS = (*HEADER_FIELDS, "status", "stage", "next_hearing")
IDENTIFYING_FIELDS = ("cnr", "case_number", "petitioner", "respondent", "label")


class BusinessPageSerializer(CamelCaseSerializer):
    page_html = PageHtmlField()


class CaseRefreshSerializer(CamelCaseSerializer):
    page_html = PageHtmlField(allow_null=True, default=None)


class CaseLookupSerializer(CaseRefreshSerializer):
    cnr = CnrField()


class CaseWriteSerializer(CamelCaseModelSerializer):
    cnr = CnrField(allow_null=True, required=False)
    page_html = PageHtmlField(allow_null=True, required=False)


class CaseCreateSerializer(CaseWriteSerializer):
    id = serializers.UUIDField(source="case_id")

    class Meta:
        model = Case
        fields = ["id", "cnr", "page_html", *MANUAL_HEADER_FIELDS, *OWNER_FIELDS]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not any(attrs.get(name) for name in IDENTIFYING_FIELDS):
            raise serializers.ValidationError({"cnr": "Enter a CNR, a case number or a party."})
        return attrs


class CaseEditSerializer(CaseWriteSerializer):
    updated_at = TimestampField()

    class Meta:
        model = Case
        fields = ["updated_at", "cnr", "page_html", *MANUAL_HEADER_FIELDS, *OWNER_FIELDS]


class DateChangeAcknowledgementSerializer(CamelCaseSerializer):
    date_changed_at = TimestampField()


class DeletionSerializer(CamelCaseSerializer):
    updated_at = TimestampField(default=get_server_time)


class NoteDeletionSerializer(DeletionSerializer):
    base_updated_at = TimestampField(required=False)


class NoteEditSerializer(CamelCaseSerializer):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, trim_whitespace=False)
    updated_at = TimestampField()
    base_updated_at = TimestampField(allow_null=True, required=False)
    dismissed_conflict_text = serializers.CharField(
        allow_blank=True, allow_null=True, required=False, trim_whitespace=False
    )


class AdjournmentEditSerializer(CamelCaseModelSerializer):
    next_date = serializers.DateField()

    class Meta:
        model = Adjournment
        fields = ["next_date", "kind", "purpose", "replaced_court_date", "is_resolved", "updated_at"]


class ClientEditSerializer(CamelCaseModelSerializer):
    mobile = MobileField()

    class Meta:
        model = Client
        fields = ["name", "mobile", "email", "notes", "bot_opt_in", "updated_at"]

    def validate_email(self, email: str | None) -> str | None:
        return email or None
