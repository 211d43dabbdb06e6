"""What the lists that both staff and the patient read have in common."""

from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from api.common.pagination import PageQuerySerializer
from core.errors import InvalidInputError
from members.access import get_care_patient
from members.models import Member
from patients.models import Patient

STAFF_ONLY = "Left out for patients."


class PatientQuerySerializer(PageQuerySerializer):
    patient_id = serializers.UUIDField(required=False, help_text="For a patient, their own by default.")


def get_requested_patient(member: Member, query: Mapping[str, Any]) -> Patient:
    """Return the patient whose care `query` asks for."""
    patient_id = query.get("patient_id", member.patient_id)
    if patient_id is None:
        raise InvalidInputError(fields={"patient_id": "Choose a patient."})
    return get_care_patient(member, patient_id)
