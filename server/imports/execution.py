"""Runs a confirmed import in one transaction, which also sets its final status."""

import logging
from contextlib import closing
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS, InterfaceError, OperationalError, connection, connections, transaction

from core.database import save_changes
from core.errors import NotAllowedError
from core.events import get_staff_group, publish_change
from imports.models import ImportStatus, PatientImport
from imports.rows import ImportOptions, ValidRow, analyze_table
from imports.services import delete_table_after_commit, get_counts
from imports.tables import load_table
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entries
from patients.models import Patient
from patients.services import bulk_create_patients

logger = logging.getLogger(__name__)

BATCH_SIZE = 2000
PROGRESS_SQL = "UPDATE imports_patientimport SET progress = %s WHERE id = %s"


@transaction.atomic
def run_import(import_id: UUID) -> None:
    """Do nothing if the import has ended or its practice has another run. The sweep queues it again if needed."""
    running_imports = PatientImport.objects.filter(id=import_id, status=ImportStatus.RUNNING)
    practice_id = running_imports.values_list("practice_id", flat=True).first()
    if practice_id is None or not _try_lock_imports(practice_id):
        return
    # Read under the lock, since the run that held it may have finished this import.
    patient_import = running_imports.first()
    if patient_import is None:
        return
    try:
        _import_rows(patient_import)
    except (OperationalError, InterfaceError, OSError):
        # An outage of the database or the file storage passes, so the import stays due.
        raise
    except Exception:
        logger.exception("Import import_id=%s failed", import_id)
        running_imports.update(status=ImportStatus.FAILED)
    delete_table_after_commit(import_id)
    publish_change([get_staff_group(practice_id)], ["imports", "invitations", "patients"])


def _try_lock_imports(practice_id: UUID) -> bool:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(hashtext(%s))", [f"imports:{practice_id}"])
        return bool(cursor.fetchone()[0])


@transaction.atomic
def _import_rows(patient_import: PatientImport) -> None:
    actor = patient_import.confirmed_by
    if actor is None:
        raise NotAllowedError
    table = load_table(patient_import.id)
    analysis = analyze_table(table, ImportOptions(**patient_import.options), patient_import.practice)
    rows = analysis.new_rows
    # What this transaction writes is invisible until it commits, so progress needs a connection of its own.
    with closing(connections.create_connection(DEFAULT_DB_ALIAS)) as progress_connection:
        for start_index in range(0, len(rows), BATCH_SIZE):
            with progress_connection.cursor() as cursor:
                cursor.execute(PROGRESS_SQL, [start_index / len(rows), patient_import.id])
            _create_patients(actor, rows[start_index : start_index + BATCH_SIZE])
    save_changes(patient_import, {"status": ImportStatus.COMPLETED, "progress": 1, **get_counts(analysis)})


def _create_patients(actor: Member, rows: list[ValidRow]) -> None:
    patients = [
        Patient(
            practice_id=actor.practice_id,
            full_name=row.full_name,
            date_of_birth=row.date_of_birth,
            email=row.email,
            phone=row.phone,
            archived=row.archived,
        )
        for row in rows
    ]
    bulk_create_patients(patients)
    patient_ids = [patient.id for patient in patients]
    record_audit_entries(actor=actor, patient_ids=patient_ids, action=AuditAction.IMPORT, subject=AuditSubject.RECORD)
