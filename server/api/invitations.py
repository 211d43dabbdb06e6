from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.permissions import is_admin
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from imports.invitations import cancel_invitations, request_invitations
from reports.outreach import get_invitation_summary


class InvitationSummarySerializer(BaseSerializer):
    uninvited_count = serializers.IntegerField(help_text="Current patients with an address and no account.")
    waiting_count = serializers.IntegerField()
    sent_count = serializers.IntegerField()
    open_code_count = serializers.IntegerField(help_text="Emailed codes that can still be used.")
    daily_limit = serializers.IntegerField()
    remaining_today_count = serializers.IntegerField()


class InvitationsView(ApiView):
    access = {"GET": is_admin, "POST": is_admin, "DELETE": is_admin}

    @extend_schema(
        operation_id="getInvitationSummary", tags=["invitations", "patients"], responses=InvitationSummarySerializer
    )
    def get(self, request: Request) -> Response:
        return Response(InvitationSummarySerializer(get_invitation_summary(self.member.practice)).data)

    @extend_schema(operation_id="sendInvitations", tags=["invitations"], request=None, responses={202: None})
    def post(self, request: Request) -> Response:
        """Emails an invite to each patient who has an address and no account, and has not been sent one this way."""
        request_invitations(practice=self.member.practice)
        return Response(status=202)

    @extend_schema(operation_id="cancelInvitations", tags=["invitations"], responses={204: None})
    def delete(self, request: Request) -> Response:
        """Stops the waiting emails and revokes every emailed code that is unused."""
        cancel_invitations(practice=self.member.practice)
        return Response(status=204)


urlpatterns = [path("invitations", InvitationsView.as_view())]
