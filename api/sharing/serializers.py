from cases.fields import ResponseSerializer
from sharing.models import Share


class ShareSerializer(ResponseSerializer):
    class Meta:
        model = Share
        fields = ["id", "kind", "grantee_email", "token", "url", "created_at", "revoked"]
