from unittest import mock

from django.db import OperationalError


def test_reports_ok(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_reports_degraded_during_redis_outage(anonymous_client, redis_outage):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


def test_returns_503_during_database_outage(anonymous_client):
    with mock.patch("config.views.connection.cursor", side_effect=OperationalError):
        response = anonymous_client.get("/health")

    assert response.status_code == 503
