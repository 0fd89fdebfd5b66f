"""Pytest plugin with the court fixtures that every test directory can use."""

import os
from pathlib import Path

import pytest


@pytest.fixture
def samples_directory():
    directory = os.environ.get("COURT_SAMPLES_DIRECTORY")
    if not directory:
        pytest.skip("COURT_SAMPLES_DIRECTORY is not set")
    return Path(directory)
