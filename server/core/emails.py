import smtplib
from contextlib import suppress
from dataclasses import asdict, dataclass, field
from datetime import datetime
from email.mime.text import MIMEText
from email.utils import formataddr

from django.conf import settings
from django.core.mail import EmailMultiAlternatives, get_connection
from django.template.loader import render_to_string

from core.calendar_events import CalendarEvent, get_calendar_method, render_calendar
from core.delivery import ChannelSender, ChannelUnavailableError, PermanentDeliveryError
from core.digests import compute_keyed_digest
from core.models import OutboxEntry, Priority
from core.outbox import enqueue_entries
from core.text import collapse_whitespace

EMAIL_CHANNEL = "email"
FIRST_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True, kw_only=True)
class Email:
    """The content of an email as plain text; the templates lay it out and escape it."""

    recipient: str
    subject: str
    highlight: str = ""
    paragraphs: list[str]
    sender_name: str = "Fovea"
    footer_lines: list[str] = field(default_factory=list)
    unsubscribe_url: str = ""
    calendar_event: CalendarEvent | None = None


def enqueue_email(
    email: Email, *, deduplication_key: str, topic: str, expires_at: datetime, priority: Priority = Priority.CODE
) -> None:
    """Store an email to an account. A patient is reached through `messaging.notifications` instead."""
    entry = OutboxEntry(
        channel=EMAIL_CHANNEL,
        payload=asdict(email),
        deduplication_key=deduplication_key,
        topic=topic,
        priority=priority,
        expires_at=expires_at,
    )
    enqueue_entries([entry])


class EmailSender(ChannelSender):
    """Sends all the emails of a run over one connection, which is opened for the first of them."""

    def __init__(self) -> None:
        self.connection = get_connection()

    def send(self, entry: OutboxEntry) -> None:
        message = _build_message(Email(**entry.payload), entry.deduplication_key)
        try:
            self.connection.open()
        except OSError as error:
            raise ChannelUnavailableError from error
        try:
            self.connection.send_messages([message])
        except Exception as error:
            if _is_permanent_refusal(error):
                raise PermanentDeliveryError from error
            # The connection may be broken or in the middle of a command, so the next email opens a new one.
            self.close()
            raise

    def close(self) -> None:
        with suppress(OSError):
            self.connection.close()


def _is_permanent_refusal(error: Exception) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= FIRST_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
    if isinstance(error, smtplib.SMTPDataError):
        return error.smtp_code >= FIRST_PERMANENT_REPLY_CODE
    # Django raises ValueError for an address that cannot be encoded.
    return isinstance(error, ValueError)


def _build_message(email: Email, deduplication_key: str) -> EmailMultiAlternatives:
    sender_name = collapse_whitespace(email.sender_name)
    sender_domain = settings.DEFAULT_FROM_EMAIL.rpartition("@")[2]
    headers = {
        # The same on every attempt, so that a mailbox can discard a repeated delivery.
        "Message-ID": f"<{compute_keyed_digest('message_id', deduplication_key)[:32]}@{sender_domain}>",
        "Auto-Submitted": "auto-generated",
    }
    if email.unsubscribe_url:
        headers["List-Unsubscribe"] = f"<{email.unsubscribe_url}>"
        headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message = EmailMultiAlternatives(
        subject=collapse_whitespace(email.subject),
        body=render_to_string("core/email.txt", {"email": email}),
        from_email=formataddr((sender_name, settings.DEFAULT_FROM_EMAIL)),
        to=[email.recipient],
        headers=headers,
    )
    message.attach_alternative(render_to_string("core/email.html", {"email": email}), "text/html")
    if email.calendar_event:
        calendar = render_calendar(email.calendar_event, organizer_name=sender_name, attendee_address=email.recipient)
        attachment = MIMEText(calendar, "calendar", "utf-8")
        attachment.set_param("method", get_calendar_method(email.calendar_event))
        attachment.add_header("Content-Disposition", "attachment", filename="appointment.ics")
        message.attach(attachment)
    return message
