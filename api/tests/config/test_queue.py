import pytest
from django.db import transaction
from redis import Redis

from accounts.tasks import purge_expired_credentials
from config import celery_app
from config.queue import enqueue_after_commit


@pytest.fixture(autouse=True)
def disable_eager_tasks(settings):
    settings.CELERY_TASK_ALWAYS_EAGER = False


def test_task_is_published_only_after_commit(transactional_db, settings):
    with Redis.from_url(settings.REDIS_URL) as redis:
        with transaction.atomic():
            enqueue_after_commit(purge_expired_credentials)
            length_before_commit = redis.llen("celery")

        assert (length_before_commit, redis.llen("celery")) == (0, 1)


def test_redis_outage_is_logged_and_not_raised(transactional_db, redis_outage, caplog):
    enqueue_after_commit(purge_expired_credentials)

    assert "task=accounts.tasks.purge_expired_credentials was not published" in caplog.text


def test_every_scheduled_task_is_registered(settings):
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= set(celery_app.tasks)
