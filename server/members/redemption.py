from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import TypeVar

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import Account
from core.errors import ConflictError, InvalidInputError
from members.dependants import get_end_date, has_ended
from members.guardianships import add_child, link_guardian
from members.invites import INVITE_LIFETIME, filter_pending, is_target_linked
from members.memberships import AlreadyMemberError, lock_account, lock_practice, publish_member_change
from members.models import Invite, Member, Role
from patients.services import create_patient
from practices.models import MAX_DISPLAY_NAME_LENGTH
from practices.services import create_optometrist

MAX_WRONG_DATE_COUNT = 5

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, kw_only=True)
class Redemption:
    """`full_name` and `date_of_birth` describe the patient or optometrist, never the guardian."""

    code: str
    full_name: str = ""
    date_of_birth: date | None = None
    # Uses a patient invite that has no record for a new record of the caller's child.
    for_child: bool = False
    guardian_name: str = ""
    guardian_phone: str = ""


class InvalidInviteError(InvalidInputError):
    default_code = "invite_invalid"
    default_message = "Invite no longer valid"

    def __init__(self) -> None:
        super().__init__(fields={"code": self.default_message})


def preview_invite(*, account: Account, redemption: Redemption) -> Invite:
    """Make every check of a redemption and return the unused invite, so the caller can confirm whose record it is."""
    return _run_with_checked_invite(account, redemption, lambda invite, member: invite)


def redeem_invite(*, account: Account, redemption: Redemption) -> Member:
    return _run_with_checked_invite(account, redemption, lambda invite, member: _use_invite(invite, member, redemption))


def _run_with_checked_invite(
    account: Account, redemption: Redemption, action: Callable[[Invite, Member], ResultT]
) -> ResultT:
    """Call `action` with the locked invite and the account's member, which is unsaved for a new one."""
    with transaction.atomic():
        member = lock_account(account)
        if member and member.is_staff:
            raise AlreadyMemberError
        invite = _lock_pending_invite(redemption.code)
        if member:
            _check_existing_member(invite, member, redemption)
        else:
            member = Member(practice=invite.practice, account=account, role=invite.role)
        _check_details(invite, member, redemption)
        if invite.patient is None or invite.patient.date_of_birth == redemption.date_of_birth:
            return action(invite, member)
        Invite.objects.filter(id=invite.id).update(
            wrong_date_count=F("wrong_date_count") + 1, revoked=invite.wrong_date_count + 1 >= MAX_WRONG_DATE_COUNT
        )
    # Raised after the commit, so that the wrong date stays counted.
    raise InvalidInputError(fields={"date_of_birth": "That doesn’t match the date of birth the practice has."})


def _lock_pending_invite(code: str) -> Invite:
    pending_invites = filter_pending(Invite.objects.filter(code=code))
    unlocked_invite = pending_invites.select_related("practice").first()
    if unlocked_invite is None:
        raise InvalidInviteError
    # The practice lock also serializes two different codes for one target.
    lock_practice(unlocked_invite.practice)
    invite = pending_invites.select_for_update().first()
    if invite is None or is_target_linked(invite) or (invite.patient and invite.patient.archived):
        raise InvalidInviteError
    if invite.patient and invite.for_guardian:
        ends_on = get_end_date(invite.patient.date_of_birth, _get_issue_date(invite))
        if has_ended(ends_on, invite.practice.get_local_date()):
            raise InvalidInviteError
    return invite


def _get_issue_date(invite: Invite) -> date:
    return timezone.localdate(invite.expires_at - INVITE_LIFETIME, invite.practice.zone)


def _check_existing_member(invite: Invite, member: Member, redemption: Redemption) -> None:
    """A patient can gain a dependant, and a guardian a record of their own, but nobody gets one record as both."""
    if invite.practice_id != member.practice_id or invite.role != Role.PATIENT:
        raise AlreadyMemberError
    if invite.for_guardian:
        if invite.patient_id == member.patient_id:
            raise ConflictError("This code is for your parent or carer to use.", code="own_record")
    elif not redemption.for_child and (
        member.patient_id or member.guardianships.filter(patient=invite.patient).exists()
    ):
        message = "This code is for a patient’s own account. Ask the practice for a guardian invite."
        raise AlreadyMemberError(message)


def _check_details(invite: Invite, member: Member, redemption: Redemption) -> None:
    if redemption.for_child and (invite.role != Role.PATIENT or invite.patient_id):
        raise InvalidInputError(fields={"for_child": "This code can’t be used to add a child."})
    if invite.role == Role.OPTOMETRIST and len(redemption.full_name) > MAX_DISPLAY_NAME_LENGTH:
        raise InvalidInputError(fields={"full_name": f"Use {MAX_DISPLAY_NAME_LENGTH} characters or fewer."})
    is_guardian = invite.for_guardian or redemption.for_child
    whose = "their" if is_guardian else "your"
    missing_fields = {}
    if is_guardian and not (member.patient_id or member.guardian_name or redemption.guardian_name):
        missing_fields["guardian_name"] = "Enter your full name."
    if invite.role != Role.ADMIN and invite.target_id is None and not redemption.full_name:
        missing_fields["full_name"] = f"Enter {whose} full name."
    if invite.role == Role.PATIENT and redemption.date_of_birth is None:
        missing_fields["date_of_birth"] = f"Enter {whose} date of birth."
    if missing_fields:
        message = f"You’re joining {invite.practice.name}."
        raise InvalidInputError(message, code="details_required", fields=missing_fields)


def _use_invite(invite: Invite, member: Member, redemption: Redemption) -> Member:
    if invite.for_guardian or redemption.for_child:
        _join_as_guardian(invite, member, redemption)
    else:
        _join_as_self(invite, member, redemption)
    invite.used_at = timezone.now()
    invite.save(update_fields=["used_at"])
    publish_member_change(member)
    return member


def _join_as_guardian(invite: Invite, member: Member, redemption: Redemption) -> None:
    if not member.patient_id and not member.guardian_name:
        member.guardian_name = redemption.guardian_name
        member.guardian_phone = redemption.guardian_phone
        _save_member(member, ["guardian_name", "guardian_phone"])
    if invite.patient:
        link_guardian(guardian=member, patient=invite.patient, approved_on=_get_issue_date(invite))
    else:
        add_child(
            guardian=member, values={"full_name": redemption.full_name, "date_of_birth": redemption.date_of_birth}
        )


def _join_as_self(invite: Invite, member: Member, redemption: Redemption) -> None:
    practice, full_name = invite.practice, redemption.full_name
    if invite.role == Role.PATIENT:
        values = {
            "full_name": full_name,
            "date_of_birth": redemption.date_of_birth,
            "email": member.account.email,
            "phone": member.guardian_phone,
        }
        member.patient = invite.patient or create_patient(practice=practice, values=values)
    elif invite.role == Role.OPTOMETRIST:
        values = {"display_name": full_name}
        member.optometrist = invite.optometrist or create_optometrist(practice=practice, values=values)
    _save_member(member, ["patient"])
    if invite.target_id:
        same_target = Invite.objects.filter(patient=invite.patient, optometrist=invite.optometrist, for_guardian=False)
        filter_pending(same_target).exclude(id=invite.id).update(revoked=True)


def _save_member(member: Member, changed_fields: list[str]) -> None:
    """Insert a new member, or write only `changed_fields` of an existing one."""
    member.save(update_fields=None if member._state.adding else changed_fields)
