"""What a patient is told when an appointment is booked, moved or cancelled. No text names the service."""

from datetime import datetime
from typing import ClassVar

from django.db.models import CharField
from django.db.models.expressions import RawSQL
from django.utils import timezone

from core.calendar_events import CalendarEvent
from core.database import execute_prepared
from core.phones import format_phone
from members.models import Member
from messaging.models import Message, MessageKind
from messaging.notifications import (
    EmailContent,
    Notification,
    NotificationHandler,
    PushContent,
    build_message_id,
    notify_patients,
)
from practices.models import Practice
from scheduling.models import Appointment, AppointmentStatus

SUBJECTS = {
    MessageKind.BOOKED: "Appointment booked",
    MessageKind.MOVED: "Appointment changed",
    MessageKind.CANCELLED: "Appointment cancelled",
}
OUTCOMES = {
    MessageKind.BOOKED: "is booked for {time}",
    MessageKind.MOVED: "is now on {time}",
    MessageKind.CANCELLED: "on {time} is cancelled",
}

# An annotation for appointments: "read" or "unread" if staff made the latest move or cancellation, otherwise null.
# In SQL, because the ORM takes longer to compile this subquery than PostgreSQL takes to run it for a whole day.
NOTICE_STATUS = RawSQL(
    """
    CASE WHEN scheduling_appointment.revision > 0 THEN (
        SELECT CASE WHEN sender_id IS NULL THEN NULL WHEN read_count > 0 THEN 'read' ELSE 'unread' END
        FROM messaging_message
        WHERE appointment_id = scheduling_appointment.id AND kind IN ('moved', 'cancelled')
        ORDER BY sent_at DESC
        LIMIT 1
    ) END
    """,
    [],
    output_field=CharField(),
)
# In SQL for the same reason: it runs for every push and email.
REVISION_STATUS_SQL = """
    SELECT status FROM scheduling_appointment WHERE id = %(appointment_id)s AND revision = %(revision)s
"""


def format_local_time(practice: Practice, instant: datetime) -> str:
    """Return `instant` in the practice time zone, as in "Friday 17 December, 09:00", with the year if it differs."""
    start_at = instant.astimezone(practice.zone)
    year = "" if start_at.year == practice.get_local_date().year else f" {start_at.year}"
    return f"{start_at:%A} {start_at.day} {start_at:%B}{year}, {start_at:%H:%M}"


def format_start(appointment: Appointment) -> str:
    return format_local_time(appointment.practice, appointment.start_at)


def describe_appointment(appointment: Appointment) -> str:
    """Names the patient, since a family may share an address or a phone."""
    return f"{appointment.patient.full_name}’s appointment with {appointment.optometrist.display_name}"


def summarize_change(appointment: Appointment, kind: MessageKind) -> str:
    return f"{describe_appointment(appointment)} {OUTCOMES[kind].format(time=format_start(appointment))}."


def build_contact_hint(practice: Practice, purpose: str) -> str:
    phone = format_phone(practice.phone)
    return f"To {purpose}, open the Fovea app or {f'call us on {phone}' if phone else 'contact us'}."


def send_notice(appointment: Appointment, kind: MessageKind, *, actor: Member) -> None:
    """Store the notice of `appointment.revision`. Load its practice, patient and optometrist first to save queries."""
    # A walk-in, or the correction of a past visit, is no news to the patient.
    if appointment.start_at <= timezone.now():
        return
    key = f"notice:{appointment.id}:{appointment.revision}"
    start_text = format_start(appointment)
    summary = summarize_change(appointment, kind)
    message = Message(
        id=build_message_id(key),
        practice_id=appointment.practice_id,
        patient_id=appointment.patient_id,
        kind=kind,
        sender=actor if actor.is_staff else None,
        subject=SUBJECTS[kind],
        body=summary,
        appointment_id=appointment.id,
    )
    purpose = "book another time" if kind == MessageKind.CANCELLED else "change or cancel it"
    notification = Notification(
        practice=appointment.practice,
        patient_id=appointment.patient_id,
        key=key,
        expires_at=appointment.start_at,
        message=message,
        push=PushContent(
            title=message.subject,
            body=f"{appointment.practice.name} · {start_text}",
            target={"messageId": str(message.id), "appointmentId": str(appointment.id)},
        ),
        email=EmailContent(
            subject=message.subject,
            highlight="" if kind == MessageKind.CANCELLED else start_text,
            paragraphs=[summary, build_contact_hint(appointment.practice, purpose)],
            calendar_event=_build_calendar_event(appointment),
        ),
        handler="appointment_notice",
        context={"appointment_id": str(appointment.id), "revision": appointment.revision},
    )
    notify_patients([notification])


class AppointmentNoticeHandler(NotificationHandler):
    """Drops a notice once the appointment has a later revision, so "booked" never follows "cancelled"."""

    current_statuses: ClassVar[list[str]] = AppointmentStatus.values

    def is_current(self) -> bool:
        rows = execute_prepared(REVISION_STATUS_SQL, self.context)
        return bool(rows) and rows[0][0] in self.current_statuses and super().is_current()


def _build_calendar_event(appointment: Appointment) -> CalendarEvent:
    return CalendarEvent(
        uid=f"{appointment.id}@fovea",
        sequence=appointment.revision,
        summary=f"Appointment at {appointment.practice.name}",
        location=appointment.practice.address,
        start_at=appointment.start_at.isoformat(),
        end_at=appointment.end_at.isoformat(),
        is_cancelled=appointment.status == AppointmentStatus.CANCELLED,
    )
