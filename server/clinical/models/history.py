from django.db import models
from django.db.models import Q

from clinical.models.base import ClinicalEntry
from patients.models import Patient


class HistoryKind(models.TextChoices):
    CONDITION = "condition"
    SURGERY = "surgery"
    MEDICATION = "medication"
    ALLERGY = "allergy"
    FAMILY = "family"


class HistoryEntry(ClinicalEntry):
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="history_entries", db_index=False)
    kind = models.CharField(max_length=20, choices=HistoryKind)
    text = models.CharField(max_length=500)
    recorded_at = models.DateField()

    class Meta:
        constraints = [models.CheckConstraint(condition=Q(kind__in=HistoryKind.values), name="history_known_kind")]
        indexes = [models.Index(fields=["patient", "recorded_at", "id"], name="history_by_patient")]
