from uuid import UUID

from celery import shared_task

from imports.execution import run_import
from imports.models import ImportStatus, PatientImport
from imports.services import purge_expired_imports, queue_import_task


@shared_task
def import_patients(import_id: str) -> None:
    run_import(UUID(import_id))


@shared_task
def sweep_imports() -> None:
    """Queue every confirmed import again: its task may never have reached Redis, or its worker may have died."""
    running_imports = PatientImport.objects.filter(status=ImportStatus.RUNNING).order_by("created_at")
    for import_id in running_imports.values_list("id", flat=True):
        queue_import_task(import_id)


@shared_task
def purge_imports() -> None:
    purge_expired_imports()
