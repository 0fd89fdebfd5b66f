from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from accounts.views import CurrentUserView
from config.queue import enqueue_after_commit
from sync.account_deletion import close_account
from sync.tasks import erase_accounts


# Deletion is added here because it reaches into the apps that `accounts` cannot import.
class AccountView(CurrentUserView):
    @extend_schema(responses={204: None}, description="Delete the account and everything in it.")
    def delete(self, request: Request) -> Response:
        close_account(get_request_user(request))
        enqueue_after_commit(erase_accounts)
        return Response(status=204)
