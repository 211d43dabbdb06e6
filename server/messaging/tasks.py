from celery import shared_task

from messaging.pushes import purge_expired_pushes


@shared_task
def purge_pushes() -> None:
    purge_expired_pushes()
