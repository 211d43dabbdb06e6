from datetime import date

from tests.duplicates.support import list_duplicate_pairs, merge_records
from tests.support.factories import PatientFactory


def get_duplicate_id(client, patient):
    return client.get(f"/patients/{patient.id}/record").json()["duplicateId"]


def test_same_name_and_date_of_birth_is_flagged_on_both_records(optometrist_client, survivor, duplicate):
    assert get_duplicate_id(optometrist_client, survivor) == str(duplicate.id)
    assert get_duplicate_id(optometrist_client, duplicate) == str(survivor.id)


def test_list_pairs_a_record_with_the_oldest_of_its_practice(owner_client, practice, survivor, duplicate):
    PatientFactory(practice=practice, full_name=survivor.full_name, date_of_birth=date(1950, 1, 1))
    PatientFactory(full_name=survivor.full_name)

    assert list_duplicate_pairs(owner_client) == [(str(survivor.id), str(duplicate.id))]


def test_different_people_are_no_longer_flagged(owner_client, survivor, duplicate):
    owner_client.delete(f"/patients/{survivor.id}/duplicates/{duplicate.id}")

    assert list_duplicate_pairs(owner_client) == []
    assert [get_duplicate_id(owner_client, patient) for patient in (survivor, duplicate)] == [None, None]


def test_different_person_stays_different_after_a_merge(owner_client, practice, survivor, duplicate):
    namesake = PatientFactory(practice=practice, full_name=survivor.full_name)
    owner_client.delete(f"/patients/{namesake.id}/duplicates/{duplicate.id}")

    merge_records(owner_client, survivor, duplicate)

    assert list_duplicate_pairs(owner_client) == []


def test_names_with_one_transliteration_are_not_flagged(owner_client, practice):
    for full_name in ["王芳", "王方"]:
        PatientFactory(practice=practice, full_name=full_name, date_of_birth=date(2015, 3, 1))

    assert list_duplicate_pairs(owner_client) == []
