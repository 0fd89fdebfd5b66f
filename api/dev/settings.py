from dev.environment import load_dev_environment

load_dev_environment()

from config.settings.base import *
from config.settings.base import BASE_DIR, DATABASES, INSTALLED_APPS, REST_FRAMEWORK, env
from dev.ecourts.settings import *

# DEBUG stays off, because its HTML error pages would replace the JSON errors. Tracebacks are logged.
SECRET_KEY = "dev-only-secret-key-that-production-never-uses"
# 10.0.2.2 is the host's loopback interface as seen from an Android emulator.
ALLOWED_HOSTS = ["127.0.0.1", "localhost", "10.0.2.2"]
PUBLIC_URL = f"http://127.0.0.1:{env.int('API_PORT')}"

INSTALLED_APPS = [*INSTALLED_APPS, "dev", "dev.ecourts", "dev.portal"]
ROOT_URLCONF = "dev.urls"
REST_FRAMEWORK = {**REST_FRAMEWORK, "DEFAULT_THROTTLE_RATES": {"sign_in": None, "admin_sign_in": None}}
WHITENOISE_AUTOREFRESH = True
WHITENOISE_USE_FINDERS = True
# One directory per database, so that `--reset` deletes only the files of the database that it drops.
MEDIA_ROOT = BASE_DIR / "var" / "media" / DATABASES["default"]["NAME"]

COURT_SOURCE = "dev.portal.source_switch.create_source_if_enabled"
EMAIL_BACKEND = "dev.email_backend.RecordingEmailBackend"
DEFAULT_FROM_EMAIL = "Peshi <no-reply@example.com>"
OPERATOR_EMAIL = "operator@example.com"

PUSH_SENDER = "dev.push_sender.RecordingPushSender"

PASSKEY_RP_ID = "localhost"
PASSKEY_WEB_ORIGIN = f"http://localhost:{env.int('PREVIEW_PORT')}"

SMS_SENDER = "dev.messaging.fakes.FakeSmsSender"
WHATSAPP_GATEWAY = "dev.messaging.fakes.FakeWhatsAppGateway"
WHATSAPP_APP_SECRET = "dev-only-app-secret"
WHATSAPP_VERIFY_TOKEN = "dev-only-verify-token"
