from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.models import UuidModel

REMINDER_LEAD_HOURS_RANGE = (1, 72)
CANCEL_CUTOFF_HOURS_RANGE = (0, 72)
MAX_DISPLAY_NAME_LENGTH = 100
YEARS_EXPERIENCE_RANGE = (0, 60)
SERVICE_DURATIONS_MIN = range(10, 181, 5)


class Practice(UuidModel):
    name = models.CharField(max_length=100)
    time_zone = models.CharField(max_length=64)
    phone = models.CharField(max_length=20, blank=True)
    address = models.CharField(max_length=300, blank=True)
    reminder_lead_hours = models.PositiveSmallIntegerField(default=24)
    cancel_cutoff_hours = models.PositiveSmallIntegerField(default=12)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(reminder_lead_hours__range=REMINDER_LEAD_HOURS_RANGE), name="practice_reminder_lead_range"
            ),
            models.CheckConstraint(
                condition=Q(cancel_cutoff_hours__range=CANCEL_CUTOFF_HOURS_RANGE), name="practice_cancel_cutoff_range"
            ),
        ]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def get_local_date(self) -> date:
        return timezone.localdate(timezone=self.zone)


class Service(UuidModel):
    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="services")
    name = models.CharField(max_length=60)
    duration_min = models.PositiveSmallIntegerField()
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(duration_min__in=list(SERVICE_DURATIONS_MIN)), name="service_duration_range"
            )
        ]


class Optometrist(UuidModel):
    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="optometrists")
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    specialties = ArrayField(models.CharField(max_length=40), default=list, blank=True)
    years_experience = models.PositiveSmallIntegerField(default=0)
    bio = models.CharField(max_length=1000, blank=True)
    license_number = models.CharField(max_length=40, blank=True)
    photo_id = models.UUIDField(null=True)
    # Services are deactivated, never deleted, so these ids cannot dangle.
    service_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(years_experience__range=YEARS_EXPERIENCE_RANGE), name="optometrist_experience_range"
            )
        ]
