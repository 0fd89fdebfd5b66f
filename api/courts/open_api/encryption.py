"""The Open API's message encryption and signature."""

import base64
import hmac

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes
from cryptography.hazmat.primitives.padding import PKCS7

KEY_SIZE_BYTES = 16
PADDING = PKCS7(algorithms.AES.block_size)


def encrypt_text(plaintext: str, key: str) -> str:
    padder = PADDING.padder()
    encryptor = _build_cipher(key).encryptor()
    padded = padder.update(plaintext.encode()) + padder.finalize()
    return base64.b64encode(encryptor.update(padded) + encryptor.finalize()).decode()


def decrypt_text(ciphertext: str, key: str) -> str:
    """Raise ValueError when `ciphertext` is not Base64 or its padding is invalid under `key`."""
    unpadder = PADDING.unpadder()
    decryptor = _build_cipher(key).decryptor()
    padded = decryptor.update(base64.b64decode(ciphertext)) + decryptor.finalize()
    return (unpadder.update(padded) + unpadder.finalize()).decode()


def sign_text(plaintext: str, key: str) -> str:
    return hmac.new(key.encode(), plaintext.encode(), "sha256").hexdigest()


def _build_cipher(key: str) -> Cipher[modes.CBC]:
    key_bytes = key.encode()[:KEY_SIZE_BYTES].ljust(KEY_SIZE_BYTES, b"\0")
    # The protocol prescribes the key as the initialization vector.
    return Cipher(algorithms.AES(key_bytes), modes.CBC(key_bytes))
