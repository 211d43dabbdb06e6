from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import BoundedIntegerField, LineField, PhoneField, TimeZoneField
from api.common.permissions import is_admin, is_member, is_owner, is_signed_in
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from members.memberships import create_practice, delete_practice
from practices.models import CANCEL_CUTOFF_HOURS_RANGE, REMINDER_LEAD_HOURS_RANGE, Practice
from practices.services import update_practice


class PracticeSerializer(BaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    time_zone = serializers.CharField()
    phone = serializers.CharField()
    address = serializers.CharField()
    reminder_lead_hours = serializers.IntegerField()
    cancel_cutoff_hours = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class PracticeValuesSerializer(BaseSerializer):
    name = LineField(max_length=100)
    time_zone = TimeZoneField(max_length=64)
    phone = PhoneField(required=False, allow_blank=True)
    address = serializers.CharField(max_length=300, required=False, allow_blank=True)
    reminder_lead_hours = BoundedIntegerField(REMINDER_LEAD_HOURS_RANGE, required=False)
    cancel_cutoff_hours = BoundedIntegerField(CANCEL_CUTOFF_HOURS_RANGE, required=False)


class NewPracticeSerializer(ClientIdSerializer, PracticeValuesSerializer):
    pass


class PracticeListView(ApiView):
    access = {"POST": is_signed_in}

    @extend_schema(
        operation_id="createPractice",
        tags=["practice", "me"],
        request=NewPracticeSerializer,
        responses={201: PracticeSerializer},
    )
    def post(self, request: Request) -> Response:
        """Makes the caller the new practice's admin and owner."""
        values = self.validate_body(NewPracticeSerializer)
        practice = self.create_once(
            values,
            create=lambda: create_practice(account=self.account, values=values),
            existing=Practice.objects.filter(members__account=self.account),
        )
        return Response(PracticeSerializer(practice).data, status=201)


class PracticeView(ApiView):
    access = {"GET": is_member, "PATCH": is_admin, "DELETE": is_owner}

    @extend_schema(operation_id="getPractice", tags=["practice"], responses=PracticeSerializer)
    def get(self, request: Request) -> Response:
        return Response(PracticeSerializer(self.member.practice).data)

    @extend_schema(
        operation_id="updatePractice",
        tags=["practice", "me", "slots", "appointments"],
        request=PracticeValuesSerializer,
        responses=PracticeSerializer,
    )
    def patch(self, request: Request) -> Response:
        practice = update_practice(practice=self.member.practice, changes=self.validate_body(PracticeValuesSerializer))
        return Response(PracticeSerializer(practice).data)

    @extend_schema(operation_id="deletePractice", tags=["me"], responses={204: None})
    def delete(self, request: Request) -> Response:
        """Refused once the practice has a patient."""
        delete_practice(practice=self.member.practice)
        return Response(status=204)


urlpatterns = [
    path("practices", PracticeListView.as_view()),
    path("practice", PracticeView.as_view()),
]
