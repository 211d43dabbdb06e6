from datetime import UTC

import pytest
from django.db import connection
from hypothesis import given
from hypothesis import strategies as st
from psycopg.postgres import types
from psycopg.pq import Format

from core.instants import InstantLoader

pytestmark = pytest.mark.django_db


@given(st.datetimes(timezones=st.just(UTC)))
def test_instant_is_read_back_unchanged_in_utc(instant):
    with connection.cursor() as cursor:
        cursor.execute("SELECT %s::timestamptz", [instant])
        [loaded] = cursor.fetchone()

    assert (loaded, loaded.tzinfo) == (instant, UTC)


def test_django_keeps_the_loader():
    with connection.cursor() as cursor:
        assert cursor.adapters.get_loader(types["timestamptz"].oid, Format.TEXT) is InstantLoader
