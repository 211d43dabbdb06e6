from datetime import date
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet

from clinical.entries import (
    filter_visible_entries,
    get_author_values,
    get_entry_date,
    lock_entry,
    mark_entered_in_error,
)
from clinical.models import HistoryEntry, HistoryKind
from members.access import get_accessible_patients
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from patients.models import Patient
from patients.services import publish_record_change
from scheduling.locks import lock_patient


def get_accessible_history(member: Member) -> QuerySet[HistoryEntry]:
    return filter_visible_entries(HistoryEntry.objects.all(), member)


def get_highlighted_history(patient: Patient) -> QuerySet[HistoryEntry]:
    """Return the entries that stay in view on the record: allergies first, then family history."""
    return patient.history_entries.filter(
        kind__in=[HistoryKind.ALLERGY, HistoryKind.FAMILY], entered_in_error_at__isnull=True
    ).order_by("kind", "recorded_at", "created_at")


@transaction.atomic
def create_history_entry(
    *,
    actor: Member,
    patient_id: UUID,
    kind: str,
    text: str,
    recorded_at: date | None = None,
    entry_id: UUID | None = None,
) -> HistoryEntry:
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    entry = patient.history_entries.create(
        id=entry_id or uuid4(),
        kind=kind,
        text=text,
        recorded_at=get_entry_date(actor, recorded_at, field_name="recorded_at"),
        **get_author_values(actor),
    )
    _record_change(actor, entry, AuditAction.CREATE)
    return entry


@transaction.atomic
def mark_history_entry_in_error(*, actor: Member, entry_id: UUID) -> HistoryEntry:
    entry = lock_entry(get_accessible_history(actor), entry_id)
    if mark_entered_in_error(entry, actor):
        _record_change(actor, entry, AuditAction.MARK_IN_ERROR)
    return entry


def _record_change(actor: Member, entry: HistoryEntry, action: AuditAction) -> None:
    record_audit_entry(actor=actor, patient_id=entry.patient_id, action=action, subject=AuditSubject.HISTORY_ENTRY)
    publish_record_change(entry.patient, ["history"])
