import pytest
from django.conf import settings

from config import celery_app


@pytest.mark.django_db
@pytest.mark.parametrize("task_name", [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()])
def test_scheduled_task_is_registered_and_runs(task_name):
    celery_app.loader.import_default_modules()

    assert celery_app.tasks[task_name].apply().successful()
