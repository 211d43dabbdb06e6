"""Weekly hours and time off. A change holds the optometrist's lock, so a booking sees all of it or none of it."""

import calendar
from collections.abc import Mapping, Sequence
from itertools import pairwise
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import ExtractIsoWeekDay
from django.utils import timezone

from core.database import get_or_raise_not_found
from core.errors import ConflictError, InvalidInputError, NotAllowedError
from core.events import get_practice_group, get_staff_group, publish_change
from members.access import get_accessible_optometrists
from members.models import Member
from practices.models import Optometrist
from scheduling.intervals import subtract_intervals
from scheduling.locks import lock_optometrists
from scheduling.models import Appointment, TimeOff, WeeklyHours
from scheduling.openings import get_interval, record_added_hours, record_opening
from scheduling.selectors import filter_by_overlap

# Upcoming time off is returned in one page.
MAX_UPCOMING_TIME_OFF_COUNT = 200


class HoursRange(NamedTuple):
    weekday: int
    start_minute: int
    end_minute: int


def get_managed_optometrist(actor: Member, optometrist_id: UUID) -> Optometrist:
    """Return the optometrist if `actor` may manage their availability: their own, or anyone's for an admin."""
    optometrist = get_or_raise_not_found(get_accessible_optometrists(actor), id=optometrist_id)
    if not actor.is_admin and actor.optometrist_id != optometrist_id:
        raise NotAllowedError
    return optometrist


def get_upcoming_time_off(optometrist: Optometrist) -> QuerySet[TimeOff]:
    return optometrist.time_off.filter(end_at__gt=timezone.now()).order_by("end_at")


@transaction.atomic
def replace_weekly_hours(
    *, optometrist: Optometrist, ranges: Sequence[HoursRange], base_ranges: Sequence[HoursRange] | None = None
) -> None:
    """`base_ranges` are the hours that the caller edited. Any change since then must also be in `ranges`."""
    _check_no_overlap(ranges)
    _lock_optometrist(optometrist)
    old_ranges = [HoursRange(*row) for row in optometrist.weekly_hours.values_list(*HoursRange._fields)]
    if base_ranges is not None:
        _check_no_lost_update(old_ranges, base_ranges=base_ranges, new_ranges=ranges)
    record_added_hours(optometrist, old_hours=old_ranges, new_hours=ranges)
    _reset_approvals_on_weekdays(optometrist, {weekday for weekday, _, _ in set(old_ranges) - set(ranges)})
    optometrist.weekly_hours.all().delete()
    WeeklyHours.objects.bulk_create(WeeklyHours(optometrist=optometrist, **hours._asdict()) for hours in ranges)
    _publish_availability_change(optometrist)


@transaction.atomic
def create_time_off(*, optometrist: Optometrist, values: Mapping[str, Any]) -> TimeOff:
    _lock_optometrist(optometrist)
    if get_upcoming_time_off(optometrist).count() >= MAX_UPCOMING_TIME_OFF_COUNT:
        message = f"An optometrist can have up to {MAX_UPCOMING_TIME_OFF_COUNT} upcoming periods of time off."
        raise ConflictError(message, code="limit_reached")
    time_off = TimeOff(optometrist=optometrist, **values)
    _check_time_off(time_off)
    time_off.save(force_insert=True)
    _reset_approvals_in_time_off(time_off)
    _publish_availability_change(optometrist)
    return time_off


@transaction.atomic
def update_time_off(*, optometrist: Optometrist, time_off_id: UUID, changes: Mapping[str, Any]) -> TimeOff:
    _lock_optometrist(optometrist)
    time_off = get_or_raise_not_found(optometrist.time_off.all(), id=time_off_id)
    old_interval = get_interval(time_off)
    for field_name, value in changes.items():
        setattr(time_off, field_name, value)
    _check_time_off(time_off)
    time_off.save()
    if subtract_intervals([get_interval(time_off)], [old_interval]):
        _reset_approvals_in_time_off(time_off)
    record_opening(optometrist.id, subtract_intervals([old_interval], [get_interval(time_off)]))
    _publish_availability_change(optometrist)
    return time_off


@transaction.atomic
def delete_time_off(*, optometrist: Optometrist, time_off_id: UUID) -> TimeOff:
    _lock_optometrist(optometrist)
    time_off = get_or_raise_not_found(optometrist.time_off.all(), id=time_off_id)
    time_off.delete()
    record_opening(optometrist.id, [get_interval(time_off)])
    _publish_availability_change(optometrist)
    return time_off


def _lock_optometrist(optometrist: Optometrist) -> None:
    lock_optometrists(Optometrist.objects.filter(id=optometrist.id))


def _get_approved_visits(optometrist: Optometrist) -> QuerySet[Appointment]:
    return optometrist.appointments.filter(outside_hours_approved=True, start_at__gt=timezone.now())


def _reset_approvals_on_weekdays(optometrist: Optometrist, weekdays: set[int]) -> None:
    weekday = ExtractIsoWeekDay("start_at", tzinfo=optometrist.practice.zone) - 1
    visits = _get_approved_visits(optometrist).alias(weekday=weekday).filter(weekday__in=weekdays)
    visits.update(outside_hours_approved=False)


def _reset_approvals_in_time_off(time_off: TimeOff) -> None:
    visits = filter_by_overlap(_get_approved_visits(time_off.optometrist), time_off.start_at, time_off.end_at)
    visits.update(outside_hours_approved=False)


def _publish_availability_change(optometrist: Optometrist) -> None:
    publish_change([get_staff_group(optometrist.practice_id)], ["availability"])
    publish_change([get_practice_group(optometrist.practice_id)], ["slots"])


def _check_no_overlap(ranges: Sequence[HoursRange]) -> None:
    for (_, earlier), (index, later) in pairwise(sorted(enumerate(ranges), key=lambda item: item[1])):
        if earlier.weekday == later.weekday and later.start_minute < earlier.end_minute:
            raise InvalidInputError(fields={f"weekly_hours.{index}.start": "These hours overlap others on that day."})


def _check_no_lost_update(
    saved_ranges: Sequence[HoursRange], *, base_ranges: Sequence[HoursRange], new_ranges: Sequence[HoursRange]
) -> None:
    weekdays = _find_changed_weekdays(base_ranges, saved_ranges) & _find_changed_weekdays(saved_ranges, new_ranges)
    if weekdays:
        day_names = ", ".join(calendar.day_name[weekday] for weekday in sorted(weekdays))
        message = f"Someone else just changed the hours for {day_names}. Save again to use the hours shown here."
        raise ConflictError(message, code="stale_version")


def _find_changed_weekdays(old_ranges: Sequence[HoursRange], new_ranges: Sequence[HoursRange]) -> set[int]:
    return {hours.weekday for hours in set(old_ranges) ^ set(new_ranges)}


def _check_time_off(time_off: TimeOff) -> None:
    if time_off.end_at <= time_off.start_at:
        raise InvalidInputError(fields={"end_at": "The end must be after the start."})
    if time_off.end_at <= timezone.now():
        raise InvalidInputError(fields={"end_at": "That time has already passed. Choose an end in the future."})
    others = time_off.optometrist.time_off.exclude(id=time_off.id)
    if other := others.filter(end_at__gt=time_off.start_at, start_at__lt=time_off.end_at).order_by("end_at").first():
        start_at = other.start_at.astimezone(time_off.optometrist.practice.zone)
        message = f"This overlaps the time off that starts on {start_at:%A} {start_at.day} {start_at:%B}."
        raise ConflictError(message, code="time_off_overlap")
