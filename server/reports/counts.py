"""The additive counts behind the overview, by optometrist and week."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Count
from django.db.models.expressions import RawSQL
from django.utils import timezone

from core.database import execute_prepared
from practices.models import Practice
from recalls.selectors import get_outstanding_recalls
from scheduling.intervals import Interval, subtract_intervals
from scheduling.wall_clock import OffsetPeriod, expand_weekly_hours, get_day_bounds, split_by_offset

WEEK = timedelta(weeks=1)

# `width_bucket` finds the week without converting each row to the practice time zone.
APPOINTMENT_COUNTS_SQL = """
    SELECT
        optometrist_id,
        width_bucket(start_at, %(boundaries)s::timestamptz[]) - 1 AS week_index,
        count(*),
        count(*) FILTER (WHERE status = 'booked'),
        count(*) FILTER (WHERE status = 'no_show'),
        date_part('epoch', sum(end_at - start_at))::bigint
    FROM scheduling_appointment
    WHERE practice_id = %(practice_id)s AND start_at >= %(start_at)s AND start_at < %(end_at)s AND status <> 'cancelled'
    GROUP BY optometrist_id, week_index
"""

# In the order of Profile's fields.
PROFILES_SQL = """
    SELECT
        id,
        display_name,
        active,
        (SELECT min(start_at) FROM scheduling_appointment WHERE optometrist_id = profile.id AND status <> 'cancelled'),
        (SELECT max(start_at) FROM scheduling_appointment WHERE optometrist_id = profile.id AND status <> 'cancelled'),
        ARRAY(
            SELECT ARRAY[weekday, start_minute, end_minute]
            FROM scheduling_weeklyhours
            WHERE optometrist_id = profile.id
        ),
        ARRAY(
            SELECT ARRAY[date_part('epoch', start_at), date_part('epoch', end_at)]::bigint[]
            FROM scheduling_timeoff
            WHERE optometrist_id = profile.id AND end_at > %(start_at)s AND start_at < %(end_at)s
            ORDER BY end_at
        )
    FROM practices_optometrist AS profile
    WHERE practice_id = %(practice_id)s
    ORDER BY lower(display_name), id
"""


@dataclass(frozen=True)
class ReportRange:
    """Consecutive weeks in the practice time zone."""

    practice: Practice
    week_starts: Sequence[date]

    @cached_property
    def boundaries(self) -> list[datetime]:
        """The first instant of each week, followed by the end of the last week."""
        days = [*self.week_starts, self.week_starts[-1] + WEEK]
        return [get_day_bounds(day, self.practice.zone)[0] for day in days]

    @cached_property
    def timestamps(self) -> list[int]:
        return [int(boundary.timestamp()) for boundary in self.boundaries]

    @cached_property
    def offset_periods(self) -> list[OffsetPeriod]:
        return split_by_offset((self.timestamps[0], self.timestamps[-1]), self.practice.zone)


class Profile(NamedTuple):
    id: UUID
    display_name: str
    is_active: bool
    first_visit_at: datetime | None
    last_visit_at: datetime | None
    weekly_hours: list[list[int]]
    time_off: list[Interval]


@dataclass(slots=True)
class Counts:
    # The appointments that were not cancelled. The next two are among them.
    appointment_count: int = 0
    booked_count: int = 0
    no_show_count: int = 0
    booked_seconds: int = 0
    working_seconds: int = 0
    recalls_due_count: int = 0


def load_profiles(report_range: ReportRange) -> list[Profile]:
    return [Profile._make(row) for row in _fetch_rows(PROFILES_SQL, report_range)]


def load_weekly_counts(report_range: ReportRange, profiles: Iterable[Profile]) -> dict[UUID | None, list[Counts]]:
    """Return each week's counts by optometrist id. Recalls without an optometrist are under None."""
    counts: dict[UUID | None, list[Counts]] = defaultdict(lambda: [Counts() for _ in report_range.week_starts])
    for optometrist_id, week_index, *values in _fetch_rows(APPOINTMENT_COUNTS_SQL, report_range):
        counts[optometrist_id][week_index] = Counts(*values)
    for optometrist_id, week_index, recall_count in _count_recalls_due(report_range):
        counts[optometrist_id][week_index].recalls_due_count = recall_count
    for profile in profiles:
        for week, seconds in zip(counts[profile.id], _sum_working_seconds(report_range, profile), strict=True):
            week.working_seconds = seconds
    return counts


def _count_recalls_due(report_range: ReportRange) -> Iterable[tuple[UUID | None, int, int]]:
    first_date, end_date = report_range.week_starts[0], report_range.week_starts[-1] + WEEK
    return (
        get_outstanding_recalls(report_range.practice)
        .filter(due_date__gte=first_date, due_date__lt=end_date)
        .values_list("optometrist_id", RawSQL("(due_date - %s) / 7", [first_date]))
        .annotate(Count("id"))
    )


def _sum_working_seconds(report_range: ReportRange, profile: Profile) -> list[int]:
    """Return a sum for each week. Earlier weekly hours are not stored, so the current ones apply to every week."""
    boundaries = report_range.timestamps
    tenure_start, tenure_end = _get_tenure(report_range, profile)
    periods = [
        OffsetPeriod(max(start, tenure_start), min(end, tenure_end), offset)
        for start, end, offset in report_range.offset_periods
    ]
    sums = [0] * len(report_range.week_starts)
    for start, end in subtract_intervals(expand_weekly_hours(profile.weekly_hours, periods), profile.time_off):
        # Hours that run past midnight on Sunday span two weeks.
        while start < end:
            week_index = bisect_right(boundaries, start) - 1
            part_end = min(end, boundaries[week_index + 1])
            sums[week_index] += part_end - start
            start = part_end
    return sums


def _get_tenure(report_range: ReportRange, profile: Profile) -> Interval:
    """Return when an optometrist's hours count: from the day of their first visit and, if inactive, to their last."""
    zone, now = report_range.practice.zone, timezone.now()
    start_at, _ = get_day_bounds(min(profile.first_visit_at or now, now).astimezone(zone).date(), zone)
    if profile.is_active:
        end_at = report_range.boundaries[-1]
    elif profile.last_visit_at:
        _, end_at = get_day_bounds(profile.last_visit_at.astimezone(zone).date(), zone)
    else:
        end_at = start_at
    return int(start_at.timestamp()), int(end_at.timestamp())


def _fetch_rows(sql: str, report_range: ReportRange) -> list[tuple[Any, ...]]:
    parameters: dict[str, Any] = {
        "practice_id": report_range.practice.id,
        "boundaries": report_range.boundaries,
        "start_at": report_range.boundaries[0],
        "end_at": report_range.boundaries[-1],
    }
    return execute_prepared(sql, parameters)
