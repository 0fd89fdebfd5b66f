from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import DeviceSession
from sharing.shares import grant_pending_shares


@receiver(post_save, sender=DeviceSession)
def handle_sign_in(instance: DeviceSession, created: bool, **kwargs: Any) -> None:
    if created:
        grant_pending_shares(instance.user)
