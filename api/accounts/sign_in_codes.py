import math
import secrets
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import connection, transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.timesince import timeuntil

from accounts.emails import EmailDeliveryError, send_email
from accounts.models import SignInCode, User
from config.errors import ApiError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
# (window, maximum code count, the window in the user's words), longest window first.
RATE_LIMITS = [(timedelta(days=1), 20, "a day"), (timedelta(hours=1), 5, "an hour")]


def send_sign_in_code(email: str) -> None:
    """Email a new code, which replaces every earlier code for `email`."""
    sign_in_code = _reserve_code(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        send_email(
            to=email,
            subject=f"{code} is your Peshi sign-in code",
            template_name="accounts/emails/sign_in_code",
            context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
        )
    except EmailDeliveryError:
        sign_in_code.delete()
        raise
    # An undelivered code does not count towards RATE_LIMITS, so it must never accept attempts.
    sign_in_code.code_hash = _hash_code(email, code)
    sign_in_code.save(update_fields=["code_hash"])


def verify_sign_in_code(email: str, code: str) -> User:
    """Consume the code and return its user, who is created on the first sign-in."""
    with transaction.atomic():
        sign_in_code = _lock_usable_code(email)
        if constant_time_compare(sign_in_code.code_hash, _hash_code(email, code)):
            sign_in_code.is_used = True
            sign_in_code.save(update_fields=["is_used"])
            user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
            return user
        sign_in_code.failed_attempt_count += 1
        sign_in_code.save(update_fields=["failed_attempt_count"])
    # Raised after the commit, because a rollback would discard the failed attempt.
    raise ApiError(400, "code_incorrect", "That code is not right. Check the newest email from Peshi.")


def delete_expired_codes() -> None:
    longest_window = max(window for window, _, _ in RATE_LIMITS)
    SignInCode.objects.filter(created_at__lt=timezone.now() - longest_window).delete()


@transaction.atomic
def _reserve_code(email: str) -> SignInCode:
    # A new email has no row to lock, so an advisory lock serialises the count and the insert.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [f"sign_in_code:{email}"])
    _check_rate_limits(email)
    return SignInCode.objects.create(email=email)


def _check_rate_limits(email: str) -> None:
    now = timezone.now()
    for window, max_code_count, window_label in RATE_LIMITS:
        codes = SignInCode.objects.filter(email=email, created_at__gt=now - window).order_by("created_at")
        if len(codes) >= max_code_count:
            delay_minutes = math.ceil((codes[0].created_at + window - now) / timedelta(minutes=1))
            delay_label = timeuntil(now + timedelta(minutes=delay_minutes), now)
            detail = f"You can ask for {max_code_count} codes {window_label}. Try again in {delay_label}."
            raise ApiError(429, "too_many_codes", detail)


def _lock_usable_code(email: str) -> SignInCode:
    sign_in_code = SignInCode.objects.select_for_update().filter(email=email).exclude(code_hash="").last()
    expiry_cutoff = timezone.now() - timedelta(minutes=CODE_LIFETIME_MINUTES)
    if sign_in_code is None or sign_in_code.is_used or sign_in_code.created_at <= expiry_cutoff:
        raise ApiError(400, "code_expired", "This code has expired. Ask for a new one.")
    if sign_in_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(400, "code_locked", f"A code allows {MAX_ATTEMPT_COUNT} tries. Ask for a new one.")
    return sign_in_code


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits could be reversed from a database dump.
    return salted_hmac("accounts.sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()
