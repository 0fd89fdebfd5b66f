from django.urls import path

from cases.views import CasePreviewView, DateChangeAcknowledgementView

urlpatterns = [
    path("cases/preview", CasePreviewView.as_view()),
    path("cases/<uuid:case_id>/acknowledge-date-change", DateChangeAcknowledgementView.as_view()),
]
