from django.db import models
from django.db.models import F, Q

from clinical.models.base import AuthoredModel, ClinicalEntry
from patients.models import Patient
from practices.models import Optometrist


class PlanStatus(models.TextChoices):
    DRAFT = "draft"
    ACTIVE = "active"
    COMPLETED = "completed"


class Plan(ClinicalEntry):
    """One treatment plan. Its content is in its versions."""

    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="plans")
    # The number of the latest version, which staff see.
    version = models.PositiveIntegerField(default=0)
    # The number of the latest version that is not a draft, which the patient sees.
    published_version = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(published_version__lte=F("version")), name="plan_published_version_range"
            )
        ]


class PlanVersion(AuthoredModel):
    """The plan as one save left it. A row is never changed."""

    plan = models.ForeignKey(Plan, on_delete=models.CASCADE, related_name="versions", db_index=False)
    version = models.PositiveIntegerField()
    optometrist = models.ForeignKey(Optometrist, on_delete=models.PROTECT, related_name="+")
    title = models.CharField(max_length=120)
    diagnosis = models.CharField(max_length=1000, blank=True)
    goals = models.CharField(max_length=1000, blank=True)
    # [{id, text, due_date, done}]. An item keeps its id across versions, so that edits can be compared and merged.
    items = models.JSONField(default=list)
    status = models.CharField(max_length=20, choices=PlanStatus)
    follow_up_date = models.DateField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["plan", "version"], name="plan_version_unique"),
            models.CheckConstraint(condition=Q(status__in=PlanStatus.values), name="plan_known_status"),
            models.CheckConstraint(condition=~Q(title=""), name="plan_has_title"),
        ]
