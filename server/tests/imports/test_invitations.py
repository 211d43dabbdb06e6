import re
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from core.outbox import send_due_entries
from imports import invitations
from tests.support.client import ApiClient
from tests.support.factories import AccountFactory, PatientFactory, PatientMemberFactory


@pytest.fixture
def patient(practice):
    return PatientFactory(practice=practice, email="ann@example.com")


def send_invitations(client):
    assert client.post("/invitations").status_code == 202
    send_due_entries()


def get_code(message):
    return "".join(re.search(r"\b([A-Z0-9]{4})-([A-Z0-9]{4})\b", message.body).groups())


def test_only_current_patients_with_an_address_and_no_account_are_invited(owner_client, practice, patient, mailoutbox):
    PatientFactory(practice=practice)
    PatientFactory(practice=practice, email="archived@example.com", archived=True)
    PatientMemberFactory(practice=practice, patient__email="member@example.com")
    PatientFactory(email="foreign@example.com")
    assert owner_client.get("/invitations").json()["uninvitedCount"] == 1

    send_invitations(owner_client)

    assert [message.to for message in mailoutbox] == [["ann@example.com"]]


def test_each_patient_of_a_shared_address_gets_one_code(owner_client, practice, mailoutbox, monkeypatch):
    monkeypatch.setattr(invitations, "BATCH_SIZE", 2)
    PatientFactory.create_batch(3, practice=practice, email="family@example.com")

    owner_client.post("/invitations")
    send_invitations(owner_client)
    send_invitations(owner_client)

    assert len({get_code(message) for message in mailoutbox}) == len(mailoutbox) == 3


def test_code_lasts_seven_days_from_a_delayed_email(owner_client, patient, mailoutbox, settings):
    settings.DAILY_EMAIL_QUOTA = 0
    send_invitations(owner_client)
    assert (len(mailoutbox), owner_client.get("/invitations").json()["waitingCount"]) == (0, 1)
    settings.DAILY_EMAIL_QUOTA = 1
    sent_at = timezone.now() + timedelta(days=30)

    with time_machine.travel(sent_at, tick=False):
        send_due_entries()
        body = {"code": get_code(mailoutbox[0]), "dateOfBirth": patient.date_of_birth}
        response = ApiClient(AccountFactory()).post("/invites/redeem", body)

    assert response.json()["member"]["patientId"] == str(patient.id)
    assert abs(patient.invites.get().expires_at - sent_at - timedelta(days=7)) < timedelta(seconds=1)


def test_patient_who_joins_while_the_email_waits_gets_none(owner_client, practice, patient, mailoutbox):
    owner_client.post("/invitations")
    PatientMemberFactory(practice=practice, patient=patient)

    send_due_entries()

    assert mailoutbox == []


def test_request_counts_as_waiting_until_it_is_cancelled(owner_client, patient, mailoutbox):
    owner_client.post("/invitations")
    summary = owner_client.get("/invitations").json()

    owner_client.delete("/invitations")
    send_due_entries()

    assert (summary["uninvitedCount"], summary["waitingCount"], mailoutbox) == (0, 1, [])


def test_emailed_codes_stay_off_the_invite_list(owner_client, patient):
    send_invitations(owner_client)

    assert owner_client.get("/invites").json()["results"] == []


def test_cancelling_revokes_the_codes_and_stops_the_waiting_emails(owner_client, practice, settings):
    settings.DAILY_EMAIL_QUOTA = 1
    PatientFactory.create_batch(2, practice=practice, email="family@example.com")
    send_invitations(owner_client)

    owner_client.delete("/invitations")

    summary = owner_client.get("/invitations").json()
    assert [summary[name] for name in ("sentCount", "waitingCount", "uninvitedCount")] == [1, 0, 1]
    assert not practice.invites.filter(revoked=False).exists()
