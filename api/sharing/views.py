from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cases.access import get_owned_case
from config.validation import validate_data
from sharing.models import Share
from sharing.serializers import NewShareSerializer, ShareSerializer
from sharing.shares import create_client_link, get_revocable_share, revoke_share, share_with_advocate


class CaseSharesView(APIView):
    @extend_schema(request=NewShareSerializer, responses={200: ShareSerializer, 201: ShareSerializer})
    def post(self, request: Request, case_id: UUID) -> Response:
        """Create a share. 200 with the existing share when the case is already shared with `granteeEmail`."""
        case = get_owned_case(get_request_user(request), case_id)
        fields = validate_data(NewShareSerializer, request.data)
        if fields["kind"] == Share.Kind.CLIENT_LINK:
            return Response(ShareSerializer(create_client_link(case)).data, status=201)
        share, is_new = share_with_advocate(case, fields["grantee_email"])
        return Response(ShareSerializer(share).data, status=201 if is_new else 200)


class ShareView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, case_id: UUID, share_id: UUID) -> Response:
        """Revoke a share as the owner, or leave it as its recipient."""
        revoke_share(get_revocable_share(get_request_user(request), case_id, share_id))
        return Response(status=204)
