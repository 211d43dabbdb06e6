from messaging.unsubscribing import build_unsubscribe_url
from tests.messaging.factories import MessageFactory
from tests.permissions.table import (
    ADMINS,
    EVERYONE,
    FOREIGN,
    FOREIGN_OWNER,
    FOREIGN_PATIENT,
    OTHER_PATIENTS,
    OWN_PATIENT,
    PATIENT_AND_GUARDIAN,
    PATIENTS,
    Route,
)

UNRELATED_PATIENTS = OTHER_PATIENTS | FOREIGN_PATIENT


def arrange_message(scenario):
    return {"messageId": MessageFactory(practice=scenario.practice, patient=scenario.patient).id}


def arrange_patient_query(scenario):
    return {**arrange_message(scenario), "query": {"patientId": scenario.patient.id}}


def arrange_new_message(scenario):
    return {"body": {"recipientPatientId": scenario.patient.id, "subject": "Your glasses", "body": "They are ready."}}


def arrange_unsubscribe_token(scenario):
    return {"token": build_unsubscribe_url(scenario.practice.id, "maya@example.com").rpartition("/")[2]}


ROUTES = [
    Route(
        "GET",
        "/messages",
        {200: PATIENT_AND_GUARDIAN | ADMINS | FOREIGN_OWNER, 404: UNRELATED_PATIENTS},
        arrange_patient_query,
    ),
    Route("POST", "/messages", {201: ADMINS, 404: FOREIGN_OWNER}, arrange_new_message),
    Route("GET", "/messages/audience", {200: ADMINS | FOREIGN_OWNER}),
    Route("GET", "/messages/email-quota", {200: ADMINS | FOREIGN_OWNER}),
    Route("GET", "/messages/unread-count", {200: PATIENT_AND_GUARDIAN, 404: UNRELATED_PATIENTS}, arrange_patient_query),
    Route(
        "GET",
        "/messages/{messageId}",
        {200: OWN_PATIENT | ADMINS, 404: OTHER_PATIENTS | FOREIGN},
        arrange_patient_query,
    ),
    Route("POST", "/messages/{messageId}/read", {204: OWN_PATIENT, 404: UNRELATED_PATIENTS}, arrange_patient_query),
    Route("GET", "/notifications", {200: PATIENTS | FOREIGN_PATIENT}),
    Route("GET", "/unsubscribe/{token}", {200: EVERYONE}, arrange_unsubscribe_token),
    Route("POST", "/unsubscribe/{token}", {200: EVERYONE}, arrange_unsubscribe_token),
]
