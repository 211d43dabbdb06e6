"""Decides who takes a visit at a requested time."""

from collections import Counter
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from core.errors import InvalidInputError
from practices.models import Optometrist
from scheduling.calendars import Calendar
from scheduling.errors import OutsideHoursError, SlotTakenError
from scheduling.locks import lock_optometrists
from scheduling.models import Appointment, AppointmentStatus
from scheduling.selectors import filter_by_date
from scheduling.slots import (
    STAFF_STEP_SECONDS,
    Visit,
    check_optometrist_exists,
    get_offered_starts,
    iterate_open_starts,
)


def lock_free_optometrist(
    visit: Visit, *, optometrist_id: UUID | None, start_at: datetime, allow_outside_hours: bool
) -> Optometrist:
    """Return the optometrist, or for None the least busy one, who is free at `start_at` until the transaction ends.

    All candidates are locked before their calendars are read, so the one that is chosen cannot lose a race.
    """
    optometrists = lock_optometrists(visit.get_qualified_optometrists(optometrist_id))
    if not optometrists:
        _check_qualification(visit, optometrist_id)
    starts = _get_requested_starts(visit, start_at)
    calendars = visit.load_calendars([optometrist.id for optometrist in optometrists], starts)
    free_ids = _get_free_ids(visit, calendars, starts)
    if not free_ids and visit.actor.is_staff:
        always_working = [replace(calendar, working=[visit.get_window(starts)]) for calendar in calendars]
        free_ids = _get_free_ids(visit, always_working, starts)
        if free_ids and not allow_outside_hours:
            raise OutsideHoursError
    if not free_ids:
        raise SlotTakenError
    chosen_id = _choose_least_busy(visit, free_ids, start_at)
    return next(optometrist for optometrist in optometrists if optometrist.id == chosen_id)


def _check_qualification(visit: Visit, optometrist_id: UUID | None) -> None:
    """Explain why nobody qualifies. For a patient, that is one more way in which a time is no longer open."""
    if optometrist_id:
        check_optometrist_exists(visit.actor, optometrist_id)
    if not visit.actor.is_staff:
        return
    if not visit.service.active and not visit.appointment:
        message = "This service is no longer offered."
        raise InvalidInputError(message, fields={"service_id": message})
    message = "Choose an active optometrist who offers this service."
    raise InvalidInputError(message, fields={"optometrist_id": message})


def _get_requested_starts(visit: Visit, start_at: datetime) -> range:
    """Return a range that holds only `start_at`, or an empty one if a patient is not offered that time."""
    if start_at.timestamp() % STAFF_STEP_SECONDS:
        message = "Choose a time on a multiple of 5 minutes."
        raise InvalidInputError(message, fields={"start_at": message})
    if not visit.actor.is_staff:
        return get_offered_starts(visit.actor, start_at, start_at + timedelta(seconds=1))
    start = int(start_at.timestamp())
    return range(start, start + 1, STAFF_STEP_SECONDS)


def _get_free_ids(visit: Visit, calendars: list[Calendar], starts: range) -> list[UUID]:
    return [
        calendar.optometrist_id for calendar in calendars if list(iterate_open_starts(calendar, starts, visit.duration))
    ]


def _choose_least_busy(visit: Visit, optometrist_ids: list[UUID], start_at: datetime) -> UUID:
    if len(optometrist_ids) == 1:
        return optometrist_ids[0]
    appointments = filter_by_date(
        Appointment.objects.filter(optometrist_id__in=optometrist_ids),
        start_at.astimezone(visit.zone).date(),
        visit.zone,
    ).exclude(status=AppointmentStatus.CANCELLED)
    if visit.appointment:
        appointments = appointments.exclude(id=visit.appointment.id)
    appointment_counts = Counter(appointments.values_list("optometrist_id", flat=True))
    return min(optometrist_ids, key=lambda optometrist_id: appointment_counts[optometrist_id])
