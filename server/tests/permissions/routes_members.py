from tests.permissions.table import (
    ADMINS,
    FOREIGN,
    FOREIGN_OWNER,
    FORMER_GUARDIANS,
    GUARDIANS,
    MEMBERS,
    OWNER,
    STAFF,
    Route,
)
from tests.support.factories import AdminFactory, InviteFactory, PatientFactory


def arrange_patient_invite(scenario):
    return {"body": {"role": "patient", "targetId": PatientFactory(practice=scenario.practice).id}}


def arrange_redemption(scenario):
    code = InviteFactory(practice=scenario.practice).code
    return {"body": {"code": code, "fullName": "Maya Chen", "dateOfBirth": "1984-03-02"}}


def arrange_invite(scenario):
    return {"inviteId": InviteFactory(practice=scenario.practice, patient=scenario.patient).id}


ROUTES = [
    Route("GET", "/invites", {200: STAFF | FOREIGN_OWNER}, arrange_invite),
    Route("POST", "/invites", {201: STAFF, 404: FOREIGN_OWNER}, arrange_patient_invite),
    Route(
        "POST",
        "/invites/redeem",
        {200: {"no_practice"} | GUARDIANS | FORMER_GUARDIANS, 409: MEMBERS | FOREIGN},
        arrange_redemption,
    ),
    Route("DELETE", "/invites/{inviteId}", {204: STAFF, 404: FOREIGN_OWNER}, arrange_invite),
    Route("GET", "/staff", {200: ADMINS | FOREIGN_OWNER}),
    Route(
        "DELETE",
        "/staff/{memberId}",
        {204: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {"memberId": scenario.optometrist_member.id},
    ),
    Route(
        "PUT",
        "/staff/{memberId}/role",
        {200: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {"memberId": scenario.optometrist_member.id, "body": {"role": "admin"}},
    ),
    Route(
        "POST",
        "/staff/{memberId}/ownership",
        {200: OWNER, 404: FOREIGN_OWNER},
        lambda scenario: {"memberId": AdminFactory(practice=scenario.practice).id},
    ),
]
