from rest_framework import serializers

from config.serializers import CamelCaseSerializer, ResponseSerializer
from messaging.models import MessageLog


class MessageLogSerializer(ResponseSerializer):
    case_id = serializers.UUIDField()
    client_id = serializers.UUIDField()

    class Meta:
        model = MessageLog
        fields = ["id", "case_id", "client_id", "channel", "auto", "status", "sent_at"]


class NewMessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    channel = serializers.ChoiceField([MessageLog.Channel.SMS.value, MessageLog.Channel.EMAIL.value])
    expected_next_hearing = serializers.DateField(allow_null=True)
    expected_text = serializers.CharField(required=False, trim_whitespace=False)
    expected_recipient = serializers.CharField(required=False)
