from django.conf import settings
from django.utils import timezone

from accounts.emails import EmailDeliveryError, send_email
from accounts.models import User


def request_auto_sms(user: User) -> None:
    """Record the request and email the operator. A repeated request does nothing."""
    users = User.objects.filter(id=user.id, auto_sms_enabled=False)
    if not users.filter(auto_sms_requested_at=None).update(auto_sms_requested_at=timezone.now()):
        return
    try:
        send_email(
            to=settings.OPERATOR_EMAIL,
            subject=f"{user.display_name} asks for automated SMS",
            template_name="accounts/emails/auto_sms_request",
            context={"account": user},
            reply_to=user.email,
        )
    except EmailDeliveryError:
        users.update(auto_sms_requested_at=None)
        raise
