"""One patient's record as a FHIR R4 bundle. It is built for each request, so no copy is stored."""

from uuid import uuid4

import orjson
from django.db.models import F, Q
from django.utils import timezone

from clinical.exams import get_accessible_exams, get_current_versions
from clinical.history import get_accessible_history
from clinical.models import PlanVersion
from clinical.plans import get_accessible_plans
from clinical.prescriptions import get_accessible_prescriptions
from exports.fhir.administration import (
    Practitioner,
    build_appointment,
    build_organization,
    build_patient,
    build_practitioner,
)
from exports.fhir.care import build_care_plan, build_vision_prescription, get_prescriber
from exports.fhir.elements import Element, get_full_url, remove_empty_values
from exports.fhir.history import build_history_resource
from exports.fhir.observations import build_observations
from members.models import Member
from patients.audit import AuditAction, AuditSubject
from patients.models import AuditEntry, Patient
from scheduling.selectors import get_accessible_appointments


def export_record(*, actor: Member, patient: Patient) -> bytes:
    """Return the JSON of what `actor` may see of `patient`. The caller checks that they may read the patient's care."""
    resources = _build_resources(actor, patient)
    bundle = {
        "resourceType": "Bundle",
        "id": uuid4(),
        "type": "collection",
        "timestamp": timezone.now(),
        "entry": [{"fullUrl": get_full_url(resource["id"]), "resource": resource} for resource in resources],
    }
    _audit_export(actor, patient)
    # Decimal is the one type here that orjson does not serialize itself.
    return orjson.dumps(remove_empty_values(bundle), default=float, option=orjson.OPT_INDENT_2)


def _build_resources(member: Member, patient: Patient) -> list[Element]:
    practice = member.practice
    today = practice.get_local_date()
    appointments = list(
        get_accessible_appointments(member)
        .filter(patient=patient)
        .select_related("optometrist", "service")
        .order_by("start_at")
    )
    history = get_accessible_history(member).filter(patient=patient).order_by("recorded_at", "created_at")
    exam_versions = get_current_versions(patient.id).filter(exam__in=get_accessible_exams(member))
    prescriptions = list(get_accessible_prescriptions(member).filter(patient=patient).order_by("created_at"))
    plan_versions = _list_plan_versions(member, patient)
    practitioners = [
        *(Practitioner.from_optometrist(appointment.optometrist) for appointment in appointments),
        *(Practitioner.from_optometrist(version.optometrist) for version in plan_versions),
        *(get_prescriber(prescription, practice.id) for prescription in prescriptions),
    ]
    return [
        build_patient(patient),
        build_organization(practice),
        *map(build_practitioner, dict.fromkeys(practitioners)),
        *map(build_appointment, appointments),
        *map(build_history_resource, history),
        *(
            observation
            for version in exam_versions.order_by("exam__exam_date", "exam__created_at")
            for observation in build_observations(version, include_staff_fields=member.is_staff)
        ),
        *(build_vision_prescription(prescription, practice.id, today) for prescription in prescriptions),
        *map(build_care_plan, plan_versions),
    ]


def _list_plan_versions(member: Member, patient: Patient) -> list[PlanVersion]:
    """Staff see a plan's latest version. If that is a draft, the published one is still in effect, so they get both."""
    plans = get_accessible_plans(member).filter(patient=patient)
    is_exported = Q(version=F("plan__published_version"))
    if member.is_staff:
        is_exported |= Q(version=F("plan__version"))
    versions = PlanVersion.objects.filter(is_exported, plan__in=plans)
    return list(versions.select_related("plan", "optometrist").order_by("created_at"))


def _audit_export(actor: Member, patient: Patient) -> None:
    """Unlike a read, an export is audited for patients and guardians too."""
    if actor.is_staff:
        actor_name = actor.display_name
    else:
        # The entry outlives the patient, so it must not hold their address.
        actor_name = "The patient" if actor.patient_id == patient.id else "A guardian"
    AuditEntry.objects.create(
        practice_id=patient.practice_id,
        patient_id=patient.id,
        actor_id=actor.id,
        actor_name=actor_name,
        action=AuditAction.EXPORT,
        subject=AuditSubject.RECORD,
    )
