from datetime import UTC, date, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.db import IntegrityError, connection, transaction

from clinical.models import Plan, Prescription
from core.database import save_changes
from patients.models import AuditEntry
from tests.care.factories import PlanFactory, PrescriptionFactory
from tests.care.support import issue_prescription, list_results
from tests.records.factories import ExamFactory
from tests.records.support import correct_exam
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_queries


def test_patient_reads_the_values_of_the_exam(optometrist_client, patient_client, exam):
    issue_prescription(optometrist_client, exam)

    [prescription] = list_results(patient_client, "/prescriptions")

    assert prescription["od"] == {
        "sphere": -2.25,
        "cylinder": -0.75,
        "axis": 5,
        "add": None,
        "prism": None,
        "prismBase": None,
    }
    assert (prescription["status"], prescription["licenseNumber"]) == ("valid", "OPT-4821")


def test_later_edits_leave_it_unchanged(optometrist_client, optometrist_member, patient_client, patient, exam):
    issue_prescription(optometrist_client, exam)
    expected = list_results(patient_client, "/prescriptions")

    correct_exam(optometrist_client, exam, od={"sphere": -3})
    save_changes(patient, {"full_name": "New Name"})
    optometrist_member.delete()

    assert list_results(patient_client, "/prescriptions") == expected


def test_staff_are_told_when_the_exam_was_corrected(optometrist_client, exam):
    prescription = issue_prescription(optometrist_client, exam).json()

    correct_exam(optometrist_client, exam, od={"sphere": -3})

    assert not prescription["examCorrected"]
    assert optometrist_client.get(f"/prescriptions/{prescription['id']}").json()["examCorrected"]


def test_correction_supersedes_the_original(optometrist_client, patient_client, exam):
    original = issue_prescription(optometrist_client, exam).json()
    correct_exam(optometrist_client, exam, od={"sphere": -3})

    issue_prescription(optometrist_client, exam, examVersion=2, supersedesId=original["id"])

    rows = list_results(patient_client, "/prescriptions")
    assert [(row["status"], row["od"]["sphere"]) for row in rows] == [("valid", -3), ("superseded", -2.25)]


def test_values_that_the_prescriber_did_not_see_are_not_issued(optometrist_client, exam):
    correct_exam(optometrist_client, exam, od={"sphere": -3})

    assert issue_prescription(optometrist_client, exam).json()["code"] == "stale_version"


@pytest.mark.django_db(transaction=True)
def test_one_of_several_concurrent_issues_wins(optometrist_client, exam):
    clients = [ApiClient(token=optometrist_client.token) for _ in range(3)]

    responses = run_concurrently([partial(issue_prescription, client, exam) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_repeated_request_has_no_second_effect(optometrist_client, exam):
    prescription_id = uuid4()

    statuses = [issue_prescription(optometrist_client, exam, id=prescription_id).status_code for _ in range(2)]

    assert (statuses, Prescription.objects.count()) == ([201, 201], 1)


def test_everything_that_is_missing_is_named(optometrist_client, practice, patient):
    save_changes(practice, {"address": "", "phone": ""})
    exam = ExamFactory(patient=patient, exam_date=date(2001, 1, 1), values__od_sphere=None, values__os_sphere=None)

    obstacles = optometrist_client.get(f"/exams/{exam.id}/prescription-preview").json()["obstacles"]

    assert [obstacle["code"] for obstacle in obstacles] == [
        "exam_too_old",
        "no_refraction",
        "no_license_number",
        "no_practice_address",
        "no_practice_phone",
    ]
    assert issue_prescription(optometrist_client, exam).json()["code"] == "cannot_issue"


@pytest.mark.parametrize("day_count", [-1, 0, 1828])
def test_expiry_date_out_of_range_is_refused(optometrist_client, exam, day_count):
    response = issue_prescription(optometrist_client, exam, expiresOn=exam.exam_date + timedelta(days=day_count))

    assert list(response.json()["fields"]) == ["expiresOn"]


@pytest.mark.parametrize(("hour", "expected_status"), [(3, "valid"), (4, "expired")])
def test_it_expires_after_its_last_day_in_the_practice_zone(patient_member, time_machine, hour, expected_status):
    time_machine.move_to(datetime(2026, 5, 7, hour, tzinfo=UTC))
    PrescriptionFactory(patient=patient_member.patient, expires_on=date(2026, 5, 6))

    assert list_results(ApiClient(patient_member.account), "/prescriptions")[0]["status"] == expected_status


@pytest.mark.parametrize("path", ["/prescriptions/{prescription.id}", "/exams/{prescription.exam_id}"])
def test_marking_it_or_its_exam_in_error_hides_it_from_the_patient(owner_client, patient_client, patient, path):
    prescription = PrescriptionFactory(patient=patient)

    owner_client.post(f"{path.format(prescription=prescription)}/entered-in-error")

    assert list_results(patient_client, "/prescriptions") == []
    assert patient_client.get(f"/prescriptions/{prescription.id}/pdf").status_code == 404
    assert owner_client.get(f"/prescriptions/{prescription.id}").json()["status"] == "entered_in_error"


@pytest.mark.parametrize("changes", [{"od_sphere": -3}, {"expires_on": date(2030, 1, 1)}, {"patient_name": "Other"}])
def test_database_refuses_an_update(db, changes):
    with pytest.raises(IntegrityError, match="immutable"):
        save_changes(PrescriptionFactory(), changes)


def test_database_refuses_to_clear_the_error_mark(db):
    prescription = PrescriptionFactory(entered_in_error_at=datetime(2024, 6, 1, tzinfo=UTC))

    with pytest.raises(IntegrityError, match="immutable"):
        save_changes(prescription, {"entered_in_error_at": None})


@pytest.mark.django_db(transaction=True)
def test_database_refuses_a_deletion():
    prescription = PrescriptionFactory()

    with pytest.raises(IntegrityError, match="only with its patient"), transaction.atomic():
        prescription.delete()


def test_deleting_the_patient_removes_prescriptions_and_plans(owner_client, patient):
    original = PrescriptionFactory(patient=patient)
    PrescriptionFactory(patient=patient, exam=original.exam, supersedes=original)
    PlanFactory(patient=patient)

    owner_client.post(f"/patients/{patient.id}/deletion", {"confirmedName": patient.full_name})

    connection.check_constraints()
    assert (Prescription.objects.count(), Plan.objects.count()) == (0, 0)


def test_query_count_does_not_grow_with_prescriptions(owner_client, patient):
    path = f"/prescriptions?patientId={patient.id}"
    owner_client.get(path)
    expected_count = count_queries(owner_client.get, path)
    PrescriptionFactory.create_batch(5, patient=patient)

    assert count_queries(owner_client.get, path) == expected_count


def test_issuing_and_sharing_are_audited(optometrist_client, exam):
    prescription = issue_prescription(optometrist_client, exam).json()
    optometrist_client.get(f"/prescriptions/{prescription['id']}/pdf")

    assert list(AuditEntry.objects.order_by("id").values_list("action", flat=True)) == ["create", "export"]
