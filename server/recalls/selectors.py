from datetime import date, timedelta
from enum import StrEnum
from uuid import UUID

from django.db.models import DateTimeField, Exists, Func, OuterRef, QuerySet, Value
from django.utils import timezone

from clinical.models import Exam
from practices.models import Practice
from recalls.models import IS_OPEN, Recall, RecallStatus
from scheduling.models import ACTIVE_STATUSES, MAX_APPOINTMENT_DURATION, Appointment, AppointmentStatus

# A recall is due, for the list and the patient's card, from this long before its date.
LEAD_TIME = timedelta(days=30)
ATTENDED_STATUSES = [AppointmentStatus.CHECKED_IN, AppointmentStatus.COMPLETED]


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
        ~_build_upcoming_visit_condition(),
        ~build_visit_condition(practice, ATTENDED_STATUSES),
        ~_build_exam_condition(),
        patient__archived=False,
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
    is_booked, has_visit, has_exam = Recall.objects.values_list(
        _build_upcoming_visit_condition(),
        build_visit_condition(practice, ATTENDED_STATUSES),
        _build_exam_condition(),
    ).get(id=recall.id)
    if has_visit or has_exam:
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


def build_visit_condition(practice: Practice, statuses: list[AppointmentStatus]) -> Exists:
    """Return the condition that the patient has a visit with one of `statuses` in the recall's window."""
    # The date is converted, not each visit's start, so that the index bounds the scan.
    window_start_at = Func(
        OuterRef("window_start_date"),
        Value(practice.time_zone),
        template="(%(expressions)s)",
        arg_joiner="::timestamp AT TIME ZONE ",
        output_field=DateTimeField(),
    )
    return Exists(
        Appointment.objects.filter(
            patient_id=OuterRef("patient_id"), status__in=statuses, start_at__gte=window_start_at
        )
    )


def _build_exam_condition() -> Exists:
    return Exists(
        Exam.objects.filter(
            patient_id=OuterRef("patient_id"),
            exam_date__gte=OuterRef("window_start_date"),
            entered_in_error_at__isnull=True,
        )
    )


def _build_upcoming_visit_condition() -> Exists:
    now = timezone.now()
    return Exists(
        Appointment.objects.filter(
            patient_id=OuterRef("patient_id"),
            status__in=ACTIVE_STATUSES,
            start_at__gt=now - MAX_APPOINTMENT_DURATION,
            end_at__gt=now,
        )
    )
