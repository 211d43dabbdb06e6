from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from tests.availability.support import (
    MONDAY,
    build_period,
    format_local_time,
    get_availability,
    get_ids,
    get_preview_times,
    parse_local_time,
    post_time_off,
)
from tests.scheduling.factories import TimeOffFactory
from tests.support.concurrency import run_concurrently
from tests.support.factories import OptometristFactory
from tests.support.live import open_live_socket, receive_event


def get_path(optometrist, time_off_id):
    return f"/optometrists/{optometrist.id}/time-off/{time_off_id}"


def test_acceptance_check_5_no_slot_overlaps_time_off(optometrist_client, patient_client, optometrist, service):
    post_time_off(optometrist_client, optometrist, "10:00", "11:00")

    slots = patient_client.get("/slots", {"serviceId": service.id, "date": MONDAY}).json()["slots"]

    expected_times = ["09:00", "09:15", "09:30", "11:00", "11:15", "11:30"]
    assert [format_local_time(slot["startAt"]) for slot in slots] == expected_times


def test_save_returns_the_open_slots_from_the_date_of_the_time_off(optometrist_client, optometrist):
    period = build_period("09:00", "11:15", day="2027-02-01")

    response = optometrist_client.post(f"/optometrists/{optometrist.id}/time-off", period)

    assert get_preview_times(response, "2027-02-01") == ["11:15", "11:30"]


def test_save_lists_overlapping_visits_and_leaves_them_booked(optometrist_client, optometrist, create_visit):
    create_visit("09:30")
    visit = create_visit("10:45")

    page = post_time_off(optometrist_client, optometrist, "10:00", "11:00").json()["affectedAppointments"]

    assert get_ids(page) == [str(visit.id)]
    assert page["results"][0]["status"] == "booked"


def test_affected_visits_are_counted_per_time_off(optometrist_client, optometrist, create_visit):
    create_visit("10:00")
    post_time_off(optometrist_client, optometrist, "10:00", "11:00")
    post_time_off(optometrist_client, optometrist, "11:00", "12:00")

    availability = get_availability(optometrist_client, optometrist)

    assert [time_off["affectedCount"] for time_off in availability["timeOff"]] == [1, 0]
    assert availability["outsideHoursCount"] == 0


def test_overlapping_time_off_is_refused(optometrist_client, optometrist):
    post_time_off(optometrist_client, optometrist, "10:00", "11:00")

    response = post_time_off(optometrist_client, optometrist, "10:55", "12:00")

    assert response.json() == {
        "code": "time_off_overlap",
        "message": "This overlaps the time off that starts on Monday 11 January.",
    }


@pytest.mark.parametrize(
    "period",
    [build_period("10:00", "10:00"), build_period("10:00", "11:00:30"), build_period("10:00", "11:00", "2027-01-07")],
    ids=["empty", "fraction of a minute", "past"],
)
def test_invalid_period_is_refused(optometrist_client, optometrist, period):
    response = optometrist_client.post(f"/optometrists/{optometrist.id}/time-off", period)

    assert list(response.json()["fields"]) == ["endAt"]


def test_retry_creates_no_duplicate(optometrist_client, optometrist):
    client_id = uuid4()

    responses = [post_time_off(optometrist_client, optometrist, "10:00", "11:00", id=client_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert optometrist.time_off.count() == 1


def test_edit_does_not_overlap_its_own_period(optometrist_client, optometrist):
    time_off = post_time_off(optometrist_client, optometrist, "09:00", "11:00").json()

    response = optometrist_client.patch(get_path(optometrist, time_off["id"]), {"endAt": parse_local_time("11:30")})

    assert get_preview_times(response) == ["11:30"]


def test_edit_into_other_time_off_is_refused(optometrist_client, optometrist):
    time_off = post_time_off(optometrist_client, optometrist, "09:00", "10:00").json()
    post_time_off(optometrist_client, optometrist, "11:00", "12:00")

    response = optometrist_client.patch(get_path(optometrist, time_off["id"]), {"endAt": parse_local_time("11:30")})

    assert response.json()["code"] == "time_off_overlap"


def test_deletion_reopens_the_slots(optometrist_client, optometrist):
    time_off = post_time_off(optometrist_client, optometrist, "09:00", "12:00").json()

    response = optometrist_client.delete(get_path(optometrist, time_off["id"]))

    assert len(get_preview_times(response)) == 11


def test_colleagues_time_off_is_not_found_under_the_own_profile(optometrist_client, optometrist, practice):
    time_off = TimeOffFactory(optometrist=OptometristFactory(practice=practice))

    assert optometrist_client.delete(get_path(optometrist, time_off.id)).status_code == 404


def test_ended_time_off_is_not_listed(optometrist_client, optometrist):
    TimeOffFactory(optometrist=optometrist, start_at=parse_local_time("10:00", "2027-01-04"))

    assert get_availability(optometrist_client, optometrist)["timeOff"] == []


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_overlapping_saves_succeeds(optometrist_client, owner_client, optometrist):
    responses = run_concurrently(
        [
            lambda: post_time_off(optometrist_client, optometrist, "09:00", "11:00"),
            lambda: post_time_off(owner_client, optometrist, "10:00", "12:00"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.django_db(transaction=True)
async def test_patient_is_told_only_that_slots_changed(owner_client, patient_client, optometrist):
    async with open_live_socket(patient_client.token) as socket:
        await database_sync_to_async(post_time_off)(owner_client, optometrist, "10:00", "11:00", note="Dentist")

        assert await receive_event(socket) == {"type": "changed", "resources": ["slots"]}
