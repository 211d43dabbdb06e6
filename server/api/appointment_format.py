"""The one representation of an appointment in responses."""

from collections import namedtuple
from collections.abc import Iterable
from operator import attrgetter
from typing import Any

from django.db.models import F, QuerySet
from django.utils import timezone
from rest_framework import serializers

from api.common.serializers import BaseSerializer
from api.guardian_contacts import GuardianContactSerializer, format_guardian_contact
from members.access import get_care_patient_ids
from members.guardian_contacts import GUARDIAN_CONTACT_ROWS
from members.models import Member
from scheduling.models import Appointment, AppointmentStatus
from scheduling.notices import NOTICE_STATUS
from scheduling.policy import can_confirm, can_move, get_next_statuses

# A row from `select_appointment_rows`.
AppointmentRow = namedtuple(
    "AppointmentRow",
    [
        "pk",
        "patient_id",
        "optometrist_id",
        "service_id",
        "start_at",
        "end_at",
        "status",
        "reason",
        "created_by_id",
        "reminder_sent_at",
        "confirmed_at",
        "revision",
        "updated_at",
        "patient_name",
        "patient_phone",
        "optometrist_name",
        "service_name",
        "notice_status",
        "guardian_contact_rows",
    ],
)
RELATED_LOOKUPS = {
    "patient_name": "patient__full_name",
    "patient_phone": "patient__phone",
    "optometrist_name": "optometrist__display_name",
    "service_name": "service__name",
}
SUBQUERIES = {"notice_status": NOTICE_STATUS, "guardian_contact_rows": GUARDIAN_CONTACT_ROWS}


class AppointmentSerializer(BaseSerializer):
    """Describes the result of `format_appointments`."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    patient_phone = serializers.CharField(required=False, help_text="Left out for patients.")
    guardian_contact = GuardianContactSerializer(required=False, allow_null=True, help_text="Null in a 201 response.")
    optometrist_id = serializers.UUIDField()
    optometrist_name = serializers.CharField()
    service_id = serializers.UUIDField()
    service_name = serializers.CharField()
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    status = serializers.ChoiceField(AppointmentStatus.values)
    reason = serializers.CharField(help_text="Empty for a guardian without care access, unless they booked the visit.")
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
    related_values = {name: F(lookup) for name, lookup in RELATED_LOOKUPS.items()}
    annotated_appointments = appointments.annotate(**related_values, **SUBQUERIES)
    return annotated_appointments.values_list(*AppointmentRow._fields, named=True)


def format_new_appointment(appointment: Appointment, member: Member) -> dict[str, Any]:
    """Format an appointment with revision 0, which has no notice status, without reading it again."""
    values = {
        name: attrgetter(RELATED_LOOKUPS.get(name, name).replace("__", "."))(appointment)
        for name in AppointmentRow._fields
        if name not in SUBQUERIES
    }
    return format_appointments([AppointmentRow(**values, **dict.fromkeys(SUBQUERIES))], member)[0]


def format_appointments(rows: Iterable[Any], member: Member) -> list[dict[str, Any]]:
    """Format `rows` from `select_appointment_rows`, with what `member` may do with each."""
    now = timezone.now()
    care_patient_ids = [] if member.is_staff else get_care_patient_ids(member)
    appointments = []
    for row in rows:
        appointment = row._asdict()
        appointment["id"] = appointment.pop("pk")
        del appointment["created_by_id"], appointment["guardian_contact_rows"]
        appointment["next_statuses"] = get_next_statuses(member, row.status, row.start_at, now)
        appointment["can_cancel"] = AppointmentStatus.CANCELLED in appointment["next_statuses"]
        appointment["can_reschedule"] = can_move(member, row.status, row.start_at, now)
        appointment["can_confirm"] = can_confirm(member, row, now)
        if member.is_staff:
            appointment["guardian_contact"] = format_guardian_contact(member.practice, row.guardian_contact_rows)
        else:
            # A guardian may book for a dependant without being allowed to read their details.
            del appointment["patient_phone"]
            if row.patient_id not in care_patient_ids and row.created_by_id != member.id:
                appointment["reason"] = ""
        appointments.append(appointment)
    return appointments
