from celery import shared_task

from core.outbox import send_due_entries


@shared_task
def send_outbox() -> None:
    send_due_entries()
