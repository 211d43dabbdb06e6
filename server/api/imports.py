from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.pagination import PageQuerySerializer, get_page
from api.common.permissions import is_admin
from api.common.uploads import UploadSerializer, get_uploaded_file
from api.common.views import ApiView
from api.import_format import (
    ImportOptionsSerializer,
    ImportPreviewSerializer,
    PatientImportPageSerializer,
    PatientImportSerializer,
    RowErrorPageSerializer,
    RowErrorQuerySerializer,
    format_preview,
)
from core.database import get_or_raise_not_found
from core.rate_limits import enforce_rate_limit
from imports.models import ImportStatus
from imports.rows import ImportOptions
from imports.services import (
    confirm_import,
    create_import,
    discard_import,
    get_accessible_imports,
    get_error_page,
    set_import_options,
)
from imports.spreadsheets import MAX_FILE_BYTES


class ImportListView(ApiView):
    access = {"GET": is_admin, "POST": is_admin}
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="listImports",
        tags=["imports"],
        parameters=[PageQuerySerializer],
        responses=PatientImportPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """The confirmed imports, latest first."""
        imports = get_accessible_imports(self.member).exclude(status=ImportStatus.DRAFT)
        page = get_page(imports, order_by="-created_at", cursor=self.validate_query(PageQuerySerializer).get("cursor"))
        return Response(PatientImportPageSerializer(page).data)

    @extend_schema(
        operation_id="createImport",
        tags=["imports"],
        request=UploadSerializer,
        responses={201: ImportPreviewSerializer},
    )
    def post(self, request: Request) -> Response:
        """Takes a CSV or XLSX file of up to 100,000 rows and 20 MB, uncompressed. No patient is written yet."""
        enforce_rate_limit("import_upload_per_account", self.account.id)
        file = get_uploaded_file(request, max_bytes=MAX_FILE_BYTES)
        preview = create_import(actor=self.member, file_name=file.name or "", content=file.read())
        return Response(format_preview(preview), status=201)


class ImportView(ApiView):
    access = {"GET": is_admin, "DELETE": is_admin}

    @extend_schema(operation_id="getImport", tags=["imports"], responses=PatientImportSerializer)
    def get(self, request: Request, import_id: UUID) -> Response:
        patient_import = get_or_raise_not_found(get_accessible_imports(self.member), id=import_id)
        return Response(PatientImportSerializer(patient_import).data)

    @extend_schema(operation_id="discardImport", tags=["imports"], responses={204: None})
    def delete(self, request: Request, import_id: UUID) -> Response:
        """Deletes an upload that has not been confirmed."""
        discard_import(actor=self.member, import_id=import_id)
        return Response(status=204)


class ImportOptionsView(ApiView):
    access = {"PUT": is_admin}

    @extend_schema(
        operation_id="setImportOptions",
        tags=["imports"],
        request=ImportOptionsSerializer,
        responses=ImportPreviewSerializer,
    )
    def put(self, request: Request, import_id: UUID) -> Response:
        options = ImportOptions(**self.validate_body(ImportOptionsSerializer))
        return Response(format_preview(set_import_options(actor=self.member, import_id=import_id, options=options)))


class ImportErrorsView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(
        operation_id="listImportErrors",
        tags=["imports"],
        parameters=[RowErrorQuerySerializer],
        responses=RowErrorPageSerializer,
    )
    def get(self, request: Request, import_id: UUID) -> Response:
        """Every error under the latest options, in the order of the file. Only until the import is confirmed."""
        patient_import = get_or_raise_not_found(get_accessible_imports(self.member), id=import_id)
        index = int(self.validate_query(RowErrorQuerySerializer).get("cursor", 0))
        error_page = get_error_page(patient_import, index)
        page = {"results": error_page.errors, "next": None if error_page.is_last else str(index + 1)}
        return Response(RowErrorPageSerializer(page).data)


class ImportConfirmationView(ApiView):
    access = {"POST": is_admin}

    @extend_schema(
        operation_id="confirmImport",
        tags=["imports"],
        request=ImportOptionsSerializer,
        responses={202: PatientImportSerializer},
    )
    def post(self, request: Request, import_id: UUID) -> Response:
        """Imports the new rows in the background. Duplicate and invalid rows are left out."""
        options = ImportOptions(**self.validate_body(ImportOptionsSerializer))
        patient_import = confirm_import(actor=self.member, import_id=import_id, options=options)
        return Response(PatientImportSerializer(patient_import).data, status=202)


urlpatterns = [
    path("imports", ImportListView.as_view()),
    path("imports/<uuid:import_id>", ImportView.as_view()),
    path("imports/<uuid:import_id>/options", ImportOptionsView.as_view()),
    path("imports/<uuid:import_id>/errors", ImportErrorsView.as_view()),
    path("imports/<uuid:import_id>/confirmation", ImportConfirmationView.as_view()),
]
