import pytest
import time_machine

from tests.waitlist.support import NOW, WaitlistClinic


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def clinic(db, clock, push_sender):
    return WaitlistClinic(clock, push_sender)
