"""Settings that production, dev and tests share."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

from config.settings.courts import *
from config.settings.logs import *
from config.settings.messaging import *
from config.settings.schedule import *
from config.settings.storage import *

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "courts",
    "cases",
    "cause_lists",
    "files",
    "imports",
    "messaging",
    "notifications",
    "sharing",
    "sync",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "config.middleware.BufferedGZipMiddleware",
    "config.middleware.NoStoreMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "config.middleware.force_sync_middleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
STATIC_URL = "static/"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "Asia/Kolkata"
USE_I18N = False

# Fits a 2 MB `pageHtml` after JSON escaping. Uploaded files do not count towards it.
DATA_UPLOAD_MAX_MEMORY_SIZE = 8 * 1024 * 1024

DATABASES = {"default": env.db("DATABASE_URL", engine="config.postgresql")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", 10),
    "timeout": 10,
    # The delay between attempts doubles up to this limit, whose default would prolong an outage by minutes.
    "reconnect_timeout": 10,
}

REDIS_URL = env.str("REDIS_URL")
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
    }
}

CHANNEL_LAYERS = {"default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [REDIS_URL]}}}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# With the emulation, a worker that holds prefetched tasks exits when Redis stops. Periodic tasks recover lost work.
CELERY_BROKER_TRANSPORT_OPTIONS = {"ack_emulation": False}
CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

AUTH_USER_MODEL = "accounts.User"
# A token ends when its device session is deleted, not by expiry.
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=3650)}

PASSKEY_RP_ID = env.str("PASSKEY_RP_ID", "")
PASSKEY_WEB_ORIGIN = f"https://{PASSKEY_RP_ID}"
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", "")
# SHA-256 of each signing certificate, as colon-separated hexadecimal.
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    # Per client address. A court's Wi-Fi is one address for hundreds of advocates.
    "DEFAULT_THROTTLE_RATES": {"sign_in": "600/hour", "admin_sign_in": "20/hour"},
    "EXCEPTION_HANDLER": "config.error_handlers.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "URL_FORMAT_OVERRIDE": None,
    # A validation message can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Peshi API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "SCHEMA_PATH_PREFIX": "/",
    # Omitting the default enum hook keeps enums inline, so fields named `kind` or `status` cannot collide.
    "POSTPROCESSING_HOOKS": ["config.schema.add_error_responses"],
}

PUSH_SENDER = "notifications.delivery.ChannelsPushSender"
