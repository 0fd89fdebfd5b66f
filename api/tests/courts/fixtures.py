"""Pytest plugin with the court fixtures that every test directory can use."""

import functools
import os
from pathlib import Path

import httpx
import pytest
from django.conf import settings as django_settings
from django.test import Client

from courts.open_api.client import build_client
from courts.open_api.encryption import decrypt_text
from dev.ecourts import store
from dev.ecourts.gateway import parse_parameters

GATEWAY_PATH = "/dev/ecourts/"


class FakeEcourts:
    """Passes the real client's requests to the fake gateway's views in-process, and records the calls."""

    store_record = staticmethod(store.store_record)
    set_next_hearing = staticmethod(store.set_next_hearing)
    set_failure = staticmethod(store.set_failure)

    def __init__(self):
        # (endpoint path, decrypted parameters) pairs, without token requests.
        self.calls = []
        self._django_client = Client(enforce_csrf_checks=True)

    @property
    def call_count(self):
        return len(self.calls)

    def handle_request(self, request):
        if ciphertext := request.url.params.get("request_str"):
            plaintext = decrypt_text(ciphertext, django_settings.ECOURTS_ENCRYPTION_KEY)
            self.calls.append((request.url.path.removeprefix(GATEWAY_PATH), parse_parameters(plaintext)))
        response = self._django_client.generic(
            request.method,
            request.url.raw_path.decode(),
            request.content,
            content_type=request.headers.get("Content-Type", ""),
            headers={"Authorization": request.headers["Authorization"]},
        )
        return httpx.Response(response.status_code, headers=dict(response.headers), content=response.content)


@pytest.fixture
def connect_court_source(settings, monkeypatch):
    """Return a function that enables the real court source, with `handle_request` in place of the network."""

    def connect(handle_request):
        settings.ECOURTS_API_URL = f"http://testserver{GATEWAY_PATH}"

        # Built on first use, so that a test can still change ECOURTS_HOURLY_QUOTA.
        @functools.cache
        def get_client():
            return build_client(httpx.MockTransport(handle_request))

        monkeypatch.setattr("courts.open_api.source.get_shared_client", get_client)

    return connect


@pytest.fixture
def fake_ecourts(db, connect_court_source):
    fake = FakeEcourts()
    connect_court_source(fake.handle_request)
    return fake


@pytest.fixture
def samples_directory():
    directory = os.environ.get("COURT_SAMPLES_DIRECTORY")
    if not directory:
        pytest.skip("COURT_SAMPLES_DIRECTORY is not set")
    return Path(directory)
