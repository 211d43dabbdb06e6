"""History entries and exams."""

from datetime import timedelta
from typing import Any

from clinical.models import Exam, ExamVersion, HistoryEntry
from demo.practice import Demo
from patients.models import Patient

# Patient name -> kind, text, days ago.
HISTORY = {
    "Maya Chen": [
        ("allergy", "Sulfa drugs", 1550),
        ("family", "Glaucoma", 1550),
        ("surgery", "Chalazion removed, left upper lid", 830),
        ("condition", "Dry eye, both eyes", 460),
        ("medication", "Preservative-free artificial tears, four times a day", 96),
    ],
    "Tomás Herrera": [("condition", "Type 2 diabetes", 700), ("medication", "Metformin 500 mg, twice a day", 700)],
    "Grace Whitfield": [
        ("allergy", "Penicillin", 900),
        ("allergy", "Latex", 900),
        ("surgery", "Cataract surgery, right eye", 410),
        ("family", "Macular degeneration (sister)", 900),
    ],
    "Luis Ortega": [("condition", "Meibomian gland dysfunction", 120)],
    "Noah Goldberg": [("condition", "Progressive myopia", 380), ("family", "High myopia (father)", 380)],
    "Walter Pruitt": [("condition", "Open-angle glaucoma", 1100), ("medication", "Latanoprost, nightly", 1100)],
}

# Days ago, right and left sphere, right and left pressure, notes.
MAYA_EXAMS = [
    (1550, -1.5, -1.25, 15, 16, "First visit. Blurred distance vision when driving at night."),
    (1190, -1.75, -1.25, 16, 18, ""),
    (830, -2.0, -1.5, 16, 19, ""),
    (460, -2.0, -1.75, 18, 20, "Gritty eyes after screen work. Tear break-up time 6 s."),
    (96, -2.25, -1.75, 19, 22, "Left pressure up again. Discs 0.3 and 0.4. Repeat pressures and fields in 3 months."),
]
NAMES_WITHOUT_EXAMS = {"Maya Chen", "Ava Goldberg", "Theo Papadopoulos", "Daniel Kim", "Leah Tremblay"}
PRESBYOPIA_AGE_DAYS = 45 * 365


def load_subject(demo: Demo) -> None:
    author = demo.members["optometrist"]
    authorship = {"author": author, "author_name": author.display_name}
    HistoryEntry.objects.bulk_create(
        HistoryEntry(patient=demo.patients[name], kind=kind, text=text, recorded_at=demo.get_date(-days), **authorship)
        for name, entries in HISTORY.items()
        for kind, text, days in entries
    )

    rows = [(demo.patients["Maya Chen"], row[0], build_maya_values(*row[1:])) for row in MAYA_EXAMS]
    for name, patient in demo.patients.items():
        if name not in NAMES_WITHOUT_EXAMS:
            rows += generate_exam_rows(demo, patient)
    versions = []
    for patient, days_ago, values in rows:
        common_values = {"created_at": demo.get_datetime(-days_ago, "10:40"), **authorship}
        exam = Exam(patient=patient, exam_date=demo.get_date(-days_ago), **common_values)
        versions.append(ExamVersion(exam=exam, version=1, **values, **common_values))
    Exam.objects.bulk_create(version.exam for version in versions)
    ExamVersion.objects.bulk_create(versions)


def build_maya_values(od_sphere: float, os_sphere: float, iop_od: int, iop_os: int, notes: str) -> dict[str, Any]:
    return {
        **{"od_sphere": od_sphere, "od_cylinder": -0.75, "od_axis": 175, "od_acuity": "20/20"},
        **{"os_sphere": os_sphere, "os_cylinder": -0.5, "os_axis": 10, "os_acuity": "20/25"},
        **{"iop_od": iop_od, "iop_os": iop_os, "pupillary_distance": 62, "notes": notes},
    }


def generate_exam_rows(demo: Demo, patient: Patient) -> list[tuple[Patient, int, dict[str, Any]]]:
    """Return two or three yearly exams, between which the sphere drifts by a quarter dioptre."""
    random = demo.random
    sphere, cylinder = random.randint(-16, 8) / 4, random.randint(-5, 0) / 4
    axis = random.choice([5, 15, 85, 90, 170, 180]) if cylinder else None
    has_presbyopia = patient.date_of_birth < demo.get_date() - timedelta(days=PRESBYOPIA_AGE_DAYS)
    latest_days_ago = random.randint(40, 400)
    rows = []
    for year_index in range(random.randint(2, 3)):
        values: dict[str, Any] = {"iop_od": random.randint(13, 19), "iop_os": random.randint(13, 19)}
        for eye, offset in (("od", 0), ("os", 0.5)):
            values |= {
                f"{eye}_sphere": sphere + offset + year_index / 4,
                f"{eye}_cylinder": cylinder,
                f"{eye}_axis": axis,
                f"{eye}_acuity": random.choice(["20/20", "20/20", "20/25", "20/30-1"]),
                f"{eye}_add": 2 if has_presbyopia else None,
            }
        rows.append((patient, latest_days_ago + 370 * year_index, values))
    return rows
