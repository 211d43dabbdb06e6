from uuid import UUID

from django.db import models
from django.db.models import Q

from accounts.models import Account
from core.models import UuidModel
from patients.models import Patient
from practices.models import Optometrist, Practice


class Role(models.TextChoices):
    ADMIN = "admin"
    OPTOMETRIST = "optometrist"
    PATIENT = "patient"


class Member(UuidModel):
    """An account's role in its practice. Removal deletes the row, so records keep their author's name themselves."""

    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="members")
    account = models.OneToOneField(Account, on_delete=models.CASCADE, related_name="member")
    role = models.CharField(max_length=20, choices=Role)
    is_owner = models.BooleanField(default=False)
    patient = models.OneToOneField(Patient, null=True, on_delete=models.CASCADE, related_name="member")
    optometrist = models.OneToOneField(Optometrist, null=True, on_delete=models.CASCADE, related_name="member")
    push_enabled = models.BooleanField(default=True)
    email_enabled = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["practice"], condition=Q(is_owner=True), name="member_one_owner"),
            models.CheckConstraint(condition=Q(is_owner=False) | Q(role=Role.ADMIN), name="member_owner_is_admin"),
            models.CheckConstraint(
                condition=Q(role=Role.ADMIN, patient__isnull=True)
                | Q(role=Role.OPTOMETRIST, patient__isnull=True, optometrist__isnull=False)
                | Q(role=Role.PATIENT, optometrist__isnull=True),
                name="member_links_match_role",
            ),
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def is_staff(self) -> bool:
        return self.role != Role.PATIENT

    @property
    def display_name(self) -> str:
        """The name by which other staff know this member."""
        return self.optometrist.display_name if self.optometrist else self.account.email


class Invite(UuidModel):
    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="invites")
    code = models.CharField(max_length=8, unique=True)
    role = models.CharField(max_length=20, choices=Role)
    patient = models.ForeignKey(Patient, null=True, on_delete=models.CASCADE, related_name="invites")
    optometrist = models.ForeignKey(Optometrist, null=True, on_delete=models.CASCADE, related_name="invites")
    created_by = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="created_invites")
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)
    revoked = models.BooleanField(default=False)
    wrong_date_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["practice", "expires_at"], name="invite_by_expiry")]

    @property
    def target_id(self) -> UUID | None:
        return self.patient_id or self.optometrist_id

    @property
    def target_name(self) -> str | None:
        if self.patient:
            return self.patient.full_name
        return self.optometrist.display_name if self.optometrist else None
