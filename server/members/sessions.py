from datetime import timedelta

from django.utils import timezone

from accounts.models import Account, DeviceToken
from accounts.tokens import compute_token_digest
from members.dependants import GUARDIANSHIP_ROWS
from members.models import Member

IDLE_TIMEOUT = timedelta(days=120)
STAFF_IDLE_TIMEOUT = timedelta(days=7)
LAST_USE_WRITE_INTERVAL = timedelta(hours=1)


def find_member(account: Account) -> Member | None:
    return getattr(account, "member", None)


def find_valid_token(bearer_token: str) -> DeviceToken | None:
    """Load the token with its account, member, practice and dependants in one query, unless it is not valid."""
    tokens = DeviceToken.objects.select_related("user__member__practice").annotate(guardianship_rows=GUARDIANSHIP_ROWS)
    try:
        token = tokens.get(key=compute_token_digest(bearer_token))
    except DeviceToken.DoesNotExist:
        return None
    member = find_member(token.user)
    if member:
        member.guardianship_rows = token.guardianship_rows
    idle_timeout = STAFF_IDLE_TIMEOUT if member and member.is_staff else IDLE_TIMEOUT
    return token if timezone.now() - token.last_used_at < idle_timeout else None


def record_token_use(token: DeviceToken) -> None:
    now = timezone.now()
    if now - token.last_used_at >= LAST_USE_WRITE_INTERVAL:
        DeviceToken.objects.filter(key=token.key).update(last_used_at=now)
