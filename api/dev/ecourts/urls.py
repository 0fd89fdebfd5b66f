from django.urls import path, re_path

from courts.cnr import CNR_PATTERN
from courts.open_api.endpoints import TOKEN
from dev.ecourts.gateway import handle_call, issue_token
from dev.ecourts.payloads import PAYLOAD_BUILDERS
from dev.ecourts.views import CourtRecordView, MyCasesView

urlpatterns = [
    re_path(rf"^dev/court-records/(?P<cnr>{CNR_PATTERN.pattern})$", CourtRecordView.as_view()),
    path("dev/my-cases", MyCasesView.as_view()),
    path(f"dev/ecourts/{TOKEN.path}", issue_token),
    *(path(f"dev/ecourts/{endpoint.path}", handle_call, {"endpoint": endpoint}) for endpoint in PAYLOAD_BUILDERS),
]
