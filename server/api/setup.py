from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.permissions import is_admin
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from scheduling.setup import get_setup_progress


class SetupProgressSerializer(BaseSerializer):
    has_service = serializers.BooleanField(help_text="An active service exists.")
    optometrist_id = serializers.UUIDField(allow_null=True, help_text="An active profile, if one exists.")
    is_bookable = serializers.BooleanField(help_text="An active optometrist has hours and offers an active service.")
    has_invited_patient = serializers.BooleanField(help_text="A patient has an account or a pending invite.")
    has_patients = serializers.BooleanField()


class SetupProgressView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(
        operation_id="getSetupProgress",
        tags=["services", "optometrists", "availability", "invites", "patients"],
        responses=SetupProgressSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(SetupProgressSerializer(get_setup_progress(self.member.practice)).data)


urlpatterns = [path("practice/setup", SetupProgressView.as_view())]
