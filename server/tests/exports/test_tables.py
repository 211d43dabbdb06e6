"""A new model or field fails here until it is exported or listed as left out."""

from decimal import Decimal

import pytest
from django.apps import apps
from hypothesis import given
from hypothesis import strategies as st

from core.csv_escaping import unescape_cell
from exports.archive import format_cell
from exports.tables import TABLES

OMITTED_MODELS = {
    # Credentials. members.csv has each account's address.
    "accounts.Account",
    "accounts.DeviceToken",
    "accounts.EmailCode",
    # Django's own tables, which Fovea does not use.
    "auth.Group",
    "auth.Permission",
    "contenttypes.ContentType",
    # Queues, counters and indexes.
    "core.CreateRequest",
    "core.OutboxEntry",
    "core.RateCounter",
    "duplicates.NamesakeGroup",
    "exports.PracticeExport",
    "imports.ErrorPage",
    "imports.Invitation",
    "imports.PatientImport",
    "messaging.EmailQuota",
    "messaging.Push",
    "patients.SearchWord",
    "reports.CountedPatient",
    "reports.PatientChange",
    "reports.PatientCounts",
    "scheduling.Opening",
    # Holds only keyed digests, which mean nothing without the server's secret.
    "messaging.EmailOptOut",
}
OMITTED_FIELDS = {
    "members.Invite": {"code", "wrong_date_count"},
    "members.Member": {"account_id"},
    "patients.Patient": {"normalized_name"},
    "practices.Optometrist": {"photo_id"},
    "recalls.Recall": {"booked_until", "is_patient_archived", "last_attended_at", "last_exam_date"},
}


def test_every_model_is_exported_or_left_out():
    exported_models = {table.model._meta.label for table in TABLES}

    assert {model._meta.label for model in apps.get_models()} - exported_models == OMITTED_MODELS


@pytest.mark.parametrize("table", TABLES, ids=lambda table: table.file_name)
def test_every_field_is_exported_or_left_out(table):
    options = table.model._meta
    field_names = {field.attname for field in options.concrete_fields if field is not options.auto_field}

    assert field_names - {"practice_id", *table.columns} == OMITTED_FIELDS.get(options.label, set())


@given(st.text("=+-@\t\r'a1 "))
def test_text_cell_is_never_a_formula_and_can_be_restored(text):
    cell = format_cell(text)

    assert not cell.startswith(("=", "+", "-", "@", "\t", "\r"))
    assert unescape_cell(cell) == text


def test_negative_number_is_not_escaped():
    assert format_cell(Decimal("-2.25")) == Decimal("-2.25")
