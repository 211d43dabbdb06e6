from datetime import timedelta

import pytest

from tests.booking.support import MONDAY, TUESDAY, Clinic
from tests.scheduling.factories import TimeOffFactory
from tests.support.factories import OptometristFactory
from tests.support.queries import count_queries

pytestmark = pytest.mark.django_db


def list_days(clinic, first_date, last_date, client=None):
    query = {"serviceId": clinic.service.id, "from": first_date, "to": last_date}
    return (client or clinic.patient).get("/slots/days", query)


def list_next_openings(clinic, **query):
    return clinic.patient.get("/slots/next", {"serviceId": clinic.service.id, **query}).json()


def list_first_open_date(clinic, date, **query):
    query = {"serviceId": clinic.service.id, "date": date, "findFirstOpenDate": "true", **query}
    return clinic.patient.get("/slots", query).json()


def test_acceptance_check_3_slots_follow_hours():
    clinic = Clinic(hours=["09:00-12:00"], weekdays=[0])

    expected = [f"{hour:02}:{minute:02}" for hour in (9, 10, 11) for minute in (0, 15, 30, 45)][:-1]
    assert clinic.list_times(MONDAY) == expected
    assert clinic.list_times(TUESDAY) == []


def test_acceptance_check_5_no_slot_overlaps_time_off():
    clinic = Clinic(hours=["09:00-12:00"])
    TimeOffFactory(optometrist=clinic.optometrist, start_at=clinic.get_instant("10:00"))

    assert clinic.list_times() == ["09:00", "09:15", "09:30", "11:00", "11:15", "11:30"]


def test_hours_follow_the_clock_on_a_daylight_saving_day(clock):
    clock.move_to("2027-03-01T12:00Z")
    clinic = Clinic(hours=["13:00-18:00"], weekdays=[6])

    starts = [slot["startAt"] for slot in clinic.list_slots("2027-03-14")]

    assert (len(starts), starts[0], starts[-1]) == (19, "2027-03-14T17:00:00Z", "2027-03-14T21:30:00Z")
    assert clinic.list_slots("2027-03-07")[0]["startAt"] == "2027-03-07T18:00:00Z"


def test_skipped_clock_times_have_no_slot(clock):
    clock.move_to("2027-03-01T12:00Z")
    clinic = Clinic(hours=["01:30-03:30"])

    assert clinic.list_times("2027-03-14") == ["01:30", "01:45", "03:00"]


def test_repeated_clock_times_have_both_slots(clock):
    clock.move_to("2027-11-01T12:00Z")
    clinic = Clinic(hours=["01:00-01:30"])

    assert [slot["startAt"] for slot in clinic.list_slots("2027-11-07")] == [
        "2027-11-07T05:00:00Z",
        "2027-11-07T06:00:00Z",
    ]


def test_last_slot_leaves_room_for_the_service():
    assert Clinic(hours=["09:00-16:45"], duration_min=20).list_times()[-1] == "16:15"


def test_no_slot_runs_into_a_lunch_break():
    times = Clinic(hours=["09:30-12:00", "12:30-17:00"], duration_min=60).list_times()

    assert times[times.index("11:00") + 1] == "12:30"


def test_ranges_that_touch_count_as_one():
    assert Clinic(hours=["09:00-09:30", "09:30-10:00"]).list_times() == ["09:00", "09:15", "09:30"]


def test_slots_return_to_the_grid_after_an_odd_length(clinic):
    clinic.add_appointment("09:00", duration_min=20)

    assert clinic.list_times()[0] == "09:30"


@pytest.mark.parametrize(
    ("status", "is_open"),
    [("booked", False), ("checked_in", False), ("completed", True), ("cancelled", True), ("no_show", True)],
)
def test_only_booked_and_checked_in_appointments_take_a_slot(clinic, status, is_open):
    clinic.add_appointment("10:00", status=status)

    assert ("10:00" in clinic.list_times()) is is_open


@pytest.mark.parametrize(("now", "first_time"), [("09:00:00", "10:00"), ("09:00:01", "10:15")])
def test_patient_slots_start_at_least_an_hour_ahead(clinic, clock, now, first_time):
    clock.move_to(clinic.get_instant(now).timestamp())

    assert clinic.list_times()[0] == first_time


def test_patient_slots_end_90_days_ahead(clinic, clock):
    clock.move_to(clinic.get_instant("10:00").timestamp())

    assert clinic.list_times("2027-09-12")[-1] == "10:00"
    assert clinic.list_times("2027-09-13") == []


def test_staff_slots_have_no_lead_time_and_no_horizon(clinic, clock):
    clock.move_to(clinic.get_instant("10:05").timestamp())

    assert clinic.list_times(client=clinic.staff)[0] == "10:00"
    assert clinic.list_times("2028-06-14", client=clinic.staff)[0] == "09:00"


def test_any_optometrist_joins_the_slots_of_those_who_qualify():
    clinic = Clinic(hours=["09:00-09:45"])
    clinic.add_optometrist(hours=["09:15-10:00"])
    clinic.add_optometrist(hours=["11:00-12:00"], active=False)
    clinic.add_optometrist(hours=["13:00-14:00"], service_ids=[])

    assert clinic.list_times() == ["09:00", "09:15", "09:30"]
    assert clinic.list_times(optometristId=clinic.optometrist.id) == ["09:00", "09:15"]


def test_inactive_service_has_no_slots(clinic):
    clinic.service.active = False
    clinic.service.save()

    assert clinic.list_times() == []


def test_optometrist_of_another_practice_is_not_found(clinic):
    query = {"serviceId": clinic.service.id, "date": MONDAY, "optometristId": OptometristFactory().id}

    assert clinic.patient.get("/slots", query).status_code == 404


def test_patient_cannot_exclude_the_appointment_of_another_patient(clinic):
    query = {"serviceId": clinic.service.id, "date": MONDAY, "excludeAppointmentId": clinic.add_appointment("10:00").id}

    assert clinic.patient.get("/slots", query).status_code == 404


def test_slots_name_the_cutoff_boundary(clinic):
    response = clinic.patient.get("/slots", {"serviceId": clinic.service.id, "date": MONDAY})

    assert response.json()["cutoffBoundary"] == "2027-06-12T00:00:00Z"


def test_days_are_the_local_dates_that_have_a_slot():
    clinic = Clinic(hours=["09:00-09:30"], weekdays=[0], time_zone="Australia/Melbourne")
    clinic.add_appointment("09:00", date="2027-06-21")

    assert list_days(clinic, "2027-06-01", "2027-06-28").json() == {
        "dates": [MONDAY, "2027-06-28"],
        "lastBookableDate": "2027-09-09",
    }


@pytest.mark.parametrize("last_date", ["2027-05-31", "2027-09-09"])
def test_days_refuses_a_reversed_or_too_long_range(clinic, last_date):
    assert list_days(clinic, "2027-06-01", last_date).json()["fields"] == {"to": "Choose a range of 1 to 100 days."}


def test_next_openings_are_each_optometrists_first_slot_earliest_first():
    clinic = Clinic(weekdays=[0])
    start_at = clinic.get_instant("00:00")
    TimeOffFactory(optometrist=clinic.optometrist, start_at=start_at, end_at=start_at + timedelta(days=30))
    earlier = clinic.add_optometrist(hours=["11:00-12:00"], weekdays=[1])
    clinic.add_optometrist(hours=[])

    assert list_next_openings(clinic)["openings"] == [
        {"optometristId": str(earlier.id), "startAt": "2027-06-15T15:00:00Z"},
        {"optometristId": str(clinic.optometrist.id), "startAt": "2027-07-19T13:00:00Z"},
    ]


def test_next_openings_start_at_the_given_date(clinic):
    result = list_next_openings(clinic, fromDate="2027-08-02")

    assert (result["openings"][0]["startAt"], result["bookingOpensOn"]) == ("2027-08-02T13:00:00Z", None)


def test_date_beyond_the_horizon_gives_the_date_on_which_booking_opens(clinic):
    assert list_next_openings(clinic, fromDate="2027-12-01") == {"openings": [], "bookingOpensOn": "2027-09-02"}


def test_first_open_date_comes_with_its_slots():
    clinic = Clinic(hours=["09:00-12:00"], weekdays=[1])

    result = list_first_open_date(clinic, MONDAY)

    assert (result["date"], len(result["slots"])) == (TUESDAY, 11)
    assert result["slots"] == clinic.list_slots(TUESDAY)


def test_first_open_date_is_the_requested_date_if_nothing_is_open():
    result = list_first_open_date(Clinic(weekdays=[]), TUESDAY)

    assert (result["date"], result["slots"]) == (TUESDAY, [])


@pytest.mark.parametrize("date", ["2026-01-05", "2027-12-01"])
def test_first_open_date_is_searched_from_today_for_a_date_that_cannot_be_booked(clinic, date):
    [opening] = list_next_openings(clinic)["openings"]

    assert list_first_open_date(clinic, date)["slots"][0]["startAt"] == opening["startAt"]


@pytest.mark.parametrize("path", ["/slots", "/slots/days", "/slots/next"])
def test_query_count_does_not_depend_on_optometrists_days_or_history(clinic, path):
    def count_slot_queries(last_date):
        query = {"serviceId": clinic.service.id, "date": MONDAY, "from": MONDAY, "to": last_date}
        return count_queries(clinic.patient.get, path, query)

    small_count = count_slot_queries(MONDAY)
    for optometrist in [clinic.add_optometrist() for _ in range(5)]:
        clinic.add_appointment("10:00", optometrist=optometrist)
        clinic.add_appointment("10:00", optometrist=optometrist, date="2026-06-15", status="completed")

    assert count_slot_queries("2027-08-31") == small_count == 4
