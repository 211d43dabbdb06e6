"""The one way to reach a patient: inbox, push and email, as their settings allow."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from datetime import datetime
from functools import cached_property
from uuid import NAMESPACE_URL, UUID, uuid5

from core.calendar_events import CalendarEvent
from core.delivery import EntryHandler
from core.emails import EMAIL_CHANNEL, Email
from core.events import get_care_group, get_patient_group, publish_change
from core.models import OutboxEntry, Priority
from core.outbox import enqueue_entries
from core.phones import format_phone
from messaging.models import Message
from messaging.pushes import PUSH_CHANNEL
from messaging.quotas import QuotaUsage, get_quota_usage, postpone_bulk_emails, save_sent_count
from messaging.recipients import Recipients, get_patient_recipients, get_recipients
from messaging.unsubscribing import build_unsubscribe_url, compute_address_digest, has_opted_out
from practices.models import Practice


@dataclass(frozen=True, kw_only=True)
class PushContent:
    title: str
    body: str
    # What a tap opens: `messageId` if present, otherwise `appointmentId`.
    target: dict[str, str]
    # Starts a guardian's copy of `body` with the patient's name.
    names_dependant: bool = True


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    subject: str
    highlight: str = ""
    paragraphs: list[str]
    calendar_event: CalendarEvent | None = None
    # Adds the unsubscribe link, and leaves out the addresses that have used it.
    allows_unsubscribe: bool = False


@dataclass(frozen=True, kw_only=True)
class Notification:
    """What to tell one patient. Neither `push` nor `email` may hold clinical detail, not even a service's name."""

    practice: Practice
    patient_id: UUID
    # Each member and each address gets a key once until `expires_at`. It is also the notification's id on the phone.
    key: str
    expires_at: datetime
    priority: Priority = Priority.NOTICE
    # An unsaved inbox item. With the id `build_message_id(key)` it is stored once.
    message: Message | None = None
    push: PushContent | None = None
    email: EmailContent | None = None
    # Leaves out the guardians who may not read the patient's care, for the whole `notify_patients` call.
    requires_care_access: bool = False
    # A key of settings.OUTBOX_HANDLERS that names a subclass of NotificationHandler, and the values that it reads.
    handler: str = "notification"
    context: dict[str, str | int] = field(default_factory=dict)


def build_message_id(key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"fovea:message:{key}")


def notify_patients(notifications: Sequence[Notification]) -> None:
    """Store `notifications` in the caller's transaction, with three queries at most. Archived patients get none."""
    recipients_by_patient_id = get_recipients(
        (notification.patient_id for notification in notifications),
        requires_care_access=any(notification.requires_care_access for notification in notifications),
    )
    messages, entries = [], []
    for notification in notifications:
        recipients = recipients_by_patient_id.get(notification.patient_id)
        if recipients is None:
            continue
        if notification.message:
            messages.append(notification.message)
            get_group = get_care_group if notification.requires_care_access else get_patient_group
            publish_change([get_group(notification.patient_id)], ["messages"])
        entries += _build_push_entries(notification, recipients) + _build_email_entries(notification, recipients)
    Message.objects.bulk_create(messages, ignore_conflicts=True)
    enqueue_entries(entries)


class NotificationHandler(EntryHandler):
    """Checks the recipient again at the time of sending, and applies the quota to bulk email."""

    def is_current(self) -> bool:
        patient_id, payload = UUID(str(self.entry.patient_id)), self.entry.payload
        requires_care_access = self.context.get("requires_care_access", False)
        recipients = get_patient_recipients(patient_id, requires_care_access=requires_care_access)
        if self.entry.channel == PUSH_CHANNEL:
            return UUID(payload["member_id"]) in recipients.push_member_ids
        address = payload["recipient"]
        if payload["unsubscribe_url"] and has_opted_out(self.context["practice_id"], compute_address_digest(address)):
            return False
        return address in recipients.email_addresses

    def postpone_if_needed(self) -> bool:
        if not self.is_bulk_email or self.quota_usage.remaining_count > 0:
            return False
        postpone_bulk_emails(self.practice)
        return True

    def record_success(self) -> None:
        if self.is_bulk_email:
            save_sent_count(self.practice, self.quota_usage.sent_today_count + 1)

    @property
    def is_bulk_email(self) -> bool:
        return self.entry.channel == EMAIL_CHANNEL and self.entry.priority == Priority.BULK

    @cached_property
    def practice(self) -> Practice:
        return Practice.objects.get(id=self.context["practice_id"])

    @cached_property
    def quota_usage(self) -> QuotaUsage:
        return get_quota_usage(self.practice)


def _build_push_entries(notification: Notification, recipients: Recipients) -> list[OutboxEntry]:
    content = notification.push
    if content is None:
        return []
    data = {
        "id": notification.key,
        "expiresAt": notification.expires_at.isoformat(),
        "patientId": str(notification.patient_id),
        **content.target,
    }
    entries = []
    for member_id in recipients.push_member_ids:
        dependant_name = recipients.dependant_name_by_member_id.get(member_id)
        body = f"For {dependant_name}: {content.body}" if dependant_name and content.names_dependant else content.body
        payload = {"title": content.title, "body": body, "data": data, "member_id": str(member_id)}
        entries.append(_build_entry(notification, PUSH_CHANNEL, str(member_id), payload))
    return entries


def _build_email_entries(notification: Notification, recipients: Recipients) -> list[OutboxEntry]:
    content, practice = notification.email, notification.practice
    if content is None:
        return []
    entries = []
    for address in recipients.email_addresses:
        email = Email(
            recipient=address,
            subject=content.subject,
            highlight=content.highlight,
            paragraphs=content.paragraphs,
            sender_name=practice.name,
            footer_lines=[line for line in (practice.address, format_phone(practice.phone)) if line],
            unsubscribe_url=build_unsubscribe_url(practice.id, address) if content.allows_unsubscribe else "",
            calendar_event=content.calendar_event,
        )
        entries.append(_build_entry(notification, EMAIL_CHANNEL, compute_address_digest(address), asdict(email)))
    return entries


def _build_entry(notification: Notification, channel: str, recipient_key: str, payload: object) -> OutboxEntry:
    return OutboxEntry(
        channel=channel,
        payload=payload,
        handler=notification.handler,
        context={
            **notification.context,
            "practice_id": str(notification.practice.id),
            "requires_care_access": notification.requires_care_access,
        },
        deduplication_key=f"{notification.key}:{recipient_key}",
        patient_id=notification.patient_id,
        priority=notification.priority,
        expires_at=notification.expires_at,
    )
