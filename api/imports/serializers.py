from django.utils.text import Truncator
from rest_framework import serializers

from cases.models import Case
from cases.presentation import format_advocate_title, format_case_number
from config.serializers import CamelCaseSerializer
from config.uploads import UploadField
from imports.importing import Comparison
from imports.rows import RejectedRow

MAX_VALUE_LENGTH = 80


class ImportSerializer(CamelCaseSerializer):
    file = UploadField()
    dry_run = serializers.BooleanField(default=False, help_text="Return the counts and change nothing.")
    use_file_dates = serializers.BooleanField(default=False, help_text="Apply the file's side of `dateConflicts`.")


class DateConflictSerializer(CamelCaseSerializer):
    case_id = serializers.UUIDField(source="case.id")
    cnr = serializers.CharField(source="row.cnr")
    case_number = serializers.SerializerMethodField("get_case_number")
    title = serializers.SerializerMethodField()
    stored_status = serializers.ChoiceField(Case.Status.choices, source="case.status")
    stored_next_hearing = serializers.DateField(source="case.next_hearing", allow_null=True)
    file_status = serializers.ChoiceField(Case.Status.choices, source="row.record.status")
    file_next_hearing = serializers.DateField(source="row.record.next_hearing", allow_null=True)
    has_other_changes = serializers.BooleanField(
        source="has_changes", help_text="The case is in `updatedCount` even without `useFileDates`."
    )

    def get_case_number(self, conflict: Comparison) -> str:
        return format_case_number(conflict.case)

    def get_title(self, conflict: Comparison) -> str:
        return format_advocate_title(conflict.case)


class RejectedRowSerializer(serializers.Serializer):
    row = serializers.IntegerField()
    sheet = serializers.CharField(allow_blank=True)
    value = serializers.SerializerMethodField("truncate_value")
    reason = serializers.CharField()

    def truncate_value(self, row: RejectedRow) -> str:
        return Truncator(row.value).chars(MAX_VALUE_LENGTH)


class ImportResultSerializer(CamelCaseSerializer):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    date_conflicts = DateConflictSerializer(many=True)
    rejected_rows = RejectedRowSerializer(many=True)
