from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.serializers import UserSerializer
from config.serializers import CamelCaseSerializer
from config.validation import validate_data
from config.views import PublicView
from dev.jobs import JOBS
from dev.models import RecordedMessage


class UserFlagsSerializer(CamelCaseSerializer):
    auto_sms_enabled = serializers.BooleanField()


class JobSerializer(serializers.Serializer):
    now = serializers.DateTimeField(default=timezone.now)


class DevView(PublicView):
    schema = None


class MessageListView(DevView):
    def get(self, request: Request) -> Response:
        messages = RecordedMessage.objects.order_by("-id")
        if channel := request.query_params.get("channel"):
            messages = messages.filter(channel=channel)
        if recipient := request.query_params.get("to"):
            messages = messages.filter(to__iexact=recipient)
        return Response(messages.values("channel", "to", "text"))


class UserFlagsView(DevView):
    def put(self, request: Request, email: str) -> Response:
        user = get_object_or_404(User, email=email)
        user.auto_sms_enabled = validate_data(UserFlagsSerializer, request.data)["auto_sms_enabled"]
        user.save(update_fields=["auto_sms_enabled"])
        return Response(UserSerializer(user).data)


class JobView(DevView):
    def post(self, request: Request, name: str) -> Response:
        if name not in JOBS:
            raise NotFound(f"name={name!r} is not one of {sorted(JOBS)}")
        JOBS[name](validate_data(JobSerializer, request.data)["now"])
        return Response(status=204)
