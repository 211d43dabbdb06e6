from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.camel_case import to_snake_case
from api.common.pagination import PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_admin
from api.common.serializers import BaseSerializer, serialize_instance
from api.common.views import ApiView
from api.patients import PatientSerializer, PatientSummarySerializer
from core.text import to_camel_case
from duplicates.pairs import get_unresolved_groups, list_pairs
from duplicates.selectors import summarize_record
from duplicates.services import CHOOSABLE_FIELDS, MERGED_RESOURCES, get_pair, mark_as_distinct, merge_patients
from members.access import get_accessible_patients
from patients.audit import AuditAction, AuditSubject, record_audit_entries


class DuplicateSerializer(PatientSummarySerializer):
    original_id = serializers.UUIDField(help_text="The older record with this name and date of birth.")


DuplicatePageSerializer = build_page_serializer(DuplicateSerializer)


class RecordSummarySerializer(BaseSerializer):
    patient = PatientSerializer()
    account_email = serializers.CharField(allow_null=True)
    guardian_emails = serializers.ListField(child=serializers.CharField())
    visit_count = serializers.IntegerField()
    upcoming_visit_count = serializers.IntegerField()
    last_visit_at = serializers.DateTimeField(allow_null=True)
    exam_count = serializers.IntegerField()
    history_count = serializers.IntegerField()
    plan_count = serializers.IntegerField()
    prescription_count = serializers.IntegerField()


class ComparisonSerializer(BaseSerializer):
    record = RecordSummarySerializer()
    duplicate = RecordSummarySerializer()


class MergeSerializer(BaseSerializer):
    fields_from_duplicate = serializers.ListField(
        child=serializers.ChoiceField([to_camel_case(name) for name in CHOOSABLE_FIELDS]),
        help_text="The details to take from the duplicate. The others stay as they are.",
    )


class DuplicateListView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(
        operation_id="listDuplicates",
        tags=["patients"],
        parameters=[PageQuerySerializer],
        responses=DuplicatePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """For each name and date of birth, the first record that repeats an older one. Ordered by name."""
        cursor = self.validate_query(PageQuerySerializer).get("cursor")
        page = get_page(get_unresolved_groups(self.member.practice_id), order_by="normalized_name", cursor=cursor)
        pairs = list_pairs(get_accessible_patients(self.member), page.results)
        return Response(serialize_instance(DuplicatePageSerializer, {"results": pairs, "next": page.next}))


class DuplicateView(ApiView):
    access = {"GET": is_admin, "DELETE": is_admin}

    @extend_schema(operation_id="compareDuplicates", tags=["patients", "appointments"], responses=ComparisonSerializer)
    def get(self, request: Request, patient_id: UUID, duplicate_id: UUID) -> Response:
        patients = get_accessible_patients(self.member).select_related("member__account")
        record, duplicate = map(summarize_record, get_pair(patients, patient_id, duplicate_id))
        record_audit_entries(
            actor=self.member,
            patient_ids=[patient_id, duplicate_id],
            action=AuditAction.READ,
            subject=AuditSubject.DETAILS,
        )
        return Response(serialize_instance(ComparisonSerializer, {"record": record, "duplicate": duplicate}))

    @extend_schema(operation_id="dismissDuplicate", tags=["patients"], responses={204: None})
    def delete(self, request: Request, patient_id: UUID, duplicate_id: UUID) -> Response:
        """Marks the two as different people. Neither record changes."""
        mark_as_distinct(actor=self.member, patient_id=patient_id, duplicate_id=duplicate_id)
        return Response(status=204)


class MergeView(ApiView):
    access = {"POST": is_admin}

    @extend_schema(operation_id="mergePatients", tags=MERGED_RESOURCES, request=MergeSerializer, responses={204: None})
    def post(self, request: Request, patient_id: UUID, duplicate_id: UUID) -> Response:
        """Moves everything to `patientId` and deletes `duplicateId`. Overlapping visits give 409 `patient_overlap`."""
        field_names = self.validate_body(MergeSerializer)["fields_from_duplicate"]
        merge_patients(
            actor=self.member,
            patient_id=patient_id,
            duplicate_id=duplicate_id,
            fields_from_duplicate={to_snake_case(name) for name in field_names},
        )
        return Response(status=204)


urlpatterns = [
    path("duplicates", DuplicateListView.as_view()),
    path("patients/<uuid:patient_id>/duplicates/<uuid:duplicate_id>", DuplicateView.as_view()),
    path("patients/<uuid:patient_id>/duplicates/<uuid:duplicate_id>/merge", MergeView.as_view()),
]
