import uuid
from datetime import time

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.utils import timezone

from accounts.fields import LowercaseEmailField


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create(email=email, password=make_password(password), is_staff=True, is_superuser=True)


class User(AbstractBaseUser, PermissionsMixin):
    """An advocate, or the operator. Only the operator has a password, for the Django admin."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = LowercaseEmailField(unique=True)
    name = models.CharField(max_length=100, blank=True)
    digest_time = models.TimeField(default=time(7, 0))
    calendar_sync = models.BooleanField(default=False)
    auto_sms_enabled = models.BooleanField("automated SMS enabled", default=False)
    auto_sms_requested_at = models.DateTimeField("automated SMS requested at", null=True, blank=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    # Set from the request to delete the account until a task erases this row.
    is_deleted = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        verbose_name = "account"

    @property
    def display_name(self) -> str:
        return self.name or self.email

    @property
    def has_push_token(self) -> bool:
        return self.device_sessions.exclude(push_token="").exists()


class DeviceSession(models.Model):
    """One sign-in on one phone. `id` is the `jti` claim of its token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    push_token = models.CharField(max_length=4096, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Device session of user_id={self.user_id}"


class SignInCode(models.Model):
    """An emailed code. The row outlives the code, because the rate limits count rows."""

    email = LowercaseEmailField(db_index=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Sign-in code id={self.pk}"


class Passkey(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="passkeys")
    name = models.CharField(max_length=100, blank=True)
    credential_id = models.BinaryField(unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Passkey id={self.id}"


class PasskeyChallenge(models.Model):
    """A single-use WebAuthn challenge. `user` is set for a registration and null for a sign-in."""

    value = models.BinaryField(unique=True)
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Passkey challenge id={self.pk}"
