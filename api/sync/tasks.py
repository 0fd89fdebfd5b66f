from celery import shared_task

from sync.account_deletion import erase_closed_accounts
from sync.refresh.outage import report_outage
from sync.refresh.run import refresh_due_cases, try_refresh_lock

# Below the interval of the periodic task, so that other tasks of the queue run in between.
REFRESH_TIMEOUT_SECONDS = 45


@shared_task
def erase_accounts() -> None:
    erase_closed_accounts()


@shared_task
def refresh_cases() -> None:
    with try_refresh_lock() as is_acquired:
        if not is_acquired:
            return
        refresh_due_cases(REFRESH_TIMEOUT_SECONDS)
    # Sending an email returns the connection to the pool, so it must no longer hold the lock.
    report_outage()
