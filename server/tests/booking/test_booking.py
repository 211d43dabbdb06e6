from datetime import timedelta
from uuid import uuid4

import pytest

from patients.models import AuditEntry
from scheduling.limits import MAX_DAILY_CHANGE_COUNT, MAX_UPCOMING_COUNT
from scheduling.models import Appointment
from tests.booking.support import TUESDAY, get_refusal
from tests.scheduling.factories import TimeOffFactory
from tests.support.factories import OptometristFactory

SLOT_TAKEN = (409, "slot_taken")


def test_patient_books_a_slot(clinic):
    response = clinic.book_appointment("10:00", reason=" Blurry at night ")

    assert response.status_code == 201
    assert (
        response.json().items()
        >= {
            "patientId": str(clinic.patient.record.id),
            "optometristName": clinic.optometrist.display_name,
            "serviceName": "Comprehensive eye exam",
            "startAt": "2027-06-14T14:00:00Z",
            "endAt": "2027-06-14T14:30:00Z",
            "status": "booked",
            "reason": "Blurry at night",
            "canCancel": True,
            "canReschedule": True,
        }.items()
    )


def test_acceptance_check_4_second_patient_is_told_that_the_time_was_taken(clinic):
    first, second = clinic.book_appointment("10:00"), clinic.book_appointment("10:00", client=clinic.add_patient())

    assert first.status_code == 201
    assert (second.status_code, second.json()) == (409, {"code": "slot_taken", "message": "That time was just taken"})
    assert "10:00" not in clinic.list_times()


@pytest.mark.parametrize(
    ("date", "clock_time"),
    [
        ("2027-06-14", "08:45"),
        ("2027-06-14", "16:45"),
        ("2027-06-14", "10:05"),
        ("2027-06-10", "10:00"),
        ("2027-09-10", "10:00"),
    ],
    ids=["before hours", "past closing", "off the grid", "in the past", "beyond the horizon"],
)
def test_patient_cannot_book_a_time_that_is_not_offered(clinic, date, clock_time):
    assert get_refusal(clinic.book_appointment(clock_time, date=date, allowOutsideHours=True)) == SLOT_TAKEN


def test_patient_cannot_book_within_the_lead_time(clinic, clock):
    clock.move_to(clinic.get_instant("09:01").timestamp())

    assert get_refusal(clinic.book_appointment("10:00")) == SLOT_TAKEN


@pytest.mark.parametrize("subject", ["service", "optometrist"])
def test_deactivation_while_a_patient_books_is_a_taken_slot(clinic, subject):
    row = getattr(clinic, subject)
    row.active = False
    row.save()

    assert get_refusal(clinic.book_appointment("10:00")) == SLOT_TAKEN


def test_optometrist_of_another_practice_cannot_be_booked(clinic):
    assert clinic.book_appointment("10:00", optometristId=OptometristFactory().id).status_code == 404


def test_patient_cannot_be_in_two_appointments_at_once(clinic):
    clinic.add_own_appointment("10:15", optometrist=clinic.add_optometrist())

    assert get_refusal(clinic.book_appointment("10:00")) == (409, "patient_overlap")


def test_archived_patient_cannot_be_booked(clinic):
    clinic.patient.record.archived = True
    clinic.patient.record.save()

    assert get_refusal(clinic.book_as_staff("10:00")) == (409, "patient_archived")


def test_any_goes_to_the_fewest_uncancelled_appointments_of_that_day(clinic):
    least_busy = clinic.add_optometrist()
    clinic.add_appointment("09:00", status="completed")
    clinic.add_appointment("09:00", optometrist=least_busy, status="cancelled")
    clinic.add_appointment("11:00", optometrist=least_busy, status="cancelled")
    clinic.add_appointment("09:00", optometrist=least_busy, date=TUESDAY)
    clinic.add_appointment("11:00", optometrist=least_busy, date=TUESDAY)

    assert clinic.book_appointment("10:00", optometristId=None).json()["optometristId"] == str(least_busy.id)


def test_any_skips_an_optometrist_who_is_not_free(clinic):
    clinic.add_optometrist(hours=["13:00-17:00"])
    clinic.add_appointment("09:00")

    assert clinic.book_appointment("10:00", optometristId=None).json()["optometristId"] == str(clinic.optometrist.id)


def test_patient_can_hold_ten_upcoming_appointments(clinic):
    for index in range(MAX_UPCOMING_COUNT):
        assert clinic.book_appointment("10:00", date=f"2027-07-{index + 1:02}").status_code == 201

    assert get_refusal(clinic.book_appointment("10:00")) == (409, "booking_limit")
    assert clinic.book_as_staff("10:00").status_code == 201


def test_staff_bookings_do_not_count_towards_the_upcoming_limit(clinic):
    for index in range(MAX_UPCOMING_COUNT):
        clinic.book_as_staff("10:00", date=f"2027-07-{index + 1:02}")

    assert clinic.book_appointment("10:00").status_code == 201


def test_patient_can_make_twenty_changes_a_day(clinic, clock):
    appointment = clinic.add_own_appointment("09:00")
    assert get_refusal(clinic.book_appointment("08:00")) == SLOT_TAKEN
    for index in range(MAX_DAILY_CHANGE_COUNT):
        assert clinic.move_appointment(appointment, "11:00" if index % 2 else "12:00").status_code == 200

    assert get_refusal(clinic.book_appointment("15:00")) == (409, "booking_limit")
    clock.shift(timedelta(days=1))
    assert clinic.book_appointment("15:00").status_code == 201


def test_repeated_request_returns_the_first_booking(clinic):
    client_id = uuid4()

    first, second = clinic.book_appointment("10:00", id=client_id), clinic.book_appointment("10:00", id=client_id)

    assert (second.status_code, second.json()) == (201, first.json())
    assert Appointment.objects.get().id == client_id


def test_id_of_a_refused_booking_can_be_used_for_another_time(clinic):
    client_id = uuid4()
    clinic.book_appointment("08:00", id=client_id)

    assert clinic.book_appointment("10:00", id=client_id).status_code == 201


def test_id_cannot_be_reused_for_another_time(clinic):
    client_id = uuid4()
    clinic.book_appointment("10:00", id=client_id)

    assert get_refusal(clinic.book_appointment("11:00", id=client_id)) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("startAt", "2027-06-14T10:00:00"),
        ("startAt", "2027-06-14T14:02:00Z"),
        ("reason", "x" * 501),
        ("serviceId", "1"),
    ],
)
def test_bad_input_names_its_field(clinic, field, value):
    response = clinic.book_appointment("10:00", **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_staff_must_name_the_patient(clinic):
    assert clinic.book_appointment("10:00", client=clinic.staff).json()["fields"] == {"patientId": "Choose a patient."}


def test_staff_seat_a_walk_in_on_any_five_minutes(clinic, clock):
    clock.move_to(clinic.get_instant("10:07").timestamp())

    assert clinic.book_as_staff("10:05").status_code == 201


def test_staff_book_next_year(clinic):
    assert clinic.book_as_staff("10:00", date="2028-06-14").status_code == 201


@pytest.mark.parametrize("clock_time", ["18:00", "10:00"], ids=["after hours", "in time off"])
def test_staff_book_outside_hours_only_after_confirming(clinic, clock_time):
    TimeOffFactory(optometrist=clinic.optometrist, start_at=clinic.get_instant("10:00"))

    assert get_refusal(clinic.book_as_staff(clock_time)) == (409, "outside_hours")
    assert clinic.book_as_staff(clock_time, allowOutsideHours=True).status_code == 201


@pytest.mark.parametrize("allow_outside_hours", [False, True])
def test_staff_cannot_overlap_two_appointments(clinic, allow_outside_hours):
    clinic.add_appointment("18:00")

    assert get_refusal(clinic.book_as_staff("18:25", allowOutsideHours=allow_outside_hours)) == SLOT_TAKEN


def test_staff_are_told_when_the_optometrist_does_not_offer_the_service(clinic):
    response = clinic.book_as_staff("10:00", optometristId=clinic.add_optometrist(service_ids=[]).id)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["optometristId"])


def test_staff_reads_and_changes_are_audited_and_those_of_a_patient_are_not(clinic):
    clinic.book_appointment("09:00")
    path = f"/appointments/{clinic.book_as_staff('10:00').json()['id']}"
    clinic.staff.patch(path, {"status": "cancelled"})
    clinic.staff.get(path)
    clinic.staff.get("/appointments", {"patientId": clinic.patient.record.id})

    entries = AuditEntry.objects.filter(patient_id=clinic.patient.record.id)
    assert sorted(entries.values_list("action", "subject")) == [
        ("create", "appointment"),
        ("read", "appointment"),
        ("read", "appointments"),
        ("update", "appointment"),
    ]


def test_retry_of_a_booking_outside_hours_needs_no_second_confirmation(clinic):
    client_id = uuid4()
    clinic.book_as_staff("19:00", id=client_id, allowOutsideHours=True)

    response = clinic.book_as_staff("19:00", id=client_id)

    assert (response.status_code, response.json().get("id")) == (201, str(client_id))
