import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.timesince import timeuntil

from core.digests import compute_keyed_digest
from core.errors import RateLimitedError

# One statement, so that concurrent requests cannot lose an increment. The ORM has no conditional upsert.
INCREMENT_SQL = """
    INSERT INTO core_ratecounter AS counter (key_digest, count, expires_at)
    VALUES (%(key_digest)s, 1, %(expires_at)s)
    ON CONFLICT (key_digest) DO UPDATE SET
        count = CASE WHEN counter.expires_at > %(now)s THEN counter.count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(expires_at)s END
    RETURNING count, expires_at
"""


@dataclass(frozen=True)
class CounterState:
    count: int
    expires_at: datetime


def increment_counter(key: str, window: timedelta) -> CounterState:
    """Count one event of `key`. A transaction that rolls back also undoes its increment."""
    now = timezone.now()
    key_digest = compute_keyed_digest("rate_counter", key)
    with connection.cursor() as cursor:
        cursor.execute(INCREMENT_SQL, {"key_digest": key_digest, "now": now, "expires_at": now + window})
        return CounterState(*cursor.fetchone())


def enforce_rate_limit(limit_name: str, subject: object) -> None:
    """Count a request by `subject` against settings.RATE_LIMITS[limit_name]. Call it outside any transaction."""
    max_count, window = settings.RATE_LIMITS[limit_name]
    state = increment_counter(f"{limit_name}:{subject}", window)
    if state.count > max_count * settings.RATE_LIMIT_FACTOR:
        delay = timeuntil(state.expires_at + timedelta(minutes=1), depth=1)
        retry_after_seconds = math.ceil((state.expires_at - timezone.now()).total_seconds())
        raise RateLimitedError(f"Too many tries. Try again in {delay}.", retry_after_seconds=retry_after_seconds)
