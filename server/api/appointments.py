from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.appointment_format import (
    AppointmentSerializer,
    format_appointments,
    format_new_appointment,
    select_appointment_rows,
)
from api.common.fields import DateField, InstantField
from api.common.pagination import Page, PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_member
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.patient_queries import get_requested_patient_id
from core.database import get_or_raise_not_found
from members.access import get_accessible_patient
from members.models import Member
from patients.audit import AuditSubject
from scheduling.booking import book_appointment, change_status, move_appointment
from scheduling.models import Appointment, AppointmentStatus
from scheduling.selectors import filter_by_overlap, filter_past, filter_upcoming, get_accessible_appointments
from scheduling.wall_clock import get_day_bounds

WRITE_TAGS = ["appointments", "slots"]


class AppointmentQuerySerializer(PageQuerySerializer):
    patient_id = serializers.UUIDField(required=False, help_text="For a patient, their own by default.")
    period = serializers.ChoiceField(
        ["upcoming", "past"], required=False, help_text="Upcoming is booked or checked in, and not yet over."
    )
    date = DateField(required=False, help_text="All that overlap that date in the practice time zone, in one page.")


class PlacementSerializer(BaseSerializer):
    start_at = InstantField()
    optometrist_id = serializers.UUIDField(required=False, allow_null=True, help_text="Null means any optometrist.")
    allow_outside_hours = serializers.BooleanField(required=False, help_text="Has an effect only for staff.")


class NewAppointmentSerializer(ClientIdSerializer, PlacementSerializer):
    service_id = serializers.UUIDField()
    patient_id = serializers.UUIDField(required=False, help_text="For a patient, their own by default.")
    reason = serializers.CharField(max_length=500, required=False, allow_blank=True)


class AppointmentChangeSerializer(PlacementSerializer):
    status = serializers.ChoiceField(AppointmentStatus.values)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        is_move = "start_at" in values or "optometrist_id" in values
        if is_move == ("status" in values):
            raise serializers.ValidationError({"status": "Send either a status, or a new time or optometrist."})
        return values


def load_appointment(member: Member, appointment_id: UUID) -> dict[str, Any]:
    row = get_or_raise_not_found(select_appointment_rows(get_accessible_appointments(member)), id=appointment_id)
    return format_appointments([row], member)[0]


def get_appointment_page(appointments: QuerySet[Appointment], query: dict[str, Any], member: Member) -> Page[Any]:
    period = query.get("period")
    if period:
        appointments = filter_upcoming(appointments) if period == "upcoming" else filter_past(appointments)
    if "date" in query:
        appointments = filter_by_overlap(appointments, *get_day_bounds(query["date"], member.practice.zone))
        return Page(select_appointment_rows(appointments).order_by("start_at", "id"))
    order_by = "start_at" if period == "upcoming" else "-start_at"
    return get_page(select_appointment_rows(appointments), order_by=order_by, cursor=query.get("cursor"))


class AppointmentListView(ApiView):
    access = {"GET": is_member, "POST": is_member}

    @extend_schema(
        operation_id="listAppointments",
        tags=["appointments"],
        parameters=[AppointmentQuerySerializer],
        responses=build_page_serializer(AppointmentSerializer),
    )
    def get(self, request: Request) -> Response:
        """Earliest first for a `date` or the upcoming `period`, otherwise latest first."""
        query = self.validate_query(AppointmentQuerySerializer)
        appointments = get_accessible_appointments(self.member)
        if "patient_id" in query:
            patient = get_accessible_patient(self.member, query["patient_id"])
            self.record_read(patient.id, AuditSubject.APPOINTMENTS)
            appointments = appointments.filter(patient=patient)
        elif self.member.patient_id:
            appointments = appointments.filter(patient_id=self.member.patient_id)
        page = get_appointment_page(appointments, query, self.member)
        return Response({"results": format_appointments(page.results, self.member), "next": page.next})

    @extend_schema(
        operation_id="createAppointment",
        tags=WRITE_TAGS,
        request=NewAppointmentSerializer,
        responses={201: AppointmentSerializer},
    )
    def post(self, request: Request) -> Response:
        """Refusals are 409: `slot_taken`, `patient_overlap`, `booking_limit`, `patient_archived`, `outside_hours`."""
        values = self.validate_body(NewAppointmentSerializer)
        arguments = {**values, "patient_id": get_requested_patient_id(self.member, values)}
        appointment_id = arguments.pop("id", None)
        # The app's retry of a booking that staff confirmed outside hours first comes without that confirmation.
        values.pop("allow_outside_hours", None)
        appointment = self.create_once(
            values,
            create=lambda: book_appointment(actor=self.member, appointment_id=appointment_id, **arguments),
            existing=get_accessible_appointments(self.member),
        )
        if appointment.revision == 0:
            return Response(format_new_appointment(appointment, self.member), status=201)
        return Response(load_appointment(self.member, appointment.id), status=201)


class AppointmentView(ApiView):
    access = {"GET": is_member, "PATCH": is_member}

    @extend_schema(operation_id="getAppointment", tags=["appointments"], responses=AppointmentSerializer)
    def get(self, request: Request, appointment_id: UUID) -> Response:
        appointment = load_appointment(self.member, appointment_id)
        self.record_read(appointment["patient_id"], AuditSubject.APPOINTMENT)
        return Response(appointment)

    @extend_schema(
        operation_id="updateAppointment",
        tags=WRITE_TAGS,
        request=AppointmentChangeSerializer,
        responses=AppointmentSerializer,
    )
    def patch(self, request: Request, appointment_id: UUID) -> Response:
        """Sets `status`, or moves the appointment and keeps whichever of `startAt` and `optometristId` is omitted.

        Refusals are 409: those of a booking, `cutoff_passed` and `invalid_status`.
        """
        changes = self.validate_body(AppointmentChangeSerializer)
        if "status" in changes:
            change_status(actor=self.member, appointment_id=appointment_id, status=changes["status"])
        else:
            move_appointment(actor=self.member, appointment_id=appointment_id, **changes)
        return Response(load_appointment(self.member, appointment_id))


urlpatterns = [
    path("appointments", AppointmentListView.as_view()),
    path("appointments/<uuid:appointment_id>", AppointmentView.as_view()),
]
