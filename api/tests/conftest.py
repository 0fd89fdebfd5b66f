import socket

import pytest
from django.conf import settings
from redis import Redis
from rest_framework.test import APIClient

from accounts.authentication import create_session_token
from tests.accounts.factories import UserFactory
from tests.cases.factories import CaseFactory

pytest_plugins = ["tests.courts.fixtures", "tests.notifications.fixtures"]


@pytest.fixture(autouse=True)
def flush_redis():
    with Redis.from_url(settings.REDIS_URL) as redis:
        redis.flushdb()


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path_factory):
    settings.MEDIA_ROOT = tmp_path_factory.mktemp("media")


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def case(user):
    return CaseFactory(owner=user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def create_api_client(db):
    def create_client(user):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session_token(user)}")
        return client

    return create_client


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)


@pytest.fixture
def closed_port():
    """A loopback port that is bound but not listening, so that it refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def redis_outage(settings, closed_port):
    settings.REDIS_URL = settings.CELERY_BROKER_URL = f"redis://127.0.0.1:{closed_port}/1"
    settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": settings.REDIS_URL}}
    channel_layer = {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [settings.REDIS_URL]}}
    settings.CHANNEL_LAYERS = {"default": channel_layer}
