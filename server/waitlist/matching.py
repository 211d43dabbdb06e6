"""Which open times suit an entry, for making an offer and for checking one later."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from operator import itemgetter
from uuid import UUID

from members.models import Member, Role
from practices.models import Optometrist, Practice
from scheduling.calendars import load_calendars, load_patient_visits
from scheduling.intervals import Interval, merge_intervals
from scheduling.models import MAX_APPOINTMENT_DURATION
from scheduling.slots import Visit, get_offered_starts, iterate_open_starts
from scheduling.wall_clock import get_day_bounds
from waitlist.models import WaitlistEntry, WaitlistOffer


class Matcher:
    """The open times of `optometrist_ids` whose visit would overlap `intervals`, loaded once for all of `entries`."""

    def __init__(
        self,
        practice: Practice,
        entries: Sequence[WaitlistEntry],
        optometrist_ids: Sequence[UUID],
        intervals: Sequence[Sequence[int]],
    ) -> None:
        # An unsaved member, for whom the slot functions apply a patient's lead time and horizon.
        self._actor = Member(practice=practice, role=Role.PATIENT)
        self._intervals = intervals
        margin = MAX_APPOINTMENT_DURATION.seconds
        # A visit that is longer than an interval can start in free time before it.
        bounds = (datetime.fromtimestamp(timestamp, UTC) for timestamp in (intervals[0][0] - margin, intervals[-1][1]))
        self._starts = get_offered_starts(self._actor, *bounds)
        window = (self._starts.start, self._starts.stop + margin)
        calendars = load_calendars(optometrist_ids, window, practice.zone) if self._starts else []
        self._calendars = {calendar.optometrist_id: calendar for calendar in calendars}
        self._visits_by_patient_id = load_patient_visits({entry.patient_id for entry in entries}, window)
        self._open_starts: dict[tuple[UUID, timedelta], list[int]] = {}

    def find_starts(self, entry: WaitlistEntry, optometrist: Optometrist) -> list[int]:
        """Return, in order, the timestamps at which accepting would succeed and improve on `entry.appointment`."""
        visit = Visit(self._actor, entry.service, entry.appointment)
        if not self._starts or not visit.is_qualified(optometrist) or not _is_acceptable(entry, optometrist.id):
            return []
        min_start = get_day_bounds(entry.from_date, visit.zone)[0].timestamp() if entry.from_date else 0
        stop = entry.appointment.start_at.timestamp() if entry.appointment else self._starts.stop
        duration_seconds, own_visits = visit.duration.seconds, self._visits_by_patient_id[entry.patient_id]
        return [
            start
            for start in self._get_open_starts(optometrist.id, visit.duration)
            if min_start <= start < stop and not overlaps_any((start, start + duration_seconds), own_visits)
        ]

    def _get_open_starts(self, optometrist_id: UUID, duration: timedelta) -> list[int]:
        key = (optometrist_id, duration)
        if key not in self._open_starts:
            self._open_starts[key] = [
                start
                for start in iterate_open_starts(self._calendars[optometrist_id], self._starts, duration)
                if overlaps_any((start, start + duration.seconds), self._intervals)
            ]
        return self._open_starts[key]


def find_open_offers(practice: Practice, offers: Sequence[WaitlistOffer]) -> list[WaitlistOffer]:
    """Return those of `offers`, all of waiting entries, that can still be accepted."""
    if not offers:
        return []
    starts = [int(offer.start_at.timestamp()) for offer in offers]
    optometrist_ids = list({offer.optometrist_id for offer in offers})
    intervals = merge_intervals((start, start + 1) for start in starts)
    matcher = Matcher(practice, [offer.entry for offer in offers], optometrist_ids, intervals)
    return [
        offer
        for offer, start in zip(offers, starts, strict=True)
        if start in matcher.find_starts(offer.entry, offer.optometrist)
    ]


def overlaps_any(interval: Interval, others: Sequence[Sequence[int]]) -> bool:
    """`others` is sorted and has no overlap within itself."""
    index = bisect_right(others, interval[0], key=itemgetter(1))
    return index < len(others) and others[index][0] < interval[1]


def _is_acceptable(entry: WaitlistEntry, optometrist_id: UUID) -> bool:
    # Staff may have reassigned the visit since the patient joined.
    current_id = entry.appointment.optometrist_id if entry.appointment else None
    return entry.optometrist_id is None or optometrist_id in (entry.optometrist_id, current_id)
