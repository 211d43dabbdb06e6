"""The vocabulary of the route permission table. Each `routes_*.py` module beside this one holds its `ROUTES`."""

from collections.abc import Callable
from dataclasses import dataclass, field

from members.guardianships import revoke_guardianship
from tests.support.factories import (
    AccountFactory,
    AdminFactory,
    GuardianshipFactory,
    OptometristMemberFactory,
    PatientMemberFactory,
    PracticeFactory,
    ServiceFactory,
)


class Scenario:
    """The practice whose data every request in the table names."""

    def __init__(self):
        self.practice = PracticeFactory()
        self.owner = AdminFactory(practice=self.practice, is_owner=True)
        self.service = ServiceFactory(practice=self.practice)
        self.optometrist_member = OptometristMemberFactory(
            practice=self.practice, optometrist__service_ids=[self.service.id]
        )
        self.optometrist = self.optometrist_member.optometrist
        self.patient_member = PatientMemberFactory(practice=self.practice)
        self.patient = self.patient_member.patient


def create_foreign_owner(scenario):
    """Return the account with the most rights in another practice: an owner with an optometrist profile."""
    return OptometristMemberFactory(role="admin", is_owner=True).account


def create_guardianship(scenario, **fields):
    return GuardianshipFactory(member__practice=scenario.practice, patient=scenario.patient, **fields)


def create_revoked_guardian(scenario):
    guardianship = create_guardianship(scenario, can_read_care=True)
    revoke_guardianship(actor=scenario.owner, guardianship_id=guardianship.id)
    return guardianship.member.account


def create_guardian_of_child_turned_18(scenario):
    approved_on = scenario.patient.date_of_birth
    return create_guardianship(scenario, can_read_care=True, approved_on=approved_on).member.account


# Caller name -> the account that sends the request.
CALLERS = {
    "signed_out": lambda scenario: None,
    "no_practice": lambda scenario: AccountFactory(),
    "patient": lambda scenario: scenario.patient_member.account,
    "other_patient": lambda scenario: PatientMemberFactory(practice=scenario.practice).account,
    "guardian": lambda scenario: create_guardianship(scenario).member.account,
    "care_guardian": lambda scenario: create_guardianship(scenario, can_read_care=True).member.account,
    "revoked_guardian": create_revoked_guardian,
    "guardian_of_child_turned_18": create_guardian_of_child_turned_18,
    "optometrist": lambda scenario: scenario.optometrist_member.account,
    "admin": lambda scenario: AdminFactory(practice=scenario.practice).account,
    "owner": lambda scenario: scenario.owner.account,
    "foreign_patient": lambda scenario: PatientMemberFactory().account,
    "foreign_owner": create_foreign_owner,
}

# A guardian whom a row does not name must get the same status as this caller. A route that serves a guardian without
# care access therefore fails until its row says so, with PATIENT_AND_GUARDIAN.
EQUIVALENT_CALLERS = {
    "guardian": "other_patient",
    "care_guardian": "patient",
    "revoked_guardian": "other_patient",
    "guardian_of_child_turned_18": "other_patient",
}

OWNER = {"owner"}
ADMINS = OWNER | {"admin"}
STAFF = ADMINS | {"optometrist"}
OWN_PATIENT = {"patient"}
OTHER_PATIENTS = {"other_patient"}
GUARDIANS = {"guardian", "care_guardian"}
FORMER_GUARDIANS = {"revoked_guardian", "guardian_of_child_turned_18"}
PATIENT_AND_GUARDIAN = OWN_PATIENT | GUARDIANS
PATIENTS = OWN_PATIENT | OTHER_PATIENTS
MEMBERS = STAFF | PATIENTS
FOREIGN_OWNER = {"foreign_owner"}
FOREIGN_PATIENT = {"foreign_patient"}
FOREIGN = FOREIGN_OWNER | FOREIGN_PATIENT
SIGNED_IN = MEMBERS | FOREIGN | {"no_practice"}
EVERYONE = SIGNED_IN | {"signed_out"}


@dataclass(frozen=True)
class Route:
    """One row: `expected` maps a status to the callers who get it. Any other caller gets 403, or 401 if signed out.

    `arrange(scenario)` creates what the request needs and returns its path parameters by name, with optional
    `body`, `query` and `content_type`.
    """

    method: str
    path: str
    expected: dict[int, set[str]]
    arrange: Callable[[Scenario], dict] = field(default=lambda scenario: {})

    def get_expected_status(self, caller):
        for status, callers in self.expected.items():
            if caller in callers:
                return status
        if caller in EQUIVALENT_CALLERS:
            return self.get_expected_status(EQUIVALENT_CALLERS[caller])
        return 401 if caller == "signed_out" else 403
