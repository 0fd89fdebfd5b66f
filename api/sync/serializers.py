from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cases.models import OWNER_FIELDS, Case, CaseAccess
from cases.serializers import (
    COURT_FIELDS,
    AdjournmentSerializer,
    ClientSerializer,
    HearingNoteSerializer,
    HearingSerializer,
    JudgmentSerializer,
)
from config.serializers import CamelCaseSerializer, ResponseSerializer, TimestampField
from files.serializers import AttachmentSerializer
from messaging.serializers import MessageLogSerializer
from sharing.serializers import ShareSerializer


@extend_schema_field(HearingSerializer(many=True))
class SerializedHearingsField(serializers.JSONField):
    def get_attribute(self, case: Case) -> list[dict[str, Any]]:
        # A case is in a reference cycle with its prefetched records, which would keep its hearings in memory.
        return vars(case).pop("serialized_hearings")


class CaseSerializer(ResponseSerializer):
    """A case with all the records that the caller may read."""

    owner_id = serializers.UUIDField()
    owner_name = serializers.CharField(source="owner.display_name")
    role = serializers.ChoiceField(CaseAccess.Role.choices)
    date_changed = serializers.BooleanField()
    date_changed_at = TimestampField(allow_null=True)
    remarks = serializers.SerializerMethodField()
    updated_at = TimestampField()
    hearings = SerializedHearingsField()
    judgments = JudgmentSerializer(many=True, source="readable_judgments")
    notes = HearingNoteSerializer(many=True, source="readable_notes")
    adjournments = AdjournmentSerializer(many=True, source="readable_adjournments")
    clients = ClientSerializer(many=True, source="readable_clients")
    attachments = AttachmentSerializer(many=True, source="readable_attachments")
    shares = ShareSerializer(many=True, source="readable_shares")
    messages = MessageLogSerializer(many=True, source="readable_messages")

    class Meta:
        model = Case
        fields = [
            "id",
            "owner_id",
            "owner_name",
            "role",
            *COURT_FIELDS,
            "prev_next_hearing",
            "date_changed",
            "date_changed_at",
            "effective_next_hearing",
            "conflicting_next_hearing",
            "last_business",
            "sync_state",
            "sync_error",
            "last_synced_at",
            "is_import_only",
            *OWNER_FIELDS,
            "updated_at",
            "created_at",
            "hearings",
            "judgments",
            "notes",
            "adjournments",
            "clients",
            "attachments",
            "shares",
            "messages",
        ]

    def get_remarks(self, case: Case) -> str:
        return case.remarks if case.owner_id == self.context["reader"].id else ""


class ChangePageSerializer(CamelCaseSerializer):
    cases = CaseSerializer(many=True)
    removed_case_ids = serializers.ListField(child=serializers.UUIDField())
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
