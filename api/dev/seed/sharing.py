"""Shares and a message history on the first case of the sample practice."""

from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from cases.models import Case
from cases.writes import write_case
from messaging.models import MessageLog
from sharing.models import Share
from sharing.shares import create_client_link

CNR = "KAMS020044812022"


def seed_sharing(owner: User) -> None:
    now = timezone.now()
    with write_case(Case.objects.get(owner=owner, cnr=CNR).id) as case:
        case.shares.create(
            kind=Share.Kind.ADVOCATE, grantee_email="farah.khan@example.com", created_at=now - timedelta(days=22)
        )
        for age_days, is_auto in [(48, False), (1, True)]:
            case.messages.create(
                client=case.clients.earliest("updated_at"),
                channel=MessageLog.Channel.SMS,
                auto=is_auto,
                status=MessageLog.Status.SENT,
                sent_at=timezone.localtime(now - timedelta(days=age_days)).replace(hour=18, minute=0),
            )
    create_client_link(case)
