from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest
from django.db import OperationalError
from django.utils import timezone

from core.models import OutboxEntry
from imports import execution, services, tasks
from imports.execution import run_import
from imports.models import ErrorPage, PatientImport
from imports.services import purge_expired_imports
from imports.tables import list_stored_import_ids
from messaging.models import Message
from patients.models import AuditEntry
from patients.services import bulk_create_patients
from tests.imports.support import CLEAN_CSV, confirm_preview, import_file, start_import, upload_file
from tests.support.concurrency import run_concurrently


@pytest.fixture
def before_second_batch(monkeypatch):
    """Returns a function that registers a callback, which runs once, between the two patients of CLEAN_CSV."""

    def register_callback(callback):
        callbacks = iter([lambda: None, callback])

        def create_patients(patients):
            next(callbacks, lambda: None)()
            bulk_create_patients(patients)

        monkeypatch.setattr(execution, "BATCH_SIZE", 1)
        monkeypatch.setattr(execution, "bulk_create_patients", create_patients)

    return register_callback


def raise_error(error):
    raise error


def is_file_stored(import_id):
    return UUID(import_id) in list_stored_import_ids()


def test_imported_patient_is_searchable_and_audited(owner_client):
    import_file(owner_client, CLEAN_CSV)

    [patient] = owner_client.get("/patients", {"q": "bela"}).json()["results"]

    assert AuditEntry.objects.get(patient_id=patient["id"]).action == "import"


def test_import_sends_no_notification(owner_client):
    import_file(owner_client, CLEAN_CSV)

    assert (OutboxEntry.objects.count(), Message.objects.count()) == (0, 0)


def test_importing_a_file_twice_adds_nobody(owner_client, practice):
    import_file(owner_client, CLEAN_CSV)

    result = import_file(owner_client, CLEAN_CSV)

    assert (result["newCount"], result["duplicateCount"], practice.patients.count()) == (0, 2, 2)


def test_repeated_confirmation_and_task_keep_the_first_result(owner_client):
    preview = upload_file(owner_client, CLEAN_CSV).json()
    for _ in range(2):
        assert confirm_preview(owner_client, preview).status_code == 202
        run_import(preview["id"])

    assert [result["newCount"] for result in owner_client.get("/imports").json()["results"]] == [2]


def test_confirming_the_previewed_options_does_not_read_the_file(owner_client, monkeypatch):
    preview = upload_file(owner_client, CLEAN_CSV).json()
    monkeypatch.setattr(services, "load_table", lambda import_id: pytest.fail("load_table was called"))

    assert confirm_preview(owner_client, preview).json()["newCount"] == 2


def test_confirming_deletes_the_errors_that_quote_cells(owner_client):
    start_import(owner_client, f"{CLEAN_CSV}Ann Lee,1984-03-27,ann@,\n")

    assert not ErrorPage.objects.exists()


def test_interrupted_import_leaves_nothing_and_the_sweep_completes_it(
    owner_client, practice, before_second_batch, monkeypatch
):
    import_id = start_import(owner_client, CLEAN_CSV)
    before_second_batch(partial(raise_error, OperationalError()))
    with pytest.raises(OperationalError):
        run_import(import_id)
    assert (practice.patients.count(), AuditEntry.objects.count()) == (0, 0)

    monkeypatch.setattr(tasks, "queue_import_task", run_import)
    tasks.sweep_imports()

    assert practice.patients.count() == 2


def test_unexpected_error_fails_the_import_without_a_patient(owner_client, practice, before_second_batch):
    before_second_batch(partial(raise_error, ValueError()))

    result = import_file(owner_client, CLEAN_CSV)

    assert (result["status"], practice.patients.count()) == ("failed", 0)


@pytest.mark.django_db(transaction=True)
def test_progress_is_visible_before_any_patient_is(owner_client, practice, before_second_batch):
    observations = []

    def read_state():
        return PatientImport.objects.get().progress, practice.patients.count()

    before_second_batch(lambda: observations.extend(run_concurrently([read_state])))

    import_file(owner_client, CLEAN_CSV)

    assert observations == [(0.5, 0)]


@pytest.mark.django_db(transaction=True)
def test_overlapping_runs_add_each_patient_once(owner_client, practice, before_second_batch):
    first_id, second_id = start_import(owner_client, CLEAN_CSV), start_import(owner_client, CLEAN_CSV)
    before_second_batch(lambda: run_concurrently([partial(run_import, first_id), partial(run_import, second_id)]))

    run_import(first_id)
    run_import(second_id)

    assert practice.patients.count() == 2
    assert sorted(practice.imports.values_list("status", "new_count")) == [("completed", 0), ("completed", 2)]


@pytest.mark.django_db(transaction=True)
def test_file_is_deleted_when_the_import_ends_or_is_discarded(owner_client):
    discarded_id = upload_file(owner_client, CLEAN_CSV).json()["id"]

    owner_client.delete(f"/imports/{discarded_id}")
    completed_id = import_file(owner_client, CLEAN_CSV)["id"]

    assert (is_file_stored(discarded_id), is_file_stored(completed_id)) == (False, False)


def test_purge_deletes_only_the_files_of_expired_imports(owner_client, practice):
    expired_ids = [upload_file(owner_client, CLEAN_CSV).json()["id"], start_import(owner_client, CLEAN_CSV)]
    practice.imports.update(expires_at=timezone.now() - timedelta(seconds=1))
    open_id = upload_file(owner_client, CLEAN_CSV).json()["id"]

    purge_expired_imports()

    assert [is_file_stored(import_id) for import_id in [*expired_ids, open_id]] == [False, False, True]
    assert sorted(practice.imports.values_list("status", flat=True)) == ["draft", "failed"]
