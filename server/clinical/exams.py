from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import F, QuerySet, TextField
from django.db.models.functions import Concat

from clinical.entries import (
    filter_visible_entries,
    get_author_values,
    get_entry_date,
    lock_entry,
    mark_entered_in_error,
)
from clinical.models import Exam, ExamVersion
from clinical.models.refraction import EYES
from clinical.prescriptions import withdraw_exam_prescriptions
from core.database import get_or_raise_not_found, save_changes
from core.errors import ConflictError
from core.events import get_staff_group, publish_change
from members.access import get_accessible_patients
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from scheduling.locks import lock_patient

MAX_TREND_EXAM_COUNT = 40


@dataclass(frozen=True)
class TrendPoint:
    date: date
    od: Decimal | int | None
    os: Decimal | int | None


@dataclass(frozen=True)
class ExamOverview:
    """What the exams that are not in error show. The trends run from the earliest exam to the latest."""

    latest_refraction: ExamVersion | None
    pressure_trend: list[TrendPoint]
    spherical_equivalent_trend: list[TrendPoint]


def get_accessible_exams(member: Member) -> QuerySet[Exam]:
    return filter_visible_entries(Exam.objects.all(), member)


def get_current_versions(patient_id: UUID) -> QuerySet[ExamVersion]:
    """Return the current version of each exam, with a `chronology` to order by. The caller checks access."""
    return (
        ExamVersion.objects.filter(exam__patient_id=patient_id, version=F("exam__version"))
        .select_related("exam")
        .annotate(chronology=Concat("exam__exam_date", "exam__created_at", output_field=TextField()))
    )


def compute_spherical_equivalent(sphere: Decimal | None, cylinder: Decimal | None) -> Decimal | None:
    return None if sphere is None else sphere + (cylinder or Decimal(0)) / 2


def get_exam_overview(patient_id: UUID) -> ExamOverview:
    versions = get_current_versions(patient_id).filter(exam__entered_in_error_at__isnull=True)
    pressure_trend, spherical_equivalent_trend, latest_refraction = [], [], None
    for version in reversed(list(versions.order_by("-exam__exam_date", "-exam__created_at")[:MAX_TREND_EXAM_COUNT])):
        exam_date = version.exam.exam_date
        if version.iop_od is not None or version.iop_os is not None:
            pressure_trend.append(TrendPoint(exam_date, version.iop_od, version.iop_os))
        if version.od_sphere is not None or version.os_sphere is not None:
            od = compute_spherical_equivalent(version.od_sphere, version.od_cylinder)
            os = compute_spherical_equivalent(version.os_sphere, version.os_cylinder)
            spherical_equivalent_trend.append(TrendPoint(exam_date, od, os))
            latest_refraction = version
    return ExamOverview(latest_refraction, pressure_trend, spherical_equivalent_trend)


@transaction.atomic
def create_exam(
    *,
    actor: Member,
    patient_id: UUID,
    measurements: Mapping[str, Any],
    appointment_id: UUID | None = None,
    exam_date: date | None = None,
    exam_id: UUID | None = None,
) -> Exam:
    """`measurements` has the shape of the API's body: `od` and `os` hold the values of each eye."""
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    exam = patient.exams.create(
        id=exam_id or uuid4(),
        appointment=get_or_raise_not_found(patient.appointments.all(), id=appointment_id) if appointment_id else None,
        exam_date=get_entry_date(actor, exam_date, field_name="exam_date"),
        **get_author_values(actor),
    )
    _add_version(actor, exam, measurements, uuid4())
    _record_change(actor, exam, AuditAction.CREATE)
    return exam


@transaction.atomic
def correct_exam(
    *, actor: Member, exam_id: UUID, base_version: int, measurements: Mapping[str, Any], version_id: UUID | None = None
) -> ExamVersion:
    exam = lock_entry(get_accessible_exams(actor), exam_id)
    if exam.entered_in_error:
        raise ConflictError(
            "This exam was marked as entered in error, so it can’t be corrected.", code="entered_in_error"
        )
    if exam.version != base_version:
        raise ConflictError("Someone else corrected this exam while you were editing it.", code="stale_version")
    save_changes(exam, {"version": exam.version + 1})
    _record_change(actor, exam, AuditAction.UPDATE)
    return _add_version(actor, exam, measurements, version_id or uuid4())


@transaction.atomic
def mark_exam_in_error(*, actor: Member, exam_id: UUID) -> Exam:
    exam = lock_entry(get_accessible_exams(actor), exam_id)
    if mark_entered_in_error(exam, actor):
        _record_change(actor, exam, AuditAction.MARK_IN_ERROR)
        withdraw_exam_prescriptions(actor=actor, exam=exam)
    return exam


def _add_version(actor: Member, exam: Exam, measurements: Mapping[str, Any], version_id: UUID) -> ExamVersion:
    values = {name: value for name, value in measurements.items() if name not in EYES}
    values |= {f"{eye}_{name}": value for eye in EYES for name, value in measurements.get(eye, {}).items()}
    return exam.versions.create(id=version_id, version=exam.version, **values, **get_author_values(actor))


def _record_change(actor: Member, exam: Exam, action: AuditAction) -> None:
    record_audit_entry(actor=actor, patient_id=exam.patient_id, action=action, subject=AuditSubject.EXAM)
    publish_change([get_staff_group(actor.practice_id)], ["exams"])
