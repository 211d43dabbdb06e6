"""The practice overview. A new figure takes a field in `Counts` and an entry in `_compute_figures`."""

from collections.abc import Iterable
from dataclasses import fields
from datetime import date, timedelta
from enum import StrEnum
from operator import attrgetter
from typing import Any

from practices.models import Practice
from reports.counts import WEEK, Counts, ReportRange, load_profiles, load_weekly_counts

WEEK_COUNT = 8

# Several times faster than `dataclasses.astuple`, which copies each value.
_get_values = attrgetter(*(field.name for field in fields(Counts)))


class Period(StrEnum):
    """Both periods include the current week."""

    PAST = "past"
    UPCOMING = "upcoming"


def get_overview(practice: Practice, period: Period) -> dict[str, Any]:
    report_range = ReportRange(practice, _get_week_starts(practice.get_local_date(), period))
    profiles = load_profiles(report_range)
    counts = load_weekly_counts(report_range, profiles)
    practice_counts = [_sum_counts(weeks[index] for weeks in counts.values()) for index in range(WEEK_COUNT)]
    return {
        "week_starts": report_range.week_starts,
        "practice": _build_series(practice_counts),
        "optometrists": [
            {"id": profile.id, "display_name": profile.display_name, **_build_series(counts[profile.id])}
            for profile in profiles
            if profile.is_active or _sum_counts(counts[profile.id]) != Counts()
        ],
    }


def _get_week_starts(today: date, period: Period) -> list[date]:
    current_week_start = today - timedelta(days=today.weekday())
    first_index = 1 - WEEK_COUNT if period == Period.PAST else 0
    return [current_week_start + index * WEEK for index in range(first_index, first_index + WEEK_COUNT)]


def _build_series(weeks: list[Counts]) -> dict[str, Any]:
    return {"total": _compute_figures(_sum_counts(weeks)), "weeks": [_compute_figures(week) for week in weeks]}


def _sum_counts(items: Iterable[Counts]) -> Counts:
    return Counts(*map(sum, zip(*map(_get_values, items), strict=True)))


def _compute_figures(counts: Counts) -> dict[str, float | None]:
    return {
        "visit_count": counts.appointment_count - counts.no_show_count,
        "no_show_rate": _compute_ratio(counts.no_show_count, counts.appointment_count - counts.booked_count),
        # Staff can book outside the working hours.
        "booked_share": _compute_ratio(counts.booked_seconds, max(counts.working_seconds, counts.booked_seconds)),
        "recalls_due_count": counts.recalls_due_count,
    }


def _compute_ratio(numerator: int, denominator: int) -> float | None:
    return round(numerator / denominator, 4) if denominator else None
