"""A patient's word that they will attend. It is a timestamp beside the status, and a move to another time clears it."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.database import save_changes
from core.errors import ConflictError
from members.models import Member
from scheduling.booking import load_with_patient_lock
from scheduling.changes import Change, record_change
from scheduling.errors import STATUS_MESSAGES, InvalidStatusError
from scheduling.models import Appointment, AppointmentStatus
from scheduling.policy import can_confirm


@transaction.atomic
def confirm_attendance(*, actor: Member, appointment_id: UUID, start_at: datetime) -> None:
    """`start_at` is the time that `actor` saw, so that nobody confirms a time that they do not know of."""
    appointment = load_with_patient_lock(actor, appointment_id)
    if appointment.status != AppointmentStatus.BOOKED:
        raise InvalidStatusError(STATUS_MESSAGES[appointment.status])
    if start_at != appointment.start_at:
        raise ConflictError("This appointment has been moved. Check its new time.", code="appointment_moved")
    if appointment.confirmed_at:
        return
    now = timezone.now()
    if not can_confirm(actor, appointment, now):
        message = "This visit has already started." if start_at <= now else "You can confirm closer to the visit."
        raise ConflictError(message, code="confirmation_unavailable")
    _save_confirmation(actor, appointment, now)


@transaction.atomic
def clear_confirmation(*, actor: Member, appointment_id: UUID) -> None:
    appointment = load_with_patient_lock(actor, appointment_id)
    if appointment.confirmed_at:
        _save_confirmation(actor, appointment, None)


def _save_confirmation(actor: Member, appointment: Appointment, confirmed_at: datetime | None) -> None:
    save_changes(appointment, {"confirmed_at": confirmed_at, "updated_at": timezone.now()})
    record_change(actor=actor, appointment=appointment, change=Change.CONFIRMATION)
