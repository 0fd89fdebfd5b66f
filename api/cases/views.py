from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cases.access import acknowledge_date_change, get_readable_case
from cases.fetching import preview_case
from cases.request_serializers import CaseLookupSerializer, DateChangeAcknowledgementSerializer
from cases.serializers import CasePreviewSerializer
from config.validation import validate_data


class CasePreviewView(APIView):
    @extend_schema(request=CaseLookupSerializer, responses=CasePreviewSerializer)
    def post(self, request: Request) -> Response:
        """Return the court's record without saving it. 422 means that `pageHtml` is not that CNR's case page."""
        record = preview_case(get_request_user(request), **validate_data(CaseLookupSerializer, request.data))
        return Response(CasePreviewSerializer(record).data)


class DateChangeAcknowledgementView(APIView):
    @extend_schema(request=DateChangeAcknowledgementSerializer, responses={204: None})
    def post(self, request: Request, case_id: UUID) -> Response:
        """Clear the caller's `dateChanged`, unless a newer change exists."""
        user = get_request_user(request)
        case = get_readable_case(user, case_id)
        acknowledge_date_change(case.id, user, **validate_data(DateChangeAcknowledgementSerializer, request.data))
        return Response(status=204)
