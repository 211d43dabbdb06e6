from datetime import timedelta
from typing import IO
from uuid import UUID

from celery import current_app
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from clinical.deletion import delete_patient
from core.background import run_after_commit
from core.database import save_changes
from core.errors import NotFoundError
from core.events import get_staff_group, publish_change
from exports.files import delete_file_after_commit, get_file_path, list_file_paths
from exports.models import ExportStatus, PracticeExport
from members.memberships import lock_practice
from members.models import Member

EXPORT_LIFETIME = timedelta(hours=24)


def get_accessible_exports(member: Member) -> QuerySet[PracticeExport]:
    return PracticeExport.objects.filter(requested_by=member, expires_at__gt=timezone.now())


def open_export_file(export: PracticeExport) -> IO[bytes]:
    if export.status != ExportStatus.READY or export.file_id is None:
        raise NotFoundError
    try:
        return default_storage.open(get_file_path(export.file_id))
    except FileNotFoundError:
        raise NotFoundError from None


@transaction.atomic
def request_export(*, actor: Member) -> PracticeExport:
    """Replace the practice's export with a new one, unless `actor` already has one that is being built."""
    lock_practice(actor.practice)
    if running_export := get_accessible_exports(actor).filter(status=ExportStatus.BUILDING).first():
        return running_export
    _delete_exports(PracticeExport.objects.filter(practice_id=actor.practice_id))
    export = PracticeExport.objects.create(
        practice_id=actor.practice_id, requested_by=actor, expires_at=timezone.now() + EXPORT_LIFETIME
    )
    run_after_commit(lambda: queue_export_task(export.id))
    publish_export_change(export)
    return export


@transaction.atomic
def delete_patient_and_export(*, actor: Member, patient_id: UUID, confirmed_name: str) -> None:
    """Delete the patient and the file of the practice's export. An export that is being built starts again."""
    # Without the lock, an export requested before this commits could still take a snapshot that has the patient.
    lock_practice(actor.practice)
    delete_patient(actor=actor, patient_id=patient_id, confirmed_name=confirmed_name)
    export = PracticeExport.objects.select_for_update().filter(practice_id=actor.practice_id).first()
    if export is None:
        return
    delete_file_after_commit(export.file_id)
    status = ExportStatus.WITHDRAWN if export.status == ExportStatus.READY else export.status
    save_changes(export, {"status": status, "file_id": None, "size_bytes": None, "attempt_count": 0})
    publish_export_change(export)


def purge_expired_exports() -> None:
    """Also delete the files that no row names, which a killed worker or a failed deletion leaves."""
    _delete_exports(PracticeExport.objects.filter(expires_at__lte=timezone.now()))
    # Listed first: an attempt stores its file_id before its file, so a file in use is never taken for an orphan.
    stored_paths = list_file_paths()
    file_ids = PracticeExport.objects.values_list("file_id", flat=True)
    for path in stored_paths - {get_file_path(file_id) for file_id in file_ids if file_id}:
        default_storage.delete(path)


def queue_export_task(export_id: UUID) -> None:
    current_app.send_task("exports.tasks.export_practice", args=[str(export_id)])


def publish_export_change(export: PracticeExport) -> None:
    publish_change([get_staff_group(export.practice_id)], ["exports"])


@transaction.atomic
def _delete_exports(exports: QuerySet[PracticeExport]) -> None:
    # The lock keeps `file_id` current until the row is gone.
    for export in exports.select_for_update():
        export.delete()
