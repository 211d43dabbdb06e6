from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone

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
    # The name and phone number of a guardian who has no patient record.
    guardian_name = models.CharField(max_length=150, blank=True)
    guardian_phone = models.CharField(max_length=20, blank=True, default="", db_default="")

    # The value of members.dependants.GUARDIANSHIP_ROWS, if it was selected with this member.
    guardianship_rows: list[list[Any]] | None = None

    class Meta:
        indexes = [models.Index(fields=["practice"], condition=~Q(role=Role.PATIENT), name="member_staff")]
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


class Guardianship(UuidModel):
    """Lets a parent or carer act for a patient. Revoking deletes the row; members.dependants decides when it ends."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="guardianships", db_index=False)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="guardianships")
    can_read_care = models.BooleanField(default=False)
    # The date for which staff last approved the link, by an invite or a renewal. Null if the guardian added the child.
    approved_on = models.DateField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["member", "patient"], name="guardianship_once")]

    @property
    def shares_email(self) -> bool:
        """Whether the address on the dependant's record is one of the guardian's."""
        own_record_address = self.member.patient.email if self.member.patient else ""
        return bool(self.patient.email) and self.patient.email in (self.member.account.email, own_record_address)


class Invite(UuidModel):
    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="invites")
    code = models.CharField(max_length=8, unique=True)
    role = models.CharField(max_length=20, choices=Role)
    patient = models.ForeignKey(Patient, null=True, on_delete=models.CASCADE, related_name="invites")
    optometrist = models.ForeignKey(Optometrist, null=True, on_delete=models.CASCADE, related_name="invites")
    # The holder becomes a guardian of `patient`, and not that patient.
    for_guardian = models.BooleanField(default=False)
    created_by = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="created_invites")
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)
    revoked = models.BooleanField(default=False)
    wrong_date_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["practice", "expires_at"], name="invite_by_expiry")]
        constraints = [
            models.CheckConstraint(
                condition=Q(for_guardian=False) | Q(patient__isnull=False), name="guardian_invite_has_patient"
            )
        ]

    @property
    def target_id(self) -> UUID | None:
        return self.patient_id or self.optometrist_id

    @property
    def target_name(self) -> str | None:
        if self.patient:
            return self.patient.full_name
        return self.optometrist.display_name if self.optometrist else None
