from datetime import timedelta

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, IntegerRangeField, RangeOperators
from django.db import models
from django.db.models import F, Func, Q
from django.utils import timezone

from core.models import UuidModel
from members.models import Member
from patients.models import Patient
from practices.models import SERVICE_DURATIONS_MIN, Optometrist, Practice, Service

MINUTES_PER_DAY = 24 * 60
# Bounds an overlap search on both sides of `start_at`, so that its index scan never reads the history.
MAX_APPOINTMENT_DURATION = timedelta(minutes=SERVICE_DURATIONS_MIN[-1])

INSTANT_RANGE = Func("start_at", "end_at", function="TSTZRANGE", output_field=DateTimeRangeField())
MINUTE_RANGE = Func("start_minute", "end_minute", function="INT4RANGE", output_field=IntegerRangeField())


class WeeklyHours(UuidModel):
    """One half-open range of wall-clock minutes after midnight in the practice time zone. Weekday 0 is Monday."""

    optometrist = models.ForeignKey(Optometrist, on_delete=models.CASCADE, related_name="weekly_hours")
    weekday = models.PositiveSmallIntegerField()
    start_minute = models.PositiveSmallIntegerField()
    end_minute = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(weekday__lte=6), name="weekly_hours_weekday_range"),
            models.CheckConstraint(
                condition=Q(end_minute__gt=F("start_minute"), end_minute__lte=MINUTES_PER_DAY),
                name="weekly_hours_end_after_start",
            ),
            ExclusionConstraint(
                name="weekly_hours_no_overlap",
                expressions=[
                    ("optometrist", RangeOperators.EQUAL),
                    ("weekday", RangeOperators.EQUAL),
                    (MINUTE_RANGE, RangeOperators.OVERLAPS),
                ],
            ),
        ]


class TimeOff(UuidModel):
    optometrist = models.ForeignKey(Optometrist, on_delete=models.CASCADE, related_name="time_off", db_index=False)
    start_at = models.DateTimeField()
    end_at = models.DateTimeField()
    note = models.CharField(max_length=200, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(end_at__gt=F("start_at")), name="time_off_end_after_start"),
            ExclusionConstraint(
                name="time_off_no_overlap",
                expressions=[("optometrist", RangeOperators.EQUAL), (INSTANT_RANGE, RangeOperators.OVERLAPS)],
            ),
        ]
        indexes = [models.Index(fields=["optometrist", "end_at"], name="time_off_by_end")]


class AppointmentStatus(models.TextChoices):
    BOOKED = "booked"
    CHECKED_IN = "checked_in"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


# The statuses in which an appointment occupies its time.
ACTIVE_STATUSES = (AppointmentStatus.BOOKED, AppointmentStatus.CHECKED_IN)


class Appointment(UuidModel):
    practice = models.ForeignKey(Practice, on_delete=models.PROTECT, related_name="appointments", db_index=False)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="appointments", db_index=False)
    optometrist = models.ForeignKey(Optometrist, on_delete=models.PROTECT, related_name="appointments", db_index=False)
    service = models.ForeignKey(Service, on_delete=models.PROTECT, related_name="appointments")
    start_at = models.DateTimeField()
    end_at = models.DateTimeField()
    status = models.CharField(max_length=20, choices=AppointmentStatus, default=AppointmentStatus.BOOKED)
    reason = models.CharField(max_length=500, blank=True)
    reminder_sent_at = models.DateTimeField(null=True)
    # When the patient said that they will attend at `start_at`.
    confirmed_at = models.DateTimeField(null=True)
    # Incremented by each move, reassignment and cancellation: the changes that the patient is told about.
    revision = models.PositiveIntegerField(default=0)
    created_by = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="created_appointments")
    # Not derived from `created_by`, which becomes null when that member is removed.
    booked_by_patient = models.BooleanField(default=False)
    # Staff chose this time outside working time, so it needs no review until that working time changes.
    outside_hours_approved = models.BooleanField(default=False, db_default=False)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(end_at__gt=F("start_at"), end_at__lte=F("start_at") + MAX_APPOINTMENT_DURATION),
                name="appointment_duration_range",
            ),
            models.CheckConstraint(condition=Q(status__in=AppointmentStatus.values), name="appointment_known_status"),
            ExclusionConstraint(
                name="appointment_no_optometrist_overlap",
                expressions=[("optometrist", RangeOperators.EQUAL), (INSTANT_RANGE, RangeOperators.OVERLAPS)],
                condition=Q(status__in=ACTIVE_STATUSES),
            ),
            ExclusionConstraint(
                name="appointment_no_patient_overlap",
                expressions=[("patient", RangeOperators.EQUAL), (INSTANT_RANGE, RangeOperators.OVERLAPS)],
                condition=Q(status__in=ACTIVE_STATUSES),
            ),
        ]
        indexes = [
            models.Index(fields=["practice", "start_at"], name="appointment_by_practice"),
            models.Index(fields=["optometrist", "start_at"], name="appointment_by_optometrist"),
            # Without it, PostgreSQL finds the active ones by scanning a whole exclusion index, of all practices.
            models.Index(
                fields=["optometrist", "start_at", "id"],
                include=["end_at"],
                condition=Q(status__in=ACTIVE_STATUSES),
                name="appointment_active",
            ),
            models.Index(fields=["patient", "start_at"], name="appointment_by_patient"),
            models.Index(
                fields=["start_at"],
                condition=Q(status=AppointmentStatus.BOOKED, reminder_sent_at__isnull=True),
                name="appointment_reminder_due",
            ),
        ]


class Opening(models.Model):
    """Time that a change has freed. It is stored with that change, and deleted once the waitlist has no use for it."""

    optometrist = models.ForeignKey(Optometrist, on_delete=models.CASCADE, related_name="openings")
    # Sorted [start, end] pairs of Unix time. Other bookings or the working hours may still cover parts of them.
    intervals = ArrayField(ArrayField(models.BigIntegerField(), size=2))
    # The appointment whose move or cancellation freed the time.
    appointment = models.ForeignKey(Appointment, null=True, on_delete=models.CASCADE, related_name="openings")
    created_at = models.DateTimeField(default=timezone.now)
    due_at = models.DateTimeField(default=timezone.now, db_index=True)
