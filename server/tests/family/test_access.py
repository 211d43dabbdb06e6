from datetime import date, datetime, timedelta

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from core.database import save_changes
from members.dependants import ADULT_AGE, get_end_date, has_ended
from members.guardianships import MAX_DEPENDANT_COUNT
from patients.audit import describe_audit_entry
from patients.models import AuditEntry
from tests.family.support import get_birth_date, list_dependants, list_links, set_care_access
from tests.messaging.factories import MessageFactory
from tests.support.client import ApiClient
from tests.support.factories import GuardianshipFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def ended_guardianship(guardianship):
    save_changes(guardianship, {"can_read_care": True})
    save_changes(guardianship.patient, {"date_of_birth": get_birth_date(19)})
    return guardianship


def renew_link(staff_client, guardianship):
    return staff_client.post(f"/guardianships/{guardianship.id}/renewal")


@given(st.dates(date(1990, 1, 1), date(2030, 1, 1)), st.integers(-3, 3))
def test_link_ends_exactly_when_the_age_is_18(date_of_birth, day_offset):
    today = date_of_birth + timedelta(days=6574 + day_offset)
    age = today.year - date_of_birth.year - ((today.month, today.day) < (date_of_birth.month, date_of_birth.day))

    assert has_ended(get_end_date(date_of_birth, None), today) == (age >= ADULT_AGE)


@pytest.mark.parametrize(
    ("date_of_birth", "instant", "expected_count"),
    [
        ("2012-06-15", "2030-06-14T23:59:00-04:00", 1),
        ("2012-06-15", "2030-06-15T00:00:00-04:00", 0),
        ("2012-02-29", "2030-02-28T23:59:00-05:00", 1),
        ("2012-02-29", "2030-03-01T00:00:00-05:00", 0),
    ],
)
def test_access_ends_at_midnight_in_the_practice_zone(date_of_birth, instant, expected_count):
    with time_machine.travel(datetime.fromisoformat(instant), tick=False):
        guardian = GuardianshipFactory(
            patient__date_of_birth=date.fromisoformat(date_of_birth), approved_on=None
        ).member

        assert len(list_dependants(ApiClient(guardian.account))) == expected_count


def test_corrected_date_of_birth_ends_access(owner_client, patient_client, child):
    owner_client.patch(f"/patients/{child.id}", {"dateOfBirth": get_birth_date(19)})

    assert list_dependants(patient_client) == []


def test_adult_corrected_to_a_child_gets_an_end_date(owner_client, patient_member, patient_client):
    patient = GuardianshipFactory(member=patient_member).patient

    owner_client.patch(f"/patients/{patient.id}", {"dateOfBirth": get_birth_date(9)})

    assert list_dependants(patient_client)[0]["endsOn"] == get_birth_date(9 - ADULT_AGE).isoformat()


def test_staff_see_an_ended_link_on_both_records(owner_client, patient_member, ended_guardianship):
    [link] = list_links(owner_client, ended_guardianship.patient)

    assert (link["hasEnded"], link["canRenew"], link["canReadCare"]) == (True, True, False)
    assert list_links(owner_client, patient_member.patient) == [link]


def test_renewal_restores_booking_without_care_access(owner_client, patient_client, ended_guardianship):
    renew_link(owner_client, ended_guardianship)

    [dependant] = list_dependants(patient_client)
    assert (dependant["endsOn"], dependant["canReadCare"]) == (None, False)


def test_renewal_shortly_before_the_birthday_prevents_the_end(practice, owner_client, patient_client, guardianship):
    date_of_birth = practice.get_local_date() - timedelta(days=6574 - 30)
    save_changes(guardianship.patient, {"date_of_birth": date_of_birth})

    renew_link(owner_client, guardianship)

    assert list_dependants(patient_client)[0]["endsOn"] is None


def test_renewal_years_before_the_birthday_is_refused(owner_client, guardianship):
    assert renew_link(owner_client, guardianship).json()["code"] == "renewal_too_early"


def test_renewal_respects_the_dependant_limit(owner_client, patient_member, ended_guardianship):
    GuardianshipFactory.create_batch(MAX_DEPENDANT_COUNT, member=patient_member)

    assert renew_link(owner_client, ended_guardianship).json()["code"] == "dependant_limit"


def test_care_access_cannot_be_granted_on_an_ended_link(owner_client, ended_guardianship):
    assert set_care_access(owner_client, ended_guardianship, can_read_care=True).json()["code"] == "guardianship_ended"


@pytest.mark.parametrize("can_read_care", [False, True])
def test_staff_learn_whether_a_guardian_can_read_messages(owner_client, child, guardianship, can_read_care):
    set_care_access(owner_client, guardianship, can_read_care=can_read_care)

    assert owner_client.get(f"/patients/{child.id}").json()["hasCareGuardian"] is can_read_care


def test_every_staff_change_is_audited(owner_client, ended_guardianship):
    renew_link(owner_client, ended_guardianship)
    set_care_access(owner_client, ended_guardianship, can_read_care=True)
    set_care_access(owner_client, ended_guardianship, can_read_care=False)
    owner_client.delete(f"/guardianships/{ended_guardianship.id}")

    entries = AuditEntry.objects.filter(patient_id=ended_guardianship.patient_id).order_by("id")
    assert list(map(describe_audit_entry, entries)) == [
        "Renewed a guardian’s access",
        "Granted a guardian’s access to care",
        "Revoked a guardian’s access to care",
        "Revoked a guardian’s access",
    ]


@pytest.mark.parametrize(
    ("can_read_care", "expected_subjects"),
    [(False, ["Broadcast", "Notice"]), (True, ["Broadcast", "Notice", "Personal"])],
)
def test_only_personal_messages_need_care_access(
    practice, owner_client, patient_client, child, guardianship, can_read_care, expected_subjects
):
    MessageFactory(practice=practice, patient=None, subject="Broadcast")
    MessageFactory(practice=practice, patient=child, subject="Notice", kind="booked")
    MessageFactory(practice=practice, patient=child, subject="Personal")
    set_care_access(owner_client, guardianship, can_read_care=can_read_care)

    messages = patient_client.get("/messages", {"patientId": child.id}).json()["results"]
    unread_count = patient_client.get("/messages/unread-count", {"patientId": child.id}).json()["unreadCount"]

    assert sorted(message["subject"] for message in messages) == expected_subjects
    assert unread_count == len(expected_subjects)


@pytest.mark.parametrize(("can_read_care", "expected_count"), [(False, 1), (True, 2)])
def test_other_unread_count_covers_a_dependants_readable_messages(
    practice, patient_client, child, guardianship, can_read_care, expected_count
):
    MessageFactory(practice=practice, patient=None)
    MessageFactory(practice=practice, patient=child, kind="booked")
    MessageFactory(practice=practice, patient=child)
    read_notice = MessageFactory(practice=practice, patient=child, kind="moved")
    patient_client.post(f"/messages/{read_notice.id}/read?patientId={child.id}")
    save_changes(guardianship, {"can_read_care": can_read_care})

    counts = patient_client.get("/messages/unread-count").json()

    assert counts == {"unreadCount": 1, "otherUnreadCount": expected_count}


def test_audience_counts_a_dependant_with_two_guardians_once(practice, owner_client, child):
    GuardianshipFactory(member__practice=practice, patient=child)

    assert owner_client.get("/messages/audience").json() == {"recipientCount": 2, "accountCount": 2}


def test_audience_ignores_an_ended_link(owner_client, ended_guardianship):
    assert owner_client.get("/messages/audience").json() == {"recipientCount": 2, "accountCount": 1}
