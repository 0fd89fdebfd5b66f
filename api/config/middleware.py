from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.deprecation import MiddlewareMixin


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
