from datetime import UTC, datetime

import pytest
from icalendar import Calendar

from core.outbox import send_due_entries
from messaging.models import Message, MessageKind
from practices.models import Practice
from scheduling.notices import send_notice
from scheduling.reminders import enqueue_due_reminders
from tests.scheduling.factories import create_hours
from tests.support.factories import OptometristFactory, ServiceFactory

NOW = datetime(2027, 12, 10, tzinfo=UTC)
START = "2027-12-17T09:00:00+11:00"
LATER_START = "2027-12-17T11:00:00+11:00"


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
def book_visit(practice, patient_member):
    Practice.objects.update(time_zone="Australia/Melbourne")
    service = ServiceFactory(practice=practice, name="Glaucoma review")
    create_hours(OptometristFactory(practice=practice, service_ids=[service.id]), "09:00-17:00")

    def book_and_get_path(client, start_at=START):
        body = {"serviceId": service.id, "patientId": patient_member.patient_id, "reason": "Glaucoma"}
        return f"/appointments/{client.post('/appointments', {**body, 'startAt': start_at}).json()['id']}"

    return book_and_get_path


def read_calendar(email):
    [attachment] = email.iter_attachments()
    assert attachment.get_filename() == "appointment.ics"
    return Calendar.from_ical(attachment.get_content())


def test_each_change_sends_one_notice_on_every_channel(book_visit, patient_client, smtp_server, push_sender):
    path = book_visit(patient_client)
    for change in [{"startAt": LATER_START}, {"status": "cancelled"}]:
        send_due_entries()
        patient_client.patch(path, change)
    send_due_entries()

    expected = ["Appointment booked", "Appointment changed", "Appointment cancelled"]
    assert [message["subject"] for message in patient_client.get("/messages").json()["results"]] == expected[::-1]
    assert [push.title for push in push_sender.pushes] == expected
    assert smtp_server.get_headers("Subject") == expected


def test_emails_update_one_calendar_event(book_visit, patient_client, smtp_server):
    path = book_visit(patient_client)
    for change in [{"startAt": LATER_START}, {"status": "cancelled"}]:
        send_due_entries()
        patient_client.patch(path, change)
    send_due_entries()

    calendars = [read_calendar(email) for email in smtp_server.messages]
    events = [calendar.walk("VEVENT")[0] for calendar in calendars]
    assert len({event["uid"] for event in events}) == 1
    assert [calendar["method"] for calendar in calendars] == ["REQUEST", "REQUEST", "CANCEL"]
    assert [event["sequence"] for event in events] == [0, 1, 2]
    assert [event.start for event in events[:2]] == [datetime.fromisoformat(START), datetime.fromisoformat(LATER_START)]


def test_every_channel_states_the_practice_time_and_no_clinical_detail(
    book_visit, patient_client, smtp_server, push_sender, time_machine
):
    book_visit(patient_client)
    send_due_entries()
    time_machine.move_to(datetime(2027, 12, 16, tzinfo=UTC))
    enqueue_due_reminders()
    send_due_entries()

    texts = [push.body for push in push_sender.pushes]
    texts += [email.get_body(subtype).get_content() for email in smtp_server.messages for subtype in ("plain", "html")]
    assert [("17 December, 09:00" in text, "Glaucoma" in text) for text in texts] == [(True, False)] * 6
    assert b"Glaucoma" not in read_calendar(smtp_server.messages[0]).to_ical()


def test_notice_states_the_year_of_a_visit_in_another_year(book_visit, owner_client):
    book_visit(owner_client, "2028-12-15T09:00:00+11:00")

    assert "Friday 15 December 2028, 09:00" in Message.objects.get().body


def test_booked_never_follows_cancelled(book_visit, patient_client, smtp_server):
    smtp_server.stop()
    path = book_visit(patient_client)
    send_due_entries()
    patient_client.patch(path, {"status": "cancelled"})

    smtp_server.start()
    send_due_entries()

    assert smtp_server.get_headers("Subject") == ["Appointment cancelled"]


def test_visit_that_has_started_gets_no_notice(book_visit, owner_client, time_machine):
    path = book_visit(owner_client)
    time_machine.move_to(datetime.fromisoformat(LATER_START))

    assert owner_client.patch(path, {"status": "cancelled"}).status_code == 200
    assert [message.kind for message in Message.objects.all()] == ["booked"]


@pytest.mark.parametrize("change", [{"startAt": LATER_START}, {"status": "cancelled"}])
def test_staff_see_whether_the_patient_has_read_about_their_change(book_visit, owner_client, patient_client, change):
    path = book_visit(owner_client)
    assert owner_client.get(path).json()["noticeStatus"] is None

    assert owner_client.patch(path, change).json()["noticeStatus"] == "unread"
    patient_client.post(f"/messages/{patient_client.get('/messages').json()['results'][0]['id']}/read")

    assert owner_client.get(path).json()["noticeStatus"] == "read"


def test_patients_own_change_has_no_notice_status(book_visit, owner_client, patient_client):
    path = book_visit(patient_client)
    owner_client.patch(path, {"startAt": LATER_START})

    patient_client.patch(path, {"startAt": START})

    assert owner_client.get(path).json()["noticeStatus"] is None


def test_notice_costs_three_queries(due_appointment, patient_member, django_assert_num_queries):
    with django_assert_num_queries(3):
        send_notice(due_appointment, MessageKind.BOOKED, actor=patient_member)
