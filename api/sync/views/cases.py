from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cases.access import get_owned_case
from cases.fetching import refresh_case
from cases.lifecycle import create_case, delete_case, has_deleted_case, update_case
from cases.request_serializers import (
    CaseCreateSerializer,
    CaseEditSerializer,
    CaseRefreshSerializer,
    DeletionSerializer,
)
from config.validation import validate_data
from sync.pull import pull_changes
from sync.serializers import CaseSerializer, ChangePageSerializer
from sync.views.responses import build_case_response


class CaseListView(APIView):
    @extend_schema(
        operation_id="cases_pull",
        parameters=[OpenApiParameter("since", str, description="The previous page's cursor. Omit it at first.")],
        responses=ChangePageSerializer,
    )
    def get(self, request: Request) -> HttpResponse:
        """Return the cases that changed after the cursor. 410 means that the cursor predates a restore."""
        user = get_request_user(request)
        page = pull_changes(user, request.query_params.get("since", ""))
        # Serializer.data and Response form reference cycles, in which the pages of a first sync would accumulate.
        body = ChangePageSerializer(context={"reader": user}).to_representation(page)
        return HttpResponse(JSONRenderer().render(body), content_type=JSONRenderer.media_type)

    @extend_schema(request=CaseCreateSerializer, responses={200: CaseSerializer, 201: CaseSerializer})
    def post(self, request: Request) -> Response:
        """Add a case by CNR or by its header. 200 returns the caller's existing case with that id or CNR."""
        user = get_request_user(request)
        case_id, is_new = create_case(user, **validate_data(CaseCreateSerializer, request.data))
        return build_case_response(user, case_id, status=201 if is_new else 200)


class CaseDetailView(APIView):
    @extend_schema(responses=CaseSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        return build_case_response(get_request_user(request), case_id)

    @extend_schema(request=CaseEditSerializer, responses=CaseSerializer)
    def put(self, request: Request, case_id: UUID) -> Response:
        """Change the fields that are sent. The header and status are ignored for a case with a CNR."""
        user = get_request_user(request)
        update_case(get_owned_case(user, case_id), **validate_data(CaseEditSerializer, request.data))
        return build_case_response(user, case_id)

    @extend_schema(parameters=[DeletionSerializer], responses={204: None})
    def delete(self, request: Request, case_id: UUID) -> Response:
        user = get_request_user(request)
        if not has_deleted_case(user, case_id):
            case = get_owned_case(user, case_id)
            delete_case(case.id, **validate_data(DeletionSerializer, request.query_params))
        return Response(status=204)


class CaseRefreshView(APIView):
    @extend_schema(request=CaseRefreshSerializer, responses=CaseSerializer)
    def post(self, request: Request, case_id: UUID) -> Response:
        """Merge the court's current record. A failure keeps the data and sets `syncState` and `syncError`."""
        user = get_request_user(request)
        refresh_case(get_owned_case(user, case_id), **validate_data(CaseRefreshSerializer, request.data))
        return build_case_response(user, case_id)
