import pytest
from django.db import IntegrityError, connection

from patients.models import AuditEntry
from tests.records.factories import ExamFactory, HistoryEntryFactory


def get_audit_log(client, patient):
    return client.get(f"/patients/{patient.id}/audit").json()["results"]


@pytest.mark.parametrize(
    ("method", "path", "body", "description"),
    [
        ("get", "/patients/{patient}", None, "Viewed the patient’s details"),
        ("get", "/patients/{patient}/record", None, "Viewed the record"),
        ("patch", "/patients/{patient}", {"phone": "2075550101"}, "Changed the patient’s details"),
        ("patch", "/patients/{patient}", {"archived": True}, "Archived the record"),
        ("get", "/history?patientId={patient}", None, "Viewed the history"),
        ("post", "/history", {"kind": "allergy", "text": "Latex"}, "Added a history entry"),
        ("post", "/history/{entry}/entered-in-error", {}, "Marked as entered in error: a history entry"),
        ("get", "/exams?patientId={patient}", None, "Viewed the exams"),
        ("post", "/exams", {"iopOd": 15}, "Added an exam"),
        ("get", "/exams/{exam}", None, "Viewed an exam"),
        ("post", "/exams/{exam}/versions", {"baseVersion": 1, "iopOd": 15}, "Changed an exam"),
        ("post", "/exams/{exam}/entered-in-error", {}, "Marked as entered in error: an exam"),
    ],
)
def test_staff_request_is_logged(owner, owner_client, patient, method, path, body, description):
    path = path.format(
        patient=patient.id, exam=ExamFactory(patient=patient).id, entry=HistoryEntryFactory(patient=patient).id
    )

    getattr(owner_client, method)(path, body and {"patientId": patient.id, **body})

    log = get_audit_log(owner_client, patient)
    assert [(entry["actorName"], entry["description"]) for entry in log] == [(owner.display_name, description)]


def test_patients_own_read_is_not_logged(owner_client, patient_client, patient):
    patient_client.get("/history")

    assert get_audit_log(owner_client, patient) == []


def test_entry_outlives_its_member(owner_client, optometrist_client, optometrist_member, patient):
    optometrist_client.get(f"/patients/{patient.id}/record")

    owner_client.delete(f"/staff/{optometrist_member.id}")

    assert [entry["actorName"] for entry in get_audit_log(owner_client, patient)] == [optometrist_member.display_name]


@pytest.mark.parametrize("change", [lambda rows: rows.update(actor_name="Someone else"), lambda rows: rows.delete()])
def test_database_refuses_to_change_an_entry(owner_client, patient, change):
    owner_client.get(f"/patients/{patient.id}/record")

    with pytest.raises(IntegrityError, match="append-only"):
        change(AuditEntry.objects.all())


def test_database_refuses_to_truncate_the_log(patient):
    with pytest.raises(IntegrityError, match="append-only"), connection.cursor() as cursor:
        cursor.execute("TRUNCATE patients_auditentry")
