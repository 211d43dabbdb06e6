"""The tables behind `reports.patient_counts`. Their content is derived from the patients' records."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from practices.models import Practice


class PatientChange(models.Model):
    """A patient whose categories may have changed. Triggers only append these rows, so writers share no lock."""

    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="+", db_constraint=False)
    patient_id = models.UUIDField()


class CountedPatient(models.Model):
    """The categories under which PatientCounts includes a patient. It outlives them until they are subtracted."""

    patient_id = models.UUIDField(primary_key=True)
    practice = models.ForeignKey(
        Practice, on_delete=models.CASCADE, related_name="+", db_constraint=False, db_index=False
    )
    categories = ArrayField(models.TextField())
    # The date on which a guardianship ends, which changes the categories without any write.
    expires_on = models.DateField(null=True)

    class Meta:
        indexes = [models.Index(fields=["practice", "expires_on"], name="counted_patient_by_expiry")]


class PatientCounts(models.Model):
    practice = models.OneToOneField(Practice, primary_key=True, on_delete=models.CASCADE, related_name="+")
    count_by_category = models.JSONField(default=dict)
