from django.urls import path

from sync.consumers import LiveUpdateConsumer

websocket_urlpatterns = [path("live", LiveUpdateConsumer.as_asgi())]
