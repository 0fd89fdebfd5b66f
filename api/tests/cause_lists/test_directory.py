import pytest

from tests.accounts.factories import UserFactory


def test_states_have_a_code_and_a_name(api_client, fake_ecourts):
    response = api_client.get("/directory/states")

    assert {"code": "29", "name": "Karnataka"} in response.json()


def test_districts_are_those_of_the_state(api_client, fake_ecourts):
    response = api_client.get("/directory/districts?stateCode=32")

    assert response.json() == [{"code": "590", "name": "Wayanad"}]


def test_complexes_include_their_establishments(api_client, fake_ecourts):
    response = api_client.get("/directory/complexes?stateCode=29&districtCode=573")

    assert response.json() == [
        {
            "name": "District Court Complex",
            "establishments": [{"code": "KAMD01", "name": "Prl. District and Sessions Judge, Mandya"}],
        }
    ]


def test_courts_name_their_judge(api_client, fake_ecourts):
    response = api_client.get("/directory/courts?establishmentCode=KAMS02")

    assert response.json()[0] == {"number": "1", "name": "Prl. Senior Civil Judge", "judge": "Smt. Sharada Kulgod"}


def test_accounts_share_one_gateway_call(api_client, create_api_client, fake_ecourts):
    first_response = api_client.get("/directory/states")

    second_response = create_api_client(UserFactory()).get("/directory/states")

    assert second_response.json() == first_response.json()
    assert fake_ecourts.call_count == 1


def test_each_state_has_its_own_cache_entry(api_client, fake_ecourts):
    api_client.get("/directory/districts?stateCode=32")

    response = api_client.get("/directory/districts?stateCode=18")

    assert response.json() == [{"code": "322", "name": "Kamrup Metro"}]


def test_empty_directory_is_fetched_again(api_client, fake_ecourts):
    api_client.get("/directory/courts?establishmentCode=KAZZ99")

    response = api_client.get("/directory/courts?establishmentCode=KAZZ99")

    assert response.json() == []
    assert fake_ecourts.call_count == 2


@pytest.mark.parametrize("query", [{}, {"stateCode": "29|dist_code=1"}])
def test_invalid_code_does_not_reach_the_gateway(api_client, fake_ecourts, query):
    response = api_client.get("/directory/districts", query)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["stateCode"])
    assert fake_ecourts.call_count == 0


def test_directory_requires_a_session(anonymous_client):
    assert anonymous_client.get("/directory/states").status_code == 401
