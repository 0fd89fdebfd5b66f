"""Settings of the court source."""

import environ

from config.settings.variables import read_dependent_variable

_env = environ.Env()

COURT_SOURCE = "courts.open_api.source.OpenApiCourtSource"

# Without an address the server has no court source, and the app reads the portal instead.
ECOURTS_API_URL = _env.str("ECOURTS_API_URL", "")
ECOURTS_CLIENT_ID = read_dependent_variable("ECOURTS_CLIENT_ID", required_by=ECOURTS_API_URL)
ECOURTS_CLIENT_SECRET = read_dependent_variable("ECOURTS_CLIENT_SECRET", required_by=ECOURTS_API_URL)
ECOURTS_DEPARTMENT_ID = read_dependent_variable("ECOURTS_DEPARTMENT_ID", required_by=ECOURTS_API_URL)
ECOURTS_ENCRYPTION_KEY = read_dependent_variable("ECOURTS_ENCRYPTION_KEY", required_by=ECOURTS_API_URL)
ECOURTS_HMAC_KEY = read_dependent_variable("ECOURTS_HMAC_KEY", required_by=ECOURTS_API_URL)
ECOURTS_HOURLY_QUOTA = _env.int("ECOURTS_HOURLY_QUOTA", 1000)
