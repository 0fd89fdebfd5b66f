from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import PasskeyChallenge, SignInCode
from accounts.tasks import purge_expired_credentials

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_purges_code_after_daily_limit_window(age_hours, expected_count):
    SignInCode.objects.create(email="meera@example.com", created_at=timezone.now() - timedelta(hours=age_hours))

    purge_expired_credentials()

    assert SignInCode.objects.count() == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(1, 1), (6, 0)])
def test_purges_expired_challenge(age_minutes, expected_count):
    PasskeyChallenge.objects.create(value=b"challenge", created_at=timezone.now() - timedelta(minutes=age_minutes))

    purge_expired_credentials()

    assert PasskeyChallenge.objects.count() == expected_count
