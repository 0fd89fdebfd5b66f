from typing import cast

from asgiref.typing import ASGI3Application
from django.core.asgi import get_asgi_application

from config.body_limit import BodyLimitMiddleware

application = BodyLimitMiddleware(cast(ASGI3Application, get_asgi_application()))
