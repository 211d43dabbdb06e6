"""Who may reach which rows. Every query that a request causes starts here, so a foreign id looks like a missing one.

A patient is accessible to those who may book for them. Reading their care is narrower: a guardian needs it granted.
"""

from uuid import UUID

from django.db.models import QuerySet

from core.database import ModelT, get_or_raise_not_found
from members.dependants import get_dependants
from members.models import Member
from patients.models import Patient
from practices.models import Optometrist, Service


def get_accessible_patient_ids(member: Member) -> list[UUID]:
    """Return the patients for whom a member with the patient role acts."""
    return _get_own_ids(member) + [dependant.patient_id for dependant in get_dependants(member)]


def get_accessible_patients(member: Member) -> QuerySet[Patient]:
    patients = Patient.objects.filter(practice_id=member.practice_id)
    return patients if member.is_staff else patients.filter(id__in=get_accessible_patient_ids(member))


def get_accessible_patient(member: Member, patient_id: UUID) -> Patient:
    return get_or_raise_not_found(get_accessible_patients(member), id=patient_id)


def filter_by_patient_access(queryset: QuerySet[ModelT], member: Member) -> QuerySet[ModelT]:
    """Narrow `queryset`, whose model has a `patient` foreign key, to the patients that `member` may reach."""
    if member.is_staff:
        return queryset.filter(patient__practice_id=member.practice_id)
    return queryset.filter(patient_id__in=get_accessible_patient_ids(member))


def get_care_patient_ids(member: Member) -> list[UUID]:
    """Return the patients whose care a member with the patient role may read."""
    dependant_ids = [dependant.patient_id for dependant in get_dependants(member) if dependant.can_read_care]
    return _get_own_ids(member) + dependant_ids


def get_care_patients(member: Member) -> QuerySet[Patient]:
    patients = Patient.objects.filter(practice_id=member.practice_id)
    return patients if member.is_staff else patients.filter(id__in=get_care_patient_ids(member))


def get_care_patient(member: Member, patient_id: UUID) -> Patient:
    return get_or_raise_not_found(get_care_patients(member), id=patient_id)


def filter_by_care_access(queryset: QuerySet[ModelT], member: Member) -> QuerySet[ModelT]:
    """Narrow `queryset`, whose model has a `patient` foreign key, to the patients whose care `member` may read."""
    if member.is_staff:
        return filter_by_patient_access(queryset, member)
    return queryset.filter(patient_id__in=get_care_patient_ids(member))


def get_accessible_services(member: Member) -> QuerySet[Service]:
    services = Service.objects.filter(practice_id=member.practice_id)
    return services if member.is_staff else services.filter(active=True)


def get_accessible_optometrists(member: Member) -> QuerySet[Optometrist]:
    optometrists = Optometrist.objects.filter(practice_id=member.practice_id)
    return optometrists if member.is_staff else optometrists.filter(active=True)


def _get_own_ids(member: Member) -> list[UUID]:
    return [member.patient_id] if member.patient_id else []
