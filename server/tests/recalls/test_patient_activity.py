"""The triggers that copy a patient's visits, exams and archiving to their open recalls."""

from functools import partial

import pytest
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from recalls.models import Recall
from recalls.selectors import get_outstanding_recalls
from scheduling.models import ACTIVE_STATUSES, AppointmentStatus
from tests.recalls.support import create_recall, create_visit, get_date
from tests.records.factories import ExamFactory
from tests.support.concurrency import run_concurrently
from tests.support.factories import PatientFactory
from tests.support.migrations import revert_migrations

ATTENDED_STATUSES = [AppointmentStatus.CHECKED_IN, AppointmentStatus.COMPLETED]

# Each takes the recall's patient, another patient, and a day offset that no other step uses.
OPERATIONS = {
    "book": lambda patient, other, day: create_visit(patient, day),
    "add_completed_visit": lambda patient, other, day: create_visit(patient, day, "completed"),
    "book_other": lambda patient, other, day: create_visit(other, day),
    "check_in": lambda patient, other, day: patient.appointments.update(status="checked_in"),
    "cancel": lambda patient, other, day: patient.appointments.update(status="cancelled"),
    "delete_visits": lambda patient, other, day: patient.appointments.all().delete(),
    "take_visits": lambda patient, other, day: other.appointments.update(patient=patient),
    "give_visits": lambda patient, other, day: patient.appointments.update(patient=other),
    "add_exam": lambda patient, other, day: ExamFactory(patient=patient, exam_date=get_date(day)),
    "withdraw_exams": lambda patient, other, day: patient.exams.update(entered_in_error_at=timezone.now()),
    "give_exams": lambda patient, other, day: patient.exams.update(patient=other),
    "archive": lambda patient, other, day: patient.practice.patients.filter(id=patient.id).update(archived=day % 2),
    "replace_recall": lambda patient, other, day: patient.recalls.update(is_current=False),
    "restore_recall": lambda patient, other, day: patient.recalls.update(is_current=True),
}


def is_outstanding_by_records(recall_id):
    recall = Recall.objects.get(id=recall_id)
    patient, start_date = recall.patient, recall.window_start_date
    attended_visits = patient.appointments.filter(status__in=ATTENDED_STATUSES)
    return recall.is_current and not (
        patient.archived
        or patient.appointments.filter(status__in=ACTIVE_STATUSES, end_at__gt=timezone.now()).exists()
        or any(visit.start_at.astimezone(patient.practice.zone).date() >= start_date for visit in attended_visits)
        or patient.exams.filter(exam_date__gte=start_date, entered_in_error_at=None).exists()
    )


@pytest.mark.django_db
# The fixture only sets the clock.
@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.lists(
        st.tuples(st.sampled_from(list(OPERATIONS)), st.integers(-35, 10)),
        min_size=6,
        max_size=10,
        unique_by=lambda step: step[1],
    )
)
def test_outstanding_recalls_follow_the_records_after_any_changes(steps):
    patient = PatientFactory()
    other, recall = PatientFactory(practice=patient.practice), create_recall(patient)

    for name, day_offset in steps:
        OPERATIONS[name](patient, other, day_offset)

        assert get_outstanding_recalls(patient.practice).exists() == is_outstanding_by_records(recall.id)


def test_saving_a_stale_instance_keeps_the_copied_values(patient):
    recall = create_recall(patient)
    create_visit(patient, 5)

    recall.save()

    assert not get_outstanding_recalls(patient.practice).exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_visits_all_reach_the_recall(patient):
    recall = create_recall(patient)

    visits = run_concurrently([partial(create_visit, patient, day_offset) for day_offset in range(1, 7)])

    recall.refresh_from_db()
    assert recall.booked_until == visits[-1].end_at


def test_migration_copies_the_activity_of_existing_recalls(patient):
    recall = create_recall(patient)

    with revert_migrations("recalls", "0001_initial"):
        visit = create_visit(patient, 5)

    recall.refresh_from_db()
    assert recall.booked_until == visit.end_at
