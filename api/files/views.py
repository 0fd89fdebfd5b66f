from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cases.access import get_owned_case, get_readable_case
from cases.serializers import JudgmentSerializer
from config.validation import validate_data
from files.attachments import add_attachment
from files.judgments import fetch_judgment_pdf, save_supplied_pdf
from files.responses import build_download_response, check_file_exists
from files.serializers import AttachmentSerializer, AttachmentUploadSerializer, FileUploadSerializer
from files.stored_files import delete_stored_file, get_stored_file


class AttachmentUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=AttachmentUploadSerializer, responses={200: AttachmentSerializer, 201: AttachmentSerializer})
    def post(self, request: Request, case_id: UUID) -> Response:
        """Attach a file of at most 25 MB. 200 returns the attachment that an earlier request with this `id` created."""
        case = get_owned_case(get_request_user(request), case_id)
        data = validate_data(AttachmentUploadSerializer, request.data)
        attachment, is_created = add_attachment(case.id, data["id"], data["file"])
        return Response(AttachmentSerializer(attachment).data, status=201 if is_created else 200)


class StoredFileView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> tuple[BaseRenderer, str]:
        # The renderer is for errors only, so `Accept: application/pdf` must not cause a 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(responses={(200, "*/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, key: str) -> FileResponse:
        """Download by an attachment's `storageKey` or `thumbnailKey`, or by a judgment's `fileKey`."""
        return build_download_response(get_stored_file(get_request_user(request), key))

    def head(self, request: Request, key: str) -> Response:
        check_file_exists(get_stored_file(get_request_user(request), key))
        return Response()

    @extend_schema(responses={204: None})
    def delete(self, request: Request, key: str) -> Response:
        """Delete an attachment by its `storageKey`, or the stored PDF of a judgment by its `fileKey`."""
        delete_stored_file(get_request_user(request), key)
        return Response(status=204)


class JudgmentFetchView(APIView):
    @extend_schema(request=None, responses=JudgmentSerializer)
    def post(self, request: Request, case_id: UUID, judgment_id: UUID) -> Response:
        """Store the PDF from the court source, unless one is stored. 404 `order_not_uploaded` if the court has none."""
        user = get_request_user(request)
        judgment = get_object_or_404(get_readable_case(user, case_id).judgments, id=judgment_id)
        fetch_judgment_pdf(user, judgment)
        return Response(JudgmentSerializer(judgment).data)


class JudgmentUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=FileUploadSerializer, responses=JudgmentSerializer)
    def post(self, request: Request, case_id: UUID, judgment_id: UUID) -> Response:
        """Store the PDF that the owner got from the portal, unless one is stored."""
        judgment = get_object_or_404(get_owned_case(get_request_user(request), case_id).judgments, id=judgment_id)
        save_supplied_pdf(judgment, validate_data(FileUploadSerializer, request.data)["file"])
        return Response(JudgmentSerializer(judgment).data)
