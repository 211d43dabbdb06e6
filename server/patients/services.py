from collections.abc import Mapping
from typing import Any

from django.db import transaction

from core.events import get_staff_group, publish_change
from patients.models import Patient
from practices.models import Practice


@transaction.atomic
def create_patient(*, practice: Practice, values: Mapping[str, Any]) -> Patient:
    patient = practice.patients.create(**values)
    publish_change([get_staff_group(practice.id)], ["patients"])
    return patient
