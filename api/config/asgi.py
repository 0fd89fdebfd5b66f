from typing import cast

from asgiref.typing import ASGI3Application
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from config.body_limit import BodyLimitMiddleware

http_application = BodyLimitMiddleware(cast(ASGI3Application, get_asgi_application()))

# The consumer imports models, which get_asgi_application() has to load first.
from sync.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(websocket_urlpatterns)})
