"""Response shapes of a case's records and of a preview."""

from rest_framework import serializers

from cases.merge_fields import DESCRIPTIVE_FIELDS, PROGRESS_FIELDS
from cases.models import Adjournment, Case, Client, Hearing, HearingNote, Judgment
from config.serializers import ResponseSerializer
from courts.records import CourtHearing

COURT_FIELDS = ("cnr", *DESCRIPTIVE_FIELDS, *PROGRESS_FIELDS)


class HearingSerializer(ResponseSerializer):
    class Meta:
        model = Hearing
        fields = ["id", "date", "judge", "business", "is_business_fetched", "purpose", "next_date"]


class JudgmentSerializer(ResponseSerializer):
    class Meta:
        model = Judgment
        fields = ["id", "kind", "date", "title", "source_ref", "file_key"]


class HearingNoteSerializer(ResponseSerializer):
    class Meta:
        model = HearingNote
        fields = ["id", "hearing_date", "text", "conflict_text", "updated_at"]


class AdjournmentSerializer(ResponseSerializer):
    next_date = serializers.DateField()

    class Meta:
        model = Adjournment
        fields = ["hearing_date", "next_date", "purpose", "kind", "replaced_court_date", "is_resolved", "updated_at"]


class ClientSerializer(ResponseSerializer):
    class Meta:
        model = Client
        fields = ["id", "name", "mobile", "email", "notes", "bot_opt_in", "updated_at"]


class PreviewHearingSerializer(ResponseSerializer):
    business = serializers.SerializerMethodField()

    class Meta:
        model = Hearing
        fields = ["date", "judge", "business", "purpose", "next_date"]

    def get_business(self, hearing: CourtHearing) -> str:
        return hearing.business or ""


class PreviewOrderSerializer(ResponseSerializer):
    class Meta:
        model = Judgment
        fields = ["kind", "date", "title", "source_ref"]


class CasePreviewSerializer(ResponseSerializer):
    """A court record that is not saved. Its fields have the same names and types as those of a case."""

    hearings = PreviewHearingSerializer(many=True)
    orders = PreviewOrderSerializer(many=True)

    class Meta:
        model = Case
        fields = [*COURT_FIELDS, "hearings", "orders"]
