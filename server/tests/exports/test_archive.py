from datetime import date

import pytest

from accounts.models import DeviceToken
from exports.tables import TABLES
from patients.models import AuditEntry
from tests.exports.records import create_full_record
from tests.exports.support import build_export, export_files, read_rows
from tests.imports.support import import_file, list_stored_patients
from tests.records.factories import ExamFactory, ExamVersionFactory
from tests.support.client import ApiClient
from tests.support.factories import AdminFactory, GuardianshipFactory, InviteFactory, PatientFactory

# An export sets the isolation level of its transaction, which must therefore be the outermost one.
pytestmark = pytest.mark.django_db(transaction=True)


def test_each_file_has_all_rows_of_its_table(owner_client, patient):
    create_full_record(patient)
    GuardianshipFactory(member__practice=patient.practice, patient=patient)
    expected_counts = {table.file_name: table.model.objects.count() for table in TABLES}

    files = export_files(owner_client)

    assert {name: len(read_rows(content)) for name, content in files.items()} == expected_counts


def test_archive_has_nothing_of_another_practice(owner_client):
    create_full_record(PatientFactory())

    files = export_files(owner_client)

    assert {name for name, content in files.items() if read_rows(content)} == {"practice.csv", "members.csv"}


def test_archive_has_no_secret(owner, owner_client):
    invite = InviteFactory(practice=owner.practice)
    secrets = [invite.code, owner.account.password, owner_client.token, DeviceToken.objects.get().key]

    content = b"".join(export_files(owner_client).values()).decode()

    assert str(invite.id) in content
    assert [secret for secret in secrets if secret in content] == []


def test_every_version_is_exported_with_text_escaped_and_numbers_intact(owner_client, patient):
    exam = ExamFactory(patient=patient, version=2, values__notes='=1+1,"a"\nb')
    ExamVersionFactory(exam=exam, version=2, od_sphere=None, notes="-2.25 suits")

    rows = read_rows(export_files(owner_client)["exam-versions.csv"])

    assert [(row["odSphere"], row["notes"]) for row in rows] == [("-2.25", '\'=1+1,"a"\nb'), ("", "'-2.25 suits")]


def test_export_is_audited_on_each_record(owner, owner_client, patient):
    archived_patient = PatientFactory(practice=owner.practice, archived=True)
    PatientFactory()

    build_export(owner_client)

    entries = AuditEntry.objects.values_list("patient_id", "actor_id", "action")
    assert set(entries) == {(patient.id, owner.id, "export"), (archived_patient.id, owner.id, "export")}


def test_patient_file_imports_back_unchanged(owner_client, practice):
    PatientFactory(practice=practice, phone="+12075550101", email="+tag@example.com", date_of_birth=date(1931, 1, 2))
    PatientFactory(practice=practice, phone="02075550102", archived=True)
    for full_name in [
        "Zoë O’Grady",
        "John Smith, Jr.",
        'Ann "Nan" Lee; Sr',
        "=SUM(A1)",
        "'t Hooft",
        "'=Quoted",
        "王芳",
        "AL DOE",
    ]:
        PatientFactory(practice=practice, full_name=full_name)
    new_owner = AdminFactory(is_owner=True)

    import_file(ApiClient(new_owner.account), export_files(owner_client)["patients.csv"])

    assert list_stored_patients(new_owner.practice) == list_stored_patients(practice)
