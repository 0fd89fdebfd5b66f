from django.urls import path

from files.views import AttachmentUploadView, JudgmentFetchView, JudgmentUploadView, StoredFileView

urlpatterns = [
    path("cases/<uuid:case_id>/files", AttachmentUploadView.as_view()),
    path("cases/<uuid:case_id>/judgments/<uuid:judgment_id>/fetch", JudgmentFetchView.as_view()),
    path("cases/<uuid:case_id>/judgments/<uuid:judgment_id>/file", JudgmentUploadView.as_view()),
    path("files/<slug:key>", StoredFileView.as_view()),
]
