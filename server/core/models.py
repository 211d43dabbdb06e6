import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)

    class Meta:
        abstract = True


class Priority(models.IntegerChoices):
    """The order in which a channel sends its due entries, lowest value first."""

    CODE = 0
    NOTICE = 1
    REMINDER = 2
    # Mail that a practice originates in bulk. It counts against the practice's daily email quota.
    BULK = 3


class OutboxEntry(models.Model):
    """One email or push, written in the transaction that causes it and sent by a worker."""

    class Status(models.TextChoices):
        PENDING = "pending"
        SENT = "sent"
        SUPERSEDED = "superseded"
        EXPIRED = "expired"
        FAILED = "failed"

    # A key of settings.OUTBOX_SENDERS, whose class receives `payload`.
    channel = models.CharField(max_length=20)
    payload = models.JSONField()
    # A key of settings.OUTBOX_HANDLERS, whose class reads `context`.
    handler = models.CharField(max_length=40, default="default")
    context = models.JSONField(default=dict)
    deduplication_key = models.CharField(max_length=200)
    # A later entry with the same non-empty topic and channel supersedes this one.
    topic = models.CharField(max_length=200, blank=True)
    patient = models.ForeignKey("patients.Patient", null=True, on_delete=models.CASCADE, related_name="outbox_entries")
    priority = models.PositiveSmallIntegerField(choices=Priority, default=Priority.NOTICE)
    status = models.CharField(max_length=20, choices=Status, default=Status.PENDING)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["deduplication_key", "channel"], name="outbox_deduplication")]
        indexes = [
            models.Index(
                fields=["channel", "priority", "next_attempt_at", "id"],
                condition=Q(status="pending"),
                name="outbox_due",
            ),
            models.Index(fields=["topic"], condition=~Q(topic=""), name="outbox_by_topic"),
        ]


class RateCounter(models.Model):
    """The number of events of one key in a fixed window that starts at the first event."""

    key_digest = models.CharField(max_length=64, primary_key=True)
    count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()


class CreateRequest(models.Model):
    """The request that first used a client-supplied id."""

    id = models.UUIDField(primary_key=True)
    fingerprint = models.CharField(max_length=64)
    created_at = models.DateTimeField()
