from functools import partial

import pytest

from scheduling.models import Appointment
from tests.booking.support import get_refusal
from tests.support.concurrency import run_concurrently
from tests.waitlist.support import SATURDAY, accept_offer, list_entries, list_offers


def get_starts(patient):
    return list(patient.record.appointments.filter(status="booked").values_list("start_at", flat=True))


def open_time_for(clinic, patient):
    clinic.open_time("10:00")
    [offer] = list_offers(patient)
    return offer


def test_accepting_moves_the_visit_and_ends_the_wait(clinic):
    patient = clinic.add_waiting_patient()

    response = accept_offer(patient, open_time_for(clinic, patient))

    assert response.json()["id"] == str(patient.visit.id)
    assert (get_starts(patient), list_entries(patient)) == ([clinic.get_instant("10:00")], [])


def test_accepting_twice_without_a_visit_books_once(clinic):
    patient = clinic.add_unbooked_patient()
    offer = open_time_for(clinic, patient)

    responses = [accept_offer(patient, offer) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert get_starts(patient) == [clinic.get_instant("10:00")]


def test_time_that_an_acceptance_leaves_is_offered_onward(clinic):
    first, second = clinic.add_waiting_patient(), clinic.add_waiting_patient()

    accept_offer(first, open_time_for(clinic, first))
    clinic.run_job()

    assert clinic.list_offered_times(second) == ["Thu 10:00"]


@pytest.mark.django_db(transaction=True)
def test_two_patients_accepting_one_offer_give_one_booking_and_the_other_keeps_their_visit(clinic):
    patients = [clinic.add_waiting_patient(), clinic.add_waiting_patient()]
    clinic.open_time("10:00")

    responses = run_concurrently([partial(accept_offer, patient, list_offers(patient)[0]) for patient in patients])

    assert {get_refusal(response) for response in responses} == {(200, None), (409, "slot_taken")}
    assert Appointment.objects.filter(status="booked", start_at=clinic.get_instant("10:00")).count() == 1
    refused = patients[[response.status_code for response in responses].index(409)]
    assert get_starts(refused) == [refused.visit.start_at]
    assert [offer["isOpen"] for offer in list_offers(refused)] == [False]


@pytest.mark.django_db(transaction=True)
def test_one_patient_accepting_two_offers_at_once_gets_one_booking(clinic):
    patient = clinic.add_unbooked_patient()
    clinic.open_time("10:00")
    clinic.open_time("14:00")

    responses = run_concurrently([partial(accept_offer, patient, offer) for offer in list_offers(patient)])

    assert {get_refusal(response) for response in responses} == {(200, None), (409, "offer_expired")}
    assert len(get_starts(patient)) == 1


def test_offer_never_moves_a_visit_to_a_later_time(clinic):
    patient = clinic.add_waiting_patient()
    offer = open_time_for(clinic, patient)
    clinic.move_appointment(patient.visit, "15:00", date=SATURDAY, client=patient)

    assert list_offers(patient) == []
    assert get_refusal(accept_offer(patient, offer)) == (409, "offer_expired")


def test_offer_cannot_move_a_visit_that_is_inside_the_cutoff(clinic, clock):
    patient = clinic.add_waiting_patient()
    clinic.move_appointment(patient.visit, "16:00", client=patient)
    offer = open_time_for(clinic, patient)

    clock.move_to(clinic.get_instant("08:00").timestamp())

    assert get_refusal(accept_offer(patient, offer)) == (409, "cutoff_passed")


def test_offer_does_not_revive_a_cancelled_visit(clinic):
    patient = clinic.add_waiting_patient()
    offer = open_time_for(clinic, patient)
    clinic.change_appointment(patient.visit, client=patient, status="cancelled")

    assert get_refusal(accept_offer(patient, offer)) == (409, "invalid_status")
