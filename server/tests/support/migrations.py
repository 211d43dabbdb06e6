from contextlib import contextmanager

from django.core.management import call_command
from django.db import connection


@contextmanager
def revert_migrations(app_label, target_name):
    """Migrate back to `target_name`, and forward again after the block. The test's transaction undoes both."""
    # PostgreSQL refuses to alter a table that has deferred constraint checks pending.
    connection.check_constraints()
    call_command("migrate", app_label, target_name, verbosity=0)
    yield
    connection.check_constraints()
    call_command("migrate", app_label, verbosity=0)
