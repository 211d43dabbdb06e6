import pytest

from tests.availability.support import (
    build_monday_hours,
    get_availability,
    get_ids,
    get_preview_times,
    put_monday_hours,
)
from tests.support.factories import OptometristFactory


def test_saved_hours_are_read_back_in_order(optometrist_client, optometrist):
    put_monday_hours(optometrist_client, optometrist, "13:00-24:00", "09:30-12:00")

    assert get_availability(optometrist_client, optometrist)["weeklyHours"] == [
        {"weekday": 0, "start": "09:30", "end": "12:00"},
        {"weekday": 0, "start": "13:00", "end": "24:00"},
    ]


def test_save_cannot_overwrite_a_change_since_its_base(optometrist_client, owner_client, optometrist):
    base_hours = build_monday_hours("09:00-12:00")
    put_monday_hours(owner_client, optometrist, "10:00-12:00", baseWeeklyHours=base_hours)

    response = put_monday_hours(optometrist_client, optometrist, "09:00-13:00", baseWeeklyHours=base_hours)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")
    assert "Monday" in response.json()["message"]
    assert get_availability(owner_client, optometrist)["weeklyHours"] == build_monday_hours("10:00-12:00")


def test_repeated_save_does_not_conflict_with_itself(optometrist_client, optometrist):
    base_hours = build_monday_hours("09:00-12:00")

    responses = [
        put_monday_hours(optometrist_client, optometrist, "10:00-12:00", baseWeeklyHours=base_hours) for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [200, 200]


def test_save_returns_the_new_open_slots(optometrist_client, optometrist, create_visit):
    create_visit("14:00")

    response = put_monday_hours(optometrist_client, optometrist, "14:00-15:15")

    assert get_preview_times(response) == ["14:30", "14:45"]


def test_save_has_no_slot_preview_without_a_service(owner_client, practice):
    response = put_monday_hours(owner_client, OptometristFactory(practice=practice), "09:00-12:00")

    assert response.json()["openSlots"] is None


def test_save_returns_the_visits_outside_the_new_hours(optometrist_client, optometrist, create_visit):
    create_visit("09:30")
    partly_outside, outside = create_visit("10:00"), create_visit("11:00")

    page = put_monday_hours(optometrist_client, optometrist, "09:30-10:15").json()["affectedAppointments"]

    assert get_ids(page) == [str(partly_outside.id), str(outside.id)]


def test_visit_across_two_touching_ranges_is_not_affected(optometrist_client, optometrist, create_visit):
    create_visit("09:45")

    response = put_monday_hours(optometrist_client, optometrist, "09:00-10:00", "10:00-11:00")

    assert response.json()["affectedAppointments"]["count"] == 0


def test_past_and_cancelled_visits_are_not_affected(optometrist_client, optometrist, create_visit):
    create_visit("09:00", day="2027-01-04")
    create_visit("09:00", status="cancelled")

    assert put_monday_hours(optometrist_client, optometrist).json()["affectedAppointments"]["count"] == 0


def test_affected_visit_stays_listed_until_it_is_handled(optometrist_client, optometrist, create_visit):
    visit = create_visit("09:00")
    put_monday_hours(optometrist_client, optometrist)
    assert get_availability(optometrist_client, optometrist)["outsideHoursCount"] == 1

    optometrist_client.patch(f"/appointments/{visit.id}", {"status": "cancelled"})

    assert get_availability(optometrist_client, optometrist)["outsideHoursCount"] == 0


def test_affected_visits_are_paged_with_their_total_count(optometrist_client, optometrist, create_visit):
    for hour in range(16):
        create_visit(f"{hour:02}:00", day="2027-01-12")
        create_visit(f"{hour:02}:30", day="2027-01-12")
    path = f"/optometrists/{optometrist.id}/affected-appointments"

    first_page = optometrist_client.get(path).json()
    second_page = optometrist_client.get(path, {"cursor": first_page["next"]}).json()

    assert [(len(page["results"]), page["count"]) for page in (first_page, second_page)] == [(30, 32), (2, 32)]


@pytest.mark.parametrize(
    ("ranges", "field"),
    [
        (["10:00-10:00"], "weeklyHours.0.end"),
        (["09:00-24:01"], "weeklyHours.0.end"),
        (["09:00-12:00", "11:55-13:00"], "weeklyHours.1.start"),
    ],
)
def test_invalid_hours_are_refused_and_the_saved_ones_kept(optometrist_client, optometrist, ranges, field):
    response = put_monday_hours(optometrist_client, optometrist, *ranges)

    assert list(response.json()["fields"]) == [field]
    assert list(optometrist.weekly_hours.values_list("start_minute", "end_minute")) == [(540, 720)]


def test_optometrist_cannot_read_or_change_a_colleagues_availability(optometrist_client, practice):
    colleague = OptometristFactory(practice=practice)

    assert get_availability(optometrist_client, colleague)["code"] == "not_allowed"
    assert put_monday_hours(optometrist_client, colleague, "09:00-12:00").status_code == 403
