"""Offers each opening to the longest-waiting patients, a few per round, until it is taken or all have been told."""

from collections import Counter, defaultdict
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.events import get_patient_group, get_staff_group, publish_change
from messaging.daytime import get_night_end
from messaging.notifications import notify_patients
from practices.models import Practice
from scheduling.models import Opening
from scheduling.wall_clock import get_day_bounds
from waitlist.matching import Matcher, overlaps_any
from waitlist.models import WaitlistOffer
from waitlist.notices import build_offer_notification
from waitlist.selectors import filter_waiting

OFFERS_PER_ROUND = 3
ROUND_INTERVAL = timedelta(minutes=30)
MAX_DAILY_OFFER_COUNT = 3


def offer_due_openings() -> None:
    due_openings = Opening.objects.filter(due_at__lte=timezone.now()).order_by("due_at", "id")
    for opening_id, practice_id in due_openings.values_list("id", "optometrist__practice_id"):
        with transaction.atomic():
            # One run at a time per practice, or two openings could each use a patient's last offer of the day.
            practice = Practice.objects.select_for_update(no_key=True, skip_locked=True).filter(id=practice_id).first()
            if practice and (opening := due_openings.select_related("optometrist").filter(id=opening_id).first()):
                _process_opening(practice, opening)


def _process_opening(practice: Practice, opening: Opening) -> None:
    row = Opening.objects.filter(id=opening.id)
    if night_end := get_night_end(practice):
        row.update(due_at=night_end)
    elif candidates := _build_candidate_offers(practice, opening):
        _send_offers(practice, _filter_within_daily_limit(practice, candidates)[:OFFERS_PER_ROUND])
        row.update(due_at=timezone.now() + ROUND_INTERVAL)
    else:
        row.delete()


def _build_candidate_offers(practice: Practice, opening: Opening) -> list[WaitlistOffer]:
    """Return an unsaved offer for each patient whom `opening` suits and is news to, longest-waiting first."""
    # Whoever joined after the time opened could already see it when they asked for another.
    waiting = filter_waiting(practice.waitlist_entries.filter(created_at__lte=opening.created_at))
    if opening.appointment_id:
        waiting = waiting.exclude(patient__appointments=opening.appointment_id)
    entries = list(waiting.select_related("patient", "service", "appointment").order_by("created_at", "id"))
    if not entries:
        return []
    matcher = Matcher(practice, entries, [opening.optometrist_id], opening.intervals)
    offered_starts = _get_offered_starts(opening)
    offers: dict[UUID, WaitlistOffer] = {}
    for entry in entries:
        starts = matcher.find_starts(entry, opening.optometrist)
        if starts and entry.patient_id not in offers and offered_starts[entry.patient_id].isdisjoint(starts):
            start_at = datetime.fromtimestamp(_choose_start(opening, starts), UTC)
            offers[entry.patient_id] = WaitlistOffer(entry=entry, optometrist=opening.optometrist, start_at=start_at)
    return list(offers.values())


def _choose_start(opening: Opening, starts: list[int]) -> int:
    """Prefer the first start inside `opening`: one before it would split time that was already free."""
    return next((start for start in starts if overlaps_any((start, start + 1), opening.intervals)), starts[0])


def _get_offered_starts(opening: Opening) -> dict[UUID, set[int]]:
    """Return, by patient id, the times of the opening's optometrist that were offered since it was recorded."""
    offers = opening.optometrist.waitlist_offers.filter(created_at__gte=opening.created_at)
    starts_by_patient_id = defaultdict(set)
    for patient_id, start_at in offers.values_list("entry__patient_id", "start_at"):
        starts_by_patient_id[patient_id].add(int(start_at.timestamp()))
    return starts_by_patient_id


def _filter_within_daily_limit(practice: Practice, offers: list[WaitlistOffer]) -> list[WaitlistOffer]:
    day_start = get_day_bounds(practice.get_local_date(), practice.zone)[0]
    sent_today = WaitlistOffer.objects.filter(entry__practice=practice, created_at__gte=day_start)
    counts = Counter(sent_today.values_list("entry__patient_id", flat=True))
    return [offer for offer in offers if counts[offer.entry.patient_id] < MAX_DAILY_OFFER_COUNT]


def _send_offers(practice: Practice, offers: list[WaitlistOffer]) -> None:
    if not offers:
        return
    WaitlistOffer.objects.bulk_create(offers)
    notify_patients([build_offer_notification(practice, offer) for offer in offers])
    patient_groups = [get_patient_group(offer.entry.patient_id) for offer in offers]
    publish_change([get_staff_group(practice.id), *patient_groups], ["waitlist"])
