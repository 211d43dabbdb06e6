from datetime import timedelta

import pytest

from tests.booking.support import get_refusal
from tests.support.factories import OptometristFactory
from tests.waitlist.factories import WaitlistEntryFactory
from tests.waitlist.support import FRIDAY, list_entries
from waitlist.entries import MAX_ENTRY_COUNT, OFFER_RETENTION
from waitlist.models import WaitlistEntry, WaitlistOffer
from waitlist.selectors import ENTRY_LIFETIME
from waitlist.tasks import purge_waitlist


def test_staff_see_the_longest_waiting_first_with_phone_numbers(clinic):
    patients = [clinic.add_waiting_patient(), clinic.add_unbooked_patient()]

    entries = list_entries(clinic.staff)

    assert [entry["id"] for entry in entries] == [patient.entry_id for patient in patients]
    assert "patientPhone" in entries[0]
    assert "patientPhone" not in list_entries(patients[0])[0]


def test_joining_again_updates_the_entry_and_keeps_its_position(clinic):
    patient = clinic.add_waiting_patient(optometristId=clinic.optometrist.id)
    [original] = list_entries(patient)

    clinic.join_waitlist(patient, appointmentId=patient.visit.id)

    assert list_entries(patient) == [{**original, "optometristName": None}]


def test_visit_inside_the_cutoff_cannot_join(clinic):
    visit = clinic.add_own_appointment("16:00", date=FRIDAY)

    assert get_refusal(clinic.join_waitlist(clinic.patient, appointmentId=visit.id)) == (409, "cutoff_passed")


def test_another_patients_visit_is_not_found(clinic):
    assert clinic.join_waitlist(clinic.patient, appointmentId=clinic.add_appointment("10:00").id).status_code == 404


def test_another_practices_optometrist_is_not_found(clinic):
    optometrist = OptometristFactory(service_ids=[clinic.service.id])

    assert (
        clinic.join_waitlist(clinic.patient, serviceId=clinic.service.id, optometristId=optometrist.id).status_code
        == 404
    )


def test_request_needs_a_visit_or_a_service(clinic):
    assert clinic.join_waitlist(clinic.patient).status_code == 400


def test_entry_count_is_limited(clinic):
    WaitlistEntryFactory.create_batch(MAX_ENTRY_COUNT, practice=clinic.practice, patient=clinic.patient.record)

    assert get_refusal(clinic.join_waitlist(clinic.patient, serviceId=clinic.service.id)) == (409, "limit_reached")


def archive_patient(clinic, patient):
    patient.record.archived = True
    patient.record.save()


ENDINGS = {
    "left": lambda clinic, patient: patient.delete(f"/waitlist/{patient.entry_id}"),
    "cancelled": lambda clinic, patient: clinic.change_appointment(patient.visit, client=patient, status="cancelled"),
    "inside_cutoff": lambda clinic, patient: clinic.move_appointment(
        patient.visit, "16:30", date=FRIDAY, client=patient
    ),
    "archived": archive_patient,
}


@pytest.mark.parametrize("ending", ENDINGS)
def test_ended_entry_is_neither_listed_nor_offered(clinic, ending):
    patient = clinic.add_waiting_patient()
    ENDINGS[ending](clinic, patient)

    clinic.open_time("14:00", date=FRIDAY)

    assert list_entries(clinic.staff) == []
    assert not WaitlistOffer.objects.exists()


def test_entry_ends_when_its_visit_has_passed(clinic, clock):
    patient = clinic.add_waiting_patient()

    clock.move_to(patient.visit.end_at.timestamp())

    assert list_entries(patient) == []


def test_entry_follows_a_moved_visit(clinic):
    patient = clinic.add_waiting_patient()
    clinic.move_appointment(patient.visit, "10:00", date="2027-07-20", client=patient)

    clinic.open_time("11:00", date="2027-07-12")

    assert clinic.list_offered_times(patient) == ["Mon 11:00"]


def test_entry_without_a_visit_ends_when_the_patient_books(clinic):
    patient = clinic.add_unbooked_patient()

    clinic.book_appointment("10:00", client=patient)

    assert list_entries(patient) == []


def test_entry_without_a_visit_expires(clinic, clock):
    patient = clinic.add_unbooked_patient()

    clock.shift(ENTRY_LIFETIME)

    assert list_entries(patient) == []


def test_purge_deletes_only_ended_entries_whose_offers_no_longer_count(clinic, clock):
    staying, leaving = clinic.add_waiting_patient(), clinic.add_waiting_patient()
    clinic.open_time()
    leaving.delete(f"/waitlist/{leaving.entry_id}")

    purge_waitlist()
    assert WaitlistEntry.objects.count() == 2

    clock.shift(OFFER_RETENTION + timedelta(seconds=1))
    purge_waitlist()
    assert str(WaitlistEntry.objects.get().id) == staying.entry_id


def test_deleting_a_patient_deletes_their_entries_and_offers(clinic):
    record = clinic.add_waiting_patient().record
    clinic.open_time()

    clinic.staff.post(f"/patients/{record.id}/deletion", {"confirmedName": record.full_name})

    assert (WaitlistEntry.objects.count(), WaitlistOffer.objects.count()) == (0, 0)
