from clinical.models import Plan
from demo.practice import Demo
from recalls.models import Recall
from recalls.selectors import LEAD_TIME
from recalls.services import synchronize_follow_up

# Maya's last exam was 96 days ago.
MAYA_DUE_DAY_OFFSET = 269
# Name, days until the exam is due, and whether the patient has a phone number. Nobody here has a visit in the demo.
DUE_PATIENTS = [
    ("Beatrice Ngata", 2, True),
    ("Callum Reid", 6, True),
    ("Dolores Quintero", 11, True),
    ("Farid Haddad", 17, False),
    ("Ingrid Solberg", 24, True),
    ("Jerome Whitaker", 29, True),
    ("Keiko Mori", -4, True),
    ("Lionel Baptiste", -12, False),
    ("Marguerite Dufresne", -26, True),
    ("Nikolai Petrenko", -41, True),
    ("Rosalind Achterberg", -150, True),
]


def load_subject(demo: Demo) -> None:
    for plan in Plan.objects.filter(patient__practice=demo.practice):
        synchronize_follow_up(plan)
    optometrists = [optometrist for optometrist in demo.optometrists.values() if optometrist.active]
    due_day_offsets = {demo.patients["Maya Chen"]: MAYA_DUE_DAY_OFFSET}
    for index, (full_name, day_offset, has_phone) in enumerate(DUE_PATIENTS):
        patient = demo.practice.patients.create(
            full_name=full_name,
            date_of_birth=demo.get_date(-demo.random.randint(25 * 365, 80 * 365)),
            email=f"{full_name.lower().replace(' ', '.')}@example.com",
            phone=f"+1207555017{index % 10}" if has_phone else "",
        )
        due_day_offsets[patient] = day_offset
    recalls = []
    for index, (patient, day_offset) in enumerate(due_day_offsets.items()):
        notice_day_offset = day_offset - LEAD_TIME.days
        notified_at = demo.get_datetime(notice_day_offset, "08:20") if notice_day_offset < 0 else None
        recalls.append(
            Recall(
                practice=demo.practice,
                patient=patient,
                optometrist=optometrists[index % len(optometrists)],
                due_date=demo.get_date(day_offset),
                window_start_date=demo.get_date(notice_day_offset),
                notice_queued_at=notified_at,
                notified_at=notified_at,
                created_at=demo.get_datetime(day_offset - 365, "11:00"),
            )
        )
    Recall.objects.bulk_create(recalls)
