"""Builds a requested export. Any number of workers may be asked to, any number of times."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import islice
from tempfile import TemporaryFile
from uuid import UUID, uuid4

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.utils import timezone

from core.database import save_changes
from exports.archive import BATCH_SIZE, write_archive
from exports.files import get_file_path
from exports.models import ExportStatus, PracticeExport
from exports.services import EXPORT_LIFETIME, publish_export_change
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entries
from patients.models import Patient

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3


def run_export(export_id: UUID) -> None:
    """Make one attempt, unless the export has ended or another worker has it. The sweep makes the next one."""
    with _try_lock_export(export_id) as is_locked:
        file_id = uuid4()
        export = _start_attempt(export_id, file_id) if is_locked else None
        if export is None:
            return
        try:
            size_bytes = _store_archive(export.requested_by, file_id)
        except Exception:
            logger.exception("Export export_id=%s failed", export_id)
            default_storage.delete(get_file_path(file_id))
            return
        is_current = PracticeExport.objects.filter(id=export_id, file_id=file_id).update(
            status=ExportStatus.READY, size_bytes=size_bytes, expires_at=timezone.now() + EXPORT_LIFETIME
        )
        if is_current:
            publish_export_change(export)
        else:
            default_storage.delete(get_file_path(file_id))


@contextmanager
def _try_lock_export(export_id: UUID) -> Iterator[bool]:
    """A session lock spans an attempt's transactions, and PostgreSQL releases it when the worker dies."""
    lock_name = f"exports:{export_id}"
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(hashtext(%s))", [lock_name])
        is_locked = cursor.fetchone()[0]
    try:
        yield is_locked
    finally:
        if is_locked:
            with connection.cursor() as cursor:
                cursor.execute("SELECT pg_advisory_unlock(hashtext(%s))", [lock_name])


@transaction.atomic
def _start_attempt(export_id: UUID, file_id: UUID) -> PracticeExport | None:
    """Commits before the work starts, so that an attempt that kills its worker counts too."""
    exports = PracticeExport.objects.select_for_update(of=["self"]).select_related("requested_by")
    export = exports.filter(id=export_id, status=ExportStatus.BUILDING).first()
    if export is None:
        return None
    if export.attempt_count >= MAX_ATTEMPT_COUNT:
        save_changes(export, {"status": ExportStatus.FAILED, "file_id": None})
        publish_export_change(export)
        return None
    save_changes(export, {"attempt_count": export.attempt_count + 1, "file_id": file_id})
    return export


@transaction.atomic(durable=True)
def _store_archive(actor: Member, file_id: UUID) -> int:
    """Return the file's size in bytes. All tables and the audited patients come from one snapshot."""
    with connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
    with TemporaryFile() as archive:
        write_archive(actor.practice_id, archive)
        size_bytes = archive.tell()
        default_storage.save(get_file_path(file_id), File(archive))
    patient_ids = (
        Patient.objects.filter(practice_id=actor.practice_id).values_list("id", flat=True).iterator(BATCH_SIZE)
    )
    while batch := list(islice(patient_ids, BATCH_SIZE)):
        record_audit_entries(actor=actor, patient_ids=batch, action=AuditAction.EXPORT, subject=AuditSubject.RECORD)
    return size_bytes
