from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.pagination import Page, build_page_serializer
from api.common.permissions import is_admin, is_owner
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from members.models import Role
from members.staff import change_role, get_staff_members, remove_staff_member, transfer_ownership

STAFF_ROLES = [Role.ADMIN.value, Role.OPTOMETRIST.value]


class StaffMemberSerializer(BaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    email = serializers.EmailField(source="account.email")
    role = serializers.ChoiceField(STAFF_ROLES)
    is_owner = serializers.BooleanField()
    optometrist_id = serializers.UUIDField(allow_null=True)


StaffMemberPageSerializer = build_page_serializer(StaffMemberSerializer)


class StaffRoleSerializer(BaseSerializer):
    role = serializers.ChoiceField(STAFF_ROLES)


class StaffListView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(operation_id="listStaff", tags=["staff"], responses=StaffMemberPageSerializer)
    def get(self, request: Request) -> Response:
        members = get_staff_members(self.member).order_by("-is_owner", "role", "account__email")
        return Response(StaffMemberPageSerializer(Page(members)).data)


class StaffMemberView(ApiView):
    access = {"DELETE": is_admin}

    @extend_schema(operation_id="removeStaffMember", tags=["staff", "optometrists", "invites"], responses={204: None})
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Ends their sessions and revokes the invites that they created. Only the owner removes an admin."""
        remove_staff_member(actor=self.member, member_id=member_id)
        return Response(status=204)


class StaffRoleView(ApiView):
    access = {"PUT": is_admin}

    @extend_schema(
        operation_id="changeStaffRole",
        tags=["staff", "invites"],
        request=StaffRoleSerializer,
        responses=StaffMemberSerializer,
    )
    def put(self, request: Request, member_id: UUID) -> Response:
        """Only the owner demotes an admin."""
        member = change_role(actor=self.member, member_id=member_id, **self.validate_body(StaffRoleSerializer))
        return Response(StaffMemberSerializer(member).data)


class OwnershipView(ApiView):
    access = {"POST": is_owner}

    @extend_schema(
        operation_id="transferOwnership", tags=["staff", "me"], request=None, responses=StaffMemberSerializer
    )
    def post(self, request: Request, member_id: UUID) -> Response:
        return Response(StaffMemberSerializer(transfer_ownership(actor=self.member, member_id=member_id)).data)


urlpatterns = [
    path("staff", StaffListView.as_view()),
    path("staff/<uuid:member_id>", StaffMemberView.as_view()),
    path("staff/<uuid:member_id>/role", StaffRoleView.as_view()),
    path("staff/<uuid:member_id>/ownership", OwnershipView.as_view()),
]
