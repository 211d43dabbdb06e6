"""Joining and leaving the waitlist. Each write holds the patient's lock, like a booking."""

from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.database import get_or_raise_not_found, save_changes
from core.errors import ConflictError
from core.events import get_patient_group, get_staff_group, publish_change
from members.access import get_accessible_patients, get_accessible_services
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from patients.models import Patient
from scheduling.booking import build_move_refusal, load_with_patient_lock
from scheduling.locks import lock_patient
from scheduling.policy import can_move
from scheduling.slots import Visit
from waitlist.models import WaitlistEntry
from waitlist.selectors import build_waiting_condition, filter_waiting, get_accessible_entries

MAX_ENTRY_COUNT = 10
# Covers the day on which an entry's offers count against the daily limit.
OFFER_RETENTION = timedelta(days=2)


@transaction.atomic
def join_with_appointment(*, actor: Member, appointment_id: UUID, optometrist_id: UUID | None = None) -> WaitlistEntry:
    appointment = load_with_patient_lock(actor, appointment_id)
    if not can_move(actor, appointment.status, appointment.start_at, timezone.now()):
        raise build_move_refusal(actor, appointment)
    visit = Visit(actor, appointment.service, appointment)
    return _save_entry(visit, appointment.patient, optometrist_id=optometrist_id, from_date=None)


@transaction.atomic
def join_without_appointment(
    *,
    actor: Member,
    patient_id: UUID,
    service_id: UUID,
    optometrist_id: UUID | None = None,
    from_date: date | None = None,
) -> WaitlistEntry:
    visit = Visit(actor, get_or_raise_not_found(get_accessible_services(actor), id=service_id))
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    return _save_entry(visit, patient, optometrist_id=optometrist_id, from_date=from_date)


@transaction.atomic
def leave_waitlist(*, actor: Member, entry_id: UUID) -> None:
    entry = lock_entry(actor, entry_id)
    if entry.closed_at is None:
        close_entry(entry)
        record_audit_entry(
            actor=actor, patient_id=entry.patient_id, action=AuditAction.DELETE, subject=AuditSubject.WAITLIST_ENTRY
        )


def lock_entry(actor: Member, entry_id: UUID) -> WaitlistEntry:
    """Lock the entry's patient, so that the entry and its appointment stay as they are read here."""
    entries = get_accessible_entries(actor)
    lock_patient(get_accessible_patients(actor), get_or_raise_not_found(entries, id=entry_id).patient_id)
    return get_or_raise_not_found(entries.select_related("appointment"), id=entry_id)


def close_entry(entry: WaitlistEntry) -> None:
    save_changes(entry, {"closed_at": timezone.now()})
    publish_entry_change(entry)


def publish_entry_change(entry: WaitlistEntry) -> None:
    publish_change([get_staff_group(entry.practice_id), get_patient_group(entry.patient_id)], ["waitlist"])


def purge_ended_entries() -> None:
    ended = WaitlistEntry.objects.exclude(build_waiting_condition())
    ended.exclude(offers__created_at__gt=timezone.now() - OFFER_RETENTION).delete()


def _save_entry(
    visit: Visit, patient: Patient, *, optometrist_id: UUID | None, from_date: date | None
) -> WaitlistEntry:
    """A second request for the same visit changes the first entry, so a retry is harmless and keeps its position."""
    if patient.archived:
        raise ConflictError("This patient record is archived. Please contact the practice.", code="patient_archived")
    if optometrist_id:
        get_or_raise_not_found(visit.get_qualified_optometrists(optometrist_id))
    waiting = filter_waiting(patient.waitlist_entries.all())
    entry = waiting.filter(service=visit.service, appointment=visit.appointment).first()
    if entry is None:
        if waiting.count() >= MAX_ENTRY_COUNT:
            raise ConflictError(f"You can wait for up to {MAX_ENTRY_COUNT} visits at a time.", code="limit_reached")
        entry = WaitlistEntry.objects.create(
            practice_id=patient.practice_id,
            patient=patient,
            service=visit.service,
            appointment=visit.appointment,
        )
    save_changes(entry, {"optometrist_id": optometrist_id, "from_date": from_date})
    publish_entry_change(entry)
    return entry
