from celery import shared_task
from django.core.management import call_command

from accounts.passkeys.challenges import delete_expired_challenges
from accounts.sign_in_codes import delete_expired_codes


@shared_task
def purge_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_challenges()
    call_command("clearsessions")
