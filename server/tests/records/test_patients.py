from datetime import date
from uuid import uuid4

import pytest

from tests.support.factories import PatientFactory

NEW_PATIENT = {"fullName": "Marie Bélanger", "dateOfBirth": "1990-01-01"}


def test_phone_is_stored_as_digits(owner_client):
    response = owner_client.post("/patients", {**NEW_PATIENT, "phone": "+1 (207) 555-0101"})

    assert response.json()["phone"] == "+12075550101"


def test_date_of_birth_survives_two_phone_edits(owner_client):
    path = f"/patients/{owner_client.post('/patients', NEW_PATIENT).json()['id']}"

    owner_client.patch(path, {"phone": "2075550101"})
    owner_client.patch(path, {"phone": "2075550102"})

    assert owner_client.get(path).json()["dateOfBirth"] == "1990-01-01"


def test_same_name_and_date_of_birth_is_refused_until_allowed(owner_client, practice):
    PatientFactory(practice=practice, full_name="marie  BELANGER", date_of_birth=date(1990, 1, 1))
    body = {**NEW_PATIENT, "id": uuid4()}

    assert owner_client.post("/patients", body).json()["code"] == "duplicate_patient"
    assert owner_client.post("/patients", {**body, "allowDuplicate": True}).status_code == 201


def test_patient_of_another_practice_is_no_duplicate(owner_client):
    PatientFactory(full_name="Marie Bélanger", date_of_birth=date(1990, 1, 1))

    assert owner_client.post("/patients", NEW_PATIENT).status_code == 201


def test_retried_create_returns_first_patient(owner_client, practice):
    body = {**NEW_PATIENT, "id": uuid4()}

    assert owner_client.post("/patients", body).json() == owner_client.post("/patients", body).json()
    assert practice.patients.count() == 1


@pytest.mark.parametrize("changes", [{"fullName": "Someone Else"}, {"dateOfBirth": "2000-01-01"}, {"archived": True}])
def test_patient_cannot_change_more_than_contact_details(patient_client, patient_member, changes):
    path = f"/patients/{patient_member.patient_id}"
    before = patient_client.get(path).json()

    assert patient_client.patch(path, {**changes, "phone": "2075550101"}).status_code == 403
    assert patient_client.get(path).json() == before


def test_contact_details_can_be_cleared(owner_client, practice):
    patient = PatientFactory(practice=practice, email="maya@example.com", phone="2075550101")

    body = owner_client.patch(f"/patients/{patient.id}", {"email": "", "phone": ""}).json()

    assert (body["email"], body["phone"]) == ("", "")
