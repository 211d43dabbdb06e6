from uuid import UUID

from django.db.models.functions import Lower
from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import BoundedIntegerField, LineField
from api.common.pagination import Page, build_page_serializer
from api.common.permissions import is_admin, is_member
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from core.database import get_or_raise_not_found
from members.access import get_accessible_services
from practices.models import SERVICE_DURATIONS_MIN
from practices.services import create_service, update_service

DURATION_MESSAGE = "Enter 10–180 minutes, in steps of 5."


@extend_schema_field({"type": "integer", "multipleOf": SERVICE_DURATIONS_MIN.step})
class DurationField(BoundedIntegerField):
    pass


class ServiceSerializer(BaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    duration_min = serializers.IntegerField()
    active = serializers.BooleanField()


ServicePageSerializer = build_page_serializer(ServiceSerializer)


class ServiceValuesSerializer(BaseSerializer):
    name = LineField(max_length=60)
    duration_min = DurationField(
        (SERVICE_DURATIONS_MIN[0], SERVICE_DURATIONS_MIN[-1]),
        error_messages=dict.fromkeys(["invalid", "min_value", "max_value"], DURATION_MESSAGE),
    )
    active = serializers.BooleanField(required=False)

    def validate_duration_min(self, duration_min: int) -> int:
        if duration_min not in SERVICE_DURATIONS_MIN:
            raise serializers.ValidationError(DURATION_MESSAGE)
        return duration_min


class NewServiceSerializer(ClientIdSerializer, ServiceValuesSerializer):
    pass


class ServiceListView(ApiView):
    access = {"GET": is_member, "POST": is_admin}

    @extend_schema(operation_id="listServices", tags=["services"], responses=ServicePageSerializer)
    def get(self, request: Request) -> Response:
        """All services in one page. Patients get only the active ones."""
        services = get_accessible_services(self.member).order_by(Lower("name"), "id")
        return Response(ServicePageSerializer(Page(services)).data)

    @extend_schema(
        operation_id="createService",
        tags=["services"],
        request=NewServiceSerializer,
        responses={201: ServiceSerializer},
    )
    def post(self, request: Request) -> Response:
        values = self.validate_body(NewServiceSerializer)
        service = self.create_once(
            values,
            create=lambda: create_service(practice=self.member.practice, values=values),
            existing=get_accessible_services(self.member),
        )
        return Response(ServiceSerializer(service).data, status=201)


class ServiceView(ApiView):
    access = {"PATCH": is_admin}

    @extend_schema(
        operation_id="updateService",
        tags=["services", "slots"],
        request=ServiceValuesSerializer,
        responses=ServiceSerializer,
    )
    def patch(self, request: Request, service_id: UUID) -> Response:
        service = get_or_raise_not_found(get_accessible_services(self.member), id=service_id)
        update_service(service=service, changes=self.validate_body(ServiceValuesSerializer))
        return Response(ServiceSerializer(service).data)


urlpatterns = [
    path("services", ServiceListView.as_view()),
    path("services/<uuid:service_id>", ServiceView.as_view()),
]
