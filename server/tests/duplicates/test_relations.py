from uuid import uuid4

from django.apps import apps
from django.utils import timezone

from core.models import OutboxEntry
from duplicates.models import DistinctPatient, MergedRecord
from duplicates.relations import RELATION_HANDLERS, get_patient_relations
from imports.models import Invitation
from messaging.models import MessageRead, Push
from patients.models import AuditEntry, Patient, SearchWord
from recalls.models import Recall
from reports.models import PatientChange
from tests.care.factories import PlanFactory, PrescriptionFactory
from tests.duplicates.support import merge_records
from tests.messaging.factories import MessageFactory
from tests.records.factories import HistoryEntryFactory
from tests.scheduling.factories import AppointmentFactory
from tests.support.factories import GuardianshipFactory, InviteFactory, PatientFactory, PatientMemberFactory
from waitlist.models import WaitlistEntry

# A merge deletes or adds rows of these models.
CHANGING_MODELS = {PatientChange, Patient, SearchWord, AuditEntry, MergedRecord}


def create_related_rows(patient):
    """Give `patient` a row for every relation."""
    practice, now = patient.practice, timezone.now()
    member = PatientMemberFactory(practice=practice, patient=patient)
    appointment = AppointmentFactory(practice=practice, patient=patient)
    PrescriptionFactory(patient=patient, exam__appointment=appointment)
    PlanFactory(patient=patient)
    HistoryEntryFactory(patient=patient)
    GuardianshipFactory(member__practice=practice, patient=patient)
    Invitation.objects.create(
        practice=practice, patient=patient, invite=InviteFactory(practice=practice, patient=patient)
    )
    MessageRead.objects.create(patient=patient, message=MessageFactory(practice=practice, patient=patient))
    push_data = {"patientId": str(patient.id)}
    Push.objects.create(member=member, patient=patient, data=push_data, expires_at=now)
    OutboxEntry.objects.create(
        patient=patient, deduplication_key=patient.id, payload={"data": push_data}, expires_at=now
    )
    DistinctPatient.store_pair(patient.id, PatientFactory(practice=practice).id)
    Recall.objects.create(practice=practice, patient=patient)
    WaitlistEntry.objects.create(practice=practice, patient=patient, service=appointment.service)
    MergedRecord.objects.create(id=uuid4(), patient=patient)


def count_rows_by_relation(patient):
    return {
        name: relation.related_model.objects.filter(**{relation.field.name: patient}).count()
        for name, relation in get_patient_relations().items()
    }


def count_rows_by_model():
    return {model: model.objects.count() for model in apps.get_models() if model not in CHANGING_MODELS}


def test_every_relation_to_a_patient_has_a_merge_handler():
    assert get_patient_relations().keys() == RELATION_HANDLERS.keys(), "Update duplicates.relations.RELATION_HANDLERS"


def test_merge_loses_no_row_of_any_relation(owner_client, survivor, duplicate):
    create_related_rows(duplicate)
    relation_counts, model_counts = count_rows_by_relation(duplicate), count_rows_by_model()
    assert [name for name, count in relation_counts.items() if count == 0] == [], "Add these to create_related_rows"

    assert merge_records(owner_client, survivor, duplicate).status_code == 204

    relation_counts["duplicates.MergedRecord.patient"] += 1
    assert count_rows_by_relation(survivor) == relation_counts
    assert count_rows_by_model() == model_counts


def test_merge_succeeds_when_both_records_have_every_relation(owner_client, survivor, duplicate):
    create_related_rows(survivor)
    survivor.appointments.update(status="completed")
    create_related_rows(duplicate)

    assert merge_records(owner_client, survivor, duplicate).status_code == 204

    assert (survivor.appointments.count(), survivor.prescriptions.count()) == (2, 2)
    assert {push.data["patientId"] for push in Push.objects.all()} == {str(survivor.id)}
