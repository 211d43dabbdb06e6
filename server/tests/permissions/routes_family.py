from datetime import timedelta

from tests.permissions.table import (
    FOREIGN,
    FOREIGN_OWNER,
    FOREIGN_PATIENT,
    FORMER_GUARDIANS,
    GUARDIANS,
    MEMBERS,
    PATIENTS,
    STAFF,
    Route,
)
from tests.support.factories import GuardianshipFactory, InviteFactory, PatientFactory

STAFF_CHANGE = {204: STAFF, 404: FOREIGN_OWNER}


def arrange_child(scenario):
    return {"body": {"fullName": "Leo Chen", "dateOfBirth": scenario.practice.get_local_date() - timedelta(days=3000)}}


def arrange_guardianship(scenario):
    guardianship = GuardianshipFactory(member__practice=scenario.practice, patient=scenario.patient)
    return {"guardianshipId": guardianship.id, "body": {"canReadCare": False}}


def arrange_guardian_invite(scenario):
    patient = PatientFactory(practice=scenario.practice)
    invite = InviteFactory(practice=scenario.practice, patient=patient, for_guardian=True)
    return {"body": {"code": invite.code, "dateOfBirth": patient.date_of_birth, "guardianName": "Maya Chen"}}


ROUTES = [
    Route("POST", "/dependants", {201: PATIENTS | FOREIGN_PATIENT, 403: FORMER_GUARDIANS}, arrange_child),
    # The link belongs to a further guardian, whom neither the patient nor the other guardians can remove.
    Route(
        "DELETE",
        "/guardianships/{guardianshipId}",
        {204: STAFF, 404: (MEMBERS - STAFF) | GUARDIANS | FORMER_GUARDIANS | FOREIGN},
        arrange_guardianship,
    ),
    Route("PUT", "/guardianships/{guardianshipId}/care-access", STAFF_CHANGE, arrange_guardianship),
    Route("POST", "/guardianships/{guardianshipId}/renewal", STAFF_CHANGE, arrange_guardianship),
    Route("POST", "/invites/preview", {200: PATIENTS | {"no_practice"}, 409: STAFF | FOREIGN}, arrange_guardian_invite),
]
