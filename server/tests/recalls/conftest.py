import pytest

from tests.recalls.support import get_instant


@pytest.fixture(autouse=True)
def move_clock(time_machine):
    """Tests start at noon on TODAY in the practice time zone. The clock ticks, so rows differ in `created_at`."""

    def move_to(day_offset, hour=12):
        time_machine.move_to(get_instant(day_offset, hour).timestamp())

    move_to(0)
    return move_to
