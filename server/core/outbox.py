"""The outbox: every email and push is stored with the change that causes it, and sent until it succeeds."""

import logging
from collections.abc import Mapping
from datetime import datetime, timedelta

from celery import current_app
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from core.background import run_after_commit
from core.models import OutboxEntry

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 100
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)


def enqueue_entry(
    *, channel: str, payload: Mapping[str, object], deduplication_key: str, topic: str, expires_at: datetime
) -> None:
    """Store an entry unless `deduplication_key` was already used on `channel`."""
    entry = OutboxEntry(
        channel=channel, payload=payload, deduplication_key=deduplication_key, topic=topic, expires_at=expires_at
    )
    OutboxEntry.objects.bulk_create([entry], ignore_conflicts=True)
    run_after_commit(lambda: current_app.send_task("core.tasks.send_outbox"))


def send_due_entries() -> None:
    while _send_next_entry():
        pass


@transaction.atomic
def _send_next_entry() -> bool:
    """Process one due entry under its row lock. Return False when none is left."""
    entry = (
        OutboxEntry.objects.select_for_update(skip_locked=True)
        .filter(status=OutboxEntry.Status.PENDING, next_attempt_at__lte=timezone.now())
        .order_by("next_attempt_at")
        .first()
    )
    if entry is None:
        return False
    if entry.expires_at <= timezone.now():
        _finish_entry(entry, OutboxEntry.Status.EXPIRED)
    elif OutboxEntry.objects.filter(topic=entry.topic, channel=entry.channel, id__gt=entry.id).exists():
        _finish_entry(entry, OutboxEntry.Status.SUPERSEDED)
    else:
        _attempt_delivery(entry)
    return True


def _attempt_delivery(entry: OutboxEntry) -> None:
    entry.attempt_count += 1
    send = import_string(settings.OUTBOX_SENDERS[entry.channel])
    try:
        send(entry.payload)
    except Exception as error:
        # The error's text can quote the recipient's address, so only its type is logged.
        logger.warning("Outbox entry_id=%s failed with %s", entry.id, type(error).__name__)
        _schedule_retry(entry)
    else:
        _finish_entry(entry, OutboxEntry.Status.SENT)


def _schedule_retry(entry: OutboxEntry) -> None:
    if entry.attempt_count >= MAX_ATTEMPT_COUNT:
        _finish_entry(entry, OutboxEntry.Status.FAILED)
        return
    entry.next_attempt_at = timezone.now() + min(FIRST_RETRY_DELAY * entry.attempt_count, MAX_RETRY_DELAY)
    entry.save()


def _finish_entry(entry: OutboxEntry, status: OutboxEntry.Status) -> None:
    entry.status = status
    # The row stays for deduplication; its address and content are no longer needed.
    entry.payload = {}
    entry.save()
