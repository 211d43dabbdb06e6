from datetime import date

from django.db import models
from django.db.models import F, Q

from clinical.models.base import ClinicalEntry
from clinical.models.exams import Exam
from clinical.models.refraction import RefractionModel, build_refraction_constraints
from patients.models import Patient


class PrescriptionStatus(models.TextChoices):
    VALID = "valid"
    EXPIRED = "expired"
    SUPERSEDED = "superseded"
    ENTERED_IN_ERROR = "entered_in_error"


class Prescription(ClinicalEntry, RefractionModel):
    """A copy of everything that the document prints, as it was on the day of issue.

    Triggers refuse every change to that copy, and every deletion except with the patient.
    """

    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="prescriptions", db_index=False)
    exam = models.ForeignKey(Exam, on_delete=models.CASCADE, related_name="prescriptions")
    exam_version = models.PositiveIntegerField()
    supersedes = models.OneToOneField("self", null=True, on_delete=models.CASCADE, related_name="correction")
    exam_date = models.DateField()
    issued_on = models.DateField()
    # The last day on which it is valid.
    expires_on = models.DateField()
    remarks = models.CharField(max_length=300, blank=True)
    patient_name = models.CharField(max_length=150)
    patient_date_of_birth = models.DateField()
    license_number = models.CharField(max_length=40)
    practice_name = models.CharField(max_length=100)
    practice_address = models.CharField(max_length=300)
    practice_phone = models.CharField(max_length=20)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(expires_on__gt=F("issued_on")), name="prescription_expires_after_issue"),
            # With the uniqueness of `supersedes`, this makes the prescriptions of an exam one chain of corrections.
            models.UniqueConstraint(fields=["exam"], condition=Q(supersedes=None), name="prescription_one_original"),
            *build_refraction_constraints("prescription"),
        ]
        indexes = [models.Index(fields=["patient", "created_at", "id"], name="prescription_by_patient")]

    @property
    def superseded_on(self) -> date | None:
        return self.correction.issued_on if hasattr(self, "correction") else None

    @property
    def is_exam_corrected(self) -> bool:
        return self.exam.version != self.exam_version

    def get_status(self, today: date) -> PrescriptionStatus:
        if self.entered_in_error:
            return PrescriptionStatus.ENTERED_IN_ERROR
        if self.superseded_on:
            return PrescriptionStatus.SUPERSEDED
        return PrescriptionStatus.EXPIRED if today > self.expires_on else PrescriptionStatus.VALID
