"""Runs the production settings in a subprocess, on a copy of the server without dev/ and tests/."""

import re
import shutil
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "ALLOWED_HOSTS": "peshi.example.com",
    "DATABASE_URL": "postgres://peshi@database.invalid/peshi",
    "REDIS_URL": "redis://redis.invalid/0",
    "EMAIL_URL": "smtp+tls://smtp.invalid:587",
}
PRINT_STATUS_SCRIPT = """
import config.asgi
from django.test import Client

config.celery_app.loader.import_default_modules()
print(Client(headers={headers!r}).get({path!r}).status_code)
"""


@pytest.fixture(scope="module")
def run_command(tmp_path_factory):
    release_directory = tmp_path_factory.mktemp("release") / "api"
    shutil.copytree(settings.BASE_DIR, release_directory, ignore=shutil.ignore_patterns(".*", "dev", "tests", "var"))

    def run_management_command(*arguments, **environment):
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=release_directory,
            env=REQUIRED_ENVIRONMENT | environment,
            capture_output=True,
            text=True,
        )

    return run_management_command


def test_deployment_check_is_clean(run_command):
    result = run_command("check", "--deploy", "--fail-level", "WARNING")

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_start_up_fails_without_required_variable(run_command, name):
    result = run_command("check", **{name: ""})

    assert result.returncode == 1
    assert f"Set the {name} environment variable" in result.stderr


def test_settings_name_no_fake(run_command):
    result = run_command("diffsettings", "--all")

    assert "EMAIL_BACKEND = 'django.core.mail.backends.smtp.EmailBackend'" in result.stdout
    assert re.findall(r"'dev\b.*|.*Fake.*", result.stdout) == []


@pytest.mark.parametrize(
    ("scheme", "path", "expected_status"),
    [("https", "/me", "401"), ("http", "/me", "301"), ("https", "/dev/messages", "404")],
)
def test_routes_behind_tls_proxy(run_command, scheme, path, expected_status):
    headers = {"Host": "peshi.example.com", "X-Forwarded-Proto": scheme}

    result = run_command("shell", "--no-imports", "--command", PRINT_STATUS_SCRIPT.format(headers=headers, path=path))

    assert result.stdout.strip() == expected_status, result.stderr
