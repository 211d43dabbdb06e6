"""Staff accounts: roles, ownership, removal and the link to an optometrist profile."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from accounts.tokens import revoke_all_tokens
from core.database import get_or_raise_not_found, save_changes
from core.errors import ConflictError, NotAllowedError
from members.memberships import lock_practice, publish_member_change
from members.models import Member, Role
from practices.models import Optometrist


def get_staff_members(member: Member) -> QuerySet[Member]:
    colleagues = Member.objects.filter(practice_id=member.practice_id).exclude(role=Role.PATIENT)
    return colleagues.select_related("account", "optometrist")


@transaction.atomic
def change_role(*, actor: Member, member_id: UUID, role: str) -> Member:
    member = _lock_staff_member(actor, member_id)
    if role == member.role:
        return member
    if role == Role.OPTOMETRIST:
        _check_can_demote(actor, member)
        if member.optometrist_id is None:
            message = "They need an optometrist profile first. Ask them to mark one “This is me”."
            raise ConflictError(message, code="profile_required")
        member.created_invites.exclude(role=Role.PATIENT).update(revoked=True)
    save_changes(member, {"role": role})
    publish_member_change(member)
    return member


@transaction.atomic
def remove_staff_member(*, actor: Member, member_id: UUID) -> None:
    member = _lock_staff_member(actor, member_id)
    _check_can_demote(actor, member)
    # Otherwise a code that they made earlier would let them back in.
    member.created_invites.update(revoked=True)
    revoke_all_tokens(member.account)
    publish_member_change(member)
    member.delete()


@transaction.atomic
def transfer_ownership(*, actor: Member, member_id: UUID) -> Member:
    member = _lock_staff_member(actor, member_id)
    if not actor.is_owner:
        raise NotAllowedError("Only the owner can hand over the practice.")
    if not member.is_admin:
        raise ConflictError("Make them an admin first.", code="admin_required")
    save_changes(actor, {"is_owner": False})
    save_changes(member, {"is_owner": True})
    publish_member_change(actor)
    publish_member_change(member)
    return member


@transaction.atomic
def set_own_profile(*, actor: Member, optometrist: Optometrist, is_me: bool) -> None:
    """Link the admin `actor` to `optometrist`, or remove that link."""
    _lock_staff_member(actor, actor.id)
    if is_me == (actor.optometrist_id == optometrist.id):
        return
    if is_me and Member.objects.filter(optometrist=optometrist).exists():
        raise ConflictError("Someone else already signs in with this profile.", code="already_linked")
    save_changes(actor, {"optometrist": optometrist if is_me else None})
    optometrist.invites.update(revoked=True)
    publish_member_change(actor)


def _lock_staff_member(actor: Member, member_id: UUID) -> Member:
    """Take the practice lock, then reload `actor`, whose rights may have changed since authentication."""
    lock_practice(actor.practice)
    current_actor = get_staff_members(actor).filter(id=actor.id, role=Role.ADMIN).first()
    if current_actor is None:
        raise NotAllowedError
    actor.is_owner = current_actor.is_owner
    return get_or_raise_not_found(get_staff_members(actor).select_for_update(no_key=True, of=["self"]), id=member_id)


def _check_can_demote(actor: Member, member: Member) -> None:
    if member.is_admin and not actor.is_owner:
        raise NotAllowedError("Only the owner can remove an admin or change their role.")
    if member.is_owner:
        raise ConflictError("Make another admin the owner first.", code="owner_cannot_leave")
