from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import create_session_token, get_request_session, get_request_user
from accounts.auto_sms import request_auto_sms
from accounts.models import DeviceSession, User
from accounts.serializers import (
    CodeVerificationSerializer,
    EmailSerializer,
    PushTokenSerializer,
    SessionSerializer,
    UserSerializer,
)
from accounts.sign_in_codes import send_sign_in_code, verify_sign_in_code
from accounts.throttles import SignInThrottle
from config.errors import ApiError
from config.validation import validate_data
from config.views import PublicView


def create_session_response(user: User) -> Response:
    if not user.is_active:
        raise ApiError(403, "account_disabled", "This account has been closed.")
    return Response(SessionSerializer({"token": create_session_token(user), "user": user}).data)


class BaseSignInView(PublicView):
    throttle_classes = [SignInThrottle]


class SignInCodeView(BaseSignInView):
    @extend_schema(request=EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        send_sign_in_code(**validate_data(EmailSerializer, request.data))
        return Response(status=204)


class CodeVerificationView(BaseSignInView):
    @extend_schema(request=CodeVerificationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        user = verify_sign_in_code(**validate_data(CodeVerificationSerializer, request.data))
        return create_session_response(user)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        get_request_session(request).delete()
        return Response(status=204)


class CurrentUserView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(request=UserSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        serializer = UserSerializer(request.user, data=request.data)
        serializer.is_valid(raise_exception=True)
        serializer.save()
        return Response(serializer.data)


class PushTokenView(APIView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        push_token = validate_data(PushTokenSerializer, request.data)["push_token"]
        DeviceSession.objects.filter(id=get_request_session(request).id).update(push_token=push_token or "")
        return Response(status=204)


class AutoSmsRequestView(APIView):
    @extend_schema(request=None, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        request_auto_sms(user)
        user.refresh_from_db()
        return Response(UserSerializer(user).data)
