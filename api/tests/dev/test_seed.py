import pytest

from accounts.models import User
from cases.fetching import refresh_case
from cases.models import Case, CaseAccess
from config.dates import get_today
from dev.seed import seed_practice
from tests.imports.files import post_import


@pytest.fixture
def meera(db):
    seed_practice()
    return User.objects.get(email="meera.rao@example.com")


def test_second_run_adds_nothing(meera):
    seed_practice()

    assert Case.objects.count() == 60
    assert meera.case_accesses.filter(role="advocate").count() == 2


def test_fake_gateway_agrees_with_seeded_cases(meera, fake_ecourts):
    cases = meera.cases.filter(effective_next_hearing=get_today())

    for case in cases:
        refresh_case(case, None)

    assert CaseAccess.objects.filter(case__in=cases, case__sync_state="synced", date_changed=False).count() == 7


def test_sample_file_imports_every_seeded_record(meera, api_client):
    sample_file = api_client.get("/dev/my-cases").content

    summary = post_import(api_client, sample_file).json()

    assert (summary["createdCount"], summary["rejectedRows"]) == (62, [])


def test_decision_date_disposes_of_a_seeded_case(meera, fake_ecourts, anonymous_client):
    case = meera.cases.get(cnr="KAMS020044812022")
    anonymous_client.put(f"/dev/court-records/{case.cnr}", {"decisionDate": str(get_today())})

    refresh_case(case, None)

    case.refresh_from_db()
    assert (case.status, case.effective_next_hearing) == ("disposed", None)
