from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.models import UuidModel
from members.models import Invite, Member
from patients.models import Patient
from practices.models import Practice


class ImportStatus(models.TextChoices):
    DRAFT = "draft"
    # Confirmed, until a worker has committed every row. A lost task or a killed worker leaves this status.
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


class PatientImport(UuidModel):
    """One uploaded patient list. Its cells are in the file storage while the status is draft or running."""

    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="imports")
    confirmed_by = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="+")
    file_name = models.CharField(max_length=255)
    status = models.CharField(max_length=20, choices=ImportStatus, default=ImportStatus.DRAFT)
    # The fields of `imports.rows.ImportOptions`.
    options = models.JSONField()
    # Whether `options` settle every required column and every date.
    is_complete = models.BooleanField(default=False)
    progress = models.FloatField(default=0)
    new_count = models.PositiveIntegerField(default=0)
    duplicate_count = models.PositiveIntegerField(default=0)
    invalid_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["created_at"], condition=Q(status=ImportStatus.RUNNING), name="import_running")]


class ErrorPage(models.Model):
    """A page of a draft's row errors under its latest options, stored so that paging does not repeat the analysis."""

    patient_import = models.ForeignKey(
        PatientImport, on_delete=models.CASCADE, related_name="error_pages", db_index=False
    )
    index = models.PositiveIntegerField()
    # A list of the fields of `imports.rows.RowError`.
    errors = models.JSONField()
    is_last = models.BooleanField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["patient_import", "index"], name="error_page_once")]


class InvitationStatus(models.TextChoices):
    REQUESTED = "requested"
    # The invite exists and its email is in the outbox.
    QUEUED = "queued"
    SENT = "sent"


class Invitation(models.Model):
    """A patient's inclusion in a bulk invite. It outlives the invite, so that nobody is included twice."""

    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="invitations", db_index=False)
    patient = models.OneToOneField(Patient, on_delete=models.CASCADE, related_name="invitation")
    invite = models.OneToOneField(Invite, null=True, on_delete=models.SET_NULL, related_name="invitation")
    status = models.CharField(max_length=20, choices=InvitationStatus, default=InvitationStatus.REQUESTED)

    class Meta:
        indexes = [models.Index(fields=["practice", "status"], name="invitation_by_status")]
