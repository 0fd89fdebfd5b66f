import string
from urllib.parse import urlencode

import httpx
from django.conf import settings

from messaging.content import MessageContent
from messaging.errors import GatewayError

TIMEOUT_SECONDS = 10
GSM_CHARACTERS = frozenset(string.ascii_letters + string.digits + string.punctuation + " ") - {"`"}
GSM_CODING = "0"
UCS2_CODING = "2"


class KannelSmsSender:
    """Kannel cuts a text after one segment unless its sendsms-user sets `concatenation` and `max-messages`."""

    def send_sms(self, mobile: str, content: MessageContent) -> None:
        url = f"{settings.KANNEL_URL.rstrip('/')}/cgi-bin/sendsms"
        try:
            response = httpx.get(url, params=_build_parameters(mobile, content), timeout=TIMEOUT_SECONDS)
        except httpx.HTTPError as error:
            # The original exception refers to the URL, which contains the password and the text.
            raise GatewayError(f"Kannel request failed with {type(error).__name__}") from None
        if response.status_code != httpx.codes.ACCEPTED:
            raise GatewayError(f"Kannel returned status_code={response.status_code}")


def _build_parameters(mobile: str, content: MessageContent) -> dict[str, str]:
    dlt_ids = {"entity_id": settings.DLT_ENTITY_ID, "template_id": settings.DLT_TEMPLATE_IDS[content.template_name]}
    return {
        "username": settings.KANNEL_USERNAME,
        "password": settings.KANNEL_PASSWORD,
        "from": settings.DLT_HEADER,
        "to": f"91{mobile}",
        "text": content.text,
        "charset": "UTF-8",
        # With the GSM coding, Kannel replaces every other character with "?" and still accepts the message.
        "coding": GSM_CODING if GSM_CHARACTERS.issuperset(content.text) else UCS2_CODING,
        "meta-data": f"?smpp?{urlencode(dlt_ids)}",
    }
