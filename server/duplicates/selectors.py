"""Records of one practice with the same normalized name and date of birth are possible duplicates."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import UUIDField
from django.db.models.expressions import RawSQL
from django.utils import timezone

from duplicates.models import MergedRecord
from members.models import Guardianship
from patients.models import Patient
from scheduling.models import ACTIVE_STATUSES

# These two are in SQL, because the ORM takes longer to build their subqueries than PostgreSQL takes to run them.
OLDEST_DUPLICATE_SQL = """
    SELECT id FROM patients_patient other
    WHERE (practice_id, date_of_birth, normalized_name)
            = (patients_patient.practice_id, patients_patient.date_of_birth, patients_patient.normalized_name)
        AND id <> patients_patient.id
        AND NOT EXISTS (
            SELECT FROM duplicates_distinctpatient WHERE patient_id = other.id AND other_id = patients_patient.id
        )
    ORDER BY created_at, id
    LIMIT 1
"""
# In the order of RecordSummary's fields.
RECORD_COUNTS_SQL = """
    SELECT
        count(*),
        count(*) FILTER (WHERE status = ANY(%(active_statuses)s) AND end_at > %(now)s),
        max(start_at) FILTER (WHERE status = 'completed'),
        (SELECT count(*) FROM clinical_exam WHERE patient_id = %(patient_id)s),
        (SELECT count(*) FROM clinical_historyentry WHERE patient_id = %(patient_id)s),
        (SELECT count(*) FROM clinical_plan WHERE patient_id = %(patient_id)s),
        (SELECT count(*) FROM clinical_prescription WHERE patient_id = %(patient_id)s)
    FROM scheduling_appointment WHERE patient_id = %(patient_id)s
"""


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


def select_oldest_duplicate() -> RawSQL:
    """Return an annotation for a patient query: the id of the oldest possible duplicate."""
    return RawSQL(OLDEST_DUPLICATE_SQL, [], output_field=UUIDField())


def get_audited_ids(patient_id: UUID) -> list[UUID]:
    """Return the ids under which the patient's audit entries were written."""
    return [patient_id, *MergedRecord.objects.filter(patient_id=patient_id).values_list("id", flat=True)]


def summarize_record(patient: Patient) -> RecordSummary:
    guardianships = Guardianship.objects.filter(patient=patient).order_by("created_at")
    active_statuses = [status.value for status in ACTIVE_STATUSES]
    parameters: dict[str, Any] = {"patient_id": patient.id, "active_statuses": active_statuses, "now": timezone.now()}
    with connection.cursor() as cursor:
        cursor.execute(RECORD_COUNTS_SQL, parameters)
        counts = cursor.fetchone()
    account_email = patient.member.account.email if hasattr(patient, "member") else None
    guardian_emails = list(guardianships.values_list("member__account__email", flat=True))
    return RecordSummary(patient, account_email, guardian_emails, *counts)
