from uuid import UUID

from celery import shared_task

from exports.execution import run_export
from exports.models import ExportStatus, PracticeExport
from exports.services import purge_expired_exports, queue_export_task


@shared_task
def export_practice(export_id: str) -> None:
    run_export(UUID(export_id))


@shared_task
def sweep_exports() -> None:
    """Queue every unfinished export again: its task may have been lost, or its attempt may have failed."""
    for export_id in PracticeExport.objects.filter(status=ExportStatus.BUILDING).values_list("id", flat=True):
        queue_export_task(export_id)


@shared_task
def purge_exports() -> None:
    purge_expired_exports()
