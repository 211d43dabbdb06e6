"""The additive counts behind the overview. Each source returns them by optometrist and week."""

from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Count, DateField, F, OuterRef, Q, Subquery, Sum
from django.db.models.functions import TruncWeek
from django.utils import timezone

from practices.models import Practice
from scheduling.calendars import load_calendars
from scheduling.models import ACTIVE_STATUSES, Appointment, AppointmentStatus
from scheduling.wall_clock import get_day_bounds

WEEK = timedelta(weeks=1)
ARRIVED_STATUSES = (AppointmentStatus.CHECKED_IN, AppointmentStatus.COMPLETED)

# Keyed by optometrist id and the week's Monday. A count without an optometrist adds only to the practice's figures.
WeeklyCounts = dict[tuple[UUID | None, date], Counter[str]]


@dataclass(frozen=True)
class ReportRange:
    """Consecutive weeks in the practice time zone."""

    practice: Practice
    week_starts: Sequence[date]

    @property
    def start_at(self) -> datetime:
        return self.get_day_start(self.week_starts[0])

    @property
    def end_at(self) -> datetime:
        return self.get_day_start(self.week_starts[-1] + WEEK)

    def get_day_start(self, day: date) -> datetime:
        return get_day_bounds(day, self.practice.zone)[0]


def count_appointments(report_range: ReportRange) -> WeeklyCounts:
    rows = (
        report_range.practice.appointments.filter(start_at__gte=report_range.start_at, start_at__lt=report_range.end_at)
        .exclude(status=AppointmentStatus.CANCELLED)
        .values("optometrist_id", week_start=TruncWeek("start_at", DateField(), tzinfo=report_range.practice.zone))
        .annotate(
            visits=Count("id", filter=Q(status__in=[*ACTIVE_STATUSES, AppointmentStatus.COMPLETED])),
            arrivals=Count("id", filter=Q(status__in=ARRIVED_STATUSES)),
            no_shows=Count("id", filter=Q(status=AppointmentStatus.NO_SHOW)),
            duration=Sum(F("end_at") - F("start_at")),
        )
    )
    return {
        (row["optometrist_id"], row["week_start"]): Counter(
            visits=row["visits"],
            arrivals=row["arrivals"],
            no_shows=row["no_shows"],
            booked_seconds=int(row["duration"].total_seconds()),
        )
        for row in rows
    }


def count_working_time(report_range: ReportRange) -> WeeklyCounts:
    """Earlier weekly hours are not stored, so the current ones are applied to every week."""
    service_periods = _get_service_periods(report_range)
    window = (int(report_range.start_at.timestamp()), int(report_range.end_at.timestamp()))
    weeks = [
        (week_start, report_range.get_day_start(week_start), report_range.get_day_start(week_start + WEEK))
        for week_start in report_range.week_starts
    ]
    counts: WeeklyCounts = defaultdict(Counter)
    for calendar in load_calendars(list(service_periods), window, report_range.practice.zone):
        service_start_at, service_end_at = service_periods[calendar.optometrist_id]
        for week_start, week_start_at, week_end_at in weeks:
            lower = int(max(week_start_at, service_start_at).timestamp())
            upper = int(min(week_end_at, service_end_at).timestamp())
            counts[calendar.optometrist_id, week_start]["working_seconds"] = sum(
                max(0, min(end, upper) - max(start, lower))
                for start, end in calendar.working
                if start < upper and end > lower
            )
    return counts


def _get_service_periods(report_range: ReportRange) -> dict[UUID, tuple[datetime, datetime]]:
    """Return when each optometrist works here: from the day of their first visit, and if inactive, to their last."""
    practice = report_range.practice
    visits = Appointment.objects.filter(optometrist=OuterRef("id")).exclude(status=AppointmentStatus.CANCELLED)
    rows = practice.optometrists.annotate(
        first_visit_at=Subquery(visits.order_by("start_at").values("start_at")[:1]),
        last_visit_at=Subquery(visits.order_by("-start_at").values("start_at")[:1]),
    ).values_list("id", "active", "first_visit_at", "last_visit_at")

    def get_local_day_bounds(instant: datetime) -> tuple[datetime, datetime]:
        return get_day_bounds(instant.astimezone(practice.zone).date(), practice.zone)

    now = timezone.now()
    return {
        optometrist_id: (
            get_local_day_bounds(min(first_visit_at or now, now))[0],
            report_range.end_at if active else get_local_day_bounds(last_visit_at)[1],
        )
        for optometrist_id, active, first_visit_at, last_visit_at in rows
        if active or last_visit_at
    }


COUNT_SOURCES: list[Callable[[ReportRange], WeeklyCounts]] = [count_appointments, count_working_time]
