from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any, Protocol
from uuid import UUID, uuid4

from django.conf import settings
from django.db.models import Q
from django.utils import timezone
from django.utils.module_loading import import_string
from psycopg.types.json import Jsonb

from core.database import execute_prepared
from core.delivery import ChannelSender
from core.events import get_account_group, publish_change
from core.models import OutboxEntry
from members.access import get_accessible_patient_ids
from members.models import Member
from messaging.models import Push

PUSH_CHANNEL = "push"
MAX_PUSH_AGE = timedelta(days=3)
MAX_FETCHED_PUSH_COUNT = 20

# In SQL, because it runs for every push, and the ORM would need two queries that take longer to build than to run.
STORE_PUSH_SQL = """
    INSERT INTO messaging_push
        (member_id, patient_id, topic, notification_id, title, body, data, created_at, expires_at)
    VALUES (
        %(member_id)s, %(patient_id)s, %(topic)s, %(notification_id)s, %(title)s, %(body)s, %(data)s, %(now)s,
        %(expires_at)s
    )
    ON CONFLICT (member_id, topic) DO UPDATE SET
        notification_id = excluded.notification_id, title = excluded.title, body = excluded.body, data = excluded.data,
        created_at = excluded.created_at, expires_at = excluded.expires_at
    RETURNING (SELECT account_id FROM members_member WHERE id = member_id)
"""


class PushSender(Protocol):
    """The class that settings.PUSH_SENDER names."""

    def send(self, member_id: UUID, title: str, body: str, *, data: Mapping[str, str] | None = None) -> None:
        """Deliver a push or raise. `data` holds `id`, `expiresAt`, `patientId`, and the tap target's ids."""


class StoredPushSender:
    """Stores the push and signals the member's WebSockets, upon which the app fetches and displays it."""

    def send(self, member_id: UUID, title: str, body: str, *, data: Mapping[str, str] | None = None) -> None:
        data = dict(data or {})
        notification_id = data.pop("id", str(uuid4()))
        expires_at = timezone.now() + MAX_PUSH_AGE
        if "expiresAt" in data:
            expires_at = min(expires_at, datetime.fromisoformat(data.pop("expiresAt")))
        values: dict[str, Any] = {
            "member_id": member_id,
            "patient_id": data.get("patientId"),
            # An app that opens after a cancellation must not show the earlier reminder.
            "topic": data.get("appointmentId", notification_id),
            "notification_id": notification_id,
            "title": title,
            "body": body,
            "data": Jsonb(data),
            "now": timezone.now(),
            "expires_at": expires_at,
        }
        [(account_id,)] = execute_prepared(STORE_PUSH_SQL, values)
        publish_change([get_account_group(account_id)], ["notifications"])


class PushChannelSender(ChannelSender):
    def __init__(self) -> None:
        self.push_sender: PushSender = import_string(settings.PUSH_SENDER)()

    def send(self, entry: OutboxEntry) -> None:
        payload = entry.payload
        self.push_sender.send(UUID(payload["member_id"]), payload["title"], payload["body"], data=payload["data"])


def get_pushes(member: Member, *, created_after: datetime) -> list[Push]:
    """Return the member's latest unexpired pushes, oldest first, without those about a former dependant."""
    pushes = member.pushes.filter(created_at__gte=created_after, expires_at__gt=timezone.now())
    pushes = pushes.filter(Q(patient__isnull=True) | Q(patient_id__in=get_accessible_patient_ids(member)))
    return list(pushes.order_by("-created_at")[:MAX_FETCHED_PUSH_COUNT])[::-1]


def purge_expired_pushes() -> None:
    Push.objects.filter(expires_at__lt=timezone.now()).delete()
