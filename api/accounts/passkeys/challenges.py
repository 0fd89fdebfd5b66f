from datetime import timedelta

from django.utils import timezone
from webauthn.helpers import generate_challenge, parse_client_data_json

from accounts.models import PasskeyChallenge, User

CHALLENGE_LIFETIME = timedelta(minutes=5)


def create_challenge(user: User | None) -> bytes:
    challenge = generate_challenge()
    PasskeyChallenge.objects.create(value=challenge, user=user)
    return challenge


def consume_challenge(client_data_json: bytes, user: User | None) -> bytes:
    """Delete and return the challenge that the client signed.

    Synced passkeys always report a sign count of 0, so only this deletion prevents a replay.
    """
    challenge = parse_client_data_json(client_data_json).challenge
    deleted_count, _ = PasskeyChallenge.objects.filter(
        value=challenge, user=user, created_at__gt=timezone.now() - CHALLENGE_LIFETIME
    ).delete()
    if deleted_count == 0:
        raise ValueError("the challenge in client_data_json is unknown, used or expired")
    return challenge


def delete_expired_challenges() -> None:
    PasskeyChallenge.objects.filter(created_at__lte=timezone.now() - CHALLENGE_LIFETIME).delete()
