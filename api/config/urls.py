from django.contrib import admin
from django.urls import include, path

from config.views import HealthView

urlpatterns = [
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("sync.urls")),
    path("", include("cases.urls")),
    path("", include("cause_lists.urls")),
    path("", include("files.urls")),
    path("", include("imports.urls")),
    path("", include("messaging.urls")),
    path("", include("notifications.urls")),
    path("", include("sharing.urls")),
]

handler400 = "config.error_handlers.handle_bad_request"
handler404 = "config.error_handlers.handle_not_found"
handler500 = "config.error_handlers.handle_server_error"
