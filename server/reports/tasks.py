from celery import shared_task

from reports.patient_counts import update_changed_practices


@shared_task
def update_patient_counts() -> None:
    update_changed_practices()
