from datetime import date

import pytest

from tests.accounts.factories import UserFactory
from tests.cases.factories import CaseFactory, HearingFactory, add_fellow_advocate
from tests.courts.page_files import BUSINESS_PAGE, PENDING_CASE_PAGE, PENDING_CNR
from tests.courts.test_samples import list_samples
from tests.responses import get_error


@pytest.fixture
def hearing(user):
    return create_unfetched_hearing(CaseFactory(owner=user, cnr=PENDING_CNR), date(2025, 3, 10))


def create_unfetched_hearing(case, hearing_date):
    return HearingFactory(case=case, date=hearing_date, business="", is_business_fetched=False)


def put_business_page(api_client, hearing, page_html):
    return api_client.put(f"/cases/{hearing.case_id}/business/{hearing.date}", {"pageHtml": page_html})


def test_page_stores_business_of_its_hearing(api_client, hearing):
    case = put_business_page(api_client, hearing, BUSINESS_PAGE).json()

    assert case["lastBusiness"] == case["hearings"][0]["business"] == "PW1 is present.\nCall on 21.04.2025."
    assert case["hearings"][0]["isBusinessFetched"] is True


@pytest.mark.parametrize(
    ("page_html", "expected_status", "expected_code"),
    [
        pytest.param(BUSINESS_PAGE.replace(PENDING_CNR, "KAMS020009992022"), 422, "cnr_mismatch", id="other CNR"),
        pytest.param(BUSINESS_PAGE.replace("10-03-2025", "06-01-2023"), 422, "date_mismatch", id="other date"),
        pytest.param(PENDING_CASE_PAGE, 422, "page_not_recognized", id="case page"),
        pytest.param("<p>Session timeout</p>", 502, "source_unavailable", id="refusal"),
        pytest.param("", 502, "source_unavailable", id="empty"),
        pytest.param("x" * (2 * 1024 * 1024 + 1), 413, "page_too_large", id="too large"),
    ],
)
def test_rejected_page_leaves_hearing_unfetched(api_client, hearing, page_html, expected_status, expected_code):
    response = put_business_page(api_client, hearing, page_html)

    hearing.refresh_from_db()
    assert get_error(response) == (expected_status, expected_code)
    assert not hearing.is_business_fetched


def test_date_without_hearing_is_not_found(api_client, hearing):
    response = api_client.put(f"/cases/{hearing.case_id}/business/2025-03-11", {"pageHtml": BUSINESS_PAGE})

    assert response.status_code == 404


def test_page_does_not_change_another_account_with_same_cnr(api_client, hearing):
    other_hearing = create_unfetched_hearing(CaseFactory(cnr=PENDING_CNR), hearing.date)

    put_business_page(api_client, hearing, BUSINESS_PAGE)

    other_hearing.refresh_from_db()
    assert other_hearing.business == ""


def test_fellow_advocate_cannot_store_business(create_api_client, hearing):
    fellow_advocate = UserFactory()
    add_fellow_advocate(hearing.case, fellow_advocate)

    response = put_business_page(create_api_client(fellow_advocate), hearing, BUSINESS_PAGE)

    assert response.status_code == 403


def test_case_of_another_account_is_not_found(create_api_client, hearing):
    response = put_business_page(create_api_client(UserFactory()), hearing, BUSINESS_PAGE)

    assert response.status_code == 404


def test_captured_pages_store_their_business(create_api_client, samples_directory):
    for path in list_samples(samples_directory, "portal/business/*.html"):
        cnr, iso_date = path.stem.split("_")
        hearing = create_unfetched_hearing(CaseFactory(cnr=cnr), date.fromisoformat(iso_date))

        put_business_page(create_api_client(hearing.case.owner), hearing, path.read_text())

        hearing.refresh_from_db()
        assert hearing.business.splitlines()[0] in " ".join(path.read_text().split())
