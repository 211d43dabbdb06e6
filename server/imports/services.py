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
from imports.models import ErrorPage, ImportStatus, PatientImport
from imports.rows import Analysis, ImportOptions, RowError, analyze_table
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

ERROR_PAGE_SIZE = 50
DRAFT_LIFETIME = timedelta(hours=2)
# How long a confirmed import waits for a worker that can finish it.
RUN_LIFETIME = timedelta(hours=24)


class ImportStartedError(ConflictError):
    default_code = "import_started"
    default_message = "This import has already started."


@dataclass(frozen=True)
class Preview:
    patient_import: PatientImport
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
    return _build_preview(patient_import, table, options)


@transaction.atomic
def set_import_options(*, actor: Member, import_id: UUID, options: ImportOptions) -> Preview:
    patient_import = _lock_import(actor, import_id)
    _check_is_draft(patient_import)
    return _build_preview(patient_import, load_table(import_id), options)


def get_error_page(patient_import: PatientImport, index: int) -> ErrorPage:
    _check_is_draft(patient_import)
    return patient_import.error_pages.filter(index=index).first() or ErrorPage(errors=[], is_last=True)


@transaction.atomic
def confirm_import(*, actor: Member, import_id: UUID, options: ImportOptions) -> PatientImport:
    """Start the import with the `options` of the preview that the admin saw. A repeat has no second effect."""
    patient_import = _lock_import(actor, import_id)
    has_same_options = patient_import.options == asdict(options)
    if patient_import.status != ImportStatus.DRAFT and has_same_options:
        return patient_import
    _check_is_draft(patient_import)
    if not has_same_options or not patient_import.is_complete:
        _check_is_complete(_build_preview(patient_import, load_table(import_id), options).analysis)
    changes = {"status": ImportStatus.RUNNING, "confirmed_by": actor, "expires_at": timezone.now() + RUN_LIFETIME}
    save_changes(patient_import, changes)
    patient_import.error_pages.all().delete()
    run_after_commit(partial(queue_import_task, import_id))
    return patient_import


@transaction.atomic
def discard_import(*, actor: Member, import_id: UUID) -> None:
    patient_import = _lock_import(actor, import_id)
    if patient_import.status != ImportStatus.DRAFT:
        raise ImportStartedError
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


def _check_is_draft(patient_import: PatientImport) -> None:
    if patient_import.status != ImportStatus.DRAFT:
        raise ImportStartedError
    if patient_import.expires_at <= timezone.now():
        raise ImportExpiredError


def _check_is_complete(analysis: Analysis) -> None:
    if analysis.missing_fields:
        raise InvalidInputError("Choose the columns for the name and the date of birth.", code="columns_required")
    if analysis.needs_code_page:
        message = "This file doesn’t say which letters its names use. Choose a spelling, or save it as CSV UTF-8."
        raise InvalidInputError(message, code="code_page_required")
    if not analysis.is_complete:
        raise InvalidInputError("Choose how to read the dates of birth.", code="date_format_required")


@transaction.atomic
def _build_preview(patient_import: PatientImport, table: Table, options: ImportOptions) -> Preview:
    """Analyze `table`, and save what the confirmation and the error list need of the result."""
    for field_name, index in options.columns.items():
        if index is not None and index >= len(table.headers):
            raise InvalidInputError(fields={f"columns.{field_name}": "Choose one of the file’s columns."})
    analysis = analyze_table(table, options, patient_import.practice)
    changes = {"options": asdict(options), "is_complete": analysis.is_complete, **get_counts(analysis)}
    save_changes(patient_import, changes)
    _replace_error_pages(patient_import, analysis.errors)
    return Preview(patient_import, analysis)


def _replace_error_pages(patient_import: PatientImport, errors: list[RowError]) -> None:
    patient_import.error_pages.all().delete()
    ErrorPage.objects.bulk_create(
        ErrorPage(
            patient_import=patient_import,
            index=start_index // ERROR_PAGE_SIZE,
            errors=[vars(error) for error in errors[start_index : start_index + ERROR_PAGE_SIZE]],
            is_last=start_index + ERROR_PAGE_SIZE >= len(errors),
        )
        for start_index in range(0, len(errors), ERROR_PAGE_SIZE)
    )


def _lock_import(actor: Member, import_id: UUID) -> PatientImport:
    return get_or_raise_not_found(get_accessible_imports(actor).select_for_update(of=["self"]), id=import_id)
