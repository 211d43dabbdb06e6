from functools import partial
from uuid import uuid4

import pytest

from clinical.models import PlanVersion
from patients.models import AuditEntry
from tests.care.factories import PlanFactory
from tests.care.support import list_results, save_plan
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import OptometristMemberFactory, PatientFactory
from tests.support.queries import count_queries

ITEM = {"id": str(uuid4()), "text": "Warm compress nightly", "dueDate": "2030-02-01", "done": True}


def test_patient_reads_every_field_that_was_saved(optometrist_client, patient_client, patient):
    content = {"diagnosis": "Dry eye", "goals": "No burning\nNo redness", "items": [ITEM], "followUpDate": "2030-04-08"}
    save_plan(optometrist_client, patient, **content)

    [plan] = list_results(patient_client, "/plans")

    assert {name: plan[name] for name in content} == content


def test_each_save_adds_a_version_with_its_author(optometrist_client, optometrist_member, practice, patient):
    colleague = OptometristMemberFactory(practice=practice)
    first = save_plan(optometrist_client, patient, title="First").json()

    versions = save_plan(ApiClient(colleague.account), patient, first, title="Second").json()["versions"]

    assert [(version["version"], version["title"], version["optometristName"]) for version in versions] == [
        (2, "Second", colleague.display_name),
        (1, "First", optometrist_member.display_name),
    ]


def test_save_on_an_old_version_is_refused(optometrist_client, patient):
    first = save_plan(optometrist_client, patient).json()
    save_plan(optometrist_client, patient, first, title="Second")

    response = save_plan(optometrist_client, patient, first, title="Late")

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")
    assert optometrist_client.get(f"/plans/{first['id']}").json()["title"] == "Second"


@pytest.mark.django_db(transaction=True)
def test_one_of_several_concurrent_saves_wins(optometrist_client, patient):
    first = save_plan(optometrist_client, patient).json()
    clients = [ApiClient(token=optometrist_client.token) for _ in range(3)]

    responses = run_concurrently([partial(save_plan, client, patient, first) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert PlanVersion.objects.count() == 2


def test_repeated_save_has_no_second_effect(optometrist_client, patient):
    first, version_id = save_plan(optometrist_client, patient).json(), uuid4()

    responses = [
        save_plan(optometrist_client, patient, first, id=version_id, items=[{"text": "Drops"}]) for _ in range(2)
    ]

    assert responses[0].json() == responses[1].json()
    assert PlanVersion.objects.count() == 2


def test_plan_cannot_be_saved_under_another_patient(optometrist_client, practice, patient):
    first = save_plan(optometrist_client, patient).json()

    assert save_plan(optometrist_client, PatientFactory(practice=practice), first).status_code == 404


@pytest.mark.parametrize(
    ("content", "field"),
    [
        ({"title": " "}, "title"),
        ({"title": "x" * 121}, "title"),
        ({"status": "paused"}, "status"),
        ({"followUpDate": "2030-02-30"}, "followUpDate"),
        ({"items": [{"text": "Drops"}, {"text": ""}]}, "items.1.text"),
        ({"items": [{"text": "Drops"}] * 31}, "items"),
        ({"items": [ITEM, ITEM]}, "items"),
        ({"planId": str(uuid4())}, "baseVersion"),
    ],
)
def test_invalid_content_is_refused(optometrist_client, patient, content, field):
    assert list(save_plan(optometrist_client, patient, **content).json()["fields"]) == [field]


def test_plan_entered_in_error_stays_for_staff_only(optometrist_client, patient_client, patient):
    plan = save_plan(optometrist_client, patient).json()

    optometrist_client.post(f"/plans/{plan['id']}/entered-in-error")

    assert list_results(patient_client, "/plans") == []
    assert list_results(optometrist_client, "/plans", patientId=patient.id)[0]["enteredInErrorAt"]
    assert save_plan(optometrist_client, patient, plan).json()["code"] == "entered_in_error"


def test_open_plans_precede_completed_ones_across_pages(patient_client, patient):
    PlanFactory.create_batch(2, patient=patient)
    PlanFactory.create_batch(30, patient=patient, content__status="completed")

    first_page = patient_client.get("/plans").json()
    plans = first_page["results"] + list_results(patient_client, "/plans", cursor=first_page["next"])

    assert [plan["status"] for plan in plans] == ["active"] * 2 + ["completed"] * 30
    assert len({plan["id"] for plan in plans}) == 32


def test_query_count_does_not_grow_with_plans(patient_client, patient):
    PlanFactory(patient=patient, content__follow_up_date="2030-04-08")
    patient_client.get("/plans")
    expected_count = count_queries(patient_client.get, "/plans")
    PlanFactory.create_batch(5, patient=patient, content__follow_up_date="2030-04-08")

    assert count_queries(patient_client.get, "/plans") == expected_count


def test_staff_reads_and_changes_are_audited(optometrist_client, patient):
    plan = save_plan(optometrist_client, patient).json()
    save_plan(optometrist_client, patient, plan)
    optometrist_client.get("/plans", {"patientId": patient.id})
    optometrist_client.get(f"/plans/{plan['id']}")

    assert list(AuditEntry.objects.order_by("id").values_list("action", "subject")) == [
        ("create", "plan"),
        ("update", "plan"),
        ("read", "plans"),
        ("read", "plan"),
    ]
