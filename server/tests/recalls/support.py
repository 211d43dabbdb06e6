from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from core.outbox import send_due_entries
from recalls.notices import enqueue_recall_notices
from tests.recalls.factories import RecallFactory
from tests.scheduling.factories import AppointmentFactory

TODAY = date(2027, 3, 17)


def get_date(day_offset):
    return TODAY + timedelta(days=day_offset)


def get_instant(day_offset, hour=12):
    return datetime.combine(get_date(day_offset), time(hour), ZoneInfo("America/New_York"))


def create_recall(patient, day_offset=0, **fields):
    return RecallFactory(patient=patient, due_date=get_date(day_offset), **fields)


def create_visit(patient, day_offset, status="booked", hour=10):
    start_at = get_instant(day_offset, hour)
    return AppointmentFactory(practice=patient.practice, patient=patient, start_at=start_at, status=status)


def run_recall_job():
    enqueue_recall_notices()
    send_due_entries()


def list_due_dates(client, **query):
    return [date.fromisoformat(row["dueDate"]) for row in client.get("/recalls", query).json()["results"]]
