from datetime import timedelta

from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.utils import timezone

from members.access import filter_by_patient_access
from members.models import Member
from scheduling.models import Appointment, AppointmentStatus
from scheduling.slots import BOOKING_HORIZON
from waitlist.models import WaitlistEntry

# How long an entry without an appointment lasts.
ENTRY_LIFETIME = BOOKING_HORIZON


def get_accessible_entries(member: Member) -> QuerySet[WaitlistEntry]:
    entries = WaitlistEntry.objects.filter(practice_id=member.practice_id)
    return entries if member.is_staff else filter_by_patient_access(entries, member)


def filter_waiting(entries: QuerySet[WaitlistEntry]) -> QuerySet[WaitlistEntry]:
    """Keep the entries that can get offers. It is derived on every read, so no change to a visit has to update them.

    An entry with an appointment waits while its patient can move that appointment. One without waits until the
    patient has booked the service in any other way, or for ENTRY_LIFETIME.
    """
    now = timezone.now()
    cutoff_boundary = now + F("practice__cancel_cutoff_hours") * timedelta(hours=1)
    is_movable = Q(appointment__status=AppointmentStatus.BOOKED, appointment__start_at__gt=cutoff_boundary)
    later_bookings = Appointment.objects.filter(
        patient=OuterRef("patient"), service=OuterRef("service"), created_at__gte=OuterRef("created_at")
    )
    is_unbooked = Q(
        ~Exists(later_bookings), appointment__isnull=True, service__active=True, created_at__gt=now - ENTRY_LIFETIME
    )
    return entries.filter(is_movable | is_unbooked, closed_at__isnull=True, patient__archived=False).select_related(
        "patient", "service", "optometrist", "appointment"
    )
