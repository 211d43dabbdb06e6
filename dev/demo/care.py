from datetime import timedelta
from uuid import uuid4

from clinical.models import Exam, Prescription
from clinical.models.refraction import REFRACTION_FIELDS
from demo.practice import Demo

AMARA = "Dr. Amara Okafor"
ERIK = "Dr. Erik Lindqvist"
PRESCRIBED_EXAM_COUNT = 3
DRY_EYE_STEPS = [
    "Switch to preservative-free drops",
    "Warm compress nightly for 4 weeks",
    "Try daily disposable lenses",
]


def load_subject(demo: Demo) -> None:
    add_plans(demo)
    maya_exams = demo.patients["Maya Chen"].exams.filter(entered_in_error_at=None).order_by("-exam_date")
    for exam in maya_exams[:PRESCRIBED_EXAM_COUNT]:
        add_prescription(demo, exam)


def add_plans(demo: Demo) -> None:
    drops, compress, lenses = (build_item(text) for text in DRY_EYE_STEPS)
    lenses["due_date"] = demo.get_date(22).isoformat()
    add_plan(
        demo,
        "Maya Chen",
        (
            -97,
            ERIK,
            {
                "title": "Dry eye relief",
                "diagnosis": "Evaporative dry eye, both eyes",
                "goals": "A full day at the screen without burning",
                "items": [drops, compress],
                "status": "draft",
            },
        ),
        (-96, ERIK, {"status": "active", "follow_up_date": demo.get_date(88)}),
        (-30, AMARA, {"items": [{**drops, "done": True}, {**compress, "done": True}, lenses]}),
    )
    wearing_steps = [
        build_item("Practice putting the lenses in and taking them out", done=True),
        build_item("Build up to 8 hours a day", done=True),
    ]
    add_plan(
        demo,
        "Maya Chen",
        (
            -480,
            AMARA,
            {
                "title": "New lens wear",
                "goals": "Comfortable contact lenses for sport",
                "items": wearing_steps,
                "status": "completed",
            },
        ),
    )
    add_plan(
        demo,
        "Maya Chen",
        (
            -40,
            AMARA,
            {
                "title": "Eye pressure monitoring",
                "diagnosis": "Rising pressure in the left eye, with glaucoma in the family",
                "items": [build_item("Visual field test")],
                "status": "draft",
            },
        ),
    )


def build_item(text: str, *, done: bool = False) -> dict[str, object]:
    return {"id": str(uuid4()), "text": text, "due_date": None, "done": done}


def add_plan(demo: Demo, patient_name: str, *saves: tuple[int, str, dict[str, object]]) -> None:
    """Each save is a day offset, an optometrist's name, and the fields that it changes."""
    plan = demo.patients[patient_name].plans.create(author_name=saves[0][1], version=len(saves))
    content: dict[str, object] = {}
    for number, (day_offset, optometrist_name, changes) in enumerate(saves, start=1):
        content |= changes
        plan.versions.create(
            version=number,
            optometrist=demo.optometrists[optometrist_name],
            author_name=optometrist_name,
            created_at=demo.get_datetime(day_offset, "15:20"),
            **content,
        )
        if content["status"] != "draft":
            plan.published_version = number
    plan.save()


def add_prescription(demo: Demo, exam: Exam) -> None:
    measurements, prescriber = exam.versions.get(version=exam.version), demo.optometrists[AMARA]
    Prescription.objects.create(
        patient=exam.patient,
        exam=exam,
        exam_version=exam.version,
        exam_date=exam.exam_date,
        issued_on=exam.exam_date,
        expires_on=exam.exam_date + timedelta(days=365),
        created_at=exam.created_at,
        author_name=prescriber.display_name,
        license_number=prescriber.license_number,
        patient_name=exam.patient.full_name,
        patient_date_of_birth=exam.patient.date_of_birth,
        practice_name=demo.practice.name,
        practice_address=demo.practice.address,
        practice_phone=demo.practice.phone,
        **{name: getattr(measurements, name) for name in REFRACTION_FIELDS},
    )
