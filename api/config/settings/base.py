"""Settings that production, dev and tests share."""

from pathlib import Path

import environ

from config.settings.courts import *  # noqa: F403

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "courts",
    "cases",
    "files",
    "imports",
    "messaging",
    "notifications",
    "sharing",
    "sync",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "Asia/Kolkata"
USE_I18N = False

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", 10)}

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL

REST_FRAMEWORK = {"DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema"}
