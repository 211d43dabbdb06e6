"""What a member may do with an appointment. Responses report these answers, and the write services enforce them."""

from datetime import datetime, timedelta

from members.models import Member
from practices.models import Practice
from scheduling.models import AppointmentStatus

NEXT_STATUSES: dict[str, list[str]] = {
    AppointmentStatus.BOOKED: [AppointmentStatus.CHECKED_IN, AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED],
    AppointmentStatus.CHECKED_IN: [AppointmentStatus.COMPLETED],
}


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
