from datetime import UTC, datetime
from typing import TypedDict

from django.conf import settings
from django.utils import timezone
from icalendar import Calendar, Event


class CalendarEvent(TypedDict):
    """A calendar replaces the event that has the same `uid` and a lower `sequence`. Instants are ISO 8601."""

    uid: str
    sequence: int
    summary: str
    location: str
    start_at: str
    end_at: str
    is_cancelled: bool


def get_calendar_method(event: CalendarEvent) -> str:
    return "CANCEL" if event["is_cancelled"] else "REQUEST"


def render_calendar(event: CalendarEvent, *, organizer_name: str, attendee_address: str) -> str:
    component = Event()
    component.add("uid", event["uid"])
    component.add("sequence", event["sequence"])
    component.add("dtstamp", timezone.now())
    component.add("dtstart", datetime.fromisoformat(event["start_at"]).astimezone(UTC))
    component.add("dtend", datetime.fromisoformat(event["end_at"]).astimezone(UTC))
    component.add("summary", event["summary"])
    component.add("location", event["location"])
    component.add("status", "CANCELLED" if event["is_cancelled"] else "CONFIRMED")
    # RFC 5546 requires both in a REQUEST or CANCEL. Nobody reads replies, so none is requested.
    component.add("organizer", f"mailto:{settings.DEFAULT_FROM_EMAIL}", parameters={"CN": organizer_name})
    component.add("attendee", f"mailto:{attendee_address}", parameters={"PARTSTAT": "ACCEPTED", "RSVP": "FALSE"})
    calendar = Calendar()
    calendar.add("prodid", "-//Fovea//Appointments//EN")
    calendar.add("version", "2.0")
    calendar.add("method", get_calendar_method(event))
    calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content.decode()
