"""Whether a plan's follow-up has a visit. Nothing links the two, so a visit counts by its date."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from clinical.models import PlanStatus, PlanVersion
from members.models import Member
from practices.models import Practice
from scheduling.models import ACTIVE_STATUSES, Appointment, AppointmentStatus
from scheduling.slots import get_booking_opening_date
from scheduling.wall_clock import get_day_bounds

MAX_TIME_BEFORE = timedelta(days=14)
MAX_TIME_AFTER = timedelta(days=60)


@dataclass(frozen=True)
class FollowUp:
    visit: Appointment | None = None
    booking_opens_on: date | None = None


def get_follow_ups(member: Member, patient_id: UUID, versions: Iterable[PlanVersion]) -> dict[UUID, FollowUp]:
    """Return the follow-up of each open plan that has a date, by version id, in at most one query."""
    practice = member.practice
    due_dates = {
        version: version.follow_up_date
        for version in versions
        if version.follow_up_date and version.status != PlanStatus.COMPLETED
    }
    if not due_dates:
        return {}
    visits = Appointment.objects.filter(
        patient_id=patient_id,
        status__in=[*ACTIVE_STATUSES, AppointmentStatus.COMPLETED],
        start_at__gte=get_day_bounds(min(due_dates.values()) - MAX_TIME_BEFORE, practice.zone)[0],
    ).order_by("start_at")
    return {
        version.id: FollowUp(
            _find_visit(practice, version, due_date, visits), get_booking_opening_date(member, due_date)
        )
        for version, due_date in due_dates.items()
    }


def get_window_start_date(due_date: date, decision_date: date, max_time_before: timedelta) -> date:
    """Return the first date on which a visit counts for `due_date`. The visit on `decision_date` does not."""
    return min(due_date, max(due_date - max_time_before, decision_date + timedelta(days=1)))


def _find_visit(
    practice: Practice, version: PlanVersion, due_date: date, visits: Iterable[Appointment]
) -> Appointment | None:
    first_date = get_window_start_date(due_date, version.created_at.astimezone(practice.zone).date(), MAX_TIME_BEFORE)
    last_date = max(due_date, practice.get_local_date()) + MAX_TIME_AFTER
    return next(
        (visit for visit in visits if first_date <= visit.start_at.astimezone(practice.zone).date() <= last_date), None
    )
