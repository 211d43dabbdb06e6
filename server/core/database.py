from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

import psycopg
from django.core.exceptions import ObjectDoesNotExist
from django.db import IntegrityError, connection
from django.db.models import Model, QuerySet

from core.errors import NotFoundError

ModelT = TypeVar("ModelT", bound=Model)


def get_or_raise_not_found(queryset: QuerySet[ModelT], **filters: object) -> ModelT:
    try:
        return queryset.get(**filters)
    except ObjectDoesNotExist:
        raise NotFoundError from None


def save_changes(instance: Model, changes: Mapping[str, Any]) -> None:
    """Write only the fields in `changes`, so that concurrent edits of other fields are kept."""
    for field_name, value in changes.items():
        setattr(instance, field_name, value)
    instance.save(update_fields=changes.keys())


def copy_instances(instances: Sequence[Model]) -> None:
    """Insert `instances` of one model with COPY, which is several times faster than `bulk_create`.

    Their values must be plain ones that psycopg adapts, and a database-generated id is not read back.
    """
    if not instances:
        return
    options = instances[0]._meta
    fields = [field for field in options.concrete_fields if field is not options.auto_field]
    columns = ", ".join(f'"{field.column}"' for field in fields)
    statement = f'COPY "{options.db_table}" ({columns}) FROM STDIN'
    with connection.cursor() as cursor, connection.wrap_database_errors, cursor.copy(statement) as copy:
        for instance in instances:
            copy.write_row([getattr(instance, field.attname) for field in fields])
            instance._state.adding = False


def execute_prepared(sql: str, parameters: Sequence[object] | Mapping[str, object]) -> list[tuple[Any, ...]]:
    """Run `sql` as a prepared statement and return its rows. For those whose planning is a large part of their time.

    Django's cursors bind values on the client, so PostgreSQL plans each statement again, which can take longer than
    running it. `sql` must name its result columns: a migration would change the result type of `SELECT *`.
    """
    connection.ensure_connection()
    driver_connection = connection.connection
    # Only for this call. Otherwise psycopg would also cache the text of Django's statements, values included.
    driver_connection.prepare_threshold = 0
    try:
        with connection.wrap_database_errors, psycopg.Cursor(driver_connection) as cursor:
            cursor.execute(sql, parameters)
            return cursor.fetchall() if cursor.rownumber is not None else []
    finally:
        driver_connection.prepare_threshold = None


def get_violated_constraint(error: IntegrityError) -> str:
    cause = error.__cause__
    return (cause.diag.constraint_name or "") if isinstance(cause, psycopg.Error) else ""
