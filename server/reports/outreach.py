"""How many patients a broadcast or a bulk invite reaches."""

from dataclasses import dataclass

from imports.invitations import get_queued_emails, get_unstarted_requests
from imports.models import InvitationStatus
from members.invites import filter_pending
from messaging.quotas import get_quota_usage
from practices.models import Practice
from reports.patient_counts import Category, get_patient_counts


@dataclass(frozen=True)
class Audience:
    recipient_count: int
    account_count: int


@dataclass(frozen=True)
class InvitationSummary:
    uninvited_count: int
    waiting_count: int
    sent_count: int
    open_code_count: int
    daily_limit: int
    remaining_today_count: int


def get_audience(practice: Practice) -> Audience:
    counts = get_patient_counts(practice)
    return Audience(recipient_count=counts[Category.CONTACTABLE], account_count=counts[Category.HAS_APP_ACCESS])


def get_invitation_summary(practice: Practice) -> InvitationSummary:
    usage = get_quota_usage(practice)
    counts = get_patient_counts(practice)
    requested_count, uninvited_count = counts[Category.INVITATION_REQUESTED], counts[Category.UNINVITED]
    if get_unstarted_requests(practice).exists():
        requested_count, uninvited_count = requested_count + uninvited_count, 0
    return InvitationSummary(
        uninvited_count=uninvited_count,
        waiting_count=requested_count + get_queued_emails(practice).count(),
        sent_count=counts[Category.INVITATION_SENT],
        open_code_count=filter_pending(practice.invites.filter(invitation__status=InvitationStatus.SENT)).count(),
        daily_limit=usage.daily_limit,
        remaining_today_count=usage.remaining_count,
    )
