"""History entries. Their text is free, so no concept has a code."""

from collections.abc import Callable

from clinical.models import HistoryEntry, HistoryKind
from exports.fhir.elements import ENTERED_IN_ERROR, Element, build_hl7_concept, build_reference


def build_history_resource(entry: HistoryEntry) -> Element:
    return BUILDERS[entry.kind](entry)


def _build_condition(entry: HistoryEntry) -> Element:
    error_status = build_hl7_concept("condition-ver-status", ENTERED_IN_ERROR)
    return {
        "resourceType": "Condition",
        "id": entry.id,
        "verificationStatus": error_status if entry.entered_in_error else None,
        "code": {"text": entry.text},
        "subject": build_reference(entry.patient_id),
        "recordedDate": entry.recorded_at,
    }


def _build_procedure(entry: HistoryEntry) -> Element:
    return {
        "resourceType": "Procedure",
        "id": entry.id,
        "status": ENTERED_IN_ERROR if entry.entered_in_error else "completed",
        "code": {"text": entry.text},
        "subject": build_reference(entry.patient_id),
        # R4 has only the date of the surgery itself, which the entry does not hold.
        "note": [{"text": f"Recorded on {entry.recorded_at}."}],
    }


def _build_medication_statement(entry: HistoryEntry) -> Element:
    return {
        "resourceType": "MedicationStatement",
        "id": entry.id,
        "status": ENTERED_IN_ERROR if entry.entered_in_error else "unknown",
        "medicationCodeableConcept": {"text": entry.text},
        "subject": build_reference(entry.patient_id),
        "dateAsserted": entry.recorded_at,
    }


def _build_allergy(entry: HistoryEntry) -> Element:
    # Invariants ait-1 and ait-2: clinicalStatus is present exactly when the entry is not in error.
    status = (
        {"verificationStatus": build_hl7_concept("allergyintolerance-verification", ENTERED_IN_ERROR)}
        if entry.entered_in_error
        else {"clinicalStatus": build_hl7_concept("allergyintolerance-clinical", "active")}
    )
    return {
        "resourceType": "AllergyIntolerance",
        "id": entry.id,
        **status,
        "code": {"text": entry.text},
        "patient": build_reference(entry.patient_id),
        "recordedDate": entry.recorded_at,
    }


def _build_family_history(entry: HistoryEntry) -> Element:
    return {
        "resourceType": "FamilyMemberHistory",
        "id": entry.id,
        "status": ENTERED_IN_ERROR if entry.entered_in_error else "partial",
        "patient": build_reference(entry.patient_id),
        "date": entry.recorded_at,
        "relationship": build_hl7_concept("v3-RoleCode", "FAMMEMB"),
        "condition": [{"code": {"text": entry.text}}],
    }


BUILDERS: dict[str, Callable[[HistoryEntry], Element]] = {
    HistoryKind.CONDITION: _build_condition,
    HistoryKind.SURGERY: _build_procedure,
    HistoryKind.MEDICATION: _build_medication_statement,
    HistoryKind.ALLERGY: _build_allergy,
    HistoryKind.FAMILY: _build_family_history,
}
