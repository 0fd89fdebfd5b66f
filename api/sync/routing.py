from typing import Any

from django.urls import path

from sync.consumers import LiveUpdateConsumer

# The type stubs of Django's `path` do not admit an ASGI application.
websocket_urlpatterns: list[Any] = [path("live", LiveUpdateConsumer.as_asgi())]  # type: ignore[arg-type]
