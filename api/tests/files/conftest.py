import pytest

from tests.cases.factories import CaseFactory, add_fellow_advocate


@pytest.fixture
def case(user):
    return CaseFactory(owner=user)


@pytest.fixture
def fellow_client(case, create_api_client):
    return create_api_client(add_fellow_advocate(case))
