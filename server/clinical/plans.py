from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Case, F, QuerySet, TextField, Value, When
from django.db.models.functions import Concat

from clinical.entries import filter_visible_entries, get_author_values, lock_entry, mark_entered_in_error
from clinical.models import Plan, PlanStatus, PlanVersion
from core.database import save_changes
from core.errors import ConflictError, NotAllowedError
from core.events import get_staff_group, publish_change
from members.access import get_accessible_patients
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from patients.services import publish_record_change
from scheduling.locks import lock_patient


def get_accessible_plans(member: Member) -> QuerySet[Plan]:
    plans = filter_visible_entries(Plan.objects.all(), member)
    return plans if member.is_staff else plans.filter(published_version__isnull=False)


def get_visible_versions(member: Member, patient_id: UUID) -> QuerySet[PlanVersion]:
    """Return the version of each plan that `member` sees, with a `relevance` to order by, descending.

    For a patient, everything comes from the published version: the plan's own row has traces of its drafts.
    """
    version_field = "plan__version" if member.is_staff else "plan__published_version"
    group = Case(
        When(plan__entered_in_error_at__isnull=False, then=Value("0")),
        When(status=PlanStatus.COMPLETED, then=Value("1")),
        default=Value("2"),
    )
    return (
        PlanVersion.objects.filter(
            plan__in=get_accessible_plans(member).filter(patient_id=patient_id), version=F(version_field)
        )
        .select_related("plan")
        .annotate(relevance=Concat(group, "created_at", output_field=TextField()))
    )


@transaction.atomic
def create_plan(*, actor: Member, patient_id: UUID, content: Mapping[str, Any], version_id: UUID) -> PlanVersion:
    """The plan takes the id of its first version, so a client that lost the response can still find it."""
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    plan = patient.plans.create(id=version_id, **get_author_values(actor))
    return _add_version(actor, plan, content, version_id, AuditAction.CREATE)


@transaction.atomic
def revise_plan(
    *, actor: Member, patient_id: UUID, plan_id: UUID, base_version: int, content: Mapping[str, Any], version_id: UUID
) -> PlanVersion:
    # A new follow-up date adds a recall, which needs the patient's lock.
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    plan = lock_entry(get_accessible_plans(actor).filter(patient=patient), plan_id)
    if plan.entered_in_error:
        raise ConflictError(
            "This plan was marked as entered in error, so it can’t be changed.", code="entered_in_error"
        )
    if plan.version != base_version:
        raise ConflictError("Someone else saved this plan while you were editing it.", code="stale_version")
    return _add_version(actor, plan, content, version_id, AuditAction.UPDATE)


@transaction.atomic
def mark_plan_in_error(*, actor: Member, plan_id: UUID) -> Plan:
    plan = lock_entry(get_accessible_plans(actor), plan_id)
    if mark_entered_in_error(plan, actor):
        _record_change(actor, plan, AuditAction.MARK_IN_ERROR, affects_patient=plan.published_version is not None)
    return plan


def _add_version(
    actor: Member, plan: Plan, content: Mapping[str, Any], version_id: UUID, action: AuditAction
) -> PlanVersion:
    if actor.optometrist is None:
        raise NotAllowedError
    number = plan.version + 1
    is_published = content["status"] != PlanStatus.DRAFT
    save_changes(plan, {"version": number, "published_version": number if is_published else plan.published_version})
    _record_change(actor, plan, action, affects_patient=is_published)
    return plan.versions.create(
        id=version_id,
        version=number,
        optometrist=actor.optometrist,
        **{**content, "items": [_serialize_item(item) for item in content.get("items", [])]},
        **get_author_values(actor),
    )


def _serialize_item(item: Mapping[str, Any]) -> dict[str, object]:
    due_date = item.get("due_date")
    return {
        "id": str(item.get("id") or uuid4()),
        "text": item["text"],
        "due_date": due_date.isoformat() if due_date else None,
        "done": item.get("done", False),
    }


def _record_change(actor: Member, plan: Plan, action: AuditAction, *, affects_patient: bool) -> None:
    record_audit_entry(actor=actor, patient_id=plan.patient_id, action=action, subject=AuditSubject.PLAN)
    if affects_patient:
        publish_record_change(plan.patient, ["plans"])
    else:
        publish_change([get_staff_group(actor.practice_id)], ["plans"])
