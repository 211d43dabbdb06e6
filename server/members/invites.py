from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import get_random_string

from core.database import get_or_raise_not_found
from core.errors import ConflictError, InvalidInputError, NotAllowedError
from core.events import get_staff_group, publish_change
from members.access import get_accessible_optometrists, get_accessible_patient
from members.models import Invite, Member, Role
from patients.audit import AuditAction, AuditSubject, record_audit_entry

# Without the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)


def generate_invite_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def get_accessible_invites(member: Member) -> QuerySet[Invite]:
    invites = Invite.objects.filter(practice_id=member.practice_id).select_related("patient", "optometrist")
    return invites if member.is_admin else invites.filter(role=Role.PATIENT)


def filter_pending(invites: QuerySet[Invite]) -> QuerySet[Invite]:
    return invites.filter(used_at__isnull=True, revoked=False, expires_at__gt=timezone.now())


@transaction.atomic
def create_invite(
    *,
    actor: Member,
    role: str,
    target_id: UUID | None = None,
    for_guardian: bool = False,
    invite_id: UUID | None = None,
) -> Invite:
    if role != Role.PATIENT and not actor.is_admin:
        raise NotAllowedError("Only an admin can invite staff.")
    if for_guardian and (role != Role.PATIENT or target_id is None):
        raise InvalidInputError(fields={"target_id": "Choose the patient whose guardian you’re inviting."})
    invite = Invite(
        id=invite_id or uuid4(),
        practice_id=actor.practice_id,
        code=generate_invite_code(),
        role=role,
        for_guardian=for_guardian,
        created_by=actor,
        expires_at=timezone.now() + INVITE_LIFETIME,
    )
    if target_id:
        _set_target(invite, actor, target_id)
    invite.save(force_insert=True)
    if for_guardian and target_id:
        record_audit_entry(actor=actor, patient_id=target_id, action=AuditAction.INVITE, subject=AuditSubject.GUARDIAN)
    publish_change([get_staff_group(actor.practice_id)], ["invites"])
    return invite


@transaction.atomic
def revoke_invite(*, actor: Member, invite_id: UUID) -> None:
    invite = get_or_raise_not_found(get_accessible_invites(actor).select_for_update(of=["self"]), id=invite_id)
    if invite.used_at:
        raise ConflictError("This invite has already been used.", code="invite_used")
    invite.revoked = True
    invite.save(update_fields=["revoked"])
    publish_change([get_staff_group(actor.practice_id)], ["invites"])


def is_target_linked(invite: Invite) -> bool:
    """Return whether an account already signs in as the patient or optometrist that the holder would become."""
    if invite.target_id is None or invite.for_guardian:
        return False
    return Member.objects.filter(patient=invite.patient, optometrist=invite.optometrist).exists()


def _set_target(invite: Invite, actor: Member, target_id: UUID) -> None:
    if invite.role == Role.ADMIN:
        raise InvalidInputError(fields={"target_id": "An admin invite isn’t tied to a profile or a record."})
    if invite.role == Role.OPTOMETRIST:
        invite.optometrist = get_or_raise_not_found(get_accessible_optometrists(actor), id=target_id)
    else:
        invite.patient = get_accessible_patient(actor, target_id)
        if invite.patient.archived:
            raise ConflictError("This patient is archived. Restore their record first.", code="patient_archived")
    if is_target_linked(invite):
        raise ConflictError(f"{invite.target_name} already has an account.", code="already_linked")
