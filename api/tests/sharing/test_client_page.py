import re
from datetime import date, datetime

import pytest
from lxml import html

from tests.accounts.factories import UserFactory
from tests.cases.factories import (
    AdjournmentFactory,
    CaseFactory,
    ClientFactory,
    HearingFactory,
    HearingNoteFactory,
    add_fellow_advocate,
)
from tests.files.factories import AttachmentFactory
from tests.sharing.factories import ClientLinkFactory


@pytest.fixture
def get_page(anonymous_client, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T00:10+05:30"))
    return lambda case: anonymous_client.get(f"/s/{ClientLinkFactory(case=case).token}")


def get_text(response, xpath="body"):
    return " ".join(" ".join(html.fromstring(response.text).find(xpath).itertext()).split())


def test_page_starts_with_the_next_date_then_the_header(get_page):
    response = get_page(CaseFactory(next_hearing=date(2027, 1, 11)))

    assert get_text(response).startswith(
        "Peshi Next date · Tomorrow Mon, 11 Jan 2027 II Addl. Senior Civil Judge "
        "O.S. 448/2022 Kavitha Shetty vs Prakash Builders"
    )


@pytest.mark.parametrize("is_court_confirmed", [True, False])
def test_page_claims_a_check_only_after_the_court_answered(get_page, is_court_confirmed):
    case = CaseFactory(last_synced_at="2027-01-09T10:00Z", is_court_confirmed=is_court_confirmed)

    assert ("Checked with eCourts" in get_text(get_page(case))) is is_court_confirmed


def test_hearings_are_newest_first_with_the_purpose_they_were_listed_for(get_page):
    case = CaseFactory()
    HearingFactory(case=case, date=date(2026, 8, 21), business="Issues framed.", purpose="Evidence", judge="CJM")
    HearingFactory(case=case, date=date(2026, 10, 8), business="PW1 examined.", purpose="Arguments", judge="CJM")

    assert get_text(get_page(case), ".//ol") == (
        "Thu, 8 Oct 2026 Evidence PW1 examined. CJM Fri, 21 Aug 2026 Issues framed. CJM"
    )


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"next_hearing": date(2027, 1, 10)}, "Peshi Next date · Today Sun, 10 Jan 2027"),
        ({"next_hearing": date(2027, 1, 9)}, "Peshi Next date Date awaited"),
        ({"status": "disposed"}, "Peshi Status Disposed"),
    ],
)
def test_heading_shows_only_an_upcoming_date(get_page, fields, expected_text):
    assert get_text(get_page(CaseFactory(court="", **fields)), ".//header") == expected_text


def test_page_shows_the_advocates_own_date(get_page):
    adjournment = AdjournmentFactory(next_date=date(2027, 2, 1))

    assert "Next date Mon, 1 Feb 2027" in get_text(get_page(adjournment.case))


def test_conflict_shows_neither_date(get_page):
    case = CaseFactory(next_hearing=date(2027, 2, 8))
    HearingFactory(case=case, next_date=date(2027, 2, 8))
    AdjournmentFactory(case=case, next_date=date(2027, 2, 1))

    text = get_text(get_page(case))

    assert "Date to be confirmed" in text
    assert "Feb" not in text


def test_page_contains_no_private_field(get_page):
    owner_fields = dict.fromkeys(("label", "office_file_number", "represented_party", "remarks"), "secret")
    case = CaseFactory(
        owner__email="secret@example.com", owner__name="", petitioner="XXXXXXX", respondent="XXXXXXX", **owner_fields
    )
    HearingFactory(case=case)
    HearingNoteFactory(case=case, text="secret")
    AdjournmentFactory(case=case, next_date=date(2027, 2, 1), purpose="secret")
    ClientFactory(case=case, name="secret", notes="secret")
    AttachmentFactory(case=case, name="secret.pdf")
    add_fellow_advocate(case, UserFactory(email="secret.colleague@example.com"))

    response = get_page(case)

    assert "Names withheld by the court" in response.text
    assert "secret" not in response.text


def test_markup_in_the_record_stays_text(get_page):
    markup = "<script>alert(1)</script>"
    case = CaseFactory(case_type=markup, petitioner=markup, court=markup, stage=markup, owner__name=markup)
    HearingFactory(case=case, business=markup, judge=markup)

    response = get_page(case)

    assert "<script" not in response.text
    assert get_text(response).count(markup) == 7


def test_page_refers_only_to_its_own_font(get_page):
    response = get_page(CaseFactory())

    references = re.findall(r"""(?:href=|src=|url\()["']([^"']+)""", response.text)
    assert references == ["data:,", "/static/sharing/PlusJakartaSans-Latin.woff2"]


@pytest.mark.parametrize("is_revoked", [False, True])
def test_page_is_not_cached_indexed_or_sent_as_referrer(anonymous_client, is_revoked):
    response = anonymous_client.get(f"/s/{ClientLinkFactory(revoked=is_revoked).token}")

    assert "no-store" in response["Cache-Control"]
    assert response["X-Robots-Tag"] == "noindex, nofollow, noarchive"
    assert response["Referrer-Policy"] == "no-referrer"
    assert response["Content-Security-Policy"].startswith("default-src 'none';")


@pytest.mark.parametrize("token", ["revoked", "closed-account", "active/extra", "%00"])
def test_unusable_link_gets_the_page_of_an_unknown_link(anonymous_client, token):
    ClientLinkFactory(token="active")
    ClientLinkFactory(token="revoked", revoked=True)
    ClientLinkFactory(token="closed-account", case__owner__is_active=False)

    response = anonymous_client.get(f"/s/{token}")

    assert (response.status_code, get_text(response, ".//h1")) == (404, "This link is not available")
    assert response.content == anonymous_client.get("/s/unknown").content
