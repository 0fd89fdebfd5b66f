import os
from pathlib import Path

import environ

ENV_FILE = Path(__file__).resolve().parents[2] / ".env"
DEFAULTS = {
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/peshi_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "API_PORT": "8000",
    "PREVIEW_PORT": "5173",
}


def load_dev_environment() -> None:
    """Set the variables that the shell has not set: first from the root `.env`, then from DEFAULTS."""
    environ.Env.read_env(ENV_FILE)
    for name, value in DEFAULTS.items():
        os.environ.setdefault(name, value)
