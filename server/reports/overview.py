"""The practice overview. A new figure takes a source in `COUNT_SOURCES` and an entry in `compute_figures`."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from datetime import date, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db.models.functions import Lower

from practices.models import Practice
from reports.counts import COUNT_SOURCES, WEEK, ReportRange

WEEK_COUNT = 8

CountsByWeek = defaultdict[date, Counter[str]]


class Period(StrEnum):
    """Both periods include the current week."""

    PAST = "past"
    UPCOMING = "upcoming"


def compute_figures(counts: Counter[str]) -> dict[str, float | None]:
    return {
        "visit_count": counts["visits"],
        "no_show_rate": _compute_ratio(counts["no_shows"], counts["no_shows"] + counts["arrivals"]),
        # Staff can book outside the working hours.
        "booked_share": _compute_ratio(
            counts["booked_seconds"], max(counts["working_seconds"], counts["booked_seconds"])
        ),
        "recalls_due_count": counts["recalls_due"],
    }


def get_overview(practice: Practice, period: Period) -> dict[str, Any]:
    week_starts = _get_week_starts(practice.get_local_date(), period)
    report_range = ReportRange(practice, week_starts)
    practice_counts: CountsByWeek = defaultdict(Counter)
    counts_by_optometrist: defaultdict[UUID | None, CountsByWeek] = defaultdict(lambda: defaultdict(Counter))
    for load_counts in COUNT_SOURCES:
        for (optometrist_id, week_start), counts in load_counts(report_range).items():
            practice_counts[week_start].update(counts)
            counts_by_optometrist[optometrist_id][week_start].update(counts)

    profiles = practice.optometrists.order_by(Lower("display_name"), "id").values_list("id", "display_name", "active")
    return {
        "week_starts": week_starts,
        "practice": _build_series(practice_counts, week_starts),
        "optometrists": [
            {"id": profile_id, "display_name": name, **_build_series(counts_by_optometrist[profile_id], week_starts)}
            for profile_id, name, active in profiles
            if active or any(counts.total() for counts in counts_by_optometrist[profile_id].values())
        ],
    }


def _get_week_starts(today: date, period: Period) -> list[date]:
    current_week_start = today - timedelta(days=today.weekday())
    first_index = 1 - WEEK_COUNT if period == Period.PAST else 0
    return [current_week_start + index * WEEK for index in range(first_index, first_index + WEEK_COUNT)]


def _build_series(counts_by_week: Mapping[date, Counter[str]], week_starts: list[date]) -> dict[str, Any]:
    weekly_counts = [counts_by_week[week_start] for week_start in week_starts]
    return {
        "total": compute_figures(sum(weekly_counts, Counter())),
        "weeks": [compute_figures(counts) for counts in weekly_counts],
    }


def _compute_ratio(numerator: int, denominator: int) -> float | None:
    return round(numerator / denominator, 4) if denominator else None
