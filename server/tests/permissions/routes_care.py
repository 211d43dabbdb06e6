from datetime import timedelta

from core.database import save_changes
from tests.care.factories import PlanFactory, PrescriptionFactory
from tests.permissions.routes_records import STAFF_READ, arrange_exam, arrange_patient_query
from tests.permissions.table import FOREIGN, FOREIGN_OWNER, OTHER_PATIENTS, OWN_PATIENT, STAFF, Route
from tests.records.factories import ExamFactory

RECORD_READ = {200: STAFF | OWN_PATIENT, 404: FOREIGN | OTHER_PATIENTS}
OPTOMETRIST_CREATE = {201: {"optometrist"}, 404: FOREIGN_OWNER}


def arrange_plan(scenario):
    return {"planId": PlanFactory(patient=scenario.patient).id}


def arrange_plan_save(scenario):
    body = {"patientId": scenario.patient.id, "baseVersion": 1, "title": "Myopia control", "status": "active"}
    return {"body": {**body, **arrange_plan(scenario)}}


def arrange_prescription(scenario):
    return {"prescriptionId": PrescriptionFactory(patient=scenario.patient).id}


def arrange_new_prescription(scenario):
    save_changes(scenario.optometrist, {"license_number": "OPT-4821"})
    today = scenario.practice.get_local_date()
    exam = ExamFactory(patient=scenario.patient, exam_date=today)
    return {"body": {"examId": exam.id, "examVersion": 1, "expiresOn": today + timedelta(days=365)}}


ROUTES = [
    Route("GET", "/plans", RECORD_READ, arrange_patient_query),
    Route("PUT", "/plans", OPTOMETRIST_CREATE, arrange_plan_save),
    Route("GET", "/plans/{planId}", STAFF_READ, arrange_plan),
    Route("POST", "/plans/{planId}/entered-in-error", STAFF_READ, arrange_plan),
    Route("GET", "/exams/{examId}/prescription-preview", {200: {"optometrist"}, 404: FOREIGN_OWNER}, arrange_exam),
    Route("GET", "/prescriptions", RECORD_READ, arrange_patient_query),
    Route("POST", "/prescriptions", OPTOMETRIST_CREATE, arrange_new_prescription),
    Route("GET", "/prescriptions/{prescriptionId}", RECORD_READ, arrange_prescription),
    Route("GET", "/prescriptions/{prescriptionId}/pdf", RECORD_READ, arrange_prescription),
    Route("POST", "/prescriptions/{prescriptionId}/entered-in-error", STAFF_READ, arrange_prescription),
]
