import pytest

from core.models import OutboxEntry, Priority
from core.outbox import purge_expired_entries, send_due_entries
from recalls import notices
from recalls.models import Recall
from recalls.notices import enqueue_recall_notices
from tests.care.factories import PlanFactory
from tests.recalls.support import create_recall, create_visit, run_recall_job
from tests.support.concurrency import run_concurrently
from tests.support.factories import GuardianshipFactory, PatientFactory, PatientMemberFactory


def test_running_the_job_twice_sends_one_push_and_one_email(patient, push_sender, smtp_server):
    create_recall(patient, 30)

    run_recall_job()
    run_recall_job()

    assert (len(push_sender.pushes), len(smtp_server.messages)) == (1, 1)
    assert Recall.objects.get().notified_at is not None


@pytest.mark.django_db(transaction=True)
def test_overlapping_runs_store_one_notice(patient):
    create_recall(patient)

    run_concurrently([enqueue_recall_notices] * 2)

    assert sorted(OutboxEntry.objects.values_list("channel", flat=True)) == ["email", "push"]


def test_no_second_notice_follows_the_purge_of_the_first(patient, push_sender, move_clock):
    create_recall(patient)
    run_recall_job()
    move_clock(60)
    purge_expired_entries()

    run_recall_job()

    assert len(push_sender.pushes) == 1


def test_an_exam_and_a_follow_up_share_one_notice(patient, push_sender):
    create_recall(patient, 3)
    create_recall(patient, 10, plan=PlanFactory(patient=patient))

    run_recall_job()

    assert len(push_sender.pushes) == 1
    assert not Recall.objects.filter(notified_at=None).exists()


def test_the_email_is_bulk_with_an_unsubscribe_link_and_no_clinical_detail(patient):
    create_recall(patient, plan=PlanFactory(patient=patient))

    enqueue_recall_notices()

    entry = OutboxEntry.objects.get(channel="email")
    assert entry.priority == Priority.BULK
    assert entry.payload["unsubscribe_url"]
    assert entry.payload["paragraphs"][0] == f"{patient.full_name} is due for a visit at {patient.practice.name}."


def test_nothing_is_sent_before_the_window(patient, push_sender):
    create_recall(patient, 31)

    run_recall_job()

    assert push_sender.pushes == []


@pytest.mark.parametrize(("hour", "expected_count"), [(7, 0), (8, 1), (20, 1), (21, 0)])
def test_notices_are_sent_in_the_daytime_of_the_practice(patient, push_sender, move_clock, hour, expected_count):
    create_recall(patient)
    move_clock(0, hour)

    run_recall_job()

    assert len(push_sender.pushes) == expected_count


def test_a_delayed_notice_waits_until_morning(patient, push_sender, move_clock):
    create_recall(patient)
    enqueue_recall_notices()
    counts = []

    for hour in (0, 8):
        move_clock(1, hour)
        send_due_entries()
        counts.append(len(push_sender.pushes))

    assert counts == [0, 1]


def test_a_booking_drops_the_unsent_notice(patient, push_sender):
    create_recall(patient)
    enqueue_recall_notices()
    create_visit(patient, 5)

    send_due_entries()

    assert push_sender.pushes == []


def test_a_booked_patient_is_notified_only_after_cancelling(patient, push_sender):
    create_recall(patient)
    visit = create_visit(patient, 5)
    run_recall_job()
    count_while_booked = len(push_sender.pushes)

    visit.status = "cancelled"
    visit.save()
    run_recall_job()

    assert (count_while_booked, len(push_sender.pushes)) == (0, 1)


def test_an_archived_patient_is_not_contacted(practice):
    create_recall(PatientMemberFactory(practice=practice, patient__archived=True).patient)

    enqueue_recall_notices()

    assert not OutboxEntry.objects.exists()


def test_an_unreachable_patient_is_not_marked_notified(practice):
    create_recall(PatientFactory(practice=practice, email=""))

    run_recall_job()

    assert Recall.objects.get().notified_at is None


def test_a_guardian_is_notified_about_a_dependant(practice, push_sender):
    child = PatientFactory(practice=practice, email="")
    guardianship = GuardianshipFactory(member__practice=practice, patient=child)
    create_recall(child)

    run_recall_job()

    assert [push.member_id for push in push_sender.pushes] == [guardianship.member_id]


def test_one_run_covers_every_batch(practice, push_sender, monkeypatch):
    monkeypatch.setattr(notices, "BATCH_SIZE", 2)
    for member in PatientMemberFactory.create_batch(5, practice=practice):
        create_recall(member.patient)

    run_recall_job()

    assert len(push_sender.pushes) == 5
