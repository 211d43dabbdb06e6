from collections import Counter
from datetime import date
from functools import partial
from random import Random
from threading import Barrier

import pytest
from django.db import transaction

from core.database import save_changes
from duplicates.models import NamesakeGroup
from tests.duplicates.support import list_duplicate_pairs, merge_records
from tests.support.concurrency import run_concurrently
from tests.support.factories import PatientFactory

NAMES = ["Ann Lee", "ANN LEE", "Bo Lee"]
DATES_OF_BIRTH = [date(1984, 3, 27), date(1990, 1, 2)]


def test_counts_follow_insertions_edits_and_deletions(practice):
    random, patients = Random(0), []
    for _ in range(60):
        values = {"full_name": random.choice(NAMES), "date_of_birth": random.choice(DATES_OF_BIRTH)}
        operation = random.choice(["insert", "edit", "delete"]) if patients else "insert"
        if operation == "insert":
            patients.append(PatientFactory(practice=practice, **values))
        elif operation == "edit":
            save_changes(random.choice(patients), values)
        else:
            patients.pop().delete()

        counts = {
            (group.normalized_name, group.date_of_birth): group.patient_count for group in NamesakeGroup.objects.all()
        }
        assert counts == dict(Counter(practice.patients.values_list("normalized_name", "date_of_birth")))


@pytest.mark.django_db(transaction=True)
def test_namesakes_added_in_overlapping_transactions_are_listed(owner_client, practice):
    @transaction.atomic
    def add_patient(barrier):
        barrier.wait(timeout=10)
        PatientFactory(practice=practice, full_name="Ann Lee")

    run_concurrently([partial(add_patient, Barrier(2))] * 2)

    assert len(list_duplicate_pairs(owner_client)) == 1


def test_third_namesake_is_listed_after_the_first_merge(owner_client, practice, survivor, duplicate):
    third = PatientFactory(practice=practice, full_name=survivor.full_name)

    merge_records(owner_client, survivor, duplicate)

    assert list_duplicate_pairs(owner_client) == [(str(survivor.id), str(third.id))]
