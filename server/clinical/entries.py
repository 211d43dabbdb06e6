"""What history entries, exams, plans and prescriptions have in common."""

from datetime import date
from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from clinical.models.base import ClinicalEntry
from core.database import get_or_raise_not_found, save_changes
from core.errors import InvalidInputError
from members.access import filter_by_care_access
from members.models import Member

EntryT = TypeVar("EntryT", bound=ClinicalEntry)


def get_author_values(actor: Member) -> dict[str, object]:
    return {"author": actor, "author_name": actor.display_name}


def filter_visible_entries(entries: QuerySet[EntryT], member: Member) -> QuerySet[EntryT]:
    """Narrow `entries` to the patients whose care `member` may read. Only staff get those entered in error."""
    entries = filter_by_care_access(entries, member)
    return entries if member.is_staff else entries.filter(entered_in_error_at__isnull=True)


def get_entry_date(actor: Member, entry_date: date | None, *, field_name: str) -> date:
    """Return `entry_date`, or today in the practice time zone for None. A future date is refused."""
    today = actor.practice.get_local_date()
    if entry_date and entry_date > today:
        raise InvalidInputError(fields={field_name: "Choose today or an earlier date."})
    return entry_date or today


def lock_entry(entries: QuerySet[EntryT], entry_id: UUID) -> EntryT:
    return get_or_raise_not_found(entries.select_for_update(no_key=True, of=["self"]), id=entry_id)


def mark_entered_in_error(entry: ClinicalEntry, actor: Member) -> bool:
    """Mark the locked `entry`. Return False if it was already marked."""
    if entry.entered_in_error:
        return False
    save_changes(entry, {"entered_in_error_at": timezone.now(), "entered_in_error_by": actor.display_name})
    return True
