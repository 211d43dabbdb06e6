from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.db.models.functions import Lower
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import BoundedIntegerField, LineField
from api.common.pagination import Page, build_page_serializer
from api.common.permissions import is_admin, is_member
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from core.database import get_or_raise_not_found
from members.access import get_accessible_optometrists
from members.models import Member
from members.staff import set_own_profile
from practices.models import MAX_DISPLAY_NAME_LENGTH, YEARS_EXPERIENCE_RANGE, Optometrist
from practices.services import MAX_SERVICE_COUNT, create_optometrist, update_optometrist
from scheduling.deactivation import deactivate_optometrist

WRITE_TAGS = ["optometrists", "slots", "staff", "invites", "me"]


class OptometristSerializer(BaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    specialties = serializers.ListField(child=serializers.CharField())
    years_experience = serializers.IntegerField()
    bio = serializers.CharField()
    license_number = serializers.CharField()
    service_ids = serializers.ListField(child=serializers.UUIDField())
    active = serializers.BooleanField()
    photo_id = serializers.UUIDField(allow_null=True)
    has_account = serializers.BooleanField()


OptometristPageSerializer = build_page_serializer(OptometristSerializer)


class OptometristValuesSerializer(BaseSerializer):
    display_name = LineField(max_length=MAX_DISPLAY_NAME_LENGTH)
    specialties = serializers.ListField(child=LineField(max_length=40), max_length=12, required=False)
    years_experience = BoundedIntegerField(YEARS_EXPERIENCE_RANGE, required=False)
    bio = serializers.CharField(max_length=1000, required=False, allow_blank=True)
    license_number = LineField(max_length=40, required=False, allow_blank=True)
    service_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_SERVICE_COUNT, required=False)
    active = serializers.BooleanField(required=False)
    is_me = serializers.BooleanField(required=False, help_text="Links the calling admin to this profile, or unlinks.")

    def validate_specialties(self, specialties: list[str]) -> list[str]:
        return list(dict.fromkeys(specialties))

    def validate_service_ids(self, service_ids: list[UUID]) -> list[UUID]:
        return list(dict.fromkeys(service_ids))


class NewOptometristSerializer(ClientIdSerializer, OptometristValuesSerializer):
    pass


def get_profiles(member: Member) -> QuerySet[Optometrist]:
    has_account = Exists(Member.objects.filter(optometrist=OuterRef("id")))
    return get_accessible_optometrists(member).annotate(has_account=has_account)


class OptometristListView(ApiView):
    access = {"GET": is_member, "POST": is_admin}

    @extend_schema(operation_id="listOptometrists", tags=["optometrists"], responses=OptometristPageSerializer)
    def get(self, request: Request) -> Response:
        """All profiles in one page. Patients get only the active ones."""
        profiles = get_profiles(self.member).order_by(Lower("display_name"), "id")
        return Response(OptometristPageSerializer(Page(profiles)).data)

    @extend_schema(
        operation_id="createOptometrist",
        tags=WRITE_TAGS,
        request=NewOptometristSerializer,
        responses={201: OptometristSerializer},
    )
    def post(self, request: Request) -> Response:
        values = self.validate_body(NewOptometristSerializer)

        def create_profile() -> Optometrist:
            is_me = values.pop("is_me", False)
            optometrist = create_optometrist(practice=self.member.practice, values=values)
            set_own_profile(actor=self.member, optometrist=optometrist, is_me=is_me)
            return get_profiles(self.member).get(id=optometrist.id)

        profile = self.create_once(values, create=create_profile, existing=get_profiles(self.member))
        return Response(OptometristSerializer(profile).data, status=201)


class OptometristView(ApiView):
    access = {"PATCH": is_admin}

    @extend_schema(
        operation_id="updateOptometrist",
        tags=WRITE_TAGS,
        request=OptometristValuesSerializer,
        responses=OptometristSerializer,
    )
    def patch(self, request: Request, optometrist_id: UUID) -> Response:
        optometrist = get_or_raise_not_found(get_accessible_optometrists(self.member), id=optometrist_id)
        changes = self.validate_body(OptometristValuesSerializer)
        with transaction.atomic():
            # First, because it takes the practice's lock, which precedes the optometrist's.
            if "is_me" in changes:
                set_own_profile(actor=self.member, optometrist=optometrist, is_me=changes.pop("is_me"))
            if changes.get("active") is False:
                deactivate_optometrist(optometrist=optometrist)
            update_optometrist(optometrist=optometrist, changes=changes)
        return Response(OptometristSerializer(get_profiles(self.member).get(id=optometrist_id)).data)


urlpatterns = [
    path("optometrists", OptometristListView.as_view()),
    path("optometrists/<uuid:optometrist_id>", OptometristView.as_view()),
]
