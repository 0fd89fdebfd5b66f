from contextlib import suppress
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from accounts.emails import EmailDeliveryError, send_email
from cases.models import Case
from sync.models import SourceOutage

REPORT_DELAY = timedelta(hours=1)


def record_outage() -> None:
    SourceOutage.objects.get_or_create()


def report_outage() -> None:
    """Email the operator once the outage has lasted REPORT_DELAY. The next call repeats an undelivered email."""
    outage = SourceOutage.objects.filter(is_reported=False, started_at__lte=timezone.now() - REPORT_DELAY).first()
    if outage is None:
        return
    case_count = Case.objects.filter(sync_error=Case.SyncError.UNAVAILABLE).count()
    with suppress(EmailDeliveryError):
        send_email(
            to=settings.OPERATOR_EMAIL,
            subject="Peshi cannot reach eCourts",
            template_name="sync/emails/source_outage",
            context={"started_at": outage.started_at, "case_count": case_count},
        )
        SourceOutage.objects.update(is_reported=True)


def end_outage() -> None:
    SourceOutage.objects.all().delete()
