from celery import shared_task

from waitlist.entries import purge_ended_entries
from waitlist.rounds import offer_due_openings


@shared_task
def offer_openings() -> None:
    offer_due_openings()


@shared_task
def purge_waitlist() -> None:
    purge_ended_entries()
