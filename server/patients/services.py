from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from core.database import copy_instances, get_or_raise_not_found, save_changes
from core.errors import ConflictError, NotAllowedError
from core.events import get_care_group, get_staff_group, publish_change
from patients.audit import Actor, AuditAction, AuditSubject, record_audit_entry
from patients.models import Patient, derive_search_data, get_normalized_name
from practices.models import Practice

CONTACT_FIELDS = {"email", "phone"}


def find_duplicates(*, practice_id: UUID, full_name: str, date_of_birth: date) -> QuerySet[Patient]:
    return Patient.objects.filter(
        practice_id=practice_id, date_of_birth=date_of_birth, normalized_name=get_normalized_name(full_name)
    )


def publish_record_change(patient: Patient, resources: list[str]) -> None:
    """Tell the staff, the patient and guardians with care access. Not for what the patient may not see."""
    publish_change([get_staff_group(patient.practice_id), get_care_group(patient.id)], resources)


@transaction.atomic
def create_patient(*, practice: Practice, values: Mapping[str, Any]) -> Patient:
    patient = practice.patients.create(**values)
    publish_change([get_staff_group(practice.id)], ["patients"])
    return patient


@transaction.atomic
def bulk_create_patients(patients: Sequence[Patient]) -> None:
    """Insert `patients` with their search data, which `QuerySet.bulk_create` alone would leave out."""
    search_words = [search_word for patient in patients for search_word in derive_search_data(patient)]
    copy_instances(patients)
    copy_instances(search_words)


@transaction.atomic
def add_patient(*, actor: Actor, practice: Practice, values: Mapping[str, Any], allow_duplicate: bool) -> Patient:
    duplicates = find_duplicates(
        practice_id=practice.id, full_name=values["full_name"], date_of_birth=values["date_of_birth"]
    )
    if not allow_duplicate and (duplicate := duplicates.order_by("archived").first()):
        record = "an archived record" if duplicate.archived else "a record"
        message = f"{duplicate.full_name} already has {record} with this date of birth."
        raise ConflictError(message, code="duplicate_patient")
    patient = create_patient(practice=practice, values=values)
    record_audit_entry(actor=actor, patient_id=patient.id, action=AuditAction.CREATE, subject=AuditSubject.RECORD)
    return patient


@transaction.atomic
def update_patient(
    *, actor: Actor, patients: QuerySet[Patient], patient_id: UUID, changes: Mapping[str, Any]
) -> Patient:
    """Apply `changes` to the patient with `patient_id` among `patients`, the ones that `actor` may reach."""
    patient = get_or_raise_not_found(patients.select_for_update(no_key=True, of=["self"]), id=patient_id)
    changes = {name: value for name, value in changes.items() if getattr(patient, name) != value}
    if not actor.is_staff and changes.keys() - CONTACT_FIELDS:
        raise NotAllowedError("Ask the practice to change anything other than your email and phone.")
    if not changes:
        return patient
    save_changes(patient, changes)
    if "archived" in changes:
        action = AuditAction.ARCHIVE if patient.archived else AuditAction.RESTORE
        record_audit_entry(actor=actor, patient_id=patient.id, action=action, subject=AuditSubject.RECORD)
    if changes.keys() - {"archived"}:
        record_audit_entry(actor=actor, patient_id=patient.id, action=AuditAction.UPDATE, subject=AuditSubject.DETAILS)
    publish_record_change(patient, ["patients", "appointments"])
    return patient
