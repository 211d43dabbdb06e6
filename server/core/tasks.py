from celery import shared_task
from django.conf import settings

from core.outbox import get_due_entries, purge_expired_entries, queue_channel_task, send_channel_entries

# A long backlog is sent as a chain of short tasks, so that other tasks get a worker slot in between.
MAX_RUN_SECONDS = 5


@shared_task
def send_channel(channel: str) -> None:
    if send_channel_entries(channel, max_seconds=MAX_RUN_SECONDS):
        queue_channel_task(channel)


@shared_task
def sweep_outbox() -> None:
    for channel in settings.OUTBOX_SENDERS:
        if get_due_entries(channel).exists():
            queue_channel_task(channel)


@shared_task
def purge_outbox() -> None:
    purge_expired_entries()
