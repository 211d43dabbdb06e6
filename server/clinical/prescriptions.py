from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID, uuid4

from django.db import models, transaction
from django.db.models import QuerySet

from clinical.entries import filter_visible_entries, get_author_values, lock_entry, mark_entered_in_error
from clinical.models import Exam, ExamVersion, Prescription
from clinical.models.refraction import REFRACTION_FIELDS
from core.errors import ConflictError, InvalidInputError
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from patients.services import publish_record_change

# Five years with their leap days.
MAX_VALIDITY = timedelta(days=5 * 365 + 2)


class Obstacle(models.TextChoices):
    """A reason why a prescription cannot be issued. The label is shown to users."""

    EXAM_IN_ERROR = "exam_in_error", "This exam was marked as entered in error."
    EXAM_TOO_OLD = "exam_too_old", "This exam is more than five years old."
    NO_REFRACTION = "no_refraction", "This exam has no sphere for either eye."
    NO_LICENSE_NUMBER = "no_license_number", "Your profile has no license number."
    NO_PRACTICE_ADDRESS = "no_practice_address", "The practice has no address."
    NO_PRACTICE_PHONE = "no_practice_phone", "The practice has no phone number."


@dataclass(frozen=True)
class PrescriptionPreview:
    """What issuing a prescription from `exam` would do now."""

    exam: Exam
    measurements: ExamVersion
    supersedes: Prescription | None
    license_number: str
    earliest_expiry_date: date
    latest_expiry_date: date
    obstacles: list[Obstacle]


def get_accessible_prescriptions(member: Member) -> QuerySet[Prescription]:
    prescriptions = Prescription.objects.select_related("correction", "supersedes", "exam")
    return filter_visible_entries(prescriptions, member)


def build_preview(actor: Member, exam: Exam) -> PrescriptionPreview:
    practice = actor.practice
    measurements = exam.versions.get(version=exam.version)
    license_number = actor.optometrist.license_number if actor.optometrist else ""
    earliest_expiry_date = practice.get_local_date() + timedelta(days=1)
    latest_expiry_date = exam.exam_date + MAX_VALIDITY
    conditions = {
        Obstacle.EXAM_IN_ERROR: exam.entered_in_error,
        Obstacle.EXAM_TOO_OLD: latest_expiry_date < earliest_expiry_date,
        Obstacle.NO_REFRACTION: measurements.od_sphere is None and measurements.os_sphere is None,
        Obstacle.NO_LICENSE_NUMBER: not license_number,
        Obstacle.NO_PRACTICE_ADDRESS: not practice.address,
        Obstacle.NO_PRACTICE_PHONE: not practice.phone,
    }
    return PrescriptionPreview(
        exam=exam,
        measurements=measurements,
        supersedes=exam.prescriptions.filter(correction=None).first(),
        license_number=license_number,
        earliest_expiry_date=earliest_expiry_date,
        latest_expiry_date=latest_expiry_date,
        obstacles=[obstacle for obstacle, is_present in conditions.items() if is_present],
    )


@transaction.atomic
def issue_prescription(
    *,
    actor: Member,
    exam_id: UUID,
    exam_version: int,
    expires_on: date,
    remarks: str = "",
    supersedes_id: UUID | None = None,
    prescription_id: UUID | None = None,
) -> Prescription:
    """`exam_version` and `supersedes_id` are what the prescriber saw. If either is out of date, nothing is issued."""
    exam = lock_entry(filter_visible_entries(Exam.objects.select_related("patient"), actor), exam_id)
    preview = build_preview(actor, exam)
    _check_preview(preview, exam_version, supersedes_id, expires_on)
    patient, practice = exam.patient, actor.practice
    prescription = exam.prescriptions.create(
        id=prescription_id or uuid4(),
        patient=patient,
        exam_version=exam.version,
        supersedes=preview.supersedes,
        exam_date=exam.exam_date,
        issued_on=practice.get_local_date(),
        expires_on=expires_on,
        remarks=remarks,
        patient_name=patient.full_name,
        patient_date_of_birth=patient.date_of_birth,
        license_number=preview.license_number,
        practice_name=practice.name,
        practice_address=practice.address,
        practice_phone=practice.phone,
        **{name: getattr(preview.measurements, name) for name in REFRACTION_FIELDS},
        **get_author_values(actor),
    )
    _record_change(actor, prescription, AuditAction.CREATE)
    return prescription


@transaction.atomic
def mark_prescription_in_error(*, actor: Member, prescription_id: UUID) -> Prescription:
    prescription = lock_entry(get_accessible_prescriptions(actor), prescription_id)
    if mark_entered_in_error(prescription, actor):
        _record_change(actor, prescription, AuditAction.MARK_IN_ERROR)
    return prescription


def withdraw_exam_prescriptions(*, actor: Member, exam: Exam) -> None:
    """Mark the prescriptions of the locked `exam` in error, since they carry its values."""
    for prescription_id in exam.prescriptions.values_list("id", flat=True):
        mark_prescription_in_error(actor=actor, prescription_id=prescription_id)


def _check_preview(
    preview: PrescriptionPreview, exam_version: int, supersedes_id: UUID | None, expires_on: date
) -> None:
    if preview.obstacles:
        raise ConflictError(" ".join(obstacle.label for obstacle in preview.obstacles), code="cannot_issue")
    if exam_version != preview.exam.version:
        raise ConflictError("This exam was just corrected. Check the new values first.", code="stale_version")
    if supersedes_id != (preview.supersedes.id if preview.supersedes else None):
        raise ConflictError(
            "Another prescription was just issued from this exam. Check it first.", code="stale_version"
        )
    if not preview.earliest_expiry_date <= expires_on <= preview.latest_expiry_date:
        raise InvalidInputError(fields={"expires_on": "Choose a date after today and within five years of the exam."})


def _record_change(actor: Member, prescription: Prescription, action: AuditAction) -> None:
    record_audit_entry(
        actor=actor, patient_id=prescription.patient_id, action=action, subject=AuditSubject.PRESCRIPTION
    )
    publish_record_change(prescription.patient, ["prescriptions"])
