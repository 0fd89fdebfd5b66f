"""Renders every failure as `{code, detail}`, plus `fields` for a validation error."""

from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from config.errors import ApiError


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    exception = _convert_django_exception(exception)
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        response.data = _build_validation_body(exception)
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "detail": detail}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "detail": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": NotFound.default_code, "detail": NotFound.default_detail}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "detail": "Something went wrong on our side. Try again."}, status=500)


def _convert_django_exception(exception: Exception) -> Exception:
    if isinstance(exception, Http404):
        return NotFound()
    if isinstance(exception, RequestDataTooBig):
        limit_megabytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE // 1024**2
        return ApiError(413, "request_too_large", f"This request is larger than {limit_megabytes} MB.")
    return exception


def _build_validation_body(error: ValidationError) -> dict[str, Any]:
    fields = {name: _flatten_messages(detail) for name, detail in as_serializer_error(error).items()}
    return {"code": "invalid", "detail": _flatten_messages(fields)[0], "fields": fields}


def _flatten_messages(detail: Any) -> list[str]:
    if isinstance(detail, str):
        return [detail]
    children = detail.values() if isinstance(detail, dict) else detail
    return [message for child in children for message in _flatten_messages(child)]
