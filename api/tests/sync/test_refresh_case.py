from datetime import date

import pytest

from dev.ecourts.builder import build_open_api_record
from tests.cases.factories import CaseFactory, add_fellow_advocate
from tests.responses import get_error


@pytest.fixture
def change_court_date(api_client, case, fake_ecourts):
    def change_date(next_hearing):
        fake_ecourts.store_record(build_open_api_record(case.cnr, next_hearing=next_hearing))
        return api_client.post(f"/cases/{case.id}/refresh").json()

    return change_date


def build_case_page(cnr):
    return f"""
        <table class="case_details_table">
          <tr><td>Case Type</td><td>OS - ORIGINAL SUIT</td></tr>
          <tr><td>Registration Number</td><td>448/2022</td></tr>
          <tr><td>CNR Number</td><td>{cnr}</td></tr>
        </table>
        <h3>Case Status</h3>
        <table class="case_status_table"><tr><td>Next Hearing Date</td><td>03rd March 2025</td></tr></table>
        <h3>Petitioner and Advocate</h3><ul class="Petitioner_Advocate_table"><li>1) Kavitha Shetty</li></ul>
        <h3>Respondent and Advocate</h3><ul class="Respondent_Advocate_table"><li>1) Prakash Builders</li></ul>
    """


def acknowledge_change(api_client, changed_case):
    url = f"/cases/{changed_case['id']}"
    api_client.post(f"{url}/acknowledge-date-change", {"dateChangedAt": changed_case["dateChangedAt"]})
    return api_client.get(url).json()


def test_refresh_reports_changed_date(change_court_date):
    case = change_court_date(date(2025, 2, 10))

    assert (case["nextHearing"], case["prevNextHearing"], case["dateChanged"]) == ("2025-02-10", "2025-01-06", True)


@pytest.mark.parametrize("failure", ["not_found", "unavailable"])
def test_failed_refresh_keeps_data(api_client, case, fake_ecourts, failure):
    fake_ecourts.set_failure(case.cnr, failure)

    body = api_client.post(f"/cases/{case.id}/refresh").json()

    assert (body["syncState"], body["syncError"], body["nextHearing"]) == ("error", failure, "2025-01-06")


def test_successful_refresh_clears_error(api_client, case, change_court_date):
    api_client.post(f"/cases/{case.id}/refresh")

    body = change_court_date(date(2025, 2, 10))

    assert (body["syncState"], body["syncError"]) == ("synced", "")


def test_page_changes_only_the_callers_case(api_client, case):
    other_case = CaseFactory(cnr=case.cnr, next_hearing=date(2025, 1, 6))

    body = api_client.post(f"/cases/{case.id}/refresh", {"pageHtml": build_case_page(case.cnr)}).json()

    other_case.refresh_from_db()
    assert (body["nextHearing"], other_case.next_hearing) == ("2025-03-03", date(2025, 1, 6))


def test_page_of_another_cnr_is_rejected(api_client, case):
    response = api_client.post(f"/cases/{case.id}/refresh", {"pageHtml": build_case_page("KAMS010000012020")})

    assert get_error(response) == (422, "cnr_mismatch")


def test_manual_case_cannot_be_refreshed(api_client, user):
    case = CaseFactory(owner=user, cnr=None)

    assert api_client.post(f"/cases/{case.id}/refresh").status_code == 409


def test_acknowledgement_clears_only_the_callers_badge(api_client, create_api_client, case, change_court_date):
    advocate_client = create_api_client(add_fellow_advocate(case))
    changed_case = change_court_date(date(2025, 2, 10))

    advocate_case = acknowledge_change(advocate_client, changed_case)

    assert advocate_case["dateChanged"] is False
    assert api_client.get(f"/cases/{case.id}").json()["dateChanged"] is True


def test_acknowledgement_keeps_badge_of_newer_change(api_client, change_court_date):
    first_change = change_court_date(date(2025, 2, 10))
    change_court_date(date(2025, 3, 3))

    assert acknowledge_change(api_client, first_change)["dateChanged"] is True
