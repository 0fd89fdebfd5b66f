import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40
ZERO_SIGN_COUNT = bytes(4)
ZERO_AAGUID = bytes(16)


class FakeAuthenticator:
    """A synced passkey as react-native-passkey may report it: sign count 0, no `type` and no `rawId`."""

    def __init__(self):
        self.origin = settings.PASSKEY_WEB_ORIGIN
        self.flags = USER_PRESENT | USER_VERIFIED
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def create_attestation(self, options):
        credential_data = ZERO_AAGUID + len(self.credential_id).to_bytes(2) + self.credential_id + self._encode_key()
        header = _build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor({"fmt": "none", "attStmt": {}, "authData": header + credential_data}),
        )

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = _build_authenticator_data(options["rpId"], self.flags)
        signature = self.private_key.sign(authenticator_data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256()))
        return self._build_credential(
            clientDataJSON=client_data, authenticatorData=authenticator_data, signature=signature
        )

    def _encode_key(self):
        """Return the public key as an ES256 COSE_Key (RFC 9053)."""
        point = self.private_key.public_key().public_numbers()
        return encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})

    def _build_client_data(self, ceremony_type, options):
        return json.dumps({"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}).encode()

    def _build_credential(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def _build_authenticator_data(rp_id, flags):
    return sha256(rp_id.encode()).digest() + bytes([flags]) + ZERO_SIGN_COUNT
