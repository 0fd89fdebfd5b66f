from django.db.models import BigIntegerField
from rest_framework import serializers

from config.serializers import ResponseSerializer
from notifications.models import Notification

MAX_PAGE_SIZE = 100


class NotificationSerializer(ResponseSerializer):
    class Meta:
        model = Notification
        fields = ["id", "key", "title", "body", "has_sound", "case_id", "date"]


class NotificationAcknowledgementSerializer(serializers.Serializer):
    ids = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=BigIntegerField.MAX_BIGINT), max_length=MAX_PAGE_SIZE
    )
