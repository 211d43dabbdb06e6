from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from patients.models import AuditEntry
from tests.care.factories import PlanFactory, PlanVersionFactory, PrescriptionFactory
from tests.exports.records import create_clinical_entries, create_full_record
from tests.exports.support import fetch_bundle, get_error_mark, list_resources, walk_nodes
from tests.records.factories import ExamFactory, ExamVersionFactory
from tests.support.client import ApiClient
from tests.support.factories import GuardianshipFactory, PatientFactory

CLINICAL_TYPES = {
    "Condition",
    "Procedure",
    "MedicationStatement",
    "AllergyIntolerance",
    "FamilyMemberHistory",
    "Observation",
    "VisionPrescription",
    "CarePlan",
}


@pytest.fixture
def full_bundle(owner_client, patient):
    create_full_record(patient)
    return fetch_bundle(owner_client, patient)


def get_resource_types(bundle):
    return {entry["resource"]["resourceType"] for entry in bundle["entry"]}


def get_observations_by_name(bundle):
    return {resource["code"]["text"]: resource for resource in list_resources(bundle, "Observation")}


def add_draft(plan):
    PlanVersionFactory(plan=plan, version=2, status="draft", title="Possible glaucoma")
    plan.version = 2
    plan.save()


def test_bundle_has_every_part_of_the_record(full_bundle):
    assert get_resource_types(full_bundle) == CLINICAL_TYPES | {
        "Patient",
        "Organization",
        "Practitioner",
        "Appointment",
    }


def test_every_reference_resolves_to_one_entry_or_contained_resource(full_bundle):
    full_urls = [entry["fullUrl"] for entry in full_bundle["entry"]]

    assert len(set(full_urls)) == len(full_urls)
    for entry in full_bundle["entry"]:
        local_urls = [f"#{resource['id']}" for resource in entry["resource"].get("contained", [])]
        references = {node["reference"] for node in walk_nodes(entry) if isinstance(node, dict) and "reference" in node}
        assert references <= {*full_urls, *local_urls}


def test_bundle_has_no_null_or_empty_value(full_bundle):
    assert [node for node in walk_nodes(full_bundle) if node in (None, "", [], {})] == []


def test_appointment_statuses_are_fhir_codes(full_bundle):
    statuses = [resource["status"] for resource in list_resources(full_bundle, "Appointment")]

    assert statuses == ["booked", "checked-in", "fulfilled", "cancelled", "noshow"]


@pytest.mark.parametrize(("eye", "code", "value"), [("Right", "79892-6", 15), ("Left", "79893-4", 21)])
def test_pressure_has_the_loinc_code_of_its_eye(full_bundle, eye, code, value):
    observation = get_observations_by_name(full_bundle)[f"{eye} eye Intraocular pressure"]

    assert observation["code"]["coding"][0]["code"] == code
    assert (observation["valueQuantity"]["value"], observation["valueQuantity"]["code"]) == (value, "mm[Hg]")


def test_prescription_keeps_zeros_and_omits_missing_values(full_bundle):
    [prescription] = list_resources(full_bundle, "VisionPrescription")
    lenses = [
        {name: value for name, value in lens.items() if name not in ("product", "note")}
        for lens in prescription["lensSpecification"]
    ]

    assert prescription["status"] == "active"
    assert lenses == [
        {
            "eye": "right",
            "sphere": 0,
            "cylinder": -0.75,
            "axis": 0,
            "add": 1.5,
            "prism": [{"amount": 0.5, "base": "down"}],
        },
        {"eye": "left", "sphere": -1.75},
    ]


def test_expired_prescription_is_not_active(owner_client, patient):
    PrescriptionFactory(patient=patient, expires_on=date(2024, 6, 1))

    [prescription] = list_resources(fetch_bundle(owner_client, patient), "VisionPrescription")

    assert prescription["status"] == "cancelled"
    assert prescription["lensSpecification"][0]["note"] == [{"text": "Valid through 2024-06-01."}]


def test_corrected_exam_gives_only_its_current_values(owner_client, patient):
    ExamVersionFactory(exam=ExamFactory(patient=patient, version=2), version=2, od_sphere=0, os_sphere=None)

    [observation] = list_resources(fetch_bundle(owner_client, patient), "Observation")

    assert observation["status"] == "corrected"
    assert [component["valueQuantity"]["value"] for component in observation["component"]] == [0]


def test_staff_get_exam_notes(full_bundle):
    assert get_observations_by_name(full_bundle)["Exam notes"]["valueString"] == "Suspicious left disc"


def test_patient_gets_measurements_but_no_exam_note(patient_client, patient):
    create_clinical_entries(patient)

    bundle = fetch_bundle(patient_client, patient)

    assert "Right eye refraction" in get_observations_by_name(bundle)
    assert "Suspicious" not in str(bundle)
    assert "Exam notes" not in str(bundle)


def test_drafts_leave_no_trace_in_the_patients_export(patient_client, patient):
    plan = PlanFactory(patient=patient)
    expected_entries = fetch_bundle(patient_client, patient)["entry"]

    add_draft(plan)
    PlanFactory(patient=patient, published_version=None, content__status="draft")

    assert fetch_bundle(patient_client, patient)["entry"] == expected_entries


def test_staff_get_a_draft_beside_the_published_version(owner_client, patient):
    add_draft(PlanFactory(patient=patient))

    published_plan, draft = list_resources(fetch_bundle(owner_client, patient), "CarePlan")

    assert (published_plan["status"], draft["status"]) == ("active", "draft")
    assert published_plan["id"] != draft["id"]


def test_patient_gets_nothing_entered_in_error(patient_client, patient):
    create_clinical_entries(patient, **get_error_mark())

    assert get_resource_types(fetch_bundle(patient_client, patient)) == {"Patient", "Organization"}


def test_staff_get_entries_in_error_marked_as_such(owner_client, patient):
    create_clinical_entries(patient, **get_error_mark())

    bundle = fetch_bundle(owner_client, patient)

    for resource_type in CLINICAL_TYPES:
        resources = list_resources(bundle, resource_type)
        statuses = {item.get("status") or item["verificationStatus"]["coding"][0]["code"] for item in resources}
        assert statuses == {"entered-in-error"}, resource_type


def test_bundle_has_nothing_of_another_patient(owner_client, practice, patient):
    create_full_record(PatientFactory(practice=practice))

    assert get_resource_types(fetch_bundle(owner_client, patient)) == {"Patient", "Organization"}


def test_export_is_audited_whoever_makes_it(owner, owner_client, patient_client, patient):
    guardian = GuardianshipFactory(member__practice=patient.practice, patient=patient, can_read_care=True).member

    for client in (owner_client, patient_client, ApiClient(guardian.account)):
        fetch_bundle(client, patient)

    entries = AuditEntry.objects.filter(patient_id=patient.id, action="export").order_by("id")
    expected_names = [owner.account.email, "The patient", "A guardian"]
    assert [entry.actor_name for entry in entries] == expected_names


def test_query_count_does_not_grow_with_the_record(owner_client, patient, django_assert_max_num_queries):
    with CaptureQueriesContext(connection) as empty_record_queries:
        fetch_bundle(owner_client, patient)
    expected_count = len(empty_record_queries)
    create_full_record(patient)

    with django_assert_max_num_queries(expected_count):
        fetch_bundle(owner_client, patient)
