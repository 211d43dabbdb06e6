import pytest

from members.guardianships import revoke_guardianship
from tests.support.client import ApiClient
from tests.support.factories import GuardianshipFactory
from tests.waitlist.support import accept_offer, list_offers


@pytest.fixture
def guardianship(clinic):
    return GuardianshipFactory(member__practice=clinic.practice, patient__full_name="Leo Chen")


@pytest.fixture
def guardian_client(guardianship):
    return ApiClient(guardianship.member.account)


@pytest.fixture
def visit(clinic, guardianship, guardian_client):
    """The dependant's visit, for which the guardian has joined the waitlist."""
    appointment = clinic.add_appointment("10:00", date="2027-07-01", patient=guardianship.patient, reason="Floaters")
    clinic.join_waitlist(guardian_client, appointmentId=appointment.id)
    return appointment


def test_offer_names_the_dependant_and_selects_them(clinic, guardianship, visit):
    clinic.open_time()

    [push] = clinic.push_sender.pushes
    assert (push.member_id, push.data["patientId"]) == (guardianship.member_id, str(visit.patient_id))
    assert push.body.startswith("For Leo Chen:")


def test_guardian_moves_the_dependants_visit_without_reading_its_reason(clinic, guardian_client, visit):
    clinic.open_time()

    response = accept_offer(guardian_client, *list_offers(guardian_client))

    visit.refresh_from_db()
    assert (visit.start_at, response.json()["reason"]) == (clinic.get_instant("10:00"), "")


def test_former_guardian_cannot_accept_an_earlier_offer(clinic, guardianship, guardian_client, visit):
    clinic.open_time()
    [offer] = list_offers(guardian_client)

    revoke_guardianship(actor=guardianship.member, guardianship_id=guardianship.id)

    assert accept_offer(guardian_client, offer).status_code == 404
