from uuid import UUID

from django.http import FileResponse, HttpResponse
from django.urls import path
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.permissions import is_member, is_owner
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from core.database import get_or_raise_not_found
from core.rate_limits import enforce_rate_limit
from exports.fhir.bundle import export_record
from exports.models import ExportStatus
from exports.services import get_accessible_exports, open_export_file, request_export
from members.access import get_care_patient


class ExportSerializer(BaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ExportStatus.values, help_text="`withdrawn`: a patient has been deleted since.")
    size_bytes = serializers.IntegerField(allow_null=True)
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()


class LatestExportSerializer(BaseSerializer):
    export = ExportSerializer(allow_null=True)


class RecordExportView(ApiView):
    access = {"GET": is_member}

    @extend_schema(
        operation_id="getRecordExport",
        tags=["exports"],
        responses={(200, "application/fhir+json"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, patient_id: UUID) -> HttpResponse:
        """A FHIR R4 bundle. Only staff get draft plans, exam notes and what was entered in error."""
        patient = get_care_patient(self.member, patient_id)
        enforce_rate_limit("record_export_per_account", self.account.id)
        return HttpResponse(
            export_record(actor=self.member, patient=patient),
            content_type="application/fhir+json",
            headers={"Content-Disposition": 'attachment; filename="record.fhir.json"'},
        )


class ExportListView(ApiView):
    access = {"POST": is_owner}

    @extend_schema(operation_id="requestExport", tags=["exports"], request=None, responses={202: ExportSerializer})
    def post(self, request: Request) -> Response:
        """Starts an export of the practice, which replaces the previous one. A repeat returns the one being built."""
        enforce_rate_limit("export_per_practice", self.member.practice_id)
        return Response(ExportSerializer(request_export(actor=self.member)).data, status=202)


class LatestExportView(ApiView):
    access = {"GET": is_owner}

    @extend_schema(operation_id="getLatestExport", tags=["exports"], responses=LatestExportSerializer)
    def get(self, request: Request) -> Response:
        """`export` is null if the caller has requested none, or if it has expired."""
        return Response(LatestExportSerializer({"export": get_accessible_exports(self.member).first()}).data)


class ExportFileView(ApiView):
    access = {"GET": is_owner}

    @extend_schema(
        operation_id="getExportFile", tags=["exports"], responses={(200, "application/zip"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, export_id: UUID) -> FileResponse:
        """404 unless the export is ready and has not expired."""
        export = get_or_raise_not_found(get_accessible_exports(self.member), id=export_id)
        return FileResponse(
            open_export_file(export), as_attachment=True, filename="practice.zip", content_type="application/zip"
        )


urlpatterns = [
    path("patients/<uuid:patient_id>/export", RecordExportView.as_view()),
    path("exports", ExportListView.as_view()),
    path("exports/latest", LatestExportView.as_view()),
    path("exports/<uuid:export_id>/file", ExportFileView.as_view()),
]
