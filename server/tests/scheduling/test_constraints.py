from datetime import timedelta

import pytest
from django.db import IntegrityError

from scheduling.models import Appointment
from tests.scheduling.factories import AppointmentFactory, TimeOffFactory, WeeklyHoursFactory

pytestmark = pytest.mark.django_db


def create_later_appointment(first, minutes, **values):
    return AppointmentFactory(practice=first.practice, start_at=first.start_at + timedelta(minutes=minutes), **values)


@pytest.mark.parametrize("status", ["booked", "checked_in"])
def test_database_rejects_overlap_for_one_optometrist(status):
    first = AppointmentFactory(status=status)

    with pytest.raises(IntegrityError, match="appointment_no_optometrist_overlap"):
        create_later_appointment(first, 15, optometrist=first.optometrist)


def test_database_rejects_overlap_for_one_patient():
    first = AppointmentFactory()

    with pytest.raises(IntegrityError, match="appointment_no_patient_overlap"):
        create_later_appointment(first, 15, patient=first.patient)


@pytest.mark.parametrize("status", ["completed", "cancelled", "no_show"])
def test_appointment_with_final_status_occupies_no_time(status):
    first = AppointmentFactory(status=status)

    create_later_appointment(first, 0, optometrist=first.optometrist, patient=first.patient)

    assert Appointment.objects.count() == 2


@pytest.mark.parametrize("duration_min", [0, 185])
def test_database_rejects_duration_out_of_range(duration_min):
    first = AppointmentFactory()

    with pytest.raises(IntegrityError, match="appointment_duration_range"):
        create_later_appointment(first, 0, end_at=first.start_at + timedelta(minutes=duration_min))


def test_database_rejects_overlapping_time_off():
    first = TimeOffFactory()

    with pytest.raises(IntegrityError, match="time_off_no_overlap"):
        TimeOffFactory(optometrist=first.optometrist, start_at=first.end_at - timedelta(minutes=1))


def test_database_rejects_overlapping_hours():
    first = WeeklyHoursFactory(start_minute=540, end_minute=720)

    with pytest.raises(IntegrityError, match="weekly_hours_no_overlap"):
        WeeklyHoursFactory(optometrist=first.optometrist, start_minute=719, end_minute=800)
