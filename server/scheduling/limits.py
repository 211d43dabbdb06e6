"""Limits on what patients do themselves, so that one account cannot fill a practice's schedule."""

from datetime import timedelta

from core.rate_limits import increment_counter
from patients.models import Patient
from scheduling.errors import BookingLimitError
from scheduling.selectors import filter_upcoming

MAX_DAILY_CHANGE_COUNT = 20
MAX_UPCOMING_COUNT = 10


def count_patient_change(patient: Patient) -> None:
    """Count one booking, move or cancellation. A refused change rolls back, and its count with it."""
    if increment_counter(f"booking_change:{patient.id}", timedelta(days=1)).count > MAX_DAILY_CHANGE_COUNT:
        raise BookingLimitError(
            f"You can make up to {MAX_DAILY_CHANGE_COUNT} booking changes a day. Contact the practice to make more."
        )


def check_upcoming_count(patient: Patient) -> None:
    if filter_upcoming(patient.appointments.filter(booked_by_patient=True)).count() >= MAX_UPCOMING_COUNT:
        raise BookingLimitError(
            f"You can book up to {MAX_UPCOMING_COUNT} upcoming appointments. Contact the practice to book more."
        )
