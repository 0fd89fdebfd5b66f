from datetime import date
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cases.access import get_owned_case
from cases.business_pages import store_business_page
from cases.request_serializers import BusinessPageSerializer
from config.validation import validate_data
from sync.serializers import CaseSerializer
from sync.views.responses import build_case_response


class BusinessPageView(APIView):
    @extend_schema(request=BusinessPageSerializer, responses=CaseSerializer)
    def put(self, request: Request, case_id: UUID, hearing_date: date) -> Response:
        """Store a hearing's business from the portal. 422 means that `pageHtml` is not that hearing's Daily Status."""
        user = get_request_user(request)
        case = get_owned_case(user, case_id)
        store_business_page(case, hearing_date, **validate_data(BusinessPageSerializer, request.data))
        return build_case_response(user, case_id)
