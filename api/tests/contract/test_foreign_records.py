"""A caller who owns the case in the path must not reach another case's record through it."""

import pytest

from tests.cases.factories import CaseFactory
from tests.contract.valid_requests import send_valid_request


@pytest.mark.parametrize(
    "route",
    [
        "PUT /cases/{case_id}/clients/{client_id}",
        "DELETE /cases/{case_id}/clients/{client_id}",
        "POST /cases/{case_id}/messages",
        "DELETE /cases/{case_id}/shares/{share_id}",
        "POST /cases/{case_id}/judgments/{judgment_id}/fetch",
        "POST /cases/{case_id}/judgments/{judgment_id}/file",
    ],
)
def test_record_of_another_case_is_not_found(create_api_client, path_parameters, route):
    own_case = CaseFactory()

    response = send_valid_request(create_api_client(own_case.owner), route, path_parameters | {"case_id": own_case.id})

    assert response.status_code == 404
