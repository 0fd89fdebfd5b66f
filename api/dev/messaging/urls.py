from django.urls import path, re_path

from dev.messaging.views import GatewayFailureView, InboundMessageView

urlpatterns = [
    path("dev/whatsapp", InboundMessageView.as_view()),
    re_path(r"^dev/gateways/(?P<channel>sms|whatsapp)$", GatewayFailureView.as_view()),
]
