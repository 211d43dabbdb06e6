import pytest
from django.apps import apps
from django.core import serializers
from django.db import models

from accounts.codes import send_code
from members.models import Member
from patients.models import AuditEntry, Patient
from reports.models import CountedPatient, PatientChange
from reports.patient_counts import update_changed_practices
from tests.care.factories import PlanFactory, PrescriptionFactory
from tests.records.factories import ExamFactory, HistoryEntryFactory
from tests.records.support import delete_patient
from tests.scheduling.factories import create_hours, get_future_hour
from tests.support.client import ApiClient
from tests.support.factories import InviteFactory, OptometristFactory, PatientMemberFactory, ServiceFactory


def get_relations_to(model):
    return [field for field in model._meta.get_fields(include_hidden=True) if field.auto_created and not field.concrete]


def find_cascaded_models(model, found_models):
    found_models.add(model)
    for relation in get_relations_to(model):
        if relation.on_delete is models.CASCADE and relation.related_model not in found_models:
            find_cascaded_models(relation.related_model, found_models)
    return found_models


def find_models_mentioning(texts):
    dumps = {model: serializers.serialize("json", model.objects.all()) for model in apps.get_models()}
    return {model for model, dump in dumps.items() if any(str(text) in dump for text in texts)}


@pytest.fixture
def booking(practice):
    service = ServiceFactory(practice=practice)
    optometrist = OptometristFactory(practice=practice, service_ids=[service.id])
    create_hours(optometrist, "00:00-24:00")
    return {"serviceId": service.id, "optometristId": optometrist.id, "startAt": get_future_hour()}


def test_every_model_that_refers_to_a_patients_rows_is_deleted_with_them():
    cascaded_models = find_cascaded_models(Patient, set())

    # Staff are members too, so other models may keep a nullable reference to a member.
    remaining_relations = [
        relation
        for model in cascaded_models
        for relation in get_relations_to(model)
        if relation.on_delete is models.PROTECT
        or (model is not Member and relation.related_model not in cascaded_models)
    ]

    assert remaining_relations == []


def test_only_audit_entries_and_counts_hold_a_patient_id_without_a_foreign_key():
    unlinked_models = {
        model
        for model in apps.get_models()
        for field in model._meta.concrete_fields
        if "patient_id" in field.name and not field.is_relation
    }

    assert unlinked_models == {AuditEntry, CountedPatient, PatientChange}


def test_deletion_leaves_nothing_but_audit_entries(owner_client, practice, booking):
    member = PatientMemberFactory(
        practice=practice, patient__full_name="Wendeline Quartermaine", patient__email="wendeline@example.com"
    )
    patient, patient_client = member.patient, ApiClient(member.account)
    appointment_id = patient_client.post("/appointments", booking).json()["id"]
    exam = ExamFactory(patient=patient, appointment_id=appointment_id)
    entry = HistoryEntryFactory(patient=patient)
    plan = PlanFactory(patient=patient)
    PrescriptionFactory(patient=patient, exam=exam)
    InviteFactory(practice=practice, patient=patient)
    owner_client.post("/messages", {"recipientPatientId": patient.id, "subject": "Wendeline’s lenses", "body": "Ready"})
    send_code(email=member.account.email)
    update_changed_practices()

    delete_patient(owner_client, patient)
    update_changed_practices()

    identifiers = [patient.id, member.id, member.account_id, appointment_id, exam.id, entry.id, plan.id]
    assert find_models_mentioning([*identifiers, "endeline", member.account.email]) == {AuditEntry}
    assert patient_client.get("/me").status_code == 401


def test_deletion_frees_the_patients_slot(owner_client, patient_client, patient, practice, booking):
    other_client = ApiClient(PatientMemberFactory(practice=practice).account)
    patient_client.post("/appointments", booking)
    assert other_client.post("/appointments", booking).status_code == 409

    delete_patient(owner_client, patient)

    assert other_client.post("/appointments", booking).status_code == 201


def test_audit_log_is_readable_after_deletion(owner_client, patient):
    delete_patient(owner_client, patient)

    entries = owner_client.get(f"/patients/{patient.id}/audit").json()["results"]

    assert [entry["description"] for entry in entries] == ["Deleted the record"]


@pytest.mark.parametrize(
    ("confirmed_name", "is_deleted"),
    [("Simon O’Grady", True), (" simon  o'grady", True), ("Simon", False), ("O'Grady Simon", False), ("?", False)],
)
def test_typed_name_must_match(owner_client, practice, confirmed_name, is_deleted):
    patient = PatientMemberFactory(practice=practice, patient__full_name="Simon O'Grady").patient

    response = delete_patient(owner_client, patient, confirmed_name)

    assert response.status_code == (204 if is_deleted else 400)
    assert Patient.objects.filter(id=patient.id).exists() != is_deleted


def test_name_with_the_same_transliteration_does_not_confirm_deletion(owner_client, practice):
    patient = PatientMemberFactory(practice=practice, patient__full_name="王芳").patient

    assert delete_patient(owner_client, patient, "王方").status_code == 400
    assert delete_patient(owner_client, patient, "王芳").status_code == 204
