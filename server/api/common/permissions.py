"""Role checks for `ApiView.access`. Each takes the caller's member, or None for an account without a practice."""

from collections.abc import Callable

from members.models import Member

AccessCheck = Callable[[Member | None], bool]


def is_signed_in(member: Member | None) -> bool:
    return True


def is_member(member: Member | None) -> bool:
    return member is not None


def is_patient(member: Member | None) -> bool:
    return member is not None and not member.is_staff


def is_staff(member: Member | None) -> bool:
    return member is not None and member.is_staff


def has_optometrist_profile(member: Member | None) -> bool:
    return member is not None and member.optometrist_id is not None


def is_admin(member: Member | None) -> bool:
    return member is not None and member.is_admin


def is_owner(member: Member | None) -> bool:
    return member is not None and member.is_owner
