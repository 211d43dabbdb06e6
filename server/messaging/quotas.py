"""The daily limit on a practice's bulk email. The day is the practice's own."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.emails import EMAIL_CHANNEL
from core.events import get_staff_group, publish_change
from core.models import OutboxEntry, Priority
from core.outbox import get_pending_entries
from messaging.models import EmailQuota
from practices.models import Practice


@dataclass(frozen=True)
class QuotaUsage:
    daily_limit: int
    sent_today_count: int

    @property
    def remaining_count(self) -> int:
        return max(self.daily_limit - self.sent_today_count, 0)


def get_quota_usage(practice: Practice) -> QuotaUsage:
    quota = EmailQuota.objects.filter(practice=practice).first() or EmailQuota()
    return QuotaUsage(
        daily_limit=settings.DAILY_EMAIL_QUOTA if quota.daily_limit is None else quota.daily_limit,
        sent_today_count=quota.sent_count if quota.counted_date == practice.get_local_date() else 0,
    )


def count_waiting_emails(practice: Practice, usage: QuotaUsage) -> int:
    """Return how many of the practice's queued bulk emails do not fit into today's quota."""
    return max(_get_bulk_emails(practice).count() - usage.remaining_count, 0)


def save_sent_count(practice: Practice, sent_today_count: int) -> None:
    """Only the email channel's single sender calls this, so the count cannot lose an update."""
    quota = EmailQuota(practice=practice, counted_date=practice.get_local_date(), sent_count=sent_today_count)
    EmailQuota.objects.bulk_create(
        [quota], update_conflicts=True, unique_fields=["practice"], update_fields=["counted_date", "sent_count"]
    )


def postpone_bulk_emails(practice: Practice) -> None:
    next_midnight = datetime.combine(practice.get_local_date() + timedelta(days=1), time(), practice.zone)
    _get_bulk_emails(practice).filter(next_attempt_at__lt=next_midnight).update(next_attempt_at=next_midnight)
    publish_change([get_staff_group(practice.id)], ["messages"])


@transaction.atomic
def set_daily_limit(*, practice: Practice, daily_limit: int) -> None:
    EmailQuota.objects.update_or_create(practice=practice, defaults={"daily_limit": daily_limit})
    _get_bulk_emails(practice).update(next_attempt_at=timezone.now())


def _get_bulk_emails(practice: Practice) -> QuerySet[OutboxEntry]:
    return get_pending_entries(EMAIL_CHANNEL).filter(priority=Priority.BULK, patient__practice=practice)
