from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.serializers import BaseSerializer
from api.common.views import PublicView
from core.health import is_database_reachable, is_redis_reachable


class HealthSerializer(BaseSerializer):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", tags=["health"], responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Answers 503 only without the database: the API keeps working while Redis is down."""
        health = {"database": is_database_reachable(), "redis": is_redis_reachable()}
        return Response(health, status=200 if health["database"] else 503)


urlpatterns = [path("health", HealthView.as_view())]
