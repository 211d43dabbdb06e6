from tests.permissions.table import (
    FOREIGN,
    FOREIGN_PATIENT,
    OTHER_PATIENTS,
    PATIENT_AND_GUARDIAN,
    STAFF,
    Route,
)
from tests.scheduling.factories import create_hours
from tests.waitlist.factories import WaitlistEntryFactory, WaitlistOfferFactory

OTHER_PATIENT_MEMBERS = OTHER_PATIENTS | FOREIGN_PATIENT
OUTSIDERS = OTHER_PATIENTS | FOREIGN


def create_entry(scenario):
    return WaitlistEntryFactory(practice=scenario.practice, patient=scenario.patient, service=scenario.service)


def arrange_entry(scenario):
    return {"entryId": create_entry(scenario).id, "query": {"patientId": scenario.patient.id}}


def arrange_joining(scenario):
    return {"body": {"serviceId": scenario.service.id, "patientId": scenario.patient.id}}


def arrange_offer(scenario):
    create_hours(scenario.optometrist, "00:00-24:00")
    return {"offerId": WaitlistOfferFactory(entry=create_entry(scenario), optometrist=scenario.optometrist).id}


ROUTES = [
    Route("GET", "/waitlist", {200: PATIENT_AND_GUARDIAN | STAFF, 404: OUTSIDERS}, arrange_entry),
    Route("POST", "/waitlist", {201: PATIENT_AND_GUARDIAN, 404: OTHER_PATIENT_MEMBERS}, arrange_joining),
    Route("DELETE", "/waitlist/{entryId}", {204: PATIENT_AND_GUARDIAN | STAFF, 404: OUTSIDERS}, arrange_entry),
    Route(
        "DELETE", "/waitlist/offers/{offerId}", {204: PATIENT_AND_GUARDIAN, 404: OTHER_PATIENT_MEMBERS}, arrange_offer
    ),
    Route(
        "POST",
        "/waitlist/offers/{offerId}/acceptance",
        {200: PATIENT_AND_GUARDIAN, 404: OTHER_PATIENT_MEMBERS},
        arrange_offer,
    ),
]
