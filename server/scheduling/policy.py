"""What a member may do with an appointment. Responses report these answers, and the write services enforce them."""

from datetime import datetime, timedelta
from typing import Protocol

from members.models import Member
from practices.models import Practice
from scheduling.models import AppointmentStatus

NEXT_STATUSES: dict[str, list[str]] = {
    AppointmentStatus.BOOKED: [AppointmentStatus.CHECKED_IN, AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED],
    AppointmentStatus.CHECKED_IN: [AppointmentStatus.COMPLETED],
}


class AttendanceState(Protocol):
    """An Appointment, or a named tuple of its columns."""

    @property
    def status(self) -> str: ...
    @property
    def start_at(self) -> datetime: ...
    @property
    def reminder_sent_at(self) -> datetime | None: ...
    @property
    def confirmed_at(self) -> datetime | None: ...


def get_cutoff_boundary(practice: Practice, now: datetime) -> datetime:
    """Return the instant after which a visit must start for its patient to be able to cancel or move it."""
    return now + timedelta(hours=practice.cancel_cutoff_hours)


def get_next_statuses(member: Member, status: str, start_at: datetime, now: datetime) -> list[str]:
    if not member.is_staff:
        return [AppointmentStatus.CANCELLED] if can_move(member, status, start_at, now) else []
    return [
        next_status
        for next_status in NEXT_STATUSES.get(status, [])
        if next_status != AppointmentStatus.NO_SHOW or now > start_at
    ]


def can_move(member: Member, status: str, start_at: datetime, now: datetime) -> bool:
    if member.is_staff:
        return status in NEXT_STATUSES
    return status == AppointmentStatus.BOOKED and start_at > get_cutoff_boundary(member.practice, now)


def can_confirm(member: Member, appointment: AttendanceState, now: datetime) -> bool:
    if appointment.status != AppointmentStatus.BOOKED or appointment.confirmed_at or appointment.start_at <= now:
        return False
    # A patient who has turned push and email off is never marked as reminded, so the reminder's due time counts too.
    is_reminder_due = appointment.start_at <= now + timedelta(hours=member.practice.reminder_lead_hours)
    return member.is_staff or is_reminder_due or appointment.reminder_sent_at is not None
