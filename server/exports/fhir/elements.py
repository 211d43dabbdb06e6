"""FHIR R4 data types. A builder may leave a value None or empty: `remove_empty_values` drops it at the end."""

from decimal import Decimal
from typing import Any
from uuid import UUID

Element = dict[str, Any]

LOINC = "http://loinc.org"
SNOMED = "http://snomed.info/sct"
UCUM = "http://unitsofmeasure.org"
ENTERED_IN_ERROR = "entered-in-error"


def build_concept(system: str, code: str, display: str | None = None) -> Element:
    return {"coding": [{"system": system, "code": code, "display": display}], "text": display}


def build_hl7_concept(code_system_name: str, code: str) -> Element:
    return build_concept(f"http://terminology.hl7.org/CodeSystem/{code_system_name}", code)


def build_quantity(value: Decimal | int, unit: str, ucum_code: str) -> Element:
    return {"value": value, "unit": unit, "system": UCUM, "code": ucum_code}


def get_full_url(resource_id: UUID) -> str:
    return resource_id.urn


def build_reference(resource_id: UUID, display: str | None = None) -> Element:
    return {"reference": get_full_url(resource_id), "display": display}


def remove_empty_values(node: object) -> object:
    """FHIR's JSON allows no null and no empty string, array or object. 0 and False are values."""
    if isinstance(node, dict):
        values = {name: remove_empty_values(value) for name, value in node.items()}
        return {name: value for name, value in values.items() if value is not None} or None
    if isinstance(node, list):
        return [item for item in map(remove_empty_values, node) if item is not None] or None
    return None if node == "" else node
