from datetime import date

from django.contrib.auth.hashers import make_password

from accounts.models import Account
from demo.practice import Demo
from members.dependants import ADULT_AGE
from members.models import Guardianship, Role
from patients.services import create_patient


def load_subject(demo: Demo) -> None:
    maya = demo.members[Role.PATIENT]
    Guardianship.objects.create(member=maya, patient=demo.patients["Leo Chen"])
    Guardianship.objects.create(
        member=maya, patient=demo.patients["Henry Chen"], can_read_care=True, approved_on=demo.get_date(-200)
    )

    # A parent who is not a patient, and whose access ended last year.
    account = Account.objects.create(email="anne.moreau@example.com", password=make_password(None))
    parent = demo.practice.members.create(
        account=account, role=Role.PATIENT, guardian_name="Anne Moreau", guardian_phone="+12075550177"
    )
    values = {"full_name": "Jules Moreau", "date_of_birth": date(demo.get_date().year - ADULT_AGE - 1, 11, 20)}
    Guardianship.objects.create(member=parent, patient=create_patient(practice=demo.practice, values=values))
