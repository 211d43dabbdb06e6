from clinical.models.exams import Exam, ExamVersion
from clinical.models.history import HistoryEntry, HistoryKind

__all__ = ["Exam", "ExamVersion", "HistoryEntry", "HistoryKind"]
