from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import BoundedIntegerField, DateField, LineField
from api.common.pagination import PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.refraction import EyeRefractionSerializer, EyeRefractionValuesSerializer, MeasurementField
from api.versioned_entries import build_versioned_response
from clinical.exams import correct_exam, create_exam, get_accessible_exams, get_current_versions
from clinical.models import Exam, ExamVersion
from clinical.models.exams import PRESSURE_RANGE_MMHG
from clinical.models.refraction import EYES, PUPILLARY_DISTANCE_RANGE_MM
from core.database import get_or_raise_not_found
from core.errors import InvalidInputError
from members.access import get_accessible_patient
from patients.audit import AuditSubject
from recalls.services import set_next_exam_after, withdraw_exam


class ExamEyeSerializer(EyeRefractionSerializer):
    acuity = serializers.CharField(allow_null=True)


class ExamMeasurementsSerializer(BaseSerializer):
    version = serializers.IntegerField()
    od = ExamEyeSerializer()
    os = ExamEyeSerializer()
    iop_od = serializers.IntegerField(allow_null=True)
    iop_os = serializers.IntegerField(allow_null=True)
    pupillary_distance = serializers.FloatField(allow_null=True)
    notes = serializers.CharField()


class ExamVersionSerializer(ExamMeasurementsSerializer):
    author_name = serializers.CharField()
    created_at = serializers.DateTimeField()


class ExamSerializer(ExamMeasurementsSerializer):
    """An exam with the measurements of its current version."""

    id = serializers.UUIDField(source="exam.id")
    patient_id = serializers.UUIDField(source="exam.patient_id")
    appointment_id = serializers.UUIDField(source="exam.appointment_id", allow_null=True)
    exam_date = serializers.DateField(source="exam.exam_date")
    author_name = serializers.CharField(source="exam.author_name")
    created_at = serializers.DateTimeField(source="exam.created_at")
    entered_in_error_at = serializers.DateTimeField(source="exam.entered_in_error_at", allow_null=True)
    entered_in_error_by = serializers.CharField(source="exam.entered_in_error_by")


ExamPageSerializer = build_page_serializer(ExamSerializer)


class ExamDetailsSerializer(ExamSerializer):
    patient_name = serializers.CharField()
    versions = ExamVersionSerializer(many=True, help_text="Newest first, including the current version.")


class ExamQuerySerializer(PageQuerySerializer):
    patient_id = serializers.UUIDField()


class ExamEyeValuesSerializer(EyeRefractionValuesSerializer):
    acuity = LineField(max_length=20, required=False, allow_null=True)


class ExamValuesSerializer(ClientIdSerializer):
    od = ExamEyeValuesSerializer(required=False)
    os = ExamEyeValuesSerializer(required=False)
    iop_od = BoundedIntegerField(PRESSURE_RANGE_MMHG, required=False, allow_null=True)
    iop_os = BoundedIntegerField(PRESSURE_RANGE_MMHG, required=False, allow_null=True)
    pupillary_distance = MeasurementField(PUPILLARY_DISTANCE_RANGE_MM, "40 to 80 mm")
    notes = serializers.CharField(max_length=4000, required=False, allow_blank=True)


class NewExamSerializer(ExamValuesSerializer):
    patient_id = serializers.UUIDField()
    appointment_id = serializers.UUIDField(required=False, allow_null=True)
    exam_date = DateField(required=False, help_text="Today in the practice time zone by default.")
    next_exam_date = DateField(
        required=False, allow_null=True, help_text="Null for no recall. If left out, the patient’s date is kept."
    )


class ExamCorrectionSerializer(ExamValuesSerializer):
    base_version = BoundedIntegerField((1, 1_000_000), help_text="The version that the correction started from.")


def get_measurements(values: dict[str, Any]) -> dict[str, Any]:
    other_values = {name: values.get(name) for name in ("iop_od", "iop_os", "pupillary_distance")}
    eyes = {eye: values.get(eye, {}) for eye in EYES}
    readings = [*other_values.values(), *(value for eye_values in eyes.values() for value in eye_values.values())]
    if not values.get("notes") and all(value is None for value in readings):
        raise InvalidInputError("Enter at least one measurement or a note.", code="empty_exam")
    return {**eyes, **other_values, "notes": values.get("notes", "")}


def build_exam_response(exam: Exam, status: int = 200) -> Response:
    return build_versioned_response(
        exam, entry_serializer=ExamSerializer, version_serializer=ExamVersionSerializer, status=status
    )


class ExamListView(ApiView):
    access = {"GET": is_staff, "POST": is_staff}

    @extend_schema(
        operation_id="listExams", tags=["exams"], parameters=[ExamQuerySerializer], responses=ExamPageSerializer
    )
    def get(self, request: Request) -> Response:
        """One patient's exams, latest first, including those entered in error."""
        query = self.validate_query(ExamQuerySerializer)
        patient = get_accessible_patient(self.member, query["patient_id"])
        page = get_page(get_current_versions(patient.id), order_by="-chronology", cursor=query.get("cursor"))
        self.record_read(patient.id, AuditSubject.EXAMS)
        return Response(ExamPageSerializer(page).data)

    @extend_schema(
        operation_id="createExam", tags=["exams"], request=NewExamSerializer, responses={201: ExamDetailsSerializer}
    )
    def post(self, request: Request) -> Response:
        """A measurement that is left out is null. A cylinder is in minus form."""
        values = self.validate_body(NewExamSerializer)
        exam = self.create_once(
            values, create=lambda: self.save_exam(values), existing=get_accessible_exams(self.member)
        )
        return build_exam_response(exam, status=201)

    def save_exam(self, values: dict[str, Any]) -> Exam:
        exam = create_exam(
            actor=self.member,
            exam_id=values.get("id"),
            patient_id=values["patient_id"],
            appointment_id=values.get("appointment_id"),
            exam_date=values.get("exam_date"),
            measurements=get_measurements(values),
        )
        if "next_exam_date" in values:
            set_next_exam_after(actor=self.member, exam=exam, due_date=values["next_exam_date"])
        return exam


class ExamView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(operation_id="getExam", tags=["exams", "patients"], responses=ExamDetailsSerializer)
    def get(self, request: Request, exam_id: UUID) -> Response:
        exam = get_or_raise_not_found(get_accessible_exams(self.member).select_related("patient"), id=exam_id)
        self.record_read(exam.patient_id, AuditSubject.EXAM)
        return build_exam_response(exam)


class ExamVersionListView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(
        operation_id="correctExam",
        tags=["exams"],
        request=ExamCorrectionSerializer,
        responses={201: ExamDetailsSerializer},
    )
    def post(self, request: Request, exam_id: UUID) -> Response:
        """The body replaces every measurement. An old `baseVersion` gives 409 `stale_version`."""
        values = self.validate_body(ExamCorrectionSerializer)
        version = self.create_once(
            values,
            create=lambda: correct_exam(
                actor=self.member,
                exam_id=exam_id,
                version_id=values.get("id"),
                base_version=values["base_version"],
                measurements=get_measurements(values),
            ),
            existing=ExamVersion.objects.filter(exam__in=get_accessible_exams(self.member)),
        )
        return build_exam_response(version.exam, status=201)


class ExamErrorMarkView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(operation_id="markExamInError", tags=["exams"], request=None, responses=ExamDetailsSerializer)
    def post(self, request: Request, exam_id: UUID) -> Response:
        return build_exam_response(withdraw_exam(actor=self.member, exam_id=exam_id))


urlpatterns = [
    path("exams", ExamListView.as_view()),
    path("exams/<uuid:exam_id>", ExamView.as_view()),
    path("exams/<uuid:exam_id>/versions", ExamVersionListView.as_view()),
    path("exams/<uuid:exam_id>/entered-in-error", ExamErrorMarkView.as_view()),
]
