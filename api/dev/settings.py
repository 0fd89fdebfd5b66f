import os

os.environ.setdefault("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/peshi_dev")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")

from config.settings.base import *  # noqa: E402, F403

DEBUG = True
SECRET_KEY = "dev-only-secret-key-that-production-never-uses"
