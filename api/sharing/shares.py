import secrets
from contextlib import suppress
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from accounts.models import User
from cases.access import get_owned_case, get_readable_cases, grant_access, remove_access
from cases.models import Case
from cases.signals import case_shared, send_after_commit
from cases.writes import CaseDeletedError, write_case
from config.dates import get_today
from config.queue import enqueue_after_commit
from sharing.models import Share
from sharing.tasks import send_share_email

TOKEN_BYTE_COUNT = 16
# Further shares still work, without an email, so that one account cannot send unlimited mail to strangers.
MAX_DAILY_SHARE_EMAILS = 200


def create_client_link(case: Case) -> Share:
    with write_case(case.id) as locked_case:
        # Hexadecimal, because WhatsApp reads underscores as italics and link detection drops a final hyphen.
        return locked_case.shares.create(kind=Share.Kind.CLIENT_LINK, token=secrets.token_hex(TOKEN_BYTE_COUNT))


def share_with_advocate(case: Case, grantee_email: str) -> tuple[Share, bool]:
    """Return the active share of `grantee_email` and whether it is new."""
    if grantee_email == case.owner.email:
        raise ValidationError({"granteeEmail": "This is your own email. Enter the other advocate’s."})
    with write_case(case.id) as locked_case:
        share, is_new = locked_case.shares.get_or_create(
            kind=Share.Kind.ADVOCATE, grantee_email=grantee_email, revoked=False
        )
    # The lookup follows the commit, so either it finds a user who is signing up now, or that sign-in finds the share.
    if grantee := User.objects.filter(email=grantee_email).first():
        grant_pending_shares(grantee)
    if is_new:
        _announce_share(share, grantee)
    return share, is_new


def grant_pending_shares(user: User) -> None:
    """Give `user` access to each case that is shared with their email and that they cannot read yet."""
    active_shares = Share.objects.filter(grantee_email=user.email, revoked=False)
    for case_id in active_shares.exclude(case__in=get_readable_cases(user)).values_list("case_id", flat=True):
        with suppress(CaseDeletedError), write_case(case_id) as case:
            # The owner can have revoked the share before the lock was acquired.
            if active_shares.filter(case=case).exists():
                grant_access(case, user)


def get_revocable_share(user: User, case_id: UUID, share_id: UUID) -> Share:
    """The owner may revoke any share of the case, and a fellow advocate only their own."""
    shares = Share.objects.filter(id=share_id, case_id=case_id)
    own_share = shares.filter(grantee_email=user.email, revoked=False).first()
    return own_share or get_object_or_404(shares, case=get_owned_case(user, case_id))


def revoke_share(share: Share) -> None:
    with write_case(share.case_id) as case:
        # A replayed request must not end the access that a later share gave to the same advocate.
        was_active = case.shares.filter(id=share.id, revoked=False).update(revoked=True)
        if was_active and (grantee := User.objects.filter(email=share.grantee_email).first()):
            remove_access(case, grantee)


def _announce_share(share: Share, grantee: User | None) -> None:
    if grantee and grantee.has_push_token:
        send_after_commit(case_shared, case=share.case, user=grantee)
    elif _count_todays_shares(share.case.owner_id) <= MAX_DAILY_SHARE_EMAILS:
        enqueue_after_commit(send_share_email, str(share.id))


def _count_todays_shares(owner_id: UUID) -> int:
    return Share.objects.filter(case__owner=owner_id, kind=Share.Kind.ADVOCATE, created_at__date=get_today()).count()
