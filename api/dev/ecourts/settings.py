"""Points the real Open API client at the fake gateway, which the dev API itself serves."""

import os

ECOURTS_API_URL = f"http://127.0.0.1:{os.environ.get('API_PORT', '8000')}/dev/ecourts"
ECOURTS_CLIENT_ID = "dev-client-id"
ECOURTS_CLIENT_SECRET = "dev-client-secret"
ECOURTS_DEPARTMENT_ID = "dev-department"
ECOURTS_ENCRYPTION_KEY = "dev-aes-key"
ECOURTS_HMAC_KEY = "dev-hmac-key"
ECOURTS_HOURLY_QUOTA = 1_000_000
