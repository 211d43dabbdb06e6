"""An exam's measurements. LOINC's refraction and acuity codes name a method, which an exam lacks, so those are text."""

from uuid import uuid5

from clinical.models import ExamVersion
from clinical.models.refraction import EYES
from exports.fhir.elements import (
    ENTERED_IN_ERROR,
    LOINC,
    SNOMED,
    Element,
    build_concept,
    build_hl7_concept,
    build_quantity,
    build_reference,
)

EYE_NAMES = {"od": "Right eye", "os": "Left eye"}
BODY_SITES = {
    "od": build_concept(SNOMED, "18944008", "Right eye structure"),
    "os": build_concept(SNOMED, "8966001", "Left eye structure"),
}
PRESSURE_CODES = {
    "od": build_concept(LOINC, "79892-6", "Right eye Intraocular pressure"),
    "os": build_concept(LOINC, "79893-4", "Left eye Intraocular pressure"),
}
# Field name -> (unit, UCUM code)
REFRACTION_UNITS = {
    "sphere": ("D", "[diop]"),
    "cylinder": ("D", "[diop]"),
    "axis": ("degrees", "deg"),
    "add": ("D", "[diop]"),
    "prism": ("prism dioptres", "[p'diop]"),
}


def build_observations(version: ExamVersion, *, include_staff_fields: bool) -> list[Element]:
    """Return one Observation for each measurement that was taken."""
    results = {f"{eye}-{name}": result for eye in EYES for name, result in _build_eye_results(version, eye).items()}
    if version.pupillary_distance is not None:
        distance = build_quantity(version.pupillary_distance, "mm", "mm")
        results["pupillary-distance"] = {"code": {"text": "Pupillary distance"}, "valueQuantity": distance}
    if include_staff_fields and version.notes:
        results["notes"] = {"code": {"text": "Exam notes"}, "valueString": version.notes}
    return [
        {
            "resourceType": "Observation",
            "id": uuid5(version.exam_id, name),
            "status": _get_status(version),
            "category": [build_hl7_concept("observation-category", "exam")],
            "subject": build_reference(version.exam.patient_id),
            "effectiveDateTime": version.exam.exam_date,
            "issued": version.created_at,
            "performer": [{"display": version.author_name}] if include_staff_fields else None,
            **result,
        }
        for name, result in results.items()
    ]


def _get_status(version: ExamVersion) -> str:
    if version.exam.entered_in_error:
        return ENTERED_IN_ERROR
    return "final" if version.version == 1 else "corrected"


def _build_eye_results(version: ExamVersion, eye: str) -> dict[str, Element]:
    results: dict[str, Element] = {}
    if components := _build_refraction_components(version, eye):
        results["refraction"] = {"code": {"text": f"{EYE_NAMES[eye]} refraction"}, "component": components}
    if acuity := getattr(version, f"{eye}_acuity"):
        results["acuity"] = {"code": {"text": f"{EYE_NAMES[eye]} visual acuity"}, "valueString": acuity}
    if pressure := getattr(version, f"iop_{eye}"):
        results["pressure"] = {"code": PRESSURE_CODES[eye], "valueQuantity": build_quantity(pressure, "mmHg", "mm[Hg]")}
    return {name: {**result, "bodySite": BODY_SITES[eye]} for name, result in results.items()}


def _build_refraction_components(version: ExamVersion, eye: str) -> list[Element]:
    components: list[Element] = [
        {"code": {"text": name.capitalize()}, "valueQuantity": build_quantity(value, *unit)}
        for name, unit in REFRACTION_UNITS.items()
        if (value := getattr(version, f"{eye}_{name}")) is not None
    ]
    if prism_base := getattr(version, f"{eye}_prism_base"):
        components.append({"code": {"text": "Prism base"}, "valueString": prism_base})
    return components
