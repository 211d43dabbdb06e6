"""The additive counts behind the overview. Each source returns them by optometrist and week."""

from bisect import bisect_right
from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import Count, DateField
from django.db.models.functions import TruncWeek
from django.utils import timezone

from practices.models import Practice
from recalls.selectors import get_outstanding_recalls
from scheduling.intervals import Interval, subtract_intervals
from scheduling.wall_clock import expand_weekly_hours, get_day_bounds, split_by_offset

WEEK = timedelta(weeks=1)

# Keyed by optometrist id and the week's Monday. A count without an optometrist adds only to the practice's figures.
WeeklyCounts = dict[tuple[UUID | None, date], Counter[str]]

# `width_bucket` finds the week without converting each row to the practice time zone.
APPOINTMENT_COUNTS_SQL = """
    SELECT
        optometrist_id,
        width_bucket(start_at, %(boundaries)s::timestamptz[]) - 1 AS week_index,
        count(*) FILTER (WHERE status <> 'no_show'),
        count(*) FILTER (WHERE status IN ('checked_in', 'completed')),
        count(*) FILTER (WHERE status = 'no_show'),
        date_part('epoch', sum(end_at - start_at))::bigint
    FROM scheduling_appointment
    WHERE practice_id = %(practice_id)s AND start_at >= %(start_at)s AND start_at < %(end_at)s AND status <> 'cancelled'
    GROUP BY optometrist_id, week_index
"""

WORKING_TIME_SQL = """
    SELECT
        id,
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


def count_appointments(report_range: ReportRange) -> WeeklyCounts:
    rows = _fetch_rows(APPOINTMENT_COUNTS_SQL, report_range)
    return {
        (optometrist_id, report_range.week_starts[week_index]): Counter(
            visits=visit_count, arrivals=arrival_count, no_shows=no_show_count, booked_seconds=booked_seconds
        )
        for optometrist_id, week_index, visit_count, arrival_count, no_show_count, booked_seconds in rows
    }


def count_working_time(report_range: ReportRange) -> WeeklyCounts:
    """Earlier weekly hours are not stored, so the current ones are applied to every week."""
    boundaries = [int(boundary.timestamp()) for boundary in report_range.boundaries]
    offset_periods = split_by_offset((boundaries[0], boundaries[-1]), report_range.practice.zone)
    counts: WeeklyCounts = defaultdict(Counter)
    for row in _fetch_rows(WORKING_TIME_SQL, report_range):
        optometrist_id, is_active, first_visit_at, last_visit_at, weekly_hours, time_off = row
        tenure_start, tenure_end = _get_tenure(report_range, is_active, first_visit_at, last_visit_at)
        for start, end in subtract_intervals(expand_weekly_hours(weekly_hours, offset_periods), time_off):
            start, end = max(start, tenure_start), min(end, tenure_end)
            # Hours that run past midnight on Sunday span two weeks.
            while start < end:
                week_index = bisect_right(boundaries, start) - 1
                part_end = min(end, boundaries[week_index + 1])
                counts[optometrist_id, report_range.week_starts[week_index]]["working_seconds"] += part_end - start
                start = part_end
    return counts


def count_recalls_due(report_range: ReportRange) -> WeeklyCounts:
    week_starts = report_range.week_starts
    rows = (
        get_outstanding_recalls(report_range.practice)
        .filter(due_date__gte=week_starts[0], due_date__lt=week_starts[-1] + WEEK)
        .annotate(week_start=TruncWeek("due_date", output_field=DateField()))
        .values("optometrist_id", "week_start")
        .annotate(recall_count=Count("id"))
    )
    return {(row["optometrist_id"], row["week_start"]): Counter(recalls_due=row["recall_count"]) for row in rows}


def _get_tenure(
    report_range: ReportRange, is_active: bool, first_visit_at: datetime | None, last_visit_at: datetime | None
) -> Interval:
    """Return when an optometrist's hours count: from the day of their first visit and, if inactive, to their last."""
    zone, now = report_range.practice.zone, timezone.now()
    start_at, _ = get_day_bounds(min(first_visit_at or now, now).astimezone(zone).date(), zone)
    if is_active:
        end_at = report_range.boundaries[-1]
    elif last_visit_at:
        _, end_at = get_day_bounds(last_visit_at.astimezone(zone).date(), zone)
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
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters)
        return list(cursor.fetchall())


COUNT_SOURCES: list[Callable[[ReportRange], WeeklyCounts]] = [count_appointments, count_working_time, count_recalls_due]
