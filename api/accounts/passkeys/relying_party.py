from django.conf import settings
from webauthn.helpers import bytes_to_base64url

from config.errors import ApiError

APPLICATION_ID = "com.peshi"


def get_rp_id() -> str:
    if not settings.PASSKEY_RP_ID:
        raise ApiError(404, "passkeys_unavailable", "Passkeys are not available. Sign in with an emailed code.")
    return settings.PASSKEY_RP_ID


def get_expected_origins() -> list[str]:
    """iOS reports the web origin, and Android the hash of the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.ANDROID_CERTIFICATE_FINGERPRINTS
    ]
    return [settings.PASSKEY_WEB_ORIGIN, *android_origins]


def build_apple_association() -> dict[str, object]:
    app_ids = [f"{settings.APPLE_TEAM_ID}.{APPLICATION_ID}"] if settings.APPLE_TEAM_ID else []
    return {"webcredentials": {"apps": app_ids}}


def build_android_association() -> list[dict[str, object]]:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        return []
    relations = ["delegate_permission/common.get_login_creds", "delegate_permission/common.handle_all_urls"]
    target = {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    }
    return [{"relation": relations, "target": target}]
