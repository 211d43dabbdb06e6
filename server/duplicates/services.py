from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet

from core.database import save_changes
from core.errors import ConflictError, NotFoundError
from core.events import get_patient_group, get_staff_group, publish_change
from core.outbox import lock_patient_entries
from duplicates.models import DistinctPatient, MergedRecord
from duplicates.relations import move_related_rows
from members.access import get_accessible_patients
from members.guardianships import publish_guardian_change
from members.memberships import lock_practice
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entries, record_audit_entry
from patients.models import Patient
from scheduling.models import ACTIVE_STATUSES

CHOOSABLE_FIELDS = ["full_name", "email", "phone", "archived"]
MERGED_RESOURCES = [
    "patients",
    "appointments",
    "history",
    "exams",
    "plans",
    "prescriptions",
    "messages",
    "invites",
    "recalls",
    "waitlist",
]


def get_pair(patients: QuerySet[Patient], patient_id: UUID, duplicate_id: UUID) -> tuple[Patient, Patient]:
    patients_by_id = {
        patient.id: patient for patient in patients.filter(id__in=[patient_id, duplicate_id]).order_by("id")
    }
    if len(patients_by_id) != 2:
        raise NotFoundError
    patient, duplicate = patients_by_id[patient_id], patients_by_id[duplicate_id]
    if (patient.normalized_name, patient.date_of_birth) != (duplicate.normalized_name, duplicate.date_of_birth):
        raise ConflictError("These records don’t have the same name and date of birth.", code="not_duplicates")
    return patient, duplicate


@transaction.atomic
def mark_as_distinct(*, actor: Member, patient_id: UUID, duplicate_id: UUID) -> None:
    get_pair(get_accessible_patients(actor).select_for_update(no_key=True), patient_id, duplicate_id)
    DistinctPatient.store_pair(patient_id, duplicate_id)
    record_audit_entries(
        actor=actor, patient_ids=[patient_id, duplicate_id], action=AuditAction.DISMISS, subject=AuditSubject.DUPLICATE
    )
    publish_change([get_staff_group(actor.practice_id)], ["patients"])


@transaction.atomic
def merge_patients(
    *, actor: Member, patient_id: UUID, duplicate_id: UUID, fields_from_duplicate: Collection[str]
) -> None:
    """Move everything of the duplicate to the patient and delete the duplicate. A repeat has no second effect."""
    patients = get_accessible_patients(actor)
    # Waits for a redemption that is linking a login to either record.
    lock_practice(actor.practice)
    if MergedRecord.objects.filter(id=duplicate_id, patient__in=patients.filter(id=patient_id)).exists():
        return
    lock_patient_entries(patients.filter(id__in=[patient_id, duplicate_id]))
    # FOR UPDATE also blocks the commit of any new row that refers to either record.
    survivor, duplicate = get_pair(patients.select_for_update(), patient_id, duplicate_id)
    _check_appointments_are_disjoint(survivor, duplicate)

    changes = {name: getattr(duplicate, name) for name in fields_from_duplicate}
    # The creation time decides which broadcasts the inbox shows.
    save_changes(survivor, {**changes, "created_at": min(survivor.created_at, duplicate.created_at)})
    move_related_rows(duplicate, survivor)
    MergedRecord.objects.create(id=duplicate_id, patient=survivor)
    duplicate.delete()

    record_audit_entry(actor=actor, patient_id=duplicate_id, action=AuditAction.MERGE, subject=AuditSubject.DUPLICATE)
    record_audit_entry(actor=actor, patient_id=patient_id, action=AuditAction.MERGE, subject=AuditSubject.RECORD)
    publish_guardian_change(patient_id)
    groups = [get_staff_group(actor.practice_id), get_patient_group(patient_id), get_patient_group(duplicate_id)]
    publish_change(groups, MERGED_RESOURCES)


def _check_appointments_are_disjoint(survivor: Patient, duplicate: Patient) -> None:
    overlapping_appointments = survivor.appointments.filter(
        status__in=ACTIVE_STATUSES, start_at__lt=OuterRef("end_at"), end_at__gt=OuterRef("start_at")
    )
    conflicts = duplicate.appointments.filter(Exists(overlapping_appointments), status__in=ACTIVE_STATUSES)
    if conflict := conflicts.order_by("start_at").first():
        start = conflict.start_at.astimezone(survivor.practice.zone)
        raise ConflictError(
            f"Both records have a visit at the same time on {start:%B} {start.day}, {start.year}. "
            "Move or cancel one of them, then merge.",
            code="patient_overlap",
        )
