from datetime import date

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.models import Account
from members.invites import INVITE_LIFETIME, generate_invite_code
from members.models import Guardianship, Invite, Member, Role
from patients.models import Patient
from practices.models import Optometrist, Practice, Service

SAME_PRACTICE = factory.SelfAttribute("..practice")


class AccountFactory(DjangoModelFactory):
    class Meta:
        model = Account

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    # An unusable password: Argon2 is too slow to run for every test.
    password = factory.django.Password(None)


class PracticeFactory(DjangoModelFactory):
    class Meta:
        model = Practice

    name = "Harbor Eye Care"
    time_zone = "America/New_York"
    phone = "+12075550100"
    address = "12 Wharf Street, Portland, ME 04101"


class ServiceFactory(DjangoModelFactory):
    class Meta:
        model = Service

    practice = factory.SubFactory(PracticeFactory)
    name = "Comprehensive eye exam"
    duration_min = 30


class OptometristFactory(DjangoModelFactory):
    class Meta:
        model = Optometrist

    practice = factory.SubFactory(PracticeFactory)
    display_name = factory.Sequence(lambda index: f"Dr. Optometrist {index}")


class PatientFactory(DjangoModelFactory):
    class Meta:
        model = Patient

    practice = factory.SubFactory(PracticeFactory)
    full_name = factory.Sequence(lambda index: f"Patient {index}")
    date_of_birth = date(1984, 3, 2)


class AdminFactory(DjangoModelFactory):
    class Meta:
        model = Member

    practice = factory.SubFactory(PracticeFactory)
    account = factory.SubFactory(AccountFactory)
    role = Role.ADMIN


class OptometristMemberFactory(AdminFactory):
    role = Role.OPTOMETRIST
    optometrist = factory.SubFactory(OptometristFactory, practice=SAME_PRACTICE)


class PatientMemberFactory(AdminFactory):
    role = Role.PATIENT
    patient = factory.SubFactory(PatientFactory, practice=SAME_PRACTICE)


class GuardianFactory(AdminFactory):
    """A member with the patient role and no record of their own."""

    role = Role.PATIENT
    guardian_name = "Grace Guardian"


class GuardianshipFactory(DjangoModelFactory):
    """A link that staff approved today, so that it is in effect for a patient of any age."""

    class Meta:
        model = Guardianship

    member = factory.SubFactory(GuardianFactory)
    patient = factory.SubFactory(PatientFactory, practice=factory.SelfAttribute("..member.practice"))
    approved_on = factory.LazyAttribute(lambda guardianship: guardianship.member.practice.get_local_date())


class InviteFactory(DjangoModelFactory):
    class Meta:
        model = Invite

    practice = factory.SubFactory(PracticeFactory)
    code = factory.LazyFunction(generate_invite_code)
    role = Role.PATIENT
    expires_at = factory.LazyFunction(lambda: timezone.now() + INVITE_LIFETIME)
