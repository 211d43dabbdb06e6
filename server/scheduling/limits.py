"""Limits on what patients do themselves, so that one account cannot fill a practice's schedule."""

from datetime import timedelta

from django.db.models import Q

from core.rate_limits import increment_counter
from members.models import Member
from patients.models import Patient
from scheduling.errors import BookingLimitError
from scheduling.models import Appointment
from scheduling.selectors import filter_upcoming

MAX_DAILY_CHANGE_COUNT = 20
MAX_UPCOMING_COUNT = 10
MAX_FAMILY_UPCOMING_COUNT = 30


def count_patient_change(actor: Member) -> None:
    """Count one booking, move or cancellation, for whichever patient. A refused change rolls back with its count."""
    if increment_counter(f"booking_change:{actor.id}", timedelta(days=1)).count > MAX_DAILY_CHANGE_COUNT:
        raise BookingLimitError(
            f"You can make up to {MAX_DAILY_CHANGE_COUNT} booking changes a day. Contact the practice to make more."
        )


def check_upcoming_count(actor: Member, patient: Patient) -> None:
    """Call it after `count_patient_change`, whose row lock serializes one account's bookings."""
    candidates = Appointment.objects.filter(Q(patient=patient, booked_by_patient=True) | Q(created_by=actor))
    upcoming = list(filter_upcoming(candidates).values_list("patient_id", "created_by_id"))
    if sum(patient_id == patient.id for patient_id, _ in upcoming) >= MAX_UPCOMING_COUNT:
        raise BookingLimitError(
            f"You can book up to {MAX_UPCOMING_COUNT} upcoming appointments. Contact the practice to book more."
        )
    # Also counts the visits of former dependants, so that removing and adding children does not lift the limit.
    if sum(creator_id == actor.id for _, creator_id in upcoming) >= MAX_FAMILY_UPCOMING_COUNT:
        raise BookingLimitError(
            f"One account can book up to {MAX_FAMILY_UPCOMING_COUNT} upcoming appointments. "
            "Contact the practice to book more."
        )
