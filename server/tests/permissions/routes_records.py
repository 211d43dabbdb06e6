from tests.permissions.table import ADMINS, FOREIGN, FOREIGN_OWNER, OTHER_PATIENTS, OWN_PATIENT, STAFF, Route
from tests.records.factories import ExamFactory, HistoryEntryFactory

STAFF_READ = {200: STAFF, 404: FOREIGN_OWNER}
STAFF_CREATE = {201: STAFF, 404: FOREIGN_OWNER}


def arrange_patient_path(scenario):
    return {"patientId": scenario.patient.id}


def arrange_patient_query(scenario):
    return {"query": arrange_patient_path(scenario)}


def arrange_exam(scenario):
    return {"examId": ExamFactory(patient=scenario.patient).id}


ROUTES = [
    Route("GET", "/patients/{patientId}/record", STAFF_READ, arrange_patient_path),
    Route("GET", "/patients/{patientId}/audit", {200: ADMINS, 404: FOREIGN_OWNER}, arrange_patient_path),
    Route(
        "POST",
        "/patients/{patientId}/deletion",
        {204: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {"patientId": scenario.patient.id, "body": {"confirmedName": scenario.patient.full_name}},
    ),
    Route("GET", "/history", {200: STAFF | OWN_PATIENT, 404: FOREIGN | OTHER_PATIENTS}, arrange_patient_query),
    Route(
        "POST",
        "/history",
        STAFF_CREATE,
        lambda scenario: {"body": {"patientId": scenario.patient.id, "kind": "allergy", "text": "Latex"}},
    ),
    Route(
        "POST",
        "/history/{entryId}/entered-in-error",
        STAFF_READ,
        lambda scenario: {"entryId": HistoryEntryFactory(patient=scenario.patient).id},
    ),
    Route("GET", "/exams", STAFF_READ, arrange_patient_query),
    Route("POST", "/exams", STAFF_CREATE, lambda scenario: {"body": {"patientId": scenario.patient.id, "iopOd": 15}}),
    Route("GET", "/exams/{examId}", STAFF_READ, arrange_exam),
    Route(
        "POST",
        "/exams/{examId}/versions",
        STAFF_CREATE,
        lambda scenario: {**arrange_exam(scenario), "body": {"baseVersion": 1, "iopOd": 15}},
    ),
    Route("POST", "/exams/{examId}/entered-in-error", STAFF_READ, arrange_exam),
]
