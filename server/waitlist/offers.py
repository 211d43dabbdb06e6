"""Showing, accepting and declining offers."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import attrgetter
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.database import get_or_raise_not_found, save_changes
from core.errors import ConflictError
from members.models import Member
from practices.models import Practice
from scheduling.booking import book_appointment, build_move_refusal, move_appointment
from scheduling.models import Appointment, AppointmentStatus
from scheduling.policy import can_move, get_cutoff_boundary
from waitlist.entries import close_entry, lock_entry, publish_entry_change
from waitlist.matching import find_open_offers
from waitlist.models import WaitlistEntry, WaitlistOffer
from waitlist.selectors import filter_waiting, get_accessible_entries

# For how long after an offer the patient is shown that its time was taken.
TAKEN_NOTICE_PERIOD = timedelta(days=1)
OFFER_STATE_FIELDS = [
    *("start_at", "created_at", "is_declined"),
    *("optometrist__display_name", "optometrist__active", "optometrist__service_ids"),
    *("entry__patient_id", "entry__optometrist_id", "entry__from_date"),
    *("entry__service__active", "entry__service__duration_min"),
    *("entry__appointment__optometrist_id", "entry__appointment__start_at", "entry__appointment__end_at"),
]


class OfferExpiredError(ConflictError):
    default_code = "offer_expired"
    default_message = "This offer no longer applies."


@dataclass(frozen=True)
class OfferState:
    id: UUID
    start_at: datetime
    optometrist_name: str
    is_open: bool
    is_inside_cutoff: bool


def get_offer_states(practice: Practice, entry_ids: Sequence[UUID]) -> dict[UUID, list[OfferState]]:
    """Return, by entry id and earliest first, the unanswered offers of entries that passed `filter_waiting`."""
    if not entry_ids:
        return {}
    now = timezone.now()
    upcoming_offers = (
        WaitlistOffer.objects.filter(entry_id__in=entry_ids, start_at__gt=now)
        .select_related("optometrist", "entry__service", "entry__appointment")
        .only(*OFFER_STATE_FIELDS)
    )
    # A time that opened twice was offered twice. The later offer replaces the earlier one.
    latest_offers = {
        (offer.start_at, offer.optometrist_id, offer.entry_id): offer
        for offer in sorted(upcoming_offers, key=attrgetter("start_at", "optometrist_id", "created_at"))
    }
    offers = [
        offer for offer in latest_offers.values() if not offer.is_declined and _is_improvement(offer, offer.entry)
    ]
    open_offers = find_open_offers(practice, offers)
    states = defaultdict(list)
    for offer in offers:
        is_open = offer in open_offers
        if is_open or offer.created_at > now - TAKEN_NOTICE_PERIOD:
            is_inside_cutoff = offer.start_at <= get_cutoff_boundary(practice, now)
            state = OfferState(offer.id, offer.start_at, offer.optometrist.display_name, is_open, is_inside_cutoff)
            states[offer.entry_id].append(state)
    return states


@transaction.atomic
def accept_offer(*, actor: Member, offer_id: UUID) -> Appointment:
    """Move the entry's appointment to the offered time, or book one. A refusal leaves both as they were."""
    offer = _get_accessible_offer(actor, offer_id)
    entry = lock_entry(actor, offer.entry_id)
    current = entry.appointment
    if entry.closed_at and current and _is_booked_at(current, offer):
        # A retry of an acceptance that succeeded.
        return current
    if current and not can_move(actor, current.status, current.start_at, timezone.now()):
        raise build_move_refusal(actor, current)
    if not _is_improvement(offer, entry) or not filter_waiting(WaitlistEntry.objects.filter(id=entry.id)).exists():
        raise OfferExpiredError
    if current:
        appointment = move_appointment(
            actor=actor, appointment_id=current.id, start_at=offer.start_at, optometrist_id=offer.optometrist_id
        )
    else:
        appointment = book_appointment(
            actor=actor,
            patient_id=entry.patient_id,
            service_id=entry.service_id,
            start_at=offer.start_at,
            optometrist_id=offer.optometrist_id,
        )
    close_entry(entry)
    save_changes(entry, {"appointment": appointment})
    return appointment


@transaction.atomic
def decline_offer(*, actor: Member, offer_id: UUID) -> None:
    offer = _get_accessible_offer(actor, offer_id)
    save_changes(offer, {"is_declined": True})
    publish_entry_change(offer.entry)


def _get_accessible_offer(actor: Member, offer_id: UUID) -> WaitlistOffer:
    return get_or_raise_not_found(WaitlistOffer.objects.filter(entry__in=get_accessible_entries(actor)), id=offer_id)


def _is_improvement(offer: WaitlistOffer, entry: WaitlistEntry) -> bool:
    """The appointment may have been moved since the offer was made."""
    return entry.appointment is None or offer.start_at < entry.appointment.start_at


def _is_booked_at(appointment: Appointment, offer: WaitlistOffer) -> bool:
    placement = (appointment.status, appointment.start_at, appointment.optometrist_id)
    return placement == (AppointmentStatus.BOOKED, offer.start_at, offer.optometrist_id)
