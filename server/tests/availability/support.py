from datetime import UTC, datetime
from zoneinfo import ZoneInfo

ZONE = ZoneInfo("America/New_York")
MONDAY = "2027-01-11"


def parse_local_time(clock_time, day=MONDAY):
    return datetime.fromisoformat(f"{day}T{clock_time}").replace(tzinfo=ZONE).astimezone(UTC)


def format_local_time(instant):
    return f"{datetime.fromisoformat(instant).astimezone(ZONE):%H:%M}"


def build_period(start, end, day=MONDAY):
    return {"startAt": parse_local_time(start, day), "endAt": parse_local_time(end, day)}


def post_time_off(client, optometrist, start, end, **fields):
    return client.post(f"/optometrists/{optometrist.id}/time-off", {**build_period(start, end), **fields})


def build_monday_hours(*ranges):
    return [{"weekday": 0, "start": text[:5], "end": text[6:]} for text in ranges]


def put_monday_hours(client, optometrist, *ranges, **body):
    return client.put(f"/optometrists/{optometrist.id}/hours", {"weeklyHours": build_monday_hours(*ranges), **body})


def get_availability(client, optometrist):
    return client.get(f"/optometrists/{optometrist.id}/availability").json()


def get_preview_times(response, day=MONDAY):
    starts_by_date = {preview["date"]: preview["starts"] for preview in response.json()["openSlots"]["days"]}
    return [format_local_time(start_at) for start_at in starts_by_date[day]]


def get_ids(page):
    return [row["id"] for row in page["results"]]
