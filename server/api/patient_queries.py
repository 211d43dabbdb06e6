"""What the routes that both staff and patients call have in common."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from rest_framework import serializers

from api.common.pagination import PageQuerySerializer
from core.errors import InvalidInputError
from members.access import get_care_patient
from members.models import Member
from patients.models import Patient

STAFF_ONLY = "Left out for patients."


class PatientQuerySerializer(PageQuerySerializer):
    patient_id = serializers.UUIDField(required=False, help_text="For a patient, their own by default.")


def get_requested_patient_id(member: Member, values: Mapping[str, Any]) -> UUID:
    """Return the `patient_id` of `values`, by default the member's own. The caller checks access."""
    patient_id: UUID | None = values.get("patient_id", member.patient_id)
    if patient_id is None:
        raise InvalidInputError(fields={"patient_id": "Choose a patient."})
    return patient_id


def get_requested_patient(member: Member, query: Mapping[str, Any]) -> Patient:
    """Return the patient whose care `query` asks for."""
    return get_care_patient(member, get_requested_patient_id(member, query))
