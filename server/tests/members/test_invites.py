from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from members.models import Member
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import AccountFactory, InviteFactory, OptometristFactory, PatientFactory

INVALID_MESSAGE = "Invite no longer valid"
DETAILS = {"fullName": "Maya Chen", "dateOfBirth": "1984-03-02"}


def redeem_code(code, account=None, **details):
    return ApiClient(account or AccountFactory()).post("/invites/redeem", {"code": code, **details})


def test_acceptance_check_11_expired_invite_is_no_longer_valid(owner_client, time_machine):
    code = owner_client.post("/invites", {"role": "patient"}).json()["code"]
    time_machine.move_to(timezone.now() + timedelta(days=7, seconds=1))

    assert redeem_code(code, **DETAILS).json()["message"] == INVALID_MESSAGE


@pytest.mark.parametrize(
    ("role", "name_length", "expected_status"),
    [("patient", 150, 200), ("patient", 151, 400), ("optometrist", 100, 200), ("optometrist", 101, 400)],
)
def test_name_has_the_limit_of_the_record_that_it_creates(practice, role, name_length, expected_status):
    invite = InviteFactory(practice=practice, role=role)

    assert redeem_code(invite.code, **{**DETAILS, "fullName": "é" * name_length}).status_code == expected_status


def test_unknown_used_and_revoked_codes_get_the_same_refusal(practice):
    used_invite = InviteFactory(practice=practice, used_at=timezone.now())
    revoked_invite = InviteFactory(practice=practice, revoked=True)

    bodies = [redeem_code(code, **DETAILS).json() for code in ["AAAAAAAA", used_invite.code, revoked_invite.code]]

    assert bodies == [{"code": "invite_invalid", "message": INVALID_MESSAGE, "fields": {"code": INVALID_MESSAGE}}] * 3


def test_code_ignores_case_spaces_and_hyphens(practice):
    InviteFactory(practice=practice, code="ACDE3467")

    assert redeem_code(" ac de-3467 ", **DETAILS).status_code == 200


def test_patient_code_without_a_record_asks_for_name_and_date_of_birth(practice):
    body = redeem_code(InviteFactory(practice=practice).code).json()

    assert (body["code"], list(body["fields"])) == ("details_required", ["fullName", "dateOfBirth"])


def test_patient_code_without_a_record_never_links_an_existing_one(practice):
    account = AccountFactory()
    namesake = PatientFactory(practice=practice, full_name="Maya Chen", email=account.email)

    member = redeem_code(InviteFactory(practice=practice).code, account, **DETAILS).json()["member"]

    assert member["patientId"] != str(namesake.id)
    assert practice.patients.get(id=member["patientId"]).full_name == "Maya Chen"


def test_patient_code_for_a_record_links_it_with_its_date_of_birth(practice):
    invite = InviteFactory(practice=practice, patient=PatientFactory(practice=practice))

    assert redeem_code(invite.code, dateOfBirth="1984-03-02").json()["member"]["patientId"] == str(invite.patient_id)


@pytest.mark.parametrize(("wrong_date_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_dates_revoke_the_code(practice, wrong_date_count, expected_status):
    invite = InviteFactory(practice=practice, patient=PatientFactory(practice=practice))
    for _ in range(wrong_date_count):
        redeem_code(invite.code, dateOfBirth="1990-01-01")

    assert redeem_code(invite.code, dateOfBirth="1984-03-02").status_code == expected_status


def test_optometrist_code_links_its_profile(practice):
    invite = InviteFactory(practice=practice, role="optometrist", optometrist=OptometristFactory(practice=practice))

    assert redeem_code(invite.code).json()["member"]["optometristId"] == str(invite.optometrist_id)


def test_optometrist_code_without_a_profile_creates_one(practice):
    redeem_code(InviteFactory(practice=practice, role="optometrist").code, fullName="Dr. Priya Raman")

    assert practice.optometrists.get().display_name == "Dr. Priya Raman"


def test_optometrist_cannot_invite_staff(optometrist_client):
    assert optometrist_client.post("/invites", {"role": "admin"}).status_code == 403


def test_optometrist_does_not_see_staff_codes(practice, optometrist_client):
    InviteFactory(practice=practice, role="admin")

    assert optometrist_client.get("/invites").json()["results"] == []


def test_patient_with_an_account_cannot_be_invited(owner_client, patient_member):
    response = owner_client.post("/invites", {"role": "patient", "targetId": patient_member.patient_id})

    assert response.json()["code"] == "already_linked"


def test_revoked_invite_leaves_the_pending_list(practice, owner_client):
    revoked_invite, pending_invite = InviteFactory.create_batch(2, practice=practice)

    owner_client.delete(f"/invites/{revoked_invite.id}")

    assert [invite["code"] for invite in owner_client.get("/invites").json()["results"]] == [pending_invite.code]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_redemptions_of_one_code_admit_one_account(practice):
    body = {"code": InviteFactory(practice=practice).code, **DETAILS}
    calls = [partial(ApiClient(AccountFactory()).post, "/invites/redeem", body) for _ in range(8)]

    statuses = sorted(response.status_code for response in run_concurrently(calls))

    assert statuses == [200] + [400] * 7
    assert Member.objects.count() == 1
