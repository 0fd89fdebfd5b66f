import re
from pathlib import Path

import pytest

API_DIRECTORY = Path(__file__).parents[1]
# A package imports only from packages with a lower number.
LAYERS = {
    "config": 0,
    "courts": 1,
    "accounts": 2,
    "cases": 3,
    "cause_lists": 4,
    "files": 4,
    "imports": 4,
    "messaging": 4,
    "notifications": 4,
    "sharing": 4,
    "sync": 5,
    "dev": 6,
    "benchmarks": 7,
    "tests": 7,
}
# The ASGI entry point assembles the whole application.
ENTRY_POINT = API_DIRECTORY / "config" / "asgi.py"
IMPORT_PATTERN = re.compile(r"^\s*(?:from|import) (\w+)", re.MULTILINE)


def test_every_package_has_a_layer():
    assert {path.parent.name for path in API_DIRECTORY.glob("*/__init__.py")} == set(LAYERS)


@pytest.mark.parametrize("package", LAYERS)
def test_package_imports_only_lower_layers(package):
    forbidden_packages = {name for name, layer in LAYERS.items() if layer >= LAYERS[package]} - {package}
    paths = set((API_DIRECTORY / package).rglob("*.py")) - {ENTRY_POINT}

    imported_packages = {name for path in paths for name in IMPORT_PATTERN.findall(path.read_text(encoding="utf-8"))}

    assert imported_packages & forbidden_packages == set()
