import logging
from typing import Any

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from config.database import release_database_connection
from config.errors import ApiError

logger = logging.getLogger(__name__)


class EmailDeliveryError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "email_unavailable", "We could not send the email. Try again in a few minutes.")


def send_email(
    *, to: str, subject: str, template_name: str, context: dict[str, Any], reply_to: str | None = None
) -> None:
    """Send `template_name`.txt with `template_name`.html as its alternative, or raise EmailDeliveryError."""
    template_context = {**context, "subject": subject, "public_url": settings.PUBLIC_URL}
    message = EmailMultiAlternatives(
        # A subject can contain user input, and a header cannot contain a line break.
        subject=" ".join(subject.split()),
        body=render_to_string(f"{template_name}.txt", template_context).strip(),
        to=[to],
        reply_to=[reply_to] if reply_to else None,
    )
    message.attach_alternative(render_to_string(f"{template_name}.html", template_context), "text/html")
    release_database_connection()
    try:
        message.send()
    except (OSError, ValueError) as error:
        # SMTPException is an OSError. Django raises ValueError for an address that it cannot encode.
        logger.error("template_name=%s was not sent: %r", template_name, error)
        raise EmailDeliveryError from error
