"""A broadcast's pushes and emails are created by a worker, one batch of patients per outbox entry."""

from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet

from core.delivery import ChannelSender
from core.models import OutboxEntry, Priority
from core.outbox import enqueue_entries
from messaging.models import Message
from messaging.notifications import EmailContent, Notification, PushContent, notify_patients
from patients.models import Patient

BROADCAST_CHANNEL = "broadcast"
BATCH_SIZE = 500
# Long enough for 60,000 emails to pass the default quota.
BROADCAST_LIFETIME = timedelta(days=30)


def get_contactable_patients(practice_id: UUID) -> QuerySet[Patient]:
    return Patient.objects.filter(practice_id=practice_id, archived=False)


def build_message_push(message: Message) -> PushContent:
    """The push leaves out the subject, which may be clinical."""
    return PushContent(
        title=message.practice.name,
        body="You have a new message.",
        target={"messageId": str(message.id)},
        names_dependant=message.patient_id is not None,
    )


def enqueue_broadcast(message: Message, *, after_patient_id: UUID | None = None) -> None:
    after_id = str(after_patient_id or UUID(int=0))
    entry = OutboxEntry(
        channel=BROADCAST_CHANNEL,
        payload={"message_id": str(message.id), "after_patient_id": after_id},
        deduplication_key=f"{message.id}:{after_id}",
        expires_at=message.sent_at + BROADCAST_LIFETIME,
    )
    enqueue_entries([entry])


class BroadcastSender(ChannelSender):
    def send(self, entry: OutboxEntry) -> None:
        message = Message.objects.select_related("practice").get(id=entry.payload["message_id"])
        patients = get_contactable_patients(message.practice_id).filter(
            created_at__lte=message.sent_at, id__gt=entry.payload["after_patient_id"]
        )
        patient_ids = list(patients.order_by("id").values_list("id", flat=True)[:BATCH_SIZE])
        notify_patients([_build_notification(message, patient_id) for patient_id in patient_ids])
        if len(patient_ids) == BATCH_SIZE:
            enqueue_broadcast(message, after_patient_id=patient_ids[-1])


def _build_notification(message: Message, patient_id: UUID) -> Notification:
    return Notification(
        practice=message.practice,
        patient_id=patient_id,
        # The same for all patients, so that a family's shared address gets one copy.
        key=f"message:{message.id}",
        expires_at=message.sent_at + BROADCAST_LIFETIME,
        priority=Priority.BULK,
        push=build_message_push(message),
        email=EmailContent(subject=message.subject, paragraphs=[message.body], allows_unsubscribe=True),
    )
