"""What the outbox expects of a channel's sender and of an entry's handler."""

from abc import ABC, abstractmethod
from typing import Any

from core.models import OutboxEntry


class PermanentDeliveryError(Exception):
    """The entry can never be delivered, so it is not retried."""


class ChannelUnavailableError(Exception):
    """The channel can deliver nothing now. The run stops, and no entry is charged an attempt."""


class ChannelSender(ABC):
    """Delivers the entries of one channel. An instance serves one run, so it may keep a connection open."""

    @abstractmethod
    def send(self, entry: OutboxEntry) -> None:
        """Deliver `entry.payload`. Any exception other than this module's two schedules a retry."""

    def close(self) -> None:
        return


class EntryHandler:
    """Connects an entry to the feature that enqueued it. Each method runs in the entry's transaction."""

    def __init__(self, entry: OutboxEntry) -> None:
        self.entry = entry
        self.context: dict[str, Any] = entry.context

    def is_current(self) -> bool:
        """Return False to drop the entry, because what it says or whom it addresses has changed."""
        return True

    def postpone_if_needed(self) -> bool:
        """Return True after moving the entry's `next_attempt_at` into the future."""
        return False

    def record_success(self) -> None:
        return
