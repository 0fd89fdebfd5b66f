"""Periodic tasks. Beat can skip or delay a run, so each task runs often and asks the database what is due."""

CELERY_BEAT_SCHEDULE: dict[str, dict[str, object]] = {}
