"""The one representation of an appointment in responses."""

from collections.abc import Iterable
from typing import Any

from django.db.models import F, QuerySet
from django.utils import timezone
from rest_framework import serializers

from api.common.serializers import BaseSerializer
from members.models import Member
from scheduling.models import Appointment, AppointmentStatus
from scheduling.notices import NOTICE_STATUS
from scheduling.policy import can_confirm, can_move, get_next_statuses


class AppointmentSerializer(BaseSerializer):
    """Describes the result of `format_appointments`."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    patient_phone = serializers.CharField(required=False, help_text="Left out for patients.")
    optometrist_id = serializers.UUIDField()
    optometrist_name = serializers.CharField()
    service_id = serializers.UUIDField()
    service_name = serializers.CharField()
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    status = serializers.ChoiceField(AppointmentStatus.values)
    reason = serializers.CharField()
    reminder_sent_at = serializers.DateTimeField(allow_null=True)
    confirmed_at = serializers.DateTimeField(allow_null=True, help_text="When the patient said that they will attend.")
    revision = serializers.IntegerField(help_text="Incremented by each move, reassignment and cancellation.")
    notice_status = serializers.ChoiceField(
        ["unread", "read"],
        allow_null=True,
        help_text="Whether the patient has read about the latest change, if staff moved or cancelled the appointment.",
    )
    updated_at = serializers.DateTimeField()
    can_cancel = serializers.BooleanField()
    can_confirm = serializers.BooleanField()
    can_reschedule = serializers.BooleanField()
    next_statuses = serializers.ListField(
        child=serializers.ChoiceField(AppointmentStatus.values), help_text="The statuses that the caller may set now."
    )


def select_appointment_rows(appointments: QuerySet[Appointment]) -> QuerySet[Appointment, Any]:
    """Select named tuples: for a whole day, model instances and a serializer cost several times the query."""
    return appointments.annotate(
        patient_name=F("patient__full_name"),
        patient_phone=F("patient__phone"),
        optometrist_name=F("optometrist__display_name"),
        service_name=F("service__name"),
        notice_status=NOTICE_STATUS,
    ).values_list(
        "pk",
        "patient_id",
        "patient_name",
        "patient_phone",
        "optometrist_id",
        "optometrist_name",
        "service_id",
        "service_name",
        "start_at",
        "end_at",
        "status",
        "reason",
        "reminder_sent_at",
        "confirmed_at",
        "revision",
        "notice_status",
        "updated_at",
        named=True,
    )


def format_appointments(rows: Iterable[Any], member: Member) -> list[dict[str, Any]]:
    """Format `rows` from `select_appointment_rows`, with what `member` may do with each."""
    now = timezone.now()
    appointments = []
    for row in rows:
        appointment = row._asdict()
        appointment["id"] = appointment.pop("pk")
        appointment["next_statuses"] = get_next_statuses(member, row.status, row.start_at, now)
        appointment["can_cancel"] = AppointmentStatus.CANCELLED in appointment["next_statuses"]
        appointment["can_reschedule"] = can_move(member, row.status, row.start_at, now)
        appointment["can_confirm"] = can_confirm(member, row, now)
        if not member.is_staff:
            # A guardian may book for a dependant without being allowed to read their details.
            del appointment["patient_phone"]
        appointments.append(appointment)
    return appointments
