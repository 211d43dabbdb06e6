from django.db.models import BooleanField, QuerySet
from django.db.models.expressions import RawSQL
from django.utils import timezone

from members.access import filter_by_patient_access
from members.models import Member
from scheduling.slots import BOOKING_HORIZON
from waitlist.models import WaitlistEntry

# How long an entry without an appointment lasts.
ENTRY_LIFETIME = BOOKING_HORIZON

# In SQL, because the ORM takes longer to build its joins than they take to run. It names the table, so it cannot be
# part of a subquery, where Django gives the table an alias.
IS_WAITING_SQL = """
    waitlist_waitlistentry.closed_at IS NULL
    AND (SELECT NOT archived FROM patients_patient WHERE id = waitlist_waitlistentry.patient_id)
    AND CASE WHEN waitlist_waitlistentry.appointment_id IS NULL THEN
        waitlist_waitlistentry.created_at > %s
        AND (SELECT active FROM practices_service WHERE id = waitlist_waitlistentry.service_id)
        AND NOT EXISTS (
            SELECT FROM scheduling_appointment
            WHERE patient_id = waitlist_waitlistentry.patient_id AND service_id = waitlist_waitlistentry.service_id
                AND created_at >= waitlist_waitlistentry.created_at
        )
    ELSE (
        SELECT status = 'booked' AND start_at > %s::timestamptz + make_interval(hours => (
            SELECT cancel_cutoff_hours FROM practices_practice WHERE id = waitlist_waitlistentry.practice_id
        ))
        FROM scheduling_appointment WHERE id = waitlist_waitlistentry.appointment_id
    ) END
"""


def get_accessible_entries(member: Member) -> QuerySet[WaitlistEntry]:
    entries = WaitlistEntry.objects.filter(practice_id=member.practice_id)
    return entries if member.is_staff else filter_by_patient_access(entries, member)


def filter_waiting(entries: QuerySet[WaitlistEntry]) -> QuerySet[WaitlistEntry]:
    """Keep the entries that can get offers. It is derived on every read, so no change to a visit has to update them.

    An entry with an appointment waits while its patient can move that appointment. One without waits until the
    patient has booked the service in any other way, or for ENTRY_LIFETIME.
    """
    return entries.filter(build_waiting_condition())


def build_waiting_condition() -> RawSQL:
    now = timezone.now()
    return RawSQL(IS_WAITING_SQL, [now - ENTRY_LIFETIME, now], output_field=BooleanField())
