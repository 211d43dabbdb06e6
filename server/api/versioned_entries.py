"""The details response that exams and plans share."""

from rest_framework.response import Response

from api.common.serializers import BaseSerializer
from clinical.models import Exam, Plan


def build_versioned_response(
    entry: Exam | Plan, *, entry_serializer: type[BaseSerializer], version_serializer: type[BaseSerializer], status: int
) -> Response:
    """Return the current version of `entry` with the patient's name and every version, newest first."""
    versions = list(entry.versions.order_by("-version"))
    body = {
        **entry_serializer(versions[0]).data,
        "patient_name": entry.patient.full_name,
        "versions": version_serializer(versions, many=True).data,
    }
    return Response(body, status=status)
