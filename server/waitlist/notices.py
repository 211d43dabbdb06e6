"""What a patient is told about an offer. No text names the service."""

from messaging.daytime import DaytimeNotificationHandler
from messaging.notifications import EmailContent, Notification, PushContent
from practices.models import Practice
from scheduling.notices import build_contact_hint, format_local_time
from waitlist.matching import find_open_offers
from waitlist.models import WaitlistEntry, WaitlistOffer
from waitlist.selectors import filter_waiting


def build_offer_notification(practice: Practice, offer: WaitlistOffer) -> Notification:
    entry = offer.entry
    title = "An earlier time has opened" if entry.appointment else "A time has opened"
    start_text = format_local_time(practice, offer.start_at)
    paragraphs = [
        f"{entry.patient.full_name} is on our waitlist, and {offer.optometrist.display_name} is now free at this time."
        " It goes to whoever takes it first.",
        build_contact_hint(practice, "take it"),
    ]
    if entry.appointment:
        paragraphs.append("If you do nothing, the current appointment stays as it is.")
    return Notification(
        practice=practice,
        patient_id=entry.patient_id,
        key=f"offer:{offer.id}",
        expires_at=offer.start_at,
        push=PushContent(title=title, body=f"{practice.name} · {start_text}", target={"offerId": str(offer.id)}),
        email=EmailContent(subject=title, highlight=start_text, paragraphs=paragraphs),
        handler="waitlist_offer",
        context={"offer_id": str(offer.id)},
    )


class OfferHandler(DaytimeNotificationHandler):
    """Drops a delayed delivery once the time is taken."""

    def is_current(self) -> bool:
        offers = WaitlistOffer.objects.select_related("optometrist", "entry__service", "entry__appointment")
        offer = offers.filter(id=self.context["offer_id"], is_declined=False).first()
        if offer is None or not filter_waiting(WaitlistEntry.objects.filter(id=offer.entry_id)).exists():
            return False
        open_offers = find_open_offers(self.practice, [offer])
        return bool(open_offers) and super().is_current()
