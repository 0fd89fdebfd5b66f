from datetime import date
from typing import Any
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cases.access import get_owned_case
from cases.editable_records import delete_adjournment, delete_client, save_adjournment, save_client
from cases.notes import NoteEdit, delete_note, save_note
from cases.request_serializers import (
    AdjournmentEditSerializer,
    ClientEditSerializer,
    DeletionSerializer,
    NoteDeletionSerializer,
    NoteEditSerializer,
)
from config.validation import validate_data
from sync.serializers import CaseSerializer
from sync.views.responses import build_case_response

HEARING_DATE_PARAMETER = OpenApiParameter("hearing_date", date, OpenApiParameter.PATH)


class OwnedCaseView(APIView):
    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        get_owned_case(get_request_user(request), kwargs["case_id"])


@extend_schema(parameters=[HEARING_DATE_PARAMETER])
class NoteView(OwnedCaseView):
    @extend_schema(request=NoteEditSerializer, responses=CaseSerializer)
    def put(self, request: Request, case_id: UUID, hearing_date: date) -> Response:
        """Save a note. If `baseUpdatedAt` is not the current version, the losing text joins `conflictText`."""
        fields = validate_data(NoteEditSerializer, request.data)
        save_note(case_id, hearing_date, NoteEdit(**fields, is_base_known="base_updated_at" in fields))
        return build_case_response(get_request_user(request), case_id)

    @extend_schema(parameters=[NoteDeletionSerializer], responses={204: None})
    def delete(self, request: Request, case_id: UUID, hearing_date: date) -> Response:
        """Delete a note. With `baseUpdatedAt`, text of any other version survives as `conflictText`."""
        delete_note(case_id, hearing_date, **validate_data(NoteDeletionSerializer, request.query_params))
        return Response(status=204)


@extend_schema(parameters=[HEARING_DATE_PARAMETER])
class AdjournmentView(OwnedCaseView):
    @extend_schema(request=AdjournmentEditSerializer, responses=CaseSerializer)
    def put(self, request: Request, case_id: UUID, hearing_date: date) -> Response:
        """Save the date that the judge gave. `replacedCourtDate` defaults to the court's current date."""
        fields = validate_data(AdjournmentEditSerializer, request.data)
        save_adjournment(case_id, hearing_date, **fields)
        return build_case_response(get_request_user(request), case_id)

    @extend_schema(parameters=[DeletionSerializer], responses={204: None})
    def delete(self, request: Request, case_id: UUID, hearing_date: date) -> Response:
        delete_adjournment(case_id, hearing_date, **validate_data(DeletionSerializer, request.query_params))
        return Response(status=204)


class ClientView(OwnedCaseView):
    @extend_schema(request=ClientEditSerializer, responses=CaseSerializer)
    def put(self, request: Request, case_id: UUID, client_id: UUID) -> Response:
        save_client(case_id, client_id, **validate_data(ClientEditSerializer, request.data))
        return build_case_response(get_request_user(request), case_id)

    @extend_schema(parameters=[DeletionSerializer], responses={204: None})
    def delete(self, request: Request, case_id: UUID, client_id: UUID) -> Response:
        delete_client(case_id, client_id, **validate_data(DeletionSerializer, request.query_params))
        return Response(status=204)
