from datetime import date
from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import DateOfBirthField, LineField, PhoneField
from api.common.permissions import is_member, is_patient, is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.me import DependantSerializer
from core.errors import NotAllowedError, NotFoundError
from core.rate_limits import enforce_rate_limit
from members.access import get_accessible_patient_ids
from members.dependants import get_dependants, has_ended
from members.guardianships import (
    add_child,
    can_renew,
    get_guardianship_end,
    renew_guardianship,
    revoke_guardianship,
    set_care_access,
)
from members.models import Guardianship
from patients.models import Patient


class NewDependantSerializer(ClientIdSerializer):
    full_name = LineField(max_length=150)
    date_of_birth = DateOfBirthField()
    phone = PhoneField(required=False, allow_blank=True)


class GuardianshipSerializer(BaseSerializer):
    """Describes the result of `format_guardianship`."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    guardian_name = serializers.CharField()
    guardian_email = serializers.CharField()
    guardian_phone = serializers.CharField()
    can_read_care = serializers.BooleanField()
    ends_on = serializers.DateField(allow_null=True, help_text="The first date without access. Null: until revoked.")
    has_ended = serializers.BooleanField()
    can_renew = serializers.BooleanField()
    shares_email = serializers.BooleanField(help_text="Revoking also removes the guardian's address from the record.")


class CareAccessSerializer(BaseSerializer):
    can_read_care = serializers.BooleanField()


def format_guardianship(guardianship: Guardianship, today: date) -> dict[str, Any]:
    guardian, ends_on = guardianship.member, get_guardianship_end(guardianship)
    return {
        "id": guardianship.id,
        "patient_id": guardianship.patient_id,
        "patient_name": guardianship.patient.full_name,
        "guardian_name": guardian.patient.full_name if guardian.patient else guardian.guardian_name,
        "guardian_email": guardian.account.email,
        "guardian_phone": guardian.patient.phone if guardian.patient else guardian.guardian_phone,
        "can_read_care": guardianship.can_read_care and not has_ended(ends_on, today),
        "ends_on": ends_on,
        "has_ended": has_ended(ends_on, today),
        "can_renew": can_renew(ends_on, today),
        "shares_email": guardianship.shares_email,
    }


class DependantListView(ApiView):
    access = {"POST": is_patient}

    @extend_schema(
        operation_id="addDependant", tags=["me"], request=NewDependantSerializer, responses={201: DependantSerializer}
    )
    def post(self, request: Request) -> Response:
        """Creates a record for a child under 18. Refusals are 409: `dependant_limit` and `duplicate_dependant`.

        A guardian with no record and no dependant left gets 403, so that a revoked one needs a new invite.
        """
        if not get_accessible_patient_ids(self.member):
            raise NotAllowedError("Ask the practice for an invite code to add someone.")
        values = self.validate_body(NewDependantSerializer)
        enforce_rate_limit("dependant_per_account", self.account.id)
        patient = self.create_once(
            values, create=lambda: add_child(guardian=self.member, values=values), existing=Patient.objects.all()
        )
        # A concurrent repeat of this request may have added the child after authentication.
        self.member.guardianship_rows = None
        for dependant in get_dependants(self.member):
            if dependant.patient_id == patient.id:
                return Response(DependantSerializer(dependant).data, status=201)
        raise NotFoundError


class GuardianshipView(ApiView):
    access = {"DELETE": is_member}

    @extend_schema(operation_id="revokeGuardianship", tags=["patients", "me"], responses={204: None})
    def delete(self, request: Request, guardianship_id: UUID) -> Response:
        """Staff can revoke any link, and a guardian their own."""
        revoke_guardianship(actor=self.member, guardianship_id=guardianship_id)
        return Response(status=204)


class CareAccessView(ApiView):
    access = {"PUT": is_staff}

    @extend_schema(operation_id="setCareAccess", tags=["patients"], request=CareAccessSerializer, responses={204: None})
    def put(self, request: Request, guardianship_id: UUID) -> Response:
        set_care_access(actor=self.member, guardianship_id=guardianship_id, **self.validate_body(CareAccessSerializer))
        return Response(status=204)


class RenewalView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(operation_id="renewGuardianship", tags=["patients"], request=None, responses={204: None})
    def post(self, request: Request, guardianship_id: UUID) -> Response:
        """Continues the link past the 18th birthday. One that had ended resumes without care access."""
        renew_guardianship(actor=self.member, guardianship_id=guardianship_id)
        return Response(status=204)


urlpatterns = [
    path("dependants", DependantListView.as_view()),
    path("guardianships/<uuid:guardianship_id>", GuardianshipView.as_view()),
    path("guardianships/<uuid:guardianship_id>/care-access", CareAccessView.as_view()),
    path("guardianships/<uuid:guardianship_id>/renewal", RenewalView.as_view()),
]
