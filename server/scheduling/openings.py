"""Records freed time for the waitlist, whose periodic job reads it. Each function is at most one INSERT."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from django.utils import timezone

from practices.models import Optometrist
from scheduling.intervals import Interval, subtract_intervals
from scheduling.models import Appointment, Opening, TimeOff
from scheduling.slots import BOOKING_HORIZON
from scheduling.wall_clock import expand_weekly_hours, split_by_offset


def get_interval(period: Appointment | TimeOff) -> Interval:
    return int(period.start_at.timestamp()), int(period.end_at.timestamp())


def record_opening(optometrist_id: UUID, intervals: Sequence[Interval], appointment_id: UUID | None = None) -> None:
    if intervals and intervals[-1][1] > timezone.now().timestamp():
        Opening.objects.create(optometrist_id=optometrist_id, intervals=intervals, appointment_id=appointment_id)


def record_vacated_time(appointment: Appointment) -> None:
    """Call it while `appointment` still has the time and optometrist that it gives up."""
    record_opening(appointment.optometrist_id, [get_interval(appointment)], appointment.id)


def record_added_hours(
    optometrist: Optometrist, *, old_hours: Iterable[Sequence[int]], new_hours: Iterable[Sequence[int]]
) -> None:
    """Record the time within BOOKING_HORIZON that is in `new_hours` and not in `old_hours`."""
    now = timezone.now()
    periods = split_by_offset(
        (int(now.timestamp()), int((now + BOOKING_HORIZON).timestamp())), optometrist.practice.zone
    )
    added = subtract_intervals(expand_weekly_hours(new_hours, periods), expand_weekly_hours(old_hours, periods))
    record_opening(optometrist.id, added)
