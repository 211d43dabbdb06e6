from celery import shared_task

from scheduling.reminders import enqueue_due_reminders


@shared_task
def send_reminders() -> None:
    enqueue_due_reminders()
