"""Booking, moving and changing the status of appointments."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction
from django.utils import timezone

from core.database import get_or_raise_not_found, get_violated_constraint, save_changes
from core.errors import ConflictError, NotAllowedError
from members.access import get_accessible_patients
from members.models import Member
from scheduling.assignment import lock_free_optometrist
from scheduling.changes import Change, record_change
from scheduling.errors import (
    STATUS_MESSAGES,
    CutoffPassedError,
    InvalidStatusError,
    PatientOverlapError,
    SlotTakenError,
)
from scheduling.limits import check_upcoming_count, count_patient_change
from scheduling.locks import lock_patient
from scheduling.models import Appointment, AppointmentStatus
from scheduling.openings import record_vacated_time
from scheduling.policy import can_move, get_next_statuses
from scheduling.selectors import get_accessible_appointments, get_practice_service
from scheduling.slots import Visit

OVERLAP_ERRORS = {
    "appointment_no_optometrist_overlap": SlotTakenError,
    "appointment_no_patient_overlap": PatientOverlapError,
}


@transaction.atomic
def book_appointment(
    *,
    actor: Member,
    patient_id: UUID,
    service_id: UUID,
    start_at: datetime,
    optometrist_id: UUID | None = None,
    reason: str = "",
    allow_outside_hours: bool = False,
    appointment_id: UUID | None = None,
) -> Appointment:
    """Book with `optometrist_id`, or for None with any optometrist. Only staff can use `allow_outside_hours`."""
    visit = Visit(actor, get_practice_service(actor, service_id))
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    if patient.archived:
        advice = "Restore it before booking." if actor.is_staff else "Please contact the practice to book."
        raise ConflictError(f"This patient record is archived. {advice}", code="patient_archived")
    if not actor.is_staff:
        count_patient_change(actor)
        check_upcoming_count(actor, patient)
    optometrist = lock_free_optometrist(
        visit, optometrist_id=optometrist_id, start_at=start_at, allow_outside_hours=allow_outside_hours
    )
    with _convert_overlap_errors():
        appointment = Appointment.objects.create(
            id=appointment_id or uuid4(),
            practice=actor.practice,
            patient=patient,
            optometrist=optometrist,
            service=visit.service,
            start_at=start_at,
            end_at=start_at + visit.duration,
            reason=reason,
            created_by=actor,
            booked_by_patient=not actor.is_staff,
            outside_hours_approved=allow_outside_hours and actor.is_staff,
        )
    record_change(actor=actor, appointment=appointment, change=Change.BOOKED)
    return appointment


@transaction.atomic
def move_appointment(
    *,
    actor: Member,
    appointment_id: UUID,
    start_at: datetime | None = None,
    optometrist_id: UUID | Literal["current"] | None = "current",
    allow_outside_hours: bool = False,
) -> Appointment:
    """Change the time, the optometrist or both. An omitted one is kept, and `optometrist_id=None` means any."""
    appointment = load_with_patient_lock(actor, appointment_id)
    start_at = start_at or appointment.start_at
    target_id = appointment.optometrist_id if optometrist_id == "current" else optometrist_id
    is_unchanged = (start_at, target_id) == (appointment.start_at, appointment.optometrist_id)
    if is_unchanged and appointment.status == AppointmentStatus.BOOKED:
        # A retry of a move that succeeded, possibly into the cutoff.
        return appointment
    if not can_move(actor, appointment.status, appointment.start_at, timezone.now()):
        raise build_move_refusal(actor, appointment)
    visit = Visit(actor, appointment.service, appointment)
    optometrist = lock_free_optometrist(
        visit, optometrist_id=target_id, start_at=start_at, allow_outside_hours=allow_outside_hours
    )
    if (start_at, optometrist.id) == (appointment.start_at, appointment.optometrist_id):
        return appointment
    changes = {
        "optometrist": optometrist,
        "start_at": start_at,
        "end_at": start_at + visit.duration,
        "revision": appointment.revision + 1,
        "outside_hours_approved": allow_outside_hours and actor.is_staff,
    }
    if start_at != appointment.start_at:
        changes |= {"reminder_sent_at": None, "confirmed_at": None}
    _save_change(actor, appointment, Change.MOVED, changes)
    return appointment


@transaction.atomic
def change_status(*, actor: Member, appointment_id: UUID, status: str) -> Appointment:
    appointment = load_with_patient_lock(actor, appointment_id)
    if not actor.is_staff and status != AppointmentStatus.CANCELLED:
        raise NotAllowedError
    if status not in get_next_statuses(actor, appointment.status, appointment.start_at, timezone.now()):
        if (appointment.status, status) == (AppointmentStatus.BOOKED, AppointmentStatus.NO_SHOW):
            raise InvalidStatusError("A visit can be marked as a no-show only after its start time.")
        raise build_move_refusal(actor, appointment)
    revision = appointment.revision + 1 if status == AppointmentStatus.CANCELLED else appointment.revision
    _save_change(actor, appointment, Change(status), {"status": status, "revision": revision})
    return appointment


def load_with_patient_lock(actor: Member, appointment_id: UUID) -> Appointment:
    """Every change locks the patient first, so the time, optometrist and status read here stay as they are."""
    appointments = get_accessible_appointments(actor)
    patient_id = get_or_raise_not_found(appointments.only("patient_id"), id=appointment_id).patient_id
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    appointment = get_or_raise_not_found(patient.appointments.select_related("service"), id=appointment_id)
    appointment.practice = actor.practice
    return appointment


def build_move_refusal(actor: Member, appointment: Appointment) -> ConflictError:
    if not actor.is_staff and appointment.status == AppointmentStatus.BOOKED:
        return CutoffPassedError()
    return InvalidStatusError(STATUS_MESSAGES[appointment.status])


def _save_change(actor: Member, appointment: Appointment, change: Change, changes: dict[str, object]) -> None:
    if not actor.is_staff:
        count_patient_change(actor)
    if change in (Change.MOVED, Change.CANCELLED):
        record_vacated_time(appointment)
    # The update takes the appointment's row lock, which is last in the lock order.
    with _convert_overlap_errors():
        save_changes(appointment, {**changes, "updated_at": timezone.now()})
    record_change(actor=actor, appointment=appointment, change=change)


@contextmanager
def _convert_overlap_errors() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        if error_class := OVERLAP_ERRORS.get(get_violated_constraint(error)):
            raise error_class from error
        raise
