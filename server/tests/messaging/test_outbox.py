import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection, transaction
from django.utils import timezone

from core.database import execute_prepared
from core.delivery import EntryHandler
from core.emails import Email, enqueue_email
from core.models import OutboxEntry, Priority
from core.outbox import (
    MAX_ATTEMPT_COUNT,
    MAX_RETRY_DELAY,
    purge_expired_entries,
    send_channel_entries,
    send_due_entries,
)
from messaging.services import send_message
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def enqueue_test_email(
    subject="Hello", *, recipient="maya@example.com", key=None, topic="", priority=Priority.NOTICE, **content
):
    enqueue_email(
        Email(recipient=recipient, subject=subject, **{"paragraphs": ["Text"], **content}),
        deduplication_key=key or str(uuid.uuid4()),
        topic=topic,
        expires_at=timezone.now() + timedelta(days=1),
        priority=priority,
    )


def get_statuses():
    return list(OutboxEntry.objects.order_by("id").values_list("status", flat=True))


@pytest.fixture
def hang_email_delivery(smtp_server):
    """Start a run on another thread and return a function that lets its first, hanging, delivery finish."""

    def run_email_channel():
        try:
            send_channel_entries("email")
        finally:
            connection.close()

    def start_run():
        smtp_server.is_responsive.clear()
        run = executor.submit(run_email_channel)
        assert smtp_server.has_received_data.wait(30)

        def finish_run():
            smtp_server.is_responsive.set()
            run.result(30)

        return finish_run

    with ThreadPoolExecutor(1) as executor:
        yield start_run
        smtp_server.is_responsive.set()


def test_repeated_deduplication_key_sends_once(smtp_server):
    enqueue_test_email(key="same")
    send_due_entries()
    enqueue_test_email(key="same")
    send_due_entries()

    assert len(smtp_server.messages) == 1


def test_rolled_back_transaction_sends_nothing(smtp_server):
    with transaction.atomic():
        enqueue_test_email()
        transaction.set_rollback(True)
    send_due_entries()

    assert smtp_server.messages == []


def test_entries_are_sent_by_priority(smtp_server):
    for priority in reversed(Priority):
        enqueue_test_email(priority.name, priority=priority)

    send_due_entries()

    assert smtp_server.get_headers("Subject") == ["CODE", "NOTICE", "REMINDER", "BULK"]


def test_run_reuses_one_connection(smtp_server):
    for _ in range(3):
        enqueue_test_email()

    send_due_entries()

    assert (len(smtp_server.messages), len(smtp_server.client_ports)) == (3, 1)


def test_run_that_reaches_its_time_limit_reports_remaining_entries(smtp_server):
    enqueue_test_email()

    assert send_channel_entries("email", max_seconds=0) is True
    assert send_channel_entries("email") is False


def test_later_entry_of_a_topic_supersedes_the_earlier(smtp_server):
    enqueue_test_email("First", topic="code")
    enqueue_test_email("Second", topic="code")

    send_due_entries()

    assert smtp_server.get_headers("Subject") == ["Second"]


def test_expired_entry_is_not_sent(smtp_server, time_machine):
    enqueue_test_email()
    time_machine.move_to(timezone.now() + timedelta(days=2))

    send_due_entries()

    assert (smtp_server.messages, get_statuses()) == ([], ["expired"])


def test_purge_deletes_only_expired_entries(time_machine):
    enqueue_test_email(key="old")
    time_machine.move_to(timezone.now() + timedelta(days=2))
    enqueue_test_email(key="new")

    purge_expired_entries()

    assert OutboxEntry.objects.get().deduplication_key == "new"


def test_finished_entry_keeps_no_content(smtp_server):
    enqueue_test_email()

    send_due_entries()

    assert OutboxEntry.objects.get().payload == {}


def test_undeliverable_address_is_not_retried_and_holds_up_no_other(smtp_server, caplog):
    smtp_server.refusals["gone@example.com"] = "550 No such user gone@example.com"
    enqueue_test_email(recipient="gone@example.com")
    enqueue_test_email(recipient="maya@example.com")

    send_due_entries()

    assert smtp_server.get_headers("To") == ["maya@example.com"]
    assert get_statuses() == ["failed", "sent"]
    assert "gone@example.com" not in caplog.text


def test_temporary_refusal_is_retried_later_and_holds_up_no_other(smtp_server, time_machine):
    smtp_server.refusals["full@example.com"] = "452 Mailbox full"
    enqueue_test_email(recipient="full@example.com")
    enqueue_test_email(recipient="maya@example.com")
    send_due_entries()

    smtp_server.refusals.clear()
    time_machine.move_to(timezone.now() + MAX_RETRY_DELAY)
    send_due_entries()

    assert smtp_server.get_headers("To") == ["maya@example.com", "full@example.com"]


def test_entry_fails_at_the_attempt_limit(smtp_server):
    smtp_server.refusals["maya@example.com"] = "452 Mailbox full"
    enqueue_test_email()
    OutboxEntry.objects.update(attempt_count=MAX_ATTEMPT_COUNT - 1)

    send_due_entries()

    assert get_statuses() == ["failed"]


def test_failed_delivery_is_rolled_back_and_charged_an_attempt(smtp_server, monkeypatch):
    def fail_after_write(handler):
        OutboxEntry.objects.update(topic="written")
        execute_prepared("SELECT 1 / %s", [0])

    monkeypatch.setattr(EntryHandler, "record_success", fail_after_write)
    enqueue_test_email()

    send_due_entries()

    assert list(OutboxEntry.objects.values_list("status", "attempt_count", "topic")) == [("pending", 1, "")]


@pytest.mark.django_db(transaction=True)
def test_each_email_is_recorded_before_the_next_is_sent(smtp_server, monkeypatch):
    def exit_on_second_email(handler):
        if handler.entry.payload["subject"] == "Second":
            raise SystemExit

    monkeypatch.setattr(EntryHandler, "record_success", exit_on_second_email)
    enqueue_test_email("First")
    enqueue_test_email("Second")

    with pytest.raises(SystemExit):
        send_due_entries()

    assert get_statuses() == ["sent", "pending"]


def test_stopped_mail_server_costs_no_attempt(smtp_server):
    enqueue_test_email()
    smtp_server.stop()
    send_due_entries()

    smtp_server.start()
    send_due_entries()

    assert (len(smtp_server.messages), OutboxEntry.objects.get().attempt_count) == (1, 0)


def test_repeated_delivery_has_the_same_message_id(smtp_server):
    for _ in range(2):
        enqueue_test_email(key="same")
        send_due_entries()
        OutboxEntry.objects.all().delete()

    first_id, second_id = smtp_server.get_headers("Message-ID")
    assert first_id == second_id


def test_user_text_stays_text_in_headers_and_html(smtp_server):
    enqueue_test_email("Hi\r\nBcc: eve@example.com", sender_name='Œil, "Eye" <Care>', paragraphs=["<b>Tom & Jerry</b>"])

    send_due_entries()

    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == ("Hi Bcc: eve@example.com", None)
    assert [address.display_name for address in message["From"].addresses] == ['Œil, "Eye" <Care>']
    assert "&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;" in message.get_body("html").get_content()
    assert "<b>Tom & Jerry</b>" in message.get_body("plain").get_content()


@pytest.mark.django_db(transaction=True)
def test_overlapping_runs_send_each_entry_once(smtp_server):
    subjects = [f"Email {index}" for index in range(20)]
    for subject in subjects:
        enqueue_test_email(subject)

    run_concurrently([send_due_entries] * 4)

    assert smtp_server.get_headers("Subject") == subjects


@pytest.mark.django_db(transaction=True)
def test_successor_neither_waits_for_nor_overtakes_an_entry_in_delivery(smtp_server, hang_email_delivery):
    enqueue_test_email("First", topic="code")
    finish_run = hang_email_delivery()

    enqueue_test_email("Second", topic="code")
    send_due_entries()
    finish_run()

    assert smtp_server.get_headers("Subject") == ["First", "Second"]


@pytest.mark.django_db(transaction=True)
def test_hung_mail_server_delays_no_push(smtp_server, hang_email_delivery, push_sender, owner, patient_member):
    enqueue_test_email()
    finish_run = hang_email_delivery()

    send_message(sender=owner, patient_id=patient_member.patient_id, subject="Glasses", body="They are ready.")
    send_due_entries()

    assert (len(push_sender.pushes), smtp_server.messages) == (1, [])
    finish_run()
