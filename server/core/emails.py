from dataclasses import asdict, dataclass
from datetime import datetime
from email.utils import formataddr
from typing import Any

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from core.outbox import enqueue_entry
from core.text import collapse_whitespace


@dataclass(frozen=True, kw_only=True)
class Email:
    """The content of an email as plain text; the templates lay it out and escape it."""

    recipient: str
    subject: str
    highlight: str = ""
    paragraphs: list[str]
    sender_name: str = "Fovea"


def enqueue_email(email: Email, *, deduplication_key: str, topic: str, expires_at: datetime) -> None:
    enqueue_entry(
        channel="email", payload=asdict(email), deduplication_key=deduplication_key, topic=topic, expires_at=expires_at
    )


def send_email(payload: dict[str, Any]) -> None:
    email = Email(**payload)
    message = EmailMultiAlternatives(
        subject=collapse_whitespace(email.subject),
        body=render_to_string("core/email.txt", {"email": email}),
        from_email=formataddr((collapse_whitespace(email.sender_name), settings.DEFAULT_FROM_EMAIL)),
        to=[email.recipient],
    )
    message.attach_alternative(render_to_string("core/email.html", {"email": email}), "text/html")
    message.send()
