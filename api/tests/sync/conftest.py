from datetime import date

import pytest

from tests.cases.factories import CaseFactory


@pytest.fixture
def case(user):
    return CaseFactory(owner=user, next_hearing=date(2025, 1, 6))
