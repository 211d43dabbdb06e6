from itertools import product

import pytest

from tests.booking.support import TUESDAY, Clinic, get_refusal

pytestmark = pytest.mark.django_db

STATUSES = ["booked", "checked_in", "completed", "cancelled", "no_show"]
ALLOWED = [("booked", "checked_in"), ("booked", "cancelled"), ("booked", "no_show"), ("checked_in", "completed")]
REFUSED = [transition for transition in product(STATUSES, repeat=2) if transition not in ALLOWED]
PAST_DATE = "2027-06-10"


@pytest.mark.parametrize(("status", "next_status"), ALLOWED)
def test_transition_is_offered_to_staff_and_allowed(clinic, status, next_status):
    appointment = clinic.add_appointment("10:00", date=PAST_DATE, status=status)

    assert next_status in clinic.staff.get(f"/appointments/{appointment.id}").json()["nextStatuses"]
    assert (
        clinic.change_appointment(appointment, client=clinic.staff, status=next_status).json()["status"] == next_status
    )


@pytest.mark.parametrize(("status", "next_status"), REFUSED)
def test_transition_is_not_offered_and_refused(clinic, status, next_status):
    appointment = clinic.add_appointment("10:00", date=PAST_DATE, status=status)

    assert get_refusal(clinic.change_appointment(appointment, client=clinic.staff, status=next_status)) == (
        409,
        "invalid_status",
    )
    unchanged = clinic.staff.get(f"/appointments/{appointment.id}").json()
    assert unchanged["status"] == status
    assert next_status not in unchanged["nextStatuses"]


@pytest.mark.parametrize(("now", "expected_status"), [("10:00:00", 409), ("10:00:01", 200)])
def test_no_show_is_allowed_only_after_the_start(clinic, clock, now, expected_status):
    appointment = clinic.add_appointment("10:00")
    clock.move_to(clinic.get_instant(now).timestamp())

    assert clinic.change_appointment(appointment, client=clinic.staff, status="no_show").status_code == expected_status


@pytest.mark.parametrize("status", ["booked", "checked_in", "completed", "no_show"])
def test_patient_can_set_no_status_but_cancelled(clinic, status):
    assert clinic.change_appointment(clinic.add_own_appointment("10:00"), status=status).status_code == 403


def test_cancellation_opens_the_slot_again(clinic):
    appointment = clinic.add_own_appointment("10:00")

    assert clinic.change_appointment(appointment, status="cancelled").json()["status"] == "cancelled"
    assert "10:00" in clinic.list_times()


def test_acceptance_check_6_late_cancellation_is_blocked(clinic, clock):
    appointment = clinic.add_own_appointment("10:00")
    clock.move_to(clinic.get_instant("04:00").timestamp())

    response = clinic.change_appointment(appointment, status="cancelled")

    assert get_refusal(response) == (409, "cutoff_passed")
    assert "contact the practice" in response.json()["message"]
    unchanged = clinic.patient.get(f"/appointments/{appointment.id}").json()
    assert (unchanged["status"], unchanged["canCancel"], unchanged["canReschedule"]) == ("booked", False, False)


@pytest.mark.parametrize(
    ("caller", "now", "expected_status"),
    [
        ("patient", "02:59:59", 200),
        ("patient", "03:00:00", 409),
        ("staff", "02:59:59", 200),
        ("staff", "03:00:00", 200),
    ],
)
def test_cutoff_binds_only_the_patient_and_is_exact(clock, caller, now, expected_status):
    clinic = Clinic(time_zone="America/Chicago")
    appointment = clinic.add_own_appointment("10:00", date=TUESDAY)
    clock.move_to(f"2027-06-15T{now}Z")

    assert (
        clinic.change_appointment(appointment, client=getattr(clinic, caller), status="cancelled").status_code
        == expected_status
    )
