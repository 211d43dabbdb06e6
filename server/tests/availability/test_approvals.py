"""A visit that staff placed outside working time on purpose."""

import pytest

from tests.availability.support import MONDAY, get_ids, parse_local_time, post_time_off, put_monday_hours
from tests.support.factories import PatientFactory


@pytest.fixture
def book_outside_hours(optometrist_client, optometrist, service, practice):
    def book(clock_time, day=MONDAY):
        body = {
            "patientId": PatientFactory(practice=practice).id,
            "serviceId": service.id,
            "optometristId": optometrist.id,
            "startAt": parse_local_time(clock_time, day),
            "allowOutsideHours": True,
        }
        return optometrist_client.post("/appointments", body).json()["id"]

    return book


def list_affected_ids(client, optometrist):
    return get_ids(client.get(f"/optometrists/{optometrist.id}/affected-appointments").json())


def test_approved_booking_needs_no_review(optometrist_client, optometrist, book_outside_hours):
    book_outside_hours("18:00")

    assert list_affected_ids(optometrist_client, optometrist) == []


def test_approved_move_ends_the_review(optometrist_client, optometrist, create_visit):
    visit = create_visit("18:00")
    body = {"startAt": parse_local_time("19:00"), "allowOutsideHours": True}

    optometrist_client.patch(f"/appointments/{visit.id}", body)

    assert list_affected_ids(optometrist_client, optometrist) == []


def test_new_time_off_lists_only_the_approved_visit_that_it_overlaps(
    optometrist_client, optometrist, book_outside_hours
):
    visit_id = book_outside_hours("18:00")
    book_outside_hours("19:00")

    post_time_off(optometrist_client, optometrist, "18:15", "19:00")

    assert list_affected_ids(optometrist_client, optometrist) == [visit_id]


@pytest.mark.parametrize(
    ("changes", "affected_count"), [({"note": "Course"}, 0), ({"endAt": parse_local_time("20:00")}, 1)]
)
def test_edited_time_off_lists_an_approved_visit_only_if_it_grows(
    optometrist_client, optometrist, book_outside_hours, changes, affected_count
):
    time_off_id = post_time_off(optometrist_client, optometrist, "17:00", "18:15").json()["id"]
    book_outside_hours("18:00")

    optometrist_client.patch(f"/optometrists/{optometrist.id}/time-off/{time_off_id}", changes)

    assert len(list_affected_ids(optometrist_client, optometrist)) == affected_count


def test_changed_hours_list_only_the_approved_visits_of_that_weekday(
    optometrist_client, optometrist, book_outside_hours
):
    # Tuesday in UTC.
    monday_visit_id = book_outside_hours("20:00")
    book_outside_hours("10:00", day="2027-01-12")

    put_monday_hours(optometrist_client, optometrist)

    assert list_affected_ids(optometrist_client, optometrist) == [monday_visit_id]
