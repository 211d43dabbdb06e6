from datetime import datetime, time, timedelta

from django.utils import timezone

from core.database import save_changes
from messaging.notifications import NotificationHandler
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


class DaytimeNotificationHandler(NotificationHandler):
    """Holds an entry until DAY_START if a retry or the quota has delayed it into the night."""

    def postpone_if_needed(self) -> bool:
        night_end = get_night_end(self.practice)
        if night_end is None:
            return super().postpone_if_needed()
        save_changes(self.entry, {"next_attempt_at": night_end})
        return True
