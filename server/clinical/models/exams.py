from django.db import models
from django.db.models import Q

from clinical.models.base import AuthoredModel, ClinicalEntry
from clinical.models.refraction import RefractionModel, build_refraction_constraints
from patients.models import Patient
from scheduling.models import Appointment

PRESSURE_RANGE_MMHG = (1, 80)


class Exam(ClinicalEntry):
    """One examination. Its measurements are in its versions."""

    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="exams", db_index=False)
    appointment = models.ForeignKey(Appointment, null=True, on_delete=models.SET_NULL, related_name="exams")
    # The date in the practice time zone. It can precede created_at, for an exam copied from paper.
    exam_date = models.DateField()
    # The number of the current version.
    version = models.PositiveIntegerField(default=1)

    class Meta:
        indexes = [models.Index(fields=["patient", "exam_date"], name="exam_by_patient")]


class ExamVersion(AuthoredModel, RefractionModel):
    """The measurements as one save left them. A row is never changed."""

    exam = models.ForeignKey(Exam, on_delete=models.CASCADE, related_name="versions", db_index=False)
    version = models.PositiveIntegerField()
    od_acuity = models.CharField(max_length=20, null=True)
    os_acuity = models.CharField(max_length=20, null=True)
    iop_od = models.PositiveSmallIntegerField(null=True)
    iop_os = models.PositiveSmallIntegerField(null=True)
    notes = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["exam", "version"], name="exam_version_unique"),
            models.CheckConstraint(condition=Q(iop_od__range=PRESSURE_RANGE_MMHG), name="exam_iop_od_range"),
            models.CheckConstraint(condition=Q(iop_os__range=PRESSURE_RANGE_MMHG), name="exam_iop_os_range"),
            *build_refraction_constraints("exam"),
        ]

    def get_eye_values(self, eye: str) -> dict[str, object]:
        return {**super().get_eye_values(eye), "acuity": getattr(self, f"{eye}_acuity")}
