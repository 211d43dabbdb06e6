"""An import from its upload to its confirmation, and the deletion of its stored cells."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from celery import current_app
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.background import run_after_commit
from core.database import get_or_raise_not_found, save_changes
from core.errors import ConflictError, InvalidInputError
from imports.columns import match_columns
from imports.models import ImportStatus, PatientImport
from imports.rows import Analysis, ImportOptions, analyze_table
from imports.tables import (
    ImportExpiredError,
    Table,
    delete_table,
    list_stored_import_ids,
    load_table,
    parse_table,
    save_table,
)
from members.models import Member

DRAFT_LIFETIME = timedelta(hours=2)
# How long a confirmed import waits for a worker that can finish it.
RUN_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class Preview:
    patient_import: PatientImport
    table: Table
    analysis: Analysis


def get_accessible_imports(member: Member) -> QuerySet[PatientImport]:
    return PatientImport.objects.filter(practice_id=member.practice_id).select_related("practice")


def create_import(*, actor: Member, file_name: str, content: bytes) -> Preview:
    table = parse_table(content)
    options = ImportOptions(match_columns(table.headers))
    # The row is committed first, because the purge deletes every file that has none.
    patient_import = PatientImport.objects.create(
        practice=actor.practice,
        file_name=file_name,
        options=asdict(options),
        expires_at=timezone.now() + DRAFT_LIFETIME,
    )
    save_table(patient_import.id, table)
    return Preview(patient_import, table, analyze_table(table, options, actor.practice))


def get_preview(patient_import: PatientImport, options: ImportOptions) -> Preview:
    if patient_import.status != ImportStatus.DRAFT:
        raise ConflictError("This import has already started.", code="import_started")
    if patient_import.expires_at <= timezone.now():
        raise ImportExpiredError
    table = load_table(patient_import.id)
    for field_name, index in options.columns.items():
        if index is not None and index >= len(table.headers):
            raise InvalidInputError(fields={f"columns.{field_name}": "Choose one of the file’s columns."})
    return Preview(patient_import, table, analyze_table(table, options, patient_import.practice))


@transaction.atomic
def set_import_options(*, actor: Member, import_id: UUID, options: ImportOptions) -> Preview:
    preview = get_preview(_lock_import(actor, import_id), options)
    save_changes(preview.patient_import, {"options": asdict(options)})
    return preview


@transaction.atomic
def confirm_import(*, actor: Member, import_id: UUID, options: ImportOptions) -> PatientImport:
    """Start the import with the `options` of the preview that the admin saw. A repeat has no second effect."""
    patient_import = _lock_import(actor, import_id)
    if patient_import.status != ImportStatus.DRAFT and patient_import.options == asdict(options):
        return patient_import
    analysis = get_preview(patient_import, options).analysis
    if analysis.missing_fields:
        raise InvalidInputError("Choose the columns for the name and the date of birth.", code="columns_required")
    if not analysis.is_complete:
        raise InvalidInputError("Choose how to read the dates of birth.", code="date_format_required")
    changes = {
        "status": ImportStatus.RUNNING,
        "options": asdict(options),
        "confirmed_by": actor,
        "expires_at": timezone.now() + RUN_LIFETIME,
        **get_counts(analysis),
    }
    save_changes(patient_import, changes)
    run_after_commit(partial(queue_import_task, import_id))
    return patient_import


@transaction.atomic
def discard_import(*, actor: Member, import_id: UUID) -> None:
    patient_import = _lock_import(actor, import_id)
    if patient_import.status != ImportStatus.DRAFT:
        raise ConflictError("This import has already started.", code="import_started")
    patient_import.delete()
    delete_table_after_commit(import_id)


def get_counts(analysis: Analysis) -> dict[str, int]:
    return {name: getattr(analysis, name) for name in ("new_count", "duplicate_count", "invalid_count")}


def queue_import_task(import_id: UUID) -> None:
    current_app.send_task("imports.tasks.import_patients", args=[str(import_id)])


def delete_table_after_commit(import_id: UUID) -> None:
    transaction.on_commit(lambda: delete_table(import_id), robust=True)


def purge_expired_imports() -> None:
    """End the expired imports, and delete every stored file that no open import needs."""
    expired_imports = PatientImport.objects.filter(expires_at__lte=timezone.now())
    expired_imports.filter(status=ImportStatus.DRAFT).delete()
    expired_imports.filter(status=ImportStatus.RUNNING).update(status=ImportStatus.FAILED)
    stored_ids = list_stored_import_ids()
    open_imports = PatientImport.objects.filter(status__in=[ImportStatus.DRAFT, ImportStatus.RUNNING])
    for import_id in stored_ids - set(open_imports.values_list("id", flat=True)):
        delete_table(import_id)


def _lock_import(actor: Member, import_id: UUID) -> PatientImport:
    return get_or_raise_not_found(get_accessible_imports(actor).select_for_update(of=["self"]), id=import_id)
