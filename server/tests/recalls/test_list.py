import pytest

from api.common.pagination import PAGE_SIZE
from recalls.models import Recall
from recalls.notices import close_seen_recalls
from tests.recalls.factories import RecallFactory
from tests.recalls.support import create_recall, create_visit, get_date, list_due_dates
from tests.records.factories import ExamFactory
from tests.support.factories import PatientFactory


def create_recalls(practice, day_offsets):
    for day_offset in day_offsets:
        create_recall(PatientFactory(practice=practice), day_offset)


def test_due_and_overdue_start_nearest_to_today(owner_client, practice):
    create_recalls(practice, [31, 30, 0, -400, -1])
    RecallFactory()

    assert list_due_dates(owner_client) == [get_date(0), get_date(30)]
    assert list_due_dates(owner_client, overdue="true") == [get_date(-1), get_date(-400)]


@pytest.mark.parametrize(
    ("day_offset", "status", "is_due"),
    [
        (80, "booked", False),
        (5, "cancelled", True),
        (0, "checked_in", False),
        (-30, "completed", False),
        (-31, "completed", True),
        (-2, "no_show", True),
        (-2, "booked", True),
    ],
)
def test_only_an_upcoming_or_attended_visit_ends_the_need(
    owner_client, patient_client, patient, day_offset, status, is_due
):
    create_recall(patient)
    # 23:00 is the next day in UTC.
    create_visit(patient, day_offset, status, hour=23)

    assert bool(list_due_dates(owner_client)) is is_due
    assert bool(patient_client.get("/recalls/due-visit").json()["dueDate"]) is is_due


def test_an_exam_without_a_visit_satisfies_the_recall(owner_client, patient):
    create_recall(patient)
    ExamFactory(patient=patient, exam_date=get_date(-3))

    assert list_due_dates(owner_client) == []


def test_an_archived_patient_is_not_listed(owner_client, practice):
    create_recall(PatientFactory(practice=practice, archived=True))

    assert list_due_dates(owner_client) == []


def test_a_dismissed_recall_leaves_the_list_and_the_card(owner_client, patient_client, patient):
    recall = create_recall(patient)

    owner_client.post(f"/recalls/{recall.id}/dismissal")

    assert list_due_dates(owner_client) == []
    assert patient_client.get("/recalls/due-visit").json() == {"dueDate": None}


def test_pages_hold_every_recall_once(owner_client, practice):
    create_recalls(practice, [3] * (PAGE_SIZE + 2))

    first_page = owner_client.get("/recalls").json()
    second_page = owner_client.get("/recalls", {"cursor": first_page["next"]}).json()

    assert len({row["id"] for row in first_page["results"] + second_page["results"]}) == PAGE_SIZE + 2


def test_a_page_takes_one_query_after_the_session(owner_client, practice, django_assert_num_queries):
    create_recalls(practice, range(5))
    owner_client.get("/recalls")

    with django_assert_num_queries(2):
        owner_client.get("/recalls")


@pytest.mark.parametrize(("status", "expected"), [("completed", "seen"), ("no_show", "open")])
def test_only_a_completed_visit_closes_the_recall(patient, status, expected):
    create_recall(patient)
    create_visit(patient, -1, status)

    close_seen_recalls()

    assert Recall.objects.get().status == expected


def test_deleting_the_patient_deletes_their_recalls(owner_client, patient):
    create_recall(patient)

    owner_client.post(f"/patients/{patient.id}/deletion", {"confirmedName": patient.full_name})

    assert not Recall.objects.exists()
