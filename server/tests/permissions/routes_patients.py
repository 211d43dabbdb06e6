from tests.permissions.table import FOREIGN, FOREIGN_OWNER, GUARDIANS, OTHER_PATIENTS, OWN_PATIENT, STAFF, Route

OWN_RECORD = {200: STAFF | OWN_PATIENT, 404: FOREIGN | OTHER_PATIENTS}

ROUTES = [
    Route("GET", "/patients", {200: STAFF | FOREIGN_OWNER}, lambda scenario: {"query": {"q": "patient"}}),
    Route(
        "POST",
        "/patients",
        {201: STAFF | FOREIGN_OWNER},
        lambda scenario: {"body": {"fullName": "Maya Chen", "dateOfBirth": "1984-03-02"}},
    ),
    Route("GET", "/patients/{patientId}", OWN_RECORD, lambda scenario: {"patientId": scenario.patient.id}),
    Route(
        "PATCH",
        "/patients/{patientId}",
        {200: STAFF | OWN_PATIENT, 404: FOREIGN | OTHER_PATIENTS | GUARDIANS},
        lambda scenario: {"patientId": scenario.patient.id, "body": {"phone": "207 555 0101"}},
    ),
]
