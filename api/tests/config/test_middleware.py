from io import BytesIO

import pytest
from asgiref.testing import ApplicationCommunicator
from django.http import FileResponse, HttpResponse

from config.asgi import application
from config.middleware import BufferedGZipMiddleware

HTTP_SCOPE = {"type": "http", "method": "POST", "path": "/auth/code", "headers": []}


@pytest.mark.parametrize(("response_class", "expected_encoding"), [(HttpResponse, "gzip"), (FileResponse, None)])
def test_gzip_applies_to_buffered_responses_only(rf, response_class, expected_encoding):
    middleware = BufferedGZipMiddleware(lambda request: response_class(BytesIO(b"a" * 1000)))

    response = middleware(rf.get("/", HTTP_ACCEPT_ENCODING="gzip"))

    assert response.get("Content-Encoding") == expected_encoding


async def test_oversized_content_length_is_rejected_before_body_arrives():
    communicator = ApplicationCommunicator(application, {**HTTP_SCOPE, "headers": [(b"content-length", b"40000000")]})

    assert (await communicator.receive_output(timeout=30))["status"] == 413


async def test_oversized_chunked_body_is_rejected():
    communicator = ApplicationCommunicator(application, HTTP_SCOPE)

    for _ in range(2):
        await communicator.send_input({"type": "http.request", "body": bytes(20_000_000), "more_body": True})

    assert (await communicator.receive_output(timeout=30))["status"] == 413


def test_response_forbids_caching(api_client):
    assert api_client.get("/cases")["Cache-Control"] == "no-store"
