"""Row locks for scheduling writes, held until the transaction ends.

Take them in one order: the patient, the optometrists, then the appointment, which its UPDATE locks. The exclusion
constraints alone keep the data right, but two transactions that insert overlapping rows can deadlock.
"""

from uuid import UUID

from django.db.models import QuerySet

from core.database import get_or_raise_not_found
from patients.models import Patient
from practices.models import Optometrist


def lock_patient(patients: QuerySet[Patient], patient_id: UUID) -> Patient:
    return get_or_raise_not_found(patients.select_for_update(no_key=True, of=["self"]), id=patient_id)


def lock_optometrists(optometrists: QuerySet[Optometrist]) -> list[Optometrist]:
    """Lock all of `optometrists` in id order. Call it once per transaction, or that order is lost."""
    return list(optometrists.select_for_update(no_key=True, of=["self"]).order_by("id"))
