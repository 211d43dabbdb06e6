import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)

    class Meta:
        abstract = True


class OutboxEntry(models.Model):
    """One email or push, written in the transaction that causes it and sent by a worker."""

    class Status(models.TextChoices):
        PENDING = "pending"
        SENT = "sent"
        SUPERSEDED = "superseded"
        EXPIRED = "expired"
        FAILED = "failed"

    channel = models.CharField(max_length=20)
    deduplication_key = models.CharField(max_length=200)
    # A later entry with the same topic and channel supersedes this one.
    topic = models.CharField(max_length=200, db_index=True)
    payload = models.JSONField()
    status = models.CharField(max_length=20, choices=Status, default=Status.PENDING)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["deduplication_key", "channel"], name="outbox_deduplication")]
        indexes = [models.Index(fields=["next_attempt_at"], condition=Q(status="pending"), name="outbox_due")]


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
