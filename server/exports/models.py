from django.db import models
from django.db.models import Q
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

from core.models import UuidModel
from exports.files import delete_file_after_commit
from members.models import Member
from practices.models import Practice


class ExportStatus(models.TextChoices):
    # A lost task or a killed worker leaves this status, so the sweep queues the export again.
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"
    # Its file was deleted together with a patient.
    WITHDRAWN = "withdrawn"


class PracticeExport(UuidModel):
    """A practice's latest export. Only `requested_by` may download it, since the audit entries name that member."""

    practice = models.OneToOneField(Practice, on_delete=models.CASCADE, related_name="export")
    requested_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    status = models.CharField(max_length=20, choices=ExportStatus, default=ExportStatus.BUILDING)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # New for each attempt. An attempt that no longer finds its own value here discards its file.
    file_id = models.UUIDField(null=True)
    size_bytes = models.PositiveBigIntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(status=ExportStatus.READY) | Q(file_id__isnull=False, size_bytes__isnull=False),
                name="ready_export_has_file",
            )
        ]


# A signal, because the row is also deleted by cascade from apps that cannot import this one.
@receiver(post_delete, sender=PracticeExport)
def delete_export_file(instance: PracticeExport, **kwargs: object) -> None:
    delete_file_after_commit(instance.file_id)
