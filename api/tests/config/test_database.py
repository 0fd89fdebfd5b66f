"""A request that waits for another server holds no connection of the pool."""

import httpx
import pytest
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)


def test_court_source_call_holds_no_connection(api_client, connect_court_source):
    held_connections = []

    def handle_request(request):
        held_connections.append(connection.connection)
        return httpx.Response(503)

    connect_court_source(handle_request)

    api_client.post("/cases/preview", {"cnr": "KAMS020004482022"})

    assert held_connections == [None]


def test_email_delivery_holds_no_connection(api_client, monkeypatch):
    held_connections = []
    monkeypatch.setattr("django.core.mail.EmailMessage.send", lambda _: held_connections.append(connection.connection))

    api_client.post("/me/auto-sms-request")

    assert held_connections == [None]
