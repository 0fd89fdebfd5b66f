from django.conf import settings
from django.http import HttpResponse
from django.utils.crypto import constant_time_compare
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from config.errors import ApiError
from config.views import PublicView
from messaging.whatsapp.bot import answer_message
from messaging.whatsapp.webhook import SIGNATURE_HEADER, compute_signature, parse_messages


class WhatsAppWebhookView(PublicView):
    @extend_schema(
        parameters=[OpenApiParameter(f"hub.{name}", required=True) for name in ("mode", "verify_token", "challenge")],
        responses={(200, "text/plain"): OpenApiTypes.STR},
    )
    def get(self, request: Request) -> HttpResponse:
        """Confirm the webhook's address to WhatsApp by returning `hub.challenge`."""
        query = request.query_params
        has_valid_token = constant_time_compare(query.get("hub.verify_token", ""), settings.WHATSAPP_VERIFY_TOKEN)
        if not (settings.WHATSAPP_VERIFY_TOKEN and has_valid_token and query.get("hub.mode") == "subscribe"):
            raise ApiError(403, "verify_token_invalid", "hub.mode or hub.verify_token is not the expected value.")
        return HttpResponse(query.get("hub.challenge", ""), content_type="text/plain")

    @extend_schema(
        parameters=[OpenApiParameter(SIGNATURE_HEADER, location=OpenApiParameter.HEADER, required=True)],
        request=OpenApiTypes.OBJECT,
        responses={200: None},
    )
    def post(self, request: Request) -> Response:
        """Answer the clients' messages in a signed Cloud API payload."""
        signature = request.headers.get(SIGNATURE_HEADER, "")
        if not (settings.WHATSAPP_APP_SECRET and constant_time_compare(signature, compute_signature(request.body))):
            raise ApiError(403, "signature_invalid", f"{SIGNATURE_HEADER} does not match the body.")
        for message in parse_messages(request.data):
            answer_message(message)
        return Response()
