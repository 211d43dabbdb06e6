import pytest

from accounts.models import Account
from members.models import Member
from patients.models import Patient
from tests.support.client import ApiClient
from tests.support.factories import AdminFactory, InviteFactory, OptometristMemberFactory


@pytest.fixture
def admin(practice):
    return OptometristMemberFactory(practice=practice, role="admin")


def test_staff_list_leaves_out_patients(owner, owner_client, optometrist_member, patient_member):
    ids = [member["id"] for member in owner_client.get("/staff").json()["results"]]

    assert ids == [str(owner.id), str(optometrist_member.id)]


def test_removal_ends_the_members_sessions(owner_client, optometrist_member, optometrist_client):
    owner_client.delete(f"/staff/{optometrist_member.id}")

    assert optometrist_client.get("/me").status_code == 401


def test_removal_revokes_the_invites_that_the_member_created(practice, owner_client, admin):
    InviteFactory(practice=practice, role="admin", created_by=admin)

    owner_client.delete(f"/staff/{admin.id}")

    assert owner_client.get("/invites").json()["results"] == []


def test_only_the_owner_removes_an_admin(practice, admin):
    assert ApiClient(AdminFactory(practice=practice).account).delete(f"/staff/{admin.id}").status_code == 403


def test_only_the_owner_demotes_an_admin(practice, admin):
    client = ApiClient(AdminFactory(practice=practice).account)

    assert client.put(f"/staff/{admin.id}/role", {"role": "optometrist"}).status_code == 403


def test_owner_demotes_an_admin_who_has_a_profile(owner_client, admin):
    assert owner_client.put(f"/staff/{admin.id}/role", {"role": "optometrist"}).json()["role"] == "optometrist"


def test_admin_without_a_profile_cannot_become_an_optometrist(practice, owner_client):
    response = owner_client.put(f"/staff/{AdminFactory(practice=practice).id}/role", {"role": "optometrist"})

    assert response.json()["code"] == "profile_required"


def test_owner_cannot_be_removed(owner, owner_client):
    assert owner_client.delete(f"/staff/{owner.id}").json()["code"] == "owner_cannot_leave"


def test_ownership_moves_to_another_admin(owner_client, admin):
    owner_client.post(f"/staff/{admin.id}/ownership")

    assert Member.objects.get(is_owner=True) == admin


def test_ownership_cannot_move_to_an_optometrist(owner_client, optometrist_member):
    assert owner_client.post(f"/staff/{optometrist_member.id}/ownership").json()["code"] == "admin_required"


def test_patient_who_deletes_their_account_leaves_the_record(patient_member, patient_client):
    patient_client.delete("/me")

    assert not Account.objects.filter(id=patient_member.account_id).exists()
    assert Patient.objects.filter(id=patient_member.patient_id).exists()
