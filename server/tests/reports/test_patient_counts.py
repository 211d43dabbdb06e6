from collections import Counter
from datetime import date, datetime, timedelta

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext
from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from imports.invitations import get_invitable_patients
from imports.models import Invitation, InvitationStatus
from members.dependants import get_adulthood_date, has_ended
from members.guardianships import get_guardianship_end
from members.models import Member
from messaging.broadcasts import get_contactable_patients
from reports.models import PatientChange
from reports.patient_counts import Category, get_patient_counts, update_changed_practices, update_patient_counts
from tests.support.concurrency import run_concurrently
from tests.support.factories import GuardianshipFactory, PatientFactory, PatientMemberFactory, PracticeFactory
from tests.support.migrations import revert_migrations

CHILD_BIRTH_DATE = timezone.now().date() - timedelta(days=3650)
ADULT_BIRTH_DATE = date(1984, 3, 2)


def update_fields(patient, **values):
    patient.practice.patients.filter(id=patient.id).update(**values)


def add_account(patient):
    if not Member.objects.filter(patient=patient).exists():
        PatientMemberFactory(practice=patient.practice, patient=patient)


def add_guardian(patient):
    GuardianshipFactory(member__practice=patient.practice, patient=patient, approved_on=None)


def save_invitation(patient, status):
    Invitation.objects.update_or_create(practice=patient.practice, patient=patient, defaults={"status": status})


def replace_patient(patient):
    patient.practice.patients.filter(id=patient.id).delete()
    PatientFactory(practice=patient.practice, email="new@example.com")


OPERATIONS = {
    "archive": lambda patient: update_fields(patient, archived=not patient.archived),
    "toggle_email": lambda patient: update_fields(patient, email="" if patient.email else "maya@example.com"),
    "become_child": lambda patient: update_fields(patient, date_of_birth=CHILD_BIRTH_DATE),
    "become_adult": lambda patient: update_fields(patient, date_of_birth=ADULT_BIRTH_DATE),
    "add_account": add_account,
    "delete_account": lambda patient: Member.objects.filter(patient=patient).delete(),
    "add_guardian": add_guardian,
    "renew_guardians": lambda patient: patient.guardianships.update(approved_on=patient.practice.get_local_date()),
    "delete_guardians": lambda patient: patient.guardianships.all().delete(),
    "request_invitation": lambda patient: save_invitation(patient, InvitationStatus.REQUESTED),
    "queue_invitation": lambda patient: save_invitation(patient, InvitationStatus.QUEUED),
    "send_invitation": lambda patient: save_invitation(patient, InvitationStatus.SENT),
    "delete_invitation": lambda patient: Invitation.objects.filter(patient=patient).delete(),
    "replace": replace_patient,
}


def has_app_access(patient):
    today = patient.practice.get_local_date()
    end_dates = map(get_guardianship_end, patient.guardianships.all())
    return hasattr(patient, "member") or any(not has_ended(end_date, today) for end_date in end_dates)


def count_from_records(practice):
    """Count with the selectors that broadcasts and bulk invites use."""
    contactable = get_contactable_patients(practice.id)
    return Counter(
        {
            Category.CONTACTABLE: contactable.count(),
            Category.HAS_APP_ACCESS: sum(map(has_app_access, contactable)),
            Category.UNINVITED: get_invitable_patients(practice.id).filter(invitation__isnull=True).count(),
            Category.INVITATION_REQUESTED: practice.invitations.filter(status=InvitationStatus.REQUESTED).count(),
            Category.INVITATION_SENT: practice.invitations.filter(status=InvitationStatus.SENT).count(),
        }
    )


@pytest.mark.django_db
@settings(max_examples=40)
@given(st.lists(st.tuples(st.sampled_from(list(OPERATIONS)), st.integers(0, 1)), min_size=8, max_size=12))
def test_counts_equal_the_records_after_any_changes(steps):
    practice = PracticeFactory()
    for date_of_birth in [CHILD_BIRTH_DATE, ADULT_BIRTH_DATE]:
        PatientFactory(practice=practice, date_of_birth=date_of_birth, email="maya@example.com")

    for name, patient_index in steps:
        OPERATIONS[name](practice.patients.order_by("created_at")[patient_index])

        assert get_patient_counts(practice) == count_from_records(practice)


@pytest.mark.parametrize("date_of_birth", [date(2012, 2, 29), date(2010, 3, 1), date(2010, 12, 31)], ids=str)
def test_guardianship_stops_counting_on_the_day_it_ends(practice, time_machine, date_of_birth):
    end_at = datetime.combine(get_adulthood_date(date_of_birth), datetime.min.time(), practice.zone).timestamp()
    add_guardian(PatientFactory(practice=practice, date_of_birth=date_of_birth))

    counts = []
    for timestamp in [end_at - 60, end_at]:
        time_machine.move_to(timestamp)
        counts.append(get_patient_counts(practice)[Category.HAS_APP_ACCESS])

    assert counts == [1, 0]


def test_counts_exclude_other_practices(practice):
    PatientFactory()
    PatientFactory(practice=practice)

    assert get_patient_counts(practice)[Category.CONTACTABLE] == 1


def test_read_after_the_periodic_update_is_one_query(practice):
    PatientFactory.create_batch(3, practice=practice)
    update_changed_practices()

    with CaptureQueriesContext(connection) as queries:
        counts = get_patient_counts(practice)

    assert (counts[Category.CONTACTABLE], len(queries)) == (3, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_changes_and_updates_keep_the_counts_exact():
    practice = PracticeFactory()
    patients = PatientFactory.create_batch(6, practice=practice, email="maya@example.com")

    def build_call(operation):
        def change_patients():
            for patient in patients:
                with transaction.atomic():
                    operation(patient)
                update_patient_counts(practice)

        return change_patients

    run_concurrently([build_call(OPERATIONS[name]) for name in ["add_account", "toggle_email", "send_invitation"]])

    assert not PatientChange.objects.exists()
    assert get_patient_counts(practice) == count_from_records(practice)


def test_migration_counts_existing_patients(practice):
    with revert_migrations("reports", "zero"):
        PatientFactory(practice=practice)
        PatientMemberFactory(practice=practice)

    assert get_patient_counts(practice) == Counter({Category.CONTACTABLE: 2, Category.HAS_APP_ACCESS: 1})
