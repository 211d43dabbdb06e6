from datetime import timedelta

from tests.permissions.table import ADMINS, FOREIGN_OWNER, STAFF, Route
from tests.scheduling.factories import AppointmentFactory, TimeOffFactory, get_future_hour

MANAGED = {200: STAFF, 404: FOREIGN_OWNER}
TIME_OFF_PATH = "/optometrists/{optometristId}/time-off/{timeOffId}"


def arrange_optometrist(scenario):
    return {"optometristId": scenario.optometrist.id}


def arrange_hours(scenario):
    return {
        **arrange_optometrist(scenario),
        "body": {"weeklyHours": [{"weekday": 0, "start": "09:00", "end": "12:00"}]},
    }


def arrange_new_time_off(scenario):
    start_at = get_future_hour()
    return {**arrange_optometrist(scenario), "body": {"startAt": start_at, "endAt": start_at + timedelta(hours=1)}}


def arrange_time_off(scenario):
    return {**arrange_optometrist(scenario), "timeOffId": TimeOffFactory(optometrist=scenario.optometrist).id}


ROUTES = [
    Route("GET", "/optometrists/{optometristId}/availability", MANAGED, arrange_optometrist),
    Route("PUT", "/optometrists/{optometristId}/hours", MANAGED, arrange_hours),
    Route("POST", "/optometrists/{optometristId}/time-off", {201: STAFF, 404: FOREIGN_OWNER}, arrange_new_time_off),
    Route("PATCH", TIME_OFF_PATH, MANAGED, lambda scenario: {**arrange_time_off(scenario), "body": {"note": "Away"}}),
    Route("DELETE", TIME_OFF_PATH, MANAGED, arrange_time_off),
    Route("GET", "/optometrists/{optometristId}/affected-appointments", MANAGED, arrange_optometrist),
    Route(
        "GET",
        "/optometrists/{optometristId}/upcoming-appointments",
        {200: ADMINS, 404: FOREIGN_OWNER},
        arrange_optometrist,
    ),
    Route("POST", "/optometrists/{optometristId}/reassignment", {200: ADMINS, 404: FOREIGN_OWNER}, arrange_optometrist),
    Route("GET", "/schedule", {200: STAFF | FOREIGN_OWNER}, lambda scenario: {"query": {"date": "2030-01-07"}}),
    Route(
        "GET", "/schedule/week", {200: STAFF | FOREIGN_OWNER}, lambda scenario: {"query": {"startDate": "2030-01-07"}}
    ),
    Route(
        "GET",
        "/appointments/{appointmentId}/candidates",
        MANAGED,
        lambda scenario: {"appointmentId": AppointmentFactory(practice=scenario.practice).id},
    ),
]
