import httpx
import psycopg
import pytest
from django.db import connection

from accounts.models import User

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


def test_query_succeeds_after_every_pooled_connection_broke():
    connection.close()
    pooled_connections = [connection.pool.getconn() for _ in range(connection.pool.max_size)]
    backend_ids = [pooled_connection.info.backend_pid for pooled_connection in pooled_connections]
    for pooled_connection in pooled_connections:
        connection.pool.putconn(pooled_connection)
    with psycopg.connect(**connection.get_connection_params()) as other_connection:
        other_connection.execute("SELECT pg_terminate_backend(id, 5000) FROM unnest(%s::int[]) AS id", [backend_ids])

    assert User.objects.count() == 0
