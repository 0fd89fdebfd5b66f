import json

from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, Scope

# Above the 25 MB limits for files and imports, which their views report in their own words.
MAX_BODY_MEGABYTES = 32
MAX_BODY_BYTES = MAX_BODY_MEGABYTES * 1024 * 1024


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    """Django's ASGI handler writes the whole body to a temporary file before it applies any limit."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                raise BodyTooLargeError
            return event

        if _get_content_length(scope) > MAX_BODY_BYTES:
            await _send_rejection(send)
            return
        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await _send_rejection(send)


def _get_content_length(scope: Scope) -> int:
    return int(dict(scope["headers"]).get(b"content-length", 0)) if scope["type"] == "http" else 0


async def _send_rejection(send: ASGISendCallable) -> None:
    error = {"code": "request_too_large", "detail": f"This request is larger than {MAX_BODY_MEGABYTES} MB."}
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers, "trailers": False})
    await send({"type": "http.response.body", "body": json.dumps(error).encode(), "more_body": False})
