from datetime import date, timedelta

import pytest

from api.common.pagination import PAGE_SIZE
from tests.booking.support import MONDAY, TUESDAY, Clinic
from tests.support.queries import count_queries

pytestmark = pytest.mark.django_db


def list_ids(client, **query):
    return [appointment["id"] for appointment in client.get("/appointments", query).json()["results"]]


def get_ids(*appointments):
    return [str(appointment.id) for appointment in appointments]


def test_upcoming_and_past_divide_a_patients_appointments(clinic, clock):
    ended = clinic.add_own_appointment("09:00")
    in_progress = clinic.add_own_appointment("10:00", status="checked_in")
    later = clinic.add_own_appointment("10:00", date=TUESDAY)
    cancelled = clinic.add_own_appointment("11:00", date=TUESDAY, status="cancelled")
    clock.move_to(clinic.get_instant("10:10").timestamp())

    assert list_ids(clinic.patient, period="upcoming") == get_ids(in_progress, later)
    assert list_ids(clinic.patient, period="past") == get_ids(cancelled, ended)


@pytest.mark.parametrize("query", [{}, {"date": MONDAY}, {"period": "upcoming"}])
def test_patient_lists_only_their_own_appointments(clinic, query):
    own = clinic.add_own_appointment("09:00")
    clinic.add_appointment("10:00")

    assert list_ids(clinic.patient, **query) == get_ids(own)


def test_staff_list_one_patients_appointments(clinic):
    own = clinic.add_own_appointment("09:00")
    clinic.add_appointment("10:00")

    assert list_ids(clinic.staff, patientId=clinic.patient.record.id) == get_ids(own)


def test_past_appointments_are_paged(clinic):
    dates = [date(2027, 6, 1) - timedelta(days=index) for index in range(PAGE_SIZE + 2)]
    appointments = [clinic.add_own_appointment("09:00", date=day, status="completed") for day in dates]

    cursor = clinic.patient.get("/appointments", {"period": "past"}).json()["next"]

    assert list_ids(clinic.patient, period="past", cursor=cursor) == get_ids(*appointments[PAGE_SIZE:])


def test_date_is_that_of_the_practice_time_zone():
    clinic = Clinic(time_zone="Australia/Melbourne")
    first, last = clinic.add_appointment("00:00"), clinic.add_appointment("23:30")
    clinic.add_appointment("00:00", date=TUESDAY)
    Clinic(time_zone="Australia/Melbourne").add_appointment("10:00")

    assert list_ids(clinic.staff, date=MONDAY) == get_ids(first, last)


def test_visit_that_crosses_midnight_is_listed_on_both_dates(clinic):
    visit = clinic.add_appointment("23:45")
    clinic.add_appointment("23:30", optometrist=clinic.add_optometrist())

    assert str(visit.id) in list_ids(clinic.staff, date=MONDAY)
    assert list_ids(clinic.staff, date=TUESDAY) == get_ids(visit)


def test_whole_day_is_one_page_from_one_query(clinic):
    for index in range(PAGE_SIZE + 2):
        clinic.add_appointment(f"{index // 2:02}:{index % 2 * 30:02}")

    assert len(list_ids(clinic.staff, date=MONDAY)) == PAGE_SIZE + 2
    # The other query authenticates.
    assert count_queries(clinic.staff.get, "/appointments", {"date": MONDAY}) == 2


def test_booking_query_count_does_not_depend_on_optometrists_or_history(clinic):
    clinic.add_optometrist()
    small_count = count_queries(clinic.book_appointment, "09:00", optometristId=None)
    for optometrist in [clinic.add_optometrist() for _ in range(5)]:
        clinic.add_appointment("12:00", optometrist=optometrist)
        clinic.add_own_appointment("10:00", optometrist=optometrist, date="2026-06-15", status="completed")

    assert count_queries(clinic.book_appointment, "10:00", optometristId=None) == small_count
