"""How a merge treats each foreign key to a patient. A new one needs a line in `RELATION_HANDLERS`."""

from collections.abc import Callable
from typing import Any

from django.db.models import F, ForeignObjectRel, QuerySet

from core.database import save_changes
from core.events import publish_access_change
from duplicates.models import DistinctPatient
from imports.models import Invitation, InvitationStatus
from members.models import Guardianship, Member
from messaging.models import Message, MessageRead
from patients.models import Patient
from recalls.models import Recall

# Takes the duplicate's rows and the surviving record. The rows that it leaves are deleted with the duplicate.
RelationHandler = Callable[[QuerySet[Any], Patient], None]


def move_rows(rows: QuerySet[Any], survivor: Patient) -> None:
    rows.update(patient=survivor)


def leave_derived_rows(rows: QuerySet[Any], survivor: Patient) -> None:
    """For rows that hold nothing of their own: the survivor has, or gets, its equivalent."""


def move_pushes(rows: QuerySet[Any], survivor: Patient) -> None:
    for push in rows:
        save_changes(push, {"patient": survivor, "data": {**push.data, "patientId": str(survivor.id)}})


def move_outbox_entries(rows: QuerySet[Any], survivor: Patient) -> None:
    for entry in rows.filter(payload__data__has_key="patientId").select_for_update():
        entry.payload["data"]["patientId"] = str(survivor.id)
        entry.save(update_fields=["payload"])
    move_rows(rows, survivor)


def move_read_marks(rows: QuerySet[MessageRead], survivor: Patient) -> None:
    """A broadcast that both records have read keeps one mark, and counts one reader."""
    repeated_marks = rows.filter(message__reads__patient=survivor)
    Message.objects.filter(id__in=repeated_marks.values("message_id")).update(
        read_count=F("read_count") - 1, recipient_count=F("recipient_count") - 1
    )
    repeated_marks.delete()
    move_rows(rows, survivor)


def move_login(rows: QuerySet[Member], survivor: Patient) -> None:
    """A record has one login of its own, so a second one continues as a guardian with access to care."""
    member = rows.first()
    if member is None:
        return
    if Member.objects.filter(patient=survivor).exists():
        phone = rows.values_list("patient__phone", flat=True).get()
        save_changes(member, {"patient": None, "guardian_name": survivor.full_name, "guardian_phone": phone})
        approved_on = survivor.practice.get_local_date()
        member.guardianships.update_or_create(
            patient=survivor, defaults={"can_read_care": True, "approved_on": approved_on}
        )
    else:
        save_changes(member, {"patient": survivor})
        member.guardianships.filter(patient=survivor).delete()
    publish_access_change(member.account_id)


def move_guardianships(rows: QuerySet[Guardianship], survivor: Patient) -> None:
    """A guardian of both records keeps the wider access. Nobody becomes the guardian of their own record."""
    for link in rows.select_related("member"):
        publish_access_change(link.member.account_id)
        if existing_link := survivor.guardianships.filter(member=link.member).first():
            existing_link.can_read_care |= link.can_read_care
            existing_link.approved_on = max(filter(None, [existing_link.approved_on, link.approved_on]), default=None)
            existing_link.save()
        elif link.member.patient_id != survivor.id:
            save_changes(link, {"patient": survivor})


def move_invitation(rows: QuerySet[Invitation], survivor: Patient) -> None:
    """One row is enough to prevent a second bulk invite. A code that only the other row tracked is revoked."""
    invitation = rows.first()
    if invitation is None:
        return
    if existing_invitation := Invitation.objects.filter(patient=survivor).first():
        if existing_invitation.status == InvitationStatus.SENT or invitation.status != InvitationStatus.SENT:
            _revoke_code(invitation)
            return
        _revoke_code(existing_invitation)
        existing_invitation.delete()
    move_rows(rows, survivor)


def _revoke_code(invitation: Invitation) -> None:
    if invitation.invite and invitation.invite.used_at is None:
        save_changes(invitation.invite, {"revoked": True})


def move_recalls(rows: QuerySet[Recall], survivor: Patient) -> None:
    """A patient has one current next-exam date, so the earlier of two decisions counts as replaced."""
    next_exam_recalls = (rows | survivor.recalls.all()).filter(is_current=True, plan__isnull=True)
    for recall in next_exam_recalls.order_by("-created_at")[1:]:
        save_changes(recall, {"is_current": False})
    move_rows(rows, survivor)


def move_distinctions(rows: QuerySet[DistinctPatient], survivor: Patient) -> None:
    for other_id in rows.exclude(other=survivor).values_list("other_id", flat=True):
        DistinctPatient.store_pair(survivor.id, other_id)


RELATION_HANDLERS: dict[str, RelationHandler] = {
    "clinical.Exam.patient": move_rows,
    "clinical.HistoryEntry.patient": move_rows,
    "clinical.Plan.patient": move_rows,
    # A prescription keeps the name that it was issued under.
    "clinical.Prescription.patient": move_rows,
    "core.OutboxEntry.patient": move_outbox_entries,
    "duplicates.DistinctPatient.other": leave_derived_rows,
    "duplicates.DistinctPatient.patient": move_distinctions,
    "duplicates.MergedRecord.patient": move_rows,
    "imports.Invitation.patient": move_invitation,
    "members.Guardianship.patient": move_guardianships,
    "members.Invite.patient": move_rows,
    "members.Member.patient": move_login,
    "messaging.Message.patient": move_rows,
    "messaging.MessageRead.patient": move_read_marks,
    "messaging.Push.patient": move_pushes,
    "patients.SearchWord.patient": leave_derived_rows,
    "recalls.Recall.patient": move_recalls,
    "scheduling.Appointment.patient": move_rows,
    "waitlist.WaitlistEntry.patient": move_rows,
}


def get_patient_relations() -> dict[str, ForeignObjectRel]:
    relations = [
        field for field in Patient._meta.get_fields(include_hidden=True) if isinstance(field, ForeignObjectRel)
    ]
    return {str(relation.field): relation for relation in relations}


def move_related_rows(duplicate: Patient, survivor: Patient) -> None:
    """Raise KeyError for a relation without a handler, rather than let the duplicate's deletion cascade to it."""
    for name, relation in get_patient_relations().items():
        rows = relation.field.model._base_manager.filter(**{relation.field.name: duplicate})
        RELATION_HANDLERS[name](rows, survivor)
