"""Who and when: Patient, Organization, Practitioner and Appointment."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from exports.fhir.elements import Element, build_reference, get_full_url
from patients.models import Patient
from practices.models import Optometrist, Practice
from scheduling.models import Appointment, AppointmentStatus

APPOINTMENT_STATUSES: dict[str, str] = {
    AppointmentStatus.BOOKED: "booked",
    AppointmentStatus.CHECKED_IN: "checked-in",
    AppointmentStatus.COMPLETED: "fulfilled",
    AppointmentStatus.CANCELLED: "cancelled",
    AppointmentStatus.NO_SHOW: "noshow",
}


@dataclass(frozen=True)
class Practitioner:
    """Identified by name and license number, which are all that a prescription keeps of its prescriber."""

    practice_id: UUID
    name: str
    license_number: str

    @classmethod
    def from_optometrist(cls, optometrist: Optometrist) -> "Practitioner":
        return cls(optometrist.practice_id, optometrist.display_name, optometrist.license_number)

    @property
    def id(self) -> UUID:
        return uuid5(self.practice_id, f"{self.name}\n{self.license_number}")

    @property
    def reference(self) -> Element:
        return build_reference(self.id, self.name)


def build_patient(patient: Patient) -> Element:
    return {
        "resourceType": "Patient",
        "id": patient.id,
        "identifier": [{"system": "urn:ietf:rfc:3986", "value": get_full_url(patient.id)}],
        "active": not patient.archived,
        "name": [{"text": patient.full_name}],
        "telecom": _build_telecom(phone=patient.phone, email=patient.email),
        "birthDate": patient.date_of_birth,
        "managingOrganization": build_reference(patient.practice_id),
    }


def build_organization(practice: Practice) -> Element:
    return {
        "resourceType": "Organization",
        "id": practice.id,
        "name": practice.name,
        "telecom": _build_telecom(phone=practice.phone),
        "address": [{"text": practice.address}],
    }


def build_practitioner(practitioner: Practitioner) -> Element:
    identifier = {"type": {"text": "License number"}, "value": practitioner.license_number}
    return {
        "resourceType": "Practitioner",
        "id": practitioner.id,
        "identifier": [identifier] if practitioner.license_number else None,
        "name": [{"text": practitioner.name}],
    }


def build_appointment(appointment: Appointment) -> Element:
    actors = [build_reference(appointment.patient_id), Practitioner.from_optometrist(appointment.optometrist).reference]
    return {
        "resourceType": "Appointment",
        "id": appointment.id,
        "status": APPOINTMENT_STATUSES[appointment.status],
        "serviceType": [{"text": appointment.service.name}],
        "reasonCode": [{"text": appointment.reason}],
        "start": appointment.start_at,
        "end": appointment.end_at,
        "created": appointment.created_at,
        "participant": [{"actor": actor, "status": "accepted"} for actor in actors],
    }


def _build_telecom(**values_by_system: str) -> list[Element]:
    return [{"system": system, "value": value} for system, value in values_by_system.items() if value]
