from datetime import date
from functools import partial
from uuid import uuid4

import pytest
from django.db import IntegrityError

from tests.records.factories import ExamFactory
from tests.records.support import correct_exam
from tests.scheduling.factories import AppointmentFactory
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently


def create_exam(client, patient, **values):
    return client.post("/exams", {"patientId": patient.id, **values})


def test_zero_is_stored_and_missing_measurement_is_null(optometrist_client, patient):
    exam = create_exam(optometrist_client, patient, od={"sphere": 0, "cylinder": -0.75, "axis": 5}).json()

    assert (exam["od"]["sphere"], exam["od"]["cylinder"], exam["od"]["axis"]) == (0, -0.75, 5)
    assert (exam["os"]["sphere"], exam["iopOd"]) == (None, None)


def test_every_field_is_returned_as_saved(optometrist_client, patient):
    values = {
        "od": {
            "sphere": 20,
            "cylinder": -10,
            "axis": 180,
            "acuity": "20/30-2",
            "add": 5,
            "prism": 20,
            "prismBase": "in",
        },
        "os": {
            "sphere": -20,
            "cylinder": 0,
            "axis": None,
            "acuity": "CF",
            "add": 0.25,
            "prism": 0.25,
            "prismBase": "up",
        },
        "iopOd": 1,
        "iopOs": 80,
        "pupillaryDistance": 62.5,
        "notes": "Discs 0.3\n<b>stable</b>",
        "examDate": "2021-06-07",
    }

    exam = optometrist_client.get(f"/exams/{create_exam(optometrist_client, patient, **values).json()['id']}").json()

    assert {name: exam[name] for name in values} == values


@pytest.mark.parametrize(
    ("values", "field_path", "message_part"),
    [
        ({"od": {"sphere": 0, "cylinder": -0.3, "axis": 5}}, "od.cylinder", "−10.00 to 0, in steps of 0.25"),
        ({"od": {"sphere": 0, "cylinder": 0.25, "axis": 5}}, "od.cylinder", "−10.00 to 0"),
        ({"os": {"sphere": 0, "cylinder": -1, "axis": 181}}, "os.axis", "0 to 180"),
        ({"od": {"sphere": 20.25}}, "od.sphere", "−20.00 to +20.00"),
        ({"od": {"sphere": 1e308}}, "od.sphere", "−20.00 to +20.00"),
        ({"od": {"sphere": "NaN"}}, "od.sphere", "−20.00 to +20.00"),
        ({"od": {"sphere": 0, "cylinder": -1}}, "od.axis", "needs an axis"),
        ({"od": {"cylinder": -1, "axis": 5}}, "od.sphere", "needs a sphere"),
        ({"od": {"sphere": 0, "axis": 5}}, "od.cylinder", "needs a cylinder"),
        ({"od": {"add": 0}}, "od.add", "+0.25 to +5.00"),
        ({"od": {"prism": 1}}, "od.prism", "a base"),
        ({"iopOs": 0}, "iopOs", "1 to 80"),
        ({"iopOd": 81}, "iopOd", "1 to 80"),
        ({"pupillaryDistance": 62.25}, "pupillaryDistance", "steps of 0.5"),
    ],
)
def test_api_refuses_value_with_allowed_range(optometrist_client, patient, values, field_path, message_part):
    assert message_part in create_exam(optometrist_client, patient, **values).json()["fields"][field_path]


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [
        ({"od_cylinder": -0.3, "od_axis": 5}, "exam_od_cylinder_range"),
        ({"os_axis": 181}, "exam_os_axis_range"),
        ({"od_sphere": 20.25}, "exam_od_sphere_range"),
        ({"os_cylinder": -1}, "exam_os_cylinder_has_axis"),
        ({"od_add": 0}, "exam_od_add_range"),
        ({"od_prism": 1}, "exam_od_prism_has_base"),
        ({"iop_os": 0}, "exam_iop_os_range"),
        ({"pupillary_distance": 81}, "exam_pupillary_distance_range"),
    ],
)
def test_database_refuses_value(patient, values, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        ExamFactory(patient=patient, **{f"values__{name}": value for name, value in values.items()})


def test_empty_exam_is_refused(optometrist_client, patient):
    assert create_exam(optometrist_client, patient, od={"sphere": None}, notes=" ").json()["code"] == "empty_exam"


def test_appointment_must_be_the_patients(optometrist_client, practice, patient):
    appointment = AppointmentFactory(practice=practice)

    assert create_exam(optometrist_client, patient, iopOd=15, appointmentId=appointment.id).status_code == 404


def test_correction_keeps_earlier_version(owner, owner_client, patient):
    exam = correct_exam(owner_client, ExamFactory(patient=patient), od={"sphere": -2.5}).json()

    assert [(row["version"], row["od"]["sphere"], row["authorName"]) for row in exam["versions"]] == [
        (2, -2.5, owner.display_name),
        (1, -2.25, "Dr. Amara Okafor"),
    ]


def test_retried_correction_adds_one_version(owner_client, patient):
    exam, version_id = ExamFactory(patient=patient), uuid4()

    statuses = [correct_exam(owner_client, exam, id=version_id, iopOd=15).status_code for _ in range(2)]

    assert (statuses, exam.versions.count()) == ([201, 201], 2)


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_corrections_is_stale(owner, optometrist_member, patient):
    exam = ExamFactory(patient=patient)
    clients = [ApiClient(owner.account), ApiClient(optometrist_member.account)]

    responses = run_concurrently([partial(correct_exam, client, exam, iopOd=15) for client in clients])

    assert {response.json().get("code") for response in responses} == {None, "stale_version"}


def test_exam_in_error_cannot_be_corrected(owner_client, patient):
    exam = ExamFactory(patient=patient)
    owner_client.post(f"/exams/{exam.id}/entered-in-error")

    assert correct_exam(owner_client, exam, iopOd=15).json()["code"] == "entered_in_error"


def test_trends_use_current_versions_and_skip_exams_in_error(owner_client, patient):
    ExamFactory(patient=patient, exam_date=date(2023, 1, 5), values__od_cylinder=-0.75, values__od_axis=5)
    corrected_exam = ExamFactory(patient=patient, exam_date=date(2024, 1, 5))
    correct_exam(owner_client, corrected_exam, iopOs=21)
    mistaken_exam = ExamFactory(patient=patient, exam_date=date(2025, 1, 5), values__iop_od=40)
    owner_client.post(f"/exams/{mistaken_exam.id}/entered-in-error")

    record = owner_client.get(f"/patients/{patient.id}/record").json()

    assert record["sphericalEquivalentTrend"] == [{"date": "2023-01-05", "od": -2.625, "os": -1.75}]
    assert record["pressureTrend"] == [{"date": "2024-01-05", "od": None, "os": 21}]
    assert record["latestRefraction"]["examDate"] == "2023-01-05"


def test_list_pages_by_exam_date_and_then_entry_order(owner_client, patient):
    same_day_exams = ExamFactory.create_batch(32, patient=patient)
    earlier_exam = ExamFactory(patient=patient, exam_date=date(2019, 1, 1))

    first_page = owner_client.get("/exams", {"patientId": patient.id}).json()
    second_page = owner_client.get("/exams", {"patientId": patient.id, "cursor": first_page["next"]}).json()

    expected_ids = [str(exam.id) for exam in [*reversed(same_day_exams), earlier_exam]]
    assert [exam["id"] for exam in first_page["results"] + second_page["results"]] == expected_ids


@pytest.mark.parametrize("exam_count", [1, 20])
def test_record_query_count_is_constant(owner_client, patient, django_assert_num_queries, exam_count):
    ExamFactory.create_batch(exam_count, patient=patient)

    with django_assert_num_queries(6):
        owner_client.get(f"/patients/{patient.id}/record")
