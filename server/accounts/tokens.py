import hashlib
import secrets

from accounts.models import Account, DeviceToken
from core.events import publish_access_change


def compute_token_digest(bearer_token: str) -> str:
    return hashlib.sha256(bearer_token.encode()).hexdigest()


def issue_token(account: Account) -> str:
    bearer_token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(key=compute_token_digest(bearer_token), user=account)
    return bearer_token


def revoke_token(token: DeviceToken) -> None:
    token.delete()
    publish_access_change(token.user_id)


def revoke_session(session_id: str) -> None:
    if token := DeviceToken.objects.filter(key=session_id).first():
        revoke_token(token)


def revoke_all_tokens(account: Account, *, except_token: DeviceToken | None = None) -> None:
    tokens = account.tokens.exclude(key=except_token.key) if except_token else account.tokens.all()
    tokens.delete()
    publish_access_change(account.id)
