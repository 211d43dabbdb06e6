"""What accompanies every change to an appointment, in that change's transaction."""

from enum import StrEnum

from core.events import get_patient_group, get_practice_group, get_staff_group, publish_change
from members.models import Member
from messaging.models import MessageKind
from patients.audit import AuditAction, AuditSubject, record_audit_entry
from scheduling.models import Appointment
from scheduling.notices import send_notice


class Change(StrEnum):
    BOOKED = "booked"
    # To another time, another optometrist or both.
    MOVED = "moved"
    CANCELLED = "cancelled"
    CHECKED_IN = "checked_in"
    COMPLETED = "completed"
    NO_SHOW = "no_show"
    # The patient's confirmation was recorded or cleared.
    CONFIRMATION = "confirmation"


def record_change(*, actor: Member, appointment: Appointment, change: Change) -> None:
    if change in (Change.BOOKED, Change.MOVED, Change.CANCELLED):
        send_notice(appointment, MessageKind(change), actor=actor)
    action = AuditAction.CREATE if change == Change.BOOKED else AuditAction.UPDATE
    record_audit_entry(actor=actor, patient_id=appointment.patient_id, action=action, subject=AuditSubject.APPOINTMENT)
    readers = [get_staff_group(appointment.practice_id), get_patient_group(appointment.patient_id)]
    publish_change(readers, ["appointments"])
    if change not in (Change.CHECKED_IN, Change.CONFIRMATION):
        publish_change([get_practice_group(appointment.practice_id)], ["slots"])
