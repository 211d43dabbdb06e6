from django.db import models
from django.utils import timezone

from core.models import UuidModel
from practices.models import Practice


class Patient(UuidModel):
    practice = models.ForeignKey(Practice, on_delete=models.PROTECT, related_name="patients")
    full_name = models.CharField(max_length=150)
    date_of_birth = models.DateField()
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=20, blank=True)
    # An archived patient is kept, left out of search by default and never contacted.
    archived = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
