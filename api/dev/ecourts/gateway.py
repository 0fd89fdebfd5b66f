"""The HTTP side of the fake gateway: tokens, signatures and encrypted envelopes."""

import base64
import inspect
import json
from http import HTTPStatus

from django.conf import settings
from django.core.signing import BadSignature, TimestampSigner
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from courts.errors import CaseNotFoundError, SourceUnavailableError
from courts.open_api.client import API_VERSION, TOKEN_LIFETIME_SECONDS
from courts.open_api.encryption import decrypt_text, encrypt_text, sign_text
from courts.open_api.endpoints import Endpoint
from dev.ecourts.payloads import PAYLOAD_BUILDERS

TOKEN_SALT = "dev.ecourts"


@csrf_exempt
@require_POST
def issue_token(request: HttpRequest) -> HttpResponse:
    credentials = base64.b64encode(f"{settings.ECOURTS_CLIENT_ID}:{settings.ECOURTS_CLIENT_SECRET}".encode()).decode()
    if request.headers.get("Authorization") != f"Basic {credentials}":
        return _build_http_error(HTTPStatus.UNAUTHORIZED)
    if request.POST.dict() != {"grant_type": "client_credentials", "scope": "napix"}:
        return _build_http_error(HTTPStatus.BAD_REQUEST)
    token = TimestampSigner(salt=TOKEN_SALT).sign(settings.ECOURTS_CLIENT_ID)
    return JsonResponse({"token_type": "Bearer", "access_token": token, "expires_in": TOKEN_LIFETIME_SECONDS})


@csrf_exempt
def handle_call(request: HttpRequest, endpoint: Endpoint) -> HttpResponse:
    if request.method != endpoint.method:
        return _build_http_error(HTTPStatus.METHOD_NOT_ALLOWED)
    if not _has_valid_token(request):
        return _build_http_error(HTTPStatus.UNAUTHORIZED)
    if request.GET.get("dept_id") != settings.ECOURTS_DEPARTMENT_ID:
        return _build_status_error("627", "INVALID_DEPT_ID")
    try:
        plaintext = decrypt_text(request.GET.get("request_str", ""), settings.ECOURTS_ENCRYPTION_KEY)
    except ValueError:
        return _build_status_error("629", "UNEXPECTED_ERROR")
    if request.GET.get("request_token") != sign_text(plaintext, settings.ECOURTS_HMAC_KEY):
        return _build_status_error("626", "INVALID_TOKEN")
    return _build_call_response(endpoint, parse_parameters(plaintext))


def parse_parameters(plaintext: str) -> dict[str, str]:
    return dict(pair.split("=", 1) for pair in plaintext.split("|") if "=" in pair)


def _has_valid_token(request: HttpRequest) -> bool:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    try:
        TimestampSigner(salt=TOKEN_SALT).unsign(token, max_age=TOKEN_LIFETIME_SECONDS)
    except BadSignature:
        return False
    return True


def _build_call_response(endpoint: Endpoint, parameters: dict[str, str]) -> HttpResponse:
    build_payload = PAYLOAD_BUILDERS[endpoint]
    if list(parameters) != list(inspect.signature(build_payload).parameters):
        return _build_status_error("629", "UNEXPECTED_ERROR")
    try:
        plaintext = json.dumps(build_payload(**parameters))
    except CaseNotFoundError:
        return _build_status_error("628", "RECORD_NOT_FOUND")
    except SourceUnavailableError:
        return _build_http_error(HTTPStatus.INTERNAL_SERVER_ERROR)
    envelope = {
        "response_str": encrypt_text(plaintext, settings.ECOURTS_ENCRYPTION_KEY),
        # The real gateway's response_token does not match its payload either.
        "response_token": "0" * 64,
        "version": API_VERSION,
    }
    return JsonResponse(envelope, content_type="text/html")


def _build_http_error(status: HTTPStatus) -> HttpResponse:
    return JsonResponse({"httpCode": str(status.value), "httpMessage": status.phrase}, status=status)


def _build_status_error(status_code: str, status: str) -> HttpResponse:
    plaintext = json.dumps({"status_code": status_code, "status": status})
    ciphertext = encrypt_text(plaintext, settings.ECOURTS_ENCRYPTION_KEY)
    return JsonResponse({"status": ciphertext}, status=HTTPStatus.BAD_REQUEST)
