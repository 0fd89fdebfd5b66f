import factory

from messaging.models import MessageLog
from tests.cases.factories import CaseRecordFactory, ClientFactory


class MessageLogFactory(CaseRecordFactory):
    class Meta:
        model = MessageLog

    client = factory.SubFactory(ClientFactory, case=factory.SelfAttribute("..case"))
    channel = "sms"
    status = "sent"
