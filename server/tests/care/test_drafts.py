import pytest
from asgiref.sync import sync_to_async
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from clinical.models import PlanStatus
from patients.services import publish_record_change
from tests.care.factories import PlanFactory
from tests.care.support import list_results, save_plan
from tests.support.live import open_live_socket, receive_event


def test_acceptance_check_8_draft_plan_is_hidden_until_active(optometrist_client, patient_client, patient):
    draft = save_plan(optometrist_client, patient, status="draft").json()
    assert patient_client.get("/plans").json() == {"results": [], "next": None}

    save_plan(optometrist_client, patient, draft, status="active")

    assert [plan["title"] for plan in list_results(patient_client, "/plans")] == ["Dry eye relief"]


def test_published_plan_has_no_version_number(optometrist_client, patient_client, patient):
    save_plan(optometrist_client, patient, save_plan(optometrist_client, patient, status="draft").json())

    [plan] = list_results(patient_client, "/plans")

    assert not {"version", "publishedVersion", "versions"} & plan.keys()


def test_drafts_do_not_change_the_cursor(optometrist_client, patient_client, patient):
    plans = PlanFactory.create_batch(31, patient=patient)
    expected_content = patient_client.get("/plans").content

    save_plan(optometrist_client, patient, {"id": plans[1].id, "version": 1}, status="draft")

    assert patient_client.get("/plans").content == expected_content


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(saves=st.lists(st.tuples(st.integers(0, 2), st.sampled_from(PlanStatus.values)), min_size=3, max_size=8))
def test_only_a_published_save_changes_the_patient_response(optometrist_client, patient_client, patient, saves):
    patient.plans.all().delete()
    plans = {}
    for save_index, (plan_index, status) in enumerate(saves):
        previous_content = patient_client.get("/plans").content
        content = {"status": status, "title": f"Save {save_index}", "followUpDate": f"2090-01-1{save_index}"}

        plans[plan_index] = save_plan(optometrist_client, patient, plans.get(plan_index), **content).json()

        assert (patient_client.get("/plans").content == previous_content) == (status == "draft")


@pytest.mark.django_db(transaction=True)
async def test_patient_gets_no_live_event_for_drafts(optometrist_client, patient_client, patient):
    def change_drafts():
        draft = save_plan(optometrist_client, patient, status="draft").json()
        optometrist_client.post(f"/plans/{draft['id']}/entered-in-error")
        save_plan(optometrist_client, patient, {"id": PlanFactory(patient=patient).id, "version": 1}, status="draft")
        publish_record_change(patient, ["history"])

    async with open_live_socket(patient_client.token) as socket:
        await sync_to_async(change_drafts)()

        assert (await receive_event(socket))["resources"] == ["history"]


@pytest.mark.django_db(transaction=True)
async def test_patient_gets_a_live_event_for_an_active_plan(optometrist_client, patient_client, patient):
    async with open_live_socket(patient_client.token) as socket:
        await sync_to_async(save_plan)(optometrist_client, patient)

        assert (await receive_event(socket))["resources"] == ["plans"]
