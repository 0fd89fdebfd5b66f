import pytest

from tests.cases.factories import add_fellow_advocate


@pytest.fixture
def fellow_client(case, create_api_client):
    return create_api_client(add_fellow_advocate(case))
