from datetime import timedelta

import pytest
from django.utils import timezone

from tests.scheduling.factories import AppointmentFactory, create_hours


@pytest.fixture
def due_appointment(practice, patient_member):
    """23 hours away, with an optometrist who works at all hours."""
    appointment = AppointmentFactory(
        practice=practice, patient=patient_member.patient, start_at=timezone.now() + timedelta(hours=23)
    )
    create_hours(appointment.optometrist, "00:00-24:00")
    return appointment
