import factory

from files.models import Attachment
from tests.cases.factories import CaseRecordFactory


class AttachmentFactory(CaseRecordFactory):
    class Meta:
        model = Attachment

    name = "Plaint.pdf"
    mime = "application/pdf"
    size_bytes = 640000
    storage_key = factory.Sequence(lambda index: f"attachment-{index}")
