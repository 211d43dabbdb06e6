from tests.permissions.table import ADMINS, FOREIGN_OWNER, Route
from tests.support.factories import PatientFactory

PAIR_PATH = "/patients/{patientId}/duplicates/{duplicateId}"


def arrange_pair(scenario):
    duplicate = PatientFactory(practice=scenario.practice, full_name=scenario.patient.full_name)
    return {"patientId": scenario.patient.id, "duplicateId": duplicate.id, "body": {"fieldsFromDuplicate": []}}


ROUTES = [
    Route("GET", "/duplicates", {200: ADMINS | FOREIGN_OWNER}),
    Route("GET", PAIR_PATH, {200: ADMINS, 404: FOREIGN_OWNER}, arrange_pair),
    Route("DELETE", PAIR_PATH, {204: ADMINS, 404: FOREIGN_OWNER}, arrange_pair),
    Route("POST", f"{PAIR_PATH}/merge", {204: ADMINS, 404: FOREIGN_OWNER}, arrange_pair),
]
