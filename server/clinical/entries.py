"""What history entries, exams, plans and prescriptions have in common."""

from typing import TypeVar

from django.db.models import QuerySet
from django.utils import timezone

from clinical.models.base import ClinicalEntry
from core.database import save_changes
from members.access import filter_by_patient_access
from members.models import Member

EntryT = TypeVar("EntryT", bound=ClinicalEntry)


def get_author_values(actor: Member) -> dict[str, object]:
    return {"author": actor, "author_name": actor.display_name}


def filter_visible_entries(entries: QuerySet[EntryT], member: Member) -> QuerySet[EntryT]:
    """Narrow `entries` to the patients that `member` may reach. Only staff get those entered in error."""
    entries = filter_by_patient_access(entries, member)
    return entries if member.is_staff else entries.filter(entered_in_error_at__isnull=True)


def mark_entered_in_error(entry: ClinicalEntry, actor: Member) -> bool:
    """Mark the locked `entry`. Return False if it was already marked."""
    if entry.entered_in_error:
        return False
    save_changes(entry, {"entered_in_error_at": timezone.now(), "entered_in_error_by": actor.display_name})
    return True
