from django.utils import timezone

from tests.permissions.table import FOREIGN, FOREIGN_OWNER, OTHER_PATIENTS, PATIENT_AND_GUARDIAN, STAFF, Route
from tests.scheduling.factories import AppointmentFactory

PATH = "/appointments/{appointmentId}/confirmation"


def arrange_reminded_visit(scenario):
    appointment = AppointmentFactory(
        practice=scenario.practice, patient=scenario.patient, reminder_sent_at=timezone.now()
    )
    return {"appointmentId": appointment.id, "body": {"startAt": appointment.start_at}}


ROUTES = [
    Route("PUT", PATH, {200: PATIENT_AND_GUARDIAN | STAFF, 404: OTHER_PATIENTS | FOREIGN}, arrange_reminded_visit),
    Route("DELETE", PATH, {204: STAFF, 404: FOREIGN_OWNER}, arrange_reminded_visit),
]
