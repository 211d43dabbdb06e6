"""Who is told of an opening, when and how often."""

from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.outbox import send_due_entries
from scheduling.models import Opening
from tests.support.concurrency import run_concurrently
from tests.waitlist.support import FRIDAY, SATURDAY, list_offers
from waitlist.models import WaitlistOffer
from waitlist.rounds import ROUND_INTERVAL
from waitlist.tasks import offer_openings


def add_waiting_patients(clinic, count):
    return [clinic.add_waiting_patient() for _ in range(count)]


def test_three_longest_waiting_are_told_once_when_the_job_runs_twice(clinic):
    patients = add_waiting_patients(clinic, 4)

    clinic.open_time()
    clinic.run_job()

    assert clinic.count_pushes(*patients) == [1, 1, 1, 0]


@pytest.mark.django_db(transaction=True)
def test_overlapping_runs_offer_once(clinic):
    add_waiting_patients(clinic, 4)
    clinic.cancel_visit_at("10:00")

    run_concurrently([offer_openings] * 4)

    assert WaitlistOffer.objects.count() == 3


def test_ignored_opening_passes_to_the_next_patients_and_then_ends(clinic, clock):
    patients = add_waiting_patients(clinic, 4)
    clinic.open_time()

    for _ in range(2):
        clock.shift(ROUND_INTERVAL)
        clinic.run_job()

    assert clinic.count_pushes(*patients) == [1, 1, 1, 1]
    assert clinic.list_offered_times(patients[0]) == ["Mon 10:00"]
    assert not Opening.objects.exists()


def test_taken_opening_is_not_passed_on(clinic, clock):
    patients = add_waiting_patients(clinic, 4)
    clinic.open_time("10:00")
    clinic.book_appointment("10:00")

    clock.shift(ROUND_INTERVAL)
    clinic.run_job()

    assert clinic.count_pushes(patients[3]) == [0]


def test_declined_time_is_not_offered_again(clinic, clock):
    patient = clinic.add_waiting_patient()
    clinic.open_time()
    patient.delete(f"/waitlist/offers/{list_offers(patient)[0]['id']}")

    clock.shift(ROUND_INTERVAL)
    clinic.run_job()

    assert (clinic.count_pushes(patient), list_offers(patient)) == ([1], [])


def test_time_that_opens_again_is_announced_again_and_listed_once(clinic):
    patient = clinic.add_waiting_patient()

    clinic.open_time("10:00")
    clinic.open_time("10:00")

    assert (clinic.count_pushes(patient), clinic.list_offered_times(patient)) == ([2], ["Mon 10:00"])


def test_fourth_offer_of_a_day_waits_for_the_next_day(clinic, clock):
    patient = clinic.add_waiting_patient()

    for clock_time in ["09:00", "11:00", "13:00", "15:00"]:
        clinic.open_time(clock_time)
    assert clinic.count_pushes(patient) == [3]

    clock.move_to(clinic.get_instant("08:00", SATURDAY).timestamp())
    clinic.run_job()
    assert clinic.count_pushes(patient) == [4]


def test_rejoining_does_not_reset_the_daily_limit(clinic):
    patient = clinic.add_waiting_patient()
    for clock_time in ["09:00", "11:00", "13:00"]:
        clinic.open_time(clock_time)
    patient.delete(f"/waitlist/{patient.entry_id}")
    clinic.join_waitlist(patient, appointmentId=patient.visit.id)

    clinic.open_time("15:00")

    assert clinic.count_pushes(patient) == [3]


@pytest.mark.parametrize(("clock_time", "date"), [("21:00", FRIDAY), ("07:59", SATURDAY)])
def test_opening_at_night_is_offered_in_the_morning(clinic, clock, clock_time, date):
    patient = clinic.add_waiting_patient()
    clock.move_to(clinic.get_instant(clock_time, date).timestamp())

    clinic.open_time()
    assert list_offers(patient) == []

    clock.move_to(clinic.get_instant("08:00", SATURDAY).timestamp())
    clinic.run_job()
    assert clinic.count_pushes(patient) == [1]


def test_opening_that_is_taken_overnight_is_not_offered(clinic, clock):
    patient = clinic.add_waiting_patient()
    clock.move_to(clinic.get_instant("22:00", FRIDAY).timestamp())
    clinic.open_time("10:00")
    clinic.book_appointment("10:00")

    clock.move_to(clinic.get_instant("08:00", SATURDAY).timestamp())
    clinic.run_job()

    assert clinic.count_pushes(patient) == [0]


def test_delivery_that_is_delayed_into_the_night_waits_for_the_morning(clinic, clock):
    patient = clinic.add_waiting_patient()
    clinic.cancel_visit_at("10:00")
    offer_openings()

    clock.move_to(clinic.get_instant("22:00", FRIDAY).timestamp())
    send_due_entries()
    assert clinic.count_pushes(patient) == [0]

    clock.move_to(clinic.get_instant("08:00", SATURDAY).timestamp())
    send_due_entries()
    assert clinic.count_pushes(patient) == [1]


def test_delivery_is_dropped_once_the_time_is_taken(clinic):
    patient = clinic.add_waiting_patient()
    clinic.cancel_visit_at("10:00")
    offer_openings()
    clinic.book_appointment("10:00")

    send_due_entries()

    assert clinic.count_pushes(patient) == [0]


def test_push_and_email_state_the_time_and_not_the_service(clinic, mailoutbox):
    clinic.add_waiting_patient()

    clinic.open_time("10:00")

    [push], [email] = clinic.push_sender.pushes, mailoutbox
    for text in [push.title + push.body, email.subject + email.body]:
        assert "Monday 14 June, 10:00" in text
        assert clinic.service.name not in text


def test_query_count_of_a_round_does_not_grow_with_the_waitlist(clinic, clock):
    query_counts = []
    for clock_time, added_count in [("10:00", 1), ("14:00", 12)]:
        add_waiting_patients(clinic, added_count)
        clinic.cancel_visit_at(clock_time)
        clock.shift(timedelta(seconds=1))
        with CaptureQueriesContext(connection) as queries:
            offer_openings()
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
