"""Which open times suit an entry, for making an offer and for checking one later."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from members.models import Member, Role
from practices.models import Practice
from scheduling.calendars import load_calendars
from scheduling.intervals import Interval
from scheduling.models import MAX_APPOINTMENT_DURATION, Appointment
from scheduling.openings import get_interval
from scheduling.selectors import filter_upcoming
from scheduling.slots import Visit, get_offered_starts, iterate_open_starts
from scheduling.wall_clock import get_day_bounds
from waitlist.models import WaitlistEntry, WaitlistOffer


def build_visit(practice: Practice, entry: WaitlistEntry) -> Visit:
    return Visit(_build_patient_actor(practice), entry.service, entry.appointment)


class Matcher:
    """The open times of `optometrist_ids` that start within `window`, loaded once for all of `entries`."""

    def __init__(
        self, practice: Practice, entries: Sequence[WaitlistEntry], optometrist_ids: Sequence[UUID], window: Interval
    ) -> None:
        self._practice = practice
        bounds = (datetime.fromtimestamp(timestamp, UTC) for timestamp in window)
        self._starts = get_offered_starts(_build_patient_actor(practice), *bounds)
        calendars = load_calendars(
            optometrist_ids, (window[0], window[1] + MAX_APPOINTMENT_DURATION.seconds), practice.zone
        )
        self._calendars = {calendar.optometrist_id: calendar for calendar in calendars}
        self._visits_by_patient_id: dict[UUID, list[Interval]] = defaultdict(list)
        appointments = Appointment.objects.filter(patient_id__in={entry.patient_id for entry in entries})
        for appointment in filter_upcoming(appointments).only("patient_id", "start_at", "end_at"):
            self._visits_by_patient_id[appointment.patient_id].append(get_interval(appointment))
        self._qualified_ids: dict[tuple[UUID, UUID | None], set[UUID]] = {}
        self._open_starts: dict[tuple[UUID, timedelta], list[int]] = {}

    def find_starts(self, entry: WaitlistEntry, optometrist_id: UUID) -> list[int]:
        """Return, in order, the timestamps at which accepting would succeed and improve on `entry.appointment`."""
        visit = build_visit(self._practice, entry)
        if not self._is_acceptable(entry, visit, optometrist_id):
            return []
        min_start = get_day_bounds(entry.from_date, visit.zone)[0].timestamp() if entry.from_date else 0
        stop = entry.appointment.start_at.timestamp() if entry.appointment else self._starts.stop
        duration_seconds, own_visits = visit.duration.seconds, self._visits_by_patient_id[entry.patient_id]
        return [
            start
            for start in self._get_open_starts(optometrist_id, visit.duration)
            if min_start <= start < stop and not overlaps_any((start, start + duration_seconds), own_visits)
        ]

    def _is_acceptable(self, entry: WaitlistEntry, visit: Visit, optometrist_id: UUID) -> bool:
        # Staff may have reassigned the visit since the patient joined.
        current_id = entry.appointment.optometrist_id if entry.appointment else None
        if entry.optometrist_id and optometrist_id not in (entry.optometrist_id, current_id):
            return False
        key = (entry.service_id, current_id)
        if key not in self._qualified_ids:
            self._qualified_ids[key] = set(visit.get_qualified_optometrists(None).values_list("id", flat=True))
        return optometrist_id in self._qualified_ids[key]

    def _get_open_starts(self, optometrist_id: UUID, duration: timedelta) -> list[int]:
        key = (optometrist_id, duration)
        if key not in self._open_starts:
            self._open_starts[key] = list(iterate_open_starts(self._calendars[optometrist_id], self._starts, duration))
        return self._open_starts[key]


def find_open_offers(practice: Practice, offers: Sequence[WaitlistOffer]) -> list[WaitlistOffer]:
    """Return those of `offers`, all of waiting entries, that can still be accepted."""
    if not offers:
        return []
    starts = [int(offer.start_at.timestamp()) for offer in offers]
    optometrist_ids = list({offer.optometrist_id for offer in offers})
    matcher = Matcher(practice, [offer.entry for offer in offers], optometrist_ids, (min(starts), max(starts) + 1))
    return [
        offer
        for offer, start in zip(offers, starts, strict=True)
        if start in matcher.find_starts(offer.entry, offer.optometrist_id)
    ]


def overlaps_any(interval: Interval, others: Sequence[Sequence[int]]) -> bool:
    return any(start < interval[1] and interval[0] < end for start, end in others)


def _build_patient_actor(practice: Practice) -> Member:
    """Return an unsaved member, for whom the slot functions apply a patient's lead time and horizon."""
    return Member(practice=practice, role=Role.PATIENT)
