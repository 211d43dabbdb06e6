from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
import time_machine
from django.utils import timezone

from config.logs import JsonFormatter
from exports import archive, execution, tasks
from exports.execution import MAX_ATTEMPT_COUNT, run_export
from exports.files import list_file_paths
from exports.models import PracticeExport
from exports.services import EXPORT_LIFETIME
from tests.exports.support import build_export, download_files, get_latest_export, read_rows, start_export
from tests.records.factories import HistoryEntryFactory
from tests.records.support import delete_patient
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import AdminFactory, PatientFactory

pytestmark = pytest.mark.django_db(transaction=True)


def run_export_with_interruption(monkeypatch, export_id, callback):
    """Run `callback` on another connection once patients.csv is written."""
    write_table = archive._write_table

    def write_table_and_interrupt(table, *arguments):
        write_table(table, *arguments)
        if table.file_name == "patients.csv":
            run_concurrently([callback])

    with monkeypatch.context() as patch:
        patch.setattr(archive, "_write_table", write_table_and_interrupt)
        run_export(export_id)


def get_download_status(client, export_id):
    return client.get(f"/exports/{export_id}/file").status_code


def test_export_can_be_downloaded_only_once_it_is_ready(owner_client):
    export_id = start_export(owner_client)
    assert (get_latest_export(owner_client)["status"], get_download_status(owner_client, export_id)) == (
        "building",
        404,
    )

    tasks.export_practice(export_id)

    export, response = get_latest_export(owner_client), owner_client.get(f"/exports/{export_id}/file")
    assert (export["status"], export["sizeBytes"]) == ("ready", len(response.getvalue()))
    assert response["Cache-Control"] == "no-store"


def test_concurrent_requests_start_one_export(owner):
    clients = [ApiClient(owner.account) for _ in range(3)]

    export_ids = run_concurrently([lambda client=client: start_export(client) for client in clients])

    assert len(set(export_ids)) == 1


def test_new_export_replaces_the_previous_file(owner_client):
    previous_id = build_export(owner_client)

    build_export(owner_client)

    assert get_download_status(owner_client, previous_id) == 404
    assert len(list_file_paths()) == 1


def test_requests_are_rate_limited(owner_client, settings):
    max_count, _ = settings.RATE_LIMITS["export_per_practice"]

    statuses = [owner_client.post("/exports").status_code for _ in range(max_count + 1)]

    assert statuses == [202] * max_count + [429]


def test_next_owner_cannot_download_an_export_audited_under_another_name(owner, owner_client):
    export_id = build_export(owner_client)
    owner.is_owner = False
    owner.save()
    next_owner_client = ApiClient(AdminFactory(practice=owner.practice, is_owner=True).account)

    assert [get_download_status(client, export_id) for client in (owner_client, next_owner_client)] == [403, 404]


def test_all_files_come_from_one_snapshot(owner_client, practice, monkeypatch):
    export_id = start_export(owner_client)

    run_export_with_interruption(monkeypatch, export_id, lambda: HistoryEntryFactory(patient__practice=practice))

    assert read_rows(download_files(owner_client, export_id)["history.csv"]) == []


def test_second_worker_leaves_a_running_export_alone(owner_client, monkeypatch):
    export_id = start_export(owner_client)

    run_export_with_interruption(monkeypatch, export_id, lambda: run_export(export_id))

    assert PracticeExport.objects.values_list("status", "attempt_count").get() == ("ready", 1)


def test_sweep_queues_an_export_whose_task_was_lost(owner_client, monkeypatch):
    export_id = start_export(owner_client)
    monkeypatch.setattr(tasks, "queue_export_task", Mock())

    tasks.sweep_exports()

    tasks.queue_export_task.assert_called_once_with(UUID(export_id))


def test_export_recovers_from_a_worker_that_exits_after_storing_the_file(owner_client, patient, monkeypatch):
    export_id = start_export(owner_client)
    with monkeypatch.context() as patch:
        patch.setattr(execution, "record_audit_entries", Mock(side_effect=SystemExit))
        with pytest.raises(SystemExit):
            run_export(export_id)

    run_export(export_id)
    tasks.purge_exports()

    assert len(read_rows(download_files(owner_client, export_id)["patients.csv"])) == 1
    assert len(list_file_paths()) == 1


def test_export_fails_after_the_attempt_limit(owner_client, monkeypatch):
    export_id = start_export(owner_client)
    monkeypatch.setattr(execution, "write_archive", Mock(side_effect=OSError))

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        run_export(export_id)

    assert get_latest_export(owner_client)["status"] == "failed"


def test_failed_export_is_logged_with_its_stack_and_without_the_exception_text(owner_client, monkeypatch, caplog):
    monkeypatch.setattr(caplog.handler, "formatter", JsonFormatter())
    monkeypatch.setattr(execution, "write_archive", Mock(side_effect=ValueError("Zofia")))

    run_export(start_export(owner_client))

    assert "builtins.ValueError" in caplog.text
    assert "_store_archive" in caplog.text
    assert "Zofia" not in caplog.text


def test_export_expires_and_is_purged(owner_client):
    export_id = build_export(owner_client)

    with time_machine.travel(timezone.now() + EXPORT_LIFETIME + timedelta(seconds=1)):
        assert (get_latest_export(owner_client), get_download_status(owner_client, export_id)) == (None, 404)
        tasks.purge_exports()

    assert list_file_paths() == set()
    assert not PracticeExport.objects.exists()


def test_deleting_a_patient_deletes_the_file(owner_client, patient):
    export_id = build_export(owner_client)

    delete_patient(owner_client, patient)

    assert (get_latest_export(owner_client)["status"], get_download_status(owner_client, export_id)) == (
        "withdrawn",
        404,
    )
    assert list_file_paths() == set()


def test_refused_deletion_keeps_the_file(owner_client, patient):
    export_id = build_export(owner_client)

    assert delete_patient(owner_client, patient, "Someone Else").status_code == 400

    assert "patients.csv" in download_files(owner_client, export_id)


def test_deleting_a_patient_restarts_an_export_that_is_being_built(owner_client, practice, patient, monkeypatch):
    remaining_patient = PatientFactory(practice=practice)
    export_id = start_export(owner_client)

    run_export_with_interruption(monkeypatch, export_id, lambda: delete_patient(owner_client, patient))
    assert list_file_paths() == set()
    run_export(export_id)

    rows = read_rows(download_files(owner_client, export_id)["patients.csv"])
    assert [row["id"] for row in rows] == [str(remaining_patient.id)]


def test_deleting_the_practice_deletes_the_file(owner_client):
    build_export(owner_client)

    assert owner_client.delete("/practice").status_code == 204

    assert list_file_paths() == set()


def test_deleting_the_practice_during_a_build_leaves_no_file(owner_client, monkeypatch):
    run_export_with_interruption(monkeypatch, start_export(owner_client), lambda: owner_client.delete("/practice"))

    assert list_file_paths() == set()
