"""Parses `timestamptz` values in C. Django's loader uses a regular expression, which dominates a long list's time."""

from datetime import UTC, datetime

from django.db.backends.base.base import BaseDatabaseWrapper
from psycopg.abc import Buffer
from psycopg.adapt import Loader


class InstantLoader(Loader):
    # Django reads this, and keeps the loader if it is the time zone to which it has set the connection.
    timezone = UTC

    def load(self, data: Buffer) -> datetime:
        return datetime.fromisoformat(str(data, "ascii"))


def register_instant_loader(connection: BaseDatabaseWrapper, **_: object) -> None:
    connection.connection.adapters.register_loader("timestamptz", InstantLoader)
