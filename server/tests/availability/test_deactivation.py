from functools import partial

import pytest

from tests.availability.support import get_ids, parse_local_time
from tests.scheduling.factories import create_hours
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import OptometristFactory, PatientFactory

RACE_ROUND_COUNT = 15


def patch_inactive(client, optometrist, **changes):
    return client.patch(f"/optometrists/{optometrist.id}", {"active": False, **changes})


def test_deactivation_with_an_upcoming_visit_is_refused_as_a_whole(owner_client, optometrist, create_visit):
    create_visit("09:00")

    response = patch_inactive(owner_client, optometrist, bio="Retired")

    optometrist.refresh_from_db()
    assert response.json()["code"] == "has_upcoming_appointments"
    assert (optometrist.active, optometrist.bio) == (True, "")


def test_past_and_cancelled_visits_do_not_block_deactivation(owner_client, optometrist, create_visit):
    create_visit("09:00", day="2027-01-04")
    create_visit("09:00", status="cancelled")

    assert patch_inactive(owner_client, optometrist).json()["active"] is False


def test_deactivation_succeeds_once_the_listed_visits_are_reassigned(owner_client, optometrist, create_visit, service):
    colleague = OptometristFactory(practice=optometrist.practice, service_ids=[service.id])
    create_hours(colleague, "09:00-12:00")
    create_visit("09:00")

    for visit_id in get_ids(owner_client.get(f"/optometrists/{optometrist.id}/upcoming-appointments").json()):
        owner_client.patch(f"/appointments/{visit_id}", {"optometristId": colleague.id})

    assert patch_inactive(owner_client, optometrist).json()["active"] is False


def test_bulk_reassignment_moves_only_visits_with_a_free_colleague(owner_client, optometrist, create_visit, service):
    colleague = OptometristFactory(practice=optometrist.practice, service_ids=[service.id])
    create_hours(colleague, "09:00-11:00")
    create_visit("10:00", optometrist=colleague)
    free, busy, outside_hours = create_visit("09:00"), create_visit("10:00"), create_visit("11:00")

    response = owner_client.post(f"/optometrists/{optometrist.id}/reassignment")

    assert response.json() == {"reassignedCount": 1, "hasMore": False}
    assert colleague.appointments.get(id=free.id).start_at == free.start_at
    assert set(optometrist.appointments.all()) == {busy, outside_hours}


@pytest.mark.django_db(transaction=True)
def test_deactivation_and_a_concurrent_booking_never_both_succeed(owner, owner_client, practice, service):
    booking_client = ApiClient(owner.account)
    for _ in range(RACE_ROUND_COUNT):
        optometrist = OptometristFactory(practice=practice, service_ids=[service.id])
        booking = {
            "patientId": PatientFactory(practice=practice).id,
            "serviceId": service.id,
            "optometristId": optometrist.id,
            "startAt": parse_local_time("09:00"),
            "allowOutsideHours": True,
        }

        responses = run_concurrently(
            [partial(patch_inactive, owner_client, optometrist), partial(booking_client.post, "/appointments", booking)]
        )

        assert [response.status_code for response in responses] in ([200, 400], [409, 201])
