from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import DeviceToken
from api.common.fields import PhoneField
from api.common.permissions import is_member, is_signed_in
from api.common.serializers import BaseSerializer, serialize_instance
from api.common.views import ApiView
from api.practice import PracticeSerializer
from members.dependants import get_dependants
from members.memberships import delete_account, update_preferences
from members.models import Member, Role
from members.sessions import find_member


class AccountSerializer(BaseSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()


class MemberSerializer(BaseSerializer):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.values)
    is_owner = serializers.BooleanField()
    patient_id = serializers.UUIDField(allow_null=True)
    optometrist_id = serializers.UUIDField(allow_null=True)
    push_enabled = serializers.BooleanField()
    email_enabled = serializers.BooleanField()
    guardian_phone = serializers.CharField()


class DependantSerializer(BaseSerializer):
    guardianship_id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    full_name = serializers.CharField()
    date_of_birth = serializers.DateField()
    can_read_care = serializers.BooleanField()
    ends_on = serializers.DateField(allow_null=True, help_text="The first date without access. Null: until revoked.")


class MeSerializer(BaseSerializer):
    session_id = serializers.CharField(help_text="Can revoke the caller's token, but cannot authenticate.")
    account = AccountSerializer()
    member = MemberSerializer(allow_null=True)
    practice = PracticeSerializer(allow_null=True)
    dependants = DependantSerializer(many=True)


class PreferencesSerializer(BaseSerializer):
    push_enabled = serializers.BooleanField()
    email_enabled = serializers.BooleanField()
    guardian_phone = PhoneField(allow_blank=True, help_text="Staff call it if the caller has no patient record.")


def build_me_response(token: DeviceToken, member: Member | None) -> Response:
    practice = member.practice if member else None
    dependants = get_dependants(member) if member else []
    me = {
        "session_id": token.key,
        "account": token.user,
        "member": member,
        "practice": practice,
        "dependants": dependants,
    }
    return Response(serialize_instance(MeSerializer, me))


class MeView(ApiView):
    access = {"GET": is_signed_in, "PATCH": is_member, "DELETE": is_signed_in}

    @extend_schema(operation_id="getMe", tags=["me"], responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return build_me_response(self.token, find_member(self.account))

    @extend_schema(operation_id="updatePreferences", tags=["me"], request=PreferencesSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        update_preferences(member=self.member, changes=self.validate_body(PreferencesSerializer))
        return build_me_response(self.token, self.member)

    @extend_schema(operation_id="deleteAccount", tags=["auth"], responses={204: None})
    def delete(self, request: Request) -> Response:
        """Deletes the login and its link to the practice, which keeps its records."""
        delete_account(account=self.account)
        return Response(status=204)


urlpatterns = [path("me", MeView.as_view())]
