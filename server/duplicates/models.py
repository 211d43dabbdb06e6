from uuid import UUID

from django.db import models
from django.db.models import Q

from patients.models import Patient

NAMESAKE_KEY = ["practice_id", "normalized_name", "date_of_birth"]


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


class NamesakeGroup(models.Model):
    """How many of a practice's patients have one name and date of birth. Triggers on the patient table maintain it.

    Concurrent writers of one name and date lock the same row, so the count holds although neither sees the other.
    """

    practice_id = models.UUIDField()
    normalized_name = models.TextField(db_collation="C")
    date_of_birth = models.DateField()
    patient_count = models.IntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=NAMESAKE_KEY, name="namesake_group_once")]
        indexes = [models.Index(fields=NAMESAKE_KEY, condition=Q(patient_count__gt=1), name="namesake_group_repeated")]


class MergedRecord(models.Model):
    """The id of a record that was merged into `patient`. Its audit entries keep that id, as they cannot change."""

    id = models.UUIDField(primary_key=True)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="merged_records")
