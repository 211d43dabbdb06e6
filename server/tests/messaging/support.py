from core.outbox import send_due_entries
from scheduling.reminders import enqueue_due_reminders


def run_reminder_job():
    enqueue_due_reminders()
    send_due_entries()
