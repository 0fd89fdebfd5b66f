from datetime import date, datetime

import httpx
import pytest

from dev.models import RecordedMessage
from tests.cases.factories import CaseFactory


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T18:00+05:30"))


@pytest.fixture
def case(user):
    return CaseFactory(owner=user, next_hearing=date(2027, 1, 11))


@pytest.fixture
def list_sent_messages(db):
    """Return a function that lists the (recipient, text) pairs that the fake gateways accepted, oldest first."""
    return lambda: list(RecordedMessage.objects.exclude(channel="push").order_by("id").values_list("to", "text"))


@pytest.fixture
def mock_http_response(monkeypatch):
    """Return a function that makes httpx return a response or raise an error, and returns the recorded requests."""

    def mock_response(result):
        requests = []

        def handle_request(transport, request):
            requests.append(request)
            if isinstance(result, Exception):
                raise result
            return result

        monkeypatch.setattr(httpx.HTTPTransport, "handle_request", handle_request)
        return requests

    return mock_response
