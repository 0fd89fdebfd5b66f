"""The two WebAuthn ceremonies: registration and authentication."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any

import webauthn
from django.utils import timezone
from webauthn.helpers import options_to_json_dict, structs
from webauthn.helpers.exceptions import WebAuthnException

from accounts.models import Passkey, User
from accounts.passkeys.challenges import CHALLENGE_LIFETIME, consume_challenge, create_challenge
from accounts.passkeys.relying_party import get_expected_origins, get_rp_id
from config.errors import ApiError

logger = logging.getLogger(__name__)

TIMEOUT_MILLISECONDS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


def create_registration_options(user: User) -> dict[str, Any]:
    options = webauthn.generate_registration_options(
        rp_id=get_rp_id(),
        rp_name="Peshi",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=create_challenge(user),
        timeout=TIMEOUT_MILLISECONDS,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id)) for passkey in user.passkeys.all()
        ],
    )
    return options_to_json_dict(options)


def register_passkey(user: User, credential: structs.RegistrationCredential, name: str) -> Passkey:
    with _convert_verification_errors():
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_rp_id=get_rp_id(),
            expected_origin=get_expected_origins(),
            expected_challenge=consume_challenge(credential.response.client_data_json, user),
            require_user_verification=True,
        )
    passkey, is_created = Passkey.objects.get_or_create(
        credential_id=registration.credential_id,
        defaults={
            "user": user,
            "name": name,
            "public_key": registration.credential_public_key,
            "sign_count": registration.sign_count,
        },
    )
    if not is_created:
        raise ApiError(409, "passkey_exists", "This passkey has already been added.")
    return passkey


def create_authentication_options() -> dict[str, Any]:
    options = webauthn.generate_authentication_options(
        rp_id=get_rp_id(),
        challenge=create_challenge(user=None),
        timeout=TIMEOUT_MILLISECONDS,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


def verify_passkey(credential: structs.AuthenticationCredential) -> User:
    passkeys = Passkey.objects.filter(credential_id=credential.raw_id)
    passkey = passkeys.select_related("user").first()
    if passkey is None:
        raise ApiError(400, "passkey_unknown", "This passkey is no longer in use. Sign in with an emailed code.")
    with _convert_verification_errors():
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_rp_id=get_rp_id(),
            expected_origin=get_expected_origins(),
            expected_challenge=consume_challenge(credential.response.client_data_json, user=None),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkeys.update(sign_count=authentication.new_sign_count, last_used_at=timezone.now())
    return passkey.user


@contextmanager
def _convert_verification_errors() -> Iterator[None]:
    try:
        yield
    except (WebAuthnException, ValueError, RecursionError) as error:
        logger.warning("passkey verification failed: %r", error)
        raise ApiError(400, "passkey_invalid", "We could not check this passkey. Try again.") from error
