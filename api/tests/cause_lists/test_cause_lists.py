import json
from datetime import UTC, date, datetime

import httpx
import pytest

from cases.fetching import MAX_FETCHES_PER_HOUR, count_on_demand_fetch
from dev.ecourts.builder import build_open_api_record
from tests.courts.page_files import CAUSE_LIST_PAGE, PENDING_CASE_PAGE
from tests.responses import get_error

CNR = "KAMS020044812022"
QUERY = {"establishmentCode": "KAMS02", "courtNumber": "3", "date": "2027-01-11", "kind": "civil"}


@pytest.fixture
def one_remaining_fetch(user, time_machine):
    # The limit is counted by the clock hour, which must not change during the test.
    time_machine.move_to(datetime.now(UTC), tick=False)
    for _ in range(MAX_FETCHES_PER_HOUR - 1):
        count_on_demand_fetch(user)


def test_list_has_the_case_that_the_court_hears_that_day(api_client, fake_ecourts):
    parties = {"pet_name": "Kavitha", "res_name": "Prakash", "pet_adv": "Meera Rao", "res_adv": "Arjun Nair"}
    listing = {"court_no": 3, "ci_cri": "2", "type_name": "O.S.", "reg_no": "448", "purpose_name": "Admission"}
    fake_ecourts.store_record(build_open_api_record(CNR, next_hearing=date(2027, 1, 11), **parties, **listing))

    cause_list = api_client.post("/cause-lists", QUERY).json()

    assert (cause_list["court"], cause_list["date"]) == ("II Addl. Senior Civil Judge", "2027-01-11")
    assert [row for row in cause_list["rows"] if row["cnr"] == CNR] == [
        {
            "itemNumber": 1,
            "caseNumber": "O.S./448/2022",
            "cnr": CNR,
            "petitioner": "Kavitha",
            "respondent": "Prakash",
            "advocates": ["Meera Rao", "Arjun Nair"],
            "purpose": "Admission",
        }
    ]


def test_unpublished_list_has_no_rows(api_client, fake_ecourts):
    response = api_client.post("/cause-lists", {**QUERY, "date": "2027-01-10"})

    assert (response.status_code, response.json()["rows"]) == (200, [])


@pytest.mark.parametrize(
    "change", [{"establishmentCode": "KAMS01"}, {"courtNumber": "1"}, {"date": "2027-01-12"}, {"kind": "criminal"}]
)
def test_each_list_has_its_own_cache_entry(api_client, fake_ecourts, change):
    api_client.post("/cause-lists", QUERY)

    api_client.post("/cause-lists", {**QUERY, **change})

    assert fake_ecourts.call_count == 2


def test_fetch_past_the_hourly_limit_is_refused(api_client, fake_ecourts, one_remaining_fetch):
    api_client.post("/cause-lists", QUERY)

    response = api_client.post("/cause-lists", {**QUERY, "kind": "criminal"})

    assert get_error(response) == (429, "too_many_fetches")


def test_cached_list_does_not_count_against_the_limit(api_client, fake_ecourts, one_remaining_fetch):
    api_client.post("/cause-lists", QUERY)

    response = api_client.post("/cause-lists", QUERY)

    assert (response.status_code, fake_ecourts.call_count) == (200, 1)


def test_server_without_a_source_says_so(api_client):
    assert get_error(api_client.post("/cause-lists", QUERY)) == (502, "source_not_configured")


def test_gateway_failure_is_a_source_failure(api_client, connect_court_source):
    connect_court_source(lambda request: httpx.Response(503))

    assert get_error(api_client.post("/cause-lists", QUERY)) == (502, "source_unavailable")


def test_redis_outage_is_a_source_failure(api_client, fake_ecourts, redis_outage):
    assert get_error(api_client.post("/cause-lists", QUERY)) == (502, "source_unavailable")


@pytest.mark.parametrize("body", [{}, ["pageHtml"], {**QUERY, "kind": "revenue"}, {**QUERY, "date": "11-01-2027"}])
def test_invalid_body_is_rejected(api_client, body):
    assert api_client.post("/cause-lists", body).status_code == 400


def test_portal_page_is_parsed_without_a_source(api_client):
    rows = api_client.post("/cause-lists", {"pageHtml": CAUSE_LIST_PAGE}).json()["rows"]

    assert [(row["itemNumber"], row["caseNumber"], row["cnr"]) for row in rows] == [
        (1, "O.S./448/2023", "KAMS020004482022"),
        (2, "M.C./9/2024", None),
    ]


@pytest.mark.parametrize(
    ("page_html", "expected_error"),
    [
        pytest.param("<p>Invalid Captcha</p>", (502, "source_unavailable"), id="refusal"),
        pytest.param(PENDING_CASE_PAGE, (422, "page_not_recognized"), id="case page"),
        pytest.param("x" * (2 * 1024 * 1024 + 1), (413, "page_too_large"), id="oversized"),
    ],
)
def test_unusable_portal_page_is_an_error(api_client, page_html, expected_error):
    assert get_error(api_client.post("/cause-lists", {"pageHtml": page_html})) == expected_error


def test_portal_samples_give_expected_values(api_client, samples_directory):
    expected_paths = sorted(samples_directory.glob("portal/cause_lists/*.expected.json"))

    assert expected_paths
    for expected_path in expected_paths:
        sample = json.loads(expected_path.with_name(expected_path.name.replace(".expected", "")).read_text())
        rows = api_client.post("/cause-lists", {"pageHtml": sample["case_data"]}).json()["rows"]
        first_row = {key: rows[0][key] for key in ("itemNumber", "caseNumber", "cnr")} if rows else None
        assert {"rowCount": len(rows), "firstRow": first_row} == json.loads(expected_path.read_text())
