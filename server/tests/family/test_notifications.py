from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from django.utils import timezone

from core.database import save_changes
from core.outbox import send_due_entries
from members.guardianships import revoke_guardianship
from messaging.recipients import Recipients, get_recipients
from messaging.services import send_message
from scheduling.reminders import enqueue_due_reminders
from tests.family.support import get_birth_date, set_care_access
from tests.messaging.support import run_reminder_job
from tests.scheduling.factories import AppointmentFactory
from tests.support.factories import PatientMemberFactory
from tests.support.live import open_live_socket, receive_event

pytestmark = pytest.mark.django_db

ME_CHANGED = {"type": "changed", "resources": ["me"]}


@pytest.fixture
def due_visit(practice, child):
    return AppointmentFactory(practice=practice, patient=child, start_at=timezone.now() + timedelta(hours=20))


def revoke_link(guardianship, owner):
    revoke_guardianship(actor=owner, guardianship_id=guardianship.id)


def make_patient_adult(guardianship, owner):
    save_changes(guardianship.patient, {"date_of_birth": get_birth_date(19)})


async def list_resources_after(socket, owner_client, path, body):
    """Post `body`, and return the resources that the socket names before a later change to the services."""
    await database_sync_to_async(owner_client.post)(path, body)
    await database_sync_to_async(owner_client.post)("/services", {"name": "Eye exam", "durationMin": 30})
    resources = []
    while (event := await receive_event(socket))["resources"] != ["services"]:
        resources += event["resources"]
    return resources


def test_guardian_is_reminded_once_with_the_childs_name(due_visit, patient_member, push_sender, smtp_server):
    run_reminder_job()
    run_reminder_job()

    [push] = push_sender.pushes
    assert (push.member_id, push.body.partition(":")[0]) == (patient_member.id, "For Leo Chen")
    assert len(smtp_server.messages) == 1


def test_patient_with_an_account_and_their_guardian_are_both_reached(practice, patient_member, child):
    own_member = PatientMemberFactory(practice=practice, patient=child)

    recipients = get_recipients([child.id])[child.id]

    assert recipients.push_member_ids == [own_member.id, patient_member.id]
    assert recipients.email_addresses == [own_member.account.email, patient_member.account.email]


@pytest.mark.parametrize("end_access", [revoke_link, make_patient_adult])
def test_queued_reminder_is_dropped_when_access_ends(
    due_visit, guardianship, owner, push_sender, smtp_server, end_access
):
    enqueue_due_reminders()
    end_access(guardianship, owner)

    send_due_entries()

    assert (push_sender.pushes, smtp_server.messages) == ([], [])


@pytest.mark.parametrize("end_access", [revoke_link, make_patient_adult])
def test_guardians_address_on_the_record_is_unused_after_access_ends(
    patient_member, child, guardianship, owner, end_access
):
    save_changes(child, {"email": patient_member.account.email})

    end_access(guardianship, owner)

    assert get_recipients([child.id])[child.id] == Recipients()


@pytest.mark.parametrize("end_access", [revoke_link, make_patient_adult])
def test_stored_pushes_and_local_reminders_go_when_access_ends(
    due_visit, patient_client, guardianship, owner, end_access
):
    run_reminder_job()
    assert [len(items) for items in patient_client.get("/notifications").json().values()] == [1, 1]

    end_access(guardianship, owner)

    assert patient_client.get("/notifications").json() == {"pushes": [], "reminders": []}


@pytest.mark.parametrize(("can_read_care", "expected_count"), [(False, 0), (True, 1)])
def test_personal_message_alert_needs_care_access(
    owner, child, guardianship, push_sender, can_read_care, expected_count
):
    save_changes(guardianship, {"can_read_care": can_read_care})
    send_message(sender=owner, patient_id=child.id, subject="Results", body="Please call.")

    send_due_entries()

    assert len(push_sender.pushes) == expected_count


def test_queued_message_alert_is_dropped_when_care_access_ends(owner, child, guardianship, push_sender):
    save_changes(guardianship, {"can_read_care": True})
    send_message(sender=owner, patient_id=child.id, subject="Results", body="Please call.")
    save_changes(guardianship, {"can_read_care": False})

    send_due_entries()

    assert push_sender.pushes == []


def test_broadcast_reaches_a_guardian_once(owner, child, push_sender, smtp_server):
    send_message(sender=owner, subject="Holiday hours", body="We close early.")

    send_due_entries()
    send_due_entries()

    assert [push.body for push in push_sender.pushes] == ["You have a new message."]
    assert len(smtp_server.messages) == 1


@pytest.mark.django_db(transaction=True)
async def test_socket_gets_care_events_only_while_care_is_shared(owner_client, patient_client, child, guardianship):
    entry = {"patientId": child.id, "kind": "allergy", "text": "Latex"}
    async with open_live_socket(patient_client.token) as socket:
        assert await list_resources_after(socket, owner_client, "/history", entry) == []

        await database_sync_to_async(set_care_access)(owner_client, guardianship, can_read_care=True)
        assert await receive_event(socket) == ME_CHANGED
        assert await list_resources_after(socket, owner_client, "/history", entry) == ["history"]

        await database_sync_to_async(owner_client.delete)(f"/guardianships/{guardianship.id}")
        assert await receive_event(socket) == ME_CHANGED
        assert await list_resources_after(socket, owner_client, "/history", entry) == []


@pytest.mark.django_db(transaction=True)
async def test_open_socket_learns_that_the_child_turned_18(owner, patient_client, guardianship, monkeypatch):
    monkeypatch.setattr("api.live.ACCESS_CHECK_INTERVAL_SECONDS", 0.05)
    async with open_live_socket(patient_client.token) as socket:
        await database_sync_to_async(make_patient_adult)(guardianship, owner)

        assert await receive_event(socket) == ME_CHANGED
