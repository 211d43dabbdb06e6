from tests.availability.support import MONDAY, format_local_time, parse_local_time, post_time_off
from tests.scheduling.factories import TimeOffFactory, create_hours
from tests.support.factories import OptometristFactory


def get_columns(client, day=MONDAY):
    return client.get("/schedule", {"date": day}).json()["columns"]


def get_week_dates(client):
    return client.get("/schedule/week", {"startDate": MONDAY}).json()["dates"]


def format_periods(periods):
    return [f"{format_local_time(period['startAt'])}-{format_local_time(period['endAt'])}" for period in periods]


def test_column_has_working_time_and_time_off(owner_client, optometrist):
    post_time_off(owner_client, optometrist, "10:00", "11:00", note="Training")

    [column] = get_columns(owner_client)

    assert format_periods(column["working"]) == ["09:00-10:00", "11:00-12:00"]
    assert [time_off["note"] for time_off in column["timeOff"]] == ["Training"]


def test_working_time_follows_the_clock_on_a_daylight_saving_day(owner_client, optometrist):
    create_hours(optometrist, "13:00-18:00", weekdays=[6])

    [column] = get_columns(owner_client, "2027-03-14")

    assert column["working"] == [{"startAt": "2027-03-14T17:00:00Z", "endAt": "2027-03-14T22:00:00Z"}]


def test_admin_gets_every_column_in_name_order(owner_client, practice):
    for name in ["Dr. Okafor", "Dr. de Vries", "Dr. Lindqvist"]:
        OptometristFactory(practice=practice, display_name=name)

    names = [column["optometristName"] for column in get_columns(owner_client)]

    assert names == ["Dr. de Vries", "Dr. Lindqvist", "Dr. Okafor"]


def test_optometrist_gets_only_their_own_column(optometrist_client, optometrist, practice):
    OptometristFactory(practice=practice)

    assert [column["optometristId"] for column in get_columns(optometrist_client)] == [str(optometrist.id)]


def test_query_count_does_not_depend_on_the_optometrist_count(owner_client, practice, django_assert_max_num_queries):
    for optometrist in OptometristFactory.create_batch(10, practice=practice):
        create_hours(optometrist, "09:00-17:00")
        TimeOffFactory(optometrist=optometrist, start_at=parse_local_time("10:00"))

    with django_assert_max_num_queries(4):
        assert len(get_columns(owner_client)) == 10


def test_week_lists_local_dates_with_visits_that_are_not_cancelled(owner_client, create_visit):
    create_visit("09:00")
    create_visit("23:00")
    create_visit("09:00", day="2027-01-13", status="cancelled")
    create_visit("23:30", day="2027-01-17")
    create_visit("00:00", day="2027-01-18")

    assert get_week_dates(owner_client) == [MONDAY, "2027-01-17"]


def test_week_lists_both_dates_of_a_visit_that_crosses_midnight(owner_client, create_visit):
    for day in ["2027-01-10", "2027-01-13", "2027-01-17"]:
        create_visit("23:50", day=day)

    assert get_week_dates(owner_client) == [MONDAY, "2027-01-13", "2027-01-14", "2027-01-17"]


def test_week_omits_the_next_date_of_a_visit_that_ends_at_midnight(owner_client, create_visit):
    create_visit("23:30", end_at=parse_local_time("00:00", "2027-01-12"))

    assert get_week_dates(owner_client) == [MONDAY]


def test_optometrists_week_ignores_colleagues_visits(optometrist_client, create_visit, practice):
    create_visit("09:00", optometrist=OptometristFactory(practice=practice))

    assert get_week_dates(optometrist_client) == []


def test_reassignment_candidates_have_their_state_at_the_visits_time(owner_client, create_visit, practice, service):
    busy, off, free = [
        OptometristFactory(practice=practice, display_name=name, service_ids=[service.id]) for name in "ABC"
    ]
    OptometristFactory(practice=practice, display_name="Offers no service")
    create_hours(free, "09:00-12:00")
    create_visit("10:15", optometrist=busy)
    visit = create_visit("10:00")

    candidates = owner_client.get(f"/appointments/{visit.id}/candidates").json()["results"]

    assert [(candidate["optometristId"], candidate["state"]) for candidate in candidates] == [
        (str(free.id), "free"),
        (str(off.id), "outside_hours"),
        (str(busy.id), "busy"),
    ]
