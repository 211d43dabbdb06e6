"""What an optometrist's current availability means for open slots and for visits that are already booked."""

from bisect import bisect_right
from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from members.models import Member
from practices.models import Optometrist, Service
from scheduling.calendars import load_calendars
from scheduling.intervals import Interval
from scheduling.models import AppointmentStatus, TimeOff
from scheduling.slots import Visit, get_offered_starts, iterate_open_starts
from scheduling.wall_clock import get_day_bounds

PREVIEW_DAY_COUNT = 7


class AffectedVisit(NamedTuple):
    id: UUID
    start_at: datetime
    end_at: datetime

    def overlaps(self, time_off: TimeOff) -> bool:
        return self.start_at < time_off.end_at and time_off.start_at < self.end_at


class PreviewDay(NamedTuple):
    date: date
    starts: list[datetime]


@dataclass(frozen=True)
class SlotPreview:
    service: Service
    days: list[PreviewDay]


def find_affected_visits(optometrist: Optometrist, zone: ZoneInfo) -> list[AffectedVisit]:
    """Return the booked future visits that are not wholly inside working time and not approved, earliest first."""
    appointments = optometrist.appointments.filter(status=AppointmentStatus.BOOKED, start_at__gt=timezone.now())
    last_end_at = appointments.order_by("-start_at").values_list("end_at", flat=True).first()
    if last_end_at is None:
        return []
    # The calendar's timestamps load much faster than rows, and most visits are not affected.
    [calendar] = load_calendars([optometrist.id], (int(timezone.now().timestamp()), int(last_end_at.timestamp())), zone)
    affected_starts = [
        datetime.fromtimestamp(interval[0], UTC)
        for interval in calendar.booked
        if not _contains_interval(calendar.working, interval)
    ]
    affected = appointments.filter(start_at__in=affected_starts, outside_hours_approved=False).order_by("start_at")
    return [AffectedVisit(*row) for row in affected.values_list(*AffectedVisit._fields)]


def get_slot_preview(actor: Member, optometrist: Optometrist, first_date: date) -> SlotPreview | None:
    """Return a week of open slots for the optometrist's shortest service, or None if they cannot be booked."""
    services = Service.objects.filter(id__in=optometrist.service_ids, active=True)
    service = services.order_by("duration_min", "name").first()
    if service is None or not optometrist.active:
        return None
    visit = Visit(actor, service)
    first_date = max(first_date, actor.practice.get_local_date())
    dates = [first_date + timedelta(days=index) for index in range(PREVIEW_DAY_COUNT)]
    starts = get_offered_starts(
        actor, get_day_bounds(dates[0], visit.zone)[0], get_day_bounds(dates[-1], visit.zone)[1]
    )
    starts_by_date = defaultdict(list)
    for calendar in visit.load_calendars([optometrist.id], starts):
        for start in iterate_open_starts(calendar, starts, visit.duration):
            start_at = datetime.fromtimestamp(start, UTC)
            starts_by_date[start_at.astimezone(visit.zone).date()].append(start_at)
    return SlotPreview(service, [PreviewDay(day, starts_by_date[day]) for day in dates])


def _contains_interval(intervals: list[Interval], interval: Interval) -> bool:
    index = bisect_right(intervals, interval[0], key=lambda candidate: candidate[0])
    return index > 0 and interval[1] <= intervals[index - 1][1]
