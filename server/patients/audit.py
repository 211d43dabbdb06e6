"""The audit log. Every staff read or change of a patient's record calls `record_audit_entry`."""

from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from django.db import connection, models
from django.utils import timezone

from patients.models import AuditEntry

# An import or export writes one entry per patient, and `bulk_create` would prepare each value of each entry.
INSERT_ENTRIES_SQL = """
    INSERT INTO patients_auditentry (practice_id, actor_id, actor_name, action, subject, created_at, patient_id)
    SELECT %s, %s, %s, %s, %s, %s, unnest(%s::uuid[])
"""


class Actor(Protocol):
    """A `members.Member`, which this package cannot import."""

    @property
    def id(self) -> UUID: ...
    @property
    def practice_id(self) -> UUID: ...
    @property
    def is_staff(self) -> bool: ...
    @property
    def display_name(self) -> str: ...


class AuditAction(models.TextChoices):
    READ = "read", "Viewed"
    CREATE = "create", "Added"
    UPDATE = "update", "Changed"
    MARK_IN_ERROR = "mark_in_error", "Marked as entered in error:"
    ARCHIVE = "archive", "Archived"
    RESTORE = "restore", "Restored"
    DELETE = "delete", "Deleted"
    IMPORT = "import", "Imported"
    EXPORT = "export", "Exported"
    MERGE = "merge", "Merged"
    DISMISS = "dismiss", "Ruled out"
    INVITE = "invite", "Invited"
    GRANT = "grant", "Granted"
    RENEW = "renew", "Renewed"
    REVOKE = "revoke", "Revoked"
    CLOSE = "close", "Closed"


class AuditSubject(models.TextChoices):
    RECORD = "record", "the record"
    DUPLICATE = "duplicate", "a duplicate record"
    DETAILS = "details", "the patient’s details"
    HISTORY = "history", "the history"
    HISTORY_ENTRY = "history_entry", "a history entry"
    EXAMS = "exams", "the exams"
    EXAM = "exam", "an exam"
    PLANS = "plans", "the treatment plans"
    PLAN = "plan", "a treatment plan"
    PRESCRIPTIONS = "prescriptions", "the prescriptions"
    PRESCRIPTION = "prescription", "a prescription"
    APPOINTMENTS = "appointments", "the visits"
    APPOINTMENT = "appointment", "a visit"
    WAITLIST_ENTRY = "waitlist_entry", "a waitlist entry"
    RECALL = "recall", "the recall"
    GUARDIAN = "guardian", "a guardian"
    GUARDIAN_ACCESS = "guardian_access", "a guardian’s access"
    GUARDIAN_CARE_ACCESS = "guardian_care_access", "a guardian’s access to care"


def record_audit_entry(*, actor: Actor, patient_id: UUID, action: AuditAction, subject: AuditSubject) -> None:
    """Call it in the transaction of the change. Nothing is written when `actor` is a patient."""
    record_audit_entries(actor=actor, patient_ids=[patient_id], action=action, subject=subject)


def record_audit_entries(
    *, actor: Actor, patient_ids: Iterable[UUID], action: AuditAction, subject: AuditSubject
) -> None:
    if not actor.is_staff:
        return
    values = (actor.practice_id, actor.id, actor.display_name, action.value, subject.value, timezone.now())
    with connection.cursor() as cursor:
        cursor.execute(INSERT_ENTRIES_SQL, [*values, list(patient_ids)])


def describe_audit_entry(entry: AuditEntry) -> str:
    return f"{AuditAction(entry.action).label} {AuditSubject(entry.subject).label}"
