"""Deleting an account: the request ends everything that others can reach, and a task erases the rest."""

from contextlib import suppress

from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import SignInCode, User
from cases.lifecycle import delete_case
from cases.models import Case, CaseAccess, Client
from cases.writes import CaseDeletedError
from sharing.models import Share
from sharing.shares import revoke_share


def close_account(user: User) -> None:
    """End the tokens, shares, client links and client messages of `user`, and free their email for a new account."""
    _delete_received_shares(user)
    with transaction.atomic():
        user.device_sessions.all().delete()
        user.passkeys.all().delete()
        SignInCode.objects.filter(email=user.email).delete()
        # These writes need no revision: the owner has no session left, and other readers lose the case below.
        Client.objects.filter(case__owner=user).delete()
        Share.objects.filter(case__owner=user).delete()
        User.objects.filter(id=user.id).update(
            email=f"{user.id}@deleted.invalid", name="", auto_sms_enabled=False, is_active=False, is_deleted=True
        )
    _delete_cases(user.cases.filter(accesses__role=CaseAccess.Role.ADVOCATE, accesses__is_removed=False).distinct())


def erase_closed_accounts() -> None:
    for user in User.objects.filter(is_deleted=True):
        _delete_cases(user.cases.all())
        # The admin's log holds the email without a foreign key.
        LogEntry.objects.filter(object_id=str(user.id)).delete()
        user.delete()


def _delete_received_shares(user: User) -> None:
    shares = Share.objects.filter(grantee_email=user.email)
    for share in shares.filter(revoked=False):
        with suppress(CaseDeletedError):
            revoke_share(share)
    shares.delete()


def _delete_cases(cases: QuerySet[Case]) -> None:
    for case_id in cases.values_list("id", flat=True):
        with suppress(CaseDeletedError):
            delete_case(case_id, timezone.now())
