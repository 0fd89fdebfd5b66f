from rest_framework import serializers

from cases.fields import ResponseSerializer
from messaging.models import MessageLog


class MessageLogSerializer(ResponseSerializer):
    client_id = serializers.UUIDField()

    class Meta:
        model = MessageLog
        fields = ["id", "client_id", "channel", "auto", "status", "sent_at"]
