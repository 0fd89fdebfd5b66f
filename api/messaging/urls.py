from django.urls import path

from messaging.views import CaseMessagesView
from messaging.whatsapp.views import WhatsAppWebhookView

urlpatterns = [
    path("cases/<uuid:case_id>/messages", CaseMessagesView.as_view()),
    path("webhooks/whatsapp", WhatsAppWebhookView.as_view()),
]
