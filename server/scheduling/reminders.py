from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.utils import timezone

from core.database import execute_prepared
from core.models import Priority
from members.access import filter_by_patient_access
from members.models import Member
from messaging.notifications import EmailContent, Notification, PushContent, notify_patients
from practices.models import REMINDER_LEAD_HOURS_RANGE
from scheduling.models import Appointment, AppointmentStatus
from scheduling.notices import AppointmentNoticeHandler, build_contact_hint, describe_appointment, format_start

BATCH_SIZE = 500
# Longer than the job's interval, so that an open app gets the server's push, which states the time, first.
LOCAL_REMINDER_DELAY = timedelta(minutes=20)
# iOS keeps 64 scheduled notifications per app.
MAX_LOCAL_REMINDER_COUNT = 50

# The revision keeps an appointment that was moved during the delivery due for its own reminder.
MARK_REMINDED_SQL = """
    UPDATE scheduling_appointment SET reminder_sent_at = %(now)s
    WHERE id = %(appointment_id)s AND revision = %(revision)s AND reminder_sent_at IS NULL
"""


@dataclass(frozen=True)
class LocalReminder:
    id: str
    appointment_id: UUID
    patient_id: UUID
    fire_at: datetime


def get_reminder_key(appointment: Appointment) -> str:
    return f"reminder:{appointment.id}:{appointment.revision}"


def enqueue_due_reminders() -> None:
    """Store a reminder for each due appointment. Takes no lock: the outbox deduplicates and checks again on sending."""
    appointments = _get_due_appointments().select_related("practice", "patient", "optometrist")
    appointments = appointments.order_by("start_at", "id")
    batch = list(appointments[:BATCH_SIZE])
    while batch:
        notify_patients([_build_reminder(appointment) for appointment in batch])
        last = batch[-1]
        remaining = appointments.filter(Q(start_at__gt=last.start_at) | Q(id__gt=last.id), start_at__gte=last.start_at)
        batch = list(remaining[:BATCH_SIZE])


def get_local_reminders(member: Member) -> list[LocalReminder]:
    appointments = filter_by_patient_access(_get_upcoming_appointments(), member).filter(patient__archived=False)
    offset = LOCAL_REMINDER_DELAY - timedelta(hours=member.practice.reminder_lead_hours)
    return [
        LocalReminder(
            get_reminder_key(appointment), appointment.id, appointment.patient_id, appointment.start_at + offset
        )
        for appointment in appointments.order_by("start_at")[:MAX_LOCAL_REMINDER_COUNT]
    ]


class ReminderHandler(AppointmentNoticeHandler):
    current_statuses = [AppointmentStatus.BOOKED]

    def record_success(self) -> None:
        execute_prepared(MARK_REMINDED_SQL, {**self.context, "now": timezone.now()})


def _get_upcoming_appointments() -> QuerySet[Appointment]:
    return Appointment.objects.filter(status=AppointmentStatus.BOOKED, start_at__gt=timezone.now())


def _get_due_appointments() -> QuerySet[Appointment]:
    now = timezone.now()
    return (
        _get_upcoming_appointments()
        # The constant bound limits the index scan; the practice's own bound cannot.
        .filter(reminder_sent_at__isnull=True, start_at__lte=now + timedelta(hours=REMINDER_LEAD_HOURS_RANGE[1]))
        .filter(start_at__lte=now + F("practice__reminder_lead_hours") * timedelta(hours=1))
    )


def _build_reminder(appointment: Appointment) -> Notification:
    start_text = format_start(appointment)
    return Notification(
        practice=appointment.practice,
        patient_id=appointment.patient_id,
        key=get_reminder_key(appointment),
        expires_at=appointment.start_at,
        priority=Priority.REMINDER,
        push=PushContent(
            title="Appointment reminder",
            body=f"{appointment.practice.name} · {start_text}",
            target={"appointmentId": str(appointment.id)},
        ),
        email=EmailContent(
            subject="Appointment reminder",
            highlight=start_text,
            paragraphs=[
                f"{describe_appointment(appointment)} is coming up.",
                build_contact_hint(appointment.practice, "confirm, change or cancel it"),
            ],
        ),
        handler="reminder",
        context={"appointment_id": str(appointment.id), "revision": appointment.revision},
    )
