"""Conversions from a practice's wall clock to instants that stay exact across daylight-saving changes."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from scheduling.intervals import Interval, merge_intervals

SECONDS_PER_DAY = 24 * 60 * 60
# 1 January 1970 was a Thursday.
EPOCH_WEEKDAY = 3


class OffsetPeriod(NamedTuple):
    """An interval of Unix time throughout which a time zone has one UTC offset, in seconds."""

    start: int
    end: int
    offset: int


def get_day_bounds(day: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the first instant of `day` in `zone` and that of the next day, in UTC."""
    return _get_day_start(day, zone), _get_day_start(day + timedelta(days=1), zone)


def split_by_offset(window: Interval, zone: ZoneInfo) -> list[OffsetPeriod]:
    periods = []
    start, window_end = window
    while start < window_end:
        end = _find_offset_change(start, window_end, zone)
        periods.append(OffsetPeriod(start, end, _get_offset(start, zone)))
        start = end
    return periods


def expand_weekly_hours(weekly_hours: Iterable[Sequence[int]], periods: Iterable[OffsetPeriod]) -> list[Interval]:
    """Return the instants in `periods` at which the clock is within a `(weekday, start_minute, end_minute)` range."""
    ranges_by_weekday = defaultdict(list)
    for weekday, start_minute, end_minute in weekly_hours:
        ranges_by_weekday[weekday].append((start_minute * 60, end_minute * 60))
    intervals = []
    for period_start, period_end, offset in periods:
        for day in range((period_start + offset) // SECONDS_PER_DAY, (period_end + offset) // SECONDS_PER_DAY + 1):
            midnight = day * SECONDS_PER_DAY - offset
            for range_start, range_end in ranges_by_weekday[(day + EPOCH_WEEKDAY) % 7]:
                start, end = max(midnight + range_start, period_start), min(midnight + range_end, period_end)
                if start < end:
                    intervals.append((start, end))
    return merge_intervals(intervals)


def _get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def _get_offset(timestamp: int, zone: ZoneInfo) -> int:
    return int((datetime.fromtimestamp(timestamp, zone).utcoffset() or timedelta()).total_seconds())


def _find_offset_change(start: int, limit: int, zone: ZoneInfo) -> int:
    """Return the first second after `start` at which `zone` has another offset, or `limit` if that is earlier."""
    offset = _get_offset(start, zone)
    for day_start in range(start, limit, SECONDS_PER_DAY):
        seconds = range(day_start, min(day_start + SECONDS_PER_DAY, limit))
        if _get_offset(seconds[-1], zone) != offset:
            return seconds[bisect_left(seconds, True, key=lambda second: _get_offset(second, zone) != offset)]
    return limit
