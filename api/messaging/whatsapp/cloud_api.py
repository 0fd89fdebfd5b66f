import httpx
from django.conf import settings

from config.database import release_database_connection
from messaging.errors import GatewayError
from messaging.whatsapp.gateway import Contact

TIMEOUT_SECONDS = 5


class CloudApiGateway:
    def send_text(self, contact: Contact, text: str) -> None:
        address = {"to": contact.phone_number} if contact.phone_number else {"recipient": contact.user_id}
        release_database_connection()
        try:
            response = httpx.post(
                f"{settings.WHATSAPP_API_URL.rstrip('/')}/{settings.WHATSAPP_PHONE_NUMBER_ID}/messages",
                headers={"Authorization": f"Bearer {settings.WHATSAPP_ACCESS_TOKEN}"},
                json={"messaging_product": "whatsapp", **address, "type": "text", "text": {"body": text}},
                timeout=TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            raise GatewayError(f"Cloud API request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise GatewayError(f"Cloud API returned status_code={response.status_code}")
