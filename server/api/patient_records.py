"""The routes that concern a patient's record as a whole: its overview, its audit log and its deletion."""

from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import LineField
from api.common.pagination import PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_admin, is_staff
from api.common.serializers import BaseSerializer, serialize_instance
from api.common.views import ApiView
from api.exams import ExamSerializer
from api.family import GuardianshipSerializer, format_guardianship
from api.history import HistoryHighlightSerializer
from api.patients import PatientSerializer, get_patients_with_accounts
from clinical.exams import get_exam_overview
from clinical.history import get_highlighted_history
from core.database import get_or_raise_not_found
from duplicates.selectors import get_audited_ids, select_oldest_duplicate
from exports.services import delete_patient_and_export
from members.access import get_accessible_patient
from members.guardianships import get_record_guardianships
from patients.audit import AuditSubject, describe_audit_entry
from patients.models import AuditEntry


class TrendPointSerializer(BaseSerializer):
    date = serializers.DateField()
    od = serializers.FloatField(allow_null=True)
    os = serializers.FloatField(allow_null=True)


class PatientRecordSerializer(BaseSerializer):
    patient = PatientSerializer()
    duplicate_id = serializers.UUIDField(allow_null=True, help_text="A record with the same name and date of birth.")
    highlights = HistoryHighlightSerializer(many=True, help_text="Every allergy, then the family history.")
    guardianships = GuardianshipSerializer(many=True, help_text="Links to guardians and to dependants.")
    latest_refraction = ExamSerializer(allow_null=True)
    pressure_trend = TrendPointSerializer(many=True)
    spherical_equivalent_trend = TrendPointSerializer(many=True)


class AuditEntrySerializer(BaseSerializer):
    id = serializers.IntegerField()
    actor_name = serializers.CharField()
    action = serializers.CharField()
    subject = serializers.CharField()
    description = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_description(self, entry: AuditEntry) -> str:
        return describe_audit_entry(entry)


AuditPageSerializer = build_page_serializer(AuditEntrySerializer)


class PatientDeletionSerializer(BaseSerializer):
    confirmed_name = LineField(max_length=150)


class PatientRecordView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(
        operation_id="getPatientRecord", tags=["patients", "history", "exams"], responses=PatientRecordSerializer
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        """The trends cover the latest 40 exams. Nothing that was entered in error is included."""
        patients = get_patients_with_accounts(self.member).annotate(duplicate_id=select_oldest_duplicate())
        patient = get_or_raise_not_found(patients, id=patient_id)
        today = self.member.practice.get_local_date()
        record = {
            "patient": patient,
            # mypy loses the annotation on its way through the generic `get_or_raise_not_found`.
            "duplicate_id": vars(patient)["duplicate_id"],
            "highlights": get_highlighted_history(patient),
            "guardianships": [
                format_guardianship(link, today) for link in get_record_guardianships(self.member, patient)
            ],
            **vars(get_exam_overview(patient.id)),
        }
        self.record_read(patient.id, AuditSubject.RECORD)
        return Response(serialize_instance(PatientRecordSerializer, record))


class AuditLogView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(
        operation_id="listAuditEntries", tags=["audit"], parameters=[PageQuerySerializer], responses=AuditPageSerializer
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        """Latest first, with the entries of merged duplicates. It also answers for a patient who has been deleted."""
        entries = AuditEntry.objects.filter(
            practice_id=self.member.practice_id, patient_id__in=get_audited_ids(patient_id)
        )
        page = get_page(entries, order_by="-created_at", cursor=self.validate_query(PageQuerySerializer).get("cursor"))
        if not page.results:
            get_accessible_patient(self.member, patient_id)
        return Response(AuditPageSerializer(page).data)


class PatientDeletionView(ApiView):
    access = {"POST": is_admin}

    @extend_schema(
        operation_id="deletePatient",
        tags=["patients", "appointments", "slots", "invites", "exports"],
        request=PatientDeletionSerializer,
        responses={204: None},
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        """`confirmedName` must be the patient's name, in any case and with or without accents."""
        delete_patient_and_export(
            actor=self.member, patient_id=patient_id, **self.validate_body(PatientDeletionSerializer)
        )
        return Response(status=204)


urlpatterns = [
    path("patients/<uuid:patient_id>/record", PatientRecordView.as_view()),
    path("patients/<uuid:patient_id>/audit", AuditLogView.as_view()),
    path("patients/<uuid:patient_id>/deletion", PatientDeletionView.as_view()),
]
