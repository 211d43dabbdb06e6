import pytest
import time_machine

from tests.availability.support import parse_local_time
from tests.scheduling.factories import AppointmentFactory, create_hours
from tests.support.factories import ServiceFactory


@pytest.fixture(autouse=True)
def frozen_time():
    """Friday 8 January 2027. The tests use Monday the 11th."""
    with time_machine.travel(parse_local_time("08:00", day="2027-01-08"), tick=False) as traveller:
        yield traveller


@pytest.fixture
def service(practice):
    return ServiceFactory(practice=practice)


@pytest.fixture
def optometrist(optometrist_member, service):
    """Works on Mondays from 09:00 to 12:00, and is the profile of `optometrist_client`."""
    optometrist = optometrist_member.optometrist
    optometrist.service_ids = [service.id]
    optometrist.save()
    create_hours(optometrist, "09:00-12:00", weekdays=[0])
    return optometrist


@pytest.fixture
def create_visit(practice, service, optometrist):
    def create(clock_time, day="2027-01-11", **fields):
        defaults = {"practice": practice, "service": service, "optometrist": optometrist}
        return AppointmentFactory(start_at=parse_local_time(clock_time, day), **{**defaults, **fields})

    return create
