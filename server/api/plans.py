from typing import Any
from uuid import UUID, uuid4

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import BoundedIntegerField, DateField, LineField
from api.common.pagination import build_page_serializer, get_page
from api.common.permissions import has_optometrist_profile, is_member, is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.patient_queries import STAFF_ONLY, PatientQuerySerializer, get_requested_patient
from api.versioned_entries import build_versioned_response
from clinical.follow_ups import FollowUp, get_follow_ups
from clinical.models import Plan, PlanStatus, PlanVersion
from clinical.plans import create_plan, get_accessible_plans, get_visible_versions, revise_plan
from core.database import get_or_raise_not_found
from patients.audit import AuditSubject
from recalls.services import synchronize_follow_up, withdraw_plan
from scheduling.models import AppointmentStatus

MAX_ITEM_COUNT = 30
CONTENT_FIELDS = ("title", "diagnosis", "goals", "items", "status", "follow_up_date")


class PlanItemSerializer(BaseSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    due_date = serializers.DateField(allow_null=True)
    done = serializers.BooleanField()


class PlanContentSerializer(BaseSerializer):
    title = serializers.CharField()
    diagnosis = serializers.CharField()
    goals = serializers.CharField()
    items = PlanItemSerializer(many=True)
    status = serializers.ChoiceField(PlanStatus.values)
    follow_up_date = serializers.DateField(allow_null=True)
    optometrist_id = serializers.UUIDField(help_text="Who saved this version.")
    optometrist_name = serializers.CharField(source="author_name")
    updated_at = serializers.DateTimeField(source="created_at")


class PlanVersionSerializer(PlanContentSerializer):
    version = serializers.IntegerField()


class PublishedPlanSerializer(PlanContentSerializer):
    """What a patient gets. It has no version number, since a gap in the numbers would reveal a draft."""

    id = serializers.UUIDField(source="plan_id")
    patient_id = serializers.UUIDField(source="plan.patient_id")


class StaffPlanSerializer(PublishedPlanSerializer):
    version = serializers.IntegerField(required=False, help_text=STAFF_ONLY)
    published_version = serializers.IntegerField(
        source="plan.published_version", required=False, allow_null=True, help_text=STAFF_ONLY
    )
    entered_in_error_at = serializers.DateTimeField(
        source="plan.entered_in_error_at", required=False, allow_null=True, help_text=STAFF_ONLY
    )
    entered_in_error_by = serializers.CharField(source="plan.entered_in_error_by", required=False, help_text=STAFF_ONLY)


class FollowUpVisitSerializer(BaseSerializer):
    id = serializers.UUIDField()
    start_at = serializers.DateTimeField()
    status = serializers.ChoiceField(AppointmentStatus.values)


class FollowUpSerializer(BaseSerializer):
    visit = FollowUpVisitSerializer(allow_null=True)
    booking_opens_on = serializers.DateField(allow_null=True, help_text="Set while the caller cannot book that date.")


class PlanSerializer(StaffPlanSerializer):
    follow_up = FollowUpSerializer()


class PlanDetailsSerializer(StaffPlanSerializer):
    patient_name = serializers.CharField()
    versions = PlanVersionSerializer(many=True, help_text="Newest first, including the current version.")


class PlanItemValuesSerializer(BaseSerializer):
    id = serializers.UUIDField(required=False, help_text="Send an existing item's id back unchanged.")
    text = LineField(max_length=300)
    due_date = DateField(required=False, allow_null=True)
    done = serializers.BooleanField(required=False)


class PlanSaveSerializer(ClientIdSerializer):
    patient_id = serializers.UUIDField()
    plan_id = serializers.UUIDField(required=False, help_text="Left out for a new plan, which takes `id` as its own.")
    base_version = BoundedIntegerField((1, 1_000_000), required=False, help_text="The version that was edited.")
    title = LineField(max_length=120)
    diagnosis = serializers.CharField(max_length=1000, required=False, allow_blank=True)
    goals = serializers.CharField(max_length=1000, required=False, allow_blank=True)
    items = serializers.ListField(child=PlanItemValuesSerializer(), max_length=MAX_ITEM_COUNT, required=False)
    status = serializers.ChoiceField(PlanStatus.values)
    follow_up_date = DateField(required=False, allow_null=True)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if ("plan_id" in values) != ("base_version" in values):
            raise serializers.ValidationError({"base_version": "Send both planId and baseVersion, or neither."})
        item_ids = [item["id"] for item in values.get("items", []) if "id" in item]
        if len(item_ids) != len(set(item_ids)):
            raise serializers.ValidationError({"items": "Each item needs an id of its own."})
        return values


def build_plan_response(plan: Plan, status: int = 200) -> Response:
    return build_versioned_response(
        plan, entry_serializer=StaffPlanSerializer, version_serializer=PlanVersionSerializer, status=status
    )


class PlanListView(ApiView):
    access = {"GET": is_member, "PUT": has_optometrist_profile}

    @extend_schema(
        operation_id="listPlans",
        tags=["plans", "appointments"],
        parameters=[PatientQuerySerializer],
        responses=build_page_serializer(PlanSerializer),
    )
    def get(self, request: Request) -> Response:
        """One patient's plans, open ones first. A patient gets the latest version that is not a draft."""
        query = self.validate_query(PatientQuerySerializer)
        patient = get_requested_patient(self.member, query)
        page = get_page(
            get_visible_versions(self.member, patient.id), order_by="-relevance", cursor=query.get("cursor")
        )
        follow_ups = get_follow_ups(self.member, patient.id, page.results)
        self.record_read(patient.id, AuditSubject.PLANS)
        format_plan = (StaffPlanSerializer() if self.member.is_staff else PublishedPlanSerializer()).to_representation
        format_follow_up = FollowUpSerializer().to_representation
        results = [
            {**format_plan(version), "follow_up": format_follow_up(follow_ups.get(version.id, FollowUp()))}
            for version in page.results
        ]
        return Response({"results": results, "next": page.next})

    @extend_schema(
        operation_id="savePlan", tags=["plans"], request=PlanSaveSerializer, responses={201: PlanDetailsSerializer}
    )
    def put(self, request: Request) -> Response:
        """Adds a version with the whole content. An old `baseVersion` gives 409 `stale_version`."""
        values = self.validate_body(PlanSaveSerializer)
        version = self.create_once(
            values,
            create=lambda: self.save_version(values),
            existing=PlanVersion.objects.filter(plan__in=get_accessible_plans(self.member)),
        )
        return build_plan_response(version.plan, status=201)

    def save_version(self, values: dict[str, Any]) -> PlanVersion:
        arguments = {
            "actor": self.member,
            "patient_id": values["patient_id"],
            "content": {name: values[name] for name in CONTENT_FIELDS if name in values},
            "version_id": values.get("id") or uuid4(),
        }
        if "plan_id" in values:
            version = revise_plan(plan_id=values["plan_id"], base_version=values["base_version"], **arguments)
        else:
            version = create_plan(**arguments)
        synchronize_follow_up(version.plan)
        return version


class PlanView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(operation_id="getPlan", tags=["plans"], responses=PlanDetailsSerializer)
    def get(self, request: Request, plan_id: UUID) -> Response:
        plan = get_or_raise_not_found(get_accessible_plans(self.member).select_related("patient"), id=plan_id)
        self.record_read(plan.patient_id, AuditSubject.PLAN)
        return build_plan_response(plan)


class PlanErrorMarkView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(operation_id="markPlanInError", tags=["plans"], request=None, responses=PlanDetailsSerializer)
    def post(self, request: Request, plan_id: UUID) -> Response:
        return build_plan_response(withdraw_plan(actor=self.member, plan_id=plan_id))


urlpatterns = [
    path("plans", PlanListView.as_view()),
    path("plans/<uuid:plan_id>", PlanView.as_view()),
    path("plans/<uuid:plan_id>/entered-in-error", PlanErrorMarkView.as_view()),
]
