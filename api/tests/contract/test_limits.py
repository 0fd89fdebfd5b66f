"""A limit that several routes share holds on each of them, is named in the error, and precedes the work."""

import uuid

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from cases.fetching import count_on_demand_fetch
from tests.contract.valid_requests import send_valid_request
from tests.files.transfers import PDF, list_stored_keys

MEGABYTE = 1024 * 1024


@pytest.fixture
def get_side_effects(api_client, fake_ecourts, path_parameters):
    return lambda: (api_client.get("/cases").json(), sorted(list_stored_keys()), fake_ecourts.call_count)


@pytest.mark.parametrize(
    ("route", "key"),
    [
        ("POST /cases", "remarks"),
        ("PUT /cases/{case_id}", "remarks"),
        ("PUT /cases/{case_id}/notes/{hearing_date}", "text"),
        ("PUT /cases/{case_id}/clients/{client_id}", "notes"),
    ],
)
def test_text_past_5000_characters_is_refused(api_client, path_parameters, get_side_effects, route, key):
    expected_side_effects = get_side_effects()

    response = send_valid_request(api_client, route, path_parameters, **{key: "ಕ" * 5001})

    assert response.status_code == 400
    assert response.json()["fields"] == {key: ["Ensure this field has no more than 5000 characters."]}
    assert get_side_effects() == expected_side_effects


@pytest.mark.parametrize("route", ["POST /cases/{case_id}/files", "POST /cases/{case_id}/judgments/{judgment_id}/file"])
def test_file_past_25_megabytes_is_refused(api_client, path_parameters, get_side_effects, route):
    expected_side_effects = get_side_effects()
    file = SimpleUploadedFile("Order.pdf", PDF.ljust(25 * MEGABYTE + 1))

    response = send_valid_request(api_client, route, path_parameters, file=file)

    assert (response.status_code, response.json()["detail"]) == (413, "This file is larger than 25 MB.")
    assert get_side_effects() == expected_side_effects


@pytest.mark.parametrize(
    "route",
    [
        "POST /cases",
        "POST /cases/preview",
        "PUT /cases/{case_id}",
        "POST /cases/{case_id}/refresh",
        "PUT /cases/{case_id}/business/{hearing_date}",
        "POST /cause-lists",
    ],
)
def test_page_past_2_megabytes_is_refused(api_client, path_parameters, get_side_effects, route):
    expected_side_effects = get_side_effects()

    response = send_valid_request(api_client, route, path_parameters, pageHtml="x" * (2 * MEGABYTE + 1))

    assert (response.status_code, response.json()["detail"]) == (413, "This eCourts page is larger than 2 MB.")
    assert get_side_effects() == expected_side_effects


@pytest.mark.parametrize(
    ("route", "overrides"),
    [
        ("POST /cases", {"id": uuid.uuid4(), "cnr": "KAMS020000012024"}),
        ("POST /cases/preview", {}),
        ("POST /cases/{case_id}/refresh", {}),
        ("POST /cases/{case_id}/judgments/{judgment_id}/fetch", {}),
        ("GET /directory/states", {}),
        ("GET /directory/districts", {}),
        ("GET /directory/complexes", {}),
        ("GET /directory/courts", {}),
    ],
)
def test_fetch_121_of_an_hour_is_refused(
    api_client, user, path_parameters, get_side_effects, time_machine, route, overrides
):
    time_machine.move_to("2027-01-11T04:00Z")
    for _ in range(120):
        count_on_demand_fetch(user)
    expected_side_effects = get_side_effects()

    response = send_valid_request(api_client, route, path_parameters, **overrides)

    assert response.status_code == 429
    assert response.json()["detail"] == "You can check eCourts 120 times an hour. Try again later."
    assert get_side_effects() == expected_side_effects
