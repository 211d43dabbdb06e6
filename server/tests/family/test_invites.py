from datetime import date, datetime

import pytest
import time_machine

from members.guardianships import MAX_DEPENDANT_COUNT
from members.models import Member
from members.redemption import MAX_WRONG_DATE_COUNT
from tests.family.support import get_birth_date, list_dependant_names, list_links
from tests.support.client import ApiClient
from tests.support.factories import (
    AccountFactory,
    GuardianshipFactory,
    InviteFactory,
    PatientFactory,
    PatientMemberFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def record(practice):
    return PatientFactory(practice=practice, full_name="Leo Chen", date_of_birth=get_birth_date(9))


@pytest.fixture
def new_client():
    return ApiClient(AccountFactory())


def create_body(patient, *, for_guardian=True):
    invite = InviteFactory(practice=patient.practice, patient=patient, for_guardian=for_guardian)
    return {"code": invite.code, "dateOfBirth": patient.date_of_birth, "guardianName": "Maya Chen"}


def redeem_invite(client, body):
    return client.post("/invites/redeem", body).json()


def test_new_account_becomes_a_guardian_and_not_the_patient(owner_client, new_client, record):
    code = owner_client.post("/invites", {"role": "patient", "targetId": record.id, "forGuardian": True}).json()["code"]

    me = redeem_invite(new_client, {"code": code, "dateOfBirth": record.date_of_birth, "guardianName": "Maya Chen"})

    assert (me["member"]["patientId"], me["dependants"][0]["patientId"]) == (None, str(record.id))
    assert list_links(owner_client, record)[0]["guardianName"] == "Maya Chen"


def test_guardian_invite_needs_a_record(owner_client):
    assert list(owner_client.post("/invites", {"role": "patient", "forGuardian": True}).json()["fields"]) == [
        "targetId"
    ]


def test_guardian_invite_asks_a_new_account_for_its_name_and_the_date(new_client, record):
    assert list(redeem_invite(new_client, {"code": create_body(record)["code"]})["fields"]) == [
        "guardianName",
        "dateOfBirth",
    ]


def test_existing_patient_gains_a_dependant_and_keeps_their_record(patient_member, patient_client, record):
    me = redeem_invite(patient_client, create_body(record))

    assert (me["member"]["patientId"], len(me["dependants"])) == (str(patient_member.patient_id), 1)


def test_carer_of_an_adult_with_an_account_has_no_end_date(practice, new_client):
    adult = PatientMemberFactory(practice=practice).patient

    assert redeem_invite(new_client, create_body(adult))["dependants"][0]["endsOn"] is None


def test_invite_for_a_child_is_invalid_once_they_are_18(practice):
    with time_machine.travel(datetime.fromisoformat("2030-06-13T12:00:00Z")):
        body = create_body(PatientFactory(practice=practice, date_of_birth=date(2012, 6, 15)))
    with time_machine.travel(datetime.fromisoformat("2030-06-15T12:00:00Z")):
        assert redeem_invite(ApiClient(AccountFactory()), body)["code"] == "invite_invalid"


def test_invite_does_not_undo_an_early_renewal(patient_member, patient_client, record):
    GuardianshipFactory(member=patient_member, patient=record, approved_on=get_birth_date(-9))

    assert redeem_invite(patient_client, create_body(record))["dependants"][0]["endsOn"] is None


def test_patient_cannot_become_their_own_guardian(patient_member, patient_client):
    assert redeem_invite(patient_client, create_body(patient_member.patient))["code"] == "own_record"


def test_guardian_cannot_become_their_dependant(practice, record):
    guardian = GuardianshipFactory(member__practice=practice, patient=record).member

    assert (
        redeem_invite(ApiClient(guardian.account), create_body(record, for_guardian=False))["code"] == "already_member"
    )


def test_guardian_can_later_become_a_patient(practice, record):
    client = ApiClient(GuardianshipFactory(member__practice=practice, patient=record).member.account)
    own_record = PatientFactory(practice=practice)

    me = redeem_invite(client, create_body(own_record, for_guardian=False))

    assert (me["member"]["patientId"], len(me["dependants"])) == (str(own_record.id), 1)


def test_invite_past_the_limit_is_refused_and_stays_usable(patient_member, patient_client, new_client, record):
    GuardianshipFactory.create_batch(MAX_DEPENDANT_COUNT, member=patient_member)
    body = create_body(record)

    assert redeem_invite(patient_client, body)["code"] == "dependant_limit"
    assert len(redeem_invite(new_client, body)["dependants"]) == 1


def test_patient_joining_leaves_a_guardian_invite_valid(patient_client, new_client, record):
    guardian_body = create_body(record)
    redeem_invite(new_client, create_body(record, for_guardian=False))

    assert len(redeem_invite(patient_client, guardian_body)["dependants"]) == 1


def test_general_invite_lets_a_parent_join_for_a_child(practice, new_client):
    child = {"fullName": "Leo Chen", "dateOfBirth": get_birth_date(9)}

    me = redeem_invite(
        new_client, {"code": InviteFactory(practice=practice).code, "forChild": True, "guardianName": "Maya", **child}
    )

    assert me["member"]["patientId"] is None
    assert list_dependant_names(new_client) == ["Leo Chen"]


def test_joining_for_an_adult_child_creates_no_member(practice, new_client):
    child = {"fullName": "Leo Chen", "dateOfBirth": get_birth_date(19)}

    error = redeem_invite(
        new_client, {"code": InviteFactory(practice=practice).code, "forChild": True, "guardianName": "Maya", **child}
    )

    assert list(error["fields"]) == ["dateOfBirth"]
    assert not Member.objects.exists()


@pytest.mark.parametrize("for_guardian", [True, False])
def test_preview_names_the_record_and_links_nothing(new_client, record, for_guardian):
    preview = new_client.post("/invites/preview", create_body(record, for_guardian=for_guardian)).json()

    assert preview == {"targetName": "Leo Chen", "forGuardian": for_guardian}
    assert not Member.objects.exists()


def test_wrong_dates_in_previews_reveal_no_name_and_revoke_the_invite(new_client, record):
    body = create_body(record)
    for _ in range(MAX_WRONG_DATE_COUNT):
        assert b"Leo" not in new_client.post("/invites/preview", {**body, "dateOfBirth": "2001-01-01"}).content

    assert redeem_invite(new_client, body)["code"] == "invite_invalid"
