import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(calls):
    """Release all `calls` from one barrier and return their results in order. Needs a transactional test."""
    barrier = threading.Barrier(len(calls))

    def run_call(call):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
