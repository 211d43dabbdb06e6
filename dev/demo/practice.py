from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID

from django.utils import timezone

from members.models import Member
from patients.models import Patient
from practices.models import Optometrist, Practice, Service

PRACTICE_ID = UUID("6f1d2c0e-8a4b-4c57-9e33-5b7a0d94c2f1")
PRACTICE_AGE_DAYS = 6 * 365


@dataclass
class Demo:
    """What has been loaded so far. Members are keyed by role, and everything else by name."""

    practice: Practice
    # Read once, so that a load that spans midnight keeps one date.
    today: date
    services: dict[str, Service] = field(default_factory=dict)
    optometrists: dict[str, Optometrist] = field(default_factory=dict)
    patients: dict[str, Patient] = field(default_factory=dict)
    members: dict[str, Member] = field(default_factory=dict)
    random: Random = field(default_factory=lambda: Random(2020))

    def get_date(self, day_offset: int = 0) -> date:
        """Return the date `day_offset` days from today in the practice's time zone."""
        return self.today + timedelta(days=day_offset)

    def get_datetime(self, day_offset: int, clock_time: str) -> datetime:
        """Return the instant of `clock_time` (HH:MM) on the date `day_offset` days from today."""
        return datetime.combine(self.get_date(day_offset), time.fromisoformat(clock_time), self.practice.zone)


def is_demo_loaded() -> bool:
    return Practice.objects.filter(id=PRACTICE_ID).exists()


def create_demo() -> Demo:
    practice = Practice.objects.create(
        id=PRACTICE_ID,
        name="Harbor Eye Care",
        time_zone="America/New_York",
        phone="+12075550100",
        address="48 Chandlers Row\nPortland, ME 04101",
        created_at=timezone.now() - timedelta(days=PRACTICE_AGE_DAYS),
    )
    return Demo(practice, today=practice.get_local_date())
