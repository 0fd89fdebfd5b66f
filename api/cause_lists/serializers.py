from typing import get_args

from rest_framework import serializers

from cases.fields import PageHtmlField
from config.serializers import CamelCaseSerializer
from courts.records import CauseListKind


class DirectoryCodeField(serializers.RegexField):
    """Excludes `|`, `=` and `:`, which separate the parts of an Open API request and of a cache key."""

    def __init__(self) -> None:
        super().__init__(r"^[A-Za-z0-9]{1,16}$")


class StateQuerySerializer(CamelCaseSerializer):
    state_code = DirectoryCodeField()


class DistrictQuerySerializer(StateQuerySerializer):
    district_code = DirectoryCodeField()


class EstablishmentQuerySerializer(CamelCaseSerializer):
    establishment_code = DirectoryCodeField()


class CauseListQuerySerializer(EstablishmentQuerySerializer):
    court_number = DirectoryCodeField()
    date = serializers.DateField()
    kind = serializers.ChoiceField(get_args(CauseListKind))


class CauseListPageSerializer(CamelCaseSerializer):
    page_html = PageHtmlField()


class DirectoryEntrySerializer(serializers.Serializer):
    code = serializers.CharField()
    name = serializers.CharField()


class CourtComplexSerializer(serializers.Serializer):
    name = serializers.CharField()
    establishments = DirectoryEntrySerializer(many=True)


class CourtSerializer(serializers.Serializer):
    number = serializers.CharField()
    name = serializers.CharField()
    judge = serializers.CharField()


class CauseListRowSerializer(CamelCaseSerializer):
    item_number = serializers.IntegerField()
    case_number = serializers.CharField(help_text="As the court writes it, such as O.S./448/2022.")
    cnr = serializers.CharField(allow_null=True)
    petitioner = serializers.CharField()
    respondent = serializers.CharField()
    advocates = serializers.ListField(child=serializers.CharField())
    purpose = serializers.CharField()


class CauseListSerializer(serializers.Serializer):
    court = serializers.CharField()
    date = serializers.DateField(allow_null=True)
    rows = CauseListRowSerializer(many=True)
