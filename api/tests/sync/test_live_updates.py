import threading

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from channels_redis.core import RedisChannelLayer

from accounts.authentication import create_session_token, find_device_session
from accounts.models import User
from config.asgi import application
from notifications.push import PushMessage, send_push
from tests.cases.factories import CaseFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
def token(user):
    return create_session_token(user)


@pytest.fixture
async def socket(token, settings):
    # A new setting makes a new channel layer. A layer cannot receive on more than one event loop.
    settings.CHANNEL_LAYERS = {**settings.CHANNEL_LAYERS}
    communicator = WebsocketCommunicator(application, "/live", subprotocols=["bearer", token])
    await communicator.connect(TIMEOUT_SECONDS)
    assert await communicator.receive_from(TIMEOUT_SECONDS) == "ready"
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    await get_channel_layer().close_pools()


def put_label(api_client, case):
    return api_client.put(f"/cases/{case.id}", {"label": "Urgent", "updatedAt": "2025-01-06T10:00:00Z"})


async def test_token_in_url_is_rejected(token):
    communicator = WebsocketCommunicator(application, f"/live?token={token}")

    is_connected, _ = await communicator.connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_invalid_token_closes_socket():
    communicator = WebsocketCommunicator(application, "/live", subprotocols=["bearer", "invalid"])

    await communicator.connect(TIMEOUT_SECONDS)

    assert await communicator.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_during_redis_outage(token, redis_outage):
    communicator = WebsocketCommunicator(application, "/live", subprotocols=["bearer", token])

    await communicator.connect(TIMEOUT_SECONDS)

    assert await communicator.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 1013}


async def test_case_write_signals_its_reader(socket, user):
    await database_sync_to_async(CaseFactory)(owner=user)

    assert await socket.receive_from(TIMEOUT_SECONDS) == "changed"


async def test_socket_receives_push_signal_and_nothing_of_other_accounts(socket, user):
    await database_sync_to_async(CaseFactory)()

    await database_sync_to_async(send_push)(user.id, PushMessage(key="case:1", title="Date updated", body=""))

    assert await socket.receive_from(TIMEOUT_SECONDS) == "push"


async def test_settings_change_signals_account(socket, user):
    await user.asave(update_fields=["digest_time"])

    assert await socket.receive_from(TIMEOUT_SECONDS) == "changed"


async def test_ping_is_answered(socket):
    await socket.send_to("ping")

    assert await socket.receive_from(TIMEOUT_SECONDS) == "pong"


async def test_sign_out_closes_socket(socket, token):
    session = await database_sync_to_async(find_device_session)(token)

    await session.adelete()

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_sign_out_of_another_phone_keeps_socket_open(socket, api_client):
    await database_sync_to_async(api_client.post)("/auth/signout")

    assert await socket.receive_from(TIMEOUT_SECONDS) == "changed"


async def test_account_deletion_closes_socket(socket, user):
    await user.adelete()

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_ping_closes_socket_of_session_that_ended_without_event(socket):
    await User.objects.aupdate(is_active=False)

    await socket.send_to("ping")

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


def test_write_succeeds_during_redis_outage(api_client, user, redis_outage):
    assert put_label(api_client, CaseFactory(owner=user)).status_code == 200


def test_write_does_not_wait_for_redis(api_client, user, monkeypatch):
    is_response_received, is_send_finished = threading.Event(), threading.Event()

    async def block_group_send(*args):
        is_response_received.wait(TIMEOUT_SECONDS)
        is_send_finished.set()

    monkeypatch.setattr(RedisChannelLayer, "group_send", block_group_send)

    response = put_label(api_client, CaseFactory(owner=user))
    has_waited = is_send_finished.is_set()
    is_response_received.set()

    assert (response.status_code, has_waited) == (200, False)
