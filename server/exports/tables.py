"""The files of a practice export. Columns are listed by name, so that a new secret is never exported by default."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db.models import Model

from clinical.models import Exam, ExamVersion, HistoryEntry, Plan, PlanVersion, Prescription
from clinical.models.refraction import REFRACTION_FIELDS
from core.text import to_camel_case
from duplicates.models import DistinctPatient, MergedRecord
from members.models import Guardianship, Invite, Member
from messaging.models import Message, MessageRead
from patients.models import AuditEntry, Patient
from practices.models import Optometrist, Practice, Service
from recalls.models import Recall
from scheduling.models import Appointment, TimeOff, WeeklyHours
from waitlist.models import WaitlistEntry, WaitlistOffer


@dataclass(frozen=True)
class Table:
    file_name: str
    model: type[Model]
    # The lookup from `model` to its practice's id.
    practice_lookup: str
    # Lookups, separated by spaces.
    column_names: str
    ordering: Sequence[str] = ("created_at", "id")

    @property
    def columns(self) -> list[str]:
        return self.column_names.split()

    @property
    def headers(self) -> list[str]:
        return [to_camel_case(column.replace("__", "_")) for column in self.columns]


AUTHOR = "author_id author_name created_at"
ENTRY = f"{AUTHOR} entered_in_error_at entered_in_error_by"
REFRACTION = " ".join(REFRACTION_FIELDS)

TABLES = [
    Table(
        "practice.csv",
        Practice,
        "id",
        "id name time_zone phone address reminder_lead_hours cancel_cutoff_hours created_at",
    ),
    Table("services.csv", Service, "practice_id", "id name duration_min active", ["name", "id"]),
    Table(
        "optometrists.csv",
        Optometrist,
        "practice_id",
        "id display_name specialties years_experience bio license_number service_ids active",
        ["display_name", "id"],
    ),
    Table(
        "weekly-hours.csv",
        WeeklyHours,
        "optometrist__practice_id",
        "id optometrist_id weekday start_minute end_minute",
        ["optometrist_id", "weekday", "start_minute"],
    ),
    Table(
        "time-off.csv",
        TimeOff,
        "optometrist__practice_id",
        "id optometrist_id start_at end_at note",
        ["start_at", "id"],
    ),
    # The importer recognizes this file by exactly these columns.
    Table("patients.csv", Patient, "practice_id", "id full_name date_of_birth email phone archived created_at"),
    Table("merged-records.csv", MergedRecord, "patient__practice_id", "id patient_id", ["id"]),
    Table("distinct-patients.csv", DistinctPatient, "patient__practice_id", "patient_id other_id", ["id"]),
    Table(
        "members.csv",
        Member,
        "practice_id",
        "id account__email role is_owner patient_id optometrist_id guardian_name push_enabled email_enabled "
        "guardian_phone",
        ["role", "account__email"],
    ),
    Table(
        "guardianships.csv",
        Guardianship,
        "patient__practice_id",
        "id member_id patient_id can_read_care approved_on created_at",
    ),
    Table(
        "invites.csv",
        Invite,
        "practice_id",
        "id role patient_id optometrist_id for_guardian created_by_id expires_at used_at revoked",
        ["expires_at", "id"],
    ),
    Table(
        "appointments.csv",
        Appointment,
        "practice_id",
        "id patient_id optometrist_id service_id start_at end_at status reason reminder_sent_at "
        "confirmed_at revision created_by_id booked_by_patient outside_hours_approved created_at updated_at",
        ["start_at", "id"],
    ),
    Table(
        "waitlist-entries.csv",
        WaitlistEntry,
        "practice_id",
        "id patient_id service_id optometrist_id appointment_id from_date created_at closed_at",
    ),
    Table(
        "waitlist-offers.csv",
        WaitlistOffer,
        "entry__practice_id",
        "id entry_id optometrist_id start_at is_declined created_at",
    ),
    Table("history.csv", HistoryEntry, "patient__practice_id", f"id patient_id kind text recorded_at {ENTRY}"),
    Table("exams.csv", Exam, "patient__practice_id", f"id patient_id appointment_id exam_date version {ENTRY}"),
    Table(
        "exam-versions.csv",
        ExamVersion,
        "exam__patient__practice_id",
        f"id exam_id version {REFRACTION} od_acuity os_acuity iop_od iop_os notes {AUTHOR}",
    ),
    Table("plans.csv", Plan, "patient__practice_id", f"id patient_id version published_version {ENTRY}"),
    Table(
        "plan-versions.csv",
        PlanVersion,
        "plan__patient__practice_id",
        f"id plan_id version optometrist_id title diagnosis goals items status follow_up_date {AUTHOR}",
    ),
    Table(
        "prescriptions.csv",
        Prescription,
        "patient__practice_id",
        f"id patient_id exam_id exam_version supersedes_id exam_date issued_on expires_on {REFRACTION} remarks "
        f"patient_name patient_date_of_birth license_number practice_name practice_address practice_phone {ENTRY}",
    ),
    Table(
        "recalls.csv",
        Recall,
        "practice_id",
        "id patient_id plan_id exam_id optometrist_id due_date window_start_date status is_current "
        "notice_queued_at notified_at created_at",
    ),
    Table(
        "messages.csv",
        Message,
        "practice_id",
        "id patient_id kind sender_id sender_name subject body appointment_id sent_at recipient_count read_count",
        ["sent_at", "id"],
    ),
    Table("message-reads.csv", MessageRead, "message__practice_id", "message_id patient_id read_at", ["id"]),
    Table(
        "audit-log.csv", AuditEntry, "practice_id", "patient_id actor_id actor_name action subject created_at", ["id"]
    ),
]
