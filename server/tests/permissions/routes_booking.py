from tests.permissions.table import FOREIGN, MEMBERS, OTHER_PATIENTS, PATIENT_AND_GUARDIAN, STAFF, Route
from tests.scheduling.factories import AppointmentFactory, create_hours, get_future_hour

PATIENT_AND_STAFF = PATIENT_AND_GUARDIAN | STAFF
OUTSIDERS = OTHER_PATIENTS | FOREIGN


def arrange_slot_query(scenario):
    create_hours(scenario.optometrist, "09:00-17:00")
    day = get_future_hour().date().isoformat()
    return {"query": {"serviceId": scenario.service.id, "date": day, "from": day, "to": day}}


def arrange_booking(scenario):
    create_hours(scenario.optometrist, "00:00-24:00")
    return {"body": {"serviceId": scenario.service.id, "patientId": scenario.patient.id, "startAt": get_future_hour()}}


def arrange_appointment(scenario):
    appointment = AppointmentFactory(
        practice=scenario.practice, patient=scenario.patient, optometrist=scenario.optometrist, service=scenario.service
    )
    return {"appointmentId": appointment.id, "body": {"status": "cancelled"}}


def arrange_patient_list(scenario):
    arrange_appointment(scenario)
    return {"query": {"patientId": scenario.patient.id}}


ROUTES = [
    Route("GET", "/slots", {200: MEMBERS, 404: FOREIGN}, arrange_slot_query),
    Route("GET", "/slots/days", {200: MEMBERS, 404: FOREIGN}, arrange_slot_query),
    Route("GET", "/slots/next", {200: MEMBERS, 404: FOREIGN}, arrange_slot_query),
    Route("GET", "/appointments", {200: PATIENT_AND_STAFF, 404: OUTSIDERS}, arrange_patient_list),
    Route("POST", "/appointments", {201: PATIENT_AND_STAFF, 404: OUTSIDERS}, arrange_booking),
    Route("GET", "/appointments/{appointmentId}", {200: PATIENT_AND_STAFF, 404: OUTSIDERS}, arrange_appointment),
    Route("PATCH", "/appointments/{appointmentId}", {200: PATIENT_AND_STAFF, 404: OUTSIDERS}, arrange_appointment),
]
