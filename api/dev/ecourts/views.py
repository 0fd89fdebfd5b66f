import datetime

from django.db import transaction
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from config.serializers import CamelCaseSerializer
from config.validation import validate_data
from dev.ecourts import store
from dev.ecourts.models import FakeCourtRecord
from dev.ecourts.my_cases import build_my_cases_entries
from dev.views import DevView


class CourtRecordChangeSerializer(CamelCaseSerializer):
    record = serializers.DictField(required=False)
    business = serializers.DictField(child=serializers.CharField(allow_blank=True), required=False)
    next_hearing = serializers.DateField(required=False, allow_null=True)
    decision_date = serializers.DateField(required=False)
    failure = serializers.ChoiceField(FakeCourtRecord.Failure.choices, required=False, allow_null=True)

    def validate_business(self, business: dict[str, str]) -> dict[datetime.date, str]:
        return {serializers.DateField().to_internal_value(date): text for date, text in business.items()}


class CourtRecordView(DevView):
    @transaction.atomic
    def put(self, request: Request, cnr: str) -> Response:
        change = validate_data(CourtRecordChangeSerializer, request.data)
        if "record" in change:
            store.store_record({**change["record"], "cino": cnr})
        if "business" in change:
            store.store_business(cnr, change["business"])
        if "failure" in change:
            store.set_failure(cnr, change["failure"])
        try:
            if "next_hearing" in change:
                store.set_next_hearing(cnr, change["next_hearing"])
            if "decision_date" in change:
                store.set_decision_date(cnr, change["decision_date"])
        except FakeCourtRecord.DoesNotExist as error:
            raise NotFound(f"No record is stored for cnr={cnr}.") from error
        return Response(status=204)


class MyCasesView(DevView):
    def get(self, request: Request) -> Response:
        return Response(build_my_cases_entries())
