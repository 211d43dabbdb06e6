"""Real processes: the API, a Celery worker, beat, a private Redis and a local SMTP server."""

import json
import socket
from http.client import HTTPConnection

import pytest
from django.db import connection as database_connection
from django.db import transaction

from messaging.models import Push
from scheduling.models import Appointment
from tests.messaging.processes import TIMEOUT_SECONDS, ServerProcesses, wait_until
from tests.scheduling.factories import get_future_hour
from tests.support.smtp import LOOPBACK_HOST

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def processes(smtp_server, tmp_path):
    processes = ServerProcesses(smtp_server, tmp_path)
    yield processes
    processes.stop_all()


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def post_booking(port, token, service_id):
    body = json.dumps({"serviceId": str(service_id), "startAt": get_future_hour(5).isoformat()})
    connection = HTTPConnection(LOOPBACK_HOST, port, timeout=TIMEOUT_SECONDS)
    try:
        headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
        connection.request("POST", "/appointments", body, headers)
        return connection.getresponse().status
    finally:
        connection.close()


def test_worker_sends_a_reminder_by_push_and_smtp(processes, due_appointment, patient_member, smtp_server):
    processes.start("redis", "worker")

    wait_until(lambda: processes.try_queue_task("scheduling.tasks.send_reminders"))
    wait_until(lambda: smtp_server.messages and Push.objects.exists())

    assert smtp_server.get_headers("To") == [patient_member.account.email]
    assert Push.objects.get().title == "Appointment reminder"
    assert Appointment.objects.get().reminder_sent_at is not None


def count_blocked_queries():
    with database_connection.cursor() as cursor:
        cursor.execute("SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = 'core_outboxentry'::regclass")
        return cursor.fetchone()[0]


def test_busy_worker_with_a_prefetched_task_survives_a_redis_restart(processes, due_appointment, smtp_server):
    processes.start("redis")
    for _ in range(3):
        wait_until(lambda: processes.try_queue_task("core.tasks.purge_outbox"))
    with transaction.atomic(), database_connection.cursor() as cursor:
        cursor.execute("LOCK TABLE core_outboxentry")
        processes.start("worker")
        wait_until(lambda: count_blocked_queries() == 2)
        processes.kill("redis")
        processes.start("redis")
        wait_until(lambda: processes.try_queue_task("scheduling.tasks.send_reminders"))

    wait_until(lambda: smtp_server.messages)

    assert smtp_server.get_headers("Subject") == ["Appointment reminder"]


def test_booking_succeeds_without_redis_and_smtp_and_is_confirmed_on_recovery(
    processes, due_appointment, patient_client, smtp_server
):
    # Beat may reach a quarter-hour during the test.
    Appointment.objects.update(status="cancelled")
    smtp_server.stop()
    processes.start("api", "worker", "beat")
    wait_until(lambda: is_listening(processes.api_port))

    assert post_booking(processes.api_port, patient_client.token, due_appointment.service_id) == 201

    processes.start("redis")
    wait_until(Push.objects.exists)
    smtp_server.start()
    wait_until(lambda: smtp_server.messages)
    assert smtp_server.get_headers("Subject") == ["Appointment booked"]
