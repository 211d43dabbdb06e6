from typing import Any

from demo.practice import Demo
from practices.services import create_optometrist

COMMON_SERVICE_NAMES = ["Comprehensive eye exam", "Urgent eye visit"]

# Each profile, with the services that it offers besides the common ones.
PROFILES: list[tuple[dict[str, Any], list[str]]] = [
    (
        {
            "display_name": "Dr. Amara Okafor",
            "specialties": ["Glaucoma", "Contact lenses"],
            "years_experience": 14,
            "license_number": "OPT-20417",
            "bio": "Amara looks after our glaucoma patients and enjoys a hard-to-fit contact lens. "
            "She spent six years in a hospital eye clinic before joining Harbor.",
        },
        ["Contact lens fitting", "Glaucoma check"],
    ),
    (
        {
            "display_name": "Dr. Erik Lindqvist",
            "specialties": ["Dry eye", "Low vision"],
            "years_experience": 8,
            "license_number": "OPT-31962",
            "bio": "Erik runs our dry eye clinic and helps people with low vision keep reading, cooking and "
            "getting around. He speaks English and Swedish.",
        },
        ["Dry eye consult", "Dry eye follow-up", "Low vision assessment"],
    ),
    (
        {
            "display_name": "Dr. Priya Raman",
            "specialties": ["Children", "Myopia control"],
            "years_experience": 21,
            "license_number": "OPT-11208",
            "bio": "Priya founded Harbor Eye Care. She sees children from six months old, and has a drawer of "
            "finger puppets for the nervous ones.",
        },
        ["Children’s eye exam", "Contact lens fitting"],
    ),
]


def load_subject(demo: Demo) -> None:
    for profile, service_names in PROFILES:
        service_ids = [demo.services[name].id for name in [*COMMON_SERVICE_NAMES, *service_names]]
        optometrist = create_optometrist(practice=demo.practice, values={**profile, "service_ids": service_ids})
        demo.optometrists[optometrist.display_name] = optometrist
