from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.scheduling.factories import AppointmentFactory, TimeOffFactory, create_hours
from tests.support.client import ApiClient
from tests.support.factories import OptometristFactory

FIGURE_NAMES = ["visitCount", "noShowRate", "bookedShare"]


def parse_local_time(text):
    return datetime.fromisoformat(f"2027-{text}").replace(tzinfo=ZoneInfo("America/New_York"))


@pytest.fixture
def get_overview(owner, time_machine):
    """Today is Wednesday 17 March 2027. The clocks went forward on Sunday 14 March."""
    time_machine.move_to(parse_local_time("03-17 12:00").timestamp(), tick=False)
    client = ApiClient(owner.account)
    return lambda period="past": client.get("/overview", {"period": period}).json()


def create_optometrist(practice, hours, weekdays, **values):
    optometrist = OptometristFactory(practice=practice, **values)
    create_hours(optometrist, hours, weekdays=weekdays)
    return optometrist


def create_visit(optometrist, start, status="completed", duration_min=30):
    AppointmentFactory(
        practice=optometrist.practice,
        optometrist=optometrist,
        start_at=parse_local_time(start),
        status=status,
        service__duration_min=duration_min,
    )


def list_figures(series, first_week_index=0):
    """Return `(visit count, no-show rate, booked share)` for each week from `first_week_index`, then for the total."""
    rows = [*series["weeks"][first_week_index:], series["total"]]
    return [tuple(figures[name] for name in FIGURE_NAMES) for figures in rows]


def test_figures_equal_hand_computed_ones(practice, get_overview):
    adams = create_optometrist(practice, "09:00-13:00", [0], display_name="Dr. Adams")
    create_visit(adams, "03-08 09:00", duration_min=60)
    create_visit(adams, "03-08 10:00")
    create_visit(adams, "03-08 11:00", "no_show")
    create_visit(adams, "03-08 12:00", "cancelled")
    create_visit(adams, "03-15 09:00", "checked_in")
    TimeOffFactory(optometrist=adams, start_at=parse_local_time("03-15 11:00"), end_at=parse_local_time("03-16 00:00"))
    baker = create_optometrist(practice, "10:00-16:00", [4], display_name="Dr. Baker")
    create_visit(baker, "03-12 10:00", "no_show", duration_min=60)
    create_visit(baker, "03-19 10:00", "booked", duration_min=90)
    create_visit(OptometristFactory(), "03-08 09:00")

    overview = get_overview()

    adams_series, baker_series = overview["optometrists"]
    assert overview["weekStarts"][-2:] == ["2027-03-08", "2027-03-15"]
    # Booked of working minutes: 120 of 240, 30 of 120, 150 of 360.
    assert list_figures(adams_series, -2) == [(2, 0.3333, 0.5), (1, 0, 0.25), (3, 0.25, 0.4167)]
    # 60 of 360, 90 of 360, 150 of 720.
    assert list_figures(baker_series, -2) == [(0, 1, 0.1667), (1, None, 0.25), (1, 1, 0.2083)]
    # 180 of 600, 120 of 480, 300 of 1080.
    assert list_figures(overview["practice"], -2) == [(2, 0.5, 0.3), (2, 0, 0.25), (4, 0.4, 0.2778)]


def test_weeks_follow_the_practice_time_zone(practice, get_overview):
    optometrist = OptometristFactory(practice=practice)
    for start in ["01-24 23:30", "01-25 00:00", "03-14 23:30", "03-15 00:00", "03-21 23:30", "03-22 00:00"]:
        create_visit(optometrist, start)

    assert [week["visitCount"] for week in get_overview()["practice"]["weeks"]] == [1, 0, 0, 0, 0, 0, 1, 2]


def test_working_time_is_elapsed_time_on_a_daylight_saving_day(practice, get_overview):
    create_visit(create_optometrist(practice, "00:00-05:00", [6]), "03-14 00:00", duration_min=60)

    assert get_overview()["practice"]["weeks"][-2]["bookedShare"] == 0.25


def test_hours_across_sunday_midnight_are_split_between_the_weeks(practice, get_overview):
    optometrist = create_optometrist(practice, "23:00-24:00", [6])
    create_hours(optometrist, "00:00-04:00", weekdays=[0])
    create_visit(optometrist, "03-07 23:00")
    create_visit(optometrist, "03-08 00:00")

    assert [week["bookedShare"] for week in get_overview()["practice"]["weeks"][-3:]] == [0.5, 0.1, 0]


def test_upcoming_period_starts_with_the_current_week(practice, get_overview):
    create_visit(create_optometrist(practice, "09:00-10:00", [4]), "03-26 09:00", "booked")

    overview = get_overview("upcoming")

    assert overview["weekStarts"][0] == "2027-03-15"
    assert list_figures(overview["practice"])[:2] == [(0, None, 0), (1, None, 0.5)]


def test_inactive_optometrist_has_working_time_only_from_first_to_last_visit(practice, get_overview):
    create_visit(create_optometrist(practice, "09:00-10:00", range(7), active=False), "03-02 09:00")

    assert get_overview()["practice"]["total"]["bookedShare"] == 0.5


def test_inactive_optometrist_without_a_visit_in_the_period_is_omitted(practice, get_overview):
    create_visit(create_optometrist(practice, "09:00-10:00", range(7), active=False), "01-05 09:00")

    assert get_overview()["optometrists"] == []


def test_booked_share_does_not_exceed_one(practice, get_overview):
    create_visit(create_optometrist(practice, "09:00-09:15", [0]), "03-15 18:00")

    assert get_overview()["practice"]["total"]["bookedShare"] == 1


def test_query_count_does_not_depend_on_optometrists_or_visits(practice, get_overview):
    def count_queries():
        with CaptureQueriesContext(connection) as queries:
            get_overview()
        return len(queries)

    initial_count = count_queries()
    for day in range(10, 15):
        create_visit(create_optometrist(practice, "09:00-17:00", range(5)), f"02-{day} 09:00")

    assert count_queries() == initial_count
