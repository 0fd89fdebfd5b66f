"""Webhook payloads in the format of the WhatsApp Cloud API."""

import json
import uuid
from typing import Any


def build_text_message(phone_number: str, text: str) -> dict[str, Any]:
    return {"from": phone_number, "id": f"wamid.{uuid.uuid4().hex}", "type": "text", "text": {"body": text}}


def build_webhook_body(**value: Any) -> bytes:
    change = {"field": "messages", "value": {"messaging_product": "whatsapp", **value}}
    return json.dumps({"object": "whatsapp_business_account", "entry": [{"id": "1", "changes": [change]}]}).encode()
