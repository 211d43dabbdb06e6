from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.models import UuidModel
from patients.models import Patient
from practices.models import Optometrist, Practice, Service
from scheduling.models import Appointment


class WaitlistEntry(UuidModel):
    """A request to be told of openings: those before `appointment`, or any if the patient has no booking."""

    practice = models.ForeignKey(Practice, on_delete=models.CASCADE, related_name="waitlist_entries", db_index=False)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="waitlist_entries")
    service = models.ForeignKey(Service, on_delete=models.CASCADE, related_name="waitlist_entries")
    # Null means any optometrist.
    optometrist = models.ForeignKey(Optometrist, null=True, on_delete=models.CASCADE, related_name="waitlist_entries")
    appointment = models.ForeignKey(Appointment, null=True, on_delete=models.CASCADE, related_name="waitlist_entries")
    # The first date that suits, for a follow-up that is not due yet.
    from_date = models.DateField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    # Set on leaving or on accepting an offer. The row stays, since its offers count against the daily limit.
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["appointment"], condition=Q(closed_at__isnull=True), name="waitlist_one_entry_per_appointment"
            )
        ]
        indexes = [models.Index(fields=["practice", "created_at"], name="waitlist_by_practice")]


class WaitlistOffer(UuidModel):
    """A time that a patient was told about. It reserves nothing: the first to accept gets the time."""

    entry = models.ForeignKey(WaitlistEntry, on_delete=models.CASCADE, related_name="offers")
    optometrist = models.ForeignKey(Optometrist, on_delete=models.CASCADE, related_name="waitlist_offers")
    start_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)
    is_declined = models.BooleanField(default=False)
