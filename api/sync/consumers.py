import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from redis import RedisError

from accounts.authentication import find_device_session
from notifications.broadcast import get_group_name

logger = logging.getLogger(__name__)

SUBPROTOCOL = "bearer"
UNAUTHORIZED_CLOSE_CODE = 4401
TRY_AGAIN_LATER_CLOSE_CODE = 1013


class LiveUpdateConsumer(AsyncWebsocketConsumer):
    """Tells a phone when to call the HTTP API, and carries no data itself.

    The phone offers the subprotocols `bearer` and its token, which keeps the token out of URLs and access logs.
    The server sends `ready`, then `changed` (pull) or `push` (read /notifications), and answers `ping` with `pong`.
    """

    token = ""

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        except RedisError as error:
            logger.warning("WebSocket was closed because the channel layer failed: %s", error)
            await self.close(TRY_AGAIN_LATER_CLOSE_CODE)

    async def connect(self) -> None:
        match self.scope["subprotocols"]:
            case [protocol, token] if protocol == SUBPROTOCOL:
                self.token = token
                # A rejected handshake has no close code, so the phone could not tell it from an outage.
                await self.accept(SUBPROTOCOL)
                await self._authenticate_and_send("ready")
            case _:
                await self.close()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if text_data == "ping":
            await self._authenticate_and_send("pong")

    async def account_changed(self, event: dict[str, Any]) -> None:
        await self._authenticate_and_send("changed")

    async def cases_changed(self, event: dict[str, Any]) -> None:
        await self.send("changed")

    async def push_queued(self, event: dict[str, Any]) -> None:
        await self.send("push")

    async def _authenticate_and_send(self, text: str) -> None:
        """Close the socket if its session has ended. Otherwise renew the group membership, which expires."""
        session = await database_sync_to_async(find_device_session)(self.token)
        if session is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        group_name = get_group_name(session.user_id)
        # The base class leaves `groups` on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send(text)
