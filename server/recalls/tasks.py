from celery import shared_task

from recalls import notices


@shared_task
def send_recall_notices() -> None:
    notices.enqueue_recall_notices()


@shared_task
def close_seen_recalls() -> None:
    notices.close_seen_recalls()
