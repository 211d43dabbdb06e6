"""How the link between a guardian and a dependant begins, changes and ends."""

from collections.abc import Mapping
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from core.database import get_or_raise_not_found, save_changes
from core.errors import ConflictError, InvalidInputError
from core.events import get_staff_group, publish_access_change, publish_change
from members.dependants import ADULT_AGE, get_adulthood_date, get_dependants, get_end_date, has_ended
from members.models import Guardianship, Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from patients.models import Patient
from patients.services import create_patient, find_duplicates, update_patient

MAX_DEPENDANT_COUNT = 10
# How long before the 18th birthday staff can renew a link.
RENEWAL_WINDOW = timedelta(days=90)


def get_accessible_guardianships(member: Member) -> QuerySet[Guardianship]:
    guardianships = Guardianship.objects.select_related("patient", "member__account", "member__patient")
    if member.is_staff:
        return guardianships.filter(member__practice_id=member.practice_id)
    return guardianships.filter(id__in=[dependant.guardianship_id for dependant in get_dependants(member)])


def get_record_guardianships(actor: Member, patient: Patient) -> QuerySet[Guardianship]:
    """Return the links, ended ones included, in which `patient` is the dependant or the guardian."""
    condition = Q(patient=patient)
    if hasattr(patient, "member"):
        condition |= Q(member=patient.member)
    return get_accessible_guardianships(actor).filter(condition).order_by("created_at", "id")


def get_guardianship_end(guardianship: Guardianship) -> date | None:
    return get_end_date(guardianship.patient.date_of_birth, guardianship.approved_on)


def has_care_guardian(patient: Patient, today: date) -> bool:
    guardianships = patient.guardianships.filter(can_read_care=True)
    return any(not has_ended(get_guardianship_end(guardianship), today) for guardianship in guardianships)


def can_renew(ends_on: date | None, today: date) -> bool:
    return has_ended(ends_on, today + RENEWAL_WINDOW)


def publish_guardian_change(patient_id: UUID) -> None:
    """Make the phones of the patient's guardians load their dependants and live groups again."""
    for account_id in Guardianship.objects.filter(patient_id=patient_id).values_list("member__account_id", flat=True):
        publish_access_change(account_id)


@transaction.atomic
def add_child(*, guardian: Member, values: Mapping[str, Any]) -> Patient:
    """Create a record for a child. A record with the same name is neither linked nor revealed."""
    date_of_birth = values["date_of_birth"]
    if get_adulthood_date(date_of_birth) <= guardian.practice.get_local_date():
        message = f"For someone who is {ADULT_AGE} or over, ask the practice for a guardian invite."
        raise InvalidInputError(fields={"date_of_birth": message})
    dependant_ids = _lock_dependant_ids(guardian)
    duplicates = find_duplicates(
        practice_id=guardian.practice_id, full_name=values["full_name"], date_of_birth=date_of_birth
    )
    if duplicate := duplicates.filter(Q(id__in=dependant_ids) | Q(member=guardian)).first():
        raise ConflictError(f"{duplicate.full_name} is already on your account.", code="duplicate_dependant")
    patient = create_patient(practice=guardian.practice, values=values)
    link_guardian(guardian=guardian, patient=patient, approved_on=None)
    return patient


@transaction.atomic
def link_guardian(*, guardian: Member, patient: Patient, approved_on: date | None) -> None:
    """Put the link into effect without care access. One that is in effect already can only be extended."""
    dependant_ids = _lock_dependant_ids(guardian)
    if patient.id in dependant_ids:
        if get_end_date(patient.date_of_birth, approved_on) is None:
            guardian.guardianships.filter(patient=patient).update(approved_on=approved_on)
    else:
        if len(dependant_ids) >= MAX_DEPENDANT_COUNT:
            raise ConflictError(
                f"One account can look after up to {MAX_DEPENDANT_COUNT} people.", code="dependant_limit"
            )
        guardian.guardianships.update_or_create(
            patient=patient, defaults={"approved_on": approved_on, "can_read_care": False}
        )
    _publish_link_change(guardian)


@transaction.atomic
def set_care_access(*, actor: Member, guardianship_id: UUID, can_read_care: bool) -> None:
    guardianship = _lock_guardianship(actor, guardianship_id)
    if can_read_care and has_ended(get_guardianship_end(guardianship), actor.practice.get_local_date()):
        raise ConflictError("This access has ended. Renew it first.", code="guardianship_ended")
    if guardianship.can_read_care != can_read_care:
        save_changes(guardianship, {"can_read_care": can_read_care})
        action = AuditAction.GRANT if can_read_care else AuditAction.REVOKE
        record_audit_entry(
            actor=actor, patient_id=guardianship.patient_id, action=action, subject=AuditSubject.GUARDIAN_CARE_ACCESS
        )
        _publish_link_change(guardianship.member)


@transaction.atomic
def renew_guardianship(*, actor: Member, guardianship_id: UUID) -> None:
    """Let the link continue past the patient's 18th birthday, until it is revoked."""
    guardianship = _lock_guardianship(actor, guardianship_id)
    ends_on, today = get_guardianship_end(guardianship), actor.practice.get_local_date()
    if ends_on is None:
        return
    if not can_renew(ends_on, today):
        message = f"Access can be renewed from {RENEWAL_WINDOW.days} days before the patient turns {ADULT_AGE}."
        raise ConflictError(message, code="renewal_too_early")
    link_guardian(guardian=guardianship.member, patient=guardianship.patient, approved_on=max(ends_on, today))
    record_audit_entry(
        actor=actor, patient_id=guardianship.patient_id, action=AuditAction.RENEW, subject=AuditSubject.GUARDIAN_ACCESS
    )


@transaction.atomic
def revoke_guardianship(*, actor: Member, guardianship_id: UUID) -> None:
    """Delete the link, for staff or for the guardian themself. The patient's record and visits stay."""
    guardianship = get_or_raise_not_found(get_accessible_guardianships(actor), id=guardianship_id)
    patient = guardianship.patient
    if actor.is_staff and guardianship.shares_email:
        # Otherwise the patient's notices would still reach the former guardian.
        update_patient(actor=actor, patients=Patient.objects.all(), patient_id=patient.id, changes={"email": ""})
    _lock_guardianship(actor, guardianship_id).delete()
    record_audit_entry(
        actor=actor, patient_id=patient.id, action=AuditAction.REVOKE, subject=AuditSubject.GUARDIAN_ACCESS
    )
    _publish_link_change(guardianship.member)


def _lock_dependant_ids(guardian: Member) -> list[UUID]:
    """Serialize changes to the guardian's links until the transaction ends, and return the current dependants."""
    get_or_raise_not_found(Member.objects.select_for_update(no_key=True), id=guardian.id)
    guardian.guardianship_rows = None
    return [dependant.patient_id for dependant in get_dependants(guardian)]


def _lock_guardianship(actor: Member, guardianship_id: UUID) -> Guardianship:
    guardianships = get_accessible_guardianships(actor)
    _lock_dependant_ids(get_or_raise_not_found(guardianships, id=guardianship_id).member)
    return get_or_raise_not_found(guardianships, id=guardianship_id)


def _publish_link_change(guardian: Member) -> None:
    publish_access_change(guardian.account_id)
    publish_change([get_staff_group(guardian.practice_id)], ["patients"])
