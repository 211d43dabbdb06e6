from datetime import date
from uuid import UUID

from django.db import transaction

from clinical.exams import get_accessible_exams, mark_exam_in_error
from clinical.follow_ups import MAX_TIME_BEFORE, get_window_start_date
from clinical.models import Exam, Plan, PlanStatus
from clinical.plans import mark_plan_in_error
from core.database import get_or_raise_not_found, save_changes
from core.errors import InvalidInputError
from core.events import get_patient_group, get_staff_group, publish_change
from members.access import filter_by_patient_access, get_accessible_patients
from members.models import Member
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from patients.models import Patient
from recalls.models import Recall, RecallStatus
from recalls.selectors import LEAD_TIME, find_next_exam_recall, get_next_exam_recalls
from scheduling.locks import lock_patient


@transaction.atomic
def set_next_exam(
    *, actor: Member, patient_id: UUID, due_date: date | None, appointment_id: UUID | None = None
) -> Recall:
    """A null `due_date` means no recall. `appointment_id` names the visit whose optometrist the recall belongs to."""
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    visit = get_or_raise_not_found(patient.appointments.all(), id=appointment_id) if appointment_id else None
    current = find_next_exam_recall(patient.id)
    # Saving an unchanged date must not cause a second notice.
    if current and due_date and current.due_date == due_date and current.status == RecallStatus.OPEN:
        return current
    today = actor.practice.get_local_date()
    if due_date and due_date <= today:
        raise InvalidInputError(fields={"due_date": "Choose a date after today."})
    previous_optometrist_id = current.optometrist_id if current else None
    optometrist_id = visit.optometrist_id if visit else previous_optometrist_id or actor.optometrist_id
    return _replace_next_exam(actor, patient, due_date, decision_date=today, optometrist_id=optometrist_id)


@transaction.atomic
def set_next_exam_after(*, actor: Member, exam: Exam, due_date: date | None) -> None:
    """Call it in the transaction that creates `exam`. An exam that precedes the patient's latest changes nothing."""
    if due_date and due_date <= exam.exam_date:
        raise InvalidInputError(fields={"next_exam_date": "Choose a date after the exam."})
    patient = lock_patient(get_accessible_patients(actor), exam.patient_id)
    if patient.exams.filter(exam_date__gt=exam.exam_date, entered_in_error_at__isnull=True).exists():
        return
    optometrist_id = exam.appointment.optometrist_id if exam.appointment else actor.optometrist_id
    _replace_next_exam(actor, patient, due_date, decision_date=exam.exam_date, optometrist_id=optometrist_id, exam=exam)


@transaction.atomic
def withdraw_exam(*, actor: Member, exam_id: UUID) -> Exam:
    """Mark the exam as entered in error, and restore the next-exam date that it replaced."""
    patient_id = get_or_raise_not_found(get_accessible_exams(actor), id=exam_id).patient_id
    patient = lock_patient(get_accessible_patients(actor), patient_id)
    exam = mark_exam_in_error(actor=actor, exam_id=exam_id)
    deleted_count, _ = exam.recalls.all().delete()
    if deleted_count:
        restore_latest_next_exam(patient.id)
        _publish_recall_change(patient)
    return exam


def restore_latest_next_exam(patient_id: UUID) -> None:
    """Make the locked patient's most recently saved next-exam recall current. No earlier one may be current."""
    latest = get_next_exam_recalls(patient_id).order_by("-created_at").first()
    if latest:
        save_changes(latest, {"is_current": True})


@transaction.atomic
def withdraw_plan(*, actor: Member, plan_id: UUID) -> Plan:
    """Mark the plan as entered in error, and delete its recall."""
    plan = mark_plan_in_error(actor=actor, plan_id=plan_id)
    synchronize_follow_up(plan)
    return plan


def synchronize_follow_up(plan: Plan) -> None:
    """Make the plan's recall match the version that the patient sees. Call it in the transaction that locks `plan`."""
    version = plan.versions.filter(version=plan.published_version or 0, status=PlanStatus.ACTIVE).first()
    due_date = version.follow_up_date if version and not plan.entered_in_error else None
    recalls = Recall.objects.filter(plan=plan)
    if due_date == recalls.values_list("due_date", flat=True).first():
        return
    recalls.delete()
    patient = plan.patient
    if version and due_date:
        saved_date = version.created_at.astimezone(patient.practice.zone).date()
        patient.recalls.create(
            practice_id=patient.practice_id,
            plan=plan,
            optometrist_id=version.optometrist_id,
            due_date=due_date,
            window_start_date=get_window_start_date(due_date, saved_date, MAX_TIME_BEFORE),
        )
    _publish_recall_change(patient)


@transaction.atomic
def dismiss_recall(*, actor: Member, recall_id: UUID) -> None:
    recalls = filter_by_patient_access(Recall.objects.filter(is_current=True), actor)
    patient = get_or_raise_not_found(recalls.select_related("patient"), id=recall_id).patient
    if recalls.filter(id=recall_id, status=RecallStatus.OPEN).update(status=RecallStatus.DISMISSED):
        record_audit_entry(actor=actor, patient_id=patient.id, action=AuditAction.CLOSE, subject=AuditSubject.RECALL)
        _publish_recall_change(patient)


def _replace_next_exam(
    actor: Member,
    patient: Patient,
    due_date: date | None,
    *,
    decision_date: date,
    optometrist_id: UUID | None,
    exam: Exam | None = None,
) -> Recall:
    get_next_exam_recalls(patient.id).filter(is_current=True).update(is_current=False)
    record_audit_entry(actor=actor, patient_id=patient.id, action=AuditAction.UPDATE, subject=AuditSubject.RECALL)
    _publish_recall_change(patient)
    return patient.recalls.create(
        practice_id=patient.practice_id,
        exam=exam,
        optometrist_id=optometrist_id,
        due_date=due_date,
        window_start_date=get_window_start_date(due_date, decision_date, LEAD_TIME) if due_date else None,
    )


def _publish_recall_change(patient: Patient) -> None:
    publish_change([get_staff_group(patient.practice_id), get_patient_group(patient.id)], ["recalls"])
