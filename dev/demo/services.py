from demo.practice import Demo
from practices.services import create_service

DURATIONS_BY_NAME = {
    "Comprehensive eye exam": 30,
    "Contact lens fitting": 45,
    "Children’s eye exam": 30,
    "Dry eye consult": 45,
    "Dry eye follow-up": 30,
    "Glaucoma check": 30,
    "Low vision assessment": 60,
    "Urgent eye visit": 15,
    "Sports vision screening": 20,
}
INACTIVE_NAMES = {"Sports vision screening"}


def load_subject(demo: Demo) -> None:
    for name, duration_min in DURATIONS_BY_NAME.items():
        values = {"name": name, "duration_min": duration_min, "active": name not in INACTIVE_NAMES}
        demo.services[name] = create_service(practice=demo.practice, values=values)
