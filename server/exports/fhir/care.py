"""What an optometrist advises: CarePlan and VisionPrescription."""

from datetime import date
from uuid import UUID

from clinical.models import PlanStatus, PlanVersion, Prescription, PrescriptionStatus
from exports.fhir.administration import Practitioner
from exports.fhir.elements import ENTERED_IN_ERROR, Element, build_hl7_concept, build_reference

# R4 has no expiry and no supersession. "cancelled" keeps a reader from filling such a prescription.
PRESCRIPTION_STATUSES = {
    PrescriptionStatus.VALID: "active",
    PrescriptionStatus.EXPIRED: "cancelled",
    PrescriptionStatus.SUPERSEDED: "cancelled",
    PrescriptionStatus.ENTERED_IN_ERROR: ENTERED_IN_ERROR,
}
GOAL_STATUSES = {"draft": "proposed", "active": "active", "completed": "completed", ENTERED_IN_ERROR: ENTERED_IN_ERROR}


def build_care_plan(version: PlanVersion) -> Element:
    """Uses no version number and no date of the plan's own row, since those show that drafts exist."""
    status = ENTERED_IN_ERROR if version.plan.entered_in_error else version.status
    subject = build_reference(version.plan.patient_id)
    diagnosis = {
        "resourceType": "Condition",
        "id": "diagnosis",
        "code": {"text": version.diagnosis},
        "subject": subject,
    }
    goal = {
        "resourceType": "Goal",
        "id": "goal",
        "lifecycleStatus": GOAL_STATUSES[status],
        "description": {"text": version.goals},
        "subject": subject,
    }
    return {
        "resourceType": "CarePlan",
        # A draft can stand beside the published version of its plan.
        "id": version.id if version.status == PlanStatus.DRAFT else version.plan_id,
        "contained": [diagnosis if version.diagnosis else None, goal if version.goals else None],
        "status": status,
        "intent": "plan",
        "title": version.title,
        "subject": subject,
        "created": version.created_at,
        "author": Practitioner.from_optometrist(version.optometrist).reference,
        "addresses": [{"reference": "#diagnosis"}] if version.diagnosis else None,
        "goal": [{"reference": "#goal"}] if version.goals else None,
        "activity": [{"detail": detail} for detail in _build_activity_details(version)],
    }


def get_prescriber(prescription: Prescription, practice_id: UUID) -> Practitioner:
    return Practitioner(practice_id, prescription.author_name, prescription.license_number)


def build_vision_prescription(prescription: Prescription, practice_id: UUID, today: date) -> Element:
    notes = [{"text": text} for text in _get_prescription_notes(prescription)]
    return {
        "resourceType": "VisionPrescription",
        "id": prescription.id,
        "status": PRESCRIPTION_STATUSES[prescription.get_status(today)],
        "created": prescription.created_at,
        "patient": build_reference(prescription.patient_id),
        "dateWritten": prescription.issued_on,
        "prescriber": get_prescriber(prescription, practice_id).reference,
        "lensSpecification": [
            {**_build_lens(eye, values), "note": notes}
            for eye, values in [("right", prescription.od), ("left", prescription.os)]
            if any(value is not None for value in values.values())
        ],
    }


def _build_activity_details(version: PlanVersion) -> list[Element]:
    details = [
        {
            "status": "completed" if item["done"] else "not-started",
            "scheduledPeriod": {"end": item["due_date"]},
            "description": item["text"],
        }
        for item in version.items
    ]
    if version.follow_up_date:
        timing = {"event": [version.follow_up_date]}
        details.append(
            {"kind": "Appointment", "status": "unknown", "scheduledTiming": timing, "description": "Follow-up visit"}
        )
    return details


def _build_lens(eye: str, values: dict[str, object]) -> Element:
    return {
        "product": build_hl7_concept("ex-visionprescriptionproduct", "lens"),
        "eye": eye,
        "sphere": values["sphere"],
        "cylinder": values["cylinder"],
        "axis": values["axis"],
        "prism": [{"amount": values["prism"], "base": values["prism_base"]}],
        "add": values["add"],
    }


def _get_prescription_notes(prescription: Prescription) -> list[str]:
    distance, superseded_on = prescription.pupillary_distance, prescription.superseded_on
    return [
        f"Valid through {prescription.expires_on}.",
        f"Superseded on {superseded_on}." if superseded_on else "",
        f"Pupillary distance (both eyes): {distance:.1f} mm." if distance else "",
        prescription.remarks,
    ]
