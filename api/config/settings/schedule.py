"""Periodic tasks. Beat can skip or delay a run, so each task runs often and asks the database what is due."""

from celery.schedules import crontab

CELERY_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "purge_expired_credentials": {"task": "accounts.tasks.purge_expired_credentials", "schedule": crontab(minute=20)},
    "purge_unreferenced_files": {"task": "files.tasks.purge_unreferenced_files", "schedule": crontab(minute="*/10")},
    "erase_accounts": {"task": "sync.tasks.erase_accounts", "schedule": crontab(minute=50)},
    "refresh_cases": {"task": "sync.tasks.refresh_cases", "schedule": crontab()},
    "fetch_due_business": {"task": "cases.tasks.fetch_due_business", "schedule": crontab()},
    "send_digests": {"task": "notifications.tasks.send_digests", "schedule": crontab()},
    "send_overdue_date_changes": {"task": "notifications.tasks.send_overdue_date_changes", "schedule": crontab("*/10")},
    "purge_old_notifications": {"task": "notifications.tasks.purge_old_notifications", "schedule": crontab(minute=40)},
    "send_auto_sms": {"task": "messaging.tasks.send_auto_sms", "schedule": crontab(minute="*/5")},
    "recover_queued_messages": {"task": "messaging.tasks.recover_queued_messages", "schedule": crontab()},
    "purge_whatsapp_receipts": {"task": "messaging.tasks.purge_whatsapp_receipts", "schedule": crontab(minute=25)},
}

# Tasks that wait on the court source have their own queue, so that they do not delay pushes and messages.
CELERY_TASK_ROUTES = {
    "cases.tasks.*": {"queue": "bulk"},
    "sync.tasks.refresh_cases": {"queue": "bulk"},
}
