import factory

from sharing.models import Share
from tests.cases.factories import CaseRecordFactory


class ClientLinkFactory(CaseRecordFactory):
    class Meta:
        model = Share

    kind = "client_link"
    token = factory.Sequence(lambda index: f"token-{index}")
