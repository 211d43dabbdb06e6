"""The notice that a patient is due. It does not say whether an exam or a plan is the cause."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.db.models.functions import TruncDate
from django.utils import timezone

from core.models import Priority
from messaging.daytime import DaytimeNotificationHandler, get_night_end
from messaging.notifications import EmailContent, Notification, PushContent, notify_patients
from patients.models import Patient
from practices.models import Practice
from recalls.models import Recall, RecallStatus
from recalls.selectors import get_due_recalls, get_open_recalls
from scheduling.models import Appointment, AppointmentStatus
from scheduling.notices import build_contact_hint

BATCH_SIZE = 500
# Long enough for a backlog to pass the practice's daily email quota.
NOTICE_LIFETIME = timedelta(days=30)
SUBJECT = "Time to book your next visit"


def enqueue_recall_notices() -> None:
    for practice in Practice.objects.all():
        if get_night_end(practice) is None:
            while _enqueue_batch(practice):
                pass


def close_seen_recalls() -> None:
    """Remove from the open recalls' index those that a completed visit satisfied. Reads exclude them either way."""
    for practice in Practice.objects.all():
        completed_visits = Appointment.objects.alias(local_date=TruncDate("start_at", tzinfo=practice.zone)).filter(
            patient=OuterRef("patient"),
            status=AppointmentStatus.COMPLETED,
            local_date__gte=OuterRef("window_start_date"),
        )
        get_open_recalls(practice).filter(Exists(completed_visits)).update(status=RecallStatus.SEEN)


class RecallNoticeHandler(DaytimeNotificationHandler):
    """Drops the notice once the patient is no longer due."""

    def is_current(self) -> bool:
        return get_due_recalls(self.practice).filter(id__in=self.recall_ids).exists() and super().is_current()

    def record_success(self) -> None:
        super().record_success()
        Recall.objects.filter(id__in=self.recall_ids, notified_at__isnull=True).update(notified_at=timezone.now())

    @property
    def recall_ids(self) -> list[str]:
        return str(self.context["recall_ids"]).split()


@transaction.atomic
def _enqueue_batch(practice: Practice) -> bool:
    """Store the notices of up to BATCH_SIZE patients. Return False if none was due."""
    unsent_recalls = get_due_recalls(practice).filter(notice_queued_at__isnull=True)
    started_recalls = unsent_recalls.filter(window_start_date__lte=practice.get_local_date())
    patient_ids = list(started_recalls.values_list("patient_id", flat=True)[:BATCH_SIZE])
    # The patients' locks make overlapping runs and staff edits exclusive, and the next query sees what they wrote.
    patients = Patient.objects.filter(id__in=patient_ids).select_for_update(no_key=True, skip_locked=True).in_bulk()
    recall_ids_by_patient_id: dict[UUID, list[UUID]] = {}
    # One notice covers all of a patient's due recalls.
    for patient_id, recall_id in unsent_recalls.filter(patient_id__in=patients).values_list("patient_id", "id"):
        recall_ids_by_patient_id.setdefault(patient_id, []).append(recall_id)
    notify_patients(
        [
            _build_notice(practice, patients[patient_id], recall_ids)
            for patient_id, recall_ids in recall_ids_by_patient_id.items()
        ]
    )
    queued_ids = [recall_id for recall_ids in recall_ids_by_patient_id.values() for recall_id in recall_ids]
    return Recall.objects.filter(id__in=queued_ids).update(notice_queued_at=timezone.now()) > 0


def _build_notice(practice: Practice, patient: Patient, recall_ids: list[UUID]) -> Notification:
    return Notification(
        practice=practice,
        patient_id=patient.id,
        key=f"recall:{min(recall_ids)}",
        expires_at=timezone.now() + NOTICE_LIFETIME,
        priority=Priority.BULK,
        push=PushContent(
            title=SUBJECT,
            body=f"{practice.name} · Choose a time that suits you.",
            target={"recallId": str(min(recall_ids))},
        ),
        email=EmailContent(
            subject=SUBJECT,
            paragraphs=[
                f"{patient.full_name} is due for a visit at {practice.name}.",
                build_contact_hint(practice, "book a time"),
            ],
            allows_unsubscribe=True,
        ),
        handler="recall",
        context={"recall_ids": " ".join(map(str, recall_ids))},
    )
