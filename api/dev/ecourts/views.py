import datetime

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.ecourts import store
from dev.ecourts.models import FakeCourtRecord


class CourtRecordChangeSerializer(serializers.Serializer):
    record = serializers.DictField(required=False)
    business = serializers.DictField(child=serializers.CharField(allow_blank=True), required=False)
    nextHearing = serializers.DateField(required=False, allow_null=True)
    failure = serializers.ChoiceField(FakeCourtRecord.Failure.choices, required=False, allow_null=True)

    def validate_business(self, business: dict[str, str]) -> dict[datetime.date, str]:
        return {serializers.DateField().to_internal_value(date): text for date, text in business.items()}


@extend_schema(exclude=True)
class CourtRecordView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @transaction.atomic
    def put(self, request: Request, cnr: str) -> Response:
        serializer = CourtRecordChangeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        change = serializer.validated_data
        if "record" in change:
            store.store_record({**change["record"], "cino": cnr})
        if "business" in change:
            store.store_business(cnr, change["business"])
        if "failure" in change:
            store.set_failure(cnr, change["failure"])
        if "nextHearing" in change:
            try:
                store.set_next_hearing(cnr, change["nextHearing"])
            except FakeCourtRecord.DoesNotExist as error:
                raise NotFound(f"No record is stored for cnr={cnr}.") from error
        return Response(status=status.HTTP_204_NO_CONTENT)
