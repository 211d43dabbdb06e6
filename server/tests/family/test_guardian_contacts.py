from datetime import date

import pytest
from django.db import connection

from core.events import get_staff_group
from members import memberships
from members.models import Member
from tests.duplicates.support import merge_records
from tests.family.support import get_birth_date, list_links
from tests.recalls.factories import RecallFactory
from tests.scheduling.factories import AppointmentFactory
from tests.support.client import ApiClient
from tests.support.factories import (
    AccountFactory,
    GuardianFactory,
    GuardianshipFactory,
    InviteFactory,
    PatientFactory,
    PatientMemberFactory,
    ServiceFactory,
)
from waitlist.models import WaitlistEntry

pytestmark = pytest.mark.django_db

PHONE = "+12075550177"
CONTACT = {"name": "Grace Guardian", "phone": PHONE}


@pytest.fixture
def record(practice):
    return PatientFactory(practice=practice, date_of_birth=get_birth_date(9), phone="")


def add_guardian(patient, phone=PHONE, **link_fields):
    guardian = GuardianFactory(practice=patient.practice, guardian_phone=phone)
    return GuardianshipFactory(member=guardian, patient=patient, **link_fields).member


def get_visit(client, patient):
    appointment = AppointmentFactory(practice=patient.practice, patient=patient)
    return client.get(f"/appointments/{appointment.id}").json()


def test_visit_of_a_patient_without_a_phone_names_the_first_guardian_who_has_one(owner_client, record):
    add_guardian(record, phone="")
    add_guardian(record)
    add_guardian(record, phone="+12075550188")

    assert get_visit(owner_client, record)["guardianContact"] == CONTACT


def test_guardian_who_is_a_patient_is_called_on_the_phone_of_their_record(practice, owner_client, record):
    parent = PatientMemberFactory(practice=practice, patient__full_name="Maya Chen", patient__phone="2075550142")
    GuardianshipFactory(member=parent, patient=record)

    assert get_visit(owner_client, record)["guardianContact"] == {"name": "Maya Chen", "phone": "2075550142"}


def test_archived_guardian_is_not_called(practice, owner_client, record):
    parent = PatientMemberFactory(practice=practice, patient__phone=PHONE, patient__archived=True)
    GuardianshipFactory(member=parent, patient=record)

    assert get_visit(owner_client, record)["guardianContact"] is None


def test_patient_with_a_phone_is_called_directly(practice, owner_client):
    patient = PatientFactory(practice=practice, phone="2075550142")
    add_guardian(patient)

    assert get_visit(owner_client, patient)["guardianContact"] is None


def test_guardian_whose_access_has_ended_is_not_called(practice, owner_client):
    adult = PatientFactory(practice=practice, date_of_birth=date(2000, 1, 1), phone="")
    add_guardian(adult, approved_on=date(2010, 1, 1))

    assert get_visit(owner_client, adult)["guardianContact"] is None


def test_guardian_does_not_get_the_phone_of_another_guardian(record):
    add_guardian(record)
    client = ApiClient(add_guardian(record, phone="").account)

    assert "guardianContact" not in get_visit(client, record)


def test_recall_names_the_guardian(owner_client, record):
    add_guardian(record)
    RecallFactory(patient=record)

    assert owner_client.get("/recalls").json()["results"][0]["guardianContact"] == CONTACT


def test_waitlist_entry_names_the_guardian_to_staff_only(practice, owner_client, record):
    guardian_client = ApiClient(add_guardian(record).account)
    WaitlistEntry.objects.create(practice=practice, patient=record, service=ServiceFactory(practice=practice))

    assert owner_client.get("/waitlist").json()["results"][0]["guardianContact"] == CONTACT
    assert "guardianContact" not in guardian_client.get("/waitlist").json()["results"][0]


def test_guardian_gives_a_phone_when_joining(practice, owner_client, record):
    invite = InviteFactory(practice=practice, patient=record, for_guardian=True)
    details = {"dateOfBirth": record.date_of_birth, "guardianName": "Grace", "guardianPhone": "+1 (207) 555-0177"}

    ApiClient(AccountFactory()).post("/invites/redeem", {"code": invite.code, **details})

    assert list_links(owner_client, record)[0]["guardianPhone"] == PHONE


def test_guardian_changes_their_phone(owner_client, record):
    client = ApiClient(add_guardian(record, phone="").account)

    client.patch("/me", {"guardianPhone": PHONE})

    assert get_visit(owner_client, record)["guardianContact"] == CONTACT


def test_changed_phone_refreshes_the_appointments_of_staff(practice, record, monkeypatch):
    client, events = ApiClient(add_guardian(record).account), []
    monkeypatch.setattr(memberships, "publish_change", lambda groups, resources: events.append((groups, resources)))

    client.patch("/me", {"guardianPhone": "2075550142"})

    assert ([get_staff_group(practice.id)], ["patients", "appointments"]) in events


def test_guardian_who_becomes_a_patient_keeps_their_phone(practice, owner_client, record):
    client = ApiClient(add_guardian(record).account)
    details = {"fullName": "Grace Guardian", "dateOfBirth": "1984-03-02"}

    client.post("/invites/redeem", {"code": InviteFactory(practice=practice).code, **details})

    assert get_visit(owner_client, record)["guardianContact"] == CONTACT


def test_guardian_whose_record_is_deleted_keeps_its_phone(practice, owner_client, record):
    parent = PatientMemberFactory(
        practice=practice, guardian_phone="2075550100", patient__full_name="Grace Guardian", patient__phone=PHONE
    )
    GuardianshipFactory(member=parent, patient=record)

    owner_client.post(f"/patients/{parent.patient_id}/deletion", {"confirmedName": "Grace Guardian"})

    assert get_visit(owner_client, record)["guardianContact"] == CONTACT


def test_guardian_whose_record_is_merged_into_another_login_keeps_its_phone(practice, owner_client, record):
    identity = {"patient__full_name": "Grace Guardian", "patient__date_of_birth": date(1984, 3, 2)}
    survivor = PatientMemberFactory(practice=practice, **identity).patient
    parent = PatientMemberFactory(practice=practice, patient__phone=PHONE, **identity)
    GuardianshipFactory(member=parent, patient=record)

    merge_records(owner_client, survivor, parent.patient)

    assert get_visit(owner_client, record)["guardianContact"] == CONTACT


def test_process_that_predates_the_phone_column_can_write_a_member(owner):
    with connection.cursor() as cursor:
        # An INSERT that omits the column stores the same value.
        cursor.execute("UPDATE members_member SET guardian_phone = DEFAULT")

    assert Member.objects.get().guardian_phone == ""
