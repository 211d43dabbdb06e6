from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import CodeField, DateOfBirthField, LineField, PhoneField
from api.common.pagination import PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_signed_in, is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.me import MeSerializer, build_me_response
from core.rate_limits import enforce_rate_limit
from members.invites import create_invite, filter_pending, get_accessible_invites, revoke_invite
from members.models import Role
from members.redemption import Redemption, preview_invite, redeem_invite


class InviteSerializer(BaseSerializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    role = serializers.ChoiceField(Role.values)
    target_id = serializers.UUIDField(allow_null=True)
    target_name = serializers.CharField(allow_null=True)
    for_guardian = serializers.BooleanField()
    expires_at = serializers.DateTimeField()


InvitePageSerializer = build_page_serializer(InviteSerializer)


class NewInviteSerializer(ClientIdSerializer):
    role = serializers.ChoiceField(Role.values)
    target_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="An existing patient record or optometrist profile."
    )
    for_guardian = serializers.BooleanField(required=False, help_text="Invites a guardian of the patient `targetId`.")


class RedemptionSerializer(BaseSerializer):
    code = CodeField(max_length=40)
    full_name = LineField(max_length=150, required=False, allow_blank=True)
    date_of_birth = DateOfBirthField(required=False, allow_null=True)
    for_child = serializers.BooleanField(
        required=False, help_text="`fullName` and `dateOfBirth` create a record for the caller's child."
    )
    guardian_name = LineField(max_length=150, required=False, allow_blank=True)
    guardian_phone = PhoneField(required=False, allow_blank=True, help_text="Saved together with `guardianName`.")


class InvitePreviewSerializer(BaseSerializer):
    target_name = serializers.CharField(allow_null=True)
    for_guardian = serializers.BooleanField()


class InviteListView(ApiView):
    access = {"GET": is_staff, "POST": is_staff}

    @extend_schema(
        operation_id="listInvites", tags=["invites"], parameters=[PageQuerySerializer], responses=InvitePageSerializer
    )
    def get(self, request: Request) -> Response:
        """Pending invites, newest first, except those emailed in bulk. Only admins get staff invites."""
        cursor = self.validate_query(PageQuerySerializer).get("cursor")
        invites = filter_pending(get_accessible_invites(self.member)).filter(invitation__isnull=True)
        page = get_page(invites, order_by="-expires_at", cursor=cursor)
        return Response(InvitePageSerializer(page).data)

    @extend_schema(
        operation_id="createInvite", tags=["invites"], request=NewInviteSerializer, responses={201: InviteSerializer}
    )
    def post(self, request: Request) -> Response:
        values = self.validate_body(NewInviteSerializer)
        invite = self.create_once(
            values,
            create=lambda: create_invite(
                actor=self.member,
                role=values["role"],
                target_id=values.get("target_id"),
                for_guardian=values.get("for_guardian", False),
                invite_id=values.get("id"),
            ),
            existing=get_accessible_invites(self.member),
        )
        return Response(InviteSerializer(invite).data, status=201)


class InviteView(ApiView):
    access = {"DELETE": is_staff}

    @extend_schema(operation_id="revokeInvite", tags=["invites"], responses={204: None})
    def delete(self, request: Request, invite_id: UUID) -> Response:
        revoke_invite(actor=self.member, invite_id=invite_id)
        return Response(status=204)


class BaseRedemptionView(ApiView):
    access = {"POST": is_signed_in}

    def read_redemption(self) -> Redemption:
        values = self.validate_body(RedemptionSerializer)
        enforce_rate_limit("redemption_per_address", self.get_client_address())
        enforce_rate_limit("redemption_per_account", self.account.id)
        return Redemption(**values)


class InvitePreviewView(BaseRedemptionView):
    @extend_schema(
        operation_id="previewInvite", tags=["invites"], request=RedemptionSerializer, responses=InvitePreviewSerializer
    )
    def post(self, request: Request) -> Response:
        """Names the record that redeeming this body would link. A wrong date of birth counts as in a redemption."""
        invite = preview_invite(account=self.account, redemption=self.read_redemption())
        return Response(InvitePreviewSerializer(invite).data)


class RedemptionView(BaseRedemptionView):
    @extend_schema(operation_id="redeemInvite", tags=["me"], request=RedemptionSerializer, responses=MeSerializer)
    def post(self, request: Request) -> Response:
        """A valid code that needs a name or date of birth gives 400 `details_required`, with those in `fields`."""
        return build_me_response(self.token, redeem_invite(account=self.account, redemption=self.read_redemption()))


urlpatterns = [
    path("invites", InviteListView.as_view()),
    path("invites/preview", InvitePreviewView.as_view()),
    path("invites/redeem", RedemptionView.as_view()),
    path("invites/<uuid:invite_id>", InviteView.as_view()),
]
