from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from scheduling.limits import MAX_UPCOMING_COUNT
from scheduling.models import Appointment
from tests.booking.support import get_refusal
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

CREATED = (201, None)
CHANGED = (200, None)
SLOT_TAKEN = (409, "slot_taken")
# Each round runs on a date of its own, and gives the requests another chance to interleave.
ROUND_DATES = [f"2027-06-{day}" for day in range(14, 22)]


def count_outcomes(calls):
    return Counter(get_refusal(response) for response in run_concurrently(calls))


def get_placement(appointment):
    appointment.refresh_from_db()
    return appointment.optometrist_id, appointment.start_at


def test_twenty_simultaneous_bookings_give_one_success(clinic):
    calls = [partial(clinic.book_appointment, "10:00", client=clinic.add_patient()) for _ in range(20)]

    assert count_outcomes(calls) == {CREATED: 1, SLOT_TAKEN: 19}
    assert Appointment.objects.count() == 1


def test_lock_refuses_simultaneous_bookings_before_their_inserts_can_deadlock(clinic, monkeypatch):
    # The test above also passes without the lock unless a deadlock occurs. Here any insert that overlaps is an error.
    monkeypatch.setattr("scheduling.booking.OVERLAP_ERRORS", {})
    calls = [partial(clinic.book_appointment, "10:00", client=clinic.add_patient()) for _ in range(20)]

    assert count_outcomes(calls) == {CREATED: 1, SLOT_TAKEN: 19}


def test_partly_overlapping_bookings_give_one_success(clinic):
    calls = [
        partial(clinic.book_appointment, clock_time, client=clinic.add_patient()) for clock_time in ["10:00", "10:15"]
    ]

    assert count_outcomes(calls) == {CREATED: 1, SLOT_TAKEN: 1}
    assert clinic.book_appointment("10:00", startAt=Appointment.objects.get().end_at).status_code == 201


def test_any_under_contention_fills_every_optometrist_once(clinic):
    for _ in range(3):
        clinic.add_optometrist()
    calls = [
        partial(clinic.book_appointment, "10:00", client=clinic.add_patient(), optometristId=None) for _ in range(12)
    ]

    assert count_outcomes(calls) == {CREATED: 4, SLOT_TAKEN: 8}
    assert Appointment.objects.values("optometrist").distinct().count() == 4


def test_move_against_a_booking_gives_the_time_to_one(clinic):
    other_patient = clinic.add_patient()
    for date in ROUND_DATES:
        appointment = clinic.add_own_appointment("09:00", date=date)

        move, booking = run_concurrently(
            [
                partial(clinic.move_appointment, appointment, "11:00", date=date),
                partial(clinic.book_appointment, "11:15", date=date, client=other_patient),
            ]
        )

        assert (get_refusal(move), get_refusal(booking)) in [(CHANGED, SLOT_TAKEN), (SLOT_TAKEN, CREATED)]
        expected_time = "11:00" if move.status_code == 200 else "09:00"
        assert get_placement(appointment)[1] == clinic.get_instant(expected_time, date)


def test_two_moves_into_one_time_move_one(clinic):
    for date in ROUND_DATES:
        appointments = [clinic.add_appointment(clock_time, date=date) for clock_time in ["09:00", "10:00"]]
        calls = [partial(clinic.move_appointment, row, "11:00", date=date, client=clinic.staff) for row in appointments]

        assert count_outcomes(calls) == {CHANGED: 1, SLOT_TAKEN: 1}
        assert [get_placement(row)[1] for row in appointments].count(clinic.get_instant("11:00", date)) == 1


@pytest.mark.parametrize(("second_time", "outcome"), [("09:00", SLOT_TAKEN), ("10:00", CHANGED)])
def test_two_swaps_between_optometrists_do_not_deadlock(clinic, second_time, outcome):
    optometrists = [clinic.optometrist, clinic.add_optometrist()]
    for date in ROUND_DATES:
        first = clinic.add_appointment("09:00", date=date, optometrist=optometrists[0])
        second = clinic.add_appointment(second_time, date=date, optometrist=optometrists[1])
        calls = [
            partial(clinic.change_appointment, first, client=clinic.staff, optometristId=optometrists[1].id),
            partial(clinic.change_appointment, second, client=clinic.staff, optometristId=optometrists[0].id),
        ]

        assert count_outcomes(calls) == {outcome: 2}
        expected = optometrists[::-1] if outcome == CHANGED else optometrists
        assert [get_placement(first)[0], get_placement(second)[0]] == [optometrist.id for optometrist in expected]


def test_time_off_against_a_booking_either_refuses_it_or_reports_it(clinic):
    for date in ROUND_DATES:
        body = {"startAt": clinic.get_instant("10:00", date), "endAt": clinic.get_instant("11:00", date)}

        time_off, booking = run_concurrently(
            [
                partial(clinic.staff.post, f"/optometrists/{clinic.optometrist.id}/time-off", body),
                partial(clinic.book_appointment, "10:00", date=date),
            ]
        )

        assert time_off.status_code == 201
        assert get_refusal(booking) == SLOT_TAKEN or booking.json()["id"] in time_off.text


def test_cancellation_against_a_check_in_applies_one(clinic):
    for date in ROUND_DATES:
        appointment = clinic.add_own_appointment("10:00", date=date)
        calls = [
            partial(clinic.change_appointment, appointment, status="cancelled"),
            partial(clinic.change_appointment, appointment, client=clinic.staff, status="checked_in"),
        ]

        assert count_outcomes(calls) == {CHANGED: 1, (409, "invalid_status"): 1}


def test_simultaneous_bookings_cannot_exceed_the_upcoming_limit(clinic):
    calls = [
        partial(clinic.book_appointment, "10:00", date=f"2027-07-{day:02}") for day in range(1, MAX_UPCOMING_COUNT + 5)
    ]

    assert count_outcomes(calls) == {CREATED: MAX_UPCOMING_COUNT, (409, "booking_limit"): 4}


def test_repeats_in_flight_all_return_the_one_booking(clinic):
    client_id = uuid4()

    responses = run_concurrently([partial(clinic.book_appointment, "10:00", id=client_id)] * 6)

    assert {(response.status_code, response.json()["id"]) for response in responses} == {(201, str(client_id))}
    assert Appointment.objects.count() == 1
