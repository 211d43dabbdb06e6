from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(send_request, *args, **kwargs):
    """Return the number of queries of a request, which must succeed."""
    with CaptureQueriesContext(connection) as queries:
        assert send_request(*args, **kwargs).status_code < 300
    return len(queries)
