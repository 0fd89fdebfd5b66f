from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from config.validation import validate_data
from imports.importing import import_file
from imports.serializers import ImportResultSerializer, ImportSerializer


class ImportView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=ImportSerializer, responses=ImportResultSerializer)
    def post(self, request: Request) -> Response:
        """Import the official app's myCases.txt, or the CNRs in a text, CSV or .xlsx file."""
        options = validate_data(ImportSerializer, request.data)
        content = options.pop("file").read()
        return Response(ImportResultSerializer(import_file(get_request_user(request), content, **options)).data)
