from functools import partial
from uuid import uuid4

import pytest

from members.guardianships import MAX_DEPENDANT_COUNT
from members.models import Guardianship
from patients.models import Patient
from scheduling.limits import MAX_FAMILY_UPCOMING_COUNT
from tests.family.support import get_birth_date, list_dependant_names, list_dependants
from tests.scheduling.factories import AppointmentFactory, create_hours, get_future_hour
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import GuardianshipFactory, OptometristFactory, PatientFactory, ServiceFactory

pytestmark = pytest.mark.django_db


def add_child(client, **fields):
    return client.post("/dependants", {"fullName": "Leo Chen", "dateOfBirth": get_birth_date(9), **fields})


def book_visit(client, patient):
    service = ServiceFactory(practice=patient.practice)
    create_hours(OptometristFactory(practice=patient.practice, service_ids=[service.id]), "00:00-24:00")
    return client.post(
        "/appointments", {"serviceId": service.id, "patientId": patient.id, "startAt": get_future_hour()}
    )


def delete_record(owner_client, patient):
    response = owner_client.post(f"/patients/{patient.id}/deletion", {"confirmedName": patient.full_name})
    assert response.status_code == 204


def test_added_child_has_no_care_access(patient_client):
    dependant = add_child(patient_client).json()

    assert list_dependants(patient_client) == [dependant]
    assert dependant["canReadCare"] is False


def test_me_takes_one_query_for_a_guardian(patient_client, child, django_assert_num_queries):
    with django_assert_num_queries(1):
        assert list_dependant_names(patient_client) == ["Leo Chen"]


def test_adult_cannot_be_added(patient_client):
    response = add_child(patient_client, dateOfBirth=get_birth_date(19))

    assert list(response.json()["fields"]) == ["dateOfBirth"]


def test_child_is_never_linked_to_an_existing_record_by_name(practice, patient_client):
    existing = PatientFactory(practice=practice, full_name="Leo Chen", date_of_birth=get_birth_date(9))

    assert add_child(patient_client).json()["patientId"] != str(existing.id)


def test_same_child_cannot_be_added_twice(patient_client, child):
    assert add_child(patient_client, fullName="leo  CHEN").json()["code"] == "duplicate_dependant"


def test_repeated_request_adds_one_child(patient_client):
    client_id = uuid4()

    assert add_child(patient_client, id=client_id).json() == add_child(patient_client, id=client_id).json()
    assert Guardianship.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_stop_at_the_limit(patient_member):
    GuardianshipFactory.create_batch(MAX_DEPENDANT_COUNT - 1, member=patient_member)
    calls = [partial(add_child, ApiClient(patient_member.account), fullName=f"Child {index}") for index in range(5)]

    responses = run_concurrently(calls)

    assert sorted(response.json().get("code", "added") for response in responses) == ["added", *["dependant_limit"] * 4]
    assert Patient.objects.filter(full_name__startswith="Child").count() == 1


def test_guardian_can_remove_a_dependant_whose_record_stays(patient_client, child, guardianship):
    patient_client.delete(f"/guardianships/{guardianship.id}")

    assert list_dependants(patient_client) == []
    assert Patient.objects.filter(id=child.id).exists()


def test_own_appointment_list_leaves_out_dependants(patient_client, child):
    assert book_visit(patient_client, child).status_code == 201

    assert patient_client.get("/appointments").json()["results"] == []


def test_upcoming_limit_covers_the_whole_account(practice, patient_member, patient_client, child):
    AppointmentFactory.create_batch(MAX_FAMILY_UPCOMING_COUNT, practice=practice, created_by=patient_member)

    assert book_visit(patient_client, child).json()["code"] == "booking_limit"


def test_guardian_whose_record_is_deleted_keeps_their_dependants(owner_client, patient_member, patient_client, child):
    delete_record(owner_client, patient_member.patient)

    assert patient_client.get("/me").json()["member"]["patientId"] is None
    assert book_visit(patient_client, child).status_code == 201


def test_deleting_a_dependant_keeps_the_guardian(owner_client, patient_client, child):
    delete_record(owner_client, child)

    assert list_dependants(patient_client) == []


def test_deleting_the_account_keeps_the_dependants_record(patient_client, child):
    patient_client.delete("/me")

    assert not Patient.objects.get(id=child.id).guardianships.exists()
