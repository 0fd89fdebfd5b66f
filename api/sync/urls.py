from django.urls import path, register_converter

from sync.converters import DateConverter
from sync.views.account import AccountView
from sync.views.business import BusinessPageView
from sync.views.cases import CaseDetailView, CaseListView, CaseRefreshView
from sync.views.records import AdjournmentView, ClientView, NoteView

register_converter(DateConverter, "date")

urlpatterns = [
    path("me", AccountView.as_view()),
    path("cases", CaseListView.as_view()),
    path("cases/<uuid:case_id>", CaseDetailView.as_view()),
    path("cases/<uuid:case_id>/refresh", CaseRefreshView.as_view()),
    path("cases/<uuid:case_id>/business/<date:hearing_date>", BusinessPageView.as_view()),
    path("cases/<uuid:case_id>/notes/<date:hearing_date>", NoteView.as_view()),
    path("cases/<uuid:case_id>/adjournments/<date:hearing_date>", AdjournmentView.as_view()),
    path("cases/<uuid:case_id>/clients/<uuid:client_id>", ClientView.as_view()),
]
