from celery import shared_task

from members.retention import purge_expired_rows


@shared_task
def purge_rows() -> None:
    purge_expired_rows()
