"""How a practice and an account's membership begin and end."""

from collections.abc import Mapping
from typing import Any

from django.db import transaction

from accounts.models import Account
from core.database import save_changes
from core.errors import ConflictError
from core.events import get_account_group, get_staff_group, publish_access_change, publish_change
from members.models import Member, Role
from practices.models import Practice
from practices.photos import delete_photo_after_commit


class AlreadyMemberError(ConflictError):
    default_code = "already_member"
    default_message = "This account already belongs to a practice."


def lock_practice(practice: Practice) -> None:
    """Serialize changes to the practice's owner, roles and profile links until the transaction ends."""
    Practice.objects.select_for_update(no_key=True).filter(id=practice.id).first()


def lock_account(account: Account) -> Member | None:
    """Lock `account` until the transaction ends, and return its member."""
    Account.objects.select_for_update(no_key=True).get(id=account.id)
    return Member.objects.filter(account=account).first()


def publish_member_change(member: Member) -> None:
    publish_access_change(member.account_id)
    publish_change([get_staff_group(member.practice_id)], ["staff", "invites", "optometrists", "patients"])


@transaction.atomic
def create_practice(*, account: Account, values: Mapping[str, Any]) -> Practice:
    if lock_account(account):
        raise AlreadyMemberError
    practice = Practice.objects.create(**values)
    publish_member_change(practice.members.create(account=account, role=Role.ADMIN, is_owner=True))
    return practice


@transaction.atomic
def delete_practice(*, practice: Practice) -> None:
    if practice.patients.exists():
        raise ConflictError("A practice that has patients can’t be deleted.", code="practice_has_patients")
    for account_id in practice.members.values_list("account_id", flat=True):
        publish_access_change(account_id)
    for photo_id in practice.optometrists.values_list("photo_id", flat=True):
        delete_photo_after_commit(photo_id)
    practice.delete()


@transaction.atomic
def update_preferences(*, member: Member, changes: Mapping[str, bool | str]) -> None:
    save_changes(member, changes)
    publish_change([get_account_group(member.account_id)], ["me"])
    if "guardian_phone" in changes:
        publish_change([get_staff_group(member.practice_id)], ["patients", "appointments"])


@transaction.atomic
def delete_account(*, account: Account) -> None:
    """Delete the login and its membership. The practice keeps its records."""
    member = Member.objects.select_for_update().filter(account=account).first()
    if member and member.is_owner:
        raise ConflictError("Make another admin the owner before you leave.", code="owner_cannot_leave")
    if member:
        member.created_invites.update(revoked=True)
        publish_member_change(member)
    else:
        publish_access_change(account.id)
    account.delete()
