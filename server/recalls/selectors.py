from datetime import date, timedelta
from enum import StrEnum
from uuid import UUID

from django.db.models import BooleanField, QuerySet
from django.db.models.expressions import RawSQL
from django.utils import timezone

from practices.models import Practice
from recalls.models import IS_OPEN, Recall, RecallStatus

# A recall is due, for the list and the patient's card, from this long before its date.
LEAD_TIME = timedelta(days=30)
IS_BOOKED_SQL = "(booked_until > %s) IS TRUE"
IS_SEEN_SQL = "(greatest((last_attended_at AT TIME ZONE %s)::date, last_exam_date) >= window_start_date) IS TRUE"


class RecallState(StrEnum):
    NONE = "none"
    SCHEDULED = "scheduled"
    DUE = "due"
    OVERDUE = "overdue"
    BOOKED = "booked"
    SEEN = "seen"
    DISMISSED = "dismissed"


def get_open_recalls(practice: Practice) -> QuerySet[Recall]:
    return Recall.objects.filter(IS_OPEN, practice=practice)


def get_outstanding_recalls(practice: Practice) -> QuerySet[Recall]:
    """Return the open recalls, of any date, whose patient is not archived, booked or already seen."""
    return get_open_recalls(practice).filter(
        ~_build_booked_condition(), ~_build_seen_condition(practice), is_patient_archived=False
    )


def get_due_recalls(practice: Practice) -> QuerySet[Recall]:
    """Return the outstanding recalls that are overdue or within LEAD_TIME."""
    return get_outstanding_recalls(practice).filter(due_date__lte=practice.get_local_date() + LEAD_TIME)


def find_earliest_due_date(practice: Practice, patient_id: UUID) -> date | None:
    recalls = get_due_recalls(practice).filter(patient_id=patient_id)
    return recalls.order_by("due_date").values_list("due_date", flat=True).first()


def get_next_exam_recalls(patient_id: UUID) -> QuerySet[Recall]:
    """Return the current next-exam recall and those that it replaced. The caller checks access."""
    return Recall.objects.filter(patient_id=patient_id, plan__isnull=True)


def find_next_exam_recall(patient_id: UUID) -> Recall | None:
    return get_next_exam_recalls(patient_id).filter(is_current=True).first()


def get_recall_state(practice: Practice, recall: Recall | None) -> RecallState:
    if recall is None or recall.due_date is None:
        return RecallState.NONE
    if recall.status != RecallStatus.OPEN:
        return RecallState(recall.status)
    today = practice.get_local_date()
    if recall.due_date > today + LEAD_TIME:
        return RecallState.SCHEDULED
    is_booked, is_seen = Recall.objects.values_list(_build_booked_condition(), _build_seen_condition(practice)).get(
        id=recall.id
    )
    if is_seen:
        return RecallState.SEEN
    if is_booked:
        return RecallState.BOOKED
    return RecallState.OVERDUE if recall.due_date < today else RecallState.DUE


def needs_next_exam_date(practice: Practice, recall: Recall | None) -> bool:
    """Return whether a visit that ends today would leave the patient without a decision about the next exam."""
    if recall is None:
        return True
    today = practice.get_local_date()
    if recall.created_at.astimezone(practice.zone).date() == today:
        return False
    return recall.status != RecallStatus.OPEN or recall.due_date is None or recall.due_date <= today + LEAD_TIME


def _build_booked_condition() -> RawSQL:
    return RawSQL(IS_BOOKED_SQL, [timezone.now()], output_field=BooleanField())


def _build_seen_condition(practice: Practice) -> RawSQL:
    """Return the condition that the patient has attended a visit, or had an exam, in the recall's window."""
    return RawSQL(IS_SEEN_SQL, [practice.time_zone], output_field=BooleanField())
