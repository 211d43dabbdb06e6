"""Records of one practice with the same normalized name and date of birth are possible duplicates."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Exists, Max, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from duplicates.models import DistinctPatient, MergedRecord
from members.models import Guardianship
from patients.models import Patient
from scheduling.models import ACTIVE_STATUSES, AppointmentStatus


@dataclass(frozen=True)
class RecordSummary:
    patient: Patient
    account_email: str | None
    guardian_emails: list[str]
    visit_count: int
    upcoming_visit_count: int
    last_visit_at: datetime | None
    exam_count: int
    history_count: int
    plan_count: int
    prescription_count: int


def select_oldest_duplicate(*conditions: Q) -> Subquery:
    """Return an annotation for a patient query: the id of the oldest possible duplicate that meets `conditions`."""
    duplicates = Patient.objects.filter(
        *conditions,
        ~Q(id=OuterRef("id")),
        ~Exists(DistinctPatient.objects.filter(patient=OuterRef("id"), other=OuterRef(OuterRef("id")))),
        practice_id=OuterRef("practice_id"),
        date_of_birth=OuterRef("date_of_birth"),
        normalized_name=OuterRef("normalized_name"),
    )
    return Subquery(duplicates.order_by("created_at", "id").values("id")[:1])


def get_later_duplicates(patients: QuerySet[Patient]) -> QuerySet[Patient]:
    """Return those of one practice's `patients` who repeat an older record, with that record's `original_id`."""
    # One pass over an index finds the few repeated keys, so that the subquery is not evaluated for every patient.
    keys = patients.values("date_of_birth", "normalized_name").annotate(count=Count("*")).filter(count__gt=1)
    repeated_keys = list(keys.values_list("date_of_birth", "normalized_name"))
    candidates = patients.filter(
        date_of_birth__in={date_of_birth for date_of_birth, _ in repeated_keys},
        normalized_name__in={name for _, name in repeated_keys},
    )
    is_older = Q(created_at__lt=OuterRef("created_at")) | Q(created_at=OuterRef("created_at"), id__lt=OuterRef("id"))
    return candidates.annotate(original_id=select_oldest_duplicate(is_older)).filter(original_id__isnull=False)


def get_audited_ids(patient_id: UUID) -> list[UUID]:
    """Return the ids under which the patient's audit entries were written."""
    return [patient_id, *MergedRecord.objects.filter(patient_id=patient_id).values_list("id", flat=True)]


def summarize_record(patient: Patient) -> RecordSummary:
    guardianships = Guardianship.objects.filter(patient=patient).order_by("created_at")
    visits = patient.appointments.aggregate(
        visit_count=Count("id"),
        upcoming_visit_count=Count("id", filter=Q(status__in=ACTIVE_STATUSES, end_at__gt=timezone.now())),
        last_visit_at=Max("start_at", filter=Q(status=AppointmentStatus.COMPLETED)),
    )
    return RecordSummary(
        patient=patient,
        account_email=patient.member.account.email if hasattr(patient, "member") else None,
        guardian_emails=list(guardianships.values_list("member__account__email", flat=True)),
        exam_count=patient.exams.count(),
        history_count=patient.history_entries.count(),
        plan_count=patient.plans.count(),
        prescription_count=patient.prescriptions.count(),
        **visits,
    )
