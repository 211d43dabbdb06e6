import hashlib
from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.core import signing

from messaging.models import EmailOptOut
from practices.models import Practice

SIGNING_SALT = "unsubscribe"


@dataclass(frozen=True)
class Subscription:
    practice: Practice
    address_digest: str


def compute_address_digest(address: str) -> str:
    # Not keyed with SECRET_KEY, since an opt-out has to survive a change of that key.
    return hashlib.sha256(address.lower().encode()).hexdigest()[:32]


def build_unsubscribe_url(practice_id: UUID, address: str) -> str:
    token = signing.Signer(salt=SIGNING_SALT, sep=".").sign(f"{practice_id}.{compute_address_digest(address)}")
    return f"{settings.PUBLIC_URL}/unsubscribe/{token}"


def find_subscription(token: str) -> Subscription | None:
    try:
        practice_id, address_digest = signing.Signer(salt=SIGNING_SALT, sep=".").unsign(token).split(".")
    except signing.BadSignature:
        return None
    practice = Practice.objects.filter(id=practice_id).first()
    return Subscription(practice, address_digest) if practice else None


def has_opted_out(practice_id: UUID | str, address_digest: str) -> bool:
    return EmailOptOut.objects.filter(practice_id=practice_id, address_digest=address_digest).exists()


def set_subscribed(subscription: Subscription, *, is_subscribed: bool) -> None:
    opt_outs = subscription.practice.email_opt_outs
    if is_subscribed:
        opt_outs.filter(address_digest=subscription.address_digest).delete()
    else:
        opt_outs.get_or_create(address_digest=subscription.address_digest)
