from datetime import date

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import Account
from core.errors import InvalidInputError
from members.invites import filter_pending, is_target_linked
from members.memberships import lock_account_without_member, lock_practice, publish_member_change
from members.models import Invite, Member, Role
from patients.services import create_patient
from practices.services import create_optometrist

MAX_WRONG_DATE_COUNT = 5


class InvalidInviteError(InvalidInputError):
    default_code = "invite_invalid"
    default_message = "Invite no longer valid"

    def __init__(self) -> None:
        super().__init__(fields={"code": self.default_message})


def redeem_invite(*, account: Account, code: str, full_name: str = "", date_of_birth: date | None = None) -> Member:
    with transaction.atomic():
        lock_account_without_member(account)
        invite = _lock_pending_invite(code)
        _check_details(invite, full_name, date_of_birth)
        if invite.patient is None or invite.patient.date_of_birth == date_of_birth:
            return _join_practice(invite, account, full_name, date_of_birth)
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
    return invite


def _check_details(invite: Invite, full_name: str, date_of_birth: date | None) -> None:
    missing_fields = {}
    if invite.role != Role.ADMIN and invite.target_id is None and not full_name:
        missing_fields["full_name"] = "Enter your full name."
    if invite.role == Role.PATIENT and date_of_birth is None:
        missing_fields["date_of_birth"] = "Enter your date of birth."
    if missing_fields:
        message = f"You’re joining {invite.practice.name}."
        raise InvalidInputError(message, code="details_required", fields=missing_fields)


def _join_practice(invite: Invite, account: Account, full_name: str, date_of_birth: date | None) -> Member:
    practice = invite.practice
    member = Member(practice=practice, account=account, role=invite.role)
    if invite.role == Role.PATIENT:
        values = {"full_name": full_name, "date_of_birth": date_of_birth, "email": account.email}
        member.patient = invite.patient or create_patient(practice=practice, values=values)
    elif invite.role == Role.OPTOMETRIST:
        values = {"display_name": full_name}
        member.optometrist = invite.optometrist or create_optometrist(practice=practice, values=values)
    member.save(force_insert=True)

    invite.used_at = timezone.now()
    invite.save(update_fields=["used_at"])
    if invite.target_id:
        same_target = Invite.objects.filter(patient=invite.patient, optometrist=invite.optometrist)
        filter_pending(same_target).update(revoked=True)
    publish_member_change(member)
    return member
