import pytest

from core.outbox import send_due_entries
from members.models import Member
from messaging.recipients import Recipients, get_recipients
from messaging.services import send_message
from patients.models import Patient
from tests.support.factories import PatientFactory, PatientMemberFactory

pytestmark = pytest.mark.django_db


def get_patient_recipients(patient):
    return get_recipients([patient.id])[patient.id]


@pytest.mark.parametrize("push_enabled", [True, False])
@pytest.mark.parametrize("email_enabled", [True, False])
def test_account_is_reached_by_its_settings(push_enabled, email_enabled):
    member = PatientMemberFactory(push_enabled=push_enabled, email_enabled=email_enabled)

    assert get_patient_recipients(member.patient) == Recipients(
        [member.id] if push_enabled else [], [member.account.email] if email_enabled else []
    )


def test_contact_address_is_preferred_to_the_sign_in_address():
    member = PatientMemberFactory(patient__email="contact@example.com")

    assert get_patient_recipients(member.patient).email_addresses == ["contact@example.com"]


@pytest.mark.parametrize(("address", "expected"), [("maya@example.com", ["maya@example.com"]), ("", [])])
def test_patient_without_an_account_gets_email_if_the_record_has_an_address(address, expected):
    assert get_patient_recipients(PatientFactory(email=address)) == Recipients([], expected)


@pytest.mark.parametrize(
    ("model", "changes", "expected_push_count", "expected_email_count"),
    [
        (Member, {"push_enabled": False}, 0, 1),
        (Member, {"email_enabled": False}, 1, 0),
        (Patient, {"email": "corrected@example.com"}, 1, 0),
        (Patient, {"archived": True}, 0, 0),
    ],
)
def test_change_after_enqueueing_applies_when_sending(
    owner, patient_member, smtp_server, push_sender, model, changes, expected_push_count, expected_email_count
):
    send_message(sender=owner, patient_id=patient_member.patient_id, subject="Glasses", body="They are ready.")
    model.objects.update(**changes)

    send_due_entries()

    assert (len(push_sender.pushes), len(smtp_server.messages)) == (expected_push_count, expected_email_count)
