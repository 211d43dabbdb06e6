from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import F

from core.database import get_or_raise_not_found
from core.errors import ConflictError
from core.events import get_care_group, get_patient_group, get_practice_group, get_staff_group, publish_change
from members.access import get_accessible_patient
from members.models import Member
from messaging.broadcasts import build_message_push, enqueue_broadcast, get_contactable_patients
from messaging.models import Message, MessageKind, MessageRead
from messaging.notifications import EmailContent, Notification, notify_patients
from messaging.selectors import get_inbox
from patients.models import Patient

MESSAGE_ALERT_LIFETIME = timedelta(days=7)


@transaction.atomic
def send_message(
    *, sender: Member, subject: str, body: str, patient_id: UUID | None = None, message_id: UUID | None = None
) -> Message:
    """Send a message to `patient_id`, or to every patient if it is None."""
    message = Message(
        id=message_id or uuid4(),
        practice=sender.practice,
        sender=sender,
        sender_name=sender.display_name,
        subject=subject,
        body=body,
    )
    if patient_id:
        _send_to_patient(message, get_accessible_patient(sender, patient_id))
    else:
        _send_to_all_patients(message)
    return message


@transaction.atomic
def mark_message_read(*, reader: Member, patient: Patient, message_id: UUID) -> None:
    message = get_or_raise_not_found(get_inbox(reader, patient), id=message_id)
    _, is_first_read = MessageRead.objects.get_or_create(message=message, patient=patient)
    if not is_first_read:
        return
    Message.objects.filter(id=message.id).update(read_count=F("read_count") + 1)
    is_personal = message.patient_id and message.kind == MessageKind.MESSAGE
    publish_change([get_care_group(patient.id) if is_personal else get_patient_group(patient.id)], ["messages"])
    # Thousands of reads of one broadcast would make every staff phone refetch as often.
    if message.patient_id:
        resources = ["appointments"] if message.appointment_id else ["messages"]
        publish_change([get_staff_group(patient.practice_id)], resources)


def _send_to_patient(message: Message, patient: Patient) -> None:
    if patient.archived:
        raise ConflictError("This patient is archived, so they can’t be contacted.", code="patient_archived")
    message.patient = patient
    email = EmailContent(
        subject="You have a new message",
        paragraphs=[
            f"A message for {patient.full_name} is waiting in the Fovea app.",
            "If you don’t use the app yet, ask us for an invite code.",
        ],
    )
    notification = Notification(
        practice=message.practice,
        patient_id=patient.id,
        key=f"message:{message.id}",
        expires_at=message.sent_at + MESSAGE_ALERT_LIFETIME,
        message=message,
        push=build_message_push(message),
        email=email,
        requires_care_access=True,
    )
    notify_patients([notification])
    publish_change([get_staff_group(message.practice_id)], ["messages"])


def _send_to_all_patients(message: Message) -> None:
    message.recipient_count = get_contactable_patients(message.practice_id).count()
    if message.recipient_count == 0:
        raise ConflictError("There are no patients to write to yet.", code="no_recipients")
    message.save(force_insert=True)
    enqueue_broadcast(message)
    publish_change([get_practice_group(message.practice_id)], ["messages"])
