from django.urls import path

from sharing.client_page import render_client_page
from sharing.views import CaseSharesView, ShareView

urlpatterns = [
    path("cases/<uuid:case_id>/shares", CaseSharesView.as_view()),
    path("cases/<uuid:case_id>/shares/<uuid:share_id>", ShareView.as_view()),
    path("s/<path:token>", render_client_page),
]
