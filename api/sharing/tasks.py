from celery import shared_task

from accounts.emails import EmailDeliveryError, send_email
from cases.presentation import format_case_number
from sharing.models import Share


@shared_task(autoretry_for=[EmailDeliveryError], retry_backoff=60)
def send_share_email(share_id: str) -> None:
    """The email names no party, because the owner may have mistyped the address."""
    share = Share.objects.select_related("case__owner").filter(id=share_id, revoked=False).first()
    if share is None or share.grantee_email is None:
        return
    owner = share.case.owner
    case_number = format_case_number(share.case)
    send_email(
        to=share.grantee_email,
        subject=f"{owner.display_name} shared {case_number} with you",
        template_name="sharing/emails/case_shared",
        context={
            "owner": owner,
            "case_number": case_number,
            "court": share.case.court,
            "grantee_email": share.grantee_email,
        },
        reply_to=owner.email,
    )
