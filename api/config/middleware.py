from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.decorators import sync_only_middleware
from django.utils.deprecation import MiddlewareMixin

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


class BufferedGZipMiddleware(GZipMiddleware):
    """Skips streamed files: they are already compressed, and download progress needs their Content-Length."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        if response.streaming:
            return response
        return super().process_response(request, response)


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps responses out of the phone's HTTP cache, which sign-out does not clear."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        response.setdefault("Cache-Control", "no-store")
        return response


@sync_only_middleware
def force_sync_middleware(get_response: RequestHandler) -> RequestHandler:
    """Listed last, this makes Django run all middleware in the view's thread, instead of switching at each hook."""
    return get_response
