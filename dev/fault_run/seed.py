from dataclasses import dataclass
from datetime import date, timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from accounts.tokens import issue_token
from members.models import Role
from patients.models import Patient
from patients.services import create_patient
from practices.models import Practice
from practices.services import create_optometrist
from scheduling.models import Appointment, WeeklyHours

OPTOMETRIST_COUNT = 4
PATIENT_COUNT = 180
DUE_REMINDER_COUNT = 20
# Every patient's name and address contain it, so that the logs can be searched for them.
PATIENT_SURNAME = "Wrzesniewska"
VISIT_DURATION = timedelta(minutes=30)


@dataclass(frozen=True)
class PatientLogin:
    patient_id: str
    token: str


@dataclass(frozen=True)
class Seed:
    service_id: str
    optometrist_ids: list[str]
    staff_token: str
    patients: list[PatientLogin]
    # Appointments inside the reminder lead time, which the load leaves alone.
    due_appointment_ids: set[str]


@transaction.atomic
def create_seed() -> Seed:
    practice = Practice.objects.create(name="Harbor Eye Care", time_zone="UTC")
    owner_account = Account.objects.create(email="owner@example.com")
    practice.members.create(account=owner_account, role=Role.ADMIN, is_owner=True)
    service = practice.services.create(name="Eye exam", duration_min=VISIT_DURATION // timedelta(minutes=1))
    optometrists = [
        create_optometrist(practice=practice, values={"display_name": f"Dr. {index}", "service_ids": [service.id]})
        for index in range(OPTOMETRIST_COUNT)
    ]
    WeeklyHours.objects.bulk_create(
        WeeklyHours(optometrist=optometrist, weekday=weekday, start_minute=9 * 60, end_minute=17 * 60)
        for optometrist in optometrists
        for weekday in range(7)
    )
    patients = [
        create_patient(
            practice=practice, values={"full_name": f"Z{index} {PATIENT_SURNAME}", "date_of_birth": date(1980, 1, 1)}
        )
        for index in range(PATIENT_COUNT)
    ]
    first_start_at = timezone.now() + timedelta(hours=2)
    due_appointments = Appointment.objects.bulk_create(
        Appointment(
            practice=practice,
            patient=patient,
            optometrist=optometrists[0],
            service=service,
            start_at=first_start_at + index * VISIT_DURATION,
            end_at=first_start_at + (index + 1) * VISIT_DURATION,
        )
        for index, patient in enumerate(patients[:DUE_REMINDER_COUNT])
    )
    return Seed(
        service_id=str(service.id),
        optometrist_ids=[str(optometrist.id) for optometrist in optometrists],
        staff_token=issue_token(owner_account),
        patients=[_create_login(patient) for patient in patients],
        due_appointment_ids={str(appointment.id) for appointment in due_appointments},
    )


def _create_login(patient: Patient) -> PatientLogin:
    account = Account.objects.create(email=f"{PATIENT_SURNAME.lower()}.{patient.id}@example.com")
    patient.practice.members.create(account=account, role=Role.PATIENT, patient=patient)
    return PatientLogin(str(patient.id), issue_token(account))
