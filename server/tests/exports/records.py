from datetime import date, timedelta

from clinical.models import HistoryKind
from scheduling.models import AppointmentStatus
from tests.care.factories import PlanFactory, PrescriptionFactory
from tests.records.factories import ExamFactory, HistoryEntryFactory
from tests.scheduling.factories import AppointmentFactory, get_future_hour

REFRACTION = {
    "od_sphere": 0,
    "od_cylinder": -0.75,
    "od_axis": 0,
    "od_add": 1.5,
    "od_prism": 0.5,
    "od_prism_base": "down",
    "os_sphere": -1.75,
    "pupillary_distance": 62.5,
}
MEASUREMENTS = {**REFRACTION, "od_acuity": "20/30-2", "iop_od": 15, "iop_os": 21, "notes": "Suspicious left disc"}
PLAN_CONTENT = {
    "diagnosis": "Evaporative dry eye",
    "goals": "Read in comfort",
    "follow_up_date": date(2024, 8, 1),
    "items": [
        {"id": "1", "text": "Warm compress", "due_date": "2024-06-01", "done": True},
        {"id": "2", "text": "Screen breaks", "due_date": None, "done": False},
    ],
}


def create_clinical_entries(patient, **fields):
    """Create one entry of each kind, with `fields` set on all of them."""
    for kind in HistoryKind:
        HistoryEntryFactory(patient=patient, kind=kind, **fields)
    exam = ExamFactory(patient=patient, **{f"values__{name}": value for name, value in MEASUREMENTS.items()}, **fields)
    expires_on = patient.practice.get_local_date() + timedelta(days=30)
    PrescriptionFactory(patient=patient, exam=exam, expires_on=expires_on, **REFRACTION, **fields)
    PlanFactory(patient=patient, **{f"content__{name}": value for name, value in PLAN_CONTENT.items()}, **fields)


def create_full_record(patient):
    create_clinical_entries(patient)
    for index, status in enumerate(AppointmentStatus):
        AppointmentFactory(practice=patient.practice, patient=patient, status=status, start_at=get_future_hour(index))
