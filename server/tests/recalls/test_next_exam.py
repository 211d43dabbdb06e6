from uuid import uuid4

import pytest

from clinical.models import Exam
from patients.models import AuditEntry
from recalls.models import Recall
from tests.recalls.support import create_recall, create_visit, get_date, get_instant
from tests.support.factories import PatientFactory


@pytest.fixture
def save_exam(optometrist_client, patient):
    return lambda **fields: optometrist_client.post("/exams", {"patientId": patient.id, "iopOd": 15, **fields})


@pytest.fixture
def get_next_exam(optometrist_client, patient):
    return lambda: optometrist_client.get(f"/patients/{patient.id}/next-exam").json()


@pytest.fixture
def set_next_exam(owner_client, patient):
    return lambda **body: owner_client.put(f"/patients/{patient.id}/next-exam", body)


def test_an_exam_replaces_the_next_exam_date(save_exam, get_next_exam, patient):
    create_recall(patient, -5)

    save_exam(nextExamDate="2029-03-17")

    assert get_next_exam() == {"dueDate": "2029-03-17", "state": "scheduled", "needsDate": False}


def test_an_exam_can_end_recall(save_exam, get_next_exam, patient):
    create_recall(patient, 200)

    save_exam(nextExamDate=None)

    assert get_next_exam() == {"dueDate": None, "state": "none", "needsDate": False}


def test_an_exam_without_the_field_keeps_the_date(save_exam, get_next_exam, patient):
    create_recall(patient, 200)

    save_exam()

    assert get_next_exam()["dueDate"] == str(get_date(200))


def test_a_repeated_exam_request_does_not_undo_a_later_change(save_exam, set_next_exam, get_next_exam):
    body = {"id": uuid4(), "nextExamDate": "2028-03-17"}
    save_exam(**body)
    set_next_exam(dueDate="2027-09-17")

    save_exam(**body)

    assert get_next_exam()["dueDate"] == "2027-09-17"


def test_an_exam_that_precedes_the_latest_keeps_the_date(save_exam, get_next_exam):
    save_exam(nextExamDate="2028-03-17")

    save_exam(examDate="2025-01-10", nextExamDate="2026-01-10")

    assert get_next_exam()["dueDate"] == "2028-03-17"


def test_an_old_exam_can_make_the_patient_overdue(save_exam, get_next_exam):
    save_exam(examDate="2025-01-10", nextExamDate="2026-01-10")

    assert get_next_exam()["state"] == "overdue"


def test_a_date_that_does_not_follow_the_exam_saves_nothing(save_exam):
    response = save_exam(nextExamDate=get_date(0))

    assert response.json()["fields"] == {"nextExamDate": "Choose a date after the exam."}
    assert not Exam.objects.exists()


@pytest.mark.parametrize("next_exam_date", ["2029-03-17", None])
def test_an_exam_entered_in_error_restores_the_previous_date(
    save_exam, get_next_exam, optometrist_client, patient, next_exam_date
):
    create_recall(patient, 10, created_at=get_instant(-355))
    exam_id = save_exam(nextExamDate=next_exam_date).json()["id"]

    optometrist_client.post(f"/exams/{exam_id}/entered-in-error")

    assert get_next_exam() == {"dueDate": str(get_date(10)), "state": "due", "needsDate": True}


def test_an_exam_entered_in_error_keeps_a_later_change(save_exam, set_next_exam, get_next_exam, optometrist_client):
    exam_id = save_exam(nextExamDate="2028-03-17").json()["id"]
    set_next_exam(dueDate="2027-09-17")

    optometrist_client.post(f"/exams/{exam_id}/entered-in-error")

    assert get_next_exam()["dueDate"] == "2027-09-17"


def test_the_recall_belongs_to_the_optometrist_of_the_visit(set_next_exam, patient):
    visit = create_visit(patient, 0, "completed")

    set_next_exam(dueDate="2028-03-17", appointmentId=visit.id)

    assert Recall.objects.get().optometrist == visit.optometrist


def test_the_visit_of_another_patient_is_not_found(set_next_exam, practice):
    visit = create_visit(PatientFactory(practice=practice), 0)

    assert set_next_exam(dueDate="2028-03-17", appointmentId=visit.id).status_code == 404


def test_a_new_date_must_follow_today(set_next_exam):
    assert set_next_exam(dueDate=get_date(0)).json()["fields"] == {"dueDate": "Choose a date after today."}


def test_saving_the_same_date_keeps_the_recall(set_next_exam, patient):
    recall = create_recall(patient, 10)

    set_next_exam(dueDate=get_date(10))

    assert Recall.objects.get() == recall


def test_a_change_is_audited(set_next_exam):
    set_next_exam(dueDate=None)

    assert list(AuditEntry.objects.values_list("action", "subject")) == [("update", "recall")]


@pytest.mark.parametrize(("day_offset", "expected"), [(30, True), (31, False)])
def test_a_visit_needs_a_new_date_unless_one_is_far_ahead(get_next_exam, patient, day_offset, expected):
    create_recall(patient, day_offset, created_at=get_instant(-300))

    assert get_next_exam()["needsDate"] is expected


@pytest.mark.parametrize(("day_offset", "status", "expected"), [(3, "booked", "booked"), (-3, "completed", "seen")])
def test_the_state_reflects_visits(get_next_exam, patient, day_offset, status, expected):
    create_recall(patient)
    create_visit(patient, day_offset, status)

    assert get_next_exam()["state"] == expected
