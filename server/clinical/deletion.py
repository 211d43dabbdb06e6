from uuid import UUID

from django.db import transaction

from accounts.codes import delete_codes
from core.database import get_or_raise_not_found, save_changes
from core.errors import InvalidInputError
from core.events import get_practice_group, get_staff_group, publish_access_change, publish_change
from core.outbox import lock_patient_entries
from core.text import collapse_whitespace, normalize_name
from members.access import get_accessible_patients
from members.dependants import get_dependants
from members.guardianships import publish_guardian_change
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from scheduling.openings import get_interval, record_opening
from scheduling.selectors import filter_upcoming


@transaction.atomic
def delete_patient(*, actor: Member, patient_id: UUID, confirmed_name: str) -> None:
    """Delete the patient, their login and, by cascade, every row about them except the audit entries.

    A patient who has dependants keeps the login, as a guardian without a record.
    """
    patients = get_accessible_patients(actor)
    lock_patient_entries(patients.filter(id=patient_id))
    patient = get_or_raise_not_found(patients.select_for_update(), id=patient_id)
    if _get_comparable_name(confirmed_name) != _get_comparable_name(patient.full_name):
        raise InvalidInputError(fields={"confirmed_name": f"Type “{patient.full_name}” to confirm."})
    member = Member.objects.select_for_update(of=["self"]).filter(patient=patient).select_related("account").first()
    is_guardian = bool(member and get_dependants(member))
    if member and is_guardian:
        save_changes(member, {"patient": None, "guardian_name": patient.full_name, "guardian_phone": patient.phone})
    publish_guardian_change(patient.id)
    for appointment in filter_upcoming(patient.appointments.all()):
        record_opening(appointment.optometrist_id, [get_interval(appointment)])
    patient.delete()
    if member:
        publish_access_change(member.account_id)
    if member and not is_guardian:
        delete_codes(member.account.email)
        member.account.delete()
    record_audit_entry(actor=actor, patient_id=patient_id, action=AuditAction.DELETE, subject=AuditSubject.RECORD)
    publish_change([get_staff_group(actor.practice_id)], ["patients", "appointments", "invites", "messages"])
    publish_change([get_practice_group(actor.practice_id)], ["slots"])


def _get_comparable_name(name: str) -> str:
    # A name without letters or digits normalizes to "", which any other such text would match.
    return normalize_name(name) or collapse_whitespace(name)
