from datetime import date

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from patients.models import Patient
from patients.search import find_search_words
from patients.services import bulk_create_patients
from tests.support.factories import PatientFactory


def search_names(client, text, **query):
    return [row["fullName"] for row in client.get("/patients", {"q": text, **query}).json()["results"]]


@pytest.mark.parametrize(
    ("full_name", "text"),
    [
        ("Marie Bélanger", "bela"),
        ("Marie Bélanger", "Béla"),
        ("Marie Bélanger", "BELANGER, m"),
        ("Simon O'Grady", "O’Grady"),
        ("Simon O'Grady", "ogr"),
        ("Simon O’Grady", "grady"),
        ("Anne-Marie Roy", "annemarie"),
        ("Anne-Marie Roy", "marie anne"),
        ("Ingrid Sørensen", "soren"),
        ("Иван Петров", "петр"),
        ("Mary Martin", "mar"),
    ],
)
def test_search_finds_patient_once_by_word_starts(owner_client, practice, full_name, text):
    PatientFactory(practice=practice, full_name=full_name)
    PatientFactory(practice=practice, full_name="Zed Quill")

    assert search_names(owner_client, text) == [full_name]


@pytest.mark.parametrize("text", ["langer", "marie chen", "31/02/1990", "chen 02/03/1984"])
def test_search_needs_every_word_to_match(owner_client, practice, text):
    PatientFactory(practice=practice, full_name="Marie Bélanger")

    assert search_names(owner_client, text) == []


@pytest.mark.parametrize(
    "text", ["1984-03-22", "22/03/1984", "3/22/84", "22.3.1984", "22 March 1984", "Mar 22nd, 1984", "22031984"]
)
def test_search_finds_date_of_birth(owner_client, practice, text):
    PatientFactory(practice=practice, full_name="Maya Chen", date_of_birth=date(1984, 3, 22))
    PatientFactory(practice=practice, date_of_birth=date(1984, 3, 23))

    assert search_names(owner_client, text) == ["Maya Chen"]


def test_ambiguous_date_finds_both_readings_and_a_name_narrows_them(owner_client, practice):
    PatientFactory(practice=practice, full_name="Ann Lee", date_of_birth=date(2010, 1, 2))
    PatientFactory(practice=practice, full_name="Bo Kim", date_of_birth=date(2010, 2, 1))

    assert search_names(owner_client, "02/01/2010") == ["Ann Lee", "Bo Kim"]
    assert search_names(owner_client, "ki 02/01/2010") == ["Bo Kim"]


@pytest.mark.parametrize("text", ["", "frank", "1984-03-02"])
def test_archived_patient_is_found_only_on_request(owner_client, practice, text):
    patient = PatientFactory(practice=practice, full_name="Frank Delaney")

    owner_client.patch(f"/patients/{patient.id}", {"archived": True})

    assert search_names(owner_client, text) == []
    assert search_names(owner_client, text, archived="true") == ["Frank Delaney"]


def test_renamed_patient_is_found_only_by_new_name(owner_client, practice):
    patient = PatientFactory(practice=practice, full_name="Maya Chen")

    owner_client.patch(f"/patients/{patient.id}", {"fullName": "Maya Rossi"})

    assert (search_names(owner_client, "chen"), search_names(owner_client, "ross")) == ([], ["Maya Rossi"])


@pytest.mark.parametrize("text", ["", "s", "sam smith", "1984-03-02"])
def test_pages_hold_each_patient_once_at_one_query_each(owner_client, practice, django_assert_num_queries, text):
    patients = [Patient(practice=practice, full_name="Sam Smith", date_of_birth=date(1984, 3, 2)) for _ in range(45)]
    bulk_create_patients(patients)

    # The other query authenticates the caller.
    with django_assert_num_queries(2):
        first_page = owner_client.get("/patients", {"q": text}).json()
    second_page = owner_client.get("/patients", {"q": text, "cursor": first_page["next"]}).json()

    found_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert sorted(found_ids) == sorted(str(patient.id) for patient in patients)
    assert second_page["next"] is None


def test_name_with_a_long_transliteration_is_indexed(owner_client, practice):
    PatientFactory(practice=practice, full_name="ﷺ双" * 75)

    assert len(search_names(owner_client, "ﷺ")) == 1


WORD_LISTS = st.lists(st.text("abc", min_size=1, max_size=3), min_size=1, max_size=4)


@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(names=st.lists(WORD_LISTS, max_size=6), prefixes=WORD_LISTS)
def test_index_agrees_with_matching_every_name(practice, names, prefixes):
    patients = [
        Patient(practice=practice, full_name=" ".join(words), date_of_birth=date(1984, 3, 2)) for words in names
    ]
    with transaction.atomic():
        bulk_create_patients(patients)
        found_ids = [
            row.patient_id for row in find_search_words(practice_id=practice.id, archived=False, prefixes=prefixes)
        ]
        transaction.set_rollback(True)

    assert sorted(found_ids) == sorted(
        patient.id
        for patient in patients
        if all(any(word.startswith(prefix) for word in patient.full_name.split()) for prefix in prefixes)
    )
