from django.urls import include, path

urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("sync.urls")),
    path("", include("cases.urls")),
    path("", include("courts.urls")),
    path("", include("files.urls")),
    path("", include("imports.urls")),
    path("", include("messaging.urls")),
    path("", include("notifications.urls")),
    path("", include("sharing.urls")),
]

handler400 = "config.error_handlers.handle_bad_request"
handler404 = "config.error_handlers.handle_not_found"
handler500 = "config.error_handlers.handle_server_error"
