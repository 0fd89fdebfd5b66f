from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.response import Response

from accounts.models import User
from sync.pull import get_whole_cases
from sync.serializers import CaseSerializer


def build_case_response(reader: User, case_id: UUID, status: int = 200) -> Response:
    case = get_object_or_404(get_whole_cases(reader), id=case_id)
    return Response(CaseSerializer(case, context={"reader": reader}).data, status=status)
