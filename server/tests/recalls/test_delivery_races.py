"""Changes to a record that start while the push of its recall notice is being stored."""

import threading

import pytest
from django.db import connection

from core.outbox import send_channel_entries
from recalls.notices import RecallNoticeHandler, enqueue_recall_notices
from tests.duplicates.support import merge_records
from tests.messaging.processes import wait_until
from tests.recalls.support import create_recall, create_visit
from tests.support.concurrency import run_concurrently
from tests.support.factories import PatientFactory

IS_BLOCKING_SQL = "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"

# Each takes a client, the notified patient and their duplicate.
REQUESTS = {
    "delete": lambda client, patient, duplicate: client.post(
        f"/patients/{patient.id}/deletion", {"confirmedName": patient.full_name}
    ),
    "merge_as_survivor": merge_records,
    "merge_as_duplicate": lambda client, patient, duplicate: merge_records(client, duplicate, patient),
}


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(IS_BLOCKING_SQL)
        return cursor.fetchone()[0]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("request_name", REQUESTS)
def test_request_waits_for_the_delivery_without_a_deadlock(request_name, owner_client, patient, monkeypatch, caplog):
    duplicate = PatientFactory(
        practice=patient.practice, full_name=patient.full_name, date_of_birth=patient.date_of_birth
    )
    create_visit(duplicate, -400, "completed")
    create_recall(patient)
    enqueue_recall_notices()
    has_stored_push, record_success = threading.Event(), RecallNoticeHandler.record_success

    def delay_commit(handler):
        record_success(handler)
        has_stored_push.set()
        wait_until(is_blocking_another_connection)

    def send_request():
        assert has_stored_push.wait(30)
        return REQUESTS[request_name](owner_client, patient, duplicate)

    monkeypatch.setattr(RecallNoticeHandler, "record_success", delay_commit)

    _, response = run_concurrently([lambda: send_channel_entries("push"), send_request])

    assert response.status_code == 204
    assert [record for record in caplog.records if record.name == "core.outbox"] == []
