import pytest

from accounts.models import User
from cases.fetching import refresh_case
from cases.models import Case, CaseAccess
from config.dates import get_today
from dev.seed import seed_practice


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
