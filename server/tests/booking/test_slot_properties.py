"""Compares the slots with an oracle that looks at the clock minute by minute."""

from datetime import UTC, date, datetime, time, timedelta

import pytest
import time_machine
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from scheduling.booking import book_appointment
from scheduling.errors import SlotTakenError
from scheduling.models import WeeklyHours
from scheduling.slots import Visit, get_open_dates, get_open_slots
from tests.scheduling.factories import AppointmentFactory, TimeOffFactory
from tests.support.factories import OptometristFactory, PatientMemberFactory, ServiceFactory

MINUTE = timedelta(minutes=1)
WINDOW_MINUTES = 3 * 24 * 60

ZONE_DAYS = [
    ("America/New_York", date(2027, 3, 14)),
    ("America/New_York", date(2027, 11, 7)),
    ("Europe/London", date(2027, 10, 31)),
    # A change of 30 minutes.
    ("Australia/Lord_Howe", date(2027, 4, 4)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    # Changes at midnight.
    ("America/Santiago", date(2027, 4, 3)),
    ("America/Santiago", date(2027, 9, 5)),
    ("America/Havana", date(2027, 11, 7)),
    # Offsets of 45 minutes, and the extremes.
    ("Pacific/Chatham", date(2027, 9, 26)),
    ("Asia/Kathmandu", date(2027, 6, 14)),
    ("Pacific/Kiritimati", date(2027, 6, 14)),
    ("Pacific/Pago_Pago", date(2027, 6, 14)),
]


def pair_boundaries(boundaries):
    ordered = sorted(boundaries)
    return [(start, end) for start, end in zip(ordered[::2], ordered[1::2], strict=False) if start < end]


def build_ranges(minutes, min_size, max_size):
    """Ranges that can touch but do not overlap."""
    return st.lists(minutes, min_size=2 * min_size, max_size=2 * max_size).map(pair_boundaries)


# Weighted towards the small hours, in which clocks change.
day_minutes = st.one_of(st.sampled_from([0, 60, 90, 120, 150, 180, 1380, 1440]), st.integers(0, 1440))
day_hours = st.one_of(st.just([(0, 1440)]), build_ranges(day_minutes, 1, 3))
window_minutes = st.integers(0, WINDOW_MINUTES)


def find_expected_slots(*, zone, day, origin, now, duration_min, hours, blocked_ranges):
    def is_free(minute):
        local = (origin + minute * MINUTE).astimezone(zone)
        is_working = any(start <= local.hour * 60 + local.minute < end for start, end in hours[local.weekday()])
        return is_working and not any(start <= minute < end for start, end in blocked_ranges)

    free_minutes = [is_free(minute) for minute in range(WINDOW_MINUTES)]
    slots = []
    for minute in range(WINDOW_MINUTES):
        start_at = origin + minute * MINUTE
        local = start_at.astimezone(zone)
        is_offered = timedelta(hours=1) <= start_at - now <= timedelta(days=90)
        is_on_grid = local.date() == day and local.minute % 15 == 0
        if is_offered and is_on_grid and all(free_minutes[minute : minute + duration_min]):
            slots.append(start_at)
    return slots


def can_book(visit, start_at):
    try:
        book_appointment(
            actor=visit.actor, patient_id=visit.actor.patient_id, service_id=visit.service.id, start_at=start_at
        )
    except SlotTakenError:
        return False
    return True


@pytest.mark.django_db
@settings(max_examples=60)
@given(
    zone_day=st.sampled_from(ZONE_DAYS),
    duration_min=st.sampled_from([10, 20, 30, 45, 60, 180]),
    hours=st.lists(day_hours, min_size=7, max_size=7),
    time_off=build_ranges(window_minutes, 0, 2),
    booking_ranges=build_ranges(window_minutes, 0, 10),
    now_minute=st.one_of(st.just(0), window_minutes, window_minutes.map(lambda minute: minute - 90 * 24 * 60)),
    requested_quarter=st.integers(0, 22 * 4),
)
def test_slots_days_and_booking_agree_with_the_oracle(
    zone_day, duration_min, hours, time_off, booking_ranges, now_minute, requested_quarter
):
    time_zone, day = zone_day
    origin = datetime.combine(day - timedelta(days=1), time.min, UTC)
    now = origin + now_minute * MINUTE
    bookings = [(start, min(end, start + 180)) for start, end in booking_ranges]
    with time_machine.travel(now, tick=False), transaction.atomic():
        member = PatientMemberFactory(practice__time_zone=time_zone)
        practice = member.practice
        service = ServiceFactory(practice=practice, duration_min=duration_min)
        optometrist = OptometristFactory(practice=practice, service_ids=[service.id])
        WeeklyHours.objects.bulk_create(
            WeeklyHours(optometrist=optometrist, weekday=weekday, start_minute=start, end_minute=end)
            for weekday, ranges in enumerate(hours)
            for start, end in ranges
        )
        for start, end in time_off:
            TimeOffFactory(optometrist=optometrist, start_at=origin + start * MINUTE, end_at=origin + end * MINUTE)
        for start, end in bookings:
            times = {"start_at": origin + start * MINUTE, "end_at": origin + end * MINUTE}
            AppointmentFactory(practice=practice, optometrist=optometrist, service=service, **times)
        visit = Visit(member, service)
        expected = find_expected_slots(
            zone=practice.zone,
            day=day,
            origin=origin,
            now=now,
            duration_min=duration_min,
            hours=hours,
            blocked_ranges=time_off + bookings,
        )
        requested_at = datetime.combine(day, time.min, practice.zone).astimezone(UTC) + 15 * requested_quarter * MINUTE

        assert get_open_slots(visit, optometrist_id=None, day=day) == expected
        assert get_open_dates(visit, optometrist_id=None, first_date=day, last_date=day) == ([day] if expected else [])
        assert can_book(visit, requested_at) == (requested_at in expected)
        transaction.set_rollback(True)
