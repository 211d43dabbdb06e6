from datetime import datetime, time, timedelta

from django.utils import timezone

from practices.models import Practice

# Notices that can wait are sent from DAY_START until before DAY_END, in the practice time zone.
DAY_START = time(8)
DAY_END = time(21)


def get_night_end(practice: Practice) -> datetime | None:
    """Return the next DAY_START if it is night at `practice`, otherwise None."""
    now = timezone.localtime(timezone=practice.zone)
    if DAY_START <= now.time() < DAY_END:
        return None
    day = now.date() if now.time() < DAY_START else now.date() + timedelta(days=1)
    return datetime.combine(day, DAY_START, practice.zone)
