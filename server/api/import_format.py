"""The request and response shapes of the import routes."""

from typing import Any

from rest_framework import serializers

from api.common.pagination import build_page_serializer
from api.common.serializers import BaseSerializer
from imports.code_pages import CodePage
from imports.dates import DateOrder
from imports.models import ImportStatus
from imports.rows import Outcome
from imports.services import Preview

PREVIEW_ROW_COUNT = 5
PREVIEW_ERROR_COUNT = 3
CODE_PAGES = [code_page.value for code_page in CodePage]


def build_column_field() -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, allow_null=True)


class ColumnMappingSerializer(BaseSerializer):
    """The zero-based column index of each field.

    With `fullName`, the three name parts are not read. `otherPhone` is read where `phone` is empty.
    """

    full_name = build_column_field()
    first_name = build_column_field()
    middle_name = build_column_field()
    last_name = build_column_field()
    date_of_birth = build_column_field()
    email = build_column_field()
    phone = build_column_field()
    other_phone = build_column_field()
    death_date = build_column_field()
    archived = build_column_field()
    status = build_column_field()


class ImportOptionsSerializer(BaseSerializer):
    columns = ColumnMappingSerializer()
    date_order = serializers.ChoiceField([order.value for order in DateOrder], allow_null=True)
    century = serializers.ChoiceField([1900, 2000], allow_null=True)
    code_page = serializers.ChoiceField(CODE_PAGES, required=False, allow_null=True, help_text="Ignored for Unicode.")


class ImportCountsSerializer(BaseSerializer):
    new_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    invalid_count = serializers.IntegerField()


class PatientImportSerializer(ImportCountsSerializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    status = serializers.ChoiceField(ImportStatus.values)
    progress = serializers.FloatField(help_text="From 0 to 1.")
    created_at = serializers.DateTimeField()


class ImportColumnSerializer(BaseSerializer):
    index = serializers.IntegerField()
    letter = serializers.CharField()
    header = serializers.CharField()
    example = serializers.CharField()


class ImportRowSerializer(BaseSerializer):
    row_number = serializers.IntegerField()
    full_name = serializers.CharField()
    date_of_birth = serializers.DateField()
    email = serializers.CharField()
    phone = serializers.CharField()
    archived = serializers.BooleanField()
    outcome = serializers.ChoiceField([outcome.value for outcome in Outcome])


class RowErrorSerializer(BaseSerializer):
    row_number = serializers.IntegerField()
    column_letter = serializers.CharField()
    header = serializers.CharField()
    message = serializers.CharField()


class DateExampleSerializer(BaseSerializer):
    """A two-digit year is given as 20YY."""

    row_number = serializers.IntegerField()
    text = serializers.CharField()
    day_first = serializers.DateField(allow_null=True)
    month_first = serializers.DateField(allow_null=True)


class NameReadingSerializer(BaseSerializer):
    code_page = serializers.ChoiceField(CODE_PAGES)
    text = serializers.CharField()


class NameExampleSerializer(BaseSerializer):
    row_number = serializers.IntegerField()
    readings = NameReadingSerializer(many=True)


class ImportPreviewSerializer(ImportCountsSerializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    row_count = serializers.IntegerField()
    columns = ImportColumnSerializer(many=True)
    options = ImportOptionsSerializer()
    missing_fields = serializers.ListField(child=serializers.ChoiceField(["name", "date_of_birth"]))
    date_order = serializers.CharField(allow_null=True, help_text="The chosen order, or the only possible one.")
    order_example = DateExampleSerializer(allow_null=True, help_text="A date that both orders can read.")
    century_example = DateExampleSerializer(allow_null=True, help_text="A date that fits both centuries.")
    name_example = NameExampleSerializer(allow_null=True, help_text="A name whose letters depend on the code page.")
    is_complete = serializers.BooleanField(help_text="False while a column, a date choice or the code page is missing.")
    first_rows = ImportRowSerializer(many=True)
    first_errors = RowErrorSerializer(many=True)
    error_count = serializers.IntegerField()


class RowErrorQuerySerializer(BaseSerializer):
    cursor = serializers.RegexField(r"^[0-9]{1,9}$", required=False)


PatientImportPageSerializer = build_page_serializer(PatientImportSerializer)
RowErrorPageSerializer = build_page_serializer(RowErrorSerializer)


def format_preview(preview: Preview) -> dict[str, Any]:
    patient_import, analysis = preview.patient_import, preview.analysis
    values = {
        **vars(analysis),
        "id": patient_import.id,
        "file_name": patient_import.file_name,
        "options": patient_import.options,
        "new_count": analysis.new_count,
        "duplicate_count": analysis.duplicate_count,
        "is_complete": analysis.is_complete,
        "first_rows": analysis.valid_rows[:PREVIEW_ROW_COUNT],
        "first_errors": analysis.errors[:PREVIEW_ERROR_COUNT],
        "error_count": len(analysis.errors),
    }
    return ImportPreviewSerializer(values).data
