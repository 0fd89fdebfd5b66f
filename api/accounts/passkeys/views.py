from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.passkeys import ceremonies
from accounts.passkeys.relying_party import build_android_association, build_apple_association
from accounts.passkeys.serializers import (
    PasskeyRegistrationSerializer,
    PasskeySerializer,
    PasskeyVerificationSerializer,
)
from accounts.serializers import SessionSerializer
from accounts.views import BaseSignInView, create_session_response
from config.validation import validate_data
from config.views import PublicView


class RegistrationOptionsView(APIView):
    @extend_schema(request=None, responses=OpenApiResponse(dict, "PublicKeyCredentialCreationOptionsJSON"))
    def post(self, request: Request) -> Response:
        return Response(ceremonies.create_registration_options(get_request_user(request)))


class PasskeyListView(APIView):
    @extend_schema(responses=PasskeySerializer(many=True))
    def get(self, request: Request) -> Response:
        passkeys = get_request_user(request).passkeys.order_by("created_at")
        return Response(PasskeySerializer(passkeys, many=True).data)

    @extend_schema(request=PasskeyRegistrationSerializer, responses={201: PasskeySerializer})
    def post(self, request: Request) -> Response:
        registration = validate_data(PasskeyRegistrationSerializer, request.data)
        passkey = ceremonies.register_passkey(get_request_user(request), **registration)
        return Response(PasskeySerializer(passkey).data, status=201)


class PasskeyDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, passkey_id: UUID) -> Response:
        get_object_or_404(get_request_user(request).passkeys, id=passkey_id).delete()
        return Response(status=204)


class AuthenticationOptionsView(BaseSignInView):
    @extend_schema(request=None, responses=OpenApiResponse(dict, "PublicKeyCredentialRequestOptionsJSON"))
    def post(self, request: Request) -> Response:
        return Response(ceremonies.create_authentication_options())


class PasskeyVerificationView(BaseSignInView):
    @extend_schema(request=PasskeyVerificationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        user = ceremonies.verify_passkey(**validate_data(PasskeyVerificationSerializer, request.data))
        return create_session_response(user)


@extend_schema(exclude=True)
class AppleAssociationView(PublicView):
    def get(self, request: Request) -> Response:
        return Response(build_apple_association())


@extend_schema(exclude=True)
class AndroidAssociationView(PublicView):
    def get(self, request: Request) -> Response:
        return Response(build_android_association())
