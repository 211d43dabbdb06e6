import uuid
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from django.utils import timezone

from core.models import OutboxEntry
from core.outbox import send_due_entries
from messaging import broadcasts
from messaging.models import Message, MessageRead, Push
from messaging.selectors import MAX_UNREAD_COUNT
from tests.messaging.factories import MessageFactory
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import PatientFactory, PatientMemberFactory
from tests.support.live import open_live_socket, receive_event

BROADCAST = {"recipientPatientId": None, "subject": "Holiday hours", "body": "We close at noon on Friday."}


def send_direct_message(client, patient):
    body = {"recipientPatientId": patient.id, "subject": "Glaucoma results", "body": "Your pressure is high."}
    return client.post("/messages", body)


def list_messages(client):
    return client.get("/messages").json()["results"]


def get_unread_count(client):
    return client.get("/messages/unread-count").json()["unreadCount"]


def test_acceptance_check_9_broadcast_is_read_by_each_patient_apart(practice, owner_client):
    clients = [ApiClient(member.account) for member in PatientMemberFactory.create_batch(3, practice=practice)]

    message_id = owner_client.post("/messages", BROADCAST).json()["id"]
    assert [list_messages(client)[0]["readAt"] for client in clients] == [None, None, None]
    clients[0].post(f"/messages/{message_id}/read")

    assert [list_messages(client)[0]["readAt"] is not None for client in clients] == [True, False, False]
    assert [get_unread_count(client) for client in clients] == [0, 1, 1]
    assert list_messages(owner_client)[0]["delivery"].items() >= {"recipientCount": 3, "readCount": 1}.items()


def test_broadcast_is_hidden_from_a_later_patient(practice, owner_client, patient_member):
    owner_client.post("/messages", BROADCAST)

    assert list_messages(ApiClient(PatientMemberFactory(practice=practice).account)) == []


def test_broadcast_is_hidden_from_another_practice(owner_client, patient_member):
    foreign_client = ApiClient(PatientMemberFactory().account)

    owner_client.post("/messages", BROADCAST)

    assert list_messages(foreign_client) == []


def test_broadcast_request_stores_two_rows_for_any_audience(practice, owner_client):
    PatientMemberFactory.create_batch(5, practice=practice)

    owner_client.post("/messages", BROADCAST)

    assert (Message.objects.count(), OutboxEntry.objects.count()) == (1, 1)


def test_broadcast_reaches_every_batch_of_patients(practice, owner_client, smtp_server, push_sender, monkeypatch):
    monkeypatch.setattr(broadcasts, "BATCH_SIZE", 2)
    members = PatientMemberFactory.create_batch(5, practice=practice)

    owner_client.post("/messages", BROADCAST)
    send_due_entries()

    assert sorted(push.member_id for push in push_sender.pushes) == sorted(member.id for member in members)
    assert sorted(smtp_server.get_headers("To")) == sorted(member.account.email for member in members)


def test_broadcast_email_carries_its_text_once_per_shared_address(practice, owner_client, smtp_server):
    PatientFactory.create_batch(2, practice=practice, email="family@example.com")

    owner_client.post("/messages", BROADCAST)
    send_due_entries()

    [email] = smtp_server.messages
    assert email["Subject"] == BROADCAST["subject"]
    assert BROADCAST["body"] in email.get_body("plain").get_content()


def test_archived_patient_gets_no_broadcast(practice, owner_client, patient_member, smtp_server, push_sender):
    archived_member = PatientMemberFactory(practice=practice, patient__archived=True)

    owner_client.post("/messages", BROADCAST)
    send_due_entries()

    assert smtp_server.get_headers("To") == [patient_member.account.email]
    assert [push.member_id for push in push_sender.pushes] == [patient_member.id]
    assert list_messages(ApiClient(archived_member.account)) == []


def test_broadcast_without_patients_is_refused(owner_client):
    assert owner_client.post("/messages", BROADCAST).json()["code"] == "no_recipients"


def test_omitted_recipient_is_refused_instead_of_broadcast(owner_client, patient_member):
    response = owner_client.post("/messages", {"subject": "Results", "body": "Private"})

    assert list(response.json()["fields"]) == ["recipientPatientId"]


def test_repeated_send_has_no_second_effect(owner_client, patient_member):
    body = {**BROADCAST, "id": str(uuid.uuid4())}

    responses = [owner_client.post("/messages", body).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert Message.objects.count() == 1


def test_audience_counts_contactable_patients_and_their_accounts(practice, owner_client, patient_member):
    PatientFactory(practice=practice)
    PatientFactory(practice=practice, archived=True)

    assert owner_client.get("/messages/audience").json() == {"recipientCount": 2, "accountCount": 1}


def test_direct_message_leaves_the_server_without_its_content(owner_client, patient_member, smtp_server, push_sender):
    send_direct_message(owner_client, patient_member.patient)
    send_due_entries()

    [email], [push] = smtp_server.messages, push_sender.pushes
    text = " ".join([email["Subject"], email.get_body("plain").get_content(), push.title, push.body]).lower()
    assert "is waiting" in text
    assert "glaucoma" not in text
    assert "pressure" not in text


def test_direct_message_to_an_archived_patient_is_refused(practice, owner_client):
    response = send_direct_message(owner_client, PatientFactory(practice=practice, archived=True))

    assert response.json()["code"] == "patient_archived"


def test_patient_sees_no_delivery_details(owner_client, patient_member, patient_client):
    owner_client.post("/messages", BROADCAST)

    assert "delivery" not in list_messages(patient_client)[0]


def test_sent_list_leaves_out_automatic_notices(practice, owner_client, patient_member):
    MessageFactory(practice=practice, patient=patient_member.patient, kind="booked")

    assert list_messages(owner_client) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_reads_by_one_patient_count_once(practice, patient_member):
    message = MessageFactory(practice=practice)
    clients = [ApiClient(patient_member.account) for _ in range(4)]

    run_concurrently([lambda client=client: client.post(f"/messages/{message.id}/read") for client in clients])

    assert Message.objects.get().read_count == 1


def test_long_inbox_is_paged_newest_first_with_a_constant_query_count(
    practice, patient_member, patient_client, django_assert_num_queries
):
    messages = Message.objects.bulk_create(
        Message(
            practice=practice,
            patient=patient_member.patient if index % 2 else None,
            sent_at=timezone.now() + timedelta(minutes=index),
        )
        for index in range(MAX_UNREAD_COUNT + 1)
    )

    with django_assert_num_queries(3):
        page = patient_client.get("/messages").json()
    next_page = patient_client.get("/messages", {"cursor": page["next"]}).json()

    listed_ids = [message["id"] for message in page["results"] + next_page["results"]]
    assert listed_ids == [str(message.id) for message in reversed(messages)][:60]
    assert get_unread_count(patient_client) == MAX_UNREAD_COUNT


def test_deleting_a_patient_removes_their_messages_and_deliveries(owner_client, patient_member, patient_client):
    message_id = send_direct_message(owner_client, patient_member.patient).json()["id"]
    send_due_entries()
    patient_client.post(f"/messages/{message_id}/read")

    patient_member.patient.delete()

    assert [model.objects.count() for model in (Message, MessageRead, Push, OutboxEntry)] == [0, 0, 0, 0]


@pytest.mark.django_db(transaction=True)
async def test_patient_is_told_of_a_message_and_then_of_its_push(owner_client, patient_member, patient_client):
    async with open_live_socket(patient_client.token) as socket:
        await database_sync_to_async(send_direct_message)(owner_client, patient_member.patient)
        await database_sync_to_async(send_due_entries)()

        assert [(await receive_event(socket))["resources"] for _ in range(2)] == [["messages"], ["notifications"]]
