from django.core.cache import cache
from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema, inline_serializer
from redis import RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ApiError


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @extend_schema(responses=inline_serializer("Health", {"status": serializers.ChoiceField(["ok", "degraded"])}))
    def get(self, request: Request) -> Response:
        """503 without PostgreSQL. 200 and `degraded` without Redis, because users can still read and save."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
            cache.get("health")
        except DatabaseError as error:
            raise ApiError(503, "database_unavailable", "PostgreSQL is unreachable.") from error
        except RedisError:
            return Response({"status": "degraded"})
        return Response({"status": "ok"})
