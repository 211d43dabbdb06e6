from datetime import timedelta

from django.utils import timezone

from accounts.models import Account, DeviceToken
from accounts.tokens import compute_token_digest
from members.models import Member

IDLE_TIMEOUT = timedelta(days=120)
STAFF_IDLE_TIMEOUT = timedelta(days=7)
LAST_USE_WRITE_INTERVAL = timedelta(hours=1)


def find_member(account: Account) -> Member | None:
    return getattr(account, "member", None)


def find_valid_token(bearer_token: str) -> DeviceToken | None:
    """Load the token with its account, member and practice in one query, unless it is unknown or has expired."""
    tokens = DeviceToken.objects.select_related("user__member__practice")
    try:
        token = tokens.get(key=compute_token_digest(bearer_token))
    except DeviceToken.DoesNotExist:
        return None
    member = find_member(token.user)
    idle_timeout = STAFF_IDLE_TIMEOUT if member and member.is_staff else IDLE_TIMEOUT
    return token if timezone.now() - token.last_used_at < idle_timeout else None


def record_token_use(token: DeviceToken) -> None:
    now = timezone.now()
    if now - token.last_used_at >= LAST_USE_WRITE_INTERVAL:
        DeviceToken.objects.filter(key=token.key).update(last_used_at=now)
