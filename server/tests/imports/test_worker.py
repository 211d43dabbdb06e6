"""A real Celery worker and a private Redis, which the confirmation's own task never reaches."""

import pytest
from django.db import connection, transaction

from tests.imports.support import CLEAN_CSV, start_import
from tests.messaging.processes import ServerProcesses, wait_until

BLOCKED_WRITER_SQL = "SELECT 1 FROM pg_locks WHERE relation = 'patients_auditentry'::regclass AND NOT granted"


@pytest.mark.django_db(transaction=True)
def test_import_survives_a_lost_task_and_a_killed_worker(owner_client, practice, smtp_server, tmp_path, request):
    processes = ServerProcesses(smtp_server, tmp_path)
    request.addfinalizer(processes.stop_all)
    start_import(owner_client, CLEAN_CSV)

    with transaction.atomic(), connection.cursor() as cursor:
        # Stops the worker after it has inserted the patients.
        cursor.execute("LOCK TABLE patients_auditentry")
        processes.start("redis", "worker")
        wait_until(lambda: processes.try_queue_task("imports.tasks.sweep_imports"))
        wait_until(lambda: cursor.execute(BLOCKED_WRITER_SQL).fetchone())
        processes.stop_all()
    assert practice.patients.count() == 0

    processes.start("redis", "worker")
    wait_until(lambda: processes.try_queue_task("imports.tasks.sweep_imports"))
    wait_until(lambda: practice.imports.filter(status="completed").exists())

    assert practice.patients.count() == 2
