"""Settings of the court source."""

import environ

_env = environ.Env()

COURT_SOURCE = "courts.open_api.source.OpenApiCourtSource"

# Without an address the server has no court source, and the app reads the portal instead.
ECOURTS_API_URL = _env.str("ECOURTS_API_URL", "")


def _read_credential(name: str) -> str:
    """Read a variable that is required only when ECOURTS_API_URL is set."""
    return _env.str(name) if ECOURTS_API_URL else ""


ECOURTS_CLIENT_ID = _read_credential("ECOURTS_CLIENT_ID")
ECOURTS_CLIENT_SECRET = _read_credential("ECOURTS_CLIENT_SECRET")
ECOURTS_DEPARTMENT_ID = _read_credential("ECOURTS_DEPARTMENT_ID")
ECOURTS_ENCRYPTION_KEY = _read_credential("ECOURTS_ENCRYPTION_KEY")
ECOURTS_HMAC_KEY = _read_credential("ECOURTS_HMAC_KEY")
ECOURTS_HOURLY_QUOTA = _env.int("ECOURTS_HOURLY_QUOTA", 1000)
