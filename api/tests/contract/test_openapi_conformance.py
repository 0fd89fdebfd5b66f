"""Schemathesis sends valid and invalid requests to each operation of openapi.yaml, as the owner of a case."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.db import connection

from accounts.authentication import create_session_token
from tests.contract.rollback import roll_back_afterwards

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def keep_connection_open(monkeypatch):
    """A request would otherwise close the connection that holds the test's transaction."""
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)


def is_portal_failure(case, response):
    """A blank page is what the portal sends when it is down, and the contract's answer to that is 502."""
    return response.status_code == 502 and case.body["pageHtml"].strip() == ""


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
@schema.parametrize()
@hypothesis.settings(suppress_health_check=list(hypothesis.HealthCheck), deadline=None)
def test_response_is_no_server_error_and_matches_schema(case, user, path_parameters):
    case.path_parameters = {name: path_parameters[name] for name in case.path_parameters}
    # The in-process transport does not decompress responses.
    headers = {"Authorization": f"Bearer {create_session_token(user)}", "Accept-Encoding": "identity"}

    with roll_back_afterwards():
        response = case.call_and_validate(headers=headers)

    assert response.status_code < 500 or is_portal_failure(case, response)
