from celery import shared_task

from cases.business import fetch_business_batch
from cases.models import Hearing
from config.queue import enqueue_after_commit


@shared_task
def fetch_case_business(cnr: str) -> None:
    """Fetch all missing business of a case that a user just added or refreshed, one batch per task."""
    if fetch_business_batch(Hearing.objects.filter(case__cnr=cnr)):
        enqueue_after_commit(fetch_case_business, cnr)


@shared_task
def fetch_due_business() -> None:
    """Fetch business left by scheduled refreshes, failures and lost tasks.

    One batch per run keeps a large backlog from using the quota that the refresh of dates needs.
    """
    fetch_business_batch(Hearing.objects.all())
