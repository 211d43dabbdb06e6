from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from scheduling.models import Appointment, TimeOff, WeeklyHours
from tests.support.factories import SAME_PRACTICE, OptometristFactory, PatientFactory, PracticeFactory, ServiceFactory


def get_future_hour(days=3):
    return timezone.now().replace(minute=0, second=0, microsecond=0) + timedelta(days=days)


class WeeklyHoursFactory(DjangoModelFactory):
    class Meta:
        model = WeeklyHours

    optometrist = factory.SubFactory(OptometristFactory)
    weekday = 0
    start_minute = 9 * 60
    end_minute = 17 * 60


class TimeOffFactory(DjangoModelFactory):
    class Meta:
        model = TimeOff

    optometrist = factory.SubFactory(OptometristFactory)
    start_at = factory.LazyFunction(get_future_hour)
    end_at = factory.LazyAttribute(lambda time_off: time_off.start_at + timedelta(hours=1))


class AppointmentFactory(DjangoModelFactory):
    """Pass `practice` together with any of its patients, optometrists or services."""

    class Meta:
        model = Appointment

    practice = factory.SubFactory(PracticeFactory)
    patient = factory.SubFactory(PatientFactory, practice=SAME_PRACTICE)
    service = factory.SubFactory(ServiceFactory, practice=SAME_PRACTICE)
    optometrist = factory.SubFactory(
        OptometristFactory,
        practice=SAME_PRACTICE,
        service_ids=factory.LazyAttribute(lambda optometrist: [optometrist.factory_parent.service.id]),
    )
    start_at = factory.LazyFunction(get_future_hour)
    end_at = factory.LazyAttribute(lambda row: row.start_at + timedelta(minutes=row.service.duration_min))


def create_hours(optometrist, *ranges, weekdays=range(7)):
    """Give `optometrist` the `ranges`, each written as "09:00-12:00", on each of `weekdays`."""
    for text in ranges:
        start_minute, end_minute = (int(time[:2]) * 60 + int(time[3:]) for time in text.split("-"))
        WeeklyHours.objects.bulk_create(
            WeeklyHours(optometrist=optometrist, weekday=weekday, start_minute=start_minute, end_minute=end_minute)
            for weekday in weekdays
        )
