from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.appointment_format import AppointmentSerializer
from api.appointments import load_appointment
from api.common.fields import InstantField
from api.common.permissions import is_member, is_staff
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from scheduling.attendance import clear_confirmation, confirm_attendance


class ConfirmationSerializer(BaseSerializer):
    start_at = InstantField(help_text="The start that the caller saw.")


class ConfirmationView(ApiView):
    access = {"PUT": is_member, "DELETE": is_staff}

    @extend_schema(
        operation_id="confirmAttendance",
        tags=["appointments"],
        request=ConfirmationSerializer,
        responses=AppointmentSerializer,
    )
    def put(self, request: Request, appointment_id: UUID) -> Response:
        """Refusals are 409: `invalid_status`, `appointment_moved`, `confirmation_unavailable`."""
        start_at = self.validate_body(ConfirmationSerializer)["start_at"]
        confirm_attendance(actor=self.member, appointment_id=appointment_id, start_at=start_at)
        return Response(load_appointment(self.member, appointment_id))

    @extend_schema(operation_id="clearConfirmation", tags=["appointments"], responses={204: None})
    def delete(self, request: Request, appointment_id: UUID) -> Response:
        clear_confirmation(actor=self.member, appointment_id=appointment_id)
        return Response(status=204)


urlpatterns = [path("appointments/<uuid:appointment_id>/confirmation", ConfirmationView.as_view())]
