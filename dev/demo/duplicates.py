from demo.practice import Demo
from patients.services import create_patient


def load_subject(demo: Demo) -> None:
    original = demo.patients["René Thibodeau"]
    values = {
        "full_name": "Rene Thibodeau",
        "date_of_birth": original.date_of_birth,
        "email": "rene.t@example.com",
        "phone": "+12075550188",
        "created_at": demo.get_datetime(-3, "11:20"),
    }
    create_patient(practice=demo.practice, values=values)
