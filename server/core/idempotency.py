from uuid import UUID

from django.db import connection
from django.utils import timezone

from core.digests import compute_keyed_digest
from core.errors import ConflictError
from core.models import CreateRequest

# The ORM's ignore_conflicts does not report whether a row was inserted.
CLAIM_SQL = "INSERT INTO core_createrequest (id, fingerprint, created_at) VALUES (%s, %s, %s) ON CONFLICT DO NOTHING"


class IdConflictError(ConflictError):
    default_code = "id_conflict"
    default_message = "An earlier try was already saved with different details. Go back and check it."


def claim_client_id(client_id: UUID, request_content: str) -> bool:
    """Return True for the first use of `client_id`, and False for a repeat of the same `request_content`.

    Call it in the transaction that creates the object: a concurrent repeat then blocks until that transaction ends.
    """
    fingerprint = compute_keyed_digest("create_request", request_content)
    with connection.cursor() as cursor:
        cursor.execute(CLAIM_SQL, [client_id, fingerprint, timezone.now()])
        if cursor.rowcount == 1:
            return True
    if not CreateRequest.objects.filter(id=client_id, fingerprint=fingerprint).exists():
        raise IdConflictError
    return False
