from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cases.access import get_owned_case
from config.validation import validate_data
from messaging.manual import MessageRequest, queue_manual_message
from messaging.serializers import MessageLogSerializer, NewMessageSerializer


class CaseMessagesView(APIView):
    @extend_schema(request=NewMessageSerializer, responses={200: MessageLogSerializer, 201: MessageLogSerializer})
    def post(self, request: Request, case_id: UUID) -> Response:
        """Queue a message to a client. 409 when the date, text or recipient differs from the expected one."""
        case = get_owned_case(get_request_user(request), case_id)
        message_request = MessageRequest(**validate_data(NewMessageSerializer, request.data))
        message, is_new = queue_manual_message(case.id, message_request)
        return Response(MessageLogSerializer(message).data, status=201 if is_new else 200)
