from dataclasses import dataclass

from django.db.models import Count, Exists, OuterRef, Q, QuerySet, Subquery

from members.access import get_care_patient_ids
from members.models import Member
from messaging.broadcasts import get_contactable_patients
from messaging.models import Message, MessageKind, MessageRead
from patients.models import Patient

# The badge shows "99+" for more.
MAX_UNREAD_COUNT = 100


@dataclass(frozen=True)
class Audience:
    recipient_count: int
    account_count: int


def get_inbox(reader: Member, patient: Patient) -> QuerySet[Message]:
    """Return the patient's messages that `reader` may read, each with its `read_at`."""
    return _get_received_messages(reader, patient).annotate(
        read_at=Subquery(_get_read_marks(patient).values("read_at"))
    )


def count_unread_messages(reader: Member, patient: Patient) -> int:
    unread_messages = _get_received_messages(reader, patient).filter(~Exists(_get_read_marks(patient)))
    return unread_messages.values("id")[:MAX_UNREAD_COUNT].count()


def get_sent_messages(member: Member) -> QuerySet[Message]:
    return Message.objects.filter(practice_id=member.practice_id, kind=MessageKind.MESSAGE).select_related("patient")


def get_audience(member: Member) -> Audience:
    patients = get_contactable_patients(member.practice_id)
    return Audience(**patients.aggregate(recipient_count=Count("id"), account_count=Count("member")))


def _get_received_messages(reader: Member, patient: Patient) -> QuerySet[Message]:
    condition = Q(patient=patient)
    if patient.id not in get_care_patient_ids(reader):
        # What staff write to one patient may be clinical; automatic notices never are.
        condition &= ~Q(kind=MessageKind.MESSAGE)
    if not patient.archived:
        condition |= Q(patient__isnull=True, practice_id=patient.practice_id, sent_at__gte=patient.created_at)
    return Message.objects.filter(condition)


def _get_read_marks(patient: Patient) -> QuerySet[MessageRead]:
    return MessageRead.objects.filter(message=OuterRef("id"), patient=patient)
