from functools import partial

import pytest

from members.models import Guardianship
from messaging.models import MessageRead
from tests.care.factories import PlanFactory
from tests.duplicates.support import merge_records
from tests.messaging.factories import MessageFactory
from tests.scheduling.factories import AppointmentFactory
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import GuardianFactory, GuardianshipFactory, PatientFactory, PatientMemberFactory


def test_chosen_details_stay(owner_client, practice, survivor, duplicate):
    merge_records(owner_client, survivor, duplicate, ["email"])

    assert list(practice.patients.values_list("id", "full_name", "email", "phone")) == [
        (survivor.id, "Marie Bélanger", "marie@example.com", "+12075550101")
    ]


def test_login_of_the_duplicate_opens_the_survivor(owner_client, practice, survivor, duplicate):
    client = ApiClient(PatientMemberFactory(practice=practice, patient=duplicate).account)

    merge_records(owner_client, survivor, duplicate)

    assert client.get("/me").json()["member"]["patientId"] == str(survivor.id)


def test_both_logins_read_the_merged_care(owner_client, practice, survivor, duplicate):
    members = [PatientMemberFactory(practice=practice, patient=patient) for patient in (survivor, duplicate)]
    PlanFactory(patient=survivor)
    PlanFactory(patient=duplicate)

    merge_records(owner_client, survivor, duplicate)

    responses = [ApiClient(member.account).get("/plans", {"patientId": survivor.id}) for member in members]
    assert [len(response.json()["results"]) for response in responses] == [2, 2]


def test_guardian_of_both_records_keeps_one_link_with_the_wider_access(owner_client, practice, survivor, duplicate):
    guardian = GuardianFactory(practice=practice)
    GuardianshipFactory(member=guardian, patient=survivor)
    GuardianshipFactory(member=guardian, patient=duplicate, can_read_care=True)

    merge_records(owner_client, survivor, duplicate)

    assert list(guardian.guardianships.values_list("patient_id", "can_read_care")) == [(survivor.id, True)]


@pytest.mark.parametrize("is_reversed", [False, True])
def test_nobody_becomes_their_own_guardian(owner_client, practice, survivor, duplicate, is_reversed):
    own_record, dependant = (duplicate, survivor) if is_reversed else (survivor, duplicate)
    GuardianshipFactory(member=PatientMemberFactory(practice=practice, patient=own_record), patient=dependant)

    merge_records(owner_client, survivor, duplicate)

    assert not Guardianship.objects.exists()


def test_overlapping_appointments_block_the_merge(owner_client, practice, survivor, duplicate):
    appointment = AppointmentFactory(practice=practice, patient=survivor)
    AppointmentFactory(practice=practice, patient=duplicate, start_at=appointment.start_at)

    response = merge_records(owner_client, survivor, duplicate)

    assert (response.status_code, response.json()["code"]) == (409, "patient_overlap")
    assert practice.patients.count() == 2


def test_broadcast_that_both_records_read_counts_one_reader(owner_client, practice, survivor, duplicate):
    message = MessageFactory(practice=practice, read_count=2, recipient_count=2)
    MessageRead.objects.bulk_create(MessageRead(message=message, patient=patient) for patient in (survivor, duplicate))

    merge_records(owner_client, survivor, duplicate)

    message.refresh_from_db()
    assert (message.reads.get().patient, message.read_count) == (survivor, 1)


def test_audit_log_shows_one_merge_and_the_duplicates_entries(owner_client, survivor, duplicate):
    owner_client.get(f"/patients/{duplicate.id}/record")

    statuses = [merge_records(owner_client, survivor, duplicate).status_code for _ in range(2)]

    entries = owner_client.get(f"/patients/{survivor.id}/audit").json()["results"]
    assert statuses == [204, 204]
    assert [entry["description"] for entry in entries] == [
        "Merged the record",
        "Merged a duplicate record",
        "Viewed the record",
    ]


def test_record_is_not_merged_with_itself_or_another_person(owner_client, practice, survivor):
    others = [survivor, PatientFactory(practice=practice), PatientFactory(full_name=survivor.full_name)]

    assert [merge_records(owner_client, survivor, other).status_code for other in others] == [404, 409, 404]


@pytest.mark.django_db(transaction=True)
def test_opposite_merges_at_once_leave_one_record(owner, practice, survivor, duplicate):
    pairs = [(survivor, duplicate), (duplicate, survivor)]

    responses = run_concurrently([partial(merge_records, ApiClient(owner.account), *pair) for pair in pairs])

    assert sorted(response.status_code for response in responses) == [204, 404]
    assert practice.patients.count() == 1
