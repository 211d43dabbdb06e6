import pytest

from tests.scheduling.factories import create_hours
from tests.support.factories import InviteFactory, OptometristFactory, PatientMemberFactory, ServiceFactory


def get_completed_steps(client):
    return {name for name, is_complete in client.get("/practice/setup").json().items() if is_complete}


def test_new_practice_has_no_completed_step(owner_client):
    assert get_completed_steps(owner_client) == set()


def test_optometrist_with_service_and_hours_makes_the_practice_bookable(practice, owner_client):
    service = ServiceFactory(practice=practice)
    create_hours(OptometristFactory(practice=practice, service_ids=[service.id]), "09:00-17:00")

    assert get_completed_steps(owner_client) == {"hasService", "optometristId", "isBookable"}


@pytest.mark.parametrize("missing", ["hours", "offered_service", "active_service", "active_optometrist"])
def test_practice_is_not_bookable_without(practice, owner_client, missing):
    service = ServiceFactory(practice=practice, active=missing != "active_service")
    optometrist = OptometristFactory(
        practice=practice,
        service_ids=[] if missing == "offered_service" else [service.id],
        active=missing != "active_optometrist",
    )
    if missing != "hours":
        create_hours(optometrist, "09:00-17:00")

    assert "isBookable" not in get_completed_steps(owner_client)


def test_pending_patient_invite_completes_the_invite_step(practice, owner_client):
    InviteFactory(practice=practice)

    assert get_completed_steps(owner_client) == {"hasInvitedPatient"}


def test_revoked_and_staff_invites_do_not_complete_the_invite_step(practice, owner_client):
    InviteFactory(practice=practice, revoked=True)
    InviteFactory(practice=practice, role="admin")

    assert get_completed_steps(owner_client) == set()


def test_patient_account_completes_the_invite_step(practice, owner_client):
    PatientMemberFactory(practice=practice)

    assert get_completed_steps(owner_client) == {"hasInvitedPatient", "hasPatients"}
