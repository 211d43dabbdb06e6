from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from core.outbox import MAX_RETRY_DELAY, send_due_entries
from scheduling import reminders
from scheduling.booking import change_status, move_appointment
from scheduling.models import Appointment
from scheduling.reminders import enqueue_due_reminders
from tests.messaging.support import run_reminder_job
from tests.scheduling.factories import AppointmentFactory, get_future_hour
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import PatientMemberFactory

pytestmark = pytest.mark.django_db

REMINDER_TITLE = "Appointment reminder"


def get_reminder_sent_at():
    return Appointment.objects.get().reminder_sent_at


def count_reminder_pushes(push_sender):
    return [push.title for push in push_sender.pushes].count(REMINDER_TITLE)


def move_to_next_week(appointment, actor):
    move_appointment(actor=actor, appointment_id=appointment.id, start_at=get_future_hour(7), allow_outside_hours=True)


def cancel_visit(appointment, actor):
    change_status(actor=actor, appointment_id=appointment.id, status="cancelled")


def check_in(appointment, actor):
    change_status(actor=actor, appointment_id=appointment.id, status="checked_in")


def test_acceptance_check_7_reminder_is_sent_once(due_appointment, patient_member, push_sender):
    run_reminder_job()
    run_reminder_job()

    assert [(push.member_id, push.title) for push in push_sender.pushes] == [(patient_member.id, REMINDER_TITLE)]
    assert get_reminder_sent_at() is not None


def test_job_is_scheduled_every_15_minutes(settings):
    entry = settings.CELERY_BEAT_SCHEDULE["send-reminders"]

    assert (entry["task"], entry["schedule"].minute) == ("scheduling.tasks.send_reminders", {0, 15, 30, 45})


@pytest.mark.parametrize(
    ("lead_hours", "seconds_until_start", "expected_count"),
    [(24, 24 * 3600, 1), (24, 24 * 3600 + 1, 0), (72, 72 * 3600, 1), (1, 7200, 0), (24, 1, 1), (24, 0, 0)],
)
def test_reminder_is_due_from_the_lead_time_until_the_start(
    push_sender, time_machine, lead_hours, seconds_until_start, expected_count
):
    time_machine.move_to(timezone.now(), tick=False)
    member = PatientMemberFactory(practice__reminder_lead_hours=lead_hours)
    start_at = timezone.now() + timedelta(seconds=seconds_until_start)
    AppointmentFactory(practice=member.practice, patient=member.patient, start_at=start_at)

    run_reminder_job()

    assert len(push_sender.pushes) == expected_count


def test_cancelled_visit_gets_no_reminder(due_appointment, push_sender, smtp_server):
    Appointment.objects.update(status="cancelled")

    run_reminder_job()

    assert (push_sender.pushes, smtp_server.messages) == ([], [])


def test_job_covers_every_batch_with_a_constant_query_count(practice, monkeypatch, django_assert_num_queries):
    monkeypatch.setattr(reminders, "BATCH_SIZE", 2)
    start_at = timezone.now() + timedelta(hours=2)
    AppointmentFactory.create_batch(5, practice=practice, start_at=start_at, patient__email="family@example.com")

    with django_assert_num_queries(3 * 3 + 1):
        enqueue_due_reminders()
    send_due_entries()

    assert Appointment.objects.filter(reminder_sent_at__isnull=False).count() == 5


def test_failed_email_alone_is_retried(due_appointment, push_sender, smtp_server):
    smtp_server.stop()
    run_reminder_job()
    first_success_at = get_reminder_sent_at()

    smtp_server.start()
    run_reminder_job()

    assert (len(push_sender.pushes), len(smtp_server.messages)) == (1, 1)
    assert get_reminder_sent_at() == first_success_at is not None


def test_reminder_sent_at_waits_for_a_success(due_appointment, push_sender, smtp_server, time_machine):
    def fail_push():
        raise ConnectionError

    push_sender.before_send = fail_push
    smtp_server.stop()
    run_reminder_job()
    assert get_reminder_sent_at() is None

    push_sender.before_send = None
    time_machine.move_to(timezone.now() + MAX_RETRY_DELAY)
    run_reminder_job()

    assert len(push_sender.pushes) == 1
    assert get_reminder_sent_at() is not None


def test_unreachable_patient_is_not_marked_as_reminded(practice):
    AppointmentFactory(practice=practice, start_at=timezone.now() + timedelta(hours=2))

    run_reminder_job()

    assert get_reminder_sent_at() is None


@pytest.mark.django_db(transaction=True)
def test_overlapping_job_runs_send_once(due_appointment, push_sender, smtp_server):
    run_concurrently([run_reminder_job] * 4)

    assert (len(push_sender.pushes), len(smtp_server.messages)) == (1, 1)


@pytest.mark.parametrize("change", [move_to_next_week, cancel_visit, check_in])
def test_change_while_the_job_runs_drops_the_reminder(due_appointment, owner, push_sender, smtp_server, change):
    enqueue_due_reminders()
    change(due_appointment, owner)

    send_due_entries()

    assert count_reminder_pushes(push_sender) == 0
    assert REMINDER_TITLE not in smtp_server.get_headers("Subject")
    assert get_reminder_sent_at() is None


@pytest.mark.django_db(transaction=True)
def test_move_during_a_delivery_does_not_wait_and_stays_due(due_appointment, owner, push_sender):
    def move_on_another_connection():
        push_sender.before_send = None
        run_concurrently([lambda: move_to_next_week(due_appointment, owner)])

    push_sender.before_send = move_on_another_connection

    run_reminder_job()

    assert [push.title for push in push_sender.pushes] == [REMINDER_TITLE, "Appointment changed"]
    assert get_reminder_sent_at() is None


def test_reminder_is_dropped_once_the_visit_has_started(due_appointment, push_sender, time_machine):
    enqueue_due_reminders()
    time_machine.move_to(due_appointment.start_at)

    send_due_entries()

    assert push_sender.pushes == []


def test_moved_visit_is_reminded_again(due_appointment, owner, push_sender, time_machine):
    run_reminder_job()
    move_to_next_week(due_appointment, owner)
    time_machine.move_to(get_future_hour(7) - timedelta(hours=2))

    run_reminder_job()

    assert count_reminder_pushes(push_sender) == 2


def test_stored_push_has_the_id_of_the_local_reminder(due_appointment, patient_client):
    run_reminder_job()

    state = patient_client.get("/notifications").json()

    [push], [reminder] = state["pushes"], state["reminders"]
    assert push["id"] == reminder["id"]
    assert push["target"]["appointmentId"] == str(due_appointment.id)
    assert datetime.fromisoformat(reminder["fireAt"]) == due_appointment.start_at - timedelta(hours=23, minutes=40)


def test_cancellation_replaces_the_stored_reminder(due_appointment, owner, patient_client):
    run_reminder_job()
    cancel_visit(due_appointment, owner)
    send_due_entries()

    state = patient_client.get("/notifications").json()

    assert ([push["title"] for push in state["pushes"]], state["reminders"]) == (["Appointment cancelled"], [])


def test_stored_reminder_expires_at_the_start(due_appointment, patient_client, time_machine):
    run_reminder_job()
    time_machine.move_to(due_appointment.start_at)

    assert patient_client.get("/notifications").json()["pushes"] == []


def test_new_session_gets_no_earlier_push(due_appointment, patient_member):
    run_reminder_job()

    assert ApiClient(patient_member.account).get("/notifications").json()["pushes"] == []


def test_disabled_push_removes_local_reminders(due_appointment, patient_client):
    patient_client.patch("/me", {"pushEnabled": False})

    assert patient_client.get("/notifications").json() == {"pushes": [], "reminders": []}
