"""Open times. `iterate_open_starts` is the one definition of "open", for listing and for booking."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet
from django.utils import timezone

from core.errors import NotFoundError
from members.models import Member
from practices.models import Optometrist, Service
from scheduling.calendars import Calendar, load_calendars
from scheduling.intervals import Interval, subtract_intervals
from scheduling.models import Appointment
from scheduling.wall_clock import get_day_bounds

# Every UTC offset in use is a whole number of quarter-hours, so these grids are the same in Unix and wall-clock time.
SLOT_STEP_SECONDS = 15 * 60
STAFF_STEP_SECONDS = 5 * 60
MIN_LEAD_TIME = timedelta(hours=1)
BOOKING_HORIZON = timedelta(days=90)
# Most optometrists have an opening this soon, which spares reading their bookings up to the horizon.
NEAR_SEARCH_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class Visit:
    """What a time is sought for: a new appointment for a service, or an existing one that is being moved."""

    actor: Member
    service: Service
    appointment: Appointment | None = None

    @property
    def zone(self) -> ZoneInfo:
        return self.actor.practice.zone

    @property
    def duration(self) -> timedelta:
        """A moved appointment keeps its length, even if its service's duration has changed since."""
        if self.appointment:
            return self.appointment.end_at - self.appointment.start_at
        return timedelta(minutes=self.service.duration_min)

    def get_qualified_optometrists(self, optometrist_id: UUID | None) -> QuerySet[Optometrist]:
        """Return those who can take the visit: all of them, or at most the one with `optometrist_id`."""
        offers_service = Q(service_ids__contains=[self.service.id])
        if self.appointment:
            offers_service |= Q(id=self.appointment.optometrist_id)
        optometrists = Optometrist.objects.filter(offers_service, practice_id=self.actor.practice_id, active=True)
        if not self.service.active and not self.appointment:
            return optometrists.none()
        return optometrists.filter(id=optometrist_id) if optometrist_id else optometrists

    def is_qualified(self, optometrist: Optometrist) -> bool:
        """Return whether `get_qualified_optometrists` includes `optometrist`, without a query."""
        offers_service = self.service.id in optometrist.service_ids
        if self.appointment:
            return optometrist.active and (offers_service or optometrist.id == self.appointment.optometrist_id)
        return optometrist.active and offers_service and self.service.active

    def load_calendars(self, optometrist_ids: Sequence[UUID], starts: range) -> list[Calendar]:
        if not starts or not optometrist_ids:
            return []
        excluded_id = self.appointment.id if self.appointment else None
        return load_calendars(optometrist_ids, self.get_window(starts), self.zone, excluded_appointment_id=excluded_id)

    def get_window(self, starts: range) -> Interval:
        return starts[0], starts[-1] + self.duration.seconds


def iterate_open_starts(calendar: Calendar, starts: range, duration: timedelta) -> Iterator[int]:
    """Yield, in order, each timestamp in `starts` from which `duration` fits into unbooked working time."""
    duration_seconds = duration.seconds
    for free_start, free_end in subtract_intervals(calendar.working, calendar.booked):
        first_start = _round_up(max(free_start, starts.start), starts.step)
        yield from range(first_start, min(free_end - duration_seconds + 1, starts.stop), starts.step)


def get_offered_starts(actor: Member, start_at: datetime, end_at: datetime) -> range:
    """Return the grid's timestamps from `start_at` until before `end_at` that are offered to `actor`."""
    now = timezone.now()
    if actor.is_staff:
        # The quarter-hour in progress is still of use for a walk-in.
        start_at = max(start_at, now - timedelta(seconds=SLOT_STEP_SECONDS - 1))
        stop = math.ceil(end_at.timestamp())
    else:
        start_at = max(start_at, now + MIN_LEAD_TIME)
        stop = min(math.ceil(end_at.timestamp()), math.floor((now + BOOKING_HORIZON).timestamp()) + 1)
    return range(_round_up(math.ceil(start_at.timestamp()), SLOT_STEP_SECONDS), stop, SLOT_STEP_SECONDS)


def get_last_bookable_date(actor: Member) -> date | None:
    return None if actor.is_staff else (timezone.now() + BOOKING_HORIZON).astimezone(actor.practice.zone).date()


def get_booking_opening_date(actor: Member, day: date) -> date | None:
    """Return the date from which `actor` can book on `day`, or None if they already can."""
    last_date = get_last_bookable_date(actor)
    return day - BOOKING_HORIZON if last_date and day > last_date else None


def get_open_slots(visit: Visit, *, optometrist_id: UUID | None, day: date) -> list[datetime]:
    open_starts = _find_open_starts(visit, optometrist_id, *get_day_bounds(day, visit.zone))
    return [datetime.fromtimestamp(start, UTC) for start in sorted(open_starts)]


def get_open_dates(visit: Visit, *, optometrist_id: UUID | None, first_date: date, last_date: date) -> list[date]:
    zone = visit.zone
    start_at, end_at = get_day_bounds(first_date, zone)[0], get_day_bounds(last_date, zone)[1]
    open_starts = _find_open_starts(visit, optometrist_id, start_at, end_at)
    return sorted({datetime.fromtimestamp(start, zone).date() for start in open_starts})


def get_next_openings(visit: Visit, *, optometrist_id: UUID | None, first_date: date) -> dict[UUID, datetime]:
    """Return each optometrist's first slot within BOOKING_HORIZON of `first_date`, earliest first."""
    start_at = max(get_day_bounds(first_date, visit.zone)[0], timezone.now() - timedelta(seconds=SLOT_STEP_SECONDS))
    near_end_at = start_at + NEAR_SEARCH_PERIOD
    optometrist_ids = _get_qualified_ids(visit, optometrist_id)
    openings: dict[UUID, datetime] = {}
    for period in [(start_at, near_end_at), (near_end_at, start_at + BOOKING_HORIZON + timedelta(days=1))]:
        starts = get_offered_starts(visit.actor, *period)
        remaining_ids = [candidate_id for candidate_id in optometrist_ids if candidate_id not in openings]
        for calendar in visit.load_calendars(remaining_ids, starts):
            if start := next(iterate_open_starts(calendar, starts, visit.duration), None):
                openings[calendar.optometrist_id] = datetime.fromtimestamp(start, UTC)
    return dict(sorted(openings.items(), key=lambda opening: opening[1]))


def find_first_open_date(visit: Visit, *, optometrist_id: UUID | None, first_date: date) -> date:
    """Return the first date from `first_date` on that has a slot, or else the date on which the search started.

    The search starts today if `first_date` is past or cannot be booked yet.
    """
    today = visit.actor.practice.get_local_date()
    if first_date < today or get_booking_opening_date(visit.actor, first_date):
        first_date = today
    openings = get_next_openings(visit, optometrist_id=optometrist_id, first_date=first_date)
    return min(openings.values()).astimezone(visit.zone).date() if openings else first_date


def check_optometrist_exists(actor: Member, optometrist_id: UUID) -> None:
    if not actor.practice.optometrists.filter(id=optometrist_id).exists():
        raise NotFoundError


def _get_qualified_ids(visit: Visit, optometrist_id: UUID | None) -> list[UUID]:
    optometrist_ids = list(visit.get_qualified_optometrists(optometrist_id).values_list("id", flat=True))
    if optometrist_id and not optometrist_ids:
        check_optometrist_exists(visit.actor, optometrist_id)
    return optometrist_ids


def _find_open_starts(visit: Visit, optometrist_id: UUID | None, start_at: datetime, end_at: datetime) -> set[int]:
    starts = get_offered_starts(visit.actor, start_at, end_at)
    calendars = visit.load_calendars(_get_qualified_ids(visit, optometrist_id), starts)
    return {start for calendar in calendars for start in iterate_open_starts(calendar, starts, visit.duration)}


def _round_up(value: int, step: int) -> int:
    return -(-value // step) * step
