from celery import shared_task

from files.storage import delete_due_files


@shared_task
def purge_unreferenced_files() -> None:
    delete_due_files()
