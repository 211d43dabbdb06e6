from uuid import UUID

from django.http import HttpResponse
from django.urls import path
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import BoundedIntegerField, DateField, LineField
from api.common.pagination import build_page_serializer, get_page
from api.common.permissions import has_optometrist_profile, is_member, is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.patient_queries import STAFF_ONLY, PatientQuerySerializer, get_requested_patient
from api.refraction import EyeRefractionSerializer
from clinical.exams import get_accessible_exams
from clinical.models import Prescription, PrescriptionStatus
from clinical.pdf.prescription import render_prescription
from clinical.prescriptions import (
    Obstacle,
    build_preview,
    get_accessible_prescriptions,
    issue_prescription,
    mark_prescription_in_error,
)
from core.database import get_or_raise_not_found
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry


class PatientPrescriptionSerializer(BaseSerializer):
    """Needs `today` in its context."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    status = serializers.SerializerMethodField()
    od = EyeRefractionSerializer()
    os = EyeRefractionSerializer()
    pupillary_distance = serializers.FloatField(allow_null=True)
    remarks = serializers.CharField()
    exam_date = serializers.DateField()
    issued_on = serializers.DateField()
    expires_on = serializers.DateField()
    superseded_on = serializers.DateField(allow_null=True)
    prescriber_name = serializers.CharField(source="author_name")
    license_number = serializers.CharField()

    @extend_schema_field(serializers.ChoiceField(PrescriptionStatus.values))
    def get_status(self, prescription: Prescription) -> str:
        return prescription.get_status(self.context["today"]).value


class PrescriptionSerializer(PatientPrescriptionSerializer):
    exam_id = serializers.UUIDField(required=False, help_text=STAFF_ONLY)
    exam_corrected = serializers.BooleanField(source="is_exam_corrected", required=False, help_text=STAFF_ONLY)
    entered_in_error_at = serializers.DateTimeField(required=False, allow_null=True, help_text=STAFF_ONLY)
    entered_in_error_by = serializers.CharField(required=False, help_text=STAFF_ONLY)


class SupersededPrescriptionSerializer(BaseSerializer):
    id = serializers.UUIDField()
    issued_on = serializers.DateField()
    expires_on = serializers.DateField()
    remarks = serializers.CharField()


class ObstacleSerializer(BaseSerializer):
    code = serializers.ChoiceField(Obstacle.values, source="value")
    message = serializers.CharField(source="label")


class PrescriptionPreviewSerializer(BaseSerializer):
    patient_id = serializers.UUIDField(source="exam.patient_id")
    patient_name = serializers.CharField(source="exam.patient.full_name")
    exam_date = serializers.DateField(source="exam.exam_date")
    exam_version = serializers.IntegerField(source="exam.version")
    od = EyeRefractionSerializer(source="measurements.od")
    os = EyeRefractionSerializer(source="measurements.os")
    pupillary_distance = serializers.FloatField(source="measurements.pupillary_distance", allow_null=True)
    license_number = serializers.CharField()
    earliest_expiry_date = serializers.DateField()
    latest_expiry_date = serializers.DateField()
    supersedes = SupersededPrescriptionSerializer(allow_null=True)
    obstacles = ObstacleSerializer(many=True, help_text="A prescription can be issued only when this is empty.")


class NewPrescriptionSerializer(ClientIdSerializer):
    exam_id = serializers.UUIDField()
    exam_version = BoundedIntegerField((1, 1_000_000), help_text="The version of the exam that the prescriber saw.")
    supersedes_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="The exam's latest prescription, if it has one."
    )
    expires_on = DateField()
    remarks = LineField(max_length=300, required=False, allow_blank=True)


def get_serializer_class(member: Member) -> type[BaseSerializer]:
    return PrescriptionSerializer if member.is_staff else PatientPrescriptionSerializer


def build_prescription_response(member: Member, prescription: Prescription, status: int = 200) -> Response:
    context = {"today": member.practice.get_local_date()}
    return Response(get_serializer_class(member)(prescription, context=context).data, status=status)


def read_prescription(member: Member, prescription_id: UUID, action: AuditAction) -> Prescription:
    prescription = get_or_raise_not_found(get_accessible_prescriptions(member), id=prescription_id)
    record_audit_entry(
        actor=member, patient_id=prescription.patient_id, action=action, subject=AuditSubject.PRESCRIPTION
    )
    return prescription


class PrescriptionListView(ApiView):
    access = {"GET": is_member, "POST": has_optometrist_profile}

    @extend_schema(
        operation_id="listPrescriptions",
        tags=["prescriptions", "exams"],
        parameters=[PatientQuerySerializer],
        responses=build_page_serializer(PrescriptionSerializer),
    )
    def get(self, request: Request) -> Response:
        """One patient's prescriptions, latest first. Only staff get those entered in error."""
        query = self.validate_query(PatientQuerySerializer)
        patient = get_requested_patient(self.member, query)
        prescriptions = get_accessible_prescriptions(self.member).filter(patient=patient)
        page = get_page(prescriptions, order_by="-created_at", cursor=query.get("cursor"))
        self.record_read(patient.id, AuditSubject.PRESCRIPTIONS)
        page_serializer = build_page_serializer(get_serializer_class(self.member))
        return Response(page_serializer(page, context={"today": self.member.practice.get_local_date()}).data)

    @extend_schema(
        operation_id="issuePrescription",
        tags=["prescriptions"],
        request=NewPrescriptionSerializer,
        responses={201: PrescriptionSerializer},
    )
    def post(self, request: Request) -> Response:
        """Copies the exam's refraction. An old `examVersion` or `supersedesId` gives 409 `stale_version`."""
        values = self.validate_body(NewPrescriptionSerializer)
        arguments = {name: value for name, value in values.items() if name != "id"}
        prescription = self.create_once(
            values,
            create=lambda: issue_prescription(actor=self.member, prescription_id=values.get("id"), **arguments),
            existing=get_accessible_prescriptions(self.member),
        )
        return build_prescription_response(self.member, prescription, status=201)


class PrescriptionView(ApiView):
    access = {"GET": is_member}

    @extend_schema(operation_id="getPrescription", tags=["prescriptions", "exams"], responses=PrescriptionSerializer)
    def get(self, request: Request, prescription_id: UUID) -> Response:
        return build_prescription_response(
            self.member, read_prescription(self.member, prescription_id, AuditAction.READ)
        )


class PrescriptionFileView(ApiView):
    access = {"GET": is_member}

    @extend_schema(
        operation_id="getPrescriptionPdf",
        tags=["prescriptions"],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, prescription_id: UUID) -> HttpResponse:
        """The document says so when the prescription is expired, superseded or entered in error."""
        prescription = read_prescription(self.member, prescription_id, AuditAction.EXPORT)
        return HttpResponse(
            render_prescription(prescription, self.member.practice.get_local_date()),
            content_type="application/pdf",
            headers={"Content-Disposition": f'attachment; filename="prescription-{prescription.issued_on}.pdf"'},
        )


class PrescriptionErrorMarkView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(
        operation_id="markPrescriptionInError", tags=["prescriptions"], request=None, responses=PrescriptionSerializer
    )
    def post(self, request: Request, prescription_id: UUID) -> Response:
        prescription = mark_prescription_in_error(actor=self.member, prescription_id=prescription_id)
        return build_prescription_response(self.member, prescription)


class PrescriptionPreviewView(ApiView):
    access = {"GET": has_optometrist_profile}

    @extend_schema(
        operation_id="getPrescriptionPreview",
        tags=["prescriptions", "exams", "practice", "optometrists"],
        responses=PrescriptionPreviewSerializer,
    )
    def get(self, request: Request, exam_id: UUID) -> Response:
        """What the caller would issue from this exam, and what is missing for it."""
        exam = get_or_raise_not_found(get_accessible_exams(self.member).select_related("patient"), id=exam_id)
        self.record_read(exam.patient_id, AuditSubject.EXAM)
        return Response(PrescriptionPreviewSerializer(build_preview(self.member, exam)).data)


urlpatterns = [
    path("exams/<uuid:exam_id>/prescription-preview", PrescriptionPreviewView.as_view()),
    path("prescriptions", PrescriptionListView.as_view()),
    path("prescriptions/<uuid:prescription_id>", PrescriptionView.as_view()),
    path("prescriptions/<uuid:prescription_id>/pdf", PrescriptionFileView.as_view()),
    path("prescriptions/<uuid:prescription_id>/entered-in-error", PrescriptionErrorMarkView.as_view()),
]
