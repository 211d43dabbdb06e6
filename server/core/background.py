"""Best-effort calls to Redis, made on a thread of their own so that no request waits for Redis."""

import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context

from django.db import transaction

logger = logging.getLogger(__name__)

# Bounds the queue while Redis does not answer. Polling and the periodic jobs make up for a dropped call.
MAX_QUEUE_SECONDS = 10

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="after-commit")


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` in the background once the current transaction commits. It must not use the database."""
    # The copied context carries the request id into logs and tasks.
    transaction.on_commit(lambda: _executor.submit(copy_context().run, _run_callback, callback, time.monotonic()))


def _run_callback(callback: Callable[[], object], queued_at: float) -> None:
    if time.monotonic() - queued_at > MAX_QUEUE_SECONDS:
        return
    try:
        callback()
    except Exception as error:
        logger.warning("Best-effort call after commit failed with %s", type(error).__name__)
