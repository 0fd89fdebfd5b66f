from django.urls import path

from dev.portal import views

urlpatterns = [
    path("dev/court-source", views.CourtSourceView.as_view()),
    path("dev/portal/", views.handle_portal_request),
    path("dev/portal/reports/<str:source_ref>.pdf", views.download_order),
]
