"""Row locks for scheduling writes, held until the transaction ends.

Take them in one order: the patient, the optometrists, the appointment. The exclusion constraints alone keep the data
right, but two transactions that insert overlapping rows can each wait for the other and deadlock.
"""

from uuid import UUID

from django.db.models import QuerySet

from core.database import get_or_raise_not_found
from patients.models import Patient
from practices.models import Optometrist
from scheduling.models import Appointment


def lock_patient(patients: QuerySet[Patient], patient_id: UUID) -> Patient:
    return get_or_raise_not_found(patients.select_for_update(no_key=True, of=["self"]), id=patient_id)


def lock_optometrists(optometrists: QuerySet[Optometrist]) -> list[Optometrist]:
    """Lock all of `optometrists` in id order. Call it once per transaction, or that order is lost."""
    return list(optometrists.select_for_update(no_key=True, of=["self"]).order_by("id"))


def lock_appointment(appointments: QuerySet[Appointment], appointment_id: UUID) -> Appointment:
    return get_or_raise_not_found(appointments.select_for_update(no_key=True, of=["self"]), id=appointment_id)
