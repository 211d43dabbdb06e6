from clinical.models.exams import Exam, ExamVersion
from clinical.models.history import HistoryEntry, HistoryKind
from clinical.models.plans import Plan, PlanStatus, PlanVersion
from clinical.models.prescriptions import Prescription, PrescriptionStatus

__all__ = [
    "Exam",
    "ExamVersion",
    "HistoryEntry",
    "HistoryKind",
    "Plan",
    "PlanStatus",
    "PlanVersion",
    "Prescription",
    "PrescriptionStatus",
]
