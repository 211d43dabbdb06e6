from tests.permissions.routes_records import STAFF_READ, arrange_patient_path, arrange_patient_query
from tests.permissions.table import FOREIGN_OWNER, FOREIGN_PATIENT, OTHER_PATIENTS, PATIENT_AND_GUARDIAN, STAFF, Route
from tests.recalls.factories import RecallFactory

ROUTES = [
    Route("GET", "/recalls", {200: STAFF | FOREIGN_OWNER}),
    Route(
        "GET",
        "/recalls/due-visit",
        {200: PATIENT_AND_GUARDIAN, 404: OTHER_PATIENTS | FOREIGN_PATIENT},
        arrange_patient_query,
    ),
    Route(
        "POST",
        "/recalls/{recallId}/dismissal",
        {204: STAFF, 404: FOREIGN_OWNER},
        lambda scenario: {"recallId": RecallFactory(patient=scenario.patient).id},
    ),
    Route("GET", "/patients/{patientId}/next-exam", STAFF_READ, arrange_patient_path),
    Route(
        "PUT",
        "/patients/{patientId}/next-exam",
        STAFF_READ,
        lambda scenario: {**arrange_patient_path(scenario), "body": {"dueDate": None}},
    ),
]
