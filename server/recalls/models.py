from django.db import models
from django.db.models import Q
from django.utils import timezone

from clinical.models import Exam, Plan
from core.models import UuidModel
from patients.models import Patient
from practices.models import Optometrist, Practice


class RecallStatus(models.TextChoices):
    OPEN = "open"
    SEEN = "seen"
    DISMISSED = "dismissed"


IS_OPEN = Q(is_current=True, status=RecallStatus.OPEN, due_date__isnull=False)


class Recall(UuidModel):
    """A date by which a patient should return: the follow-up of `plan` or, without a plan, the next exam."""

    practice = models.ForeignKey(Practice, on_delete=models.PROTECT, related_name="recalls", db_index=False)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="recalls")
    plan = models.OneToOneField(Plan, null=True, on_delete=models.CASCADE, related_name="recall")
    # The exam with which the date was saved.
    exam = models.ForeignKey(Exam, null=True, on_delete=models.CASCADE, related_name="recalls")
    optometrist = models.ForeignKey(Optometrist, null=True, on_delete=models.SET_NULL, related_name="+")
    # Null records the decision not to recall the patient.
    due_date = models.DateField(null=True)
    # From this date on, the notice is sent and a visit or an exam satisfies the recall.
    window_start_date = models.DateField(null=True)
    status = models.CharField(max_length=20, choices=RecallStatus, default=RecallStatus.OPEN)
    # A replaced next-exam date is kept, and applies again if the exam that replaced it was entered in error.
    is_current = models.BooleanField(default=True)
    notice_queued_at = models.DateTimeField(null=True)
    # The first successful delivery. It stays null for a patient who has no account or email address.
    notified_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    # Triggers copy these from the patient's record while the recall is open, so that a count reads no other table.
    # A transaction that adds a recall, or changes a visit or an exam, must hold the patient's lock.
    last_attended_at = models.DateTimeField(null=True, editable=False)
    last_exam_date = models.DateField(null=True, editable=False)
    # The end of the last booked or checked-in visit.
    booked_until = models.DateTimeField(null=True, editable=False)
    is_patient_archived = models.BooleanField(db_default=False, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["patient"], condition=Q(is_current=True, plan__isnull=True), name="recall_one_next_exam"
            ),
            models.CheckConstraint(condition=Q(status__in=RecallStatus.values), name="recall_known_status"),
        ]
        indexes = [
            models.Index(fields=["practice", "due_date", "id"], condition=IS_OPEN, name="recall_open"),
            models.Index(
                fields=["practice", "window_start_date"],
                condition=IS_OPEN & Q(notice_queued_at__isnull=True),
                name="recall_notice_due",
            ),
        ]
