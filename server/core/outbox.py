"""The outbox: every email and push is stored with the change that causes it, and sent until it succeeds.

A channel has one sender at a time across all workers. Its entries therefore cannot overtake each other, and a mail
server that hangs occupies one worker slot at most. Writers only insert, so they never wait for a delivery.
"""

import json
import logging
import math
import time
from collections.abc import Sequence
from contextlib import closing
from datetime import timedelta
from functools import partial
from typing import Any

from celery import current_app
from django.conf import settings
from django.db import DEFAULT_DB_ALIAS, transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.module_loading import import_string

from core.background import run_after_commit
from core.database import execute_prepared
from core.delivery import ChannelSender, ChannelUnavailableError, EntryHandler, PermanentDeliveryError
from core.models import OutboxEntry

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 100
RETRY_DELAY_STEP = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)

ENTRY_COLUMNS = [field.attname for field in OutboxEntry._meta.concrete_fields]

# These run for every entry, and the ORM takes longer to build them than PostgreSQL takes to run them.
TRY_LOCK_CHANNEL_SQL = "SELECT pg_try_advisory_xact_lock(hashtext(%s))"
LOCK_NEXT_ENTRY_SQL = f"""
    SELECT {", ".join(ENTRY_COLUMNS)} FROM core_outboxentry
    WHERE channel = %s AND status = 'pending' AND next_attempt_at <= %s
    ORDER BY priority, next_attempt_at, id
    LIMIT 1
    FOR UPDATE SKIP LOCKED
"""
# The row stays for deduplication until it expires; its address and content are no longer needed.
FINISH_ENTRY_SQL = "UPDATE core_outboxentry SET status = %s, payload = '{}', context = '{}' WHERE id = %s"


def enqueue_entries(entries: Sequence[OutboxEntry]) -> None:
    """Store `entries` in one query, except those whose `deduplication_key` was already used on their channel."""
    OutboxEntry.objects.bulk_create(entries, ignore_conflicts=True)
    for channel in {entry.channel for entry in entries}:
        run_after_commit(partial(queue_channel_task, channel))


def queue_channel_task(channel: str) -> None:
    current_app.send_task("core.tasks.send_channel", args=[channel])


def get_pending_entries(channel: str) -> QuerySet[OutboxEntry]:
    return OutboxEntry.objects.filter(channel=channel, status=OutboxEntry.Status.PENDING)


def get_due_entries(channel: str) -> QuerySet[OutboxEntry]:
    return get_pending_entries(channel).filter(next_attempt_at__lte=timezone.now())


def lock_patient_entries(patients: QuerySet[Any]) -> None:
    """Wait for a delivery to `patients` that is in progress, and start no other until the transaction ends.

    Call it before locking a patient FOR UPDATE: a delivery holds its entry, and storing a push then locks the patient.
    """
    entries = OutboxEntry.objects.filter(patient__in=patients, status=OutboxEntry.Status.PENDING)
    list(entries.select_for_update().order_by("id").values_list("id"))


def send_due_entries() -> None:
    for channel in settings.OUTBOX_SENDERS:
        send_channel_entries(channel)


def send_channel_entries(channel: str, *, max_seconds: float = math.inf) -> bool:
    """Send the due entries of `channel`. Return True if the caller should start another run for those that remain."""
    deadline = time.monotonic() + max_seconds
    sender: ChannelSender = import_string(settings.OUTBOX_SENDERS[channel])()
    with closing(sender):
        while time.monotonic() < deadline:
            entry = None
            try:
                # One transaction per entry, so that a crash can repeat one delivery at most.
                with transaction.atomic():
                    if not _try_lock_channel(channel):
                        return False
                    entry = _lock_next_entry(channel)
                    if entry is None:
                        break
                    _deliver_entry(entry, sender)
            except Exception as error:
                if entry is None:
                    raise
                _log_failure(entry, error.__cause__ or error)
                if isinstance(error, ChannelUnavailableError):
                    return False
                _record_failure(entry, is_permanent=isinstance(error, PermanentDeliveryError))
    # Also finds an entry whose own task gave up because this run held the channel's lock.
    return get_due_entries(channel).exists()


def purge_expired_entries() -> None:
    OutboxEntry.objects.filter(expires_at__lt=timezone.now()).delete()


def _try_lock_channel(channel: str) -> bool:
    [(is_locked,)] = execute_prepared(TRY_LOCK_CHANNEL_SQL, [f"outbox:{channel}"])
    return bool(is_locked)


def _lock_next_entry(channel: str) -> OutboxEntry | None:
    rows = execute_prepared(LOCK_NEXT_ENTRY_SQL, [channel, timezone.now()])
    if not rows:
        return None
    entry = OutboxEntry.from_db(DEFAULT_DB_ALIAS, ENTRY_COLUMNS, rows[0])
    # Django's connections return jsonb as text.
    entry.payload, entry.context = json.loads(entry.payload), json.loads(entry.context)
    return entry


def _deliver_entry(entry: OutboxEntry, sender: ChannelSender) -> None:
    handler: EntryHandler = import_string(settings.OUTBOX_HANDLERS[entry.handler])(entry)
    if entry.expires_at <= timezone.now():
        _finish_entry(entry, OutboxEntry.Status.EXPIRED)
    elif _has_successor(entry) or not handler.is_current():
        _finish_entry(entry, OutboxEntry.Status.SUPERSEDED)
    elif not handler.postpone_if_needed():
        sender.send(entry)
        handler.record_success()
        _finish_entry(entry, OutboxEntry.Status.SENT)


def _has_successor(entry: OutboxEntry) -> bool:
    if not entry.topic:
        return False
    return OutboxEntry.objects.filter(topic=entry.topic, channel=entry.channel, id__gt=entry.id).exists()


def _log_failure(entry: OutboxEntry, error: BaseException) -> None:
    # The error's text can quote the recipient's address, so only its type is logged.
    logger.warning("Outbox entry_id=%s channel=%s failed with %s", entry.id, entry.channel, type(error).__name__)


@transaction.atomic
def _record_failure(failed_entry: OutboxEntry, *, is_permanent: bool) -> None:
    # The rollback released the entry's lock, so another run may have taken it since.
    entries = get_pending_entries(failed_entry.channel).select_for_update(skip_locked=True)
    entry = entries.filter(id=failed_entry.id).first()
    if entry is None:
        return
    entry.attempt_count += 1
    entry.next_attempt_at = timezone.now() + min(RETRY_DELAY_STEP * entry.attempt_count, MAX_RETRY_DELAY)
    entry.save(update_fields=["attempt_count", "next_attempt_at"])
    if is_permanent or entry.attempt_count >= MAX_ATTEMPT_COUNT:
        _finish_entry(entry, OutboxEntry.Status.FAILED)


def _finish_entry(entry: OutboxEntry, status: OutboxEntry.Status) -> None:
    execute_prepared(FINISH_ENTRY_SQL, [status.value, entry.id])
