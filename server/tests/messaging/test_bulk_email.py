from datetime import UTC, datetime
from urllib.parse import urlsplit

import pytest
from django.core.management import CommandError, call_command

from core.outbox import send_due_entries
from messaging.models import EmailOptOut
from messaging.services import send_message
from tests.support.factories import AdminFactory, PatientFactory

pytestmark = pytest.mark.django_db


def send_and_deliver(sender, patient_id=None):
    send_message(sender=sender, patient_id=patient_id, subject="Holiday hours", body="We close at noon.")
    send_due_entries()


@pytest.fixture
def exceeded_quota(practice, owner, settings, smtp_server, time_machine):
    """Five emails against a quota of two, at noon in the practice."""
    time_machine.move_to(datetime(2027, 6, 15, 16, tzinfo=UTC))
    settings.DAILY_EMAIL_QUOTA = 2
    for index in range(5):
        PatientFactory(practice=practice, email=f"patient{index}@example.com")
    send_and_deliver(owner)


@pytest.fixture
def unsubscribe_path(owner, patient_member, smtp_server):
    send_and_deliver(owner)
    email = smtp_server.messages.pop()
    url = email["List-Unsubscribe"].strip().strip("<>")
    assert url in email.get_body("plain").get_content()
    assert url in email.get_body("html").get_content()
    return urlsplit(url).path


@pytest.mark.usefixtures("exceeded_quota")
class TestQuota:
    def test_excess_waits_and_the_admin_is_told(self, smtp_server, owner_client):
        assert len(smtp_server.messages) == 2
        expected = {"dailyLimit": 2, "remainingCount": 0, "waitingCount": 3}
        assert owner_client.get("/messages/email-quota").json() == expected

    @pytest.mark.parametrize(("hour", "expected_count"), [(3, 2), (4, 4)])
    def test_quota_renews_at_midnight_in_the_practice(self, smtp_server, time_machine, hour, expected_count):
        time_machine.move_to(datetime(2027, 6, 16, hour, tzinfo=UTC))

        send_due_entries()

        assert len(smtp_server.messages) == expected_count

    def test_raised_quota_releases_the_excess(self, smtp_server, owner):
        call_command("set_email_quota", owner.account.email, 100)

        send_due_entries()

        assert len(smtp_server.messages) == 5

    def test_direct_message_is_not_limited(self, smtp_server, owner, patient_member):
        send_and_deliver(owner, patient_member.patient_id)

        assert smtp_server.get_headers("To")[2:] == [patient_member.account.email]

    def test_another_practice_is_not_limited(self, smtp_server):
        foreign_admin = AdminFactory()
        PatientFactory(practice=foreign_admin.practice, email="foreign@example.com")

        send_and_deliver(foreign_admin)

        assert smtp_server.get_headers("To")[2:] == ["foreign@example.com"]


def test_quota_command_names_an_unknown_member():
    with pytest.raises(CommandError, match="nobody@example.com"):
        call_command("set_email_quota", "nobody@example.com", 100)


def test_opening_the_unsubscribe_link_changes_nothing(anonymous_client, unsubscribe_path):
    page = anonymous_client.get(unsubscribe_path)

    assert "Unsubscribe?" in page.text
    assert not EmailOptOut.objects.exists()


def test_one_click_unsubscribe_stops_broadcast_emails_only(
    client, unsubscribe_path, owner, patient_member, smtp_server
):
    client.post(unsubscribe_path, "List-Unsubscribe=One-Click", content_type="application/x-www-form-urlencoded")

    send_and_deliver(owner)
    send_and_deliver(owner, patient_member.patient_id)

    assert smtp_server.get_headers("Subject") == ["You have a new message"]


def test_subscribing_again_restores_broadcast_emails(anonymous_client, unsubscribe_path, owner, smtp_server):
    anonymous_client.post(unsubscribe_path)
    anonymous_client.post(f"{unsubscribe_path}?subscribe=true")

    send_and_deliver(owner)

    assert len(smtp_server.messages) == 1


def test_truncated_unsubscribe_link_explains_itself(anonymous_client, unsubscribe_path):
    page = anonymous_client.post(unsubscribe_path[:-5])

    assert "This link doesn’t work" in page.text
    assert not EmailOptOut.objects.exists()
