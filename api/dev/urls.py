from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/messages", views.MessageListView.as_view()),
    path("dev/users/<str:email>", views.UserFlagsView.as_view()),
    path("dev/jobs/<str:name>", views.JobView.as_view()),
    path("", include("dev.ecourts.urls")),
    path("", include("dev.messaging.urls")),
    path("", include("dev.portal.urls")),
    path("", include("config.urls")),
]
