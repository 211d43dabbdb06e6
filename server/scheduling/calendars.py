from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import connection

from scheduling.intervals import Interval, subtract_intervals
from scheduling.models import ACTIVE_STATUSES, MAX_APPOINTMENT_DURATION
from scheduling.wall_clock import expand_weekly_hours, split_by_offset

# Every slot request and booking runs this. The ORM takes longer to build it than PostgreSQL takes to answer it.
CALENDARS_SQL = """
    SELECT
        optometrist.id,
        ARRAY(
            SELECT ARRAY[weekday, start_minute, end_minute]
            FROM scheduling_weeklyhours
            WHERE optometrist_id = optometrist.id
        ),
        ARRAY(
            SELECT ARRAY[date_part('epoch', start_at)::bigint, date_part('epoch', end_at)::bigint]
            FROM scheduling_timeoff
            WHERE optometrist_id = optometrist.id AND end_at > %(start_at)s AND start_at < %(end_at)s
            ORDER BY end_at
        ),
        ARRAY(
            SELECT ARRAY[date_part('epoch', start_at)::bigint, date_part('epoch', end_at)::bigint]
            FROM scheduling_appointment
            WHERE optometrist_id = optometrist.id AND start_at > %(min_start_at)s AND start_at < %(end_at)s
                AND status = ANY(%(statuses)s) AND id IS DISTINCT FROM %(excluded_id)s
            ORDER BY start_at
        )
    FROM unnest(%(optometrist_ids)s::uuid[]) AS optometrist (id)
"""
PATIENT_VISITS_SQL = """
    SELECT
        patient.id,
        ARRAY(
            SELECT ARRAY[date_part('epoch', start_at)::bigint, date_part('epoch', end_at)::bigint]
            FROM scheduling_appointment
            WHERE patient_id = patient.id AND start_at > %(min_start_at)s AND start_at < %(end_at)s
                AND status = ANY(%(statuses)s)
            ORDER BY start_at
        )
    FROM unnest(%(patient_ids)s::uuid[]) AS patient (id)
"""


@dataclass(frozen=True)
class Calendar:
    """One optometrist's time within a window. Both lists are sorted and free of overlap."""

    optometrist_id: UUID
    # The weekly hours minus time off.
    working: list[Interval]
    booked: list[Interval]


def load_calendars(
    optometrist_ids: Sequence[UUID], window: Interval, zone: ZoneInfo, *, excluded_appointment_id: UUID | None = None
) -> list[Calendar]:
    """Load one calendar per id, in one query."""
    parameters = {
        **_build_window_parameters(window),
        "optometrist_ids": list(optometrist_ids),
        "excluded_id": excluded_appointment_id,
    }
    with connection.cursor() as cursor:
        cursor.execute(CALENDARS_SQL, parameters)
        rows = cursor.fetchall()
    periods = split_by_offset(window, zone)
    return [
        Calendar(optometrist_id, subtract_intervals(expand_weekly_hours(weekly_hours, periods), time_off), booked)
        for optometrist_id, weekly_hours, time_off, booked in rows
    ]


def load_patient_visits(patient_ids: Iterable[UUID], window: Interval) -> dict[UUID, list[Interval]]:
    """Load each patient's booked and checked-in visits that could overlap `window`, in order and in one query."""
    with connection.cursor() as cursor:
        cursor.execute(PATIENT_VISITS_SQL, {**_build_window_parameters(window), "patient_ids": list(patient_ids)})
        return dict(cursor.fetchall())


def _build_window_parameters(window: Interval) -> dict[str, Any]:
    start_at, end_at = (datetime.fromtimestamp(timestamp, UTC) for timestamp in window)
    return {
        "start_at": start_at,
        "end_at": end_at,
        "min_start_at": start_at - MAX_APPOINTMENT_DURATION,
        "statuses": [status.value for status in ACTIVE_STATUSES],
    }
