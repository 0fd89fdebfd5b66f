"""Decoding of the gateway's success and error envelopes."""

import json

import httpx
from django.conf import settings

from courts.cleaning import clean_number
from courts.errors import CaseNotFoundError, CourtError, InvalidCnrError, ParseError, SourceUnavailableError
from courts.open_api.encryption import decrypt_text
from courts.open_api.payloads import require_object

ERROR_TYPES_BY_STATUS_CODE: dict[str, type[CourtError]] = {"600": InvalidCnrError, "628": CaseNotFoundError}


def decode_response(response: httpx.Response) -> object:
    """Return the decrypted payload of `response`, or raise the error that it reports."""
    if response.status_code not in (httpx.codes.OK, httpx.codes.BAD_REQUEST):
        raise SourceUnavailableError(f"gateway answered HTTP {response.status_code}")
    envelope = require_object(parse_json(response.text), "envelope")
    if "response_str" in envelope:
        return _decrypt_json(envelope["response_str"])
    if "status" not in envelope:
        raise ParseError("envelope has neither response_str nor status")
    status_code = clean_number(require_object(_decrypt_json(envelope["status"]), "status").get("status_code"))
    error_type = ERROR_TYPES_BY_STATUS_CODE.get(status_code, SourceUnavailableError)
    raise error_type(f"gateway answered status_code={status_code}")


def parse_json(text: str) -> object:
    try:
        return json.loads(text)
    except ValueError as error:
        raise ParseError(f"response of {len(text)} characters is not JSON") from error


def _decrypt_json(ciphertext: object) -> object:
    try:
        plaintext = decrypt_text(str(ciphertext), settings.ECOURTS_ENCRYPTION_KEY)
    except ValueError as error:
        raise ParseError("response does not decrypt with ECOURTS_ENCRYPTION_KEY") from error
    return parse_json(plaintext)
