from django.db import models
from django.utils import timezone

from core.models import UuidModel
from members.models import Member


class AuthoredModel(UuidModel):
    """A row that keeps its author's name after that member is removed."""

    author = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="+")
    author_name = models.CharField(max_length=254)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class ClinicalEntry(AuthoredModel):
    """A part of the record that is never deleted by itself. Once marked entered in error, only staff see it."""

    entered_in_error_at = models.DateTimeField(null=True)
    entered_in_error_by = models.CharField(max_length=254, blank=True)

    class Meta:
        abstract = True

    @property
    def entered_in_error(self) -> bool:
        return self.entered_in_error_at is not None
