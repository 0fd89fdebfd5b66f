from django.http import HttpResponseBase
from django.test import RequestFactory
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from config.serializers import CamelCaseSerializer
from config.validation import validate_data
from dev.messaging.fakes import set_gateway_failure
from dev.messaging.payloads import build_text_message, build_webhook_body
from dev.views import DevView
from messaging.whatsapp.views import WhatsAppWebhookView
from messaging.whatsapp.webhook import SIGNATURE_HEADER, compute_signature


class InboundMessageSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {"from": serializers.CharField(), "text": serializers.CharField(allow_blank=True)}


class GatewayFailureSerializer(CamelCaseSerializer):
    is_failing = serializers.BooleanField()


class InboundMessageView(DevView):
    def post(self, request: Request) -> HttpResponseBase:
        fields = validate_data(InboundMessageSerializer, request.data)
        body = build_webhook_body(messages=[build_text_message(fields["from"], fields["text"])])
        webhook_request = RequestFactory().post(
            "/webhooks/whatsapp", body, "application/json", headers={SIGNATURE_HEADER: compute_signature(body)}
        )
        return WhatsAppWebhookView.as_view()(webhook_request)


class GatewayFailureView(DevView):
    def put(self, request: Request, channel: str) -> Response:
        set_gateway_failure(channel, validate_data(GatewayFailureSerializer, request.data)["is_failing"])
        return Response(status=204)
