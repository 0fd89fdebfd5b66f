from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, User


def create_session_token(user: User) -> str:
    token = AccessToken()
    # PyJWT rejects an `iat` in the future, which would sign users out on a server whose clock is behind.
    del token["iat"]
    DeviceSession.objects.create(id=token["jti"], user=user)
    return str(token)


def find_device_session(token: str) -> DeviceSession | None:
    """Return the session of `token` with its user, or None if the token is invalid or revoked."""
    try:
        # simplejwt annotates the encoded token as Token instead of str.
        session_id = AccessToken(token)["jti"]  # type: ignore[arg-type]
        session = DeviceSession.objects.select_related("user").get(id=session_id)
    except (TokenError, DeviceSession.DoesNotExist):
        return None
    return session if session.user.is_active else None


def get_request_user(request: Request) -> User:
    return cast(User, request.user)


def get_request_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = find_device_session(key)
        if session is None:
            raise AuthenticationFailed("You have been signed out. Sign in again.")
        return session.user, session
