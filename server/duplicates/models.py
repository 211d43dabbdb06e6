from uuid import UUID

from django.db import models

from patients.models import Patient


class DistinctPatient(models.Model):
    """`patient` and `other` share a name and date of birth but are different people. Stored in both directions."""

    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="distinctions", db_index=False)
    other = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="reverse_distinctions")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["patient", "other"], name="distinct_patient_once")]

    @classmethod
    def store_pair(cls, first_id: UUID, second_id: UUID) -> None:
        rows = [cls(patient_id=first_id, other_id=second_id), cls(patient_id=second_id, other_id=first_id)]
        DistinctPatient.objects.bulk_create(rows, ignore_conflicts=True)


class MergedRecord(models.Model):
    """The id of a record that was merged into `patient`. Its audit entries keep that id, as they cannot change."""

    id = models.UUIDField(primary_key=True)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="merged_records")
