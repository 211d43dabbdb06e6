from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.permissions import is_patient
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from messaging.pushes import get_pushes
from scheduling.reminders import get_local_reminders


class PushSerializer(BaseSerializer):
    id = serializers.CharField(source="notification_id")
    title = serializers.CharField()
    body = serializers.CharField()
    target = serializers.DictField(source="data", child=serializers.CharField(), help_text="What a tap opens.")


class LocalReminderSerializer(BaseSerializer):
    id = serializers.CharField(help_text="Also the id of the server's push for this reminder.")
    appointment_id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    fire_at = serializers.DateTimeField(help_text="May be in the past.")


class NotificationStateSerializer(BaseSerializer):
    pushes = PushSerializer(many=True)
    reminders = LocalReminderSerializer(many=True)


class NotificationStateView(ApiView):
    access = {"GET": is_patient}

    @extend_schema(
        operation_id="getNotificationState",
        tags=["notifications", "appointments", "me"],
        responses=NotificationStateSerializer,
    )
    def get(self, request: Request) -> Response:
        """The pushes sent since this session began, and a local reminder for each upcoming appointment."""
        state: dict[str, object] = {"pushes": [], "reminders": []}
        if self.member.push_enabled:
            state["pushes"] = get_pushes(self.member, created_after=self.token.created)
            state["reminders"] = get_local_reminders(self.member)
        return Response(NotificationStateSerializer(state).data)


urlpatterns = [path("notifications", NotificationStateView.as_view())]
