import pytest

from cases.models import Client
from tests.cases.factories import ClientFactory
from tests.sync.timestamps import build_future_timestamp, build_timestamp

CLIENT_ID = "7d1e0c52-90b4-4f6e-8a3d-2c5b6a7e8f90"


@pytest.fixture
def url(case):
    return f"/cases/{case.id}/clients/{CLIENT_ID}"


def build_body(minute=1, **fields):
    return {"name": "Kavitha Shetty", "mobile": "9000000001", "updatedAt": build_timestamp(minute), **fields}


def test_client_is_saved_normalized(api_client, url):
    response = api_client.put(url, build_body(mobile="+91 90000 00001", email=""))

    assert response.json()["clients"] == [
        {
            "id": CLIENT_ID,
            "name": "Kavitha Shetty",
            "mobile": "9000000001",
            "email": None,
            "notes": "",
            "botOptIn": False,
            "updatedAt": "2025-01-06T10:01:00.000Z",
        }
    ]


@pytest.mark.parametrize(("minute", "expected_name"), [(1, "First"), (2, "Second"), (3, "Second")])
def test_last_writer_wins(api_client, url, minute, expected_name):
    api_client.put(url, build_body(2, name="First"))

    response = api_client.put(url, build_body(minute, name="Second"))

    assert [client["name"] for client in response.json()["clients"]] == [expected_name]


def test_delete_leaves_tombstone_without_content(api_client, url):
    api_client.put(url, build_body(email="kavitha@example.com", notes="Call after 6", botOptIn=True))

    api_client.delete(url)

    assert Client.objects.values_list("name", "mobile", "email", "notes").get(bot_opt_in=False) == ("", "", None, "")


def test_delete_that_arrives_before_its_create_wins(api_client, url):
    api_client.delete(f"{url}?updatedAt={build_timestamp(1)}")

    assert api_client.put(url, build_body(1)).json()["clients"] == []


def test_clock_a_day_ahead_does_not_block_delete(api_client, url):
    api_client.put(url, build_body(updatedAt=build_future_timestamp()))

    api_client.delete(url)

    assert Client.objects.get().is_deleted


def test_id_of_another_cases_client_is_not_found(api_client, url):
    ClientFactory(id=CLIENT_ID, name="Rohit Shah")

    response = api_client.put(url, build_body(updatedAt=build_future_timestamp()))

    assert (response.status_code, Client.objects.get().name) == (404, "Rohit Shah")


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"mobile": "12345"}, {"email": "kavitha"}, {"notes": "x" * 5001}, {"updatedAt": "0001-01-01"}],
)
def test_invalid_field_is_named(api_client, url, fields):
    response = api_client.put(url, build_body(**fields))

    assert (response.status_code, list(response.json()["fields"])) == (400, list(fields))
