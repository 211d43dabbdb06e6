import pytest
from django.utils import timezone

from messaging.models import Message
from tests.booking.support import Clinic, get_refusal

pytestmark = pytest.mark.django_db


def test_appointment_does_not_block_its_own_new_time():
    clinic = Clinic(duration_min=60)
    appointment = clinic.add_own_appointment("11:30", reminder_sent_at=timezone.now())

    assert "11:45" in clinic.list_times(excludeAppointmentId=appointment.id)
    moved = clinic.move_appointment(appointment, "11:45").json()

    assert (clinic.get_clock_time(moved["startAt"]), moved["reminderSentAt"], moved["revision"]) == ("11:45", None, 1)
    assert Message.objects.count() == 1


def test_repeated_move_has_no_second_effect(clinic):
    appointment = clinic.add_own_appointment("10:00")

    first, second = clinic.move_appointment(appointment, "11:00"), clinic.move_appointment(appointment, "11:00")

    assert (second.status_code, second.json()) == (200, first.json())
    assert Message.objects.count() == 1


def test_failed_move_leaves_the_appointment_as_it_was(clinic):
    appointment = clinic.add_own_appointment("10:00", reminder_sent_at=timezone.now())
    clinic.add_appointment("11:15")
    before = clinic.patient.get(f"/appointments/{appointment.id}").json()

    assert get_refusal(clinic.move_appointment(appointment, "11:00")) == (409, "slot_taken")
    assert clinic.patient.get(f"/appointments/{appointment.id}").json() == before


def test_move_cannot_overlap_another_appointment_of_the_patient(clinic):
    appointment = clinic.add_own_appointment("10:00")
    clinic.add_own_appointment("11:00", optometrist=clinic.add_optometrist())

    assert get_refusal(clinic.move_appointment(appointment, "11:00")) == (409, "patient_overlap")


def test_move_keeps_the_length_after_the_service_changed(clinic):
    appointment = clinic.add_own_appointment("10:00", duration_min=45)

    assert clinic.list_times(excludeAppointmentId=appointment.id)[-1] == "16:15"
    assert clinic.get_clock_time(clinic.move_appointment(appointment, "11:00").json()["endAt"]) == "11:45"


def test_appointment_can_move_after_its_service_was_withdrawn(clinic):
    appointment = clinic.add_own_appointment("10:00")
    clinic.service.active = False
    clinic.service.save()
    clinic.optometrist.service_ids = []
    clinic.optometrist.save()

    assert clinic.move_appointment(appointment, "11:00").status_code == 200


def test_move_to_any_optometrist_takes_one_who_is_free(clinic):
    appointment = clinic.add_own_appointment("10:00")
    evening_optometrist = clinic.add_optometrist(hours=["18:00-20:00"])

    moved = clinic.move_appointment(appointment, "18:00", optometristId=None).json()

    assert moved["optometristId"] == str(evening_optometrist.id)


def test_reassignment_keeps_the_time_and_the_sent_reminder(clinic):
    appointment = clinic.add_appointment("10:00", reminder_sent_at=timezone.now())
    colleague = clinic.add_optometrist()

    moved = clinic.change_appointment(appointment, client=clinic.staff, optometristId=colleague.id).json()

    assert (moved["optometristId"], clinic.get_clock_time(moved["startAt"])) == (str(colleague.id), "10:00")
    assert moved["reminderSentAt"] is not None


def test_staff_move_outside_hours_only_after_confirming(clinic):
    appointment = clinic.add_appointment("10:00")

    assert get_refusal(clinic.move_appointment(appointment, "18:05", client=clinic.staff)) == (409, "outside_hours")
    assert clinic.move_appointment(appointment, "18:05", client=clinic.staff, allowOutsideHours=True).status_code == 200


def test_only_staff_can_move_after_the_cutoff(clinic, clock):
    appointment = clinic.add_own_appointment("10:00")
    clock.move_to(clinic.get_instant("04:00").timestamp())

    assert get_refusal(clinic.move_appointment(appointment, "15:00")) == (409, "cutoff_passed")
    assert clinic.move_appointment(appointment, "15:00", client=clinic.staff).status_code == 200


def test_only_staff_can_move_a_checked_in_appointment(clinic):
    appointment = clinic.add_own_appointment("10:00", status="checked_in")

    assert get_refusal(clinic.move_appointment(appointment, "11:00")) == (409, "invalid_status")
    assert clinic.move_appointment(appointment, "11:00", client=clinic.staff).json()["status"] == "checked_in"


@pytest.mark.parametrize("status", ["completed", "cancelled", "no_show"])
def test_appointment_with_a_final_status_cannot_move(clinic, status):
    appointment = clinic.add_appointment("10:00", status=status)

    assert get_refusal(clinic.move_appointment(appointment, "11:00", client=clinic.staff)) == (409, "invalid_status")


@pytest.mark.parametrize("body", [{}, {"status": "cancelled", "startAt": "2027-06-14T15:00:00Z"}])
def test_change_needs_either_a_status_or_a_move(clinic, body):
    assert clinic.change_appointment(clinic.add_own_appointment("10:00"), **body).status_code == 400
