"""Emailed codes, which prove that the caller reads an address."""

import uuid
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string

from accounts.models import EmailCode
from core.digests import compute_keyed_digest
from core.emails import Email, enqueue_email
from core.models import OutboxEntry

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


@transaction.atomic
def send_code(*, email: str) -> None:
    """Email a new code, which replaces the address's earlier one."""
    code = get_random_string(CODE_LENGTH, allowed_chars="0123456789")
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    EmailCode.objects.update_or_create(
        email=email,
        defaults={"code_digest": _compute_code_digest(email, code), "attempt_count": 0, "expires_at": expires_at},
    )
    content = Email(
        recipient=email,
        subject="Your Fovea code",
        highlight=code,
        paragraphs=[
            f"Enter this code in Fovea to set your password. It works once, for {CODE_LIFETIME_MINUTES} minutes.",
            "If you didn’t ask for it, you can ignore this email.",
        ],
    )
    topic = _get_topic(email)
    enqueue_email(content, deduplication_key=f"account_code:{uuid.uuid4()}", topic=topic, expires_at=expires_at)


@transaction.atomic
def consume_code(*, email: str, code: str) -> bool:
    """Delete the address's code and return True if `code` matches it; otherwise count the attempt."""
    email_code = (
        EmailCode.objects.select_for_update()
        .filter(email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT)
        .first()
    )
    if email_code is None:
        return False
    if constant_time_compare(email_code.code_digest, _compute_code_digest(email, code)):
        email_code.delete()
        return True
    email_code.attempt_count += 1
    email_code.save(update_fields=["attempt_count"])
    return False


def delete_codes(email: str) -> None:
    EmailCode.objects.filter(email=email).delete()
    OutboxEntry.objects.filter(topic=_get_topic(email)).delete()


def _get_topic(email: str) -> str:
    return f"account_code:{compute_keyed_digest('account_code_topic', email)}"


def _compute_code_digest(email: str, code: str) -> str:
    return compute_keyed_digest("email_code", f"{email}:{code}")
