from celery import shared_task

from sync.account_deletion import erase_closed_accounts


@shared_task
def erase_accounts() -> None:
    erase_closed_accounts()
