import pytest

from recalls.models import Recall
from tests.recalls.support import create_visit, get_date, list_due_dates, run_recall_job
from tests.support.client import ApiClient
from tests.support.factories import GuardianshipFactory


@pytest.fixture
def save_plan(optometrist_client, patient):
    """Each call adds a version to the same plan."""
    base = {}

    def save_version(status, day_offset):
        content = {"title": "Dry eye relief", "status": status, "followUpDate": get_date(day_offset)}
        plan = optometrist_client.put("/plans", {"patientId": patient.id, **content, **base}).json()
        base.update(planId=plan["id"], baseVersion=plan["version"])
        return plan

    return save_version


@pytest.mark.parametrize(
    ("versions", "expected_offsets"),
    [
        ([("active", 20)], [20]),
        ([("draft", 20)], []),
        ([("active", 20), ("draft", 5)], [20]),
        ([("active", 20), ("active", 25)], [25]),
        ([("active", 20), ("completed", 20)], []),
    ],
)
def test_the_recall_follows_the_published_active_version(save_plan, optometrist_client, versions, expected_offsets):
    for status, day_offset in versions:
        save_plan(status, day_offset)

    assert list_due_dates(optometrist_client) == [get_date(day_offset) for day_offset in expected_offsets]


def test_a_plan_entered_in_error_has_no_recall(save_plan, optometrist_client):
    plan = save_plan("active", 20)

    optometrist_client.post(f"/plans/{plan['id']}/entered-in-error")

    assert not Recall.objects.exists()


def test_the_visit_at_which_the_plan_was_written_does_not_satisfy_it(save_plan, optometrist_client, patient):
    create_visit(patient, 0, "completed")

    save_plan("active", 7)

    assert list_due_dates(optometrist_client) == [get_date(7)]


@pytest.mark.parametrize(("day_offset", "expected_count"), [(25, 0), (26, 1)])
def test_the_notice_is_sent_from_14_days_before(save_plan, move_clock, push_sender, day_offset, expected_count):
    save_plan("active", 40)
    move_clock(day_offset)

    run_recall_job()

    assert len(push_sender.pushes) == expected_count


def test_a_version_with_the_same_date_sends_no_second_notice(save_plan, move_clock, push_sender):
    save_plan("active", 10)
    move_clock(1)
    run_recall_job()

    save_plan("active", 10)
    move_clock(2)
    run_recall_job()

    assert len(push_sender.pushes) == 1


def test_a_guardian_without_care_access_learns_only_the_date(save_plan, practice, patient):
    guardian = GuardianshipFactory(member__practice=practice, patient=patient).member
    save_plan("active", 1)

    due_visit = ApiClient(guardian.account).get("/recalls/due-visit", {"patientId": patient.id}).json()

    assert due_visit == {"dueDate": get_date(1).isoformat()}
