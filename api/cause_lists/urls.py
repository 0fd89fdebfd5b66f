from django.urls import path

from cause_lists.views import CauseListView, CourtComplexListView, CourtListView, DistrictListView, StateListView

urlpatterns = [
    path("directory/states", StateListView.as_view()),
    path("directory/districts", DistrictListView.as_view()),
    path("directory/complexes", CourtComplexListView.as_view()),
    path("directory/courts", CourtListView.as_view()),
    path("cause-lists", CauseListView.as_view()),
]
