from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet
from django.utils import timezone

from core.errors import NotFoundError
from members.access import filter_by_patient_access
from members.models import Member
from practices.models import Service
from scheduling.models import ACTIVE_STATUSES, MAX_APPOINTMENT_DURATION, Appointment
from scheduling.wall_clock import get_day_bounds

# Every slot request and booking runs this. The ORM takes longer to build it than PostgreSQL takes to answer it.
SERVICE_SQL = "SELECT * FROM practices_service WHERE id = %s AND practice_id = %s"


def get_accessible_appointments(member: Member) -> QuerySet[Appointment]:
    appointments = Appointment.objects.filter(practice_id=member.practice_id)
    return appointments if member.is_staff else filter_by_patient_access(appointments, member)


def get_practice_service(member: Member, service_id: UUID) -> Service:
    """Include inactive services: one that is deactivated while a patient books has no open times, but it exists."""
    services = Service.objects.raw(SERVICE_SQL, [service_id, member.practice_id])
    if not services:
        raise NotFoundError
    return services[0]


def filter_upcoming(appointments: QuerySet[Appointment]) -> QuerySet[Appointment]:
    """Keep the booked and checked-in appointments that have not ended."""
    return appointments.filter(_build_upcoming_condition())


def filter_past(appointments: QuerySet[Appointment]) -> QuerySet[Appointment]:
    """Keep all that `filter_upcoming` drops, which includes cancelled appointments on future dates."""
    return appointments.exclude(_build_upcoming_condition())


def filter_by_date(appointments: QuerySet[Appointment], day: date, zone: ZoneInfo) -> QuerySet[Appointment]:
    start_at, end_at = get_day_bounds(day, zone)
    return appointments.filter(start_at__gte=start_at, start_at__lt=end_at)


def filter_by_overlap(
    appointments: QuerySet[Appointment], start_at: datetime, end_at: datetime
) -> QuerySet[Appointment]:
    return appointments.filter(
        start_at__gt=start_at - MAX_APPOINTMENT_DURATION, start_at__lt=end_at, end_at__gt=start_at
    )


def _build_upcoming_condition() -> Q:
    now = timezone.now()
    return Q(status__in=ACTIVE_STATUSES, start_at__gt=now - MAX_APPOINTMENT_DURATION, end_at__gt=now)
