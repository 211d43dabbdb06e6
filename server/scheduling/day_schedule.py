"""The reads of the staff's day schedule, apart from the appointments themselves."""

from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum

from django.db.models import F
from django.db.models.functions import Lower, TruncDate

from members.access import get_accessible_optometrists
from members.models import Member
from practices.models import Optometrist
from scheduling.calendars import load_calendars
from scheduling.models import Appointment, AppointmentStatus, TimeOff
from scheduling.selectors import filter_by_overlap, get_accessible_appointments
from scheduling.slots import STAFF_STEP_SECONDS, Visit, iterate_open_starts
from scheduling.wall_clock import get_day_bounds


@dataclass(frozen=True)
class ScheduleColumn:
    optometrist: Optometrist
    # The weekly hours minus time off.
    working: list[tuple[datetime, datetime]]
    time_off: list[TimeOff]


class CandidateState(StrEnum):
    FREE = "free"
    OUTSIDE_HOURS = "outside_hours"
    BUSY = "busy"


def get_schedule_columns(member: Member, day: date) -> list[ScheduleColumn]:
    """Return every optometrist's `day` for an admin, and their own for an optometrist."""
    optometrists = get_accessible_optometrists(member).only("display_name", "active")
    if not member.is_admin:
        optometrists = optometrists.filter(member=member)
    optometrists_by_id = {optometrist.id: optometrist for optometrist in optometrists.order_by(Lower("display_name"))}
    start_at, end_at = get_day_bounds(day, member.practice.zone)
    time_off_by_optometrist_id = defaultdict(list)
    periods = TimeOff.objects.filter(optometrist_id__in=optometrists_by_id, end_at__gt=start_at, start_at__lt=end_at)
    for time_off in periods.order_by("end_at"):
        time_off_by_optometrist_id[time_off.optometrist_id].append(time_off)
    window = (int(start_at.timestamp()), int(end_at.timestamp()))
    return [
        ScheduleColumn(
            optometrists_by_id[calendar.optometrist_id],
            [(datetime.fromtimestamp(start, UTC), datetime.fromtimestamp(end, UTC)) for start, end in calendar.working],
            time_off_by_optometrist_id[calendar.optometrist_id],
        )
        for calendar in load_calendars(list(optometrists_by_id), window, member.practice.zone)
    ]


def get_dates_with_visits(member: Member, first_date: date, last_date: date) -> list[date]:
    """Return the dates on which a column of `member`'s schedule has a visit that is not cancelled."""
    zone = member.practice.zone
    appointments = filter_by_overlap(
        get_accessible_appointments(member), get_day_bounds(first_date, zone)[0], get_day_bounds(last_date, zone)[1]
    )
    if not member.is_admin:
        appointments = appointments.filter(optometrist=member.optometrist)
    visits = appointments.exclude(status=AppointmentStatus.CANCELLED).annotate(
        start_date=TruncDate("start_at", tzinfo=zone),
        # `end_at` is exclusive, so a visit that ends at midnight does not mark the next date.
        end_date=TruncDate(F("end_at") - timedelta(microseconds=1), tzinfo=zone),
    )
    date_pairs = visits.order_by().values_list("start_date", "end_date").distinct()
    return sorted({day for date_pair in date_pairs for day in date_pair if first_date <= day <= last_date})


def get_reassignment_candidates(member: Member, appointment: Appointment) -> list[tuple[Optometrist, CandidateState]]:
    """Return the other optometrists who offer the appointment's service, those who are free at its time first."""
    visit = Visit(member, appointment.service, appointment)
    others = visit.get_qualified_optometrists(None).exclude(id=appointment.optometrist_id)
    optometrists_by_id = {optometrist.id: optometrist for optometrist in others.order_by(Lower("display_name"))}
    start = int(appointment.start_at.timestamp())
    starts = range(start, start + 1, STAFF_STEP_SECONDS)
    candidates = []
    for calendar in visit.load_calendars(list(optometrists_by_id), starts):
        if any(iterate_open_starts(calendar, starts, visit.duration)):
            state = CandidateState.FREE
        elif any(iterate_open_starts(replace(calendar, working=[visit.get_window(starts)]), starts, visit.duration)):
            state = CandidateState.OUTSIDE_HOURS
        else:
            state = CandidateState.BUSY
        candidates.append((optometrists_by_id[calendar.optometrist_id], state))
    return sorted(candidates, key=lambda candidate: list(CandidateState).index(candidate[1]))
