import re

import pytest
from django.urls import URLResolver, get_resolver

from sharing.shares import revoke_share
from tests.accounts.factories import UserFactory
from tests.cases.factories import add_fellow_advocate
from tests.contract.access_table import CALLERS, EXPECTED_STATUSES
from tests.contract.rollback import roll_back_afterwards
from tests.contract.valid_requests import send_valid_request

OWNER_ONLY_TEXTS = [
    "Fee is overdue",
    "Geetha Murthy",
    "9000000001",
    "geetha@example.com",
    "Will accept 12 lakh",
    '"sentAt"',
    "client-link-token",
    "other.fellow@example.com",
]
ADVOCATE_ONLY_TEXTS = [
    "Partition suit",
    "MR/2022/17",
    "Second plaintiff",
    "Carry the sale deed",
    "Settlement talks",
    "Plaint.pdf",
    "attachment-key",
]
PRIVATE_TEXTS = OWNER_ONLY_TEXTS + ADVOCATE_ONLY_TEXTS


@pytest.fixture
def send_as(court_case, path_parameters, api_client, create_api_client, anonymous_client):
    """Return a function that sends one caller's valid request to a route and undoes its writes."""
    add_fellow_advocate(court_case, UserFactory(email="other.fellow@example.com"))
    revoked_user = add_fellow_advocate(court_case)
    clients = {
        "owner": api_client,
        "fellow": create_api_client(add_fellow_advocate(court_case)),
        "revoked": create_api_client(revoked_user),
        "stranger": create_api_client(UserFactory()),
        "anonymous": anonymous_client,
    }
    revoke_share(court_case.shares.get(grantee_email=revoked_user.email))

    def send_request(caller, route):
        with roll_back_afterwards():
            return send_valid_request(clients[caller], route, path_parameters)

    return send_request


def list_routes(url_patterns, prefix="/"):
    for url_pattern in url_patterns:
        path = prefix + re.sub(r"<\w+:(\w+)>", r"{\1}", str(url_pattern.pattern))
        if not isinstance(url_pattern, URLResolver):
            yield from (f"{method} {path}" for method in list_methods(url_pattern.callback))
        elif url_pattern.app_name != "admin":
            yield from list_routes(url_pattern.url_patterns, path)


def list_methods(view):
    if not hasattr(view, "view_class"):
        return ["GET"]
    # Every view inherits OPTIONS, which returns only the view's name and media types.
    return set(view.view_class().allowed_methods) - {"OPTIONS"}


def test_table_lists_every_route():
    assert set(list_routes(get_resolver("config.urls").url_patterns)) == set(EXPECTED_STATUSES)


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_each_caller_gets_expected_status(send_as, route):
    statuses = {caller: send_as(caller, route).status_code for caller in CALLERS}

    assert statuses == dict(zip(CALLERS, EXPECTED_STATUSES[route], strict=True))


@pytest.mark.parametrize(
    ("caller", "expected_texts"),
    [("owner", PRIVATE_TEXTS), ("fellow", ADVOCATE_ONLY_TEXTS), ("revoked", []), ("stranger", []), ("anonymous", [])],
)
def test_responses_hold_only_private_texts_that_caller_may_read(send_as, caller, expected_texts):
    responses = [send_as(caller, route) for route in EXPECTED_STATUSES]

    received_text = "\n".join(response.text for response in responses if not response.streaming)
    assert [text for text in PRIVATE_TEXTS if text in received_text] == expected_texts


@pytest.mark.parametrize("path", ["/admin/", "/admin/accounts/user/"])
def test_admin_redirects_every_caller_to_its_sign_in(send_as, path):
    assert {send_as(caller, f"GET {path}").url for caller in CALLERS} == {f"/admin/login/?next={path}"}
