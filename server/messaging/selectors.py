from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery

from members.access import get_accessible_patient_ids, get_care_patient_ids
from members.models import Member
from messaging.models import Message, MessageKind, MessageRead
from patients.models import Patient

# The badge shows "99+" for more.
MAX_UNREAD_COUNT = 100


def get_inbox(reader: Member, patient: Patient) -> QuerySet[Message]:
    """Return the patient's messages that `reader` may read, each with its `read_at`."""
    return _get_received_messages(reader, patient).annotate(
        read_at=Subquery(_get_read_marks(patient).values("read_at"))
    )


def count_unread_messages(reader: Member, patient: Patient) -> int:
    unread_messages = _get_received_messages(reader, patient).filter(~Exists(_get_read_marks(patient)))
    return unread_messages.values("id")[:MAX_UNREAD_COUNT].count()


def count_other_unread_messages(reader: Member, patient: Patient) -> int:
    """Count for `reader`'s patients other than `patient`. Broadcasts are left out, since every inbox repeats them."""
    other_ids = set(get_accessible_patient_ids(reader)) - {patient.id}
    read_marks = MessageRead.objects.filter(message=OuterRef("id"), patient=OuterRef("patient"))
    unread_messages = Message.objects.filter(_build_personal_condition(reader, other_ids), ~Exists(read_marks))
    return unread_messages.values("id")[:MAX_UNREAD_COUNT].count() if other_ids else 0


def get_sent_messages(member: Member) -> QuerySet[Message]:
    return Message.objects.filter(practice_id=member.practice_id, kind=MessageKind.MESSAGE).select_related("patient")


def _build_personal_condition(reader: Member, patient_ids: set[UUID]) -> Q:
    care_ids = patient_ids.intersection(get_care_patient_ids(reader))
    # What staff write to one patient may be clinical; automatic notices never are.
    return Q(patient_id__in=care_ids) | (Q(patient_id__in=patient_ids - care_ids) & ~Q(kind=MessageKind.MESSAGE))


def _get_received_messages(reader: Member, patient: Patient) -> QuerySet[Message]:
    condition = _build_personal_condition(reader, {patient.id})
    if not patient.archived:
        condition |= Q(patient__isnull=True, practice_id=patient.practice_id, sent_at__gte=patient.created_at)
    return Message.objects.filter(condition)


def _get_read_marks(patient: Patient) -> QuerySet[MessageRead]:
    return MessageRead.objects.filter(message=OuterRef("id"), patient=patient)
