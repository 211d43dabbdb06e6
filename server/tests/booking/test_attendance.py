from datetime import timedelta

import pytest
from django.utils import timezone

from tests.booking.support import get_refusal


def confirm_visit(client, visit):
    return client.put(f"/appointments/{visit.id}/confirmation", {"startAt": visit.start_at})


def load_visit(client, visit):
    return client.get(f"/appointments/{visit.id}").json()


@pytest.fixture
def visit(clinic):
    return clinic.add_own_appointment("10:00", reminder_sent_at=timezone.now())


def test_confirmation_changes_neither_the_status_nor_the_revision(clinic, visit):
    body = confirm_visit(clinic.patient, visit).json()

    assert body["confirmedAt"] is not None
    assert (body["status"], body["revision"], body["canConfirm"]) == ("booked", 0, False)


def test_repeat_keeps_the_first_timestamp(clinic, clock, visit):
    first = confirm_visit(clinic.patient, visit).json()
    clock.shift(timedelta(minutes=5))

    assert confirm_visit(clinic.patient, visit).json() == first


def test_only_staff_can_confirm_before_the_reminder(clinic):
    visit = clinic.add_own_appointment("10:00")

    assert get_refusal(confirm_visit(clinic.patient, visit)) == (409, "confirmation_unavailable")
    assert confirm_visit(clinic.staff, visit).status_code == 200


def test_patient_who_gets_no_reminder_can_confirm_once_it_is_due(clinic, clock):
    visit = clinic.add_own_appointment("10:00")

    clock.move_to(visit.start_at.timestamp() - clinic.practice.reminder_lead_hours * 3600)

    assert load_visit(clinic.patient, visit)["canConfirm"]


def test_move_clears_the_confirmation(clinic, visit):
    confirm_visit(clinic.patient, visit)

    assert clinic.move_appointment(visit, "14:00").json()["confirmedAt"] is None


def test_reassignment_at_the_same_time_keeps_the_confirmation(clinic, visit):
    confirm_visit(clinic.patient, visit)

    response = clinic.change_appointment(visit, client=clinic.staff, optometristId=clinic.add_optometrist().id)

    assert response.json()["confirmedAt"] is not None


def test_old_time_of_a_moved_visit_cannot_be_confirmed(clinic, visit):
    clinic.move_appointment(visit, "14:00")

    assert get_refusal(confirm_visit(clinic.staff, visit)) == (409, "appointment_moved")


def test_cancelled_visit_cannot_be_confirmed(clinic, visit):
    clinic.change_appointment(visit, status="cancelled")

    assert get_refusal(confirm_visit(clinic.patient, visit)) == (409, "invalid_status")


def test_staff_undo_a_confirmation(clinic, visit):
    confirm_visit(clinic.staff, visit)

    clinic.staff.delete(f"/appointments/{visit.id}/confirmation")

    assert load_visit(clinic.staff, visit)["confirmedAt"] is None


def test_only_staff_get_the_phone_number(clinic):
    visit = clinic.add_appointment("11:00", patient__phone="+12075550123")

    assert load_visit(clinic.staff, visit)["patientPhone"] == "+12075550123"
    assert "patientPhone" not in load_visit(clinic.patient, clinic.add_own_appointment("10:00"))
