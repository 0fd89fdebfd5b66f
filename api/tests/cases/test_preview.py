import json
from datetime import UTC, date, datetime

import pytest

from cases.fetching import MAX_FETCHES_PER_HOUR, count_on_demand_fetch
from cases.models import Case
from dev.ecourts.builder import build_open_api_record
from tests.responses import get_error

CNR = "KAMS020044812022"


def summarize_preview(preview):
    """Return `preview` with the derived keys of a sample's expected file."""
    return {
        **preview,
        "petitionerCount": 1 + len(preview["additionalPetitioners"]),
        "respondentCount": 1 + len(preview["additionalRespondents"]),
        "firNumber": preview["fir"] and preview["fir"].partition("/")[0],
        "hearingDates": [hearing["date"] for hearing in preview["hearings"]],
        "orders": [{"kind": order["kind"], "date": order["date"]} for order in preview["orders"]],
    }


def assert_sample_preview(api_client, sample_path, **body):
    expected = json.loads(sample_path.with_suffix(".expected.json").read_text())
    summary = summarize_preview(api_client.post("/cases/preview", {"cnr": expected["cnr"], **body}).json())
    assert {key: summary[key] for key in expected} == expected


def test_portal_samples_give_expected_values(api_client, samples_directory):
    paths = sorted(samples_directory.glob("portal/cases/*.html"))

    assert paths
    for path in paths:
        assert_sample_preview(api_client, path, pageHtml=path.read_text())


def test_open_api_samples_give_expected_values(api_client, fake_ecourts, samples_directory):
    paths = sorted(samples_directory.glob("open_api/cnr_*[0-9].json"))

    assert paths
    for path in paths:
        fake_ecourts.store_record(json.loads(path.read_text()))
        assert_sample_preview(api_client, path)


def test_preview_returns_record_without_saving(api_client, fake_ecourts):
    fake_ecourts.store_record(build_open_api_record(CNR, next_hearing=date(2025, 2, 10)))

    preview = api_client.post("/cases/preview", {"cnr": "kams02-004481-2022"}).json()

    assert (preview["cnr"], preview["nextHearing"]) == (CNR, "2025-02-10")
    assert not Case.objects.exists()


@pytest.mark.parametrize(("failure", "expected_status"), [("not_found", 404), ("unavailable", 502)])
def test_preview_reports_source_failure(api_client, fake_ecourts, failure, expected_status):
    fake_ecourts.set_failure(CNR, failure)

    assert api_client.post("/cases/preview", {"cnr": CNR}).status_code == expected_status


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        ({}, 502, "source_not_configured"),
        ({"cnr": "KAMS02004481202"}, 400, "invalid"),
        ({"pageHtml": ""}, 502, "source_unavailable"),
        ({"pageHtml": "<p>Invalid Captcha</p>"}, 502, "source_unavailable"),
        ({"pageHtml": "<p>This Case Code does not exists</p>"}, 404, "cnr_not_found"),
        ({"pageHtml": "<p>Welcome</p>"}, 422, "page_not_recognized"),
    ],
)
def test_preview_names_cause_of_failure(api_client, body, expected_status, expected_code):
    response = api_client.post("/cases/preview", {"cnr": CNR, **body})

    assert get_error(response) == (expected_status, expected_code)


def test_page_past_size_limit_is_refused(api_client):
    response = api_client.post("/cases/preview", {"cnr": CNR, "pageHtml": "x" * (2 * 1024 * 1024 + 1)})

    assert get_error(response) == (413, "page_too_large")


def test_fetch_past_hourly_limit_is_refused_before_upstream_call(api_client, user, fake_ecourts, time_machine):
    time_machine.move_to(datetime(2025, 3, 3, 6, tzinfo=UTC))
    for _ in range(MAX_FETCHES_PER_HOUR):
        count_on_demand_fetch(user)

    response = api_client.post("/cases/preview", {"cnr": CNR})

    assert (response.status_code, fake_ecourts.call_count) == (429, 0)
