from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.models import UuidModel
from members.models import Member
from patients.models import Patient
from practices.models import Practice

MAX_SUBJECT_LENGTH = 80
MAX_BODY_LENGTH = 2000


class MessageKind(models.TextChoices):
    # Written by an admin. The other kinds are automatic notices.
    MESSAGE = "message"
    BOOKED = "booked"
    MOVED = "moved"
    CANCELLED = "cancelled"


class Message(UuidModel):
    """An item of a patient's inbox. Without `patient` it is a broadcast to those who were patients at `sent_at`."""

    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="messages", db_index=False)
    patient = models.ForeignKey(Patient, null=True, on_delete=models.CASCADE, related_name="messages", db_index=False)
    kind = models.CharField(max_length=20, default=MessageKind.MESSAGE)
    # The staff member who wrote the message or made the change that it reports.
    sender = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="sent_messages")
    sender_name = models.CharField(max_length=254, blank=True)
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    body = models.CharField(max_length=MAX_BODY_LENGTH)
    # Not a foreign key, because `scheduling` depends on this app.
    appointment_id = models.UUIDField(null=True)
    sent_at = models.DateTimeField(default=timezone.now)
    # Stored, so that the sent list does not count a broadcast's read marks.
    recipient_count = models.PositiveIntegerField(default=1)
    read_count = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "sent_at"], condition=Q(patient__isnull=False), name="message_by_patient"),
            models.Index(fields=["practice", "sent_at"], condition=Q(patient__isnull=True), name="message_broadcasts"),
            models.Index(fields=["practice", "sent_at"], condition=Q(kind=MessageKind.MESSAGE), name="message_sent"),
            models.Index(
                fields=["appointment_id"], condition=Q(appointment_id__isnull=False), name="message_by_appointment"
            ),
        ]


class MessageRead(models.Model):
    message = models.ForeignKey(Message, on_delete=models.CASCADE, related_name="reads")
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="message_reads", db_index=False)
    read_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["patient", "message"], name="message_read_once")]


class Push(models.Model):
    """A push that waits for the member's app to fetch it. A later one with the same `topic` replaces it."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="pushes", db_index=False)
    patient = models.ForeignKey(Patient, null=True, on_delete=models.CASCADE, related_name="pushes")
    topic = models.CharField(max_length=200)
    notification_id = models.CharField(max_length=200)
    title = models.TextField()
    body = models.TextField()
    data = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["member", "topic"], name="push_one_per_topic")]


class EmailQuota(models.Model):
    practice = models.OneToOneField(Practice, primary_key=True, on_delete=models.CASCADE, related_name="email_quota")
    # Null means settings.DAILY_EMAIL_QUOTA.
    daily_limit = models.PositiveIntegerField(null=True)
    # The date, in the practice time zone, to which `sent_count` applies.
    counted_date = models.DateField(null=True)
    sent_count = models.PositiveIntegerField(default=0)


class EmailOptOut(models.Model):
    """An address that has unsubscribed. It covers every patient who shares the address."""

    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="email_opt_outs", db_index=False)
    address_digest = models.CharField(max_length=32)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["practice", "address_digest"], name="email_opt_out_once")]
