from datetime import UTC, datetime

import pytest
import time_machine

from tests.booking.support import Clinic

# A Friday, three days before the Monday that the tests book.
NOW = datetime(2027, 6, 11, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def clinic(db, clock):
    return Clinic()
