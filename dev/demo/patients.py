from datetime import date

from demo.practice import PRACTICE_AGE_DAYS, Demo
from patients.services import create_patient

# Full name, age on the last day of last year, month and day of birth, email.
PATIENTS = [
    ("Maya Chen", 42, 3, 2, "maya@example.com"),
    ("Tomás Herrera", 56, 7, 19, "tomas.herrera@example.com"),
    ("Grace Whitfield", 74, 11, 5, ""),
    ("Owen Brady", 29, 1, 23, "owen.brady@example.com"),
    ("Luis Ortega", 47, 9, 14, "luis.ortega@example.com"),
    ("Zoë O’Neill", 23, 5, 30, "zoe.oneill@example.com"),
    ("Ibrahim Saleh", 61, 2, 11, "ibrahim.saleh@example.com"),
    ("Hannah Goldberg", 38, 8, 8, "goldbergs@example.com"),
    ("Noah Goldberg", 9, 4, 17, "goldbergs@example.com"),
    ("Ava Goldberg", 6, 12, 3, "goldbergs@example.com"),
    ("Walter Pruitt", 83, 6, 21, ""),
    ("Nguyễn Thị Lan", 52, 10, 9, "lan.nguyen@example.com"),
    ("Marcus Bell", 34, 3, 27, "marcus.bell@example.com"),
    ("Sofia Rossi", 27, 7, 4, "sofia.rossi@example.com"),
    ("Dmitri Volkov", 45, 12, 15, "d.volkov@example.com"),
    ("Aisha Mohamud", 31, 2, 2, "aisha.m@example.com"),
    ("Yusuf Mohamud", 11, 9, 25, "aisha.m@example.com"),
    ("Eleanor Thibodeau", 69, 4, 12, "ethibodeau@example.com"),
    ("René Thibodeau", 71, 1, 8, "ethibodeau@example.com"),
    ("Kenji Watanabe", 40, 6, 6, "kenji.w@example.com"),
    ("Charlotte Dubois", 19, 10, 31, "charlotte.dubois@example.com"),
    ("Samuel Adeyemi", 58, 5, 16, "sam.adeyemi@example.com"),
    ("Isabella Marín", 14, 8, 22, "marin.family@example.com"),
    ("Patrick McAllister", 66, 3, 17, "pmcallister@example.com"),
    ("Fatima Rahman", 36, 11, 28, "fatima.rahman@example.com"),
    ("Theo Papadopoulos", 8, 7, 13, "papadopoulos@example.com"),
    ("Ruth Abernathy", 88, 9, 1, ""),
    ("Daniel Kim", 25, 2, 20, "daniel.kim@example.com"),
    ("Olivia Bennett", 44, 12, 24, "olivia.bennett@example.com"),
    ("Jamal Carter", 33, 4, 29, "jamal.carter@example.com"),
    ("Ingrid Sørensen", 63, 6, 10, "ingrid.s@example.com"),
    ("Arjun Mehta", 16, 1, 15, "mehta.home@example.com"),
    ("Maria Alexandra Fernández de la Cruz-Montgomery", 49, 10, 18, "maria.fernandez@example.com"),
    ("Henry Chen", 77, 8, 3, "henry.chen@example.com"),
    ("Leah Tremblay", 21, 5, 7, "leah.tremblay@example.com"),
    ("Victor Nowak", 54, 11, 19, "victor.nowak@example.com"),
    ("Camille Laurent", 39, 3, 9, "camille.laurent@example.com"),
    ("Elijah Brooks", 12, 6, 26, "brooks.family@example.com"),
    ("Nora Sullivan", 60, 9, 30, "nora.sullivan@example.com"),
    ("Leo Chen", 8, 5, 12, ""),
    ("Frank Delaney", 79, 2, 14, ""),
]
ARCHIVED_NAMES = {"Frank Delaney"}


def load_subject(demo: Demo) -> None:
    last_year = demo.get_date().year - 1
    for index, (full_name, age, month, day, email) in enumerate(PATIENTS, start=1):
        values = {
            "full_name": full_name,
            "date_of_birth": date(last_year - age, month, day),
            "email": email,
            # 555-0100 to 555-0199 are reserved for fiction.
            "phone": f"+120755501{index:02}",
            "archived": full_name in ARCHIVED_NAMES,
            "created_at": demo.get_datetime(30 * index - PRACTICE_AGE_DAYS, "10:00"),
        }
        demo.patients[full_name] = create_patient(practice=demo.practice, values=values)
