import pytest
import time_machine

from clinical.models import HistoryKind
from tests.records.factories import HistoryEntryFactory
from tests.support.client import ApiClient


@pytest.mark.parametrize("kind", HistoryKind.values)
def test_patient_reads_entry_without_staff_details(owner_client, patient_client, patient, kind):
    body = {"patientId": str(patient.id), "kind": kind, "text": "Glaucoma", "recordedAt": "2020-02-03"}
    entry_id = owner_client.post("/history", body).json()["id"]

    assert patient_client.get("/history").json()["results"] == [{**body, "id": entry_id}]


@time_machine.travel("2027-03-02T03:00:00Z")
def test_date_defaults_to_today_in_practice_time_zone(owner, patient):
    response = ApiClient(owner.account).post("/history", {"patientId": patient.id, "kind": "allergy", "text": "Latex"})

    assert response.json()["recordedAt"] == "2027-03-01"


def test_future_date_is_refused(owner_client, patient):
    body = {"patientId": patient.id, "kind": "surgery", "text": "LASIK", "recordedAt": "2099-01-01"}

    assert list(owner_client.post("/history", body).json()["fields"]) == ["recordedAt"]


def test_entry_in_error_stays_only_in_staff_history(owner, owner_client, patient_client, patient):
    entry = HistoryEntryFactory(patient=patient)

    owner_client.post(f"/history/{entry.id}/entered-in-error")

    [staff_entry] = owner_client.get("/history", {"patientId": patient.id}).json()["results"]
    assert staff_entry["enteredInErrorBy"] == owner.display_name
    assert patient_client.get("/history").json()["results"] == []
    assert owner_client.get(f"/patients/{patient.id}/record").json()["highlights"] == []


def test_record_holds_every_allergy_beyond_first_history_page(owner_client, patient):
    HistoryEntryFactory(patient=patient, text="Latex", recorded_at="2001-01-01")
    HistoryEntryFactory.create_batch(31, patient=patient, kind=HistoryKind.MEDICATION)

    highlights = owner_client.get(f"/patients/{patient.id}/record").json()["highlights"]

    assert [entry["text"] for entry in highlights] == ["Latex"]
