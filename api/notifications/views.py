from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_session
from config.validation import validate_data
from notifications.delivery import get_pending_notifications
from notifications.serializers import MAX_PAGE_SIZE, NotificationAcknowledgementSerializer, NotificationSerializer


class NotificationListView(APIView):
    @extend_schema(responses=NotificationSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The oldest pushes that this phone has not acknowledged, up to 100."""
        notifications = get_pending_notifications(get_request_session(request))[:MAX_PAGE_SIZE]
        return Response(NotificationSerializer(notifications, many=True).data)


class NotificationAcknowledgementView(APIView):
    @extend_schema(request=NotificationAcknowledgementSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        ids = validate_data(NotificationAcknowledgementSerializer, request.data)["ids"]
        get_request_session(request).notifications.filter(id__in=ids).delete()
        return Response(status=204)
