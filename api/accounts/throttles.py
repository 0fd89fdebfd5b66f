import logging
from typing import Any

from redis import RedisError
from rest_framework.throttling import AnonRateThrottle

logger = logging.getLogger(__name__)


class SignInThrottle(AnonRateThrottle):
    """Limits requests per client address. The limits per email are in PostgreSQL and hold without Redis."""

    scope = "sign_in"

    def allow_request(self, request: Any, view: Any) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("throttle scope=%s was skipped: %s", self.scope, error)
            return True


class AdminSignInThrottle(SignInThrottle):
    scope = "admin_sign_in"
